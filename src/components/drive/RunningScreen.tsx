import type { TripView } from '@logbook/core/recording/tripView';
import { TripMap } from '@/components/map/TripMap';
import { ReplayControls } from '@/components/replay/ReplayControls';
import { Button, Screen } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useRecorder } from '@/hooks/useOpenTrip';
import { LiveFigures } from './LiveFigures';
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
      <TripMap
        grows
        height={180}
        label={t('liveTrip.mapLabel')}
        emptyText={t('liveTrip.mapEmpty')}
        track={view.line}
        start={view.line[0]?.points[0]}
        position={view.position}
      />
      {view.recording.simulated && <ReplayControls running />}
    </Screen>
  );
}
