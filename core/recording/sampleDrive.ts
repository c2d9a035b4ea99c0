import { eastScaleAt, METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../distance/haversine';
import type { Fix } from '../model/fix';
import { SECOND } from '../time/units';

const START = { lat: 48.4102, lon: 15.6036 };

/**
 * Seconds, metres per second and degrees turned per second: a town, a red light and a country road,
 * 5,000 m in all.
 */
const LEGS = [
  [40, 10, 0],
  [10, 5, 9],
  [50, 12, 0],
  [20, 0, 0],
  [10, 5, -9],
  [60, 20, 0.6],
  [50, 20, -1.6],
  [10, 10, -6],
  [100, 12, 0.3],
  [40, 10, -1.5],
] as const;

/** A made-up drive on no real road, for trying the recorder without a car. */
export function sampleDrive(): Fix[] {
  let latest: Fix = { ...START, t: 0, accuracyM: 5, speedMs: 0 };
  let heading = 40;
  const fixes = [latest];
  for (const [seconds, speedMs, turn] of LEGS) {
    for (let second = 0; second < seconds; second++) {
      heading += turn;
      const degrees = speedMs / METRES_PER_DEGREE;
      const lat = latest.lat + degrees * Math.cos(heading * RADIANS_PER_DEGREE);
      const lon =
        latest.lon + (degrees * Math.sin(heading * RADIANS_PER_DEGREE)) / eastScaleAt(lat);
      latest = { ...latest, t: latest.t + SECOND, lat, lon, speedMs };
      fixes.push(latest);
    }
  }
  return fixes;
}
