import type { Fix } from '../model/fix';
import type { FinishedTrip } from './finishedTrip';
import type { AutomaticEnd, Recording } from './recording';
import type { Clock } from './TripClock';

/** Delivers to `Recorder.receive`. Both calls may be repeated; starting again restarts the updates. */
export interface LocationSource {
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** Where a trip's fixes and time come from: the phone, or a replay. */
export interface Sensors {
  source: LocationSource;
  clock: Clock;
}

export interface StoredRecording {
  accountId: string;
  recording: Recording;
  fixes: Fix[];
}

/** Every write is durable once it resolves, and can be repeated. */
export interface RecordingStore {
  load(): Promise<StoredRecording[]>;
  appendFixes(
    accountId: string,
    tripId: string,
    firstPoint: number,
    fixes: readonly Fix[],
  ): Promise<void>;
  writeRecording(accountId: string, recording: Recording): Promise<void>;
  /** Enters the trip in the logbook and forgets the recording, both or neither. */
  save(accountId: string, finished: FinishedTrip, endedBy: AutomaticEnd | null): Promise<void>;
  discard(accountId: string, tripId: string): Promise<void>;
}

export type TripAlert =
  | { kind: 'standstill' }
  /** Handed to the system in advance, so that it is shown even if the app has been stopped by then. */
  | { kind: 'silence'; inMs: number }
  | { kind: 'storageFailed' }
  | { kind: 'waiting' }
  | { kind: 'saved'; endedBy: AutomaticEnd; km: number };

/** Reaches a learner who is not looking at the app. Each alert replaces the one before, and null withdraws it. */
export type Alerter = (alert: TripAlert | null) => Promise<void>;
