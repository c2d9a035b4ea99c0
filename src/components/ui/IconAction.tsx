import { Pressable, StyleSheet } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, TOUCH_TARGET } from '@/theme';
import { oncePerTap } from './doubleTap';
import { Icon, type IconName } from './Icon';

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconAction({ icon, label, onPress }: IconActionProps) {
  const { palette } = useAppearance();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={oncePerTap(onPress)}
      style={({ pressed }) => [styles.action, pressed && { backgroundColor: palette.raised }]}
    >
      <Icon name={icon} size={24} ink="ink" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
});
