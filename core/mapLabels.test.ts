import fc from 'fast-check';
import { expect, it } from 'vitest';
import { extentOf, fitExtent } from './map';
import { mapLabels, type Box } from './mapLabels';
import type { Coordinate } from './model/fields';

const [WIDTH, HEIGHT] = [300, 220];
const SCALE_BAR = { x: 0, y: 200, width: 120, height: 20 };

const labelsBetween = (start: Coordinate, end: Coordinate) =>
  mapLabels({
    width: WIDTH,
    height: HEIGHT,
    project: fitExtent(extentOf([start, end])!, WIDTH, HEIGHT, 24).project,
    pins: [
      { at: start, text: 'Start: Salzburg', place: 'Salzburg' },
      { at: end, text: 'End: Golling' },
    ],
    keepClear: [SCALE_BAR],
  });

it('names both ends and the towns on the way, each once', () => {
  const texts = labelsBetween({ lat: 47.799, lon: 13.044 }, { lat: 47.6, lon: 13.167 }).map(
    ({ text }) => text,
  );
  expect(texts.slice(0, 3)).toEqual(['Start: Salzburg', 'End: Golling', 'Hallein']);
  expect(texts).not.toContain('Salzburg');
});

it('keeps every label inside the drawing and clear of the others', () => {
  const inAustria = fc.record({
    lat: fc.integer({ min: 46_600, max: 48_600 }).map((value) => value / 1000),
    lon: fc.integer({ min: 10_000, max: 16_800 }).map((value) => value / 1000),
  });
  const apart = (a: Box, b: Box) =>
    a.x >= b.x + b.width || b.x >= a.x + a.width || a.y >= b.y + b.height || b.y >= a.y + a.height;
  fc.assert(
    fc.property(inAustria, inAustria, (start, end) => {
      const labels = labelsBetween(start, end);
      expect(labels[0]?.text).toBe('Start: Salzburg');
      labels.forEach((label, index) => {
        const { x, y, width, height } = label;
        expect(Math.min(x, y, WIDTH - x - width, HEIGHT - y - height)).toBeGreaterThanOrEqual(0);
        expect([SCALE_BAR, ...labels.slice(0, index)].every((box) => apart(box, label))).toBe(true);
      });
    }),
    { seed: 17 },
  );
});
