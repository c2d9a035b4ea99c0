import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../ui';
import { useProblemText } from './useProblemText';

/**
 * A text field of the surrounding `FormProvider`'s form. `affects` names fields whose errors depend
 * on this one.
 */
export function FormText({
  name,
  affects,
  ...input
}: { name: string; affects?: string[] } & ComponentProps<typeof TextField>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<Record<string, string>>({ name, rules: { deps: affects } });
  const problemText = useProblemText();
  return (
    <TextField
      {...input}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={problemText(fieldState.error)}
    />
  );
}
