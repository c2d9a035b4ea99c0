import { readFileSync } from 'node:fs';
import type { ExamRoute, Waypoint } from '../model/examRoute';
import { RouteLine } from '../practice/RouteLine';
import { seededRandom } from './drives';
import { sampleRoute, waypointsAt, type Corner } from './routes';

/** Routes on real streets, which the repository does not hold. None without `EXAM_ROUTES_FILE`. */
export function routesFromFile(): ExamRoute[] {
  const path = process.env.EXAM_ROUTES_FILE;
  return path ? (JSON.parse(readFileSync(path, 'utf8')) as ExamRoute[]) : [];
}

/** A loop through a town whose blocks are 70 to 400 m long and not quite square. */
function generatedRoute(seed: number): ExamRoute {
  const random = seededRandom(seed);
  const between = (least: number, most: number) => least + random() * (most - least);
  // Out along a skyline to the north, and home along a street to the south.
  const corners: [number, number][] = [
    [0, 0],
    [0, 500],
  ];
  let [east, north] = [0, 500];
  for (let block = 0; block < 5; block++) {
    corners.push([(east += between(180, 400)), north]);
    north += (north > 500 ? -1 : 1) * between(70, 250);
    corners.push([(east += between(-20, 20)), north]);
  }
  corners.push([(east += 300), north], [east, -300], [0, -300], [0, 0]);
  const named = corners.map(([x, y], at): Corner => {
    const [before, after] = [corners[at - 1], corners[at + 1]];
    if (!before || !after) return [x, y, before ? 'Pull over' : 'Drive off'];
    const cross = (x - before[0]) * (after[1] - y) - (y - before[1]) * (after[0] - x);
    return [x, y, `Turn ${cross > 0 ? 'left' : 'right'} at corner ${at}`];
  });
  return sampleRoute({ id: `generated-${seed}`, waypoints: waypointsAt(...named) });
}

export const generatedRoutes = (count: number): ExamRoute[] =>
  Array.from({ length: count }, (_, seed) => generatedRoute(seed));

/** The left and right turns that a route's instructions name, without roundabouts and forks. */
export function turnsOf(waypoints: readonly Waypoint[]) {
  const line = new RouteLine(waypoints);
  return waypoints.flatMap(({ instruction }, at) => {
    const side = /\b(left|links)\b|\b(right|rechts)\b/i.exec(instruction);
    if (!side || /im kreisverkehr|at the roundabout|(links|rechts) halten|keep/i.test(instruction))
      return [];
    return { along: line.alongOfPoint(at), side: side[1] ? 'left' : 'right' };
  });
}
