import type { RoadType } from '@logbook/core/model/trip';
import { useTexts } from '@/contexts/TextsContext';
import { ConditionFields } from './ConditionFields';
import { FormText } from './FormText';
import { OdometerFields } from './OdometerFields';
import { RoadTypeChips } from './RoadTypeChips';

interface TripDetailsFieldsProps {
  /** The distance from which a missing odometer reading follows. */
  km?: number;
  suggested?: readonly RoadType[];
}

/** A trip's optional fields, in a `FormProvider` with those of `tripDetailsFormSchema`. */
export function TripDetailsFields({ km, suggested = [] }: TripDetailsFieldsProps) {
  const { t } = useTexts();
  return (
    <>
      <OdometerFields km={km} />
      <RoadTypeChips suggested={suggested} />
      <ConditionFields />
      <FormText name="note" label={t('tripForm.note')} multiline />
    </>
  );
}
