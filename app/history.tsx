import { useRouter } from 'expo-router';
import { StartTripButton } from '@/components/drive/StartTripButton';
import { TripList } from '@/components/history/TripList';
import { EmptyState, IconAction, Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useTrips } from '@/hooks/useLogbook';

export default function History() {
  const { t } = useTexts();
  const router = useRouter();
  const trips = useTrips();
  return (
    <Screen
      title={t('history.title')}
      scrollsItself={!!trips.data?.length}
      actions={
        <IconAction
          icon="add"
          label={t('liveTrip.addManually')}
          onPress={() => router.push('/manual-trip')}
        />
      }
    >
      {!trips.data ? (
        <Waiting on={[trips]} />
      ) : trips.data.length > 0 ? (
        <TripList trips={trips.data} />
      ) : (
        <EmptyState icon="car-outline" title={t('history.empty')} text={t('history.emptyText')}>
          <StartTripButton />
        </EmptyState>
      )}
    </Screen>
  );
}
