import { OWN_ROUTE_LIMITS } from '@logbook/core/model/ownRoute';
import type { Trip } from '@logbook/core/model/trip';
import { useRouter } from 'expo-router';
import { Button } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';

export function SaveAsRouteButton({ trip }: { trip: Trip }) {
  const { t } = useTexts();
  const router = useRouter();
  if (trip.pointCount === 0 || trip.distanceKm < OWN_ROUTE_LIMITS.leastKm) return null;
  return (
    <Button
      variant="raised"
      icon="map-outline"
      label={t('ownRoutes.saveAs')}
      onPress={() => router.navigate(`/new-route/${trip.id}`)}
    />
  );
}
