import { AUTOMATIC_ENDS, type AutomaticEnd } from '../model/marks';
import type { TripDetails } from '../model/trip';
import { splitAtDriverChange } from './driverChange';
import { finishedTrip } from './finishedTrip';
import { OpenTrip, type TripData } from './OpenTrip';
import type { RecordingStore, Sensors } from './ports';
import type { Recording } from './recording';

/** A new process reads at most about this many fixes, however long the trip is. */
export const FIXES_PER_CHECKPOINT = 120;

/**
 * An open trip and how much of it is in the store. What a write fails to store stays in memory
 * for the next.
 */
export class StoredTrip {
  storageFailed = false;
  private stored: { recording: Recording; fixCount: number; checkpointAt: number };

  /** `data` is what the store holds, and `trip` was made from it. */
  constructor(
    public accountId: string,
    data: TripData,
    public trip: OpenTrip,
    readonly sensors: Sensors,
    private readonly store: RecordingStore,
  ) {
    const { fixCount, unreadFixCount: checkpointAt } = trip;
    this.stored = { recording: data.recording, fixCount, checkpointAt };
  }

  /** One write, and so one sync of the disk, for all that has changed. */
  async flush(): Promise<void> {
    const { trip, stored } = this;
    const { recording, fixCount } = trip;
    if (fixCount === stored.fixCount && recording === stored.recording) return;
    const isCheckpointDue = fixCount - stored.checkpointAt >= FIXES_PER_CHECKPOINT;
    // Each row repeats its key, and Save would have to erase one for every delivery.
    const firstPoint = isCheckpointDue ? stored.checkpointAt : stored.fixCount;
    await this.store.write(this.accountId, {
      tripId: recording.tripId,
      firstPoint,
      fixes: trip.fixes.slice(firstPoint - trip.unreadFixCount),
      recording: recording === stored.recording ? undefined : recording,
      checkpoint: isCheckpointDue ? trip.checkpoint : undefined,
    });
    const checkpointAt = isCheckpointDue ? fixCount : stored.checkpointAt;
    this.stored = { recording, fixCount, checkpointAt };
  }

  async readAllFixes(): Promise<void> {
    const { recording, unreadFixCount } = this.trip;
    if (unreadFixCount === 0) return;
    this.trip.addUnreadFixes(
      await this.store.readFirstFixes(this.accountId, recording.tripId, unreadFixCount),
    );
  }

  async confirm(details: TripDetails | undefined): Promise<void> {
    this.trip.stop();
    if (details) this.trip.change({ details });
    await this.readAllFixes();
    await this.store.save(this.accountId, finishedTrip(this.trip, this.sensors.clock));
  }

  /**
   * A short or doubtful trip waits for the learner, and goes on waiting once they are at it. So
   * does one with a part that they have disowned, whose points only Save drops.
   */
  async saveIfEndedByItself(): Promise<{ endedBy: AutomaticEnd; km: number } | null> {
    const { trip } = this;
    const endedBy = AUTOMATIC_ENDS.find((end) => end === trip.recording.end?.reason);
    if (!endedBy || trip.recording.awaitsLearner) return null;
    await this.readAllFixes();
    const { km, isShort, stretches } = trip.summary;
    const isDoubted = stretches.some(({ kind, counts }) => kind === 'doubtful' && !counts);
    if (isShort || isDoubted || trip.recording.chosenStartAt !== null) {
      trip.change({ awaitsLearner: true });
      await this.flush();
      return null;
    }
    await this.store.save(this.accountId, finishedTrip(trip, this.sensors.clock, endedBy));
    return { endedBy, km };
  }

  async splitAtDriverChange(newId: () => string): Promise<void> {
    // Only an answer splits a trip, and a trip that is on screen has all its fixes.
    if (this.trip.unreadFixCount > 0) return;
    const { clock } = this.sensors;
    const split = splitAtDriverChange(this.trip, clock, newId);
    if (!split) return;
    const { first, next } = split;
    await this.store.save(this.accountId, finishedTrip(first, clock), next);
    this.trip = new OpenTrip(next, clock);
    this.stored = { recording: next.recording, fixCount: next.fixes.length, checkpointAt: 0 };
    await this.splitAtDriverChange(newId);
  }
}
