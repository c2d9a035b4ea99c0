import type { BrokenRule } from '../api/kinds';
import { MANUAL_KM } from '../tripForm/distance';
import { isCarryOver, type Trip } from './trip';

/**
 * The rules that depend on nothing but the trip, so that one which passed once can always be sent.
 */
export function brokenTripRules(trip: Trip): BrokenRule<Trip>[] {
  if (trip.source !== 'manual') return [];
  const broken: BrokenRule<Trip>[] = [];
  if (trip.distanceKm < MANUAL_KM.min || trip.distanceKm > MANUAL_KM.max) {
    const message = `must be from ${MANUAL_KM.min} to ${MANUAL_KM.max}`;
    broken.push({ fields: ['distanceKm'], message });
  }
  if (trip.endAt <= trip.startAt)
    broken.push({ fields: ['endAt', 'startAt'], message: 'must be after startAt' });
  return broken;
}

/**
 * What was measured is never typed over, and is final once the learner has confirmed it.
 * When a review changes `pointCount`, the old points are dropped.
 */
export function fixedTripFields(held: Trip): (keyof Trip)[] {
  if (held.source === 'manual' || isCarryOver(held)) return ['source', 'pointCount', 'unconfirmed'];
  if (held.unconfirmed) return ['source'];
  return ['source', 'pointCount', 'distanceKm', 'countedSpans', 'unconfirmed'];
}
