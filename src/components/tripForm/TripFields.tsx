import type { Companion } from '@logbook/core/model/profile';
import type { TripText } from '@logbook/core/tripForm/trip';
import { Controller, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTexts } from '@/contexts/TextsContext';
import { CompanionChips } from '../form/CompanionChips';
import { FormDateTime } from '../form/FormDateTime';
import { FormText } from '../form/FormText';
import { PlaceField } from '../form/PlaceField';
import { TripDetailsFields } from '../form/TripDetailsFields';
import { useProblemText } from '../form/useProblemText';

/** `measured` is for a recorded trip, whose km are read-only. */
export function TripFields({
  companions,
  measured,
}: {
  companions: readonly Companion[];
  measured: boolean;
}) {
  const { t } = useTexts();
  const problemText = useProblemText();
  const { control } = useFormContext<TripText>();
  const { errors } = useFormState({ control });
  const startTime = useWatch({ control, name: 'startTime' });
  return (
    <>
      <FormDateTime
        name="date"
        mode="date"
        label={t('tripForm.date')}
        affects={['startTime', 'endTime']}
      />
      <FormDateTime
        name="startTime"
        mode="time"
        label={t('tripForm.startTime')}
        affects={['endTime']}
      />
      <FormDateTime name="endTime" mode="time" label={t('tripForm.endTime')} opensAt={startTime} />
      {(['start', 'end'] as const).map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field }) => (
            <PlaceField
              label={t(`tripForm.${name}Place`)}
              value={field.value}
              onChange={field.onChange}
              error={problemText(errors[name]?.name)}
            />
          )}
        />
      ))}
      <FormText
        name="distanceKm"
        label={t('tripForm.distance')}
        hint={measured ? t('tripForm.distanceMeasured') : undefined}
        readOnly={measured}
        inputMode="decimal"
      />
      <Controller
        control={control}
        name="companionId"
        render={({ field, fieldState }) => (
          <CompanionChips
            companions={companions}
            value={field.value}
            onChange={field.onChange}
            error={problemText(fieldState.error)}
          />
        )}
      />
      <TripDetailsFields />
    </>
  );
}
