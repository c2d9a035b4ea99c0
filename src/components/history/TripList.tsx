import { totalKm } from '@logbook/core/distance/total';
import { formatMonth } from '@logbook/core/format';
import { isCarryOver, type Trip } from '@logbook/core/model/trip';
import { byMonth } from '@logbook/core/groupTrips';
import { tripSearch } from '@logbook/core/searchTrips';
import { useDeferredValue, useMemo, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { TripRow } from '@/components/trip/TripRow';
import { Card, EmptyState, Label, screenContent, Section, TextField } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useCompanionNames } from '@/hooks/useCompanionNames';
import type { Stored } from '@/services/logbook/records';
import { space } from '@/theme';

export function TripList({ trips }: { trips: Stored<Trip>[] }) {
  const { t, km, language } = useTexts();
  const companionNames = useCompanionNames();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const search = useMemo(
    () => tripSearch(trips, companionNames, language),
    [trips, companionNames, language],
  );
  const found = useMemo(() => search(query), [search, query]);
  const sections = useMemo(
    () => byMonth(found).map((month) => ({ ...month, key: month.month, data: month.trips })),
    [found],
  );
  const count = trips.filter((trip) => !isCarryOver(trip)).length;
  const isAnyOnPaper = count < trips.length;
  return (
    <SectionList
      sections={sections}
      extraData={companionNames}
      stickySectionHeadersEnabled={false}
      initialNumToRender={12}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenContent}
      keyExtractor={(trip) => trip.id}
      ListHeaderComponent={
        <View style={styles.head}>
          <Card style={styles.total}>
            <Label testID="total-km" variant="figure">
              {km(totalKm(trips))}
            </Label>
            <Label ink="quietInk">
              {[
                count > 0 && t('history.tripCount', { count }),
                isAnyOnPaper && t('protocol.paper.title'),
              ]
                .filter(Boolean)
                .join(' + ')}
            </Label>
          </Card>
          <TextField
            label={t('history.search.label')}
            placeholder={t('history.search.placeholder')}
            hint={
              found !== trips && found.length > 0
                ? t('history.search.found', { count: found.length, km: km(totalKm(found)) })
                : undefined
            }
            value={typed}
            onChangeText={setTyped}
            inputMode="search"
            autoCorrect={false}
            clearButtonMode="while-editing"
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="search" title={t('history.search.none')} text={t('history.search.tip')} />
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
  head: { gap: space.normal },
  total: { gap: 0 },
  month: { paddingTop: space.wide },
  row: { paddingTop: space.tight },
});
