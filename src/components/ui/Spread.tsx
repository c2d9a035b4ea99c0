import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

/** Two things at the ends of a line. In large text, the second moves below the first. */
export function Spread({ style, ...view }: ViewProps) {
  return <View style={[styles.spread, style]} {...view} />;
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.tight,
  },
});
