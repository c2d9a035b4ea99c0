import { FAULT_TYPES, type Fault } from '@logbook/core/model/trip';
import { StyleSheet, View } from 'react-native';
import { Button, Label } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useRecorder } from '@/hooks/useOpenTrip';
import { space, TOUCH_TARGET } from '@/theme';

export function FaultButtons({ faults }: { faults: readonly Fault[] }) {
  const { t } = useTexts();
  const sendCommand = useRecorder();
  const last = faults.at(-1);
  return (
    <>
      <Label testID="fault-count" aria-live="polite" variant="smallStrong" ink="quietInk">
        {last
          ? t('examRoutes.lastFault', {
              faults: t('examRoutes.faults', { count: faults.length }),
              type: t(`words.fault.${last.type}`),
            })
          : t('examRoutes.markFault')}
      </Label>
      <View role="group" aria-label={t('examRoutes.markFault')} style={styles.grid}>
        {FAULT_TYPES.map((type) => (
          <Button
            key={type}
            variant="raised"
            label={t(`words.fault.${type}`)}
            style={styles.cell}
            onPress={() => void sendCommand('markFault', type)}
          />
        ))}
        <Button
          variant="plain"
          label={t('examRoutes.undo')}
          disabled={!last}
          style={styles.cell}
          onPress={() => void sendCommand('undoFault')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  // Three to a row, with room for one long word among them.
  cell: {
    flexGrow: 1,
    minWidth: '28%',
    minHeight: TOUCH_TARGET + space.tight,
    paddingHorizontal: space.hair / 2,
  },
});
