import { tripAsText } from '@logbook/core/tripForm/trip';
import { useLocalSearchParams } from 'expo-router';
import { HandedInWarning } from '@/components/protocol/HandedInWarning';
import { TripForm } from '@/components/tripForm/TripForm';
import { EmptyState, Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useCars } from '@/hooks/useCars';
import { useGoBack } from '@/hooks/useGoBack';
import { useCompanions, useProfile, useTrip } from '@/hooks/useLogbook';

export default function EditTrip() {
  const { t, language } = useTexts();
  const goBack = useGoBack();
  const { id, first } = useLocalSearchParams<{ id: string; first?: 'details' }>();
  const trip = useTrip(id);
  const [profile, companions, cars] = [useProfile(), useCompanions(), useCars()];
  const title = t('tripForm.editTitle');
  if (trip.data === null) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="trash-outline"
          title={t('tripForm.gone.title')}
          text={t('tripForm.gone.body')}
        />
      </Screen>
    );
  }
  if (!trip.data || !profile.data || !companions.data || !cars.data)
    return (
      <Screen title={title}>
        <Waiting on={[trip, profile, companions, cars]} />
      </Screen>
    );
  return (
    <>
      <TripForm
        title={title}
        original={trip.data}
        initial={tripAsText(trip.data, language)}
        courseDate={profile.data.courseDate}
        companions={companions.data}
        cars={cars.data}
        detailsFirst={first === 'details'}
        onSaved={goBack}
      />
      <HandedInWarning tripId={id} />
    </>
  );
}
