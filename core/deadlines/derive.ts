import { kmLeft, totalKm, type Countable } from '../distance/total';
import { L17 } from '../l17';
import type { Deadline, DeadlineKind } from '../model/deadline';
import type { Profile } from '../model/profile';
import { isCarryOver, type Trip } from '../model/trip';
import { addDays, startsFrom } from '../time/calendar';
import { deviceWallTime, tripStart } from '../time/wallTime';
import { earliestExamDate, permitEndDate } from './dates';
import { inOrderOfUrgency } from './order';

export type DatedDistance = Countable & Pick<Trip, 'startAt' | 'startUtcOffset' | 'source'>;

export interface DeadlineSources {
  profile: Pick<Profile, 'birthDate' | 'permitDate' | 'targetKm'>;
  /** In any order. */
  trips: readonly DatedDistance[];
  /** The records that the learner has edited or added. A built-in deadline needs none. */
  stored: readonly Deadline[];
  /** The viewer's calendar date. */
  today: string;
}

export type TrainingKind = (typeof L17.trainings)[number]['kind'];

export interface TrainingProgress {
  /** The total from which it may take place. */
  dueAtKm: number;
  kmLeft: number;
  kmAfterPrevious: number;
  /** The earliest training that has to come first and is still open. */
  waitsFor: TrainingKind | null;
  /** The total at the training before, where that has moved `dueAtKm`. */
  countedFromKm: number | null;
  /**
   * The training before lies within the paper protocol, which alone knows the total of that day.
   */
  countsFromPaper: boolean;
}

/** A deadline as it stands. */
export interface CurrentDeadline extends Pick<Deadline, 'id' | 'title' | 'done' | 'doneOn'> {
  /** The permit's end follows from the profile alone, and has no record. */
  kind: DeadlineKind | 'permitEnd';
  /** The learner's own date, or else `calculatedDueAt`. */
  dueAt: string | null;
  ownDueAt: string | null;
  /** For a training, the day on which its km were reached. */
  calculatedDueAt: string | null;
  training: TrainingProgress | null;
}

function dateOfReaching(km: number, oldestFirst: readonly DatedDistance[]): string | null {
  let driven = 0;
  const trip = oldestFirst.find((next) => (driven = totalKm([next], driven)) >= km);
  return trip ? tripStart(trip).date : null;
}

/**
 * A record from 0.1.0 or the plain routes may lack the day. Its appointment then stands for that,
 * unless it was still to come when the record was marked done.
 */
function dayDone({ done, doneOn, dueAt, updatedAt }: Deadline, today: string): string | null {
  if (!done) return null;
  const markedOn = deviceWallTime(updatedAt).date;
  const day = doneOn ?? (dueAt !== null && dueAt < markedOn ? dueAt : markedOn);
  return day < today ? day : today;
}

/**
 * Null while it is open. A trip of that very day follows the training only if it began once that
 * was marked done.
 */
function totalAtTraining(record: Deadline | undefined, { trips, today }: DeadlineSources) {
  const day = record && dayDone(record, today);
  if (!day) return null;
  const [fromThatDay, fromNextDay] = [startsFrom(day), startsFrom(addDays(day, 1))];
  const follows = (trip: DatedDistance) =>
    fromNextDay(trip) || (fromThatDay(trip) && trip.startAt > record.updatedAt);
  return totalKm(trips.filter((trip) => !follows(trip)));
}

function current(
  kind: CurrentDeadline['kind'],
  record: Deadline | undefined,
  calculatedDueAt: string | null,
  today: string,
): CurrentDeadline {
  const ownDueAt = record?.dueAt ?? null;
  return {
    id: record?.id ?? kind,
    kind,
    title: record?.title ?? '',
    done: record?.done ?? false,
    doneOn: record ? dayDone(record, today) : null,
    dueAt: ownDueAt ?? calculatedDueAt,
    ownDueAt,
    calculatedDueAt,
    training: null,
  };
}

function trainingsOf(sources: DeadlineSources): CurrentDeadline[] {
  const { trips, stored, today } = sources;
  const oldestFirst = [...trips].sort((a, b) => a.startAt - b.startAt);
  const total = totalKm(trips);
  const paper = trips.find(isCarryOver);
  let waitsFor: TrainingKind | null = null;
  let previous = { dueAtKm: 0, doneAtKm: null as number | null, doneOn: null as string | null };
  return L17.trainings.map(({ kind, dueAtKm: leastKm, kmAfterPrevious }) => {
    const record = stored.find(({ id }) => id === kind);
    const doneAtKm = totalAtTraining(record, sources);
    const fromKm = kmAfterPrevious > 0 ? previous.doneAtKm : null;
    const counted = totalKm([{ distanceKm: kmAfterPrevious, status: 'saved' }], fromKm ?? 0);
    // One that is done asks for no more km than there were on its day.
    const dueAtKm = Math.max(leastKm, previous.dueAtKm, Math.min(counted, doneAtKm ?? counted));
    const training = {
      dueAtKm,
      kmLeft: kmLeft(dueAtKm, total),
      kmAfterPrevious,
      waitsFor,
      countedFromKm: counted > leastKm ? fromKm : null,
      countsFromPaper:
        paper !== undefined &&
        kmAfterPrevious > 0 &&
        previous.doneOn !== null &&
        previous.doneOn < tripStart(paper).date &&
        paper.distanceKm + kmAfterPrevious > dueAtKm,
    };
    const deadline = current(kind, record, dateOfReaching(dueAtKm, oldestFirst), today);
    if (!deadline.done) waitsFor ??= kind;
    previous = { dueAtKm, doneAtKm, doneOn: deadline.doneOn };
    return { ...deadline, training };
  });
}

function examOf({ profile, stored, today }: DeadlineSources): CurrentDeadline {
  const birthday = earliestExamDate(profile.birthDate);
  const record = stored.find(({ id }) => id === 'examEarliest');
  const exam = current('examEarliest', record, birthday, today);
  // An older phone, or one that has not seen the new date of birth, can store an impossible day.
  const impossible = exam.ownDueAt !== null && exam.ownDueAt < birthday;
  return impossible ? { ...exam, dueAt: birthday, ownDueAt: null } : exam;
}

/** Every deadline, the most pressing first and those done last. */
export function deriveDeadlines(sources: DeadlineSources): CurrentDeadline[] {
  const { profile, stored, today } = sources;
  const exam = examOf(sources);
  const permit =
    profile.permitDate && !exam.done
      ? [current('permitEnd', undefined, permitEndDate(profile.permitDate), today)]
      : [];
  const custom = stored
    .filter(({ kind }) => kind === 'custom')
    .map((record) => current('custom', record, null, today));
  return inOrderOfUrgency([...trainingsOf(sources), exam, ...permit, ...custom], today);
}

/** The trainings among the result of `deriveDeadlines`, in the law's order. */
export const trainingsIn = (deadlines: readonly CurrentDeadline[]) =>
  L17.trainings.flatMap(({ kind }) => {
    const {
      done = false,
      doneOn = null,
      training,
    } = deadlines.find((each) => each.kind === kind) ?? {};
    return training ? [{ ...training, kind, done, doneOn }] : [];
  });
