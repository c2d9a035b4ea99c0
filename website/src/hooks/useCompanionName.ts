import { companionLabels } from '@logbook/core/profile/companionLabels';
import { useTexts } from '../contexts/TextsContext';
import { useLogbook } from './useAccount';

export function useCompanionName(): (companionId: string) => string {
  const { t } = useTexts();
  const labels = companionLabels(useLogbook().companions);
  return (companionId) => labels.get(companionId) ?? t('site.unknownCompanion');
}
