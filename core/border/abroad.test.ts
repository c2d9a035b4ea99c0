import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { metresBetween } from '../distance/haversine';
import type { Coordinate } from '../model/fields';
import { isAbroad, kmAbroad } from './abroad';

const at = (lat: number, lon: number): Coordinate => ({ lat, lon });
const SALZBURG = at(47.799, 13.044);
const FREILASSING = at(47.841, 12.981);
const MUNICH = at(48.137, 11.575);
const ROSENHEIM = at(47.856, 12.123);

const kmOf = (points: Coordinate[]) =>
  Math.round(points.reduce((sum, to, i) => sum + metresBetween(points[i - 1] ?? to, to), 0) / 100) /
  10;
const abroadOn = (...points: Coordinate[]) => kmAbroad([{ points }], kmOf(points));

describe('towns that face each other across the border', () => {
  it.each([
    ['Braunau', at(48.257, 13.035), 'Simbach', at(48.266, 13.023)],
    ['Oberndorf', at(47.942, 12.942), 'Laufen', at(47.932, 12.922)],
    ['Gmünd', at(48.768, 14.981), 'České Velenice', at(48.769, 14.96)],
    ['Bad Radkersburg', at(46.688, 15.988), 'Gornja Radgona', at(46.673, 15.992)],
    ['Lustenau', at(47.426, 9.659), 'Au', at(47.431, 9.634)],
    ['Kufstein', at(47.583, 12.167), 'Kiefersfelden', at(47.614, 12.191)],
    ['Jungholz', at(47.574, 10.447), 'Wertach', at(47.603, 10.41)],
    ['Riezlern', at(47.357, 10.187), 'Oberstdorf', at(47.407, 10.279)],
    ['Kittsee', at(48.093, 17.064), 'Bratislava', at(48.148, 17.107)],
    ['Gries am Brenner', at(47.038, 11.481), 'Gossensaß', at(46.938, 11.443)],
  ])('%s is in Austria', (_, austrian, __, foreign) => {
    expect([isAbroad(austrian), isAbroad(foreign)]).toEqual([false, true]);
  });
});

it('finds none on a trip within Austria, and all on one outside it', () => {
  expect(abroadOn(SALZBURG, at(47.683, 13.1), at(47.6, 13.167))).toBe(0);
  expect(abroadOn(MUNICH, ROSENHEIM)).toBe(kmOf([MUNICH, ROSENHEIM]));
  expect([kmAbroad([], 0), abroadOn(MUNICH), abroadOn(MUNICH, MUNICH)]).toEqual([0, 0, 0]);
});

it('counts the way to Freilassing from the Saalach on, there and back', () => {
  const there = abroadOn(SALZBURG, FREILASSING);
  expect(there).toBeGreaterThan(0.8);
  expect(there).toBeLessThan(1.8);
  expect(abroadOn(SALZBURG, FREILASSING, SALZBURG)).toBeCloseTo(2 * there, 0);
});

it('counts a corner of Germany between two Austrian ends, but not the way between two segments', () => {
  const LOFER = at(47.585, 12.694);
  expect(Math.abs(abroadOn(SALZBURG, LOFER) - 13.7)).toBeLessThan(0.25);
  const segments = [SALZBURG, LOFER].map((start) => ({
    points: [start, at(start.lat - 0.005, start.lon)],
  }));
  expect(kmAbroad(segments, 1.1)).toBe(0);
});

it('does not count a line that strays over the border by its own inexactness', () => {
  const [braunau, simbach] = [at(48.257, 13.035), at(48.266, 13.023)];
  const towards = (share: number) =>
    at(braunau.lat + 0.009 * share, braunau.lon + (simbach.lon - braunau.lon) * share);
  expect(abroadOn(braunau, towards(0.45), braunau)).toBe(0);
  expect(abroadOn(braunau, towards(1), braunau)).toBeGreaterThan(1);
});

it('gives the same km in both directions, and never more than the trip has', () => {
  const nearBorder = fc
    .tuple(fc.integer({ min: 47_500, max: 48_000 }), fc.integer({ min: 12_600, max: 13_200 }))
    .map(([lat, lon]) => at(lat / 1000, lon / 1000));
  fc.assert(
    fc.property(fc.array(nearBorder, { minLength: 2, maxLength: 4 }), (points) => {
      const km = abroadOn(...points);
      expect(km).toBeLessThanOrEqual(kmOf(points));
      expect(Math.abs(km - abroadOn(...[...points].reverse()))).toBeLessThan(0.35);
    }),
    { seed: 17, numRuns: 40 },
  );
});
