import { eastScaleAt, METRES_PER_DEGREE, metresBetween } from '../distance/haversine';
import type { Coordinate } from '../model/fields';
import { clamp, lastIndexThat } from '../numbers';
import { heading } from './headings';

const MIN_LOOK_AHEAD_M = 60;
/** No more of the line is searched for one step, however far apart two fixes are. */
const MAX_LOOK_AHEAD_M = 2000;
/** Where the line runs beside itself, a jump of 10 m ahead weighs as much as 3 m to the side. */
const JUMP_WEIGHT = 0.3;
/** A line whose ends are this close is a loop. */
const LOOP_GAP_M = 150;

/** A place on the line, as seen from a position beside it. */
export interface Spot {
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

  constructor(points: readonly Coordinate[]) {
    for (const [index, to] of points.entries()) {
      const from = points[index - 1];
      if (!from) continue;
      const lengthM = metresBetween(from, to);
      this.legs.push({ from, to, startM: this.lengthM, lengthM });
      this.lengthM += lengthM;
    }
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
    return this.legs
      .slice(this.legAt(fromM), this.legAt(toM) + 1)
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

  /** The nearest spot of each leg within `radiusM`, from `fromM` to about `toM` along the line. */
  spotsNear(position: Coordinate, radiusM: number, fromM = 0, toM = this.lengthM): Spot[] {
    const spots: Spot[] = [];
    let index = this.legAt(fromM);
    for (let leg = this.legs[index]; leg && leg.startM <= toM; leg = this.legs[index]) {
      const spot = nearestSpot(leg, position, fromM);
      if (spot.offset <= radiusM) spots.push(spot);
      // A line that is 1 km too far away needs 1 km to come near, so that stretch is not searched.
      index = Math.max(index + 1, this.legAt(spot.along + spot.offset - radiusM));
    }
    return spots;
  }

  /** Where a car that was at `along` is after `movedM`, if it is within `radiusM` of the line. */
  spotAhead(along: number, position: Coordinate, movedM: number, radiusM: number) {
    // A road that bends between two fixes is longer than the straight line between them.
    const furthest = along + Math.min(2 * movedM + MIN_LOOK_AHEAD_M, MAX_LOOK_AHEAD_M);
    const cost = (spot: Spot) =>
      spot.offset + JUMP_WEIGHT * Math.max(0, spot.along - along - movedM);
    return this.spotsNear(position, radiusM, along, furthest).sort((a, b) => cost(a) - cost(b))[0];
  }

  private legAt(along: number): number {
    return lastIndexThat(this.legs, ({ startM }) => startM <= along);
  }
}

const shareOf = (leg: Leg, along: number) =>
  leg.lengthM === 0 ? 0 : clamp(0, (along - leg.startM) / leg.lengthM, 1);

/** Works on a flat map around the position, which is exact to centimetres at these distances. */
function nearestSpot(leg: Leg, position: Coordinate, fromM: number): Spot {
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
