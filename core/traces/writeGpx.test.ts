import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readGpx } from './gpx';
import { readTrace } from './readTrace';
import { writeGpx } from './writeGpx';

/** Stored fixes have been through JSON, which has no negative zero. */
const between = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0);

const fix = fc.record(
  {
    t: fc.integer({ min: 0, max: Date.UTC(2100, 0, 1) }),
    lat: between(-90, 90),
    lon: between(-180, 180),
    accuracyM: fc.option(between(-1, 3000)),
    speedMs: fc.option(between(-1, 80)),
  },
  { noNullPrototype: true },
);

it('is read back as the very same fixes', () => {
  const property = fc.property(fc.array(fix, { minLength: 1 }), (fixes) => {
    expect(readTrace(writeGpx('A drive', fixes))).toEqual(fixes);
  });
  fc.assert(property, { seed: 17 });
});

it('keeps the name as text', () => {
  const gpx = writeGpx('<Gmünd> & "Weitra"\u0000🚗', []);
  expect(readGpx(gpx).tracks).toMatchObject([{ name: '<Gmünd> & "Weitra" 🚗' }]);
});
