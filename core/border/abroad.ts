import { metresToKm } from '../distance/total';
import type { Coordinate } from '../model/fields';
import type { Trip } from '../model/trip';
import { OUTLINE_RINGS } from './outlineData';
import { OUTLINE, toPlane, type PlanePoint } from './plane';

/**
 * Outline and drawn line are both thinned out, and many Austrian roads follow the border. So a
 * stretch outside counts only if it gets this far away.
 */
const CLEARLY_OUTSIDE_M = 300;
/** How exactly a crossing is found. */
const STEP_M = 50;

interface Edge extends PlanePoint {
  east: number;
  north: number;
}

function ringOf(line: string): Edge[] {
  const steps = line.split(',').map((step) => Number(step) * OUTLINE.unitM);
  let [x = 0, y = 0] = steps;
  const edges: Edge[] = [];
  for (let index = 2; index < steps.length; index += 2) {
    const [east = 0, north = 0] = steps.slice(index, index + 2);
    edges.push({ x, y, east, north });
    x += east;
    y += north;
  }
  return edges;
}

let edges: Edge[] | undefined;

/** Read on first use. */
const outline = () => (edges ??= OUTLINE_RINGS.split('\n').flatMap(ringOf));

/** The distance to the border in metres, negative within Austria. */
function metresOutside({ x, y }: PlanePoint): number {
  let nearestSquared = Infinity;
  let inside = false;
  for (const { x: fromX, y: fromY, east, north } of outline()) {
    const offX = x - fromX;
    const offY = y - fromY;
    // A ray from within crosses the outline an odd number of times.
    if (fromY > y !== fromY + north > y && offX < (east * offY) / north) inside = !inside;
    const share = (offX * east + offY * north) / (east * east + north * north || 1);
    const along = share < 0 ? 0 : share > 1 ? 1 : share;
    const squared = (offX - along * east) ** 2 + (offY - along * north) ** 2;
    if (squared < nearestSquared) nearestSquared = squared;
  }
  return Math.sqrt(nearestSquared) * (inside ? -1 : 1);
}

/** Circles in which nothing is abroad. Export asks about every trip, and most end near home. */
const atHome: (PlanePoint & { reach: number })[] = [];

export function isAbroad(place: Coordinate): boolean {
  const { x, y } = toPlane(place);
  if (atHome.some((circle) => Math.hypot(x - circle.x, y - circle.y) < circle.reach)) return false;
  const reach = CLEARLY_OUTSIDE_M - metresOutside({ x, y });
  if (reach > 0) atHome.push({ x, y, reach });
  return reach < 0;
}

export type TripEnds = Pick<Trip, 'kmAbroad'> &
  Partial<Pick<Trip, 'startCoordinate' | 'endCoordinate'>>;

/** All that can be said of a trip whose km abroad were not measured. */
export const endsAbroad = ({ kmAbroad, startCoordinate, endCoordinate }: TripEnds): boolean =>
  kmAbroad === null && [startCoordinate, endCoordinate].some((end) => end && isAbroad(end));

type Line = readonly { points: readonly Coordinate[] }[];

/** Walks a line, and notes for each piece how long it is and how far outside Austria it begins. */
function piecesOf(line: Line): { metres: number; outside: number }[] {
  const pieces = [];
  // Within its distance from the border, a place's side cannot change. So most trips look at the
  // outline a few times only.
  let known = { x: 0, y: 0, outside: 0, reach: 0 };
  for (const { points } of line) {
    for (const [index, point] of points.entries()) {
      const [from, to] = [toPlane(points[index - 1] ?? point), toPlane(point)];
      const length = Math.hypot(to.x - from.x, to.y - from.y);
      for (let done = 0; done < length;) {
        const x = from.x + ((to.x - from.x) * done) / length;
        const y = from.y + ((to.y - from.y) * done) / length;
        let room = known.reach - Math.hypot(x - known.x, y - known.y);
        if (room < 1) {
          const outside = metresOutside({ x, y });
          const isUndecided = outside >= 0 && outside <= CLEARLY_OUTSIDE_M;
          room = isUndecided ? STEP_M : Math.max(STEP_M, Math.abs(outside));
          known = { x, y, outside, reach: room };
        }
        pieces.push({ metres: Math.min(room, length - done), outside: known.outside });
        done += room;
      }
    }
  }
  const end = line.at(-1)?.points.at(-1);
  return end ? [...pieces, { metres: 0, outside: metresOutside(toPlane(end)) }] : pieces;
}

/** The part of a trip's km that lay outside Austria: the same share as of its drawn line. */
export function kmAbroad(line: Line, distanceKm: number): number {
  let [all, abroad, unsure] = [0, 0, 0];
  let isClear = false;
  for (const { metres, outside } of piecesOf(line)) {
    all += metres;
    isClear = outside > CLEARLY_OUTSIDE_M || (isClear && outside >= 0);
    unsure = outside >= 0 ? unsure + metres : 0;
    if (isClear) [abroad, unsure] = [abroad + unsure, 0];
  }
  return abroad === 0 ? 0 : metresToKm((1000 * distanceKm * abroad) / all);
}
