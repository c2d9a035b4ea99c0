import { totalKm } from '../distance/total';
import type { Trip } from '../model/trip';
import { tripStart } from '../time/wallTime';

/** Calendar dates, both included. An empty one leaves that end open. */
export interface DateRange {
  from: string;
  to: string;
}

export const ALL_TRIPS: DateRange = { from: '', to: '' };

export interface ProtocolEntry {
  /** Counts from the logbook's first trip, whatever the range. */
  number: number;
  date: string;
  trip: Trip;
  runningKm: number;
}

export interface ProtocolEntries {
  entries: ProtocolEntry[];
  /** The total before the range. */
  carriedKm: number;
  /** The logbook's total at the end of the range, and the part of it that was simulated. */
  totalKm: number;
  simulatedKm: number;
}

/** The saved trips of a range, oldest first, each with the logbook's total after it. */
export function protocolEntries(trips: readonly Trip[], { from, to }: DateRange): ProtocolEntries {
  let runningKm = 0;
  const untilEnd = trips
    .map((trip) => ({ trip, date: tripStart(trip).date }))
    .filter(({ trip, date }) => trip.status === 'saved' && (to === '' || date <= to))
    .sort((a, b) =>
      a.date === b.date ? a.trip.startAt - b.trip.startAt : a.date < b.date ? -1 : 1,
    )
    .map((entry, index) => ({
      ...entry,
      number: index + 1,
      runningKm: (runningKm = totalKm([entry.trip], runningKm)),
    }));
  return {
    entries: untilEnd.filter(({ date }) => date >= from),
    carriedKm: totalKm(untilEnd.filter(({ date }) => date < from).map(({ trip }) => trip)),
    totalKm: runningKm,
    simulatedKm: totalKm(untilEnd.map(({ trip }) => trip).filter(({ simulated }) => simulated)),
  };
}
