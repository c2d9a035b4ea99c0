import { describe, expect, it } from 'vitest';
import { repeated, shifted, simulateDrive, type Leg } from '../test/drives';
import { conditionsText, hasCondition, toggleCondition } from './conditions';
import { isNightDrive } from './night';
import { roadTypesDriven } from './roadTypes';

describe('night', () => {
  const VIENNA = { lat: 48.208, lon: 16.372 };
  const BREGENZ = { lat: 47.503, lon: 9.747 };

  // On 21 December civil twilight ends at about 16:40 in Vienna and 17:10 in Bregenz.
  it.each([
    ['2026-12-21T15:30+01:00', 60, VIENNA, false],
    ['2026-12-21T16:45+01:00', 10, VIENNA, true],
    ['2026-12-21T16:45+01:00', 10, BREGENZ, false],
    ['2026-12-21T14:00+01:00', 185, VIENNA, true],
    ['2026-12-21T14:00+01:00', 165, VIENNA, false],
    ['2026-12-21T06:00+01:00', 30, null, true],
    ['2026-06-21T20:30+02:00', 30, VIENNA, false],
    ['2026-06-21T22:00+02:00', 0, VIENNA, true],
  ])('from %s for %d minutes at %j is %s', (start, minutes, place, night) => {
    const startAt = Date.parse(start);
    expect(isNightDrive({ startAt, endAt: startAt + minutes * 60_000 }, place)).toBe(night);
  });
});

describe('road types', () => {
  const at = (kmPerHour: number, minutes: number): Leg => [minutes * 60, kmPerHour / 3.6];
  const town = repeated(3, [at(45, 1), at(0, 0.5), at(28, 1)]);
  const driven = (legs: Leg[]) => roadTypesDriven(simulateDrive(legs, { noiseM: 5 }).fixes);

  it.each<[string, Leg[], string[]]>([
    ['a town', town, ['town']],
    ['a few hundred metres', [at(30, 1)], ['town']],
    ['a parked car', [at(0, 10)], []],
    ['villages', repeated(4, [at(100, 4), at(50, 1)]), ['town', 'countryRoad']],
    ['one overtaking', [at(80, 5), at(115, 0.3), at(80, 5)], ['countryRoad']],
    ['slip roads', [...town, at(70, 0.5), at(125, 5), at(70, 0.5)], ['town', 'motorway']],
    ['a motorway limited to 100', [at(98, 12)], ['motorway']],
  ])('of %s', (_, legs, expected) => {
    expect(driven(legs)).toEqual(expected);
  });

  it('takes no motorway from wild positions or from a gap', () => {
    const { fixes } = simulateDrive([...town, at(120, 5), ...town]);
    const wild = simulateDrive(town).fixes.map((fix, index) =>
      index % 2 ? { ...shifted(fix, 500, 0), accuracyM: 80 } : fix,
    );
    expect(roadTypesDriven(fixes.filter(({ speedMs }) => speedMs! < 20))).toEqual(['town']);
    expect(roadTypesDriven(wild)).toEqual(['town']);
  });
});

describe('conditions', () => {
  it('adds and removes a chip’s word, and keeps what was typed', () => {
    expect(toggleCondition('', 'wet', 'de')).toBe('Nass');
    expect(toggleCondition('Rollsplitt, -0,5 °C', 'fog', 'de')).toBe('Rollsplitt, -0,5 °C, Nebel');
    expect(toggleCondition('nass, Rollsplitt', 'wet', 'en')).toBe('Rollsplitt');
    expect(hasCondition('nicht nass', 'wet')).toBe(false);
  });

  it('prints the chips’ words in the reader’s language', () => {
    expect(conditionsText('Wet, loose gravel, fog', 'de')).toBe('Nass, loose gravel, Nebel');
  });
});
