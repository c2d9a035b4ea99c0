import { useWatch } from 'react-hook-form';
import type { CarryOverText } from '@logbook/core/carryOver';
import { useTexts } from '@/contexts/TextsContext';
import { FormDateTime } from '../form/FormDateTime';
import { FormText } from '../form/FormText';

/** For a form with `CarryOverText`. Whoever has no km on paper is not asked for a date. */
export function CarryOverFields() {
  const { t } = useTexts();
  const typedKm = useWatch<CarryOverText, 'paperKm'>({ name: 'paperKm' });
  return (
    <>
      <FormText
        name="paperKm"
        inputMode="decimal"
        label={t('protocol.paper.km')}
        hint={t('protocol.paper.kmHint')}
      />
      {typedKm !== '' && (
        <FormDateTime name="paperDate" mode="date" label={t('protocol.paper.date')} />
      )}
    </>
  );
}
