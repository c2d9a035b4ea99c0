import type { Fix } from '../model/fix';
import { MINUTE, SECOND } from '../time/units';
import { metresBetween } from './haversine';

export const MAX_BRIDGED_GAP_MS = 30 * MINUTE;
export const SKIP_REASONS = ['invalid', 'inaccurate', 'outOfOrder', 'tooFast', 'tooClose'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export interface Reading {
  metres: number;
  used: number;
  skipped: Record<SkipReason, number>;
  bridgedGaps: number;
  start: Fix | null;
  position: Fix | null;
  lastMovedAt: number | null;
  lastUsableAt: number | null;
}

export class Odometer {
  private readonly state: Reading = {
    metres: 0,
    used: 0,
    skipped: { invalid: 0, inaccurate: 0, outOfOrder: 0, tooFast: 0, tooClose: 0 },
    bridgedGaps: 0,
    start: null,
    position: null,
    lastMovedAt: null,
    lastUsableAt: null,
  };
  private counted: Fix | null = null;

  constructor(private readonly observer?: (fix: Fix) => void) {}

  add(fix: Fix): void {
    const reason = this.follow(fix);
    if (reason) {
      this.state.skipped[reason]++;
      return;
    }
    this.state.used++;
    this.counted = fix;
    this.observer?.(fix);
  }

  reading(): Reading {
    return { ...this.state, skipped: { ...this.state.skipped } };
  }

  private follow(fix: Fix): SkipReason | null {
    const { state, counted } = this;
    if (!Number.isFinite(fix.t + fix.lat + fix.lon) || (fix.lat === 0 && fix.lon === 0) || (fix.accuracyM ?? 0) < 0) return 'invalid';
    if ((fix.accuracyM ?? 0) > 30) return 'inaccurate';
    const previous = state.position;
    if (previous && fix.t <= previous.t) return 'outOfOrder';
    if (previous && metresBetween(previous, fix) > (60 * (fix.t - previous.t)) / SECOND) return 'tooFast';
    state.start ??= fix;
    state.position = fix;
    state.lastUsableAt = fix.t;
    if (!previous || !counted || fix.t - previous.t > MAX_BRIDGED_GAP_MS) return null;
    const step = metresBetween(counted, fix);
    if (step < 20) return 'tooClose';
    if (fix.t - previous.t > MINUTE) state.bridgedGaps++;
    state.metres += step;
    state.lastMovedAt = fix.t;
    return null;
  }
}
