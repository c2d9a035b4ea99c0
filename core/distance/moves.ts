/**
 * Stage 4: tells driving from walking, and the learner's car from other rides.
 *
 * Nobody gets into or out of a moving car. So the path is cut at every halt, and each move between
 * two halts is judged as a whole.
 */
import { SECOND } from '../time/units';
import { metresBetween } from './haversine';
import {
  MAX_JAM_HALT_MS,
  MAX_QUEUE_HALT_MS,
  MAX_WALKING_SPEED_MS,
  MIN_DOUBT_M,
  MIN_HALT_MS,
  MIN_SPEED_MS,
  MIN_WALK_MS,
  NEAR_CAR_M,
  PROVING_RIDE_M,
  VEHICLE_SPEED_MS,
} from './limits';
import { measuredSpeed } from './motion';
import {
  cut,
  joined,
  lengthOf,
  type Part,
  type TrackPoint,
  type Classification,
} from './stretches';

interface Move {
  from: TrackPoint;
  /** After a first leg that holds the halt. The figures below begin here. */
  setsOff: TrackPoint;
  to: TrackPoint;
  aboveWalkingM: number;
  atVehicleSpeedM: number;
  /** Since the last ride: the longest halt or silence, and where the first slow silence began. */
  longestHaltMs: number;
  vanishedAt: TrackPoint | null;
  /** If `from` is one end of a silence, the other. The move may have begun at either. */
  orFrom: TrackPoint | null;
}

export interface Moves {
  /** What is judged, up to where the open move begins. Never changed in place. */
  parts: Parts;
  open: Move;
}
type Parts = readonly Part[];

const DRIVEN: Classification = { kind: 'driven', doubt: null };
const ON_FOOT: Classification = { kind: 'onFoot', doubt: null };
const AWAY_FROM_CAR: Classification = { kind: 'doubtful', doubt: 'awayFromCar' };
const LONG_GAP: Classification = { kind: 'doubtful', doubt: 'longGap' };

const newMove = (from: TrackPoint, to: TrackPoint): Move => ({
  from,
  setsOff: to,
  to,
  aboveWalkingM: 0,
  atVehicleSpeedM: 0,
  longestHaltMs: 0,
  vanishedAt: null,
  orFrom: null,
});

export const movesFrom = (start: TrackPoint): Moves => ({ parts: [], open: newMove(start, start) });

export const copyOfMoves = ({ parts, open }: Moves): Moves => ({ parts, open: { ...open } });

/** Takes the path's next leg, which ends at `to`. */
export function addLeg(moves: Moves, to: TrackPoint): void {
  const { open } = moves;
  if (to.join === 'longGap') {
    moves.parts = extended(allParts(moves), LONG_GAP, open.to, to);
    moves.open = newMove(to, to);
  } else if (to.join === 'bridged') addSilence(moves, open.to, to);
  else if (to.halted || lacksTime(open.to, to)) beginMove(moves, to);
  else lengthenMove(open, to);
}

/** Where a standing receiver wanders too much to show a halt, the time that is missing does. */
function lacksTime(from: TrackPoint, to: TrackPoint): boolean {
  const spareMs = to.fix.t - from.fix.t - MIN_HALT_MS;
  return spareMs > 0 && to.along - from.along <= (MIN_SPEED_MS * spareMs) / SECOND;
}

/** Any silence may hide a halt. A slow one may be a walk as well as a jam in a tunnel. */
function addSilence(moves: Moves, from: TrackPoint, to: TrackPoint): void {
  beginMove(moves, from);
  const { open } = moves;
  open.longestHaltMs = Math.max(open.longestHaltMs, to.fix.t - from.fix.t);
  if (speedOf(from, to) > MAX_WALKING_SPEED_MS) {
    open.orFrom = to;
    lengthenMove(open, to);
  } else {
    open.setsOff = open.to = to;
    open.vanishedAt ??= from;
    beginMove(moves, to);
    moves.open.orFrom = from;
  }
}

const speedOf = (from: TrackPoint, to: TrackPoint) =>
  Math.max(measuredSpeed(to.fix), ((to.along - from.along) * SECOND) / (to.fix.t - from.fix.t));

/** The stretches so far. A ride that is too short to ask about stays part of the walk before it. */
export const partsOf = (moves: Moves): Part[] =>
  joined(
    allParts(moves).map((part) =>
      part.doubt === 'awayFromCar' && lengthOf(part) < MIN_DOUBT_M ? { ...part, ...ON_FOOT } : part,
    ),
  );

