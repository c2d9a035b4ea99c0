import { measuredRoute, suggestedRoadTypes } from '@logbook/core/recording/measured';
import type { TripView } from '@logbook/core/recording/tripView';
import { useState } from 'react';

const keyOf = (view: TripView) => JSON.stringify(view.countedSpans);

const measure = (view: TripView) => ({
  key: keyOf(view),
  route: measuredRoute(view, view.track),
  roadTypes: suggestedRoadTypes(view, view.fixes),
});

/**
 * A summary's suggestions. Every fix and keystroke makes a new view, but few change what counts.
 */
export function useMeasuredRow(view: TripView) {
  const [row, setRow] = useState(() => measure(view));
  if (row.key !== keyOf(view)) setRow(measure(view));
  return row;
}
