import { describe, expect, it } from 'vitest';
import type { Coordinate } from '../model/fields';
import { RouteLine } from '../practice/RouteLine';
import { sampleRoute, waypointsAt } from '../test/routes';
import { generatedRoutes, routesFromFile, townDrive } from '../test/routeSets';
import { seededRuns } from '../test/seededRuns';
import { followsRoute } from './followsRoute';
import { drivenLine } from './proposeRoute';

const LOOP = sampleRoute().waypoints;
const recorded = (path: readonly Coordinate[], seed: number) =>
  drivenLine(townDrive(path, 5, seed))!.between();

it.each<[string, boolean, Coordinate[]]>([
  ['from home and back', true, waypointsAt([0, -400], [0, 0]).concat(LOOP, waypointsAt([-300, 0]))],
  ['a trip of which it is a small part', false, waypointsAt([-2000, 0]).concat(LOOP)],
  ['only half of it', false, LOOP.slice(0, 3)],
  ['a short cut', false, waypointsAt([0, 0], [750, 0], [750, 600], [0, 600], [0, 0])],
  [
    'a block added on the way',
    false,
    waypointsAt([0, 0], [900, 0], [900, 200], [1000, 200], [1000, 300], [900, 300]).concat(
      LOOP.slice(2),
    ),
  ],
  ['another last part', false, LOOP.slice(0, 5).concat(waypointsAt([-600, 600]))],
])('%s: %s', (_, follows, path) => {
  expect(followsRoute(recorded(path, 1), LOOP)).toBe(follows);
});

it('is followed by a drive that begins later and ends later, but not one that forks off', () => {
  const road = new RouteLine(waypointsAt([0, 0], [2000, 0], [2000, 2000]));
  const known = road.between(0, 3500);
  expect(followsRoute(recorded(road.between(500), 1), known)).toBe(true);
  const forksOff = [...road.between(500, 3000), ...waypointsAt([2500, 1000])];
  expect(followsRoute(recorded(forksOff, 1), known)).toBe(false);
  const joinsFromAside = [...waypointsAt([500, 500]), ...road.between(500, 3500)];
  expect(followsRoute(recorded(joinsFromAside, 1), known)).toBe(false);
});

it('tells the same streets in another order apart', () => {
  const petals = [
    waypointsAt([0, 0], [400, 0], [400, 400]),
    waypointsAt([0, 0], [-100, 400], [-500, 300]),
    waypointsAt([0, 0], [-400, -300], [0, -500]),
  ];
  const inOrder = (...order: number[]) => [...order.flatMap((at) => petals[at]!), petals[0]![0]!];
  expect(followsRoute(inOrder(1, 2, 0), inOrder(0, 1, 2))).toBe(true);
  expect(followsRoute(inOrder(0, 2, 1), inOrder(0, 1, 2))).toBe(false);
});

const routes = [...generatedRoutes(3), ...routesFromFile()];

describe.each(routes)('$id', ({ id, waypoints }) => {
  const line = new RouteLine(waypoints);

  it('is followed by another noisy drive: whole, with both ends cut, or begun elsewhere', () => {
    const paths = [
      waypoints,
      line.between(400, line.lengthM - 400),
      [...line.between(1500), ...line.between(0, 1500)],
    ];
    for (let seed = 0; seed < seededRuns(3, 30); seed++) {
      for (const known of [waypoints, recorded(waypoints, 1000 + seed)])
        for (const path of paths) expect(followsRoute(recorded(path, seed), known)).toBe(true);
    }
  });

  it('is followed neither backwards nor by another loop through its streets', () => {
    const others = routes.filter((other) => other.id !== id).map((other) => other.waypoints);
    for (const path of [[...waypoints].reverse(), ...others])
      expect(followsRoute(recorded(path, 1), waypoints)).toBe(false);
  });
});
