import type { Fix } from '../model/fix';
import { tripDetailsSchema, type Trip } from '../model/trip';
import type { Route } from '../places/routeText';
import { finishedTrip, type FinishedTrip } from './finishedTrip';
import { OpenTrip } from './OpenTrip';
import { newRecording, type Recording } from './recording';
import { summaryOf } from './summary';
import type { Clock } from './TripClock';

export type UnconfirmedTrip = Trip & { unconfirmed: NonNullable<Trip['unconfirmed']> };

export const isUnconfirmed = <T extends Trip>(trip: T): trip is T & UnconfirmedTrip =>
  trip.unconfirmed !== null;

/** A trip that saved itself, opened again as it was when it ended. */
export class Review {
  readonly open: OpenTrip;
  private readonly untouched: Recording;
  private readonly clock: Clock;

  constructor(
    readonly trip: UnconfirmedTrip,
    fixes: readonly Fix[],
  ) {
    const { startAt, endAt, endedBy, ...marks } = trip.unconfirmed;
    // This phone may be in another time zone than the one that recorded.
    this.clock = { now: () => endAt, steady: () => 0, utcOffset: () => trip.endUtcOffset };
    this.untouched = {
      ...newRecording(trip, { ...trip, tripId: trip.id, startAt }),
      ...marks,
      faults: trip.faults,
      details: tripDetailsSchema.parse(trip),
      end: { at: endAt, reason: endedBy },
    };
    this.open = new OpenTrip({ recording: this.untouched, fixes: [...fixes] }, this.clock);
  }

  /**
   * The names that stay as they were saved or edited, since their part of the trip is unchanged.
   */
  keptPlaces(): Partial<Route> {
    const { startPlace, via, endPlace } = this.trip;
    return {
      ...(this.changed('startAt') ? {} : { startPlace }),
      ...(this.changed('km') ? {} : { via }),
      ...(this.changed('endAt') ? {} : { endPlace }),
    };
  }

  /** The entry as far as the review changes it. A place or a time that was edited before stays. */
  confirmed(): FinishedTrip {
    const { trip } = this;
    const { recording, fixes, track } = this.open;
    const after = finishedTrip({ recording, fixes, track }, this.clock);
    const edited = {
      ...this.keptPlaces(),
      ...(this.changed('startAt') ? {} : { startAt: Math.min(trip.startAt, after.trip.endAt) }),
      ...(this.changed('endAt') ? {} : { endAt: Math.max(trip.endAt, after.trip.startAt) }),
    };
    return { trip: { ...trip, ...after.trip, ...edited }, fixes: after.fixes };
  }

  private changed(figure: 'startAt' | 'endAt' | 'km'): boolean {
    const { recording, track } = this.open;
    return summaryOf(recording, track, 0)[figure] !== summaryOf(this.untouched, track, 0)[figure];
  }
}
