import { metresToKm } from '@logbook/core/distance/total';
import { isNotable, type JudgedStretch } from '@logbook/core/recording/summary';
import type { TripView } from '@logbook/core/recording/tripView';
import { StyleSheet, View } from 'react-native';
import { Button, Label, Section } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useTexts } from '@/contexts/TextsContext';
import type { TripActions } from '@/hooks/useTripActions';
import { space, TOUCH_TARGET } from '@/theme';
import { stateOf, STRETCH_LOOKS } from './stretchLook';
import { timesIn } from './tripTimes';

interface ListProps {
  view: TripView;
  actions: TripActions;
}

/** What counts and what does not, in words. An ordinary drive has nothing to list. */
export function StretchList({ view, actions }: ListProps) {
  const { t } = useTexts();
  const notable = view.stretches.filter(isNotable);
  if (notable.every(({ kind }) => kind === 'driven')) return null;
  return (
    <Section title={t('stretches.title')}>
      {notable.map((stretch) => (
        <Row key={stretch.startAt} view={view} actions={actions} stretch={stretch} />
      ))}
    </Section>
  );
}

function Row({ view, actions, stretch }: ListProps & { stretch: JudgedStretch }) {
  const { t, km } = useTexts();
  const { palette } = useAppearance();
  const { kind, counts } = stretch;
  const { ink, borderStyle } = STRETCH_LOOKS[stateOf(stretch)];
  const side = stretch.endAt <= view.startAt ? 'beforeStart' : 'afterEnd';
  const name = kind === 'cutOff' ? side : kind === 'doubtful' ? (stretch.doubt ?? 'driven') : kind;

  function toggle() {
    if (kind === 'onFoot' || kind === 'doubtful')
      actions.answer({ ...stretch, kind, counts: !counts });
    else if (side === 'beforeStart') actions.amend({ chosenStartAt: null });
    else actions.amend({ chosenEndAt: stretch.endAt });
  }

  return (
    <View testID="stretch" style={styles.row}>
      <View style={[styles.swatch, { borderColor: palette[ink], borderStyle }]} />
      <View style={styles.texts}>
        <Label variant="strong">
          {t(`stretches.name.${name}`)}: {km(metresToKm(stretch.metres))}
        </Label>
        <Label variant="small" ink="quietInk">
          {timesIn(view.recording, stretch)} · {t(`stretches.state.${stateOf(stretch)}`)}
        </Label>
      </View>
      {kind !== 'driven' && counts !== null && (
        <Button
          variant="raised"
          label={t(counts ? 'stretches.leaveOut' : 'stretches.count')}
          onPress={toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.tight,
    minHeight: TOUCH_TARGET,
  },
  swatch: { width: space.wide, borderTopWidth: 4 },
  texts: { flexGrow: 1, flexBasis: 140 },
});
