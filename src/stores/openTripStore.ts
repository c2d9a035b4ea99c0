import type { TripView } from '@logbook/core/recording/tripView';
import { create } from 'zustand';

interface OpenTrips {
  views: Record<string, TripView>;
}

/** Each account's open trip, written by the recorder alone. */
export const useOpenTripStore = create<OpenTrips>(() => ({ views: {} }));

export const anyTripRunning = ({ views }: OpenTrips): boolean =>
  Object.values(views).some((view) => !view.recording.end);
