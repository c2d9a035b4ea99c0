import type { Coordinate } from '../model/fields';
import { METRES_PER_DEGREE, metresBetween, RADIANS_PER_DEGREE } from './haversine';
import type { Join } from './Path';

export interface TrackSegment {
  points: Coordinate[];
  /** A straight line across a gap in the fixes, which is drawn dashed. */
  bridged: boolean;
}

interface Vertex {
  point: Coordinate;
  join: Join;
}

/** A line is its last vertex. Lines share their beginnings, so extending one leaves the earlier one whole. */
export interface Line extends Vertex {
  before: Line | undefined;
  vertices: number;
  segments: number;
}

const MAX_VERTICES = 400;
export const MAX_LINE_SEGMENTS = 100;
/** Neighbouring segments share a vertex. */
export const MAX_LINE_POINTS = MAX_VERTICES + MAX_LINE_SEGMENTS;

/** Simplifying frees half of the room, so its cost is spread over many fixes. A gap makes two segments. */
const KEPT_VERTICES = MAX_VERTICES / 2;
const KEPT_GAPS = MAX_LINE_SEGMENTS / 4;
const INVISIBLE_M = 1;

const beginsSegment = (join: Join, before: Vertex | undefined) =>
  join === 'none' || (join === 'bridged') !== (before?.join === 'bridged');

function linked(before: Line | undefined, { point, join }: Vertex): Line {
  const segments = (before?.segments ?? 0) + (beginsSegment(join, before) ? 1 : 0);
  return { point, join, before, vertices: (before?.vertices ?? 0) + 1, segments };
}

function verticesOf(line: Line | undefined): Vertex[] {
  const vertices: Vertex[] = [];
  for (let vertex = line; vertex; vertex = vertex.before) vertices.push(vertex);
  return vertices.reverse();
}

interface Ranked extends Vertex {
  x: number;
  y: number;
  /** By how many metres the line changes without this vertex. */
  weight: number;
}

/** Douglas-Peucker without a tolerance: it weighs every vertex between two that stay. */
function weighBetween(vertices: Ranked[], first: number, last: number, ceiling: number): void {
  const from = vertices[first];
  const to = vertices[last];
  if (!from || !to || last - first < 2) return;
  const { x: originX, y: originY } = from;
  const dx = to.x - originX;
  const dy = to.y - originY;
  const lengthSquared = dx * dx + dy * dy || 1;
  let farthest = first;
  let mostSquared = INVISIBLE_M ** 2;
  for (let index = first + 1; index < last; index++) {
    const vertex = vertices[index] ?? from;
    const x = vertex.x - originX;
    const y = vertex.y - originY;
    const share = (x * dx + y * dy) / lengthSquared;
    const along = share < 0 ? 0 : share > 1 ? 1 : share;
    const offX = x - along * dx;
    const offY = y - along * dy;
    const squared = offX * offX + offY * offY;
    if (squared <= mostSquared) continue;
    farthest = index;
    mostSquared = squared;
  }
  const corner = vertices[farthest];
  if (!corner || corner === from) return;
  corner.weight = Math.min(ceiling, Math.sqrt(mostSquared));
  weighBetween(vertices, first, farthest, corner.weight);
  weighBetween(vertices, farthest, last, corner.weight);
}

/** Keeps the ends of the longest gaps, and draws the others as driven. Bridges in a row are one gap. */
function pinLongestGaps(vertices: Ranked[]): void {
  const gaps: { from: Ranked; legs: Ranked[]; metres: number }[] = [];
  vertices.forEach((vertex, index) => {
    const from = vertices[index - 1];
    if (!from || vertex.join === 'driven') return;
    const gap = beginsSegment(vertex.join, from) ? undefined : gaps.at(-1);
    const metres = metresBetween(from.point, vertex.point);
    if (!gap) return gaps.push({ from, legs: [vertex], metres });
    gap.legs.push(vertex);
    gap.metres += metres;
  });
  gaps.sort((a, b) => b.metres - a.metres);
  for (const { from, legs } of gaps.slice(0, KEPT_GAPS))
    from.weight = (legs.at(-1) ?? from).weight = Infinity;
  for (const leg of gaps.slice(KEPT_GAPS).flatMap(({ legs }) => legs)) leg.join = 'driven';
}

function simplified(line: Line): Line | undefined {
  const eastScale = Math.cos(line.point.lat * RADIANS_PER_DEGREE);
  const vertices = verticesOf(line).map(({ point, join }, index) => ({
    point,
    join,
    x: point.lon * eastScale * METRES_PER_DEGREE,
    y: point.lat * METRES_PER_DEGREE,
    weight: index === 0 || index === line.vertices - 1 ? Infinity : 0,
  }));
  pinLongestGaps(vertices);
  let pinned = 0;
  vertices.forEach(({ weight }, index) => {
    if (weight !== Infinity) return;
    weighBetween(vertices, pinned, index, Number.MAX_VALUE);
    pinned = index;
  });
  const heaviest = vertices
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => (a.weight === b.weight ? 0 : b.weight - a.weight));
  const kept = new Set(heaviest.slice(0, KEPT_VERTICES));
  return vertices.filter((vertex) => kept.has(vertex)).reduce<Line | undefined>(linked, undefined);
}

export function extendedLine(line: Line | undefined, { lat, lon }: Coordinate, join: Join): Line {
  const isFull =
    line !== undefined && (line.vertices >= MAX_VERTICES || line.segments >= MAX_LINE_SEGMENTS);
  return linked(isFull ? simplified(line) : line, { point: { lat, lon }, join });
}

export function segmentsOf(line: Line | undefined): TrackSegment[] {
  const segments: TrackSegment[] = [];
  let before: Vertex | undefined;
  for (const vertex of verticesOf(line)) {
    const { point, join } = vertex;
    if (!beginsSegment(join, before)) segments.at(-1)?.points.push(point);
    else
      segments.push({
        points: before && join !== 'none' ? [before.point, point] : [point],
        bridged: join === 'bridged',
      });
    before = vertex;
  }
  return segments;
}
