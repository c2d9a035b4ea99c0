import type { Trip } from '../model/trip';
import { dayjs } from './dayjs';
import { MINUTE } from './units';

/** Between two calendar dates, `YYYY-MM-DD`. Negative if `to` is the earlier. */
export const daysBetween = (from: string, to: string): number =>
  dayjs.utc(to).diff(dayjs.utc(from), 'day');

export const addDays = (date: string, days: number): string =>
  dayjs.utc(date).add(days, 'day').format('YYYY-MM-DD');

/** Tests whether a trip's date is `date` or later, at far less cost than working that date out. */
export function startsFrom(date: string) {
  const midnight = dayjs.utc(date).valueOf();
  return ({ startAt, startUtcOffset }: Pick<Trip, 'startAt' | 'startUtcOffset'>): boolean =>
    startAt + startUtcOffset * MINUTE >= midnight;
}
