import { MINUTE, SECOND } from '../time/units';
import type { LocationSource } from './ports';
import type { Clock } from './TripClock';

const RESTART_AFTER_SILENCE_MS = MINUTE;
const RETRY_AFTER_FAILURE_MS = 3 * SECOND;

/** Keeps the wanted source running and any other stopped. A task can look registered and still deliver nothing. */
export class SourceKeeper {
  private restartAt = -Infinity;

  /** `running` is the phone's GPS at first, since an earlier process may have left it on. */
  constructor(
    private readonly clock: Clock,
    private running: LocationSource | null,
  ) {}

  noteDelivery(): void {
    this.restartAt = this.clock.steady() + RESTART_AFTER_SILENCE_MS;
  }

  restartSoon(): void {
    this.restartAt = -Infinity;
  }

  /** Never rejects: whatever fails is tried again on a later call. */
  async keep(wanted: LocationSource | null): Promise<void> {
    try {
      if (this.running !== wanted) {
        await this.running?.stop();
        this.running = wanted;
        this.restartSoon();
      }
      if (!wanted || this.clock.steady() < this.restartAt) return;
      await wanted.start();
      this.noteDelivery();
    } catch {
      this.restartAt = this.clock.steady() + RETRY_AFTER_FAILURE_MS;
    }
  }
}
