import { expect, it } from 'vitest';
import { tripSearch } from './searchTrips';
import { sampleTrip } from './test/samples';

const search = tripSearch(
  [
    sampleTrip({ id: 'school', endPlace: 'Sankt Pölten', note: 'Schule', distanceKm: 5.4 }),
    sampleTrip({
      id: 'loop',
      companionId: 'papa',
      startPlace: 'Hallein',
      via: 'Golling',
      endPlace: 'Hallein',
      roadTypes: ['night'],
      startAt: Date.UTC(2027, 0, 5, 18),
    }),
  ],
  new Map([['papa', 'Papa']]),
  'de',
);

it.each([
  [' ', ['school', 'loop']],
  ['st. poelten', ['school']],
  ['golling papa', ['loop']],
  ['golling schule', []],
  ['SCHUL', ['school']],
  ['nacht', ['loop']],
  ['Jänner', ['loop']],
  ['09.05.', ['school']],
  ['05.01.2027', ['loop']],
  ['42,5 km', ['loop']],
  ['5.4', ['school']],
  ['(?', ['school', 'loop']],
])('"%s" finds %j', (query, ids) => {
  expect(search(query).map(({ id }) => id)).toEqual(ids);
});
