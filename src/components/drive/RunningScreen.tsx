import type { TripView } from '@logbook/core/recording/tripView';
import { ReplayControls } from '@/components/replay/ReplayControls';
import { Button, Screen } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useRecorder } from '@/hooks/useOpenTrip';
import { LiveFigures } from './LiveFigures';
import { OpenTripMap } from './OpenTripMap';
import { TripNotices } from './TripNotices';

export function RunningScreen({ view }: { view: TripView }) {
  const { t } = useTexts();
  const sendCommand = useRecorder();
  const stopButton = (
    <Button
      size="large"
      variant="destructive"
      icon="stop"
      label={t('liveTrip.stop')}
      onPress={() => void sendCommand('stop')}
    />
  );
  return (
    <Screen title={t('liveTrip.title')} footer={stopButton}>
      <LiveFigures view={view} />
      <TripNotices view={view} />
      <OpenTripMap view={view} height={180} />
      {view.recording.simulated && <ReplayControls running />}
    </Screen>
  );
}
