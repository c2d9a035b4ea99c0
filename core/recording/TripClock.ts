import { SECOND } from '../time/units';

export interface Clock {
  /** The phone's date and time, which its owner or the network may change. */
  now(): number;
  /** Never goes back, but may stand still while the phone sleeps. */
  steady(): number;
  utcOffset(instant: number): number;
}

const SET_BACK_MS = 5 * SECOND;

/** A trip's own time: the phone's as it was at Start, running on evenly if that is changed. */
export class TripClock {
  /** Trip time minus steady time. It grows while the phone sleeps, and never shrinks by itself. */
  private lead: number;

  /** `notBefore` is the latest time that the trip has already seen. */
  constructor(
    private readonly clock: Clock,
    public shiftMs: number,
    notBefore: number,
  ) {
    this.lead = notBefore - clock.steady();
  }

  now(): number {
    const time = this.clock.now() + this.shiftMs;
    const lead = time - this.clock.steady();
    const setBackMs = this.lead - lead > SET_BACK_MS ? Math.round(this.lead - lead) : 0;
    this.shiftMs += setBackMs;
    this.lead = lead + setBackMs;
    return time + setBackMs;
  }

  steady(): number {
    return this.clock.steady();
  }

  /** The clocks alone cannot tell a step forward from a sleeping phone. The fixes can. */
  undoStepForward(ms: number): void {
    this.shiftMs -= ms;
    this.lead -= ms;
  }
}
