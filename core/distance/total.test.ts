import fc from 'fast-check';
import { expect, test } from 'vitest';
import { kmLeft, metresToKm, totalKm, type Countable } from './total';

const saved = (distanceKm: number): Countable => ({ distanceKm, status: 'saved' });

test('thirty trips of 0.1 km make exactly 3 km', () => {
  expect(totalKm(Array.from({ length: 30 }, () => saved(0.1)))).toBe(3);
});

test('a trip that is still being recorded does not count', () => {
  expect(totalKm([saved(42.5), { distanceKm: 7, status: 'recording' }])).toBe(42.5);
});

test('the total is the sum of the printed rows, in any order and carried at any row', () => {
  const logbook = fc
    .array(fc.integer({ min: 0, max: 15_000 }), { maxLength: 300, size: 'max' })
    .chain((tenths) =>
      fc.tuple(fc.shuffledSubarray(tenths, { minLength: tenths.length }), fc.nat(tenths.length)),
    );
  fc.assert(
    fc.property(logbook, ([tenths, cut]) => {
      const trips = tenths.map((value) => saved(value / 10));
      const printedSum = trips.reduce(
        (sum, trip) => sum + BigInt(trip.distanceKm.toFixed(1).replace('.', '')),
        0n,
      );
      const expected = Number(`${printedSum / 10n}.${printedSum % 10n}`);
      expect(totalKm(trips)).toBe(expected);
      expect(totalKm(trips.slice(cut), totalKm(trips.slice(0, cut)))).toBe(expected);
    }),
    { seed: 17 },
  );
});

test.each([
  [0, 0],
  [49.9, 0],
  [50, 0.1],
  [4949.9, 4.9],
  [4950, 5],
  [12_803, 12.8],
])('%d m round to %d km', (metres, km) => {
  expect(metresToKm(metres)).toBe(km);
});

test('the km left are exact and never negative', () => {
  expect(kmLeft(1000, 999.9)).toBe(0.1);
  expect(kmLeft(3000, 3000.1)).toBe(0);
});
