import type { Fix } from '../model/fix';
import { MINUTE } from '../time/units';
import { metresBetween } from './haversine';
import { MAX_ACCURACY_M, MAX_BRIDGED_GAP_MS, MAX_INTERVAL_MS } from './limits';
import type { Observer } from './Path';
import { Referee } from './Referee';

export const SKIP_REASONS = [
  'invalid',
  'inaccurate',
  'repeated',
  'outOfOrder',
  'badStart',
  'jump',
  'standing',
  'jitter',
] as const;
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
const SMALLEST_BATCH = 6;
const LONGEST_DELAY_MS = 2 * MINUTE;

/** 0,0 is what a receiver reports before it knows where it is. */
const isValid = ({ t, lat, lon, accuracyM }: Fix) =>
  Number.isFinite(t) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 180 &&
  (lat !== 0 || lon !== 0) &&
  !((accuracyM ?? 0) < 0);

/** Whether fixes that were delivered before `fix` but are stamped after it have a wrong time, and are no batch that came early. */
function areMisdated(
  later: Fix[],
  fix: Fix,
  previous: Fix | undefined,
  fixesBefore: number,
): boolean {
  const [first = fix, last = fix] = [later[0], later.at(-1)];
  const lead = first.t - fix.t;
  if (later.length < SMALLEST_BATCH) return lead > MAX_INTERVAL_MS;
  if (!previous || later.length > fixesBefore) return false;
  // A delayed fix goes on from the one stamped before it; after a wrong clock it goes on from the one delivered before it.
  return (
    lead > MAX_BRIDGED_GAP_MS ||
    (lead > LONGEST_DELAY_MS && metresBetween(last, fix) < metresBetween(previous, fix))
  );
}

/** The distance rule. It takes fixes in order of delivery, at a bounded cost each. */
export class Odometer<T = never> {
  private readonly refused = { invalid: 0, inaccurate: 0, repeated: 0, outOfOrder: 0 };
  private referee: Referee<T>;
  /** The latest fixes in order of time, and the referee as it was before the first of them and before the middle one. */
  private recent: Fix[] = [];
  private beforeRecent: Referee<T>;
  private beforeMiddle: Referee<T>;
  /** The latest fixes that were dropped for their time, so that a repeat does not bring them back. */
  private misdated: Fix[] = [];
  /** How many fixes have left `recent`, and the time of the last. */
  private settled = 0;
  private settledUntil = -Infinity;

  constructor(observer?: Observer<T>) {
    this.referee = new Referee(observer);
    this.beforeRecent = this.beforeMiddle = this.referee.copy();
  }

  add(fix: Fix): void {
    const accuracy = fix.accuracyM ?? 0;
    // Nearly every fix just continues the path, which also shows it to be valid and in order.
    if (
      accuracy >= 0 &&
      accuracy <= MAX_ACCURACY_M &&
      this.referee.uncontested?.follow(fix, false)
    ) {
      if (this.recent.push(fix) % REORDER_WINDOW === 0) this.advanceWindow();
    } else if (!isValid(fix)) this.refused.invalid++;
    else if (accuracy > MAX_ACCURACY_M) this.refused.inaccurate++;
    else if (this.misdated.some(({ t, lat }) => t === fix.t && lat === fix.lat))
      this.refused.repeated++;
    else if (fix.t > (this.recent.at(-1)?.t ?? -Infinity)) this.append(fix);
    else this.insert(fix);
  }

  reading(): Reading {
    const { path, thinned, lastUsableAt } = this.referee;
    const {
      metres = 0,
      used = 0,
      standing = 0,
      jitter = 0,
      givenUp = 0,
      bridgedGaps = 0,
    } = path ?? {};
    const jump = this.settled + this.recent.length - thinned - givenUp - used - standing - jitter;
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
    this.referee.add(fix, this.settled + this.recent.length);
    if (this.recent.push(fix) % REORDER_WINDOW === 0) this.advanceWindow();
  }

  private advanceWindow(): void {
    const dropped = this.recent.splice(0, this.recent.length - REORDER_WINDOW).at(-1);
    if (dropped) {
      this.settled += REORDER_WINDOW;
      this.settledUntil = dropped.t;
      this.beforeRecent = this.beforeMiddle;
    }
    this.beforeMiddle = this.referee.copy();
  }

  /** Puts a late fix in its place and goes over the recent ones again. */
  private insert(fix: Fix): void {
    const index = this.recent.findLastIndex(({ t }) => t < fix.t) + 1;
    const isRepeated = this.recent[index]?.t === fix.t;
    if (isRepeated || fix.t <= this.settledUntil) {
      this.refused[isRepeated ? 'repeated' : 'outOfOrder']++;
      return;
    }
    const earlier = this.recent.slice(0, index);
    const later = this.recent.slice(index);
    if (areMisdated(later, fix, earlier.at(-1), this.settled + index)) {
      this.refused.outOfOrder += later.length;
      this.misdated = [...this.misdated, ...later.splice(0)].slice(-REORDER_WINDOW);
    }
    this.referee = this.beforeRecent.copy();
    this.recent = [];
    for (const next of [...earlier, fix, ...later]) this.append(next);
  }
}
