// A browser has its own gestures, and the library would be a fifth of the download.
export { Fragment as GestureRoot } from 'react';
