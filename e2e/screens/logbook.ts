import type { Language } from '@logbook/core/model/fields';
import { simulateDrive } from '@logbook/core/test/drives';
import { sampleCompanion, sampleTrip } from '@logbook/core/test/samples';
import { DAY } from '@logbook/core/time/units';
import type { Seed } from '../support/account';

export const WINDING = simulateDrive([
  [90, 13],
  [10, 6, 9],
  [120, 20, -0.8],
  [100, 22, 1.2],
  [90, 22],
  [120, 18, -1],
]).fixes;

const companions = [
  sampleCompanion({ name: 'Mama' }),
  sampleCompanion({ id: 'long', name: 'Companion Having-A-Very-Long-Double-Name' }),
];

const trips = (
  [
    { id: 'far', distanceKm: 1200, endPlace: 'München', endCoordinate: { lat: 48.1, lon: 11.6 } },
    { id: 'manual', roadTypes: ['town', 'countryRoad', 'motorway', 'night'], plate: 'KR 123 AB' },
    { id: 'tracked', distanceKm: 9.9, odometerFrom: 45_210, odometerTo: 45_220 },
    {
      id: 'practice',
      distanceKm: 9.9,
      source: 'practice',
      examRouteId: 'test-loop',
      examRouteName: 'Test loop',
      simulated: true,
      faults: [
        { type: 'lane', at: WINDING[100]!.t },
        { type: 'signalling', at: WINDING[300]!.t },
      ],
    },
  ] satisfies Parameters<typeof sampleTrip>[0][]
).map((trip, index) =>
  sampleTrip({
    startAt: Date.UTC(2026, 3, 20, 8) + 6 * index * DAY,
    companionId: companions[index % 2]!.id,
    ...trip,
  }),
);

/** A logbook with long names, large figures and a trip of every kind. */
export const awkwardLogbook = (language: Language): Seed => ({
  profile: { language },
  companions,
  trips,
  tracks: { tracked: WINDING, practice: WINDING },
});
