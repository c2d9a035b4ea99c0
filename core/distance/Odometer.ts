import type { Fix } from '../model/fix';
import { partsOfPath, type Path } from './legs';
import { emptyWindow, Order, type Window } from './order';
import { lastUsableAt } from './outliers';
import { lengthOf, type StretchKind } from './stretches';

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

/** The trip so far. A figure may step back when a later fix shows what earlier ones were. */
export interface Reading {
  /** What was surely driven. The other two are not part of it. */
  metres: number;
  doubtfulMetres: number;
  onFootMetres: number;
  /** `used` and all of `skipped` add up to the number of fixes added. */
  used: number;
  skipped: Record<SkipReason, number>;
  bridgedGaps: number;
  start: Fix | null;
  /** The latest trusted fix, also while parked. */
  position: Fix | null;
  /** The time of the last fix that proves movement, also on foot. */
  lastMovedAt: number | null;
  lastDrivenAt: number | null;
  /** The time of the latest fix that is good enough to use, moving or not. */
  lastUsableAt: number | null;
}

/** Raise it with every change to the rule, so that no trip is measured half by an older one. */
const STATE_VERSION = 2;

export interface OdometerState {
  version: typeof STATE_VERSION;
  window: Window;
}

/** A deep copy as JSON makes it, without the chain of earlier points. */
const plainCopy = <T>(value: T) =>
  JSON.parse(
    JSON.stringify(value, (key, held: unknown) => (key === 'before' ? undefined : held)),
  ) as T;

/**
 * The distance rule: order, outliers, legs, moves, and here their sum.
 * It takes fixes in order of delivery, at a flat cost each.
 */
export class Odometer {
  private readonly order: Order;

  constructor(state?: OdometerState) {
    this.order = new Order(state ? plainCopy(state.window) : emptyWindow());
  }

  /** Whether a stored state was made by this rule. If not, add the trip's fixes again. */
  static canResume(this: void, state: unknown): state is OdometerState {
    return (state as Partial<OdometerState> | null | undefined)?.version === STATE_VERSION;
  }

  add(fix: Fix): void {
    this.order.add(fix);
  }

  /** Plain JSON that does not grow with the fixes. An odometer made from it reads the same. */
  state(): OdometerState {
    return { version: STATE_VERSION, window: plainCopy(this.order.window) };
  }

  reading(): Reading {
    const { path } = this;
    const { runs, window } = this.order;
    const parts = path ? partsOfPath(path) : [];
    const sum = (kind: StretchKind) =>
      parts.reduce((metres, part) => metres + (part.kind === kind ? lengthOf(part) : 0), 0);
    const { badStart = 0, standing = 0, jitter = 0, bridgedGaps = 0 } = path ?? {};
    const used = path ? path.end.index + 1 : 0;
    const jump = runs.fixes - runs.tooSoon - badStart - used - standing - jitter;
    return {
      metres: sum('driven'),
      doubtfulMetres: sum('doubtful'),
      onFootMetres: sum('onFoot'),
      used,
      skipped: { ...window.refused, badStart, jump, standing, jitter: jitter + runs.tooSoon },
      bridgedGaps,
      start: path?.start ?? null,
      position: path?.last ?? null,
      lastMovedAt: path?.lastMovedAt ?? null,
      lastDrivenAt: parts.findLast(({ kind }) => kind === 'driven')?.to.fix.t ?? null,
      lastUsableAt: lastUsableAt(runs),
    };
  }

  protected get path(): Path | undefined {
    return this.order.runs.trusted?.path;
  }
}
