import { describe, expect, it } from 'vitest';
import { metresBetween } from '../distance/haversine';
import { trackOf } from '../distance/Track';
import { OWN_ROUTE_LIMITS } from '../model/ownRoute';
import type { Fix } from '../model/fix';
import { driveAlong } from '../practice/driveAlong';
import { RouteGuide } from '../practice/RouteGuide';
import { repeated, shifted, simulateDrive } from '../test/drives';
import { sampleRoute, waypointsAt } from '../test/routes';
import {
  generatedRoutes,
  proposalFrom,
  routesFromFile,
  scoreProposals,
  townDrive,
} from '../test/routeSets';
import { seededRuns } from '../test/seededRuns';
import { drivenLine } from './proposeRoute';
import { waypointsOf } from './routeDraft';

const LOOP = sampleRoute().waypoints;
const instructionsOf = (fixes: readonly Fix[]) =>
  proposalFrom(fixes).cues.map((cue) => cue.instruction);

it('proposes an instruction at each end and at each turn', () => {
  const corners = waypointsAt([0, 0], [400, 0], [400, 300], [800, 300], [800, 305], [500, 305]);
  expect(proposalFrom(townDrive(corners, 0.5, 1)).cues).toEqual([
    { instruction: 'start', along: 0 },
    { instruction: 'left', along: expect.closeTo(400, -1.5) },
    { instruction: 'right', along: expect.closeTo(700, -1.5) },
    // Turning round, the car stops short of the tip.
    { instruction: 'round', along: expect.closeTo(1085, -1.5) },
    { instruction: 'finish', along: expect.closeTo(1375, -1.5) },
  ]);
});

it('finds no turn in a long bend, a wait at the lights or a jump of the GPS', () => {
  const legs = [
    [60, 14],
    [90, 0],
    [40, 14, 3],
    [60, 14],
  ] as const;
  const { fixes } = simulateDrive(legs, { noiseM: 4 });
  const jumpy = fixes.map((fix, at) => (at % 40 === 25 ? shifted(fix, 300, 0) : fix));
  expect(instructionsOf(jumpy)).toEqual(['start', 'finish']);
});

it('keeps nothing of what lies outside the chosen part', () => {
  const waypoints = waypointsOf(proposalFrom(driveAlong(LOOP), { fromM: 1000, toM: 2000 }));
  expect(waypoints.flatMap((point) => point.instruction || [])).toEqual([
    'start',
    'left',
    'finish',
  ]);
  expect(metresBetween(waypoints[0]!, waypointsAt([900, 100])[0]!)).toBeLessThan(15);
  expect(Object.keys(waypoints[0]!)).toEqual(['lat', 'lon', 'instruction']);
});

it('leaves out what the trip did not count, such as the walk from the front door', () => {
  const { fixes } = simulateDrive([
    [240, 1.3],
    [30, 0],
    [150, 12],
    [30, 0],
    [240, 1.3],
  ]);
  const driven = trackOf(fixes)
    .stretches()
    .filter(({ kind }) => kind === 'driven');
  const line = drivenLine(fixes, driven)!;
  expect(line.lengthM).toBeCloseTo(1800, -2);
  expect(metresBetween(fixes[0]!, line.pointAt(0))).toBeGreaterThan(280);
});

it('has no line for a trip that never moved', () => {
  expect(drivenLine([])).toBeNull();
  expect(drivenLine(simulateDrive([[120, 0]]).fixes)).toBeNull();
});

it('stays within the limits of a route on 58 km of hairpins', () => {
  const bends = repeated(360, [
    [10, 8, 16],
    [10, 8, -16],
  ]);
  const waypoints = waypointsOf(proposalFrom(simulateDrive(bends, { noiseM: 2 }).fixes));
  expect(waypoints.length).toBeLessThanOrEqual(OWN_ROUTE_LIMITS.waypoints);
  expect(waypoints.filter((point) => point.instruction).length).toBe(OWN_ROUTE_LIMITS.instructions);
});

describe.each([...generatedRoutes(3), ...routesFromFile()])('$id with noisy fixes', (route) => {
  it.each([2, 5])('gets nine in ten of its turns with the right side, at %i m', (noiseM) => {
    const { turns, found, invented, drives } = scoreProposals(route, noiseM, seededRuns(10, 100));
    expect(found / turns).toBeGreaterThanOrEqual(0.9);
    expect(invented / drives).toBeLessThan(2);
  });

  it('becomes a route that guides a second drive through every instruction', () => {
    const waypoints = waypointsOf(proposalFrom(townDrive(route.waypoints, 4, 1)));
    const guide = new RouteGuide(waypoints);
    const shown = new Set<number>();
    for (const fix of townDrive(route.waypoints, 4, 2)) {
      const guidance = guide.guidance();
      if (guidance.state === 'guiding') shown.add(guidance.next.along);
      else expect(guidance.state).toBe('finished');
      guide.add(fix);
    }
    expect(guide.guidance().state).toBe('finished');
    expect(shown.size).toBe(waypoints.filter((point) => point.instruction).length);
  });
});
