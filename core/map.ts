import { eastScaleAt, METRES_PER_DEGREE } from './distance/haversine';
import type { Coordinate } from './model/fields';

/** A parked car or a single pin is shown in this much of its surroundings. */
const MIN_SPAN_M = 300;

export interface Extent {
  centre: Coordinate;
  latSpan: number;
  lonSpan: number;
}

const metresPerDegreeEast = (lat: number) => METRES_PER_DEGREE * eastScaleAt(lat);

/** The smallest box around the points, or null without any. */
export function extentOf(points: readonly Coordinate[]): Extent | null {
  if (points.length === 0) return null;
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lon } of points) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
  }
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  return {
    centre,
    latSpan: Math.max(north - south, MIN_SPAN_M / METRES_PER_DEGREE),
    lonSpan: Math.max(east - west, MIN_SPAN_M / metresPerDegreeEast(centre.lat)),
  };
}

/** Fits an extent into a drawing, north up, at one scale in both directions. */
export function fitExtent(
  { centre, latSpan, lonSpan }: Extent,
  width: number,
  height: number,
  margin: number,
) {
  const east = metresPerDegreeEast(centre.lat);
  const metresPerPoint = Math.max(
    (lonSpan * east) / (width - 2 * margin),
    (latSpan * METRES_PER_DEGREE) / (height - 2 * margin),
  );
  const project = ({ lat, lon }: Coordinate) => ({
    x: width / 2 + ((lon - centre.lon) * east) / metresPerPoint,
    y: height / 2 - ((lat - centre.lat) * METRES_PER_DEGREE) / metresPerPoint,
  });
  return { metresPerPoint, project };
}

/** The longest round distance (1, 2 or 5 times a power of ten) within `metres`. */
export function scaleBarMetres(metres: number): number {
  const power = 10 ** Math.floor(Math.log10(metres));
  return power * ([5, 2].find((step) => step * power <= metres) ?? 1);
}
