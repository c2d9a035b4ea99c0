import { Pressable, StyleSheet, View } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { space, TOUCH_TARGET } from '@/theme';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Label } from './Label';

interface ChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** `radio` for one of many, `checkbox` for any of many. */
  role: 'radio' | 'checkbox';
  isChosen: (value: Value) => boolean;
  onPress: (value: Value) => void;
}

export function Chips<Value extends string | number>({
  label,
  options,
  role,
  isChosen,
  onPress,
}: ChipsProps<Value>) {
  const { palette } = useAppearance();
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = isChosen(option.value);
        return (
          <Pressable
            key={option.value}
            role={role}
            aria-checked={chosen}
            aria-label={option.label}
            onPress={() => onPress(option.value)}
            style={({ pressed }) => [
              styles.chip,
              chosen
                ? { backgroundColor: palette.brandTint, borderColor: palette.brand }
                : { borderColor: palette.fieldEdge },
              pressed && { backgroundColor: palette.raised },
            ]}
          >
            {chosen && <Icon name="checkmark" size={16} ink="brandInk" />}
            <Label variant="smallStrong" ink={chosen ? 'brandInk' : 'ink'} style={styles.label}>
              {option.label}
            </Label>
          </Pressable>
        );
      })}
    </View>
  );
}

/** Chips under a label that all can see. */
export function ChipsField<Value extends string | number>({
  hint,
  error,
  ...chips
}: ChipsProps<Value> & FieldProps) {
  return (
    <Field label={chips.label} hint={hint} error={error}>
      <Chips {...chips} />
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.normal,
    paddingVertical: space.hair,
    borderWidth: 1,
    // Fully round on one line, and clear of the words on several.
    borderRadius: TOUCH_TARGET / 2,
  },
  label: { flexShrink: 1 },
});
