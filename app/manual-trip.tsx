import { emptyTripText } from '@logbook/core/tripForm/trip';
import { useRouter } from 'expo-router';
import { TripForm } from '@/components/tripForm/TripForm';
import { Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useLastPlate } from '@/hooks/useLastPlate';
import { useCompanions, useProfile } from '@/hooks/useLogbook';
import { useToday } from '@/hooks/useToday';

export default function ManualTrip() {
  const { t } = useTexts();
  const router = useRouter();
  const today = useToday();
  const [profile, companions, plate] = [useProfile(), useCompanions(), useLastPlate()];
  const title = t('tripForm.addTitle');
  if (!profile.data || !companions.data || plate.data === undefined) {
    return (
      <Screen title={title}>
        <Waiting on={[profile, companions, plate]} />
      </Screen>
    );
  }
  const [first, second] = companions.data.filter(({ active }) => active);
  return (
    <TripForm
      title={title}
      initial={emptyTripText({
        date: today,
        companionId: first && !second ? first.id : '',
        plate: plate.data,
      })}
      courseDate={profile.data.courseDate}
      companions={companions.data}
      onSaved={() => router.dismissTo('/history')}
    />
  );
}
