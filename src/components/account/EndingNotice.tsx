import { useTexts } from '@/contexts/TextsContext';
import { useFormerAccountsStore } from '@/stores/formerAccountsStore';
import { Notice } from '../ui';

/** Why the learner is back on Sign-in, and what has become of trips that were not sent. */
export function EndingNotice() {
  const { t } = useTexts();
  const ending = useFormerAccountsStore((former) => former.ending);
  if (!ending) return null;
  const { reason, unsentTrips: count } = ending;
  const deleted = reason === 'deleted';
  const trips =
    count > 0 ? ` ${t(`account.ending.${deleted ? 'erased' : 'unsent'}`, { count })}` : '';
  return (
    <Notice tone={deleted ? 'info' : 'caution'} text={t(`account.ending.${reason}`) + trips} />
  );
}
