import { ChipsField, Notice } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { REPLAY_SPEEDS, useReplayStore } from '@/stores/replayStore';

const SPEED_OPTIONS = REPLAY_SPEEDS.map((value) => ({ value, label: `${value}×` }));

export function ReplayControls({ running }: { running?: boolean }) {
  const { t } = useTexts();
  const { speed, finished } = useReplayStore();
  if (running && finished) return <Notice text={t('liveTrip.replay.finished')} />;
  const label = t('liveTrip.replay.speed');
  return (
    <ChipsField
      label={label}
      role="radio"
      options={SPEED_OPTIONS}
      isChosen={(option) => option === speed}
      onPress={(option) => useReplayStore.setState({ speed: option })}
    />
  );
}
