import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import type { Ink } from './Label';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** Only for an icon that says something its neighbours do not. */
  label?: string;
}

export function Icon({ name, size = 20, ink = 'quietInk', label }: IconProps) {
  const { palette } = useAppearance();
  const glyph = <Ionicons name={name} size={size} color={palette[ink]} aria-hidden />;
  return label ? (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  ) : (
    glyph
  );
}
