/** What a car can and cannot do between fixes. */
import type { Fix } from '../model/fix';
import { SECOND } from '../time/units';
import { METRES_PER_DEGREE, metresBetween, RADIANS_PER_DEGREE } from './haversine';
import { MAX_ACCELERATION_MS2, MAX_BRIDGED_GAP_MS, MAX_SPEED_MS } from './limits';

/** With an allowance for rounding, so that exactly the top speed passes. */
export const TOP_SPEED_MS = MAX_SPEED_MS + 0.001;

/** 0 if it is unknown, which Android reports as 0 and iOS as -1. */
export const measuredSpeed = ({ speedMs }: Fix): number =>
  speedMs !== null && speedMs > 0 && speedMs < Infinity ? speedMs : 0;

export const isPossible = (metres: number, ms: number): boolean =>
  metres * SECOND <= TOP_SPEED_MS * ms;

/** Whether a car can have driven from one fix to the other in a time that may be bridged. */
export function canReach(from: Fix, to: Fix): boolean {
  const ms = to.t - from.t;
  return ms <= MAX_BRIDGED_GAP_MS && isPossible(metresBetween(from, to), ms);
}

/** In metres a second. Flat geometry serves for directions; each counted length is a haversine. */
function velocity(from: Fix, to: Fix): { north: number; east: number } {
  const scale = (METRES_PER_DEGREE * SECOND) / (to.t - from.t);
  return {
    north: (to.lat - from.lat) * scale,
    east: (to.lon - from.lon) * scale * Math.cos(to.lat * RADIANS_PER_DEGREE),
  };
}

/** Whether the course changes by less than 60° at `via`, as a car's does from second to second. */
export function holdsCourse(from: Fix, via: Fix, to: Fix): boolean {
  const a = velocity(from, via);
  const b = velocity(via, to);
  return (
    2 * (a.north * b.north + a.east * b.east) >
    Math.hypot(a.north, a.east) * Math.hypot(b.north, b.east)
  );
}

/** Whether passing through `via` takes more acceleration than a car has. */
export function swerves(from: Fix, via: Fix, to: Fix): boolean {
  const a = velocity(from, via);
  const b = velocity(via, to);
  return (
    Math.hypot(b.north - a.north, b.east - a.east) >
    (MAX_ACCELERATION_MS2 * (to.t - from.t)) / SECOND / 2
  );
}
