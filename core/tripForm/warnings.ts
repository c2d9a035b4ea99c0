import { MAX_SPEED_MS } from '../distance/limits';
import type { Trip } from '../model/trip';
import { SECOND } from '../time/units';
import { overlappingTrip, sameTimes, type TripTimes } from './times';

/** A reason to ask before saving, since the trip would probably make the total wrong. */
export type TripWarning =
  { kind: 'overlap'; other: Trip } | { kind: 'tooFast'; kmPerHour: number } | { kind: 'short' };

type Candidate = TripTimes & Pick<Trip, 'id' | 'distanceKm'>;

/** An edit raises only the warnings that it adds to its `original`. */
export function warningsAbout(
  trip: Candidate,
  others: readonly Trip[],
  original?: Trip,
): TripWarning[] {
  const warnings: TripWarning[] = [];
  const timesChanged = !sameTimes(trip, original);
  const other = timesChanged ? overlappingTrip(trip, others) : undefined;
  if (other) warnings.push({ kind: 'overlap', other });
  const speedMs = (trip.distanceKm * 1000 * SECOND) / (trip.endAt - trip.startAt);
  const speedChanged = timesChanged || trip.distanceKm !== original?.distanceKm;
  if (speedChanged && speedMs > MAX_SPEED_MS)
    warnings.push({ kind: 'tooFast', kmPerHour: speedMs * 3.6 });
  return warnings;
}
