import type { TripDraft } from '@logbook/core/tripForm/trip';
import { FormProvider } from 'react-hook-form';
import { useTexts } from '@/contexts/TextsContext';
import { useTripForm, type TripFormOptions } from '@/hooks/useTripForm';
import { useLeaveGuard } from '../form/useLeaveGuard';
import { Button, Label, Screen } from '../ui';
import { SaveAnywayDialog } from './SaveAnywayDialog';
import { TripFields, type TripFieldsProps } from './TripFields';

interface TripFormProps extends TripFormOptions, TripFieldsProps {
  title: string;
  onSaved: () => void;
}

/** The screen of Manual Trip and of editing a trip. */
export function TripForm({ title, companions, cars, onSaved, ...options }: TripFormProps) {
  const { t } = useTexts();
  const { form, saving, held, release } = useTripForm(options);
  const { dirtyFields, errors } = form.formState;
  const guard = useLeaveGuard(Object.keys(dirtyFields).length > 0);

  const save = (draft: TripDraft, anyway?: boolean) =>
    saving.mutate(
      { draft, anyway },
      {
        onSuccess: ({ saved }) => {
          if (!saved) return;
          guard.release();
          onSaved();
        },
      },
    );

  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <Label variant="small" ink="danger" centred>
          {t('tripForm.checkFields')}
        </Label>
      )}
      <Button
        label={t('common.save')}
        busy={saving.isPending}
        onPress={() => void form.handleSubmit((draft) => save(draft))()}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <FormProvider {...form}>
        <TripFields companions={companions} cars={cars} original={options.original} />
      </FormProvider>
      {guard.dialog}
      {held && (
        <SaveAnywayDialog
          warnings={held.warnings}
          onSaveAnyway={() => save(held.draft, true)}
          onCancel={release}
        />
      )}
    </Screen>
  );
}
