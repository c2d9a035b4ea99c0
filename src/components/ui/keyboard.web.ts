import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';

// A browser brings the focused field into view by itself.
export {
  Fragment as KeyboardProvider,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
};
