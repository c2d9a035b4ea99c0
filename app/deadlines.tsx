import { newDeadline } from '@logbook/core/deadlines/form';
import { idSchema } from '@logbook/core/model/fields';
import { useLocalSearchParams } from 'expo-router';
import { DeadlineForm } from '@/components/deadlines/DeadlineForm';
import { DeadlineList } from '@/components/deadlines/DeadlineList';
import { Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useDeadlines } from '@/hooks/useDeadlines';

/** The list, or with `?edit=ID` that deadline's form. An id that is not in the list makes a new deadline. */
export default function Deadlines() {
  const { t } = useTexts();
  const editedId = idSchema.safeParse(useLocalSearchParams().edit).data;
  const { deadlines, query } = useDeadlines();
  if (!deadlines)
    return (
      <Screen title={t('deadlines.title')}>
        <Waiting on={[query]} />
      </Screen>
    );
  if (editedId === undefined) return <DeadlineList deadlines={deadlines} />;
  return (
    <DeadlineForm
      key={editedId}
      deadline={deadlines.find(({ id }) => id === editedId) ?? newDeadline(editedId)}
    />
  );
}
