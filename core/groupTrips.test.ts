import { expect, it } from 'vitest';
import { kmInMonth, monthOf } from './groupTrips';
import { tripOn } from './test/deadlines';

it('counts a trip in the month of its own date, also just after midnight', () => {
  const trips = [tripOn('2026-11-30', 1), tripOn('2026-12-01', 20), tripOn('2027-01-01', 300)];
  expect(trips.map(monthOf)).toEqual(['2026-11', '2026-12', '2027-01']);
  expect(trips.map((trip) => kmInMonth(trips, monthOf(trip)))).toEqual([1, 20, 300]);
});
