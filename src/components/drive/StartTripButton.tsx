import { useRouter } from 'expo-router';
import { Button } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useOpenTrip } from '@/hooks/useOpenTrip';
import { tripHref } from './tripHref';

/** Leads to a new trip, or back to the one that is open. */
export function StartTripButton() {
  const { t } = useTexts();
  const router = useRouter();
  const recording = useOpenTrip((view) => view?.recording);
  return (
    <Button
      size="large"
      icon={recording ? 'arrow-forward' : 'play'}
      label={t(
        !recording ? 'home.startTrip' : recording.end ? 'home.finishTrip' : 'home.backToTrip',
      )}
      onPress={() => router.navigate(recording ? tripHref(recording) : '/drive')}
    />
  );
}
