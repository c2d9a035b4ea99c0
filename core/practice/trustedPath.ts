import { Odometer } from '../distance/Odometer';
import type { Fix } from '../model/fix';

/** The fixes with which a trip's distance grew: no jumps, and no jitter of a waiting car. */
export function trustedPath(fixes: readonly Fix[]): Fix[] {
  const odometer = new Odometer();
  const path: { position: Fix; metres: number }[] = [];
  for (const fix of fixes) {
    odometer.add(fix);
    const { position, metres } = odometer.reading();
    if (!position) continue;
    // A later fix can show that earlier ones were false, and the odometer then steps back.
    while ((path.at(-1)?.metres ?? 0) > metres) path.pop();
    if (metres !== path.at(-1)?.metres) path.push({ position, metres });
  }
  return path.map(({ position }) => position);
}
