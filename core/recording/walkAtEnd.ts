import { Odometer } from '../distance/Odometer';
import type { Fix } from '../model/fix';
import { SECOND } from '../time/units';

/** Faster than anyone walks. */
const DRIVING_SPEED_MS = 3;
/** Long enough for a position's error not to look like speed. */
const STRETCH_MS = 20 * SECOND;
/** Less is parking, and does not show in the km. */
const LONGEST_PARKING_M = 100;

/** When the driving ended, if the trip goes on from there at walking pace, as it does when the phone leaves the car unstopped. */
export function walkAtEnd(fixes: readonly Fix[]): number | null {
  const odometer = new Odometer();
  let mark: { t: number; metres: number } | undefined;
  let drove: typeof mark;
  for (const fix of fixes) {
    odometer.add(fix);
    const { metres, position } = odometer.reading();
    if (!position || (mark && position.t - mark.t < STRETCH_MS)) continue;
    const next = { t: position.t, metres };
    if (mark && ((metres - mark.metres) * SECOND) / (next.t - mark.t) >= DRIVING_SPEED_MS)
      drove = next;
    mark = next;
  }
  return drove && odometer.reading().metres - drove.metres > LONGEST_PARKING_M ? drove.t : null;
}
