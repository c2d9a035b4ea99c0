import { calendarDateSchema, instantSchema, type Coordinate } from '../model/fields';
import { SECOND } from '../time/units';
import { TraceError } from './TraceError';

/** A point as its file words it. Texts are trimmed, and empty where the file has none. */
export interface PointText {
  row: number;
  time: string;
  lat: string;
  lon: string;
  accuracy: string;
  speed: string;
}

const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const UNKNOWN = /^(|-|nan|null|none|n\/?a)$/i;
const PLAIN_DIGITS = /^\d+([.,]\d+)?$/;
const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:[.,](\d+))? ?(Z|[+-]\d\d:?\d\d)?$/i;

/** As milliseconds this is 1973, and as seconds the year 5138, so a number shows its own unit. */
const LEAST_EPOCH_MS = 1e11;

function readNumber(value: string, row: number, limit = Number.MAX_VALUE): number {
  const number = DECIMAL.test(value) ? Number(value.replace(',', '.')) : NaN;
  if (!(Math.abs(number) <= limit)) throw new TraceError('badNumber', { row, value });
  return number;
}

export const isMissing = (value: string): boolean => UNKNOWN.test(value);

export const readMeasurement = (value: string, row: number): number | null =>
  isMissing(value) ? null : readNumber(value, row);

export const readCoordinate = (lat: string, lon: string, row: number): Coordinate => ({
  lat: readNumber(lat, row, 90),
  lon: readNumber(lon, row, 180),
});

function toEpochMs(value: string, row: number): number {
  // A spreadsheet's 1.77831E+12 has lost its last digits, so exponents are no times.
  if (PLAIN_DIGITS.test(value)) {
    const number = readNumber(value, row);
    return number < LEAST_EPOCH_MS ? number * SECOND : number;
  }
  const [, date, time, fraction = '0', zone = 'Z'] = ISO_TIME.exec(value) ?? [];
  if (!calendarDateSchema.safeParse(date).success) return NaN;
  return Date.parse(`${date}T${time}${zone.toUpperCase()}`) + Number(`0.${fraction}`) * SECOND;
}

/**
 * Whole milliseconds since 1970, from milliseconds, seconds or ISO 8601. A time without a zone is
 * UTC, as in GPX.
 */
export function readInstant(value: string, row: number): number {
  const instant = Math.round(toEpochMs(value, row));
  if (!instantSchema.safeParse(instant).success) throw new TraceError('badTime', { row, value });
  return instant;
}
