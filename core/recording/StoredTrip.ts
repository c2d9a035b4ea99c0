import { finishedTrip } from './finishedTrip';
import type { OpenTrip } from './OpenTrip';
import type { RecordingStore, Sensors } from './ports';
import { AUTOMATIC_ENDS, type AutomaticEnd, type Recording } from './recording';

/** An open trip and how much of it is in the store. What a write fails to store stays in memory for the next. */
export class StoredTrip {
  storageFailed = false;
  private storedFixCount: number;
  private storedRecording: Recording | null = null;

  constructor(
    readonly accountId: string,
    readonly trip: OpenTrip,
    readonly sensors: Sensors,
    private readonly store: RecordingStore,
  ) {
    this.storedFixCount = trip.fixes.length;
  }

  /** Why the trip is to be saved without the learner, if it is. A short one waits for "Save anyway?". */
  get automaticEnd(): AutomaticEnd | null {
    const reason = AUTOMATIC_ENDS.find((end) => end === this.trip.recording.end?.reason);
    return reason && !this.trip.isShort ? reason : null;
  }

  async flush(): Promise<void> {
    const { fixes, recording } = this.trip;
    if (this.storedFixCount < fixes.length) {
      const unstored = fixes.slice(this.storedFixCount);
      await this.store.appendFixes(this.accountId, recording.tripId, this.storedFixCount, unstored);
      this.storedFixCount += unstored.length;
    }
    if (this.storedRecording !== recording) {
      await this.store.writeRecording(this.accountId, recording);
      this.storedRecording = recording;
    }
  }

  async save(endedBy: AutomaticEnd | null): Promise<number> {
    const finished = finishedTrip(this.trip, this.sensors.clock);
    await this.store.save(this.accountId, finished, endedBy);
    return finished.trip.distanceKm;
  }
}
