import { MINUTE, SECOND } from '../time/units';

export interface Clock {
  /** The phone's date and time, which its owner or the network may change. */
  now(): number;
  /** Never goes back, but may stand still while the phone sleeps. */
  steady(): number;
  utcOffset(instant: number): number;
}

const SET_BACK_MS = 5 * SECOND;
/** A smaller step forward only looks like a pause. A larger one would raise the standstill prompt or end the trip. */
const SET_FORWARD_MS = 9 * MINUTE;
/** A clock is changed between two fixes in a row. A phone that slept is awake for longer before it has a fix again. */
const AWAKE_MS = 3 * SECOND;

const WRONG_CLOCK_MS = 10 * SECOND;
/** Live fixes keep their lag this well and this long. That of cached or held-back ones changes by the second. */
const SAME_LAG_MS = 2 * SECOND;
const PROVING_LAG_MS = 5 * SECOND;

interface Sample {
  time: number;
  steady: number;
}

/** A trip's own time, which runs on evenly when the phone's clock is changed. */
export class TripClock {
  private latest: Sample;
  private latestDelivery: Sample | null = null;
  private lag: { ms: number; since: number } | null = null;

  /** `notBefore` is the latest time that the trip has already seen. */
  constructor(
    private readonly clock: Clock,
    public shiftMs: number,
    notBefore: number,
  ) {
    this.latest = { time: notBefore, steady: clock.steady() };
  }

  now(): number {
    const sample = this.sample();
    const drift = driftBetween(this.latest, sample);
    this.latest = sample;
    if (drift < -SET_BACK_MS) this.undo(drift);
    return this.latest.time;
  }

  /**
   * Call on each delivery of fixes. The clocks alone cannot tell a step forward from a sleeping phone,
   * so `fixesAgree` says whether the car has moved as if only the given time had passed.
   */
  noteDelivery(fixesAgree: (elapsedMs: number) => boolean): void {
    this.now();
    const previous = this.latestDelivery;
    if (previous) {
      const elapsedMs = this.latest.steady - previous.steady;
      const drift = driftBetween(previous, this.latest);
      if (drift > SET_FORWARD_MS && elapsedMs < AWAKE_MS && fixesAgree(elapsedMs)) this.undo(drift);
    }
    this.latestDelivery = this.latest;
  }

  /**
   * Goes over to the satellites' time if live fixes show the phone's clock to be wrong, and returns by how much.
   * Only a lag that begins before the car has moved is believed, since later ones may be a slow delivery.
   */
  setBy(stamp: number, hasMoved: boolean): number {
    const { time } = this.latest;
    const ms = Math.round(time - this.place(stamp));
    if (!this.lag || Math.abs(ms - this.lag.ms) > SAME_LAG_MS)
      this.lag = Math.abs(ms) > WRONG_CLOCK_MS && !hasMoved ? { ms, since: time } : null;
    if (!this.lag || time - this.lag.since < PROVING_LAG_MS) return 0;
    this.lag = this.latestDelivery = null;
    this.undo(ms);
    return -ms;
  }

  /** A fix's stamp in trip time. Some phones stamp by their own clock and some by the satellites', which did not change. */
  place(stamp: number): number {
    const later = stamp + Math.max(this.shiftMs, 0);
    return later <= this.latest.time + SET_BACK_MS ? later : stamp + Math.min(this.shiftMs, 0);
  }

  private sample(): Sample {
    return { time: this.clock.now() + this.shiftMs, steady: this.clock.steady() };
  }

  private undo(drift: number): void {
    this.shiftMs -= drift;
    this.latest = { ...this.latest, time: this.latest.time - drift };
  }
}

const driftBetween = (earlier: Sample, later: Sample) =>
  Math.round(later.time - earlier.time - (later.steady - earlier.steady));
