import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, space } from '@/theme';

export function Card({ style, ...view }: ViewProps) {
  const { palette } = useAppearance();
  return (
    <View
      style={[styles.card, { backgroundColor: palette.card, borderColor: palette.hairline }, style]}
      {...view}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: space.tight, padding: space.normal, borderWidth: 1, borderRadius: corner.card },
});
