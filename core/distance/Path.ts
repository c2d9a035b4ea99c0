import type { Fix } from '../model/fix';
import { SECOND } from '../time/units';
import { metresBetween } from './haversine';
import {
  MAX_ACCELERATION_MS2,
  MAX_ACCURACY_M,
  MAX_BRIDGED_GAP_MS,
  MAX_DRIFT_M,
  MAX_INTERVAL_MS,
  MIN_INTERVAL_MS,
  MIN_LEG_M,
  MIN_SPEED_MS,
  VISIBLE_GAP_MS,
} from './limits';
import { holdsCourse, swerves, TOP_SPEED_MS } from './motion';

/** How a counted fix hangs on the one before it. `none` adds no distance. */
export type Join = 'driven' | 'bridged' | 'none';

/**
 * Folds the counted fixes into a value, such as a drawn line. It must leave `before` unchanged:
 * when the rule gives fixes up, it goes on from an earlier value.
 */
export type Observer<T> = (before: T | undefined, fix: Fix, join: Join) => T;

/**
 * A standing car is taken to drive once it has rolled one leg's length. A single step supplies only a part of it,
 * and a smaller one without a measured speed, because noise can line up a few positions.
 */
const EVIDENCE_WITH_SPEED = 1 / 2;
const EVIDENCE_WITHOUT_SPEED = 1 / 5;

/** A stray fix changes the pace. Looking for swerves only after such a change spares most fixes the geometry. */
const JOLT_SQUARED = (MAX_ACCELERATION_MS2 / 2) ** 2;

/** Sums the legs along fixes that belong together, leaving out standstill and jitter. */
export class Path<T> {
  metres = 0;
  used = 1;
  standing = 0;
  jitter = 0;
  bridgedGaps = 0;
  last: Fix;
  /** The latest counted fix, at which the next leg begins. */
  anchor: Fix;
  lastMoved: Fix | null = null;
  observed: T | undefined;
  /** The speed of the latest step if the car seemed to roll, else 0. Before the first step, any speed is believable. */
  pace = TOP_SPEED_MS;

  private beforeLast: Fix | null = null;
  /** From 0 for a standing car to 1 or more for a driving one. */
  private evidence = 0;
  private legsToCheck = 0;
  /** The latest leg can be taken back until the next one is known. */
  private legStart: Fix | null = null;
  private observedBeforeLeg: T | undefined = undefined;

  constructor(
    readonly start: Fix,
    /** How many fixes were given up before `start`. */
    readonly givenUp: number,
    private readonly observer: Observer<T> | undefined,
  ) {
    this.last = this.anchor = start;
    this.observed = observer?.(undefined, start, 'none');
  }

  get fixes(): number {
    return this.used + this.standing + this.jitter;
  }

  copy(): Path<T> {
    return Object.assign(new Path<T>(this.start, this.givenUp, undefined), this);
  }

  /**
   * Takes the fix if it plainly continues the path: within a fix's error of the last one, or prompt and in keeping
   * with the car's pace. With `acrossGap`, a possible speed is enough after a silence.
   */
  follow(fix: Fix, acrossGap: boolean): boolean {
    const { last, anchor, pace: paceBefore } = this;
    const ms = fix.t - last.t;
    const step = metresBetween(last, fix);
    const pace = (step * SECOND) / ms;
    if (ms < MIN_INTERVAL_MS || ms > MAX_BRIDGED_GAP_MS || pace > TOP_SPEED_MS) return false;
    if (step > MAX_ACCURACY_M && (ms > MAX_INTERVAL_MS ? !acrossGap : step > MAX_ACCURACY_M + (paceBefore * ms) / SECOND)) return false;

    // Android reports an unknown speed as 0 and iOS as -1.
    const speed = fix.speedMs ?? 0;
    const rolling =
      speed > 0
        ? speed >= MIN_SPEED_MS && pace * 2 >= speed
        : pace >= MIN_SPEED_MS && (this.beforeLast === null || holdsCourse(this.beforeLast, last, fix));
    const jolt = pace - paceBefore;
    if (jolt * jolt > JOLT_SQUARED) this.legsToCheck = 2;
    this.pace = rolling ? pace : 0;
    this.beforeLast = last;
    this.last = fix;

    if (!rolling) this.evidence = 0;
    const driving = rolling && (this.evidence >= 1 || this.gatherEvidence(step, speed > 0));
    const leg = anchor === last ? step : metresBetween(anchor, fix);
    if (leg > (driving ? MIN_LEG_M : MAX_DRIFT_M)) this.count(fix, leg, ms > VISIBLE_GAP_MS);
    else if (driving) this.jitter++;
    else this.standing++;
    return true;
  }

  /** A copy that reaches `fix` by a straight line. `silenceMs` is how long the car's position was unknown. */
  bridgedTo(fix: Fix, silenceMs: number): Path<T> {
    const path = this.resumedAt(fix);
    path.count(fix, metresBetween(this.anchor, fix), silenceMs > VISIBLE_GAP_MS);
    return path;
  }

  /** A copy that goes on at `fix` and does not count the way there. */
  brokenAt(fix: Fix): Path<T> {
    const path = this.resumedAt(fix);
    path.anchor = fix;
    path.legStart = null;
    path.used++;
    path.observed = this.observer?.(this.observed, fix, 'none');
    return path;
  }

  private resumedAt(fix: Fix): Path<T> {
    const path = this.copy();
    path.last = fix;
    path.beforeLast = null;
    path.pace = TOP_SPEED_MS;
    path.evidence = 0;
    path.legsToCheck = 2;
    return path;
  }

  private gatherEvidence(step: number, hasSpeed: boolean): boolean {
    this.evidence += Math.min(1, (2 * step) / MIN_LEG_M) * (hasSpeed ? EVIDENCE_WITH_SPEED : EVIDENCE_WITHOUT_SPEED);
    return this.evidence >= 1;
  }

  private count(fix: Fix, leg: number, bridged: boolean): void {
    const { legStart, anchor, observer } = this;
    if (this.legsToCheck > 0 && legStart !== null && !bridged && swerves(legStart, anchor, fix)) {
      this.metres = Math.max(0, this.metres - metresBetween(legStart, anchor)) + metresBetween(legStart, fix);
      this.jitter++;
    } else {
      this.metres += leg;
      this.used++;
      this.legStart = bridged ? null : anchor;
      this.observedBeforeLeg = this.observed;
      if (bridged) this.bridgedGaps++;
      if (this.legsToCheck > 0) this.legsToCheck--;
    }
    this.anchor = this.lastMoved = fix;
    if (observer) this.observed = observer(this.observedBeforeLeg, fix, bridged ? 'bridged' : 'driven');
  }
}
