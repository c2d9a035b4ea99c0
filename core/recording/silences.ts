/** What a time without fixes may hide from the recorder. */
import { metresBetween } from '../distance/haversine';
import {
  MAX_QUEUE_HALT_MS,
  MAX_WALKING_SPEED_MS,
  MIN_DOUBT_M,
  VISIBLE_GAP_MS,
} from '../distance/limits';
import type { Reading } from '../distance/Odometer';
import type { Fix } from '../model/fix';
import { SECOND } from '../time/units';
import { RECORDING_RULES as RULES } from './recording';

/**
 * Whether Stop was tapped before the phone had found its position again, as just after unlocking
 * it. The way to `found` was then driven before Stop.
 */
export const hidesArrival = (lastSeen: Fix, stopAt: number, found: Fix): boolean =>
  stopAt - lastSeen.t > VISIBLE_GAP_MS &&
  found.t > stopAt &&
  found.t - stopAt <= RULES.findsPositionWithinMs &&
  metresBetween(lastSeen, found) >=
    Math.max(MIN_DOUBT_M, (MAX_WALKING_SPEED_MS * (found.t - lastSeen.t)) / SECOND);

/** Whether the phone has moved in a silence that no tunnel explains: too long, or begun parked. */
export function mayHideOtherDriver(
  { position, lastDrivenAt }: Reading,
  silenceMs: number,
  next: Fix,
): boolean {
  if (!position || metresBetween(position, next) < MIN_DOUBT_M) return false;
  const wasParked = lastDrivenAt !== null && position.t - lastDrivenAt > MAX_QUEUE_HALT_MS;
  return wasParked || silenceMs > RULES.longestTunnelMs;
}
