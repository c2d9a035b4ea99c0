import { TEXT_LIMITS } from '@logbook/core/model/fields';
import { ROAD_TYPES } from '@logbook/core/model/trip';
import type { TripDetailsText } from '@logbook/core/tripForm/details';
import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTexts } from '@/contexts/TextsContext';
import { Button, Chips, Field } from '../ui';
import { FormText } from './FormText';

const FOLDED_FIELDS = ['plate', 'odometerFrom', 'odometerTo', 'conditions'] as const;

/** A trip's optional fields. Render it in a `FormProvider` whose form has the fields of `tripDetailsFormSchema`. */
export function TripDetailsFields() {
  const { t } = useTexts();
  const { field: roadTypes } = useController<TripDetailsText, 'roadTypes'>({ name: 'roadTypes' });
  const { errors } = useFormState<TripDetailsText>();
  const [unfolded, setUnfolded] = useState(false);
  // An error must not stay hidden, and its field must not fold away while it is corrected.
  if (!unfolded && FOLDED_FIELDS.some((name) => errors[name])) setUnfolded(true);

  return (
    <>
      <Field label={t('tripForm.roadTypes')}>
        <Chips
          label={t('tripForm.roadTypes')}
          role="checkbox"
          options={ROAD_TYPES.map((value) => ({ value, label: t(`words.roadType.${value}`) }))}
          isChosen={(type) => roadTypes.value.includes(type)}
          onPress={(pressed) =>
            roadTypes.onChange(
              ROAD_TYPES.filter((type) => roadTypes.value.includes(type) !== (type === pressed)),
            )
          }
        />
      </Field>
      <FormText name="note" label={t('tripForm.note')} multiline />
      <Button
        variant="plain"
        icon={unfolded ? 'chevron-up' : 'chevron-down'}
        label={t('tripForm.moreDetails')}
        onPress={() => setUnfolded(!unfolded)}
      />
      {unfolded && (
        <>
          <FormText
            name="plate"
            label={t('tripForm.plate')}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={TEXT_LIMITS.plate}
          />
          <FormText
            name="odometerFrom"
            affects={['odometerTo']}
            label={t('tripForm.odometerFrom')}
            inputMode="numeric"
          />
          <FormText
            name="odometerTo"
            label={t('tripForm.odometerTo')}
            hint={t('tripForm.odometerHint')}
            inputMode="numeric"
          />
          <FormText
            name="conditions"
            label={t('tripForm.conditions')}
            placeholder={t('tripForm.conditionsExample')}
          />
        </>
      )}
    </>
  );
}
