import type { Trip } from '../model/trip';
import { dayjs } from './dayjs';
import { MINUTE } from './units';

/** What a clock on the wall showed: `YYYY-MM-DD` and `HH:mm`. */
export interface WallTime {
  date: string;
  time: string;
}

/** Minutes east of UTC in this device's time zone at that instant. */
export const deviceUtcOffset = (instant: number): number =>
  0 - new Date(instant).getTimezoneOffset();

export function wallTime(instant: number, utcOffset: number): WallTime {
  const iso = dayjs(instant + utcOffset * MINUTE).toISOString();
  return { date: iso.slice(0, 10), time: iso.slice(11, 16) };
}

export const deviceWallTime = (instant: number): WallTime =>
  wallTime(instant, deviceUtcOffset(instant));

export const tripStart = (trip: Pick<Trip, 'startAt' | 'startUtcOffset'>): WallTime =>
  wallTime(trip.startAt, trip.startUtcOffset);

export const tripEnd = (trip: Pick<Trip, 'endAt' | 'endUtcOffset'>): WallTime =>
  wallTime(trip.endAt, trip.endUtcOffset);
