import type { Fix } from '@logbook/core/model/fix';
import type { UnconfirmedTrip } from '@logbook/core/recording/review';
import { useState } from 'react';
import { TrackNotice } from '@/components/trip/TrackNotice';
import { Screen, Waiting } from '@/components/ui';
import { useTexts } from '@/contexts/TextsContext';
import { useHandedInRow } from '@/hooks/usePrintouts';
import { useReview } from '@/hooks/useReview';
import { useTrack } from '@/hooks/useTrack';
import { SummaryScreen } from './SummaryScreen';

/** The summary of a trip that saved itself. Its km come from its points, so it needs them all. */
export function ReviewScreen({ trip }: { trip: UnconfirmedTrip }) {
  const { t } = useTexts();
  const fixes = useTrack(trip);
  const row = useHandedInRow(trip.id);
  if (fixes.data?.length === trip.pointCount && !row.isPending)
    return <Review trip={trip} fixes={fixes.data} isHandedIn={Boolean(row.data)} />;
  return (
    <Screen title={t('stretches.review.title')}>
      {fixes.isPending || row.isPending ? <Waiting /> : <TrackNotice fixes={fixes} />}
    </Screen>
  );
}

interface ReviewProps {
  trip: UnconfirmedTrip;
  fixes: Fix[];
  isHandedIn: boolean;
}

function Review({ trip, fixes, isHandedIn }: ReviewProps) {
  // A sync must not take back chips that the learner has already seen.
  const [wasHandedIn] = useState(isHandedIn);
  const { view, actions } = useReview(trip, fixes);
  return <SummaryScreen view={view} review={actions} isHandedIn={wasHandedIn} />;
}
