import { expect, it } from 'vitest';
import { trackOf } from '../distance/Track';
import type { Coordinate } from '../model/fields';
import { simulateDrive } from '../test/drives';
import { routeOf } from './routeOf';
import { routeText } from './routeText';
import { searchPlaces } from './searchPlaces';

const at = (name: string): Coordinate => searchPlaces(name)[0]!;
const named = (...names: string[]) => routeText(routeOf([{ points: names.map(at) }]));

it.each([
  [['Hallein', 'Kuchl', 'Golling', 'Kuchl', 'Hallein'], 'Hallein – Golling – Hallein'],
  [['Hallein', 'Kuchl', 'Golling'], 'Hallein – Golling an der Salzach'],
  [['Hallein', 'Golling', 'Abtenau', 'Golling', 'Kuchl'], 'Hallein – Abtenau – Kuchl'],
  [['Melk', 'Krems an der Donau', 'Sankt Pölten', 'Melk'], 'Melk – Krems – Sankt Pölten – Melk'],
])('names the way through %j as "%s"', (names, text) => {
  expect(named(...names)).toBe(text);
});

it('names at most three places on the way', () => {
  const zigzag = ['Linz', 'Graz', 'Wels', 'Leoben', 'Wien', 'Villach', 'Melk', 'Linz'];
  expect(named(...zigzag).split(' – ')).toHaveLength(5);
});

it('names no detour for laps within one town, and nothing without a position', () => {
  const { fixes } = simulateDrive([[1800, 10, 2]], { from: at('Hallein') });
  expect(routeText(routeOf(trackOf(fixes).line()))).toBe('Hallein – Hallein');
  expect(routeText(routeOf([]))).toBe('');
});
