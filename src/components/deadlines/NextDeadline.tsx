import { nextDeadline } from '@logbook/core/deadlines/derive';
import { useRouter } from 'expo-router';
import { useTexts } from '@/contexts/TextsContext';
import { useDeadlines } from '@/hooks/useDeadlines';
import { ListRow, Waiting } from '../ui';
import { DeadlineRow } from './DeadlineRow';

/** Home's row for the most pressing deadline. It opens the list. */
export function NextDeadline() {
  const { t } = useTexts();
  const router = useRouter();
  const { deadlines, query } = useDeadlines();
  if (!deadlines) return <Waiting on={[query]} />;
  const next = nextDeadline(deadlines);
  const row = { testID: 'next-deadline', onPress: () => router.push('/deadlines') };
  return next ? (
    <DeadlineRow deadline={next} {...row} />
  ) : (
    <ListRow icon="checkmark-done-outline" title={t('deadlines.allDone')} {...row} />
  );
}
