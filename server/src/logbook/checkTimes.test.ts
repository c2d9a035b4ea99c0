import { sampleTrip } from '@logbook/core/test/samples';
import { HOUR, MINUTE } from '@logbook/core/time/units';
import { afterEach, expect, it, vi } from 'vitest';
import { checkTimes } from './checkTimes';

const NOON = Date.parse('2026-05-09T12:00:00+02:00');
const endingAt = (endAt: number) => sampleTrip({ source: 'manual', startAt: NOON - HOUR, endAt });

afterEach(() => vi.useRealTimers());

it('refuses an end later today than now, but not a clock that is a little ahead', () => {
  vi.setSystemTime(NOON);
  expect(() => checkTimes(endingAt(NOON + HOUR), null)).toThrow('must not be in the future');
  expect(() => checkTimes(endingAt(NOON + HOUR), endingAt(NOON))).toThrow('in the future');
  expect(() => checkTimes(endingAt(NOON + 2 * MINUTE), null)).not.toThrow();
});
