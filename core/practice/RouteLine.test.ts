import fc from 'fast-check';
import { expect, it } from 'vitest';
import { metresBetween } from '../distance/haversine';
import { waypointsAt } from '../test/routes';
import { RouteLine } from './RouteLine';

const corner = fc.tuple(fc.integer({ min: -900, max: 900 }), fc.integer({ min: -900, max: 900 }));

it('finds the nearest spot that a walk along the whole line finds', () => {
  fc.assert(
    fc.property(fc.array(corner, { minLength: 2, maxLength: 12 }), corner, (corners, place) => {
      const line = new RouteLine(waypointsAt(...corners));
      const position = waypointsAt(place)[0]!;
      let walked = Infinity;
      for (let along = 0; along < line.lengthM + 2; along += 2)
        walked = Math.min(walked, metresBetween(position, line.pointAt(along)));
      const found = Math.min(...line.spotsNear(position, 150).map((spot) => spot.offset));
      expect(Math.abs(Math.min(found, 150) - Math.min(walked, 150))).toBeLessThan(1.1);
    }),
    { seed: 1, numRuns: 200 },
  );
});

it('copes with a waypoint that is given twice', () => {
  const line = new RouteLine(waypointsAt([0, 0], [0, 0], [100, 0], [100, 0]));
  expect(line.lengthM).toBeCloseTo(100, 1);
  expect(line.spotsNear(waypointsAt([50, 10])[0]!, 20)).toEqual([
    { along: expect.closeTo(50, 1), offset: expect.closeTo(10, 1) },
  ]);
});

it('finds each waypoint by its distance, among legs of very unequal length', () => {
  const legM = fc.oneof(fc.integer({ min: 0, max: 3 }), fc.integer({ min: 100, max: 3000 }));
  fc.assert(
    fc.property(fc.array(legM, { minLength: 1, maxLength: 40 }), (legs) => {
      let eastM = 0;
      const points = waypointsAt([0, 0], ...legs.map((m, at) => [(eastM += m), at % 2] as const));
      const line = new RouteLine(points);
      const places = [-Infinity, ...points.map((_, at) => line.alongOfPoint(at)), Infinity];
      const expected = [points[0]!, ...points, points.at(-1)!];
      for (const [at, along] of places.entries())
        expect(metresBetween(line.pointAt(along), expected[at]!)).toBeLessThan(0.001);
    }),
    { seed: 1, numRuns: 100 },
  );
});
