import { metresBetween } from '../distance/haversine';
import type { Fix } from '../model/fix';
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
    const [before, after] = [inOrder[index - 1], inOrder[index]];
    const from = Math.max(before?.t ?? startAt, startAt);
    const to = Math.min(after?.t ?? endAt, endAt);
    longestMs = Math.max(longestMs, to - from);
    if (to - from >= LONG_SILENCE_MS) long.push({ from, to, before, after });
  }
  return { long, longestMs };
}

function backgroundMs(journal: Journal, from: number, to: number): number {
  return journal.reduce((sum, { at, inFront }, index) => {
    const until = Math.min(journal[index + 1]?.at ?? to, to);
    return inFront ? sum : sum + Math.max(until - Math.max(at, from), 0);
  }, 0);
}

/**
 * For how long the system seems to have withheld fixes from a moving car. A tunnel ends by itself.
 * Battery saving ends when the app is opened or launched anew, or lets a trickle through.
 */
export function withheldMs(trip: RecordedTrip): number {
  const { journal } = trip;
  const unseen = silencesOf(trip).long.filter(
    ({ from, to, before, after }) =>
      before &&
      after &&
      metresBetween(before, after) >= DRIVEN_M &&
      backgroundMs(journal, from, to) >= (to - from) / 2,
  );
  const endsWithTheApp = ({ to }: Silence) =>
    journal.some(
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
  return {
    fixesPerMinute: (fixes.length * MINUTE) / Math.max(endAt - startAt, SECOND),
    longestSilenceMs: silencesOf(trip).longestMs,
    phone:
      journal.length === 0
        ? null
        : {
            appRestarts: Math.max(count('launched') - 1, 0),
            gpsRestarts: count('restarted'),
            refusals: count('refused'),
            backgroundMs: backgroundMs(journal, startAt, endAt),
            withheldMs: withheldMs(trip),
            /** Each state that the permission was in, in order. */
            access: [...new Set(journal.map(({ access }) => access))],
            batterySaver: journal.some(({ batterySaver }) => batterySaver),
          },
  };
}
