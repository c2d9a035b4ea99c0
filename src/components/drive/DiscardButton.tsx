import { useRouter } from 'expo-router';
import { useState } from 'react';
import { Button, Dialog } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useRecorder } from '@/hooks/useOpenTrip';

export function DiscardButton({ km: distanceKm }: { km: number }) {
  const { t, km } = useTexts();
  const sendCommand = useRecorder();
  const router = useRouter();
  const [asking, setAsking] = useState(false);
  const discard = async () => {
    setAsking(false);
    if (await sendCommand('discard')) router.dismissTo('/');
  };
  return (
    <>
      <Button
        variant="plainDestructive"
        label={t('liveTrip.summary.discard')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        destructive
        title={t('liveTrip.summary.discardTitle')}
        text={t('liveTrip.summary.discardText', { km: km(distanceKm) })}
        confirmLabel={t('liveTrip.summary.discardConfirm')}
        onConfirm={() => void discard()}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
