/** Stage 3: leaves out standstill and jitter, and measures the legs between the other fixes. */
import type { Fix } from '../model/fix';
import { SECOND } from '../time/units';
import { metresBetween } from './haversine';
import {
  CAR_LENGTH_M,
  LENGTHS_WITH_SPEED,
  LENGTHS_WITHOUT_SPEED,
  MAX_DRIFT_M,
  MAX_INTERVAL_MS,
  MIN_DOUBT_M,
  MIN_LEG_M,
  MIN_SPEED_MS,
  VEHICLE_SPEED_MS,
  VISIBLE_GAP_MS,
} from './limits';
import { holdsCourse, isPossible, measuredSpeed, swerves, TOP_SPEED_MS } from './motion';
import { addLeg, copyOfMoves, movesFrom, partsOf, type Moves } from './moves';
import type { Part } from './stretches';

/** How a point hangs on the one before it. `none` adds no distance. */
export type Join = 'followed' | 'bridged' | 'longGap' | 'none';

/** A counted fix. Paths share their earlier points, so none is ever changed. */
export interface TrackPoint {
  readonly fix: Fix;
  /** The metres of all legs up to here, of whatever kind of stretch. */
  readonly along: number;
  readonly join: Join;
  /** The speed at this fix: the measured one, or else that of the step to it. */
  readonly speed: number;
  readonly index: number;
  /** Left out of a saved state. */
  readonly before: TrackPoint | undefined;
}

export interface Path {
  start: Fix;
  /** The two latest fixes, counted or not. */
  last: Fix;
  beforeLast: Fix | null;
  /** The latest leg. It can be taken back until the next is known, so `moves` does not have it. */
  legStart: TrackPoint | null;
  end: TrackPoint;
  moves: Moves;
  lastMovedAt: number | null;
  /** The speed of the latest step if it seemed real, else 0. Any is believable before the first. */
  pace: number;
  /** From 0 while standing to 1 or more while moving. */
  evidence: number;
  /** How many fixes were given up before `start`, and how many skipped since. */
  badStart: number;
  standing: number;
  jitter: number;
  bridgedGaps: number;
}

export function pathFrom(fix: Fix, badStart: number): Path {
  const end: TrackPoint = { fix, along: 0, join: 'none', speed: 0, index: 0, before: undefined };
  return {
    start: fix,
    last: fix,
    beforeLast: null,
    legStart: null,
    end,
    moves: movesFrom(end),
    lastMovedAt: null,
    pace: TOP_SPEED_MS,
    evidence: 0,
    badStart,
    standing: 0,
    jitter: 0,
    bridgedGaps: 0,
  };
}

export const copyOfPath = (path: Path): Path => ({ ...path, moves: copyOfMoves(path.moves) });

export const isUnderWay = ({ evidence, lastMovedAt, last }: Path): boolean =>
  evidence >= 1 || lastMovedAt === last.t;

/** The path's stretches as they stand, with its latest leg. */
export function partsOfPath(path: Path): Part[] {
  const moves = copyOfMoves(path.moves);
  if (path.legStart) addLeg(moves, path.end);
  return partsOf(moves);
}

/** Takes a fix that follows the path's last one, `step` metres away. */
export function extendPath(path: Path, fix: Fix, step: number): void {
  const { last, end } = path;
  const ms = fix.t - last.t;
  const pace = (step * SECOND) / ms;
  weighStep(path, fix, pace);
  path.beforeLast = last;
  path.last = fix;

  const isMoving = path.evidence >= 1;
  const leg = end.fix.t === last.t ? step : metresBetween(end.fix, fix);
  if (leg > (isMoving ? MIN_LEG_M : driftBetween(end.fix, fix)))
    countLeg(path, fix, leg, ms, measuredSpeed(fix) || pace);
  else if (isMoving) path.jitter++;
  else path.standing++;
}

/** A copy of the path that goes on at a fix which does not follow its last one. */
export function pathAcross(
  from: Path,
  fix: Fix,
  what: 'gap' | 'frozen' | 'longGap' | 'jump',
): Path {
  const path = { ...copyOfPath(from), last: fix, beforeLast: null, pace: TOP_SPEED_MS };
  const leg = metresBetween(from.end.fix, fix);
  const ms = fix.t - (what === 'frozen' ? from.end.fix : from.last).t;
  const isBridged = what === 'gap' || what === 'frozen';
  path.evidence = isBridged && isUnderWay(from) ? 1 : 0;
  if (isBridged) countLeg(path, fix, leg, ms, Math.max(measuredSpeed(fix), (leg * SECOND) / ms));
  else if (what === 'longGap' && leg >= MIN_DOUBT_M && isPossible(leg, ms))
    addPoint(path, fix, leg, 'longGap', 0);
  else addPoint(path, fix, 0, 'none', 0);
  return path;
}

/** An accuracy holds for two fixes out of three; twice as much holds for nearly all. */
const driftBetween = (a: Fix, b: Fix) =>
  Math.max(MAX_DRIFT_M, 2 * ((a.accuracyM || 0) + (b.accuracyM || 0)));

/** Decides whether the phone is moving or its position is only wandering. */
function weighStep(path: Path, fix: Fix, pace: number): void {
  const { beforeLast, last } = path;
  const ms = fix.t - last.t;
  const speed = measuredSpeed(fix);
  let isReal = pace >= MIN_SPEED_MS;
  // A car at speed needs no further proof, and over a long step it may have turned or pulled up.
  const goesOn = path.evidence >= 1 && (pace >= VEHICLE_SPEED_MS || ms > MAX_INTERVAL_MS);
  if (isReal && !goesOn) {
    if (speed > 0) isReal = speed >= MIN_SPEED_MS && pace * 2 >= speed;
    else if (beforeLast) isReal = holdsCourse(beforeLast, last, fix);
  }
  // One step supplies one length at most, since it may be a jump.
  const lengths = Math.min(1, (pace * ms) / SECOND / CAR_LENGTH_M);
  const needed = speed > 0 ? LENGTHS_WITH_SPEED : LENGTHS_WITHOUT_SPEED;
  path.evidence = isReal ? path.evidence + lengths / needed : 0;
  path.pace = isReal ? pace : 0;
}

function countLeg(path: Path, fix: Fix, leg: number, silenceMs: number, speed: number): void {
  const { legStart, end } = path;
  path.lastMovedAt = fix.t;
  if (silenceMs > VISIBLE_GAP_MS) {
    path.bridgedGaps++;
    addPoint(path, fix, leg, 'bridged', speed);
  } else if (legStart && end.join === 'followed' && swerves(legStart.fix, end.fix, fix)) {
    // No car can have passed through the end, so the latest leg is drawn straight to this fix.
    path.jitter++;
    path.end = pointAfter(legStart, fix, metresBetween(legStart.fix, fix), 'followed', speed);
  } else addPoint(path, fix, leg, 'followed', speed);
}

function addPoint(path: Path, fix: Fix, leg: number, join: Join, speed: number): void {
  if (path.legStart) addLeg(path.moves, path.end);
  path.legStart = path.end;
  path.end = pointAfter(path.end, fix, leg, join, speed);
}

function pointAfter(before: TrackPoint, fix: Fix, leg: number, join: Join, speed: number) {
  return { fix, along: before.along + leg, join, speed, index: before.index + 1, before };
}
