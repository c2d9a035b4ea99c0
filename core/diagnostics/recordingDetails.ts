import { metresBetween } from '../distance/haversine';
import type { Fix } from '../model/fix';
import { lastIndexThat } from '../numbers';
import { MINUTE, SECOND } from '../time/units';
import type { Journal } from './journal';

export interface RecordedTrip {
  startAt: number;
  endAt: number;
  fixes: readonly Fix[];
  /** Empty on any phone but the one that recorded the trip. */
  journal: Journal;
}

interface Silence {
  from: number;
  to: number;
  before?: Fix;
  after?: Fix;
}

const LONG_SILENCE_MS = MINUTE;
/** Less is a parked car, which loses nothing by a silence. */
const DRIVEN_M = 200;
/** A receiver that has been switched off takes this long for its first fix. */
const WAKING_MS = 30 * SECOND;
/** A throttled app gets a few fixes at a time. Between two tunnels there are more. */
const TRICKLE_MS = 3 * SECOND;

function silencesOf({ fixes, startAt, endAt }: RecordedTrip) {
  const inOrder = [...fixes].sort((a, b) => a.t - b.t);
  const long: Silence[] = [];
  let longestMs = 0;
  for (let index = 0; index <= inOrder.length; index++) {
    const before = inOrder[index - 1];
    const after = inOrder[index];
    const from = Math.max(before?.t ?? startAt, startAt);
    const to = Math.min(after?.t ?? endAt, endAt);
    longestMs = Math.max(longestMs, to - from);
    if (to - from >= LONG_SILENCE_MS) long.push({ from, to, before, after });
  }
  return { long, longestMs };
}

/** The entries within a time, led by the one in force as it begins. */
const during = (journal: Journal, from: number, to: number): Journal =>
  journal.slice(
    lastIndexThat(journal, ({ at }) => at < from),
    lastIndexThat(journal, ({ at }) => at <= to) + 1,
  );

function backgroundMs(journal: Journal, from: number, to: number): number {
  return during(journal, from, to).reduce((sum, { at, inFront }, index, entries) => {
    const until = entries[index + 1]?.at ?? to;
    return inFront ? sum : sum + Math.max(until - Math.max(at, from), 0);
  }, 0);
}

/**
 * For how long the system seems to have withheld fixes from a moving car. A tunnel ends by itself.
 * Battery saving ends when the app is opened or launched anew, or lets a trickle through.
 */
export function withheldMs(trip: RecordedTrip, silences = silencesOf(trip).long): number {
  const { journal } = trip;
  const unseen = silences.filter(
    ({ from, to, before, after }) =>
      before &&
      after &&
      metresBetween(before, after) >= DRIVEN_M &&
      backgroundMs(journal, from, to) >= (to - from) / 2,
  );
  const endsWithTheApp = ({ to }: Silence) =>
    during(journal, to - WAKING_MS, to + WAKING_MS).some(
      ({ at, event, inFront }) =>
        (event === 'launched' || (event === 'switched' && inFront)) &&
        Math.abs(at - to) <= WAKING_MS,
    );
  const joins = (earlier?: Silence, later?: Silence) =>
    earlier && later && later.from - earlier.to <= TRICKLE_MS;
  return unseen
    .filter(
      (silence, index) =>
        endsWithTheApp(silence) ||
        joins(unseen[index - 1], silence) ||
        joins(silence, unseen[index + 1]),
    )
    .reduce((sum, { from, to }) => sum + to - from, 0);
}

/** How well the phone followed a trip. Nothing in it tells where the trip went. */
export function recordingDetails(trip: RecordedTrip) {
  const { startAt, endAt, fixes } = trip;
  const journal = trip.journal.filter(({ at }) => at <= endAt);
  const count = (event: string) => journal.filter((entry) => entry.event === event).length;
  const { long, longestMs } = silencesOf(trip);
  return {
    fixesPerMinute: (fixes.length * MINUTE) / Math.max(endAt - startAt, SECOND),
    longestSilenceMs: longestMs,
    phone:
      journal.length === 0
        ? null
        : {
            appRestarts: Math.max(count('launched') - 1, 0),
            gpsRestarts: count('restarted'),
            refusals: count('refused'),
            backgroundMs: backgroundMs(journal, startAt, endAt),
            withheldMs: withheldMs(trip, long),
            /** Each state that the permission was in, in order. */
            access: [...new Set(journal.map(({ access }) => access))],
            batterySaver: journal.some(({ batterySaver }) => batterySaver),
          },
  };
}
