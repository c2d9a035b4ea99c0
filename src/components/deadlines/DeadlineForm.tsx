import { zodResolver } from '@hookform/resolvers/zod';
import type { CurrentDeadline } from '@logbook/core/deadlines/derive';
import { deadlineTitle } from '@logbook/core/deadlines/describe';
import {
  deadlineAsText,
  deadlineFormSchema,
  type DeadlineDraft,
} from '@logbook/core/deadlines/form';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { useTexts } from '@/contexts/TextsContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useLogbookEdit } from '@/hooks/useLogbook';
import { FormDateTime } from '../form/FormDateTime';
import { FormText } from '../form/FormText';
import { useLeaveGuard } from '../form/useLeaveGuard';
import { Button, Chips, Field, Screen } from '../ui';

const STATES = ['open', 'done'] as const;

export function DeadlineForm({ deadline }: { deadline: CurrentDeadline }) {
  const { t, language } = useTexts();
  const goBack = useGoBack();
  const form = useForm({
    defaultValues: deadlineAsText(deadline),
    resolver: zodResolver(deadlineFormSchema(deadline)),
  });
  const { field: done } = useController({ control: form.control, name: 'done' });
  const dueAt = useWatch({ control: form.control, name: 'dueAt' });
  const guard = useLeaveGuard(form.formState.isDirty);
  const saving = useLogbookEdit((logbook, draft: DeadlineDraft) => logbook.save('deadline', draft));
  const save = (draft: DeadlineDraft) =>
    saving.mutate(draft, {
      onSuccess: () => {
        guard.release();
        goBack();
      },
    });

  const custom = deadline.kind === 'custom';
  const calculated = deadline.calculatedDueAt ?? '';
  const hint = custom
    ? undefined
    : t(deadline.kind === 'examEarliest' ? 'deadlines.examHint' : 'deadlines.trainingHint');
  return (
    <Screen
      title={
        custom
          ? t(deadline.title ? 'deadlines.edit' : 'deadlines.add')
          : deadlineTitle(deadline, language)
      }
      footer={
        <Button
          label={t('common.save')}
          busy={saving.isPending}
          onPress={() => void form.handleSubmit(save)()}
        />
      }
    >
      <FormProvider {...form}>
        {custom && <FormText name="title" label={t('deadlines.name')} />}
        <FormDateTime name="dueAt" mode="date" label={t('deadlines.date')} hint={hint} />
      </FormProvider>
      {!custom && dueAt !== calculated && (
        <Button
          variant="plain"
          label={t('deadlines.resetDate')}
          onPress={() =>
            form.setValue('dueAt', calculated, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <Field label={t('deadlines.state.label')}>
        <Chips
          label={t('deadlines.state.label')}
          role="radio"
          options={STATES.map((value) => ({ value, label: t(`deadlines.state.${value}`) }))}
          isChosen={(state) => (state === 'done') === done.value}
          onPress={(state) => done.onChange(state === 'done')}
        />
      </Field>
      {guard.dialog}
    </Screen>
  );
}
