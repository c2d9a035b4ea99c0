import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { metresBetween } from '../distance/haversine';
import { placeSchema } from '../model/fields';
import { gazetteer } from './gazetteer';
import { nearestPlace } from './nearestPlace';
import { MAX_PLACE_RESULTS, placeNamed, searchPlaces } from './searchPlaces';

const places = gazetteer().map(({ place }) => place);
const namesFor = (query: string) => searchPlaces(query).map(({ name }) => name);

describe('the gazetteer', () => {
  it('holds valid places with distinct names', () => {
    expect(places.filter((place) => !placeSchema.safeParse(place).success)).toEqual([]);
    expect(new Set(places.map(({ name }) => name)).size).toBe(places.length);
  });
});

describe('searchPlaces', () => {
  it.each([
    ['Wien', 'Wien'],
    ['vienna', 'Wien'],
    ['St. Pölten', 'Sankt Pölten'],
    ['St.Pölten', 'Sankt Pölten'],
    ['sankt poelten', 'Sankt Pölten'],
    ['Wörgl', 'Wörgl'],
    ['  WOERGL ', 'Wörgl'],
    ['Krems', 'Krems an der Donau'],
    ['Klagenf', 'Klagenfurt am Wörthersee'],
    ['Stey', 'Steyr'],
    ['Zell See', 'Zell am See'],
    ['Favoriten', 'Wien-Favoriten'],
    ['München', 'München'],
    ['Mallnitz', 'Mallnitz'],
    ['Golling', 'Golling an der Salzach'],
    ['gmünd kärnten', 'Gmünd (Kärnten)'],
  ])('finds %s first as %s', (query, name) => {
    expect(namesFor(query)[0]).toBe(name);
  });

  it('tells the two Gmünd apart', () => {
    expect(namesFor('Gmünd').slice(0, 2)).toEqual(['Gmünd (Niederösterreich)', 'Gmünd (Kärnten)']);
  });

  it('gives Bern with its coordinates', () => {
    expect(searchPlaces('Bern')[0]).toEqual({ name: 'Bern', lat: 46.948, lon: 7.447 });
  });

  it('finds every place by its full name', () => {
    expect(places.filter((place) => !searchPlaces(place.name).includes(place))).toEqual([]);
  });

  it.each(['', '   ', '.*', '%', 'Xqzzy'])('finds nothing for "%s"', (query) => {
    expect(searchPlaces(query)).toEqual([]);
  });

  it('keeps the list short', () => {
    expect(searchPlaces('s')).toHaveLength(MAX_PLACE_RESULTS);
  });
});

describe('placeNamed', () => {
  it.each([
    ['hallein ', 'Hallein'],
    ['Salzburg', 'Salzburg'],
    ['Klagenfurt', 'Klagenfurt am Wörthersee'],
    ['St. Johann im Pongau', 'Sankt Johann im Pongau'],
    ['Sankt Johann', undefined],
    ['Golling', undefined],
    ['Gmünd', undefined],
    ['Hallei', undefined],
    ['', undefined],
  ])('takes "%s" for %s', (typed, name) => {
    expect(placeNamed(typed)?.name).toBe(name);
  });
});

describe('nearestPlace', () => {
  it.each([
    [48.405, 15.603, 'Krems an der Donau'],
    [48.174, 16.378, 'Wien-Favoriten'],
    [48.567, 13.431, 'Passau'],
  ])('names %d, %d as %s', (lat, lon, name) => {
    expect(nearestPlace({ lat, lon })?.name).toBe(name);
  });

  it('names nothing in Beijing', () => {
    expect(nearestPlace({ lat: 39.904, lon: 116.407 })).toBeNull();
  });

  it('agrees with measuring to every place', () => {
    const around = (min: number, max: number) =>
      fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
    fc.assert(
      fc.property(fc.record({ lat: around(46, 49), lon: around(9, 17) }), (coordinate) => {
        const shortest = Math.min(...places.map((place) => metresBetween(coordinate, place)));
        const found = nearestPlace(coordinate);
        expect(found && metresBetween(coordinate, found)).toBe(shortest < 15_000 ? shortest : null);
      }),
      { seed: 17 },
    );
  });
});

it.each([
  ['Wr. Neustadt', 'Wiener Neustadt'],
  ['3500 Krems', 'Krems an der Donau'],
  ['A-6300 Wörgl', 'Wörgl'],
])('reads "%s" as people write it', (typed, name) => {
  expect(searchPlaces(typed)[0]?.name).toBe(name);
});
