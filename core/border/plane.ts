import { eastScaleAt, METRES_PER_DEGREE } from '../distance/haversine';
import type { Coordinate } from '../model/fields';

/** The shipped outline is within `toleranceM` of its source, and counts in steps of `unitM`. */
export const OUTLINE = { toleranceM: 100, unitM: 20 } as const;

export interface PlanePoint {
  x: number;
  y: number;
}

const MIDDLE = { lat: 47.7, lon: 13.3 };
const METRES_PER_DEGREE_EAST = METRES_PER_DEGREE * eastScaleAt(MIDDLE.lat);

/** Metres east and north of Austria's middle. Within the country, lengths are true to 3 %. */
export const toPlane = ({ lat, lon }: Coordinate): PlanePoint => ({
  x: (lon - MIDDLE.lon) * METRES_PER_DEGREE_EAST,
  y: (lat - MIDDLE.lat) * METRES_PER_DEGREE,
});
