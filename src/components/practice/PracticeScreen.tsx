import { formatStopwatch } from '@logbook/core/format';
import type { TripView } from '@logbook/core/recording/tripView';
import { useKeepAwake } from 'expo-keep-awake';
import { TripNotices } from '@/components/drive/TripNotices';
import { TripMap } from '@/components/map/TripMap';
import { ReplayControls } from '@/components/replay/ReplayControls';
import { Button, Label, Notice, Screen } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useRecorder } from '@/hooks/useOpenTrip';
import { useGuidance } from '@/hooks/usePractice';
import { FaultButtons } from './FaultButtons';
import { InstructionCard } from './InstructionCard';

/** A running practice. Faults and the end work without the route too. */
export function PracticeScreen({ view }: { view: TripView }) {
  const { t, km } = useTexts();
  const tell = useRecorder();
  const { route, guidance, isLost } = useGuidance(view);
  const { faults, simulated, startAt } = view.recording;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const figures = [km(view.km), formatStopwatch(view.endAt - startAt), simulated ? t('words.simulated') : t(`liveTrip.signal.${view.signal}`)];
  const buttons = (
    <>
      <FaultButtons faults={faults} />
      <Button variant="destructive" icon="stop" label={t('examRoutes.end')} onPress={() => void tell('stop')} />
    </>
  );
  return (
    <Screen title={t('examRoutes.practice')} footer={buttons}>
      {guidance && <InstructionCard guidance={guidance} />}
      {isLost && <Notice tone="caution" text={t('examRoutes.routeLost')} />}
      <TripNotices view={view} />
      <TripMap
        grows
        height={140}
        label={t('examRoutes.map')}
        route={route?.waypoints}
        start={route?.waypoints[0]}
        track={view.line}
        position={view.position}
      />
      <Label testID="practice-figures" variant="smallStrong" ink="quietInk" centred style={{ fontVariant: ['tabular-nums'] }}>
        {figures.join(' · ')}
      </Label>
      {simulated && <ReplayControls running />}
    </Screen>
  );
}
