import { expect, test } from 'vitest';
import { sampleTrip } from '../test/samples';
import { warningsAbout } from './warnings';

const other = sampleTrip({ id: 'other' });

test('a dropped comma shows as an impossible speed, and 60 m/s still passes', () => {
  expect(warningsAbout(sampleTrip({ distanceKm: 425 }), [])).toEqual([
    { kind: 'tooFast', kmPerHour: expect.closeTo(425) },
  ]);
  expect(warningsAbout(sampleTrip({ distanceKm: 216 }), [])).toEqual([]);
});

test('every warning is raised, and none again by an edit that leaves times and km alone', () => {
  const trip = sampleTrip({ distanceKm: 425 });
  expect(warningsAbout(trip, [other]).map(({ kind }) => kind)).toEqual(['overlap', 'tooFast']);
  expect(warningsAbout(trip, [other, trip], trip)).toEqual([]);
  expect(
    warningsAbout({ ...trip, distanceKm: 426 }, [other, trip], trip).map(({ kind }) => kind),
  ).toEqual(['tooFast']);
});
