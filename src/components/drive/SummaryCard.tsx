import { formatDate, formatDuration } from '@logbook/core/format';
import { routeText, type Route } from '@logbook/core/places/routeText';
import { isNotable } from '@logbook/core/recording/summary';
import type { TripView } from '@logbook/core/recording/tripView';
import { tripStart } from '@logbook/core/time/wallTime';
import { plateField, type TripDetailsText } from '@logbook/core/tripForm/details';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Label, Spread } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useCompanionNames } from '@/hooks/useCompanionNames';
import type { TripActions } from '@/hooks/useTripActions';
import { space } from '@/theme';
import { EndAdjuster } from './EndAdjuster';
import { OpenTripMap } from './OpenTripMap';
import { timesIn } from './tripTimes';

interface SummaryCardProps {
  view: TripView;
  actions: TripActions;
  route: Route;
  isReview: boolean;
}

/** The cells of the row that are known already. An ordinary drive leaves its room to the others. */
export function SummaryCard({ view, actions, route, isReview }: SummaryCardProps) {
  const { t, km, language } = useTexts();
  const { recording, stretches, startAt } = view;
  const companion = useCompanionNames().get(recording.companionId);
  const [plate, roadTypes] = useWatch<TripDetailsText, ['plate', 'roadTypes']>({
    name: ['plate', 'roadTypes'],
  });
  const [isAdjusting, setAdjusting] = useState(
    isReview || recording.chosenStartAt !== null || recording.chosenEndAt !== null,
  );
  const isOrdinary =
    recording.examRouteId === null &&
    stretches.filter(isNotable).every(({ kind }) => kind === 'driven');
  const way = routeText({ ...route, ...actions.keptPlaces?.() });
  const hasMap = (isAdjusting || !isOrdinary) && stretches.length > 0;
  const facts = [
    companion,
    plateField.safeParse(plate).data || t('tripForm.cars.none'),
    // A map pushes the chips off the screen, and no suggestion may be saved unseen.
    hasMap && roadTypes.map((type) => t(`words.roadType.${type}`)).join(', '),
    recording.simulated && t('words.simulated'),
  ];
  return (
    <Card testID="summary-row" style={styles.card}>
      <Spread>
        <Label testID="summary-km" variant="figure">
          {km(view.km)}
        </Label>
        <View>
          <Label variant="small">
            {formatDate(tripStart({ ...recording, startAt }).date, language)}
          </Label>
          <Label variant="small">
            {timesIn(recording, view)} · {formatDuration(view.endAt - startAt)}
          </Label>
        </View>
      </Spread>
      {way !== '' && <Label variant="strong">{way}</Label>}
      <Label variant="small" ink="quietInk">
        {facts.filter(Boolean).join(' · ')}
      </Label>
      {hasMap && <OpenTripMap view={view} height={140} />}
      {isAdjusting ? (
        <EndAdjuster view={view} actions={actions} />
      ) : (
        <Button
          variant="plain"
          icon="cut-outline"
          label={t('stretches.adjust')}
          onPress={() => setAdjusting(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.hair, paddingTop: space.tight, paddingBottom: 0 },
});
