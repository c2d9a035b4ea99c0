import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../ui';
import { useProblemText } from './useProblemText';

/** A text field of the surrounding `FormProvider`'s form. */
export function FormText({ name, ...input }: { name: string } & ComponentProps<typeof TextField>) {
  const { field: { ref, value, onChange }, fieldState } = useController<Record<string, string>>({ name });
  const problemText = useProblemText();
  return <TextField {...input} ref={ref} value={value} onChangeText={onChange} error={problemText(fieldState.error)} />;
}
