import { metresOf, type Span, type Stretch } from '../distance/stretches';
import { metresToKm } from '../distance/total';
import type { Track } from '../distance/Track';
import { MIN_DOUBT_M } from '../distance/limits';
import type { Answer } from '../model/marks';
import { RECORDING_RULES as RULES, type Recording } from './recording';

/** `cutOff` is driving before the chosen start or after the end. */
export interface JudgedStretch extends Omit<Stretch, 'kind'> {
  kind: Stretch['kind'] | 'cutOff';
  /** Null while the learner has yet to say. */
  counts: boolean | null;
}

/** What a recording amounts to, given the learner's taps and answers so far. */
export interface Summary extends Span {
  km: number;
  stretches: JudgedStretch[];
  /** The counted stretches, joined where they touch. */
  countedSpans: Span[];
  hasOpenDoubt: boolean;
  isShort: boolean;
}

/** The steps from the car to the door, or rolling on after Stop, are not worth a line. */
export const isNotable = ({ kind, metres }: JudgedStretch): boolean =>
  metres >= (kind === 'cutOff' ? MIN_DOUBT_M : MIN_DOUBT_M / 2);

export const overlaps = (a: Span, b: Span): boolean => a.startAt < b.endAt && b.startAt < a.endAt;

/** By overlap, since a stretch still grows, and a dragged end shortens it. */
export const isAnswerTo = (answer: Answer, stretch: Pick<Stretch, 'kind'> & Span): boolean =>
  answer.kind === stretch.kind && overlaps(answer, stretch);

function judge(stretch: Stretch, answers: readonly Answer[]): JudgedStretch {
  const isWorthAsking = stretch.kind === 'doubtful' && stretch.metres >= MIN_DOUBT_M;
  const byDefault = isWorthAsking ? null : stretch.kind === 'driven';
  const answer = answers.findLast((given) => isAnswerTo(given, stretch));
  return { ...stretch, counts: answer?.counts ?? byDefault };
}

/** Two breaks with no driving between them are still two questions. */
function onePerBreak(stretch: Stretch, track: Track, breaks: Recording['breaks']): Stretch[] {
  const own = breaks.filter((pause) => pause.doubt === stretch.doubt && overlaps(pause, stretch));
  if (own.length < 2) return [stretch];
  const cuts = [stretch.startAt, ...own.slice(1).map(({ startAt }) => startAt)];
  return cuts.flatMap((startAt, index) =>
    track.stretches({ breaks, startAt, endAt: cuts[index + 1] ?? stretch.endAt }),
  );
}

function cutOff(stretches: readonly Stretch[]): JudgedStretch[] {
  const rides = stretches.filter(({ kind }) => kind !== 'onFoot');
  const [first, last] = [rides[0], rides.at(-1)];
  if (!first || !last) return [];
  const whole = { ...first, endAt: last.endAt, to: last.to, metres: metresOf(rides) };
  return [{ ...whole, kind: 'cutOff', doubt: null, counts: false }];
}

function joined(spans: readonly Span[]): Span[] {
  const runs: Span[] = [];
  for (const { startAt, endAt } of spans) {
    const last = runs.at(-1);
    if (last?.endAt === startAt) last.endAt = endAt;
    else runs.push({ startAt, endAt });
  }
  return runs;
}

/** Stop gives the time of arrival, unless the car had arrived well before it. */
function endOf(recording: Recording, track: Track, within: JudgedStretch[], stopAt: number) {
  const last = within.findLast(({ counts }) => counts);
  const isTapped = recording.end?.reason === 'stopped' && recording.chosenEndAt === null;
  if (!last) return isTapped ? stopAt : recording.startAt;
  const arrivedAt = track.pointAt(last.endAt)?.fix.t ?? last.endAt;
  const isPrompt =
    last === within.at(-1) &&
    stopAt - arrivedAt < RULES.promptAfterStillMs &&
    recording.breaks.every(({ endAt }) => endAt < arrivedAt);
  return isTapped && isPrompt ? stopAt : arrivedAt;
}

/** The one place where stretches, taps and answers become km and times. It reads no fix. */
export function summaryOf(recording: Recording, track: Track, now: number): Summary {
  const { breaks, answers, chosenStartAt, chosenEndAt, end } = recording;
  const from = chosenStartAt ?? undefined;
  const until = chosenEndAt ?? end?.at;
  const within = track
    .stretches({ breaks, startAt: from, endAt: until })
    .flatMap((stretch) => onePerBreak(stretch, track, breaks))
    .map((stretch) => judge(stretch, answers));
  const counted = within.filter(({ counts }) => counts);

  const [first] = counted;
  const startAt = first && first !== within[0] ? first.startAt : (from ?? recording.startAt);
  const endAt = Math.max(startAt, end ? endOf(recording, track, within, end.at) : now);
  const km = metresToKm(counted.reduce((sum, { metres }) => sum + metres, 0));
  return {
    startAt,
    endAt,
    km,
    stretches: [
      ...(from === undefined ? [] : cutOff(track.stretches({ breaks, endAt: from }))),
      ...within,
      ...(until === undefined ? [] : cutOff(track.stretches({ breaks, startAt: until }))),
    ],
    countedSpans: joined(counted),
    hasOpenDoubt: within.some(({ counts }) => counts === null),
    isShort: km < RULES.shortBelowKm || endAt - startAt < RULES.shortBelowMs,
  };
}
