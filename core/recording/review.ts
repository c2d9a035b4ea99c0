import type { Fix } from '../model/fix';
import { tripDetailsSchema, type Trip } from '../model/trip';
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

  /** The entry as far as the review changes it. A place or a time that was edited before stays. */
  confirmed(): FinishedTrip {
    const { trip } = this;
    const { recording, fixes, track } = this.open;
    const after = finishedTrip({ recording, fixes, track }, this.clock);
    const before = summaryOf(this.untouched, track, 0);
    const moved = (end: 'startAt' | 'endAt') => after.trip[end] !== before[end];
    const { startAt, startPlace, endAt, endPlace } = trip;
    const edited = {
      ...(moved('startAt') ? {} : { startAt: Math.min(startAt, after.trip.endAt), startPlace }),
      ...(moved('endAt') ? {} : { endAt: Math.max(endAt, after.trip.startAt), endPlace }),
    };
    return { trip: { ...trip, ...after.trip, ...edited }, fixes: after.fixes };
  }
}
