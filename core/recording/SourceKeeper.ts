import { MINUTE, SECOND } from '../time/units';
import type { LocationSource, Purpose } from './ports';
import type { Clock } from './TripClock';

const RESTART_AFTER_SILENCE_MS = MINUTE;
const REPEAT_AFTER_MS = 3 * SECOND;
/** Android reports success also when it has refused the service, so a start is made twice. */
const STARTS = 2;

/**
 * Keeps the wanted source running and any other stopped. Fixes do not prove that it was started:
 * a task that Android has restored delivers them without its service, until the phone is locked.
 */
export class SourceKeeper {
  private startsOwed = STARTS;
  private startAt = -Infinity;
  private purpose: Purpose = 'recording';

  /** `running` is the phone's GPS at first, since an earlier process may have left it on. */
  constructor(
    private readonly clock: Clock,
    private running: LocationSource | null,
  ) {}

  noteDelivery(): void {
    if (this.startsOwed === 0) this.startIn(RESTART_AFTER_SILENCE_MS);
  }

  restartSoon(): void {
    this.startsOwed = STARTS;
    this.startAt = -Infinity;
  }

  /** Never rejects: whatever fails is tried again on a later call. */
  async keep(wanted: LocationSource | null, purpose: Purpose): Promise<void> {
    if (purpose !== this.purpose) this.restartSoon();
    this.purpose = purpose;
    try {
      if (this.running !== wanted) {
        await this.running?.stop();
        this.running = wanted;
        this.restartSoon();
      }
      if (!wanted || this.clock.steady() < this.startAt) return;
      await wanted.start(purpose);
      this.startsOwed = Math.max(this.startsOwed - 1, 0);
      this.startIn(this.startsOwed > 0 ? REPEAT_AFTER_MS : RESTART_AFTER_SILENCE_MS);
    } catch {
      this.startIn(REPEAT_AFTER_MS);
    }
  }

  private startIn(ms: number): void {
    this.startAt = this.clock.steady() + ms;
  }
}
