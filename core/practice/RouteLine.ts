import Flatbush from 'flatbush';
import { eastScaleAt, METRES_PER_DEGREE, metresBetween } from '../distance/haversine';
import type { Coordinate } from '../model/fields';
import { clamp } from '../numbers';
import { heading } from './headings';

const MIN_LOOK_AHEAD_M = 60;
/** No more of the line is searched for one step, however far apart two fixes are. */
const MAX_LOOK_AHEAD_M = 2000;
/** Where the line runs beside itself, a jump of 10 m ahead weighs as much as 3 m to the side. */
const JUMP_WEIGHT = 0.3;
/** A line whose ends are this close is a loop. */
const LOOP_GAP_M = 150;
/** Fewer than the index's default, since a search covers only a few legs. */
const BOXES_PER_NODE = 4;

/** A place on the line, as seen from a position beside it. */
interface Spot {
  /** Metres from the start, along the line. */
  along: number;
  /** Metres from the position. */
  offset: number;
}

interface Leg {
  from: Coordinate;
  to: Coordinate;
  startM: number;
  lengthM: number;
}

/** The straight legs between a route's waypoints, measured in metres from its start. */
export class RouteLine {
  readonly lengthM: number = 0;
  private readonly legs: Leg[] = [];
  /** With the line cut into as many equal parts as it has legs: the leg at the start of each. */
  private readonly firstLegs: number[] = [];
  /** Made by the first search, since most lines are only measured or drawn. */
  private boxes: Flatbush | undefined;

  constructor(points: readonly Coordinate[]) {
    for (const [index, to] of points.entries()) {
      const from = points[index - 1];
      if (!from) continue;
      const lengthM = metresBetween(from, to);
      this.legs.push({ from, to, startM: this.lengthM, lengthM });
      this.lengthM += lengthM;
    }
    for (let part = 0; part < this.legs.length; part++)
      this.firstLegs.push(this.legFrom(this.firstLegs[part - 1] ?? 0, part * this.meanLegM));
  }

  get isLoop(): boolean {
    return metresBetween(this.pointAt(0), this.pointAt(this.lengthM)) <= LOOP_GAP_M;
  }

  alongOfPoint(index: number): number {
    return this.legs[index]?.startM ?? this.lengthM;
  }

  pointAt(along: number): Coordinate {
    const leg = this.legs[this.legAt(along)];
    if (!leg) throw new RangeError('A line needs two points');
    const share = shareOf(leg, along);
    return {
      lat: leg.from.lat + share * (leg.to.lat - leg.from.lat),
      lon: leg.from.lon + share * (leg.to.lon - leg.from.lon),
    };
  }

  /** How far along the line each waypoint strictly between `fromM` and `toM` is. */
  cornersBetween(fromM: number, toM: number): number[] {
    return this.legsBetween(fromM, toM)
      .map(({ startM }) => startM)
      .filter((along) => along > fromM && along < toM);
  }

  /** A part of the line, or all of it. */
  between(fromM = 0, toM = this.lengthM): Coordinate[] {
    return [fromM, ...this.cornersBetween(fromM, toM), toM].map((along) => this.pointAt(along));
  }

  /** The direction in which the line has come over its last `overM` metres. */
  headingAt(along: number, overM = 1): number {
    return heading(this.pointAt(along - overM), this.pointAt(Math.max(along, overM)));
  }

  /** The nearest spot of each leg within `radiusM`, the nearest first. */
  spotsNear(position: Coordinate, radiusM: number): Spot[] {
    if (this.legs.length === 0) return [];
    const { lat, lon } = position;
    const north = radiusM / METRES_PER_DEGREE;
    const east = north / eastScaleAt(lat);
    return (this.boxes ??= boxesOf(this.legs))
      .search(lon - east, lat - north, lon + east, lat + north)
      .map((index) => nearestSpot(this.legs[index] as Leg, position))
      .filter(({ offset }) => offset <= radiusM)
      .sort((a, b) => a.offset - b.offset || a.along - b.along);
  }

  /** Where a car that was at `along` is after `movedM`, if it is within `radiusM` of the line. */
  spotAhead(along: number, position: Coordinate, movedM: number, radiusM: number) {
    // A road that bends between two fixes is longer than the straight line between them.
    const furthest = along + Math.min(2 * movedM + MIN_LOOK_AHEAD_M, MAX_LOOK_AHEAD_M);
    const cost = (spot: Spot) =>
      spot.offset + JUMP_WEIGHT * Math.max(0, spot.along - along - movedM);
    return this.legsBetween(along, furthest)
      .map((leg) => nearestSpot(leg, position, along))
      .filter(({ offset }) => offset <= radiusM)
      .sort((a, b) => cost(a) - cost(b))[0];
  }

  private get meanLegM(): number {
    return this.lengthM / this.legs.length;
  }

  private legsBetween(fromM: number, toM: number): Leg[] {
    return this.legs.slice(this.legAt(fromM), this.legAt(toM) + 1);
  }

  private legAt(along: number): number {
    const part = Math.floor(Math.min(along / this.meanLegM, this.legs.length - 1));
    return this.legFrom(this.firstLegs[part] ?? 0, along);
  }

  private legFrom(first: number, along: number): number {
    let index = first;
    while (index + 1 < this.legs.length && this.alongOfPoint(index + 1) <= along) index++;
    return index;
  }
}

function boxesOf(legs: readonly Leg[]): Flatbush {
  const { min, max } = Math;
  const boxes = new Flatbush(legs.length, BOXES_PER_NODE);
  for (const { from: a, to: b } of legs)
    boxes.add(min(a.lon, b.lon), min(a.lat, b.lat), max(a.lon, b.lon), max(a.lat, b.lat));
  boxes.finish();
  return boxes;
}

const shareOf = (leg: Leg, along: number) =>
  leg.lengthM === 0 ? 0 : clamp(0, (along - leg.startM) / leg.lengthM, 1);

/** Works on a flat map around the position, which is exact to centimetres at these distances. */
function nearestSpot(leg: Leg, position: Coordinate, fromM = 0): Spot {
  const { from, to } = leg;
  const eastScale = eastScaleAt(position.lat);
  const [legNorth, legEast] = [to.lat - from.lat, (to.lon - from.lon) * eastScale];
  const [north, east] = [position.lat - from.lat, (position.lon - from.lon) * eastScale];
  const projected = (north * legNorth + east * legEast) / (legNorth ** 2 + legEast ** 2) || 0;
  const share = clamp(shareOf(leg, fromM), projected, 1);
  return {
    along: leg.startM + share * leg.lengthM,
    offset: Math.hypot(north - share * legNorth, east - share * legEast) * METRES_PER_DEGREE,
  };
}
