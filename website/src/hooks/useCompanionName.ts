import { useTexts } from '../contexts/TextsContext';
import { useLogbook } from './useAccount';

export function useCompanionName(): (companionId: string) => string {
  const { t } = useTexts();
  const { companions } = useLogbook();
  return (companionId) =>
    companions.find(({ id }) => id === companionId)?.name ?? t('site.unknownCompanion');
}
