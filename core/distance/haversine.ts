import type { Coordinate } from '../model/fields';

const { asin, cos, sin, sqrt } = Math;

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The haversine distance: along a great circle of a sphere with the Earth's mean radius. */
export function metresBetween(a: Coordinate, b: Coordinate): number {
  const north = sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const east = sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const h =
    north * north + cos(a.lat * RADIANS_PER_DEGREE) * cos(b.lat * RADIANS_PER_DEGREE) * east * east;
  // Rounding can lift it above 1 between opposite ends of the Earth.
  return 2 * EARTH_RADIUS_M * asin(h > 1 ? 1 : sqrt(h));
}
