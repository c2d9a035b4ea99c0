import { totalKm } from '@logbook/core/distance/total';
import { formatMonth } from '@logbook/core/format';
import type { Trip } from '@logbook/core/model/trip';
import { byMonth } from '@logbook/core/groupTrips';
import { useMemo } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { TripRow } from '@/components/trip/TripRow';
import { Card, Label, screenContent, Section } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useCompanionNames } from '@/hooks/useCompanionNames';
import type { Stored } from '@/services/logbook/records';
import { space } from '@/theme';

export function TripList({ trips }: { trips: Stored<Trip>[] }) {
  const { t, km, language } = useTexts();
  const companionNames = useCompanionNames();
  const sections = useMemo(
    () => byMonth(trips).map((month) => ({ ...month, key: month.month, data: month.trips })),
    [trips],
  );
  return (
    <SectionList
      sections={sections}
      extraData={companionNames}
      stickySectionHeadersEnabled={false}
      initialNumToRender={12}
      windowSize={7}
      contentContainerStyle={screenContent}
      keyExtractor={(trip) => trip.id}
      ListHeaderComponent={
        <Card style={styles.total}>
          <Label testID="total-km" variant="figure">
            {km(totalKm(trips))}
          </Label>
          <Label ink="quietInk">{t('history.tripCount', { count: trips.length })}</Label>
        </Card>
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.month}>
          <Section
            title={formatMonth(section.month, language)}
            aside={
              <Label variant="smallStrong" ink="quietInk">
                {km(section.km)}
              </Label>
            }
          />
        </View>
      )}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <TripRow trip={item} companionName={companionNames.get(item.companionId)} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  total: { gap: 0 },
  month: { paddingTop: space.wide },
  row: { paddingTop: space.tight },
});
