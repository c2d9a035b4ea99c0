import { L17 } from '../l17';
import { daysBetween } from '../time/calendar';
import type { CurrentDeadline } from './derive';

/** A date this near comes before a training that is still km away. */
const SOON_DAYS = 30;
const MAX_APPOINTMENTS_SHOWN = 2;
const PROTOCOL_DAYS = 7;

/**
 * It needs the learner now. A past earliest exam date is a permission, and so is not overdue; nor
 * is a training that cannot take place before an earlier one has.
 */
export function isOverdue(deadline: CurrentDeadline, today: string): boolean {
  const { kind, done, dueAt, ownDueAt, training } = deadline;
  if (done || dueAt === null || kind === 'examEarliest' || training?.waitsFor) return false;
  return dueAt < today || (training !== null && ownDueAt === null);
}

function isSoon({ kind, done, dueAt, ownDueAt, training }: CurrentDeadline, today: string) {
  const date = training ? ownDueAt : dueAt;
  if (done || date === null || date < today) return false;
  const days = kind === 'permitEnd' ? Math.max(...L17.remindDaysBeforePermitEnds) : SOON_DAYS;
  return daysBetween(today, date) <= days;
}

/** Smaller is more pressing. */
function urgency(deadline: CurrentDeadline, today: string): number {
  if (deadline.done) return 3;
  if (isOverdue(deadline, today) || isSoon(deadline, today)) return 0;
  return deadline.training ? 1 : 2;
}

const isOpenTraining = ({ done, training }: CurrentDeadline) => !done && training !== null;
const dateOf = ({ doneOn, dueAt }: CurrentDeadline) => doneOn ?? dueAt ?? '';

/** The trainings in `deadlines` are in the law's order, and the open ones keep it. */
export function inOrderOfUrgency(deadlines: readonly CurrentDeadline[], today: string) {
  const trainings = deadlines.filter(isOpenTraining);
  return [...deadlines]
    .sort((a, b) => urgency(a, today) - urgency(b, today) || dateOf(a).localeCompare(dateOf(b)))
    .map((deadline) => (isOpenTraining(deadline) ? (trainings.shift() ?? deadline) : deadline));
}

/**
 * What Home and the website show of `deriveDeadlines`: the most pressing one, the next training,
 * the permit's end once it presses, and the nearest appointments. Empty once everything is done.
 */
export function comingUp(deadlines: readonly CurrentDeadline[], today: string): CurrentDeadline[] {
  const open = deadlines.filter(({ done }) => !done);
  const soon = open
    .filter((deadline) => isSoon(deadline, today))
    .sort((a, b) => dateOf(a).localeCompare(dateOf(b)));
  const shown = new Set([
    open[0],
    open.find(isOpenTraining),
    open.find((deadline) => deadline.kind === 'permitEnd' && urgency(deadline, today) === 0),
    ...soon.slice(0, MAX_APPOINTMENTS_SHOWN),
  ]);
  // A later training that is booked brings those before it along.
  const trainings = open.filter(isOpenTraining);
  const last = trainings.map((training) => shown.has(training)).lastIndexOf(true);
  const needed = trainings.slice(0, last + 1);
  return open.filter((deadline) => shown.has(deadline) || needed.includes(deadline));
}

/** The school asks for the protocol at each training: this one is due, or booked within a week. */
export function needsProtocol(deadline: CurrentDeadline, today: string): boolean {
  const { done, training, ownDueAt } = deadline;
  if (done || !training || training.waitsFor) return false;
  const isNear = ownDueAt !== null && daysBetween(today, ownDueAt) <= PROTOCOL_DAYS;
  return isNear || isOverdue(deadline, today);
}
