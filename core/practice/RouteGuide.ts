import { metresBetween } from '../distance/haversine';
import type { Waypoint } from '../model/examRoute';
import type { Coordinate } from '../model/fields';
import { lastIndexThat } from '../numbers';
import { heading, turnBetween } from './headings';
import { Leads, type Lead } from './Leads';
import { RouteLine } from './RouteLine';

/** A waypoint is reached, and the car counts as on the line, within this distance. */
const REACHED_M = 40;
export const OFF_ROUTE_M = 150;

/** A car follows a part of the line once it has kept this close for this long. Crossing is less. */
const JOIN_WITHIN_M = 25;
const JOIN_AFTER_M = 60;
/** With a turn just ahead there is no time for that, and the car's heading has to do. */
const HEADING_OVER_M = 20;
const SAME_HEADING_DEGREES = 30;
/** Enough positions to span that distance at a crawl. */
const RECENT_POSITIONS = 30;

/** A waypoint that has an instruction, or the route's end, whose instruction may be empty. */
interface Cue extends Waypoint {
  along: number;
}

type Astray = 'offRoute' | 'rejoining' | 'wrongWay';

export type Guidance =
  | {
      state: 'guiding';
      next: Cue;
      /** Along the line while the car is on it, otherwise direct. Null without a position. */
      metresToNext: number | null;
      /** The cue that has just been reached, until its manoeuvre lies behind the car. */
      current: Cue | null;
    }
  | { state: Astray }
  | { state: 'finished'; current: Cue | null };

/**
 * Follows a car along a route, one trusted position at a time. The same positions always give the
 * same guidance. Progress is a distance along the line and only the stretch just ahead is searched,
 * so a loop or a crossing cannot pull it forward.
 */
export class RouteGuide {
  private readonly cues: readonly Cue[];
  private readonly line: RouteLine;
  private readonly leads: Leads;
  private readonly leadsBackwards: Leads;
  /** The latest first. */
  private recent: Coordinate[] = [];
  private along = 0;
  private followedM = 0;
  private reached = 0;
  private current: Cue | null = null;
  private begun = false;
  private hasPassedStart = false;
  private whereabouts: 'onLine' | 'nearby' | Astray = 'nearby';

  constructor(waypoints: readonly Waypoint[]) {
    this.line = new RouteLine(waypoints);
    this.leads = new Leads(this.line, JOIN_WITHIN_M);
    this.leadsBackwards = new Leads(new RouteLine([...waypoints].reverse()), JOIN_WITHIN_M);
    this.cues = waypoints
      .map((waypoint, index) => ({ ...waypoint, along: this.line.alongOfPoint(index) }))
      .filter(({ instruction }, index) => instruction !== '' || index === waypoints.length - 1);
  }

  add(position: Coordinate): void {
    if (this.isOver()) return;
    const movedM = metresBetween(this.recent[0] ?? position, position);
    this.recent = [position, ...this.recent.slice(0, RECENT_POSITIONS)];

    const stepM = this.whereabouts === 'onLine' ? movedM : 0;
    const spot = this.line.spotAhead(this.along, position, stepM, REACHED_M);
    if (spot) {
      this.followedM += spot.along - this.along;
      this.moveTo(spot.along, position);
    } else {
      this.search(position, movedM);
    }
  }

  guidance(): Guidance {
    const { along, whereabouts } = this;
    if (whereabouts !== 'onLine' && whereabouts !== 'nearby') return { state: whereabouts };
    const [position, next] = [this.recent[0], this.cues[this.reached]];
    const isOnLine = whereabouts === 'onLine';
    const current =
      isOnLine && this.current && along <= this.current.along + REACHED_M ? this.current : null;
    if (!next) return { state: 'finished', current };
    if (!position) return { state: 'guiding', next, metresToNext: null, current };
    const metresToNext = isOnLine ? Math.max(0, next.along - along) : metresBetween(position, next);
    return { state: 'guiding', next, metresToNext, current };
  }

