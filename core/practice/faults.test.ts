import { expect, it } from 'vitest';
import { metresBetween } from '../distance/haversine';
import { trackOf } from '../distance/Track';
import { DRIVE_START, KREMS, shifted, simulateDrive } from '../test/drives';
import { SECOND } from '../time/units';
import { faultPlaces } from './faults';

const faultAt = (second: number) => ({ type: 'lane' as const, at: DRIVE_START + second * SECOND });

it('places a fault where the car was: before the first fix, during a jump, and at the lights', () => {
  const { fixes } = simulateDrive([
    [60, 10],
    [60, 0],
    [30, 10],
  ]);
  const withJump = fixes.with(30, shifted(fixes[30]!, 800, 0));
  const places = faultPlaces([-5, 30, 100, 200].map(faultAt), trackOf(withJump));
  expect(places.map((place) => metresBetween(KREMS, place))).toEqual(
    [0, 300, 600, 900].map((metres) => expect.closeTo(metres, -1.5)),
  );
});

it('has no place for a fault of a trip without fixes', () => {
  expect(faultPlaces([faultAt(1)], trackOf([]))).toEqual([]);
});
