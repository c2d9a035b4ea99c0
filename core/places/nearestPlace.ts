import { METRES_PER_DEGREE, metresBetween } from '../distance/haversine';
import type { Coordinate, Place } from '../model/fields';
import { gazetteer } from './gazetteer';

/** Reaches a village from the top of an Alpine pass. */
const NEAR_M = 15_000;

/** The place that names a coordinate, or null where none is near. Needs no network. */
export function nearestPlace(coordinate: Coordinate): Place | null {
  let nearest: Place | null = null;
  let nearestM = NEAR_M;
  for (const { place } of gazetteer()) {
    if (Math.abs(place.lat - coordinate.lat) * METRES_PER_DEGREE > nearestM) continue;
    const metres = metresBetween(coordinate, place);
    if (metres < nearestM) [nearest, nearestM] = [place, metres];
  }
  return nearest;
}
