import { NO_DETAILS } from '@logbook/core/model/trip';
import { TripGuide } from '@logbook/core/practice/TripGuide';
import type { TripView } from '@logbook/core/recording/tripView';
import { useRouter } from 'expo-router';
import { useMemo } from 'react';
import { practisedRoute } from '@/services/examRoutes';
import { useLogbookQuery } from './useLogbook';
import { useRecorder } from './useOpenTrip';
import { useTripSaving } from './useTripSaving';

/** The route of a running practice, and where the car is on it. */
export function useGuidance({ recording, fixes, fixCount }: TripView) {
  const { data: route, isPending } = useLogbookQuery(
    ['practisedRoute', recording.tripId],
    (logbook) => practisedRoute(logbook, recording.examRouteId ?? ''),
  );
  const waypoints = route?.waypoints;
  const guide = useMemo(() => waypoints && new TripGuide(waypoints), [waypoints]);
  return { route, guidance: guide?.after(fixes, fixCount), isLost: !route && !isPending };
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
