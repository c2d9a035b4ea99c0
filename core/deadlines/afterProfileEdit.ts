import type { Deadline } from '../model/deadline';
import type { Profile } from '../model/profile';
import { earliestExamDate } from './dates';
import type { DeadlineDraft } from './form';

/** The open exam that the learner has booked for a day before this 17th birthday. */
export const impossibleExam = (birthDate: string, stored: readonly Deadline[]) =>
  stored.find(
    ({ kind, done, dueAt }) =>
      kind === 'examEarliest' && !done && dueAt !== null && dueAt < earliestExamDate(birthDate),
  );

/**
 * The deadlines to save together with an edit of the profile, on the phone and on the server.
 * Calculated dates follow by themselves, and an appointment stays unless it has become impossible.
 */
export function deadlinesAfterProfileEdit(
  before: Profile | null | undefined,
  after: Profile | null | undefined,
  stored: readonly Deadline[],
): DeadlineDraft[] {
  if (!before || !after || before.birthDate === after.birthDate) return [];
  const exam = impossibleExam(after.birthDate, stored);
  return exam ? [{ ...exam, dueAt: null, remindAt: [] }] : [];
}
