import { formatStopwatch } from '@logbook/core/format';
import type { Signal, TripView } from '@logbook/core/recording/tripView';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Label } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { space } from '@/theme';

const SIGNAL_INKS = {
  searching: 'quietInk',
  good: 'good',
  weak: 'caution',
  silent: 'danger',
} as const satisfies Record<Signal, string>;

export function LiveFigures({ view }: { view: TripView }) {
  const { t, km } = useTexts();
  const { signal, recording } = view;
  return (
    <Card style={styles.card}>
      <Label testID="live-km" variant="hero" centred>
        {km(view.km)}
      </Label>
      <Label testID="live-time" variant="figure" ink="quietInk" centred>
        {formatStopwatch(view.endAt - recording.startAt)}
      </Label>
      <View style={styles.signal}>
        <Icon
          name={signal === 'good' ? 'navigate' : 'navigate-outline'}
          size={16}
          ink={SIGNAL_INKS[signal]}
        />
        <Label variant="smallStrong" ink={SIGNAL_INKS[signal]}>
          {t(`liveTrip.signal.${signal}`)}
        </Label>
        {recording.simulated && (
          <Label variant="smallStrong" ink="quietInk">
            · {t('words.simulated')}
          </Label>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.hair },
  signal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.hair,
  },
});
