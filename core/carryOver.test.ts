import { expect, it } from 'vitest';
import { carryOverAsText, carryOverFormSchema, carryOverTrip } from './carryOver';
import { deriveDeadlines } from './deadlines/derive';
import { deadlineNote } from './deadlines/describe';
import { LANGUAGES } from './model/fields';
import { doneOn, sampleSources, TODAY } from './test/deadlines';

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

it.each([
  [1900, '2026-03-15', 2000, expect.stringContaining('Check your paper protocol')],
  [1900, '2026-04-30', 2900, expect.stringContaining('You had it at 1,900.0 km')],
  [1000, '2026-03-15', 2000, null],
])(
  'with %d km on paper and a first training on %s, the second is due at %d',
  (km, day, dueAtKm, note) => {
    const trips = [carryOverTrip('paper-1', { km, date: '2026-04-30' })];
    const second = deriveDeadlines(
      sampleSources({ trips, stored: [doneOn('trainingDrive1000', day)] }),
    ).find(({ kind }) => kind === 'trainingDrive2000')!;
    expect([second.training?.dueAtKm, deadlineNote(second, TODAY, 'en')]).toEqual([dueAtKm, note]);
  },
);
