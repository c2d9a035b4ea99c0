import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAppearance } from '@/contexts/AppearanceContext';
import { LARGEST_TEXT, TOUCH_TARGET } from '@/theme';
import { Field, useInputStyle, type FieldProps } from './Field';

export function TextField({
  label,
  hint,
  error,
  ...input
}: FieldProps & Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> }) {
  const { palette } = useAppearance();
  const box = useInputStyle(error);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={LARGEST_TEXT}
        placeholderTextColor={palette.quietInk}
        style={[box, input.multiline && styles.multiline]}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 2 * TOUCH_TARGET, textAlignVertical: 'top' },
});