function beginMove(moves: Moves, setsOff: TrackPoint): void {
  const ended = moves.open;
  moves.parts = withMove(moves.parts, ended);
  const open = (moves.open = newMove(moves.parts.at(-1)?.to ?? ended.from, setsOff));
  open.longestHaltMs = setsOff.fix.t - ended.to.fix.t;
  if (isRide(ended)) return;
  open.longestHaltMs = Math.max(open.longestHaltMs, ended.longestHaltMs);
  open.vanishedAt = ended.vanishedAt;
}

function lengthenMove(move: Move, to: TrackPoint): void {
  const from = move.to;
  move.to = to;
  // A proven ride lasts until the next halt, however slow it gets.
  if (move.atVehicleSpeedM >= PROVING_RIDE_M) return;
  const speed = speedOf(from, to);
  if (speed > MAX_WALKING_SPEED_MS) move.aboveWalkingM += to.along - from.along;
  if (speed > VEHICLE_SPEED_MS) move.atVehicleSpeedM += to.along - from.along;
}

/** With the open move. Movement that nothing has shown to be a walk is driving. */
function allParts({ parts, open }: Moves): Parts {
  const judged = withMove(parts, open);
  return judged.length > 0 ? judged : extended([], DRIVEN, open.from, open.to);
}

const isRide = ({ setsOff, to, atVehicleSpeedM, aboveWalkingM }: Move) =>
  atVehicleSpeedM >= PROVING_RIDE_M || aboveWalkingM > (to.along - setsOff.along) / 2;

function withMove(parts: Parts, move: Move): Parts {
  const { from, setsOff, to, vanishedAt } = move;
  if (isRide(move)) return withRide(continued(parts, setsOff), move);
  if (to.fix.t - setsOff.fix.t < MIN_WALK_MS) return continued(parts, to);
  // Who comes out of a slow silence on foot has left the car in a garage.
  const start = vanishedAt && vanishedAt.index < from.index ? vanishedAt : from;
  return extended(cut(parts, undefined, start), ON_FOOT, start, to);
}

/** A car stays where it is parked, so a ride after a walk is the learner's only from there. */
function withRide(parts: Parts, move: Move): Parts {
  const { from, orFrom, setsOff, to } = move;
  const before = parts.findLast(isNoGap);
  const drives = parts.filter(({ kind }) => kind === 'driven');
  const car = drives.some((drive) => lengthOf(drive) >= MIN_DOUBT_M) && drives.at(-1)?.to;
  if (!before || !car || before.kind === 'driven')
    return extended(parts, DRIVEN, parts.at(-1)?.to ?? from, to);

  const fromCarM = Math.min(
    ...[from, orFrom ?? from].map(({ fix }) => metresBetween(car.fix, fix)),
  );
  const isNear = before.kind !== 'doubtful' && fromCarM <= NEAR_CAR_M;
  // A walk to the learner's car comes back to it.
  const ledAway =
    before.kind === 'onFoot' &&
    before.from.index === car.index &&
    before === parts.at(-1) &&
    fromCarM > lengthOf(before) / 2;
  if (!ledAway) return extended(parts, isNear ? DRIVEN : AWAY_FROM_CAR, setsOff, to);
  // This one led straight away: it was the car creeping in a queue, or the way to a platform.
  const wasJam = move.longestHaltMs <= MAX_JAM_HALT_MS && move.atVehicleSpeedM >= PROVING_RIDE_M;
  const wasQueue = wasJam || (isNear && setsOff.fix.t - from.fix.t <= MAX_QUEUE_HALT_MS);
  return wasQueue
    ? extended(parts.slice(0, -1), DRIVEN, car, to)
    : extended(parts, AWAY_FROM_CAR, setsOff, to);
}

/** What is too short or slow to judge goes on as before. At the start, it joins what follows. */
function continued(parts: Parts, to: TrackPoint): Parts {
  const last = parts.at(-1);
  return last ? extended(parts, parts.findLast(isNoGap) ?? DRIVEN, last.to, to) : parts;
}

const isNoGap = ({ doubt }: Part) => doubt !== 'longGap';

const extended = (
  parts: Parts,
  { kind, doubt }: Classification,
  from: TrackPoint,
  to: TrackPoint,
) => joined([...parts, { kind, doubt, from, to }]);
