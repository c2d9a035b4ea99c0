import type { Fix } from '../model/fix';
import { SECOND } from '../time/units';
import { metresBetween } from './haversine';
import {
  CAR_LENGTH_M,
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
import { holdsCourse, measuredSpeed, swerves, TOP_SPEED_MS } from './motion';

/** How a counted fix hangs on the one before it. `none` adds no distance. */
export type Join = 'driven' | 'bridged' | 'none';

/**
 * Folds the counted fixes into a value, such as a drawn line. It must leave `before` unchanged:
 * when the rule gives fixes up, it goes on from an earlier value.
 */
export type Observer<T> = (before: T | undefined, fix: Fix, join: Join) => T;

/**
 * A standing car is taken to drive once it has rolled so many car lengths, of which one step supplies one at most.
 * Without a measured speed it takes more, because noise can line up a few positions.
 */
const LENGTHS_WITH_SPEED = 2;
const LENGTHS_WITHOUT_SPEED = 5;

/** Drift is never this fast and even at once. */
const STEADY_SPEED_MS = 4;

/** A stray fix changes the pace. Looking for swerves only after such a change spares most fixes the geometry. */
const JOLT_SQUARED = (MAX_ACCELERATION_MS2 / 2) ** 2;

/** An accuracy holds for two fixes out of three; twice as much holds for nearly all. */
const driftBetween = (a: Fix, b: Fix) =>
  Math.max(MAX_DRIFT_M, 2 * ((a.accuracyM || 0) + (b.accuracyM || 0)));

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

  private driving = false;
  /** Driving, with the last fix counted and no swerve to look for. */
  private cruising = false;
  /** The speed of the latest step if the car seemed to roll, else 0. Before the first step, any speed is believable. */
  private pace = TOP_SPEED_MS;
  private beforeLast: Fix | null = null;
  /** From 0 for a standing car to 1 or more for a driving one. */
  private evidence = 0;
  /** While the last fix is not the anchor: at least the distance between them. */
  private openLeg = 0;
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

  get isUnderWay(): boolean {
    return this.driving || this.lastMoved === this.last;
  }

  copy(): Path<T> {
    return Object.assign(new Path<T>(this.start, this.givenUp, undefined), this);
  }

  /**
   * Takes the fix if it plainly continues the path: within a fix's error of the last one, or prompt and in keeping
   * with the car's pace. With `acrossGap`, a possible speed is enough after a silence.
   */
  follow(fix: Fix, acrossGap: boolean): boolean {
    const last = this.last;
    const ms = fix.t - last.t;
    const step = metresBetween(last, fix);
    const pace = (step * SECOND) / ms;
    // Written so that NaN fails.
    if (!(ms >= MIN_INTERVAL_MS && pace <= TOP_SPEED_MS)) return false;

    const jolt = pace - this.pace;
    const isSmooth = jolt * jolt <= JOLT_SQUARED;
    if (!(isSmooth && this.cruising && step > MIN_LEG_M && ms <= MAX_INTERVAL_MS))
      return this.examine(fix, step, isSmooth, acrossGap);

    // Most steps are of a car that keeps its pace. Each is a leg, and needs no further look.
    this.pace = pace;
    this.metres += step;
    this.used++;
    this.legStart = this.beforeLast = last;
    this.last = this.anchor = this.lastMoved = fix;
    if (this.observer)
      this.observed = this.observer((this.observedBeforeLeg = this.observed), fix, 'driven');
    return true;
  }

  /** A copy that reaches `fix` by a straight line. `silenceMs` is how long the car's position was unknown. */
  bridgedTo(fix: Fix, silenceMs: number): Path<T> {
    const path = this.resumedAt(fix);
    path.driving = this.isUnderWay;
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
    path.driving = path.cruising = false;
    path.legsToCheck = 2;
    return path;
  }

  private examine(fix: Fix, step: number, isSmooth: boolean, acrossGap: boolean): boolean {
    const { last } = this;
    const ms = fix.t - last.t;
    const pace = (step * SECOND) / ms;
    if (isSmooth && this.driving && pace >= STEADY_SPEED_MS && ms <= MAX_INTERVAL_MS)
      this.pace = pace;
    else if (this.admits(step, ms, acrossGap)) this.weigh(fix, step, ms);
    else return false;
    if (!isSmooth) this.legsToCheck = 2;
    this.beforeLast = last;
    this.last = fix;

    const shortest = this.driving ? MIN_LEG_M : driftBetween(this.anchor, fix);
    const leg = this.anchor === last ? step : this.legTo(fix, step, shortest);
    if (leg > shortest) this.count(fix, leg, ms > VISIBLE_GAP_MS);
    else if (this.driving) this.jitter++;
    else this.standing++;
    this.openLeg = leg;
    this.cruising = this.driving && this.anchor === fix && this.legsToCheck === 0;
    return true;
  }

  private admits(step: number, ms: number, acrossGap: boolean): boolean {
    if (ms > MAX_INTERVAL_MS)
      return ms <= MAX_BRIDGED_GAP_MS && (acrossGap || step <= MAX_ACCURACY_M);
    return step <= MAX_ACCURACY_M + (this.pace * ms) / SECOND;
  }

  /** Decides whether the car is driving or its position is only wandering. */
  private weigh(fix: Fix, step: number, ms: number): void {
    const pace = (step * SECOND) / ms;
    const speed = measuredSpeed(fix);
    let rolls = pace >= MIN_SPEED_MS;
    // Over a long step a driving car may have turned or pulled up, so only its pace tells.
    if (!this.driving || ms <= MAX_INTERVAL_MS) {
      if (speed > 0) rolls = speed >= MIN_SPEED_MS && pace * 2 >= speed;
      else if (rolls && this.beforeLast) rolls = holdsCourse(this.beforeLast, this.last, fix);
    }
    this.pace = rolls ? pace : 0;
    if (!rolls) this.evidence = 0;
    else
      this.evidence +=
        Math.min(1, step / CAR_LENGTH_M) / (speed > 0 ? LENGTHS_WITH_SPEED : LENGTHS_WITHOUT_SPEED);
    this.driving = rolls && (this.driving || this.evidence >= 1);
  }

  /** The steps since the anchor are an upper bound, so a leg that is too short mostly needs no measuring. */
  private legTo(fix: Fix, step: number, shortest: number): number {
    const atMost = this.openLeg + step;
    return atMost > shortest ? metresBetween(this.anchor, fix) : atMost;
  }

  private count(fix: Fix, leg: number, bridged: boolean): void {
    if (this.legsToCheck > 0 && !bridged && this.straightenTo(fix)) this.jitter++;
    else {
      this.metres += leg;
      this.used++;
      this.legStart = bridged ? null : this.anchor;
      this.observedBeforeLeg = this.observed;
      if (bridged) this.bridgedGaps++;
    }
    this.anchor = this.lastMoved = fix;
    if (this.observer)
      this.observed = this.observer(this.observedBeforeLeg, fix, bridged ? 'bridged' : 'driven');
  }

  /** If no car can have passed through the anchor, the latest leg is taken back and drawn straight to `fix`. */
  private straightenTo(fix: Fix): boolean {
    const { legStart, anchor } = this;
    if (legStart === null || !swerves(legStart, anchor, fix)) {
      this.legsToCheck--;
      return false;
    }
    this.metres =
      Math.max(0, this.metres - metresBetween(legStart, anchor)) + metresBetween(legStart, fix);
    return true;
  }
}
