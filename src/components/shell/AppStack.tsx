import { Stack } from 'expo-router';
import { useAppearance } from '@/contexts/AppearanceContext';

export function AppStack() {
  const { palette } = useAppearance();
  return <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right', contentStyle: { backgroundColor: palette.page } }} />;
}
