import type { Trip } from '@logbook/core/model/trip';
import { MINUTE } from '@logbook/core/time/units';
import { tripStart, wallTime } from '@logbook/core/time/wallTime';
import { dateProblem, sameTimes } from '@logbook/core/tripForm/times';
import { ApiFailure } from '../ApiFailure';

/**
 * Stands in for the course date until there is a profile. Times that were sent in seconds fall
 * before it.
 */
const EARLIEST_DATE = '2000-01-01';

/** A client that sends its own "now" may have a clock that is a little ahead. */
const CLOCK_SLACK_MS = 5 * MINUTE;

/** The rules of the app's form, for a new manual trip and for times that an edit changes. */
export function checkTimes(trip: Trip, held: Trip | null, courseDate = EARLIEST_DATE): void {
  if (!held && trip.source !== 'manual') return;
  const refuse = (field: keyof Trip, reason: string) => new ApiFailure('invalid', reason, field);

  const problem = dateProblem(tripStart(trip).date, {
    courseDate,
    today: wallTime(Date.now(), trip.startUtcOffset).date,
    original: held ?? undefined,
  });
  if (problem === 'inFuture') throw refuse('startAt', 'must not be after today');
  if (problem)
    throw refuse('startAt', 'must not be before the course date (a number counts as milliseconds)');
  if (held && sameTimes(trip, held)) return;
  if (trip.endAt <= trip.startAt) throw refuse('endAt', 'must be after startAt');
  if (trip.endAt > Date.now() + CLOCK_SLACK_MS) throw refuse('endAt', 'must not be in the future');
}
