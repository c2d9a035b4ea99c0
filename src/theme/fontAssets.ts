import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { typeface } from '.';

export const fontAssets = {
  [typeface.regular]: Inter_400Regular,
  [typeface.strong]: Inter_600SemiBold,
};
