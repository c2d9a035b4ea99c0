import { formatWhole } from '@logbook/core/format';
import { StyleSheet, View } from 'react-native';
import { IconAction, Label } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';

const STEP_M = 50;

interface PlaceStepperProps {
  label: string;
  along: number;
  /** The new place may lie beyond the line's ends. */
  onChange: (along: number) => void;
}

/** Moves a place along a line more exactly than a finger on the bar can. */
export function PlaceStepper({ label, along, onChange }: PlaceStepperProps) {
  const { t, language } = useTexts();
  const metres = formatWhole(Math.round(along / 10) * 10, language);
  return (
    <View style={styles.row}>
      <IconAction
        icon="chevron-back"
        label={t('ownRoutes.earlier', { label, metres: STEP_M })}
        onPress={() => onChange(along - STEP_M)}
      />
      <Label aria-live="polite" variant="smallStrong" centred style={styles.place}>
        {t('ownRoutes.place', { label, metres })}
      </Label>
      <IconAction
        icon="chevron-forward"
        label={t('ownRoutes.later', { label, metres: STEP_M })}
        onPress={() => onChange(along + STEP_M)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1 },
});
