import { formatDate, formatDuration } from '@logbook/core/format';
import { isCarryOver, type Trip, type TripSource } from '@logbook/core/model/trip';
import { routeText } from '@logbook/core/places/routeText';
import { tripStart } from '@logbook/core/time/wallTime';
import { useRouter } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Label, ListRow, type IconName } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import type { Stored } from '@/services/logbook/records';
import { space } from '@/theme';

const SOURCE_ICONS: Record<TripSource, IconName> = {
  tracked: 'navigate-outline',
  manual: 'create-outline',
  practice: 'school-outline',
  paper: 'reader-outline',
};

export const TripRow = memo(function TripRow({
  trip,
  companionName,
}: {
  trip: Stored<Trip>;
  companionName?: string;
}) {
  const { t, km, language } = useTexts();
  const router = useRouter();
  const date = formatDate(tripStart(trip).date, language);
  const onPaper = isCarryOver(trip);
  const route = onPaper ? t('words.source.paper') : routeText(trip);
  const details = [
    route && date,
    !onPaper && formatDuration(trip.endAt - trip.startAt),
    companionName,
    trip.simulated && t('words.simulated'),
  ];
  return (
    <ListRow
      testID="trip-row"
      icon={SOURCE_ICONS[trip.source]}
      iconLabel={onPaper ? undefined : t(`words.source.${trip.source}`)}
      title={route || date}
      detail={details.filter(Boolean).join(' · ')}
      onPress={() => router.push(onPaper ? '/carry-over' : `/trip/${trip.id}`)}
      aside={
        <View style={styles.aside}>
          {trip.refusal !== null ? (
            <Icon name="alert-circle-outline" size={18} ink="danger" label={t('history.refused')} />
          ) : (
            trip.pendingSync && (
              <Icon name="cloud-offline-outline" size={18} label={t('history.unsynced')} />
            )
          )}
          <Label variant="strong" maxFontSizeMultiplier={1.4} style={styles.km}>
            {km(trip.distanceKm)}
          </Label>
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  aside: { flexDirection: 'row', alignItems: 'center', gap: space.hair },
  km: { fontVariant: ['tabular-nums'] },
});
