import { forecastFigures, pastTargetText } from '@logbook/core/deadlines/describe';
import type { Outlook } from '@logbook/core/deadlines/outlook';
import { kmLeft } from '@logbook/core/distance/total';
import { formatWhole } from '@logbook/core/format';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Label } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useTexts } from '@/contexts/TextsContext';
import { space } from '@/theme';
import { Milestones } from './Milestones';

export function Progress({ outlook }: { outlook: Outlook }) {
  const { t, km, language } = useTexts();
  const { totalKm, targetKm, deadlines, forecast, kmPastTarget } = outlook;
  const below = [styles.below, { borderColor: useAppearance().palette.hairline }];
  const left = kmLeft(targetKm, totalKm);
  return (
    <Card>
      <View>
        <Label testID="total-km" variant="hero">
          {km(totalKm)}
        </Label>
        <View style={styles.line}>
          <Label ink="quietInk">
            {t('home.ofTarget', { target: formatWhole(targetKm, language) })}
          </Label>
          {kmPastTarget === null &&
            (left > 0 ? (
              <Label ink="quietInk">{t('home.left', { km: km(left) })}</Label>
            ) : (
              <Label variant="strong" ink="good">
                {t('home.reached')}
              </Label>
            ))}
        </View>
      </View>
      <Milestones totalKm={totalKm} targetKm={targetKm} deadlines={deadlines} />
      {kmPastTarget !== null && (
        <View style={below}>
          <Icon name="information-circle-outline" ink="brandInk" />
          <Label testID="past-target" variant="small" style={styles.text}>
            {pastTargetText(kmPastTarget, language)}
          </Label>
        </View>
      )}
      {forecast && (
        <View testID="forecast" style={[below, styles.figures]}>
          {forecastFigures(forecast, language).map(({ value, caption }) => (
            <View key={caption} accessible style={styles.figure}>
              <Label variant="smallStrong" maxFontSizeMultiplier={1.4}>
                {value}
              </Label>
              <Label variant="caption" ink="quietInk">
                {caption}
              </Label>
            </View>
          ))}
        </View>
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
  below: {
    flexDirection: 'row',
    gap: space.tight,
    marginTop: space.hair,
    paddingTop: space.tight + space.hair,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
  figures: { flexWrap: 'wrap', columnGap: space.normal },
  figure: { flexGrow: 1, flexBasis: 130 },
});
