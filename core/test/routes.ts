import type { ExamRoute, Waypoint } from '../model/examRoute';
import type { Fix } from '../model/fix';
import { KREMS, seededRandom, shifted } from './drives';

/** Metres east and north of a fixed origin, and what to do there. */
export type Corner = readonly [eastM: number, northM: number, instruction?: string];

export const waypointsAt = (...corners: Corner[]): Waypoint[] =>
  corners.map(([eastM, northM, instruction = '']) => ({
    ...shifted(KREMS, northM, eastM),
    instruction,
  }));

/** A rectangle of 3.0 km that ends where it starts. */
export const sampleRoute = (changes: Partial<ExamRoute> = {}): ExamRoute => ({
  id: 'test-loop',
  regionName: 'Krems an der Donau',
  name: 'Test loop',
  lengthKm: 3,
  reportedCount: 4,
  waypoints: waypointsAt(
    [0, 0, 'Drive off'],
    [900, 0, 'First left'],
    [900, 600, 'Second left'],
    [450, 600],
    [0, 600, 'Third left'],
    [0, 0, 'Pull over'],
  ),
  ...changes,
});

/** Each fix lands anywhere up to `noiseM` east or west, and as far north or south. */
export function scattered(fixes: readonly Fix[], noiseM: number, seed: number): Fix[] {
  const random = seededRandom(seed);
  return fixes.map((fix) => shifted(fix, noiseM * (2 * random() - 1), noiseM * (2 * random() - 1)));
}
