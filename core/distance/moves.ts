/**
 * Stage 4: tells driving from walking, and the learner's car from other rides.
 *
 * Nobody gets into or out of a moving car. So the path is cut at every halt, and each move between
 * two halts is judged as a whole.
 */
import { SECOND } from '../time/units';
import { metresBetween } from './haversine';
import type { TrackPoint } from './legs';
import {
  MAX_WALKING_SPEED_MS,
  MIN_DOUBT_M,
  MIN_HALT_MS,
  MIN_SPEED_MS,
  MIN_WALK_MS,
  NEAR_CAR_M,
  PROVING_RIDE_M,
  VEHICLE_SPEED_MS,
} from './limits';
import { joined, lengthOf, type Part, type Verdict } from './stretches';

interface Move {
  from: TrackPoint;
  to: TrackPoint;
  /** These leave out a first leg that holds a halt. */
  ms: number;
  metres: number;
  aboveWalkingM: number;
  atVehicleSpeedM: number;
}

export interface Moves {
  /** Never changed in place. Moves that were too short or slow to judge follow the last part. */
  parts: readonly Part[];
  open: Move;
}

const DRIVEN: Verdict = { kind: 'driven', doubt: null };
const ON_FOOT: Verdict = { kind: 'onFoot', doubt: null };
const AWAY_FROM_CAR: Verdict = { kind: 'doubtful', doubt: 'awayFromCar' };
const LONG_GAP: Verdict = { kind: 'doubtful', doubt: 'longGap' };

const moveFrom = (from: TrackPoint): Move => ({
  from,
  to: from,
  ms: 0,
  metres: 0,
  aboveWalkingM: 0,
  atVehicleSpeedM: 0,
});

export const movesFrom = (start: TrackPoint): Moves => ({ parts: [], open: moveFrom(start) });

export const copyOfMoves = ({ parts, open }: Moves): Moves => ({ parts, open: { ...open } });

/** Takes the path's next leg, which ends at `to`. */
export function addLeg(moves: Moves, to: TrackPoint): void {
  const from = moves.open.to;
  const metres = to.along - from.along;
  const ms = to.fix.t - from.fix.t;
  // A silence at walking pace may be a walk, a jam in a tunnel, or a halt and a drive.
  const isBlind = to.join === 'bridged' && to.speed <= MAX_WALKING_SPEED_MS;
  const holdsHalt = ms - (metres / MIN_SPEED_MS) * SECOND >= MIN_HALT_MS;

  if (to.join === 'longGap' || isBlind) {
    const parts = withOpenMove(moves);
    moves.parts = isBlind ? continued(parts, from, to) : extended(parts, LONG_GAP, from, to);
    moves.open = moveFrom(to);
    return;
  }
  if (holdsHalt) {
    moves.parts = withMove(moves.parts, moves.open);
    moves.open = moveFrom(from);
  }
  const { open } = moves;
  open.to = to;
  if (holdsHalt && to.join !== 'bridged') return;
  open.ms += ms;
  open.metres += metres;
  if (to.speed > MAX_WALKING_SPEED_MS) open.aboveWalkingM += metres;
  if (to.speed > VEHICLE_SPEED_MS) open.atVehicleSpeedM += metres;
}

/** The stretches so far. A ride that is too short to ask about stays part of the walk before it. */
export const partsOf = (moves: Moves): Part[] =>
  joined(
    withOpenMove(moves).map((part) =>
      part.doubt === 'awayFromCar' && lengthOf(part) < MIN_DOUBT_M ? { ...part, ...ON_FOOT } : part,
    ),
  );

/** Where no more is known, a move that cannot be judged goes on as before. */
function withOpenMove({ parts, open }: Moves): readonly Part[] {
  const judged = withMove(parts, open);
  return continued(judged, judged.at(-1)?.to ?? open.from, open.to);
}

function withMove(parts: readonly Part[], move: Move): readonly Part[] {
  const { from, to } = move;
  const isRide = move.atVehicleSpeedM >= PROVING_RIDE_M || move.aboveWalkingM > move.metres / 2;
  if (isRide) return withRide(parts, from, to);
  return move.ms >= MIN_WALK_MS ? extended(parts, ON_FOOT, from, to) : continued(parts, from, to);
}

/** A car stays where it is parked, so a ride after a walk is the learner's only from there. */
function withRide(parts: readonly Part[], from: TrackPoint, to: TrackPoint): readonly Part[] {
  const before = parts.findLast(({ doubt }) => doubt !== 'longGap');
  const drives = parts.filter(({ kind }) => kind === 'driven');
  const car = drives.some((drive) => lengthOf(drive) >= MIN_DOUBT_M) && drives.at(-1)?.to;
  if (!before || !car || before.kind === 'driven') return extended(parts, DRIVEN, from, to);

  const fromCarM = metresBetween(car.fix, from.fix);
  if (before.kind === 'doubtful' || fromCarM > NEAR_CAR_M)
    return extended(parts, AWAY_FROM_CAR, from, to);
  // A walk comes back to the car. What only led away from it was the car itself, creeping.
  const hasCrept = before === parts.at(-1) && fromCarM > lengthOf(before) / 2;
  return hasCrept
    ? extended(parts.slice(0, -1), DRIVEN, before.from, to)
    : extended(parts, DRIVEN, from, to);
}

const continued = (parts: readonly Part[], from: TrackPoint, to: TrackPoint) =>
  extended(parts, parts.findLast(({ doubt }) => doubt !== 'longGap') ?? DRIVEN, from, to);

const extended = (
  parts: readonly Part[],
  { kind, doubt }: Verdict,
  from: TrackPoint,
  to: TrackPoint,
) => joined([...parts, { kind, doubt, from, to }]);
