/** A trip as a row of stretches, and what the learner's taps do to that row. */
import type { Coordinate } from '../model/fields';
import type { Fix } from '../model/fix';
import { MIN_DOUBT_M } from './limits';

export type StretchKind = 'driven' | 'onFoot' | 'doubtful';
export type DoubtReason = 'awayFromCar' | 'longGap' | 'stop' | 'crash';

export interface Classification {
  kind: StretchKind;
  /** Why the learner must be asked, if the stretch is doubtful. */
  doubt: DoubtReason | null;
}

export interface Span {
  startAt: number;
  endAt: number;
}

export const isWithin = (spans: readonly Span[], t: number): boolean =>
  spans.some(({ startAt, endAt }) => t >= startAt && t <= endAt);

/** It begins where and when the one before it ended, so a halt belongs to what follows it. */
export interface Stretch extends Classification, Span {
  metres: number;
  from: Coordinate;
  to: Coordinate;
}

/** A time in which somebody else may have driven: after Stop, or while the app was dead. */
export interface Break extends Span {
  doubt: 'stop' | 'crash';
}

/** How a point hangs on the one before it. `none` adds no distance. */
export type Join = 'followed' | 'bridged' | 'longGap' | 'none';

/** A counted fix. Paths share their earlier points, so none is ever changed. */
export interface TrackPoint {
  readonly fix: Fix;
  /** The metres of all legs up to here, of whatever kind of stretch. */
  readonly along: number;
  readonly join: Join;
  /** Whether the phone was seen to stay in one spot during the leg. */
  readonly halted: boolean;
  readonly index: number;
  /** Left out of a saved state. */
  readonly before: TrackPoint | undefined;
}

/** A stretch inside the rule, where its ends are points of the path. */
export interface Part extends Classification {
  from: TrackPoint;
  to: TrackPoint;
}

export const lengthOf = ({ from, to }: Part): number => to.along - from.along;

export const metresOf = (stretches: readonly Stretch[]): number =>
  stretches.reduce((sum, { metres }) => sum + metres, 0);

export const placeOf = ({ fix: { lat, lon } }: TrackPoint): Coordinate => ({ lat, lon });

export const stretchOf = (part: Part): Stretch => ({
  kind: part.kind,
  doubt: part.doubt,
  startAt: part.from.fix.t,
  endAt: part.to.fix.t,
  metres: lengthOf(part),
  from: placeOf(part.from),
  to: placeOf(part.to),
});

/** Without empty parts, and with equal neighbours made one. */
export function joined(parts: readonly Part[]): Part[] {
  const row: Part[] = [];
  for (const part of parts) {
    const last = row.at(-1);
    if (part.to.index <= part.from.index) continue;
    if (last?.kind !== part.kind || last.doubt !== part.doubt) row.push(part);
    else row[row.length - 1] = { ...last, to: part.to };
  }
  return row;
}

/** What lies between two points. A missing one cuts nothing. */
export const cut = (parts: readonly Part[], from?: TrackPoint, to?: TrackPoint): Part[] =>
  joined(
    parts.map((part) => ({
      ...part,
      from: from && from.index > part.from.index ? from : part.from,
      to: to && to.index < part.to.index ? to : part.to,
    })),
  );

/** Doubts every ride between two points that is worth a question. */
export function doubted(
  parts: Part[],
  doubt: DoubtReason,
  from: TrackPoint,
  to: TrackPoint,
): Part[] {
  if (to.index <= from.index) return parts;
  const inside = joined(
    cut(parts, from, to).map((part) =>
      part.kind === 'onFoot' ? part : { ...part, kind: 'doubtful', doubt },
    ),
  ).flatMap((part) => (lengthOf(part) < MIN_DOUBT_M ? cut(parts, part.from, part.to) : part));
  return joined([...cut(parts, undefined, from), ...inside, ...cut(parts, to)]);
}
