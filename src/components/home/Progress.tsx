import { kmLeft } from '@logbook/core/distance/total';
import { formatWhole } from '@logbook/core/format';
import { L17 } from '@logbook/core/l17';
import { StyleSheet, View } from 'react-native';
import { Card, Label, Waiting } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useTexts } from '@/contexts/TextsContext';
import { useProfile, useTotalKm } from '@/hooks/useLogbook';
import { corner, space } from '@/theme';

export function Progress() {
  const { t, km, language } = useTexts();
  const { palette } = useAppearance();
  const total = useTotalKm();
  const targetKm = useProfile().data?.targetKm ?? L17.targetKm;
  if (total.data === undefined) return <Waiting on={[total]} />;

  const target = formatWhole(targetKm, language);
  const left = kmLeft(targetKm, total.data);
  const share = (part: number) => `${(100 * Math.min(part, targetKm)) / targetKm}%` as const;
  return (
    <Card>
      <Label testID="total-km" variant="hero">
        {km(total.data)}
      </Label>
      <View style={styles.line}>
        <Label ink="quietInk">{t('home.ofTarget', { target })}</Label>
        {left > 0 && <Label ink="quietInk">{t('home.left', { km: km(left) })}</Label>}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('home.progress', { target })}
        aria-valuemin={0}
        aria-valuemax={targetKm}
        aria-valuenow={Math.floor(targetKm - left)}
        style={[styles.bar, { backgroundColor: palette.hairline }]}
      >
        <View
          style={{
            width: share(total.data),
            backgroundColor: left > 0 ? palette.brand : palette.good,
          }}
        />
        {L17.trainings.map(({ dueAtKm }) => (
          <View
            key={dueAtKm}
            style={[styles.mark, { left: share(dueAtKm), backgroundColor: palette.card }]}
          />
        ))}
      </View>
      {left === 0 && (
        <Label variant="smallStrong" ink="good">
          {t('home.reached')}
        </Label>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.normal,
  },
  bar: { flexDirection: 'row', height: 10, overflow: 'hidden', borderRadius: corner.pill },
  mark: { position: 'absolute', top: 0, bottom: 0, width: 2 },
});
