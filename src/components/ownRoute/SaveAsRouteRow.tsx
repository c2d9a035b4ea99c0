import { OWN_ROUTE_LIMITS } from '@logbook/core/model/ownRoute';
import type { Trip } from '@logbook/core/model/trip';
import { useRouter } from 'expo-router';
import { ListRow } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';

export function SaveAsRouteRow({ trip }: { trip: Trip }) {
  const { t } = useTexts();
  const router = useRouter();
  if (trip.pointCount === 0 || trip.distanceKm < OWN_ROUTE_LIMITS.leastKm) return null;
  return (
    <ListRow
      chevron
      icon="map-outline"
      title={t('ownRoutes.saveAs')}
      onPress={() => router.navigate(`/new-route/${trip.id}`)}
    />
  );
}
