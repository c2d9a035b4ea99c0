import type { Outlook } from '@logbook/core/deadlines/outlook';
import { useRouter } from 'expo-router';
import { DeadlineRow } from '@/components/deadlines/DeadlineRow';
import { ListRow, Section } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';

/** The deadlines that matter now. Each opens the list of all. */
export function ComingUp({ outlook: { comingUp, today } }: { outlook: Outlook }) {
  const { t } = useTexts();
  const router = useRouter();
  const openList = () => router.push('/deadlines');
  return (
    <Section title={t('home.comingUp')}>
      {comingUp.map((deadline, index) => (
        <DeadlineRow
          key={deadline.id}
          testID={index === 0 ? 'next-deadline' : 'later-deadline'}
          deadline={deadline}
          today={today}
          onPress={openList}
        />
      ))}
      {comingUp.length === 0 && (
        <ListRow
          testID="next-deadline"
          icon="checkmark-done-outline"
          title={t('deadlines.allDone')}
          onPress={openList}
        />
      )}
    </Section>
  );
}
