import { expect, it } from 'vitest';
import { carryOverAsText, carryOverFormSchema, carryOverTrip } from './carryOver';
import { LANGUAGES } from './model/fields';

const schema = carryOverFormSchema({ courseDate: '2026-02-01', today: '2026-06-01' });

function read(paperKm: string, paperDate: string) {
  const { data, error } = schema.safeParse({ paperKm, paperDate });
  return error
    ? error.issues.map(({ path, message }) => `${path.join()} ${message}`)
    : data.carryOver;
}

it.each([
  ['', '', null],
  ['0 km', 'whatever', null],
  ['640', '2026-04-30', { km: 640, date: '2026-04-30' }],
  ['2 400,5 km', '2026-06-01', { km: 2400.5, date: '2026-06-01' }],
  ['1.200', '2026-04-30', ['paperKm ambiguousDistance']],
  ['64000', '', ['paperKm carryOverOutOfRange', 'paperDate required']],
  ['640', '2026-06-02', ['paperDate inFuture']],
  ['640', '2026-01-31', ['paperDate beforeCourse']],
])('reads "%s" up to "%s"', (km, date, expected) => {
  expect(read(km, date)).toEqual(expected);
});

it.each(LANGUAGES)('reads back what it shows, in %s', (language) => {
  const carryOver = { km: 1200, date: '2026-03-01' };
  const trip = { ...carryOverTrip('paper-1', carryOver), updatedAt: 1 };
  expect(schema.parse(carryOverAsText(trip, language))).toEqual({ carryOver });
});
