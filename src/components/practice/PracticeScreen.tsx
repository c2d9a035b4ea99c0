import { formatStopwatch } from '@logbook/core/format';
import type { TripView } from '@logbook/core/recording/tripView';
import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet } from 'react-native';
import { TripNotices } from '@/components/drive/TripNotices';
import { TripMap } from '@/components/map/TripMap';
import { ReplayControls } from '@/components/replay/ReplayControls';
import { Button, Label, Notice, Screen } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useEndPractice, useGuidance } from '@/hooks/usePractice';
import { FaultButtons } from './FaultButtons';
import { InstructionCard } from './InstructionCard';

/** A running practice. Faults and the end work without the route too. */
export function PracticeScreen({ view }: { view: TripView }) {
  const { t, km } = useTexts();
  const endPractice = useEndPractice(view);
  const { route, guidance, isLost } = useGuidance(view);
  const { faults, simulated, startAt } = view.recording;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const figures = [
    km(view.km),
    formatStopwatch(view.endAt - startAt),
    simulated ? t('words.simulated') : t(`liveTrip.signal.${view.signal}`),
  ];
  // In the top bar, where a thumb that aims at a fault cannot hit it.
  const end = (
    <Button
      variant="plainDestructive"
      label={t('examRoutes.end')}
      style={styles.end}
      onPress={() => void endPractice()}
    />
  );
  // A standing hint must not push the map out of sight.
  const isUrgent =
    view.storageFailed ||
    view.isInterrupted ||
    view.isStandingStill ||
    view.signal === 'weak' ||
    view.signal === 'silent';
  return (
    <Screen
      title={t('examRoutes.practice')}
      actions={end}
      footer={<FaultButtons faults={faults} />}
    >
      {isUrgent && <TripNotices view={view} />}
      {guidance && <InstructionCard guidance={guidance} />}
      {isLost && <Notice tone="caution" text={t('examRoutes.routeLost')} />}
      <TripMap
        grows
        height={140}
        label={t('examRoutes.map')}
        route={route?.waypoints}
        start={route?.waypoints[0]}
        track={view.line}
        position={view.position}
      />
      <Label
        testID="practice-figures"
        variant="smallStrong"
        ink="quietInk"
        centred
        style={styles.figures}
      >
        {figures.join(' · ')}
      </Label>
      {!isUrgent && <TripNotices view={view} />}
      {simulated && <ReplayControls running />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  end: { maxWidth: '50%' },
  figures: { fontVariant: ['tabular-nums'] },
});
