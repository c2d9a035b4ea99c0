import type { Coordinate } from '../model/fields';

const { asin, cos, min, sin, sqrt } = Math;

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

const HALF_ANGLE = RADIANS_PER_DEGREE / 2;
/** Within 0.001°, about 100 m, an angle is its own sine to ten digits. */
const SMALL_ANGLE_SQUARED = 0.001 ** 2;

/** The haversine distance: along a great circle of a sphere with the Earth's mean radius. */
export function metresBetween(a: Coordinate, b: Coordinate): number {
  const from = a.lat;
  const to = b.lat;
  const north = to - from;
  const east = b.lon - a.lon;
  const northSquared = north * north;
  const eastSquared = east * east;
  if (northSquared + eastSquared < SMALL_ANGLE_SQUARED) {
    // The same formula with sin x = x. Nearly every call is for neighbouring fixes, and this halves its cost.
    const scale = cos((from + to) * HALF_ANGLE);
    return METRES_PER_DEGREE * sqrt(northSquared + eastSquared * scale * scale);
  }
  const haversine = sin(north * HALF_ANGLE) ** 2 + cos(from * RADIANS_PER_DEGREE) * cos(to * RADIANS_PER_DEGREE) * sin(east * HALF_ANGLE) ** 2;
  // Rounding can lift it above 1 between opposite ends of the Earth.
  return 2 * EARTH_RADIUS_M * asin(sqrt(min(1, haversine)));
}
