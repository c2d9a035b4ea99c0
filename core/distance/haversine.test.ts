import { length } from '@turf/length';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Coordinate } from '../model/fields';
import { metresBetween } from './haversine';

const byTurf = (...points: Coordinate[]) => {
  const coordinates = points.map(({ lat, lon }) => [lon, lat]);
  return length(
    { type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } },
    { units: 'meters' },
  );
};
const degrees = (limit: number) =>
  fc.integer({ min: -1e9, max: 1e9 }).map((share) => (share / 1e9) * limit);

test.each([
  ['a degree of latitude', { lat: 47, lon: 15 }, { lat: 48, lon: 15 }, 111_195],
  ['a step across the date line', { lat: 0, lon: 179.9999 }, { lat: 0, lon: -179.9999 }, 22],
  ['opposite ends of the Earth', { lat: 48.2, lon: 16.4 }, { lat: -48.2, lon: -163.6 }, 20_015_114],
  ['no way at all', { lat: 48.2, lon: 16.4 }, { lat: 48.2, lon: 16.4 }, 0],
])('measures %s', (_, a, b, metres) => {
  expect(metresBetween(a, b)).toBeCloseTo(metres, 0);
});

test.each([0.0007, 0.002, 1])(
  'agrees with Turf to 0.01 mm for points up to %f° apart',
  (spread) => {
    fc.assert(
      fc.property(
        degrees(89),
        degrees(179),
        degrees(spread),
        degrees(spread),
        (lat, lon, north, east) => {
          const [a, b] = [
            { lat, lon },
            { lat: lat + north, lon: lon + east },
          ];
          expect(Math.abs(metresBetween(a, b) - byTurf(a, b))).toBeLessThan(1e-5);
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  },
);

test('gives the same figure whatever was measured before', () => {
  const measure = () =>
    metresBetween({ lat: 48.4102, lon: 15.6036 }, { lat: 48.4103, lon: 15.6039 });
  const first = measure();
  for (const lat of [48.4099, 0, -33, NaN]) {
    metresBetween({ lat, lon: 1 }, { lat, lon: 1.0001 });
    expect(measure()).toBe(first);
  }
});
