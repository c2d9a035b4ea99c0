import { useLocalSearchParams } from 'expo-router';
import { NewRouteScreen } from '@/components/ownRoute/NewRouteScreen';
import { EmptyState, Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useTrip } from '@/hooks/useLogbook';

export default function NewRoute() {
  const { t } = useTexts();
  const trip = useTrip(useLocalSearchParams<{ id: string }>().id);
  if (trip.data) return <NewRouteScreen trip={trip.data} />;
  return (
    <Screen title={t('ownRoutes.saveAs')}>
      {trip.data === null ? (
        <EmptyState icon="trash-outline" title={t('history.detail.gone')} />
      ) : (
        <Waiting on={[trip]} />
      )}
    </Screen>
  );
}
