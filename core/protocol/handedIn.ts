import type { PrintedRow, Printout } from '../model/printout';
import type { Trip } from '../model/trip';
import { routeText } from '../places/routeText';
import { tripEnd, tripStart } from '../time/wallTime';

export type HandedIn = Pick<Printout, 'id' | 'sequence' | 'rows'>;

/** Oldest first. Two that phones made without knowing of each other get the same order on both. */
export const inSequence = <P extends HandedIn>(printouts: readonly P[]): P[] =>
  [...printouts].sort((a, b) => a.sequence - b.sequence || (a.id < b.id ? -1 : 1));

export const nextSequence = (printouts: readonly HandedIn[]): number =>
  Math.max(0, ...printouts.map(({ sequence }) => sequence)) + 1;

/** What the school holds: each row in its latest state, by number. A repeated row counts once. */
export function handedInRows(printouts: readonly HandedIn[]): PrintedRow[] {
  const rows = new Map<string, PrintedRow>();
  for (const row of inSequence(printouts).flatMap((printout) => printout.rows)) {
    const key = `${row.number} ${row.tripId}`;
    // The first start stays, so that a corrected date makes no addenda of the rows after it.
    rows.set(key, { ...row, startAt: rows.get(key)?.startAt ?? row.startAt });
  }
  return [...rows.values()].sort((a, b) => a.number - b.number || a.startAt - b.startAt);
}

/** The rows under each number that two phones gave out without knowing of each other. */
export function rowsSharingNumbers(held: readonly PrintedRow[]): Map<number, PrintedRow[]> {
  const shared = new Map<number, PrintedRow[]>();
  held.forEach((row, at) => {
    const before = held[at - 1];
    if (row.number > 0 && before?.number === row.number)
      shared.set(row.number, [...(shared.get(row.number) ?? [before]), row]);
  });
  return shared;
}

export const isStruck = (row: PrintedRow): boolean => row.fingerprint === '';

export const handedInRowOf = (tripId: string, printouts: readonly HandedIn[]) =>
  handedInRows(printouts).find((row) => row.tripId === tripId && !isStruck(row));

/**
 * A hash (32-bit FNV-1a) of what a trip's row says, in no language. It is stored, so a change to
 * what goes in would print every handed-in row as corrected.
 */
export function fingerprintOf(trip: Trip): string {
  const [start, end] = [tripStart(trip), tripEnd(trip)];
  const cells = JSON.stringify([
    [start.date, start.time, end.date, end.time],
    [routeText(trip), trip.distanceKm, trip.odometerFrom, trip.odometerTo, trip.plate],
    [[...trip.roadTypes].sort(), trip.conditions, trip.companionId, trip.simulated],
  ]);
  let hash = 0x811c9dc5;
  for (let at = 0; at < cells.length; at++)
    hash = Math.imul(hash ^ cells.charCodeAt(at), 0x01000193);
  return (hash >>> 0).toString(36);
}
