import {
  CONDITIONS,
  conditionWord,
  hasCondition,
  toggleCondition,
} from '@logbook/core/tripForm/conditions';
import type { TripDetailsText } from '@logbook/core/tripForm/details';
import { useController } from 'react-hook-form';
import { useTexts } from '@/contexts/TextsContext';
import { ChipsField } from '../ui';
import { FormText } from './FormText';

/** Road state and weather: chips that write into a text, which can also be typed. */
export function ConditionFields() {
  const { t, language } = useTexts();
  const { field } = useController<TripDetailsText, 'conditions'>({ name: 'conditions' });
  const label = t('tripForm.conditions');
  return (
    <>
      <ChipsField
        label={label}
        role="checkbox"
        options={CONDITIONS.map((value) => ({ value, label: conditionWord(value, language) }))}
        isChosen={(condition) => hasCondition(field.value, condition)}
        onPress={(condition) => field.onChange(toggleCondition(field.value, condition, language))}
      />
      <FormText name="conditions" label={t('tripForm.conditionsTyped')} />
    </>
  );
}
