import { L17 } from '@logbook/core/l17';
import { useTexts } from '@/contexts/TextsContext';
import { useCompanions } from '@/hooks/useLogbook';
import { Notice } from '../ui';

/** Shows if more companions are active than a permit can name, or will be once one is added. */
export function CompanionLimitNotice({ adding = false }: { adding?: boolean }) {
  const { t } = useTexts();
  const count = useCompanions().data?.filter(({ active }) => active).length ?? 0;
  if (count + (adding ? 1 : 0) <= L17.maxCompanions) return null;
  return <Notice tone="caution" text={t('deadlines.companions')} />;
}
