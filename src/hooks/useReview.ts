import type { Fix } from '@logbook/core/model/fix';
import { Review, type UnconfirmedTrip } from '@logbook/core/recording/review';
import { viewOf } from '@logbook/core/recording/tripView';
import { useState } from 'react';
import { confirmReview } from '@/services/recorder/reviews';
import { useLogbookEdit } from './useLogbook';
import type { TripActions } from './useTripActions';

/** Nothing is stored until the learner confirms. */
export function useReview(trip: UnconfirmedTrip, fixes: readonly Fix[]) {
  const [review] = useState(() => new Review(trip, fixes));
  const [view, setView] = useState(() => viewOf(review.open, false));
  const confirming = useLogbookEdit((logbook) => confirmReview(logbook, review));
  const show = () => setView(viewOf(review.open, false));

  const actions: TripActions = {
    keptPlaces: () => review.keptPlaces(),
    amend(amendment) {
      review.open.change(amendment);
      show();
    },
    answer(answer) {
      review.open.answer(answer);
      show();
    },
    save(details) {
      review.open.change({ details });
      return confirming.mutateAsync().then(
        () => true,
        () => false,
      );
    },
  };
  return { view, actions };
}
