import { kmLeft, totalKm, type Countable } from '../distance/total';
import { L17 } from '../l17';
import type { Deadline } from '../model/deadline';
import type { Profile } from '../model/profile';
import type { Trip } from '../model/trip';
import { dayjs } from '../time/dayjs';
import { tripStart } from '../time/wallTime';

export type DatedDistance = Countable & Pick<Trip, 'startAt' | 'startUtcOffset'>;

export interface DeadlineSources {
  profile: Pick<Profile, 'birthDate'>;
  /** In any order. */
  trips: readonly DatedDistance[];
  /** The records that the learner has edited or added. A built-in deadline needs none. */
  stored: readonly Deadline[];
  /** The viewer's calendar date. */
  today: string;
}

/** A deadline as it stands. `dueAt` is the learner's own date, or else `calculatedDueAt`. */
export interface CurrentDeadline extends Pick<
  Deadline,
  'id' | 'kind' | 'title' | 'dueAt' | 'done'
> {
  calculatedDueAt: string | null;
  /** Only a training has km left; 0 once it is reached. */
  kmLeft: number | null;
}

/** A date this near comes before a training that is still km away. */
const SOON_DAYS = 30;

/** Someone born on 29 February comes of age on 1 March, the reading that is never too early. */
export function earliestExamDate(birthDate: string): string {
  const born = dayjs.utc(birthDate);
  return born
    .startOf('month')
    .add(L17.examAgeYears, 'year')
    .add(born.date() - 1, 'day')
    .format('YYYY-MM-DD');
}

function dateOfReaching(km: number, oldestFirst: readonly DatedDistance[]): string | null {
  let driven = 0;
  const trip = oldestFirst.find((next) => (driven = totalKm([next], driven)) >= km);
  return trip ? tripStart(trip).date : null;
}

/** Smaller is more pressing. A past earliest exam date is a permission, so it does not stand before a training. */
function urgency({ kind, done, dueAt }: CurrentDeadline, today: string): number {
  if (done) return 3;
  if (dueAt === null) return 1;
  const daysAway = dayjs.utc(dueAt).diff(dayjs.utc(today), 'day');
  return daysAway > SOON_DAYS || (kind === 'examEarliest' && daysAway < 0) ? 2 : 0;
}

/** Every deadline, the most pressing first and those done last. */
export function deriveDeadlines({
  profile,
  trips,
  stored,
  today,
}: DeadlineSources): CurrentDeadline[] {
  const oldestFirst = [...trips].sort((a, b) => a.startAt - b.startAt);
  const total = totalKm(trips);
  const builtIn = [
    ...L17.trainings.map(({ kind, dueAtKm }) => ({
      kind,
      calculatedDueAt: dateOfReaching(dueAtKm, oldestFirst),
      kmLeft: kmLeft(dueAtKm, total),
    })),
    {
      kind: 'examEarliest' as const,
      calculatedDueAt: earliestExamDate(profile.birthDate),
      kmLeft: null,
    },
  ].map((calculated): CurrentDeadline => {
    const { dueAt = null, done = false } = stored.find(({ id }) => id === calculated.kind) ?? {};
    return {
      ...calculated,
      id: calculated.kind,
      title: '',
      done,
      dueAt: done ? dueAt : (dueAt ?? calculated.calculatedDueAt),
    };
  });
  const custom = stored
    .filter(({ kind }) => kind === 'custom')
    .map(({ id, kind, title, dueAt, done }) => ({
      id,
      kind,
      title,
      dueAt,
      done,
      calculatedDueAt: null,
      kmLeft: null,
    }));
  return [...builtIn, ...custom].sort(
    (a, b) => urgency(a, today) - urgency(b, today) || (a.dueAt ?? '').localeCompare(b.dueAt ?? ''),
  );
}

/** Takes the result of `deriveDeadlines`. Null once everything is done. */
export const nextDeadline = (deadlines: readonly CurrentDeadline[]): CurrentDeadline | null =>
  deadlines.find(({ done }) => !done) ?? null;
