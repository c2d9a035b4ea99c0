import { totalKm } from '../distance/total';
import type { PrintedRow } from '../model/printout';
import { isCarryOver, type Trip } from '../model/trip';
import { tripStart } from '../time/wallTime';
import {
  fingerprintOf,
  handedInRows,
  isStruck,
  rowsSharingNumbers,
  type HandedIn,
  type HeldRow,
} from './handedIn';

/** Calendar dates, both included. An empty one leaves that end open. */
export interface DateRange {
  from: string;
  to: string;
}

export const ALL_TRIPS: DateRange = { from: '', to: '' };

/** `new` is all that the printouts which were handed in do not show yet. */
export type Selection = DateRange | 'new';

/** A row of the protocol as it stands today. */
interface CurrentRow extends Omit<PrintedRow, 'fingerprint' | 'toldOfSharedNumber'> {
  /** Null for a row that is struck out. */
  trip: Trip | null;
  /** The row as the school holds it. */
  handedIn?: HeldRow;
  /** Whether the school has yet to see it like this. */
  isNews: boolean;
  /** `repeated` is struck out because two phones handed its trip in under different numbers. */
  mark?: 'addendum' | 'correction' | 'deleted' | 'repeated';
  /** The other rows that were handed in under this number. A signed number cannot change. */
  sharesNumberWith?: PrintedRow[];
}

export interface ProtocolEntry extends CurrentRow {
  /** What the row adds to the total. Among what is new, a correction adds only the difference. */
  addedKm: number;
  runningKm: number;
}

export interface ProtocolEntries {
  entries: ProtocolEntry[];
  /** The total before the first entry. */
  carriedKm: number;
  /** The logbook's total after the last entry, and the part of it that was simulated. */
  totalKm: number;
  simulatedKm: number;
}

/** Adds signed km by the rule of the shared total. */
const sumKm = (kms: readonly number[]): number =>
  totalKm(kms.map((distanceKm) => ({ distanceKm, status: 'saved' })));

const rowOf = (trip: Trip) => ({
  trip,
  tripId: trip.id,
  date: tripStart(trip).date,
  startAt: trip.startAt,
  km: trip.distanceKm,
});

/** The id settles a tie, so that every phone and the website give the same numbers. */
function inDrivingOrder(a: ReturnType<typeof rowOf>, b: ReturnType<typeof rowOf>): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return a.startAt - b.startAt || (a.tripId < b.tripId ? -1 : 1);
}

function rowsWithNumber(trips: readonly Trip[], held: readonly HeldRow[]): CurrentRow[] {
  const byId = new Map(trips.map((trip) => [trip.id, trip]));
  const placed = new Set<string>();
  const rows = held.map((handedIn): CurrentRow => {
    const trip = byId.get(handedIn.tripId);
    if (!trip || isStruck(handedIn) || placed.has(trip.id)) {
      const mark = trip ? 'repeated' : 'deleted';
      return { ...handedIn, trip: null, km: 0, handedIn, isNews: !isStruck(handedIn), mark };
    }
    placed.add(trip.id);
    const isNews = fingerprintOf(trip) !== handedIn.fingerprint;
    const { number, startAt } = handedIn;
    return {
      ...rowOf(trip),
      number,
      startAt,
      handedIn,
      isNews,
      ...(isNews && { mark: 'correction' }),
    };
  });
  const shared = rowsSharingNumbers(held);
  return rows.map((row) => {
    const others = shared.get(row.number)?.filter((other) => other !== row.handedIn);
    return others ? { ...row, sharesNumberWith: others } : row;
  });
}

const hasUntoldNumber = ({ sharesNumberWith, handedIn }: CurrentRow): boolean =>
  sharesNumberWith !== undefined && !handedIn?.toldOfSharedNumber;

export const isOnTwoPapers = ({ handedIn }: CurrentRow): boolean =>
  handedIn?.isOnTwoPapers ?? false;

