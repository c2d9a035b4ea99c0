import { StartTripButton } from '@/components/drive/StartTripButton';
import { TripList } from '@/components/history/TripList';
import { EmptyState, Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useTrips } from '@/hooks/useLogbook';

export default function History() {
  const { t } = useTexts();
  const trips = useTrips();
  if (trips.data?.length)
    return (
      <Screen scrollsItself title={t('history.title')}>
        <TripList trips={trips.data} />
      </Screen>
    );
  return (
    <Screen title={t('history.title')}>
      {trips.data ? (
        <EmptyState icon="car-outline" title={t('history.empty')} text={t('history.emptyText')}>
          <StartTripButton />
        </EmptyState>
      ) : (
        <Waiting on={[trips]} />
      )}
    </Screen>
  );
}
