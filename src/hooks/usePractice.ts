import type { PracticeRoute } from '@logbook/core/model/examRoute';
import { NO_DETAILS } from '@logbook/core/model/trip';
import { TripGuide } from '@logbook/core/practice/TripGuide';
import type { TripView } from '@logbook/core/recording/tripView';
import { useRouter } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { keepPractisedRoute, practisedRoute } from '@/services/examRoutes';
import { useLogbookEdit, useLogbookQuery } from './useLogbook';
import { useRecorder } from './useOpenTrip';
import { useTripSaving } from './useTripSaving';

/** Puts aside the route that is about to be started, for `useGuidance`. */
export function useKeptForPractice(route: PracticeRoute): void {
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

/** Saves the practice and shows its faults. One that raises a question goes to the summary. */
export function useEndPractice(view: TripView): () => Promise<void> {
  const router = useRouter();
  const sendCommand = useRecorder();
  const saving = useTripSaving(view);
  const chosen = view.recording.details ?? NO_DETAILS;
  return async () => {
    if (view.hasOpenDoubt || (await saving.findWarnings()).length > 0) await sendCommand('stop');
    else if (await saving.save(chosen, (details) => sendCommand('save', details)))
      router.replace(`/trip/${view.recording.tripId}`);
  };
}
