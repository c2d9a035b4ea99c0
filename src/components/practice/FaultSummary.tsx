import type { Fault } from '@logbook/core/model/trip';
import { countFaults } from '@logbook/core/practice/faults';
import { StyleSheet, View } from 'react-native';
import { Card, Label } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { space } from '@/theme';

/** How many faults the companion marked on a practice, and of which types. */
export function FaultSummary({ faults }: { faults: readonly Fault[] }) {
  const { t } = useTexts();
  return (
    <Card testID="fault-summary">
      <Label role="heading" aria-level={2} variant="title">
        {faults.length === 0
          ? t('examRoutes.noFaults')
          : t('examRoutes.faults', { count: faults.length })}
      </Label>
      {countFaults(faults)
        .filter(({ count }) => count > 0)
        .map(({ type, count }) => (
          <View key={type} accessible style={styles.row}>
            <Label ink="quietInk" style={styles.type}>
              {t(`words.fault.${type}`)}
            </Label>
            <Label variant="strong">{count}</Label>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.tight },
  type: { flex: 1 },
});
