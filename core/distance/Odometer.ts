import type { Fix } from '../model/fix';
import { MAX_ACCURACY_M, MAX_BRIDGED_GAP_MS, MAX_INTERVAL_MS } from './limits';
import type { Observer } from './Path';
import { Referee } from './Referee';

export { MAX_BRIDGED_GAP_MS };

export const SKIP_REASONS = ['invalid', 'inaccurate', 'repeated', 'outOfOrder', 'badStart', 'jump', 'standing', 'jitter'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** The trip as it stands. A later fix can show that earlier ones were false, so any figure may step back. */
export interface Reading {
  metres: number;
  /** `used` and all of `skipped` add up to the number of fixes added. */
  used: number;
  skipped: Record<SkipReason, number>;
  bridgedGaps: number;
  start: Fix | null;
  /** The latest trusted fix, also while parked. */
  position: Fix | null;
  /** The time of the last fix that proves movement. */
  lastMovedAt: number | null;
  /** The time of the latest fix that is good enough to use, moving or not. */
  lastUsableAt: number | null;
}

/** A late fix still finds its place among this many newer ones, and at times among twice as many. */
export const REORDER_WINDOW = 128;
/** So few fixes ahead of the others have a wrong time; they are no batch that came early. */
const MAX_MISDATED = 5;
const LATEST_TIME = Number.MAX_SAFE_INTEGER;

/** The distance rule. It takes fixes in order of delivery, at a bounded cost each. */
export class Odometer<T = never> {
  private readonly refused = { invalid: 0, inaccurate: 0, repeated: 0, outOfOrder: 0 };
  private referee: Referee<T>;
  /** The latest fixes in order of time, and the referee as it was before the first of them and before the middle one. */
  private recent: Fix[] = [];
  private beforeRecent: Referee<T>;
  private beforeMiddle: Referee<T>;
  private settledUntil = -Infinity;
  private newest = -Infinity;

  constructor(observer?: Observer<T>) {
    this.referee = new Referee(observer);
    this.beforeRecent = this.beforeMiddle = this.referee.copy();
  }

  add(fix: Fix): void {
    const { t, lat, lon } = fix;
    const accuracy = fix.accuracyM ?? 0;
    // Written so that NaN fails.
    const valid = t >= 0 && t <= LATEST_TIME && lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180 && (lat !== 0 || lon !== 0);
    if (!valid || accuracy < 0) this.refused.invalid++;
    else if (accuracy > MAX_ACCURACY_M) this.refused.inaccurate++;
    else if (t > this.newest) this.append(fix);
    else this.insert(fix);
  }

  reading(): Reading {
    const { path, taken, thinned, lastUsableAt } = this.referee;
    const { metres = 0, used = 0, standing = 0, jitter = 0, givenUp = 0, bridgedGaps = 0 } = path ?? {};
    const jump = taken - thinned - givenUp - used - standing - jitter;
    return {
      metres,
      used,
      skipped: { ...this.refused, badStart: givenUp, jump, standing, jitter: jitter + thinned },
      bridgedGaps,
      start: path?.start ?? null,
      position: path?.last ?? null,
      lastMovedAt: path?.lastMoved?.t ?? null,
      lastUsableAt,
    };
  }

  /** What the observer has made of the fixes that count at present. */
  observed(): T | undefined {
    return this.referee.path?.observed;
  }

  private append(fix: Fix): void {
    this.newest = fix.t;
    this.referee.add(fix);
    if (this.recent.push(fix) % REORDER_WINDOW === 0) this.advanceWindow();
  }

  private advanceWindow(): void {
    const settled = this.recent.splice(0, this.recent.length - REORDER_WINDOW).at(-1);
    if (settled) {
      this.settledUntil = settled.t;
      this.beforeRecent = this.beforeMiddle;
    }
    this.beforeMiddle = this.referee.copy();
  }

  /** Puts a late fix in its place and goes over the recent ones again. */
  private insert(fix: Fix): void {
    const index = this.recent.findLastIndex(({ t }) => t < fix.t) + 1;
    const lead = (this.recent[index]?.t ?? Infinity) - fix.t;
    if (lead === 0 || fix.t <= this.settledUntil) {
      this.refused[lead === 0 ? 'repeated' : 'outOfOrder']++;
      return;
    }
    const earlier = this.recent.slice(0, index);
    const later = this.recent.slice(index);
    const misdated = later.length <= MAX_MISDATED ? lead > MAX_INTERVAL_MS : lead > MAX_BRIDGED_GAP_MS && index > 0;
    if (misdated) this.refused.outOfOrder += later.length;

    this.referee = this.beforeRecent.copy();
    this.recent = [];
    for (const next of [...earlier, fix, ...(misdated ? [] : later)]) this.append(next);
  }
}
