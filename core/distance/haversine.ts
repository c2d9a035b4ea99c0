import type { Coordinate } from '../model/fields';

const { asin, cos, min, sin, sqrt } = Math;

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Within 0.001°, about 100 m, an angle is its own sine. */
const SMALL_ANGLE_SQUARED = 0.001 ** 2;
/** Across a band of latitude this narrow, the cosine is a straight line. */
const BANDS_PER_DEGREE = 100;

let band = 0;
let cosineAtZero = 1;
let cosineSlope = 0;

function enterBand(next: number): void {
  const angle = (next / BANDS_PER_DEGREE) * RADIANS_PER_DEGREE;
  band = next;
  cosineSlope = -sin(angle) * RADIANS_PER_DEGREE;
  cosineAtZero = cos(angle) - (cosineSlope * next) / BANDS_PER_DEGREE;
}

function haversine(a: Coordinate, b: Coordinate): number {
  const north = sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const east = sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const h =
    north * north + cos(a.lat * RADIANS_PER_DEGREE) * cos(b.lat * RADIANS_PER_DEGREE) * east * east;
  // Rounding can lift it above 1 between opposite ends of the Earth.
  return 2 * EARTH_RADIUS_M * asin(sqrt(min(1, h)));
}

/**
 * The haversine distance: along a great circle of a sphere with the Earth's mean radius.
 * Nearly every call is for neighbouring fixes, for which the formula needs no trigonometry to be right to 0.01 mm.
 */
export function metresBetween(a: Coordinate, b: Coordinate): number {
  const from = a.lat;
  const north = b.lat - from;
  const east = b.lon - a.lon;
  const northSquared = north * north;
  if (northSquared + east * east > SMALL_ANGLE_SQUARED) return haversine(a, b);

  const middle = from + north / 2;
  const bandHere = (middle * BANDS_PER_DEGREE) | 0;
  if (bandHere !== band) enterBand(bandHere);
  const scaledEast = east * (cosineAtZero + cosineSlope * middle);
  return METRES_PER_DEGREE * sqrt(northSquared + scaledEast * scaledEast);
}
