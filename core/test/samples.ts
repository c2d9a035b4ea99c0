import type { Companion, Profile } from '../model/profile';
import { NO_DETAILS, TYPED_BY_HAND, withNight, type Trip } from '../model/trip';
import { HOUR } from '../time/units';

const START = Date.UTC(2026, 4, 9, 8);

export const sampleTrip = (changes: Partial<Trip> = {}): Trip =>
  withNight({
    ...NO_DETAILS,
    ...TYPED_BY_HAND,
    id: 'trip-1',
    companionId: 'companion-1',
    startAt: START,
    endAt: (changes.startAt ?? START) + HOUR,
    startUtcOffset: 120,
    endUtcOffset: 120,
    distanceKm: 42.5,
    startPlace: 'Krems an der Donau',
    endPlace: 'Melk',
    startCoordinate: null,
    endCoordinate: null,
    updatedAt: START + HOUR,
    ...changes,
  });

export const sampleCompanion = (changes: Partial<Companion> = {}): Companion => ({
  id: 'companion-1',
  name: 'Test Companion',
  relation: 'Mother',
  active: true,
  updatedAt: START,
  ...changes,
});

export const sampleProfile = (changes: Partial<Profile> = {}): Profile => ({
  id: 'account-1',
  displayName: 'Test Learner',
  birthDate: '2010-06-15',
  courseDate: '2026-02-01',
  permitDate: null,
  regionName: 'Krems an der Donau',
  regionLat: 48.409,
  regionLon: 15.614,
  targetKm: 3000,
  notificationsOn: true,
  language: 'en',
  updatedAt: START,
  ...changes,
});
