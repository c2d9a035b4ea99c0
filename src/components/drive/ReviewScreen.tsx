import type { Fix } from '@logbook/core/model/fix';
import type { UnconfirmedTrip } from '@logbook/core/recording/review';
import { TrackNotice } from '@/components/trip/TrackNotice';
import { Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useReview } from '@/hooks/useReview';
import { useTrack } from '@/hooks/useTrack';
import { SummaryScreen } from './SummaryScreen';

/** The summary of a trip that saved itself. Its km come from its points, so it needs them all. */
export function ReviewScreen({ trip }: { trip: UnconfirmedTrip }) {
  const { t } = useTexts();
  const fixes = useTrack(trip);
  if (fixes.data?.length === trip.pointCount) return <Review trip={trip} fixes={fixes.data} />;
  return (
    <Screen title={t('stretches.review.title')}>
      {fixes.isPending ? <Waiting /> : <TrackNotice fixes={fixes} />}
    </Screen>
  );
}

function Review({ trip, fixes }: { trip: UnconfirmedTrip; fixes: Fix[] }) {
  const { view, actions } = useReview(trip, fixes);
  return <SummaryScreen view={view} review={actions} />;
}
