import { totalKm } from './distance/total';
import type { Trip } from './model/trip';
import { tripStart } from './time/wallTime';

/** Trips grouped by the month (`YYYY-MM`) in which they began, in the order in which the months first appear. */
export function byMonth<T extends Trip>(trips: readonly T[]): { month: string; km: number; trips: T[] }[] {
  const months = new Map<string, T[]>();
  for (const trip of trips) {
    const month = tripStart(trip).date.slice(0, 7);
    const earlier = months.get(month);
    if (earlier) earlier.push(trip);
    else months.set(month, [trip]);
  }
  return [...months].map(([month, ofMonth]) => ({ month, km: totalKm(ofMonth), trips: ofMonth }));
}
