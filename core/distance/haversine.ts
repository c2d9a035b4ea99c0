import type { Coordinate } from '../model/fields';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The great-circle distance on a sphere of the Earth's mean radius. */
export function metresBetween(a: Coordinate, b: Coordinate): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine = north * north + Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE) * east * east;
  // Rounding can lift it above 1 between opposite ends of the Earth.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine > 1 ? 1 : haversine));
}
