import { useController } from 'react-hook-form';
import { DateTimeField } from './DateTimeField';
import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { useProblemText } from './useProblemText';

interface FormDateTimeProps extends Omit<DateTimeFieldProps, 'value' | 'onChange'> {
  name: string;
  /** The fields whose errors depend on this one. */
  affects?: string[];
}

/** A date or time field of the surrounding `FormProvider`'s form. */
export function FormDateTime({ name, affects, ...input }: FormDateTimeProps) {
  const { field, fieldState } = useController<Record<string, string>>({
    name,
    rules: { deps: affects },
  });
  const problemText = useProblemText();
  return (
    <DateTimeField
      {...input}
      value={field.value}
      onChange={field.onChange}
      error={problemText(fieldState.error)}
    />
  );
}
