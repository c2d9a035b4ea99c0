import { createContext, useContext } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { corner, space, TOUCH_TARGET, type Palette } from '@/theme';
import { oncePerTap } from './doubleTap';
import { Icon, type IconName } from './Icon';
import { Label, type Ink } from './Label';

const LOOKS = {
  filled: { ground: 'brandFill', ink: 'onFill' },
  raised: { ground: 'raised', edge: 'hairline', ink: 'ink' },
  plain: { ink: 'brandInk' },
  destructive: { ground: 'dangerFill', ink: 'onFill' },
  plainDestructive: { ink: 'danger' },
} satisfies Record<string, Look>;

/** A raised button's own ground would vanish on a notice's tint. */
const RAISED_ON_TINT: Look = { ground: 'card', edge: 'fieldEdge', ink: 'ink' };
export const InNotice = createContext(false);

interface Look {
  ground?: keyof Palette;
  edge?: keyof Palette;
  ink: Ink;
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  size?: 'regular' | 'large';
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  disabled,
  busy,
  style,
}: ButtonProps) {
  const { palette } = useAppearance();
  const isInNotice = useContext(InNotice);
  const { ground, edge, ink }: Look =
    variant === 'raised' && isInNotice ? RAISED_ON_TINT : LOOKS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={oncePerTap(onPress)}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        {
          backgroundColor: ground && palette[ground],
          borderColor: edge ? palette[edge] : 'transparent',
        },
        (pressed || disabled) && styles.dimmed,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} ink={ink} size={size === 'large' ? 24 : 20} />
      )}
      <Label variant={size === 'large' ? 'lead' : 'strong'} ink={ink} centred style={styles.label}>
        {label}
      </Label>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingHorizontal: space.normal,
    paddingVertical: space.tight,
    borderWidth: 1,
    borderRadius: corner.control,
  },
  regular: { minHeight: TOUCH_TARGET },
  large: { minHeight: TOUCH_TARGET + space.normal },
  dimmed: { opacity: 0.6 },
  label: { flexShrink: 1 },
});
