import type { TripView } from '@logbook/core/recording/tripView';
import { MINUTE } from '@logbook/core/time/units';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Label } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useRecorder } from '@/hooks/useOpenTrip';
import { space } from '@/theme';

const STEPS_IN_MINUTES = [1, 10];

/** Lets a learner who forgot to stop move the end back. The km follow from the fixes and are never typed. */
export function EndMover({ view: { recording, endAt } }: { view: TripView }) {
  const { t } = useTexts();
  const sendCommand = useRecorder();
  const [unfolded, setUnfolded] = useState(recording.cutAt !== null);
  if (!unfolded)
    return (
      <Button
        variant="plain"
        icon="time-outline"
        label={t('liveTrip.summary.end')}
        onPress={() => setUnfolded(true)}
      />
    );

  const step = (direction: 'earlier' | 'later', minutes: number) => (
    <Button
      variant="raised"
      style={styles.step}
      label={t(`liveTrip.summary.${direction}`, { minutes })}
      disabled={direction === 'later' ? recording.cutAt === null : endAt <= recording.startAt}
      onPress={() =>
        void sendCommand('moveEnd', (direction === 'later' ? minutes : -minutes) * MINUTE)
      }
    />
  );
  return (
    <View style={styles.mover}>
      <Label variant="small" ink="quietInk">
        {t('liveTrip.summary.endHint')}
      </Label>
      {STEPS_IN_MINUTES.map((minutes) => (
        <View key={minutes} style={styles.steps}>
          {step('earlier', minutes)}
          {step('later', minutes)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mover: { gap: space.tight },
  steps: { flexDirection: 'row', gap: space.tight },
  step: { flex: 1 },
});
