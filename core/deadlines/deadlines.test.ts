import { describe, expect, it } from 'vitest';
import { deadlineSchema, type Deadline } from '../model/deadline';
import { sampleTrip } from '../test/samples';
import { inTimeZone, TIME_ZONES } from '../test/timeZones';
import { deriveDeadlines, earliestExamDate, nextDeadline, type DeadlineSources } from './derive';
import { deadlineStatus, deadlineTitle } from './describe';
import { deadlineAsText, deadlineFormSchema, newDeadline, recalculated } from './form';
import { reminderTimes, trainingsToRemindOf } from './reminders';

const TODAY = '2026-10-01';
const derive = (changes: Partial<DeadlineSources> = {}) =>
  deriveDeadlines({
    profile: { birthDate: '2010-06-15' },
    trips: [],
    stored: [],
    today: TODAY,
    ...changes,
  });
const lines = (changes: Partial<DeadlineSources> = {}) =>
  derive(changes).map(
    (deadline) =>
      `${deadlineTitle(deadline, 'en')}: ${deadlineStatus(deadline, changes.today ?? TODAY, 'en')}`,
  );
const record = (kind: Deadline['kind'], changes: Partial<Deadline> = {}): Deadline => ({
  id: kind,
  kind,
  title: '',
  dueAt: null,
  remindAt: [],
  done: false,
  updatedAt: 1,
  ...changes,
});
/** Half past midnight in Austria, when it is still the day before in UTC. */
const tripOn = (dayOfMay: number, distanceKm: number) =>
  sampleTrip({ distanceKm, startAt: Date.UTC(2026, 4, dayOfMay - 1, 22, 30) });

describe.each(TIME_ZONES)('on a phone in %s', (zone) => {
  inTimeZone(zone);

  it.each([
    ['2010-06-15', '2027-06-15'],
    ['2010-01-01', '2027-01-01'],
    ['2010-12-31', '2027-12-31'],
    ['2011-02-28', '2028-02-28'],
    ['2011-03-01', '2028-03-01'],
    ['2012-02-29', '2029-03-01'],
  ])('someone born on %s may take the exam from %s', (birthDate, date) => {
    expect(earliestExamDate(birthDate)).toBe(date);
  });

  it('dates a training by the trip that reached it', () => {
    expect(lines({ trips: [tripOn(20, 50), tripOn(12, 0.1), tripOn(3, 999.9)] })).toEqual([
      'First training drive: Due since 12 May 2026',
      'Second training drive: 950.0 km to go',
      'Earliest exam date: 15 Jun 2027, in 257 days',
    ]);
  });

  it.each([
    ['2028-03-01', ['2028-02-23 17:00:00', '2028-02-29 17:00:00']],
    ['2027-03-30', ['2027-03-23 17:00:00', '2027-03-29 17:00:00']],
  ])('reminds of %s at 17:00, a week and a day before', (dueAt, times) => {
    expect(
      reminderTimes(dueAt).map(({ at }) => new Date(at).toLocaleString('sv', { timeZone: zone })),
    ).toEqual(times);
  });
});

describe('the next deadline', () => {
  const nextId = (changes: Partial<DeadlineSources>) => nextDeadline(derive(changes))?.id;

  it('is the first training for a new learner', () => {
    expect(lines()[0]).toBe('First training drive: 1,000.0 km to go');
  });

  it('is a date once that is near', () => {
    expect(lines({ today: '2027-06-14' })[0]).toBe('Earliest exam date: 15 Jun 2027, tomorrow');
    expect(
      nextId({ stored: [record('custom', { title: 'First aid', dueAt: '2026-10-20' })] }),
    ).toBe('custom');
  });

  it('stays the training after the 17th birthday', () => {
    expect(lines({ today: '2027-07-01' })).toEqual([
      'First training drive: 1,000.0 km to go',
      'Second training drive: 2,000.0 km to go',
      'Earliest exam date: Possible since 15 Jun 2027',
    ]);
  });

  it('skips what is done', () => {
    const done = (['trainingDrive1000', 'trainingDrive2000', 'examEarliest'] as const).map((kind) =>
      record(kind, { done: true }),
    );
    expect(nextId({ stored: done.slice(0, 1) })).toBe('trainingDrive2000');
    expect(nextId({ stored: done })).toBeUndefined();
  });

  it('shows a booked training with its date and its km', () => {
    const [training] = derive({
      trips: [tripOn(3, 905)],
      stored: [record('trainingDrive1000', { dueAt: '2026-10-08' })],
    });
    expect(deadlineStatus(training!, TODAY, 'de')).toBe('08.10.2026, in 7 Tagen · Noch 95,0 km');
  });
});

describe('editing', () => {
  const exam = (sources?: Partial<DeadlineSources>) =>
    derive(sources).find(({ kind }) => kind === 'examEarliest')!;
  const saved = (changes: object) =>
    deadlineSchema.parse({
      ...deadlineFormSchema(exam()).parse({ ...deadlineAsText(exam()), ...changes }),
      updatedAt: 1,
    });
  const profile = { birthDate: '2010-08-01' };

  it('leaves an unchanged deadline following the profile', () => {
    expect(exam({ profile, stored: [saved({})] }).dueAt).toBe('2027-08-01');
  });

  it('keeps the date of a done deadline', () => {
    expect(exam({ profile, stored: [saved({ done: true })] }).dueAt).toBe('2027-06-15');
  });

  it('keeps the learner’s own date, with its reminder times', () => {
    const own = saved({ dueAt: '2027-07-01' });
    expect([exam({ stored: [own] }).dueAt, own.remindAt.length]).toEqual(['2027-07-01', 2]);
  });

  it('recalculates only open built-in deadlines', () => {
    const dueAt = '2027-07-01';
    const stored = [
      record('examEarliest', { dueAt }),
      record('trainingDrive1000', { dueAt, done: true }),
      record('custom', { dueAt }),
    ];
    expect(recalculated(stored)).toEqual([record('examEarliest')]);
  });

  it.each([
    [{ title: ' ', dueAt: '' }, ['required', 'required']],
    [{ title: 'First aid', dueAt: '0027-01-01' }, ['notADate']],
  ])('refuses the custom deadline %j', (typed, expected) => {
    const { error } = deadlineFormSchema(newDeadline('new')).safeParse({ ...typed, done: false });
    expect(error?.issues.map(({ message }) => message)).toEqual(expected);
  });
});

it.each([
  [890, 899.9, []],
  [890, 900, [1000]],
  [900, 950, []],
  [890, 1200, [1000]],
  [890, 1900, [1000, 2000]],
  [905, 890, []],
])('from %d to %d km reminds of %j', (before, after, trainings) => {
  expect(trainingsToRemindOf(before, after).map(({ dueAtKm }) => dueAtKm)).toEqual(trainings);
});