const isToBeHandedIn = (row: CurrentRow): boolean =>
  row.isNews || hasUntoldNumber(row) || isOnTwoPapers(row);

/** Every row by number. A trip that has not been handed in takes the lowest that is free. */
function currentRows(trips: readonly Trip[], printouts: readonly HandedIn[]): CurrentRow[] {
  const saved = trips.filter(({ status }) => status === 'saved');
  const numbered = rowsWithNumber(saved, handedInRows(printouts));
  const placed = new Set(numbered.map(({ trip }) => trip));
  const taken = new Set(numbered.map(({ number }) => number));
  let last = 0;
  const freeNumber = () => {
    while (taken.has(++last));
    return last;
  };
  const fresh = saved
    .filter((trip) => !placed.has(trip))
    .map(rowOf)
    .sort(inDrivingOrder)
    .map((row): CurrentRow => ({
      ...row,
      number: isCarryOver(row.trip) ? 0 : freeNumber(),
      isNews: true,
    }));

  let signedUntil = 0;
  return [...numbered, ...fresh]
    .sort((a, b) => a.number - b.number)
    .map((row) => {
      const isLate = row.startAt < signedUntil;
      if (row.handedIn && row.number > 0) signedUntil = Math.max(signedUntil, row.startAt);
      return isLate && !row.mark ? { ...row, mark: 'addendum' } : row;
    });
}

/** The rows of a selection, each with the logbook's total after it. */
export function protocolEntries(
  trips: readonly Trip[],
  selection: Selection,
  printouts: readonly HandedIn[] = [],
): ProtocolEntries {
  const onlyNew = selection === 'new';
  const { from, to } = onlyNew ? ALL_TRIPS : selection;
  const rows = currentRows(trips, printouts).filter(({ date }) => to === '' || date <= to);
  const isPrinted = (row: CurrentRow) => (onlyNew ? isToBeHandedIn(row) : row.date >= from);
  const carriedOf = (row: CurrentRow) => {
    if (onlyNew) return row.handedIn?.km ?? 0;
    return isPrinted(row) ? 0 : row.km;
  };

  const carriedKm = sumKm(rows.map(carriedOf));
  let runningKm = carriedKm;
  const entries = rows.filter(isPrinted).map((row) => {
    const addedKm = sumKm([row.km, -carriedOf(row)]);
    return { ...row, addedKm, runningKm: (runningKm = sumKm([runningKm, addedKm])) };
  });
  const simulatedKm = sumKm(rows.filter(({ trip }) => trip?.simulated).map(({ km }) => km));
  return { entries, carriedKm, totalKm: runningKm, simulatedKm };
}

/** The km of the entries themselves, without what is carried forward. */
export const ownKm = ({ totalKm, carriedKm }: ProtocolEntries): number =>
  sumKm([totalKm, -carriedKm]);

/** From the earliest entry to the latest, which an addendum or correction need not be. */
export function periodOf(entries: readonly ProtocolEntry[]): DateRange {
  const dates = entries.map(({ date }) => date).sort();
  return { from: dates[0] ?? '', to: dates.at(-1) ?? '' };
}

/** The numbers that stand on more than one row, until a printout has told the school so. */
export const untoldSharedNumbers = (entries: readonly ProtocolEntry[]): number[] => [
  ...new Set(entries.filter(hasUntoldNumber).map(({ number }) => number)),
];

/** What handing in these entries would tell the school. */
export const rowsToHandIn = (entries: readonly ProtocolEntry[]): PrintedRow[] =>
  entries
    .filter(isToBeHandedIn)
    .map(({ tripId, number, date, startAt, km, trip, sharesNumberWith }) => {
      const fingerprint = trip ? fingerprintOf(trip) : '';
      const toldOfSharedNumber = sharesNumberWith !== undefined;
      return { tripId, number, date, startAt, km, fingerprint, toldOfSharedNumber };
    });
