import { forecastText, pastTargetText } from '@logbook/core/deadlines/describe';
import { kmLeft } from '@logbook/core/distance/total';
import { formatWhole } from '@logbook/core/format';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Label, type IconName } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';
import { useTexts } from '@/contexts/TextsContext';
import type { Outlook } from '@logbook/core/deadlines/outlook';
import { space } from '@/theme';
import { Milestones } from './Milestones';

export function Progress({ outlook }: { outlook: Outlook }) {
  const { t, km, language } = useTexts();
  const { totalKm, targetKm, deadlines, forecast, kmPastTarget } = outlook;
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
        <Remark
          testID="past-target"
          icon="information-circle-outline"
          text={pastTargetText(kmPastTarget, language)}
        />
      )}
      {forecast && (
        <Remark testID="forecast" icon="trending-up" text={forecastText(forecast, language)} />
      )}
    </Card>
  );
}

function Remark({ icon, text, testID }: { icon: IconName; text: string; testID: string }) {
  const { palette } = useAppearance();
  return (
    <View style={[styles.remark, { borderColor: palette.hairline }]}>
      <Icon name={icon} ink="brandInk" />
      <Label testID={testID} variant="small" ink="quietInk" style={styles.text}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.normal,
  },
  remark: {
    flexDirection: 'row',
    gap: space.tight,
    marginTop: space.hair,
    paddingTop: space.tight + space.hair,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
});
