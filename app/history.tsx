import { useRouter } from 'expo-router';
import { StartTripButton } from '@/components/drive/StartTripButton';
import { TripList } from '@/components/history/TripList';
import { EmptyState, IconAction, Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useHistory } from '@/hooks/useHistory';

export default function History() {
  const { t } = useTexts();
  const router = useRouter();
  const { history, queries, ...list } = useHistory();
  const hasRows = history !== null && (history.tripCount > 0 || history.hasPaper);
  return (
    <Screen
      title={t('history.title')}
      scrollsItself={hasRows}
      actions={
        <IconAction
          icon="add"
          label={t('liveTrip.addManually')}
          onPress={() => router.push('/manual-trip')}
        />
      }
    >
      {!history ? (
        <Waiting on={queries} />
      ) : hasRows ? (
        <TripList history={history} {...list} />
      ) : (
        <EmptyState icon="car-outline" title={t('history.empty')} text={t('history.emptyText')}>
          <StartTripButton />
        </EmptyState>
      )}
    </Screen>
  );
}
