import { expect, it } from 'vitest';
import { waypointsAt, type Corner } from '../test/routes';
import { driveAlong } from './driveAlong';
import { Leads } from './Leads';
import { RouteLine } from './RouteLine';

it('keeps one lead, the oldest, for a car that follows a line into twenty dead ends', () => {
  const deadEnd = (eastM: number): Corner[] => [
    [eastM, 0],
    [eastM, 200],
    [eastM, 0],
  ];
  const corners = Array.from({ length: 20 }, (_, n) => deadEnd(300 * n)).flat();
  const route = waypointsAt(...corners, [6000, 0]);
  const leads = new Leads(new RouteLine(route), 40);
  for (const position of driveAlong(route, 7)) leads.add(position, 7);
  expect(leads.all).toMatchObject([{ followedM: expect.closeTo(14_000, -2) }]);
});
