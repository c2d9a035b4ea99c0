import type { Coordinate } from '../model/fields';

const { asin, cos, sin, sqrt } = Math;

const EARTH_RADIUS_M = 6_371_008.8;
const EARTH_DIAMETER_M = 2 * EARTH_RADIUS_M;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const HALF_RADIANS = RADIANS_PER_DEGREE / 2;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** A degree east as a share of a degree north. Flat geometry serves for shapes, never for km. */
export const eastScaleAt = (lat: number): number => cos(lat * RADIANS_PER_DEGREE);

/** The haversine distance: along a great circle of a sphere with the Earth's mean radius. */
export function metresBetween(a: Coordinate, b: Coordinate): number {
  const north = sin((b.lat - a.lat) * HALF_RADIANS);
  const east = sin((b.lon - a.lon) * HALF_RADIANS);
  const middle = cos((a.lat + b.lat) * HALF_RADIANS);
  const northSquared = north * north;
  // The bracket is the product of the two latitudes' cosines, for the price of one.
  const h = northSquared + (middle * middle - northSquared) * east * east;
  // Rounding can lift it above 1 between opposite ends of the Earth.
  return EARTH_DIAMETER_M * asin(h > 1 ? 1 : sqrt(h));
}
