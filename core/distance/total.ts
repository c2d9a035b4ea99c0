import type { Trip } from '../model/trip';

export type Countable = Pick<Trip, 'distanceKm' | 'status'>;

/** The one rounding of a measured distance. */
export const metresToKm = (metres: number): number => Math.round(metres / 100) / 10;

/**
 * The logbook's total, on every screen, in the protocol and on the website.
 * Whole tenths are added, because 0.1 has no exact binary form and the rows must add up to the
 * total. `carriedKm` continues an earlier total, as a running total does.
 */
export function totalKm(trips: Iterable<Countable>, carriedKm = 0): number {
  let tenths = Math.round(carriedKm * 10);
  for (const trip of trips) {
    if (trip.status === 'saved') tenths += Math.round(trip.distanceKm * 10);
  }
  return tenths / 10;
}

/** What is left of `goalKm`, never below zero. */
export const kmLeft = (goalKm: number, drivenKm: number): number =>
  Math.max(0, Math.round((goalKm - drivenKm) * 10)) / 10;
