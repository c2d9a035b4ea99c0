import { eastScaleAt, RADIANS_PER_DEGREE } from '../distance/haversine';
import type { Coordinate } from '../model/fields';

/** Degrees clockwise from north, between two places in one town. */
export const heading = (from: Coordinate, to: Coordinate): number =>
  Math.atan2((to.lon - from.lon) * eastScaleAt(from.lat), to.lat - from.lat) / RADIANS_PER_DEGREE;

/** From -180 to 180 degrees. A positive turn goes right. */
export const turnBetween = (before: number, after: number): number =>
  ((after - before + 540) % 360) - 180;
