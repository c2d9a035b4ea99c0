import type { TripView } from '@logbook/core/recording/tripView';
import { create } from 'zustand';

/** Each account's open trip, written by the recorder alone. */
export const useOpenTripStore = create<{ views: Record<string, TripView> }>(() => ({ views: {} }));
