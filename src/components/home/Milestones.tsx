import {
  trainingsIn,
  type CurrentDeadline,
  type TrainingKind,
} from '@logbook/core/deadlines/derive';
import { formatMark } from '@logbook/core/deadlines/describe';
import { formatWhole } from '@logbook/core/format';
import { StyleSheet, View } from 'react-native';
import { Icon, Label } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useTexts } from '@/contexts/TextsContext';
import { corner, space } from '@/theme';

interface MilestonesProps {
  totalKm: number;
  targetKm: number;
  deadlines: readonly CurrentDeadline[];
}

/** The progress bar, in one stage for each training. */
export function Milestones({ totalKm, targetKm, deadlines }: MilestonesProps) {
  const { t, language } = useTexts();
  const stages = trainingsIn(deadlines);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('home.progress', { target: formatWhole(targetKm, language) })}
      aria-valuemin={0}
      aria-valuemax={targetKm}
      aria-valuenow={Math.floor(Math.min(totalKm, targetKm))}
      style={styles.stages}
    >
      {stages.map((stage, index) => {
        const fromKm = stages[index - 1]?.dueAtKm ?? 0;
        const share =
          totalKm >= stage.dueAtKm ? 1 : Math.max(0, (totalKm - fromKm) / (stage.dueAtKm - fromKm));
        return <Stage key={stage.kind} {...stage} share={share} />;
      })}
    </View>
  );
}

interface StageProps {
  kind: TrainingKind;
  done: boolean;
  dueAtKm: number;
  waitsFor: TrainingKind | null;
  /** How much of the stage has been driven, from 0 to 1. */
  share: number;
}

function Stage({ kind, done, dueAtKm, waitsFor, share }: StageProps) {
  const { t, language } = useTexts();
  const { palette } = useAppearance();
  const isDue = !done && !waitsFor && share === 1;
  const rim = isDue ? palette.caution : share === 1 ? palette.brand : palette.fieldEdge;
  const stop = done
    ? { backgroundColor: palette.brandFill, borderColor: palette.brandFill }
    : { borderColor: rim };
  return (
    <View testID={`milestone-${kind}`} style={styles.stage}>
      <View style={styles.way}>
        <View style={[styles.bar, { backgroundColor: palette.hairline }]}>
          <View style={{ width: `${100 * share}%`, backgroundColor: palette.brand }} />
        </View>
        <View style={[styles.stop, stop]}>
          {done && <Icon name="checkmark" size={14} ink="onFill" />}
          {isDue && <Icon name="alert" size={14} ink="caution" />}
        </View>
      </View>
      <Label variant="smallStrong" maxFontSizeMultiplier={1.4} style={styles.text}>
        {formatMark(dueAtKm, language)}
      </Label>
      <Label variant="caption" ink="quietInk" maxFontSizeMultiplier={1.2} style={styles.text}>
        {t(`home.milestones.${kind}`)}
      </Label>
    </View>
  );
}

const STOP = 22;

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', gap: space.hair, marginTop: space.hair },
  stage: { flex: 1 },
  way: { flexDirection: 'row', alignItems: 'center', gap: space.hair, marginBottom: space.hair },
  bar: { flex: 1, flexDirection: 'row', height: 8, overflow: 'hidden', borderRadius: corner.pill },
  stop: {
    width: STOP,
    height: STOP,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: corner.pill,
  },
  text: { textAlign: 'right' },
});
