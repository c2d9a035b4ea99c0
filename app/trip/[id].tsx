import { useLocalSearchParams, useRouter } from 'expo-router';
import { SaveAsRouteButton } from '@/components/ownRoute/SaveAsRouteButton';
import { DeleteTripButton } from '@/components/trip/DeleteTripButton';
import { ExportTrackButton } from '@/components/trip/ExportTrackButton';
import { RepeatTripButtons } from '@/components/trip/RepeatTripButtons';
import { TripDetail } from '@/components/trip/TripDetail';
import { EmptyState, IconAction, Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useTrip } from '@/hooks/useLogbook';

export default function TripDetailScreen() {
  const { t } = useTexts();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const trip = useTrip(id);
  const editAction = (
    <IconAction
      icon="create-outline"
      label={t('history.detail.edit')}
      onPress={() => router.navigate(`/edit-trip/${id}`)}
    />
  );
  return (
    <Screen title={t('history.detail.title')} actions={trip.data && editAction}>
      {trip.data === undefined && <Waiting on={[trip]} />}
      {trip.data === null && <EmptyState icon="trash-outline" title={t('history.detail.gone')} />}
      {trip.data && (
        <>
          <TripDetail trip={trip.data} />
          {!trip.data.simulated && <RepeatTripButtons tripId={id} />}
          <ExportTrackButton trip={trip.data} />
          <SaveAsRouteButton trip={trip.data} />
          <DeleteTripButton trip={trip.data} />
        </>
      )}
    </Screen>
  );
}
