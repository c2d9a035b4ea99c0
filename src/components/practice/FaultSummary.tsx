import type { FaultType, Trip } from '@logbook/core/model/trip';
import { countFaults } from '@logbook/core/practice/faults';
import { practiceName } from '@logbook/core/practice/practiceName';
import { StyleSheet, View } from 'react-native';
import { Card, Label } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { space } from '@/theme';

interface FaultSummaryProps {
  practice: Pick<Trip, 'examRouteId' | 'examRouteName' | 'faults'>;
  /** Names each type's pins, for a screen that has the map. */
  withPins?: boolean;
}

/** What was practised, how many faults the companion marked, and of which types. */
export function FaultSummary({ practice, withPins }: FaultSummaryProps) {
  const { t, language } = useTexts();
  const { faults } = practice;
  const pinsOf = (type: FaultType) =>
    faults.flatMap((fault, index) => (fault.type === type ? index + 1 : [])).join(', ');
  return (
    <Card testID="fault-summary">
      <Label testID="practice-name" variant="smallStrong" ink="quietInk">
        {practiceName(practice, language)}
      </Label>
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
              {withPins && ` · ${t('examRoutes.pins', { count, numbers: pinsOf(type) })}`}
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
