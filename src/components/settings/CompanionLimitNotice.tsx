import { L17 } from '@logbook/core/l17';
import { useTexts } from '@/contexts/TextsContext';
import { useCompanions } from '@/hooks/useLogbook';
import { Notice } from '../ui';

/** Shows while more companions are active than a permit can name. It stops nothing. */
export function CompanionLimitNotice() {
  const { t } = useTexts();
  const count = useCompanions().data?.filter(({ active }) => active).length ?? 0;
  if (count <= L17.maxCompanions) return null;
  return <Notice tone="caution" text={t('deadlines.companions', { count })} />;
}
