import { expect, it } from 'vitest';
import { RouteLine } from '../practice/RouteLine';
import { waypointsAt, type Corner } from '../test/routes';
import { withoutEnds } from './withoutEnds';

const spanOf = (...corners: Corner[]) => withoutEnds(new RouteLine(waypointsAt(...corners)));

it('begins and ends 300 m from the ends, however long the line winds around them', () => {
  const { fromM, toM } = spanOf([0, 0], [-200, 0], [-200, 100], [0, 100], [0, 2000]);
  expect(Math.abs(fromM - 705)).toBeLessThan(6);
  expect(Math.abs(toM - 2095)).toBeLessThan(6);
});

it('leaves nothing of a line that stays near its ends', () => {
  for (const { fromM, toM } of [
    spanOf([0, 0], [200, 0], [200, 200], [0, 200], [0, 0]),
    spanOf([0, 0], [550, 0]),
  ])
    expect(toM - fromM).toBe(0);
});