  /** After a short cut, or a loop joined on the way, the car may yet drive the rest. */
  private isOver(): boolean {
    return (
      this.reached === this.cues.length &&
      this.followedM >= this.line.lengthM / 2 &&
      (this.hasPassedStart || !this.line.isLoop)
    );
  }

  private moveTo(along: number, position: Coordinate): void {
    this.along = along;
    this.whereabouts = 'onLine';
    this.begun = true;
    this.hasPassedStart ||= along <= OFF_ROUTE_M;
    this.leads.clear();
    this.leadsBackwards.clear();

    // One card per position, so that close waypoints are each shown.
    const next = this.cues[this.reached];
    const isNear =
      next && next.along - along <= 2 * REACHED_M && metresBetween(position, next) <= REACHED_M;
    if (next && (isNear || next.along <= along)) {
      this.current = next;
      this.reached++;
    }
    // Only those left well behind in a gap are dropped.
    while ((this.cues[this.reached]?.along ?? Infinity) < along - REACHED_M) this.reached++;
  }

  private search(position: Coordinate, movedM: number): void {
    this.leads.add(position, movedM);
    this.leadsBackwards.add(position, movedM);
    if (this.begun && this.goesBackwards()) {
      this.whereabouts = 'wrongWay';
      return;
    }
    const along = this.placeJoined(position);
    if (along === undefined) {
      this.whereabouts = this.whereaboutsBeside(position);
      return;
    }
    this.reached = this.cuesUpTo(along);
    this.current = null;
    this.moveTo(along, position);
  }

  /** Where the route comes back along the same street, both directions are right. */
  private goesBackwards(): boolean {
    const backwardsM = this.leadsBackwards.longestM;
    return backwardsM >= JOIN_AFTER_M && backwardsM > 1.5 * this.leads.longestM;
  }

  private placeJoined(position: Coordinate): number | undefined {
    const leads = this.leads.all;
    const joined =
      leads.find((lead) => lead.followedM >= JOIN_AFTER_M) ??
      leads.find((lead) => this.headsForTurn(lead, position));
    if (!joined) return undefined;
    const passes = leads
      .filter((lead) => lead.followedM >= joined.followedM / 2)
      .map((lead) => lead.along)
      .sort((a, b) => a - b);
    const last = Math.max(...passes);
    // Before a loop is begun, a car on its second half is on its way to the start.
    if (!this.begun && this.line.isLoop && last > this.line.lengthM / 2) return undefined;
    // Where the route uses a street twice, the car is on the first pass that is still to come.
    return passes.find((pass) => pass >= this.along) ?? last;
  }

  private headsForTurn({ along, followedM }: Lead, position: Coordinate): boolean {
    const turn = this.cues[this.cuesUpTo(along)];
    // The last cue is no turn, and ending the route needs the full proof.
    if (!turn || turn === this.cues.at(-1)) return false;
    if (turn.along - along > JOIN_AFTER_M || followedM < HEADING_OVER_M / 2) return false;
    const before = this.recent.find((past) => metresBetween(past, position) >= HEADING_OVER_M);
    if (!before) return false;
    const lineHeading = this.line.headingAt(along, HEADING_OVER_M);
    return Math.abs(turnBetween(lineHeading, heading(before, position))) <= SAME_HEADING_DEGREES;
  }

  private cuesUpTo(along: number): number {
    const isPassed = (cue?: Cue) => cue !== undefined && cue.along <= along;
    return isPassed(this.cues[0]) ? lastIndexThat(this.cues, isPassed) + 1 : 0;
  }

  private whereaboutsBeside(position: Coordinate): 'nearby' | Astray {
    const was = this.whereabouts;
    const radiusM = was === 'offRoute' ? REACHED_M : OFF_ROUTE_M;
    if (this.line.spotsNear(position, radiusM).length === 0) return 'offRoute';
    return !this.begun || was === 'onLine' || was === 'nearby' ? 'nearby' : 'rejoining';
  }
}
