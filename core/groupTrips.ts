import type { DatedDistance } from './deadlines/derive';
import { totalKm } from './distance/total';
import type { Trip } from './model/trip';
import { startsFrom } from './time/calendar';
import { dayjs } from './time/dayjs';
import { tripStart } from './time/wallTime';

/** The groups come in the order in which their keys first appear. */
export function groupTrips<T extends Trip>(
  trips: readonly T[],
  keyOf: (trip: T) => string,
): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const trip of trips) {
    const key = keyOf(trip);
    const earlier = groups.get(key);
    if (earlier) earlier.push(trip);
    else groups.set(key, [trip]);
  }
  return groups;
}

/** The month (`YYYY-MM`) in which the trip began. */
export const monthOf = (trip: Trip): string => tripStart(trip).date.slice(0, 7);

export function kmInMonth(trips: readonly DatedDistance[], month: string): number {
  const next = dayjs.utc(month).add(1, 'month').format('YYYY-MM');
  const [fromIt, fromNext] = [startsFrom(month), startsFrom(next)];
  return totalKm(trips.filter((trip) => fromIt(trip) && !fromNext(trip)));
}
