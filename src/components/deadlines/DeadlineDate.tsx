import type { DateProblem } from '@logbook/core/deadlines/form';
import { useController } from 'react-hook-form';
import { useTexts } from '@/contexts/TextsContext';
import { DateTimeField } from '../form/DateTimeField';
import { Button } from '../ui';

interface DeadlineDateProps {
  name: string;
  label: string;
  hint?: string;
  opensAt?: string;
  /** A phone's picker cannot be emptied, so such a date gets a button for that. */
  optional?: boolean;
}

/** A date of the surrounding `FormProvider`'s form, whose problems are a `DateProblem`. */
export function DeadlineDate({ name, optional, ...input }: DeadlineDateProps) {
  const { t } = useTexts();
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const problem = fieldState.error?.message as DateProblem | undefined;
  return (
    <>
      <DateTimeField
        {...input}
        mode="date"
        value={field.value}
        onChange={field.onChange}
        error={problem && t(`deadlines.problems.${problem}`)}
      />
      {optional && field.value !== '' && (
        <Button
          variant="plain"
          label={t('deadlines.removeDate')}
          onPress={() => field.onChange('')}
        />
      )}
    </>
  );
}
