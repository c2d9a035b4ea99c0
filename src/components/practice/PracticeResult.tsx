import type { Trip } from '@logbook/core/model/trip';
import { isUnconfirmed } from '@logbook/core/recording/review';
import { useRouter } from 'expo-router';
import { Button } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { FaultSummary } from './FaultSummary';

/** The faults of a saved practice, and a way to the fields that "End practice" skips. */
export function PracticeResult({ trip }: { trip: Trip }) {
  const { t } = useTexts();
  const router = useRouter();
  // A review asks for the same.
  const lacksDetails = trip.roadTypes.length === 0 && !isUnconfirmed(trip);
  return (
    <>
      <FaultSummary withPins practice={trip} />
      {lacksDetails && (
        <Button
          variant="raised"
          icon="create-outline"
          label={t('examRoutes.addDetails')}
          onPress={() => router.navigate(`/edit-trip/${trip.id}?first=details`)}
        />
      )}
    </>
  );
}
