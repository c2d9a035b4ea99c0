import type { TrackSegment } from '../distance/Track';
import { metresToKm } from '../distance/total';
import type { Fix } from '../model/fix';
import type { OpenTrip } from './OpenTrip';
import { RECORDING_RULES, type Recording } from './recording';

/** `weak`: fixes arrive but none is usable. `silent`: none arrives. */
export type Signal = 'searching' | 'good' | 'weak' | 'silent';

/** What screens see of an open trip. Making one costs the same in any hour. */
export interface TripView {
  recording: Recording;
  km: number;
  /** Now, while the trip runs. */
  endAt: number;
  line: TrackSegment[];
  position: Fix | null;
  /** Grows in place; `fixCount` says how many there were when this view was made. */
  fixes: readonly Fix[];
  fixCount: number;
  signal: Signal;
  isStandingStill: boolean;
  isInterrupted: boolean;
  isShort: boolean;
  canResume: boolean;
  storageFailed: boolean;
}

function signalOf(trip: OpenTrip, lastUsableAt: number | null): Signal {
  const recent = trip.now() - RECORDING_RULES.signalLostAfterMs;
  if (lastUsableAt !== null && lastUsableAt >= recent) return 'good';
  if (trip.recording.confirmedAt >= recent) return 'searching';
  return trip.lastHeardAt >= recent ? 'weak' : 'silent';
}

export function viewOf(trip: OpenTrip, storageFailed: boolean): TripView {
  const { metres, position, lastUsableAt } = trip.track.reading();
  return {
    km: metresToKm(metres),
    endAt: trip.endAt,
    line: trip.track.line(),
    position,
    fixes: trip.fixes,
    fixCount: trip.fixes.length,
    signal: signalOf(trip, lastUsableAt),
    isStandingStill: trip.isStandingStill,
    isInterrupted: trip.interruptedAt !== null,
    isShort: trip.isShort,
    canResume: trip.canResume,
    storageFailed,
    recording: trip.recording,
  };
}
