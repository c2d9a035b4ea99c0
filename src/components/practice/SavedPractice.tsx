import type { Trip } from '@logbook/core/model/trip';
import { useRouter } from 'expo-router';
import { Button } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { FaultSummary } from './FaultSummary';

/** What "End practice" would have shown, for a practice that saved itself. */
export function SavedPractice({ trip }: { trip: Trip }) {
  const { t } = useTexts();
  const router = useRouter();
  return (
    <>
      <FaultSummary practice={trip} />
      <Button
        variant="raised"
        label={t('examRoutes.showTrip')}
        onPress={() => router.navigate(`/trip/${trip.id}`)}
      />
    </>
  );
}
