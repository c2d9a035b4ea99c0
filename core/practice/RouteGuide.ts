import { metresBetween } from '../distance/haversine';
import type { Waypoint } from '../model/examRoute';
import type { Coordinate } from '../model/fields';
import { RouteLine, type Spot } from './RouteLine';

/** A waypoint is reached, and the car counts as on the line, within this distance. */
const REACHED_M = 40;
export const OFF_ROUTE_M = 150;

/** To join elsewhere, the car has to keep this close to the line for this long in its direction. Crossing it is not enough. */
const JOIN_WITHIN_M = 25;
const JOIN_AFTER_M = 60;
/** Before a loop is begun, a car on its last stretch is on its way to the start. */
const APPROACH_M = 500;
/** No more of the line is searched for one step, however far apart two fixes are. */
const MAX_LOOK_AHEAD_M = 2000;
/** Where the line runs beside itself, 10 m further ahead than the car has moved weigh as much as 3 m to the side. */
const JUMP_WEIGHT = 0.3;

/** A waypoint that has an instruction, or the route's end, whose instruction may be empty. */
interface Cue extends Waypoint {
  along: number;
}

export type Guidance =
  | {
      state: 'guiding';
      next: Cue;
      /** Along the line while the car is on it, otherwise direct. Null until there is a position. */
      metresToNext: number | null;
      /** The cue that has just been reached, until its manoeuvre lies behind the car. */
      current: Cue | null;
    }
  | { state: 'offRoute' | 'rejoining' }
  | { state: 'finished'; current: Cue | null };

/** A part of the line that the car may be joining. */
interface Lead {
  firstAlong: number;
  along: number;
}

/**
 * Follows a car along a route, one trusted position at a time. The same positions always give the same guidance.
 * Progress is a distance along the line and only the stretch just ahead is searched, so a loop or a crossing cannot pull it forward.
 */
export class RouteGuide {
  private readonly cues: readonly Cue[];
  private readonly line: RouteLine;
  private readonly isLoop: boolean;
  private position: Coordinate | null = null;
  private along = 0;
  private followedM = 0;
  private reached = 0;
  private begun = false;
  private whereabouts: 'onLine' | 'nearby' | 'offRoute' | 'rejoining' = 'nearby';
  private leads: Lead[] = [];

  constructor(waypoints: readonly Waypoint[]) {
    this.line = new RouteLine(waypoints);
    this.isLoop =
      metresBetween(this.line.pointAt(0), this.line.pointAt(this.line.lengthM)) <= OFF_ROUTE_M;
    this.cues = waypoints
      .map((waypoint, index) => ({ ...waypoint, along: this.line.alongOfPoint(index) }))
      .filter(({ instruction }, index) => instruction !== '' || index === waypoints.length - 1);
  }

  add(position: Coordinate): void {
    // An end that was reached by a short cut stays open, since the car may yet drive the rest.
    if (this.reached === this.cues.length && this.followedM >= this.line.lengthM / 2) return;
    const movedM = this.position ? metresBetween(this.position, position) : 0;
    this.position = position;

    const spot = this.follow(
      this.along,
      position,
      this.whereabouts === 'onLine' ? movedM : 0,
      REACHED_M,
    );
    if (spot) {
      this.followedM += spot.along - this.along;
      this.moveTo(spot.along, position);
    } else {
      this.search(position, movedM);
    }
  }

  guidance(): Guidance {
    const { position, along, whereabouts } = this;
    const [last, next] = [this.cues[this.reached - 1], this.cues[this.reached]];
    const current =
      last && whereabouts === 'onLine' && along <= last.along + REACHED_M ? last : null;
    if (whereabouts === 'offRoute' || whereabouts === 'rejoining') return { state: whereabouts };
    if (!next) return { state: 'finished', current };
    const metresToNext =
      position &&
      (whereabouts === 'onLine' ? Math.max(0, next.along - along) : metresBetween(position, next));
    return { state: 'guiding', next, metresToNext, current };
  }

  /** Where a car that was at `along` is now, if it is still within `radiusM` of the stretch ahead. */
  private follow(
    along: number,
    position: Coordinate,
    movedM: number,
    radiusM: number,
  ): Spot | undefined {
    // A road that bends between two fixes is longer than the straight line between them.
    const furthest = along + Math.min(2 * movedM + JOIN_AFTER_M, MAX_LOOK_AHEAD_M);
    const cost = (spot: Spot) =>
      spot.offset + JUMP_WEIGHT * Math.max(0, spot.along - along - movedM);
    return this.line
      .spotsNear(position, radiusM, along, furthest)
      .sort((a, b) => cost(a) - cost(b))[0];
  }

  private moveTo(along: number, position: Coordinate): void {
    this.along = along;
    this.whereabouts = 'onLine';
    this.begun = true;
    this.leads = [];

    // One card per position, so that close waypoints are each shown. Only those left well behind in a gap are dropped.
    const next = this.cues[this.reached];
    const isNear =
      next && next.along - along <= 2 * REACHED_M && metresBetween(position, next) <= REACHED_M;
    if (next && (isNear || next.along <= along)) this.reached++;
    while ((this.cues[this.reached]?.along ?? Infinity) < along - REACHED_M) this.reached++;
  }

  private search(position: Coordinate, movedM: number): void {
    const nearby = this.line.spotsNear(position, OFF_ROUTE_M).sort((a, b) => a.offset - b.offset);
    const offset = nearby[0]?.offset ?? Infinity;
    if (offset > OFF_ROUTE_M) this.whereabouts = 'offRoute';
    else if (this.whereabouts === 'onLine') this.whereabouts = 'nearby';
    else if (this.whereabouts === 'offRoute' && offset <= REACHED_M)
      this.whereabouts = this.begun ? 'rejoining' : 'nearby';

    this.leads = this.leads.flatMap((lead) => {
      const spot = this.follow(lead.along, position, movedM, JOIN_WITHIN_M);
      return spot ? { ...lead, along: spot.along } : [];
    });
    const lastEntry = this.isLoop && !this.begun ? this.line.lengthM - APPROACH_M : Infinity;
    for (const { along } of nearby.filter(
      (spot) => spot.offset <= JOIN_WITHIN_M && spot.along <= lastEntry,
    )) {
      if (this.leads.every((lead) => Math.abs(lead.along - along) > JOIN_AFTER_M))
        this.leads.push({ firstAlong: along, along });
    }
    this.join(position);
  }

  private join(position: Coordinate): void {
    const proven = this.leads.find((lead) => lead.along - lead.firstAlong >= JOIN_AFTER_M);
    if (!proven) return;
    // Where the route uses a street twice, the car is on the first pass that is still to come.
    const passes = this.leads
      .filter((lead) => lead.along - lead.firstAlong >= (proven.along - proven.firstAlong) / 2)
      .map((lead) => lead.along)
      .sort((a, b) => a - b);
    const along = passes.find((pass) => pass >= this.along) ?? Math.max(...passes);
    this.reached = this.cues.filter((cue) => cue.along <= along).length;
    this.moveTo(along, position);
  }
}
