import { useController } from 'react-hook-form';
import { DateTimeField } from './DateTimeField';
import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { useProblemText } from './useProblemText';

/** A date or time field of the surrounding `FormProvider`'s form. `affects` names fields whose errors depend on this one. */
export function FormDateTime({ name, affects, ...input }: { name: string; affects?: string[] } & Omit<DateTimeFieldProps, 'value' | 'onChange'>) {
  const { field, fieldState } = useController<Record<string, string>>({ name, rules: { deps: affects } });
  const problemText = useProblemText();
  return <DateTimeField {...input} value={field.value} onChange={field.onChange} error={problemText(fieldState.error)} />;
}
