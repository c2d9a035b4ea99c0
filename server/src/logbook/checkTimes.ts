import type { Trip } from '@logbook/core/model/trip';
import { tripEnd, tripStart, wallTime } from '@logbook/core/time/wallTime';
import { dateProblem, sameTimes } from '@logbook/core/tripForm/times';
import { ApiFailure } from '../ApiFailure';

/**
 * Stands in for the course date until there is a profile. Times that were sent in seconds fall
 * before it.
 */
const EARLIEST_DATE = '2000-01-01';

/** The rules of the app's form, for a new manual trip and for times that an edit changes. */
export function checkTimes(trip: Trip, held: Trip | null, courseDate = EARLIEST_DATE): void {
  if (!held && trip.source !== 'manual') return;
  const refuse = (field: keyof Trip, reason: string) => new ApiFailure('invalid', reason, field);
  const today = (utcOffset: number) => wallTime(Date.now(), utcOffset).date;

  const problem = dateProblem(tripStart(trip).date, {
    courseDate,
    today: today(trip.startUtcOffset),
    original: held ?? undefined,
  });
  if (problem === 'inFuture') throw refuse('startAt', 'must not be after today');
  if (problem)
    throw refuse('startAt', 'must not be before the course date (a number counts as milliseconds)');
  if (held && sameTimes(trip, held)) return;
  if (trip.endAt <= trip.startAt) throw refuse('endAt', 'must be after startAt');
  if (tripEnd(trip).date > today(trip.endUtcOffset))
    throw refuse('endAt', 'must not be after today');
}
