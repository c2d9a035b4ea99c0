import { formatDate } from '@logbook/core/format';
import type { Companion } from '@logbook/core/model/profile';
import { tripEnd, tripStart } from '@logbook/core/time/wallTime';
import type { TripDraft } from '@logbook/core/tripForm/trip';
import { FormProvider } from 'react-hook-form';
import { useTexts } from '@/contexts/TextsContext';
import { useTripForm, type TripFormOptions } from '@/hooks/useTripForm';
import { useLeaveGuard } from '../form/useLeaveGuard';
import { Button, Dialog, Label, Screen } from '../ui';
import { TripFields } from './TripFields';

interface TripFormProps extends TripFormOptions {
  title: string;
  companions: readonly Companion[];
  onSaved: () => void;
}

/** The screen of Manual Trip and of editing a trip. */
export function TripForm({ title, companions, onSaved, ...options }: TripFormProps) {
  const { t, km, language } = useTexts();
  const { form, saving, overlap, dismissOverlap } = useTripForm(options);
  const { isDirty, errors } = form.formState;
  const guard = useLeaveGuard(isDirty);

  const save = (draft: TripDraft, anyway?: boolean) =>
    saving.mutate({ draft, anyway }, {
      onSuccess: ({ saved }) => {
        if (!saved) return;
        guard.release();
        onSaved();
      },
    });

  const footer = (
    <>
      {Object.keys(errors).length > 0 && <Label variant="small" ink="danger" centred>{t('tripForm.checkFields')}</Label>}
      <Button label={t('common.save')} busy={saving.isPending} onPress={() => void form.handleSubmit((draft) => save(draft))()} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <FormProvider {...form}>
        <TripFields companions={companions} measured={(options.original?.source ?? 'manual') !== 'manual'} />
      </FormProvider>
      {guard.dialog}
      {overlap && (
        <Dialog
          visible
          title={t('tripForm.overlap.title')}
          text={t('tripForm.overlap.body', {
            km: km(overlap.other.distanceKm),
            date: formatDate(tripStart(overlap.other).date, language),
            start: tripStart(overlap.other).time,
            end: tripEnd(overlap.other).time,
          })}
          confirmLabel={t('tripForm.overlap.confirm')}
          onConfirm={() => save(overlap.draft, true)}
          onCancel={dismissOverlap}
        />
      )}
    </Screen>
  );
}
