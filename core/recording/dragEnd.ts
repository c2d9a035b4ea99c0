import type { Track, TrackPoint } from '../distance/Track';
import type { Amendment, Recording } from './recording';

export type TripEnd = 'start' | 'end';

/** The smallest change that shows in the km. */
const STEP_M = 100;

interface Draggable {
  track: Track;
  recording: Pick<Recording, 'chosenStartAt' | 'chosenEndAt' | 'end'>;
}

/** How far along the track the trip starts and ends, in metres. */
export function endsAlong({ track, recording }: Draggable): Record<TripEnd, number> {
  const along = (t: number) => track.pointAt(t)?.along ?? 0;
  return {
    start: along(recording.chosenStartAt ?? -Infinity),
    end: along(recording.chosenEndAt ?? recording.end?.at ?? Infinity),
  };
}

/** Drivers change where the car halts. A halt fills most of the time spent near a place. */
function haltNear(track: Track, along: number, withinM: number): TrackPoint | null {
  const [before, after] = [track.pointAlong(along - withinM), track.pointAlong(along + withinM)];
  return before && after && track.pointAt((before.fix.t + after.fix.t) / 2);
}

/** Puts an end at `along` metres, or where it was recorded or the car halted if that is near. */
export function dragEnd(trip: Draggable, which: TripEnd, along: number, snapM: number): Amendment {
  const { track, recording } = trip;
  const ends = endsAlong(trip);
  const unchosen = { ...recording, chosenStartAt: null, chosenEndAt: null };
  const recorded = endsAlong({ track, recording: unchosen })[which];
  const isAtTip = along >= track.length - snapM;
  const near = isAtTip ? track.pointAt(Infinity) : haltNear(track, along, snapM);
  const snapsBack = Math.abs(along - recorded) <= snapM;
  const to = snapsBack ? recorded : (near?.along ?? 0);
  const within = which === 'start' ? Math.min(to, ends.end) : Math.max(to, ends.start);
  const t = within === recorded ? null : (track.pointAlong(within)?.fix.t ?? null);
  return which === 'start' ? { chosenStartAt: t } : { chosenEndAt: t };
}

/** Moves an end by about 0.1 km, or across a whole gap. */
export function stepEnd(trip: Draggable, which: TripEnd, direction: 1 | -1): Amendment {
  const { track, recording } = trip;
  const from = endsAlong(trip)[which];
  for (let metres = STEP_M; metres < track.length + STEP_M; metres += STEP_M) {
    const moved = dragEnd(trip, which, from + direction * metres, STEP_M / 2);
    if (endsAlong({ track, recording: { ...recording, ...moved } })[which] !== from) return moved;
  }
  return {};
}
