import type { ExamRoute } from '@logbook/core/model/examRoute';
import { TripGuide } from '@logbook/core/practice/TripGuide';
import type { TripView } from '@logbook/core/recording/tripView';
import { useEffect, useMemo } from 'react';
import { keepPractisedRoute, practisedRoute } from '@/services/examRoutes';
import { useLogbookEdit, useLogbookQuery } from './useLogbook';

/** Puts aside the route that is about to be started, for `useGuidance`. */
export function useKeptForPractice(route: ExamRoute): void {
  const { mutate: keep } = useLogbookEdit(keepPractisedRoute);
  useEffect(() => keep(route), [keep, route]);
}

/** The route of a running practice, and where the car is on it. */
export function useGuidance({ recording, fixes, fixCount }: TripView) {
  const kept = useLogbookQuery(['practisedRoute', recording.tripId], practisedRoute);
  const route = kept.data?.id === recording.examRouteId ? kept.data : undefined;
  const guide = useMemo(() => route && new TripGuide(route.waypoints), [route]);
  return { route, guidance: guide?.after(fixes, fixCount), isLost: !route && !kept.isPending };
}
