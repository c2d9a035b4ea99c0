import { z } from 'zod';
import { formatKm } from './format';
import type { Language } from './model/fields';
import { MAX_TRIP_KM, NO_DETAILS, TYPED_BY_HAND, withNight, type Trip } from './model/trip';
import { dayjs } from './time/dayjs';
import { tripStart } from './time/wallTime';
import { distanceFieldUpTo } from './tripForm/distance';
import { refuse } from './tripForm/fields';
import { dateProblem, type DateRules } from './tripForm/times';

/** The km of a paper protocol, and the day of its last trip. */
export interface CarryOver {
  km: number;
  date: string;
}

export const NO_CARRY_OVER_TEXT = { paperKm: '', paperDate: '' };

const kmField = distanceFieldUpTo(MAX_TRIP_KM, 'carryOverOutOfRange');
const NOTHING = /^\s*(0+([.,]0*)?\s*(km)?\s*)?$/i;

export const carryOverTextSchema = z.object({ paperKm: z.string(), paperDate: z.string() });
export type CarryOverText = z.infer<typeof carryOverTextSchema>;

/** For a form's transform. Null where there are no km on paper; the date is then not looked at. */
export function readCarryOver(
  { paperKm, paperDate: date }: CarryOverText,
  rules: DateRules,
  context: z.RefinementCtx,
): CarryOver | null {
  if (NOTHING.test(paperKm)) return null;
  const { data: km, error } = kmField.safeParse(paperKm);
  for (const { message } of error?.issues ?? [])
    context.addIssue({ code: 'custom', message, path: ['paperKm'] });
  const wrongDate = dateProblem(date, rules);
  if (wrongDate) return refuse(context, wrongDate, 'paperDate');
  return km === undefined ? z.NEVER : { km, date };
}

export const carryOverFormSchema = (rules: DateRules) =>
  carryOverTextSchema.transform((typed, context) => ({
    carryOver: readCarryOver(typed, rules, context),
  }));

export const carryOverAsText = (trip: Trip | undefined, language: Language): CarryOverText =>
  trip
    ? { paperKm: formatKm(trip.distanceKm, language), paperDate: tripStart(trip).date }
    : NO_CARRY_OVER_TEXT;

/** The one saved entry that stands for a paper protocol. It comes before that day's other trips. */
export function carryOverTrip(id: string, { km, date }: CarryOver): Omit<Trip, 'updatedAt'> {
  // Midnight in Austria's summer time, which is the earliest that the day begins there.
  const utcOffset = 120;
  const at = dayjs.utc(date).subtract(utcOffset, 'minute').valueOf();
  return withNight({
    ...NO_DETAILS,
    ...TYPED_BY_HAND,
    id,
    source: 'paper',
    companionId: 'paper',
    startAt: at,
    endAt: at,
    startUtcOffset: utcOffset,
    endUtcOffset: utcOffset,
    distanceKm: km,
    startPlace: '',
    endPlace: '',
    startCoordinate: null,
    endCoordinate: null,
  });
}
