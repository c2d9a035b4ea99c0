import { useRouter } from 'expo-router';
import { DeleteButton } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useRecorder } from '@/hooks/useOpenTrip';

export function DiscardButton({ km: distanceKm }: { km: number }) {
  const { t, km } = useTexts();
  const sendCommand = useRecorder();
  const router = useRouter();
  const discard = async () => {
    if (await sendCommand('discard')) router.dismissTo('/');
  };
  return (
    <DeleteButton
      label={t('liveTrip.summary.discard')}
      title={t('liveTrip.summary.discardTitle')}
      text={t('liveTrip.summary.discardText', { km: km(distanceKm) })}
      confirmLabel={t('liveTrip.summary.discardConfirm')}
      onConfirm={() => void discard()}
    />
  );
}
