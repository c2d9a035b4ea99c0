import { carId } from '../cars/cars';
import type { Trip } from '../model/trip';
import { HOUR, MINUTE } from '../time/units';
import { agreesWithOdometer } from './readings';

/** All that the rules read of a trip. */
export type CheckedTrip = Pick<
  Trip,
  | 'id'
  | 'startAt'
  | 'endAt'
  | 'startUtcOffset'
  | 'endUtcOffset'
  | 'distanceKm'
  | 'plate'
  | 'odometerFrom'
  | 'odometerTo'
  | 'simulated'
>;

/** Something that a driving school would query, and so a reason to ask before saving. */
export type TripWarning =
  | { kind: 'overlap'; other: CheckedTrip }
  | { kind: 'tooFast'; kmPerHour: number }
  | { kind: 'tooLong'; ms: number }
  | { kind: 'odometerMismatch'; odometerKm: number; distanceKm: number }
  | { kind: 'odometerBackwards'; other: CheckedTrip; reading: number; otherReading: number }
  | { kind: 'short' };

interface Finding<T extends CheckedTrip> {
  trip: T;
  warning: TripWarning;
}

const MAX_KM_PER_HOUR = 130;
const MAX_DURATION_MS = 12 * HOUR;
/** A reading that follows from rounded km may lie this far below the one before it. */
const ROUNDING_KM = 1;

function ownWarnings(trip: CheckedTrip): TripWarning[] {
  const { distanceKm, odometerFrom, odometerTo } = trip;
  const warnings: TripWarning[] = [];
  const ms = trip.endAt - trip.startAt;
  const kmPerHour = (distanceKm * HOUR) / Math.max(ms, MINUTE);
  if (kmPerHour > MAX_KM_PER_HOUR) warnings.push({ kind: 'tooFast', kmPerHour });
  if (ms > MAX_DURATION_MS) warnings.push({ kind: 'tooLong', ms });
  if (odometerFrom === null || odometerTo === null) return warnings;
  const odometerKm = odometerTo - odometerFrom;
  if (!agreesWithOdometer(distanceKm, odometerKm))
    warnings.push({ kind: 'odometerMismatch', odometerKm, distanceKm });
  return warnings;
}

/** Typed times have no seconds, so sharing less than a minute means nothing. */
const overlap = (trip: CheckedTrip, other: CheckedTrip) =>
  Math.min(trip.endAt, other.endAt) - Math.max(trip.startAt, other.startAt) >= MINUTE;

function overlaps<T extends CheckedTrip>(inOrder: readonly T[]): Finding<T>[] {
  let endsLast: T | undefined;
  return inOrder.flatMap((trip) => {
    const other = endsLast;
    if (!other || trip.endAt > other.endAt) endsLast = trip;
    return other && overlap(trip, other) ? { trip, warning: { kind: 'overlap', other } } : [];
  });
}

function backwardReadings<T extends CheckedTrip>(inOrder: readonly T[]): Finding<T>[] {
  const lastOfCar = new Map<string, { other: T; otherReading: number }>();
  return inOrder.flatMap((trip) => {
    const car = carId(trip.plate);
    const reading = trip.odometerFrom ?? trip.odometerTo;
    if (car === '' || reading === null) return [];
    const before = lastOfCar.get(car);
    lastOfCar.set(car, { other: trip, otherReading: trip.odometerTo ?? reading });
    return before && reading < before.otherReading - ROUNDING_KM
      ? { trip, warning: { kind: 'odometerBackwards', reading, ...before } }
      : [];
  });
}

/** Every contradiction in a logbook, in n log n. One between two trips is found at the later. */
export function logbookWarnings<T extends CheckedTrip>(trips: readonly T[]): Finding<T>[] {
  // A replay has made-up times, so its place among the others says nothing.
  const inOrder = trips.filter((trip) => !trip.simulated).sort((a, b) => a.startAt - b.startAt);
  return [
    ...overlaps(inOrder),
    ...trips.flatMap((trip) => ownWarnings(trip).map((warning) => ({ trip, warning }))),
    ...backwardReadings(inOrder),
  ];
}

function warningsInvolving(subject: CheckedTrip, others: readonly CheckedTrip[]): TripWarning[] {
  return logbookWarnings([...others, subject]).flatMap<TripWarning>(({ trip, warning }) => {
    if (trip === subject) return warning;
    if (!('other' in warning) || warning.other !== subject) return [];
    return warning.kind === 'overlap'
      ? { ...warning, other: trip }
      : { ...warning, other: trip, reading: warning.otherReading, otherReading: warning.reading };
  });
}

/** What to ask before a trip is saved. An edit raises only what it adds to its `original`. */
export function warningsAbout(
  trip: CheckedTrip,
  logbook: readonly CheckedTrip[],
  original?: CheckedTrip,
): TripWarning[] {
  const others = logbook.filter(({ id }) => id !== trip.id);
  const known = (original ? warningsInvolving(original, others) : []).map((warning) =>
    JSON.stringify(warning),
  );
  return warningsInvolving(trip, others).filter(
    (warning) => !known.includes(JSON.stringify(warning)),
  );
}
