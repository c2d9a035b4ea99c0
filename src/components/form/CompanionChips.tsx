import type { Companion } from '@logbook/core/model/profile';
import { companionLabels } from '@logbook/core/profile/companionLabels';
import { useState } from 'react';
import { useTexts } from '@/contexts/TextsContext';
import { ChipsField } from '../ui';

interface CompanionChipsProps {
  companions: readonly Companion[];
  /** The chosen companion's id. */
  value: string | null;
  onChange: (companionId: string) => void;
  error?: string;
}

/** The active companions. A deactivated one stays on offer for a trip that already names them. */
export function CompanionChips({ companions, value, onChange, error }: CompanionChipsProps) {
  const { t } = useTexts();
  const [firstValue] = useState(value);
  const label = t('tripForm.companion');
  const labels = companionLabels(companions);
  const options = companions
    .filter(({ id, active }) => active || id === firstValue)
    .map(({ id, name }) => ({ value: id, label: labels.get(id) ?? name }));
  return (
    <ChipsField
      label={label}
      error={error}
      hint={options.length === 0 ? t('tripForm.noCompanions') : undefined}
      role="radio"
      options={options}
      isChosen={(id) => id === value}
      onPress={onChange}
    />
  );
}
