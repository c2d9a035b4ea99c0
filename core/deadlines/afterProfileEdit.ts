import type { Deadline } from '../model/deadline';
import type { Profile } from '../model/profile';
import { recalculated, type DeadlineDraft } from './form';

/** The deadlines to save together with an edit of the profile, on the phone and on the server. */
export function deadlinesAfterProfileEdit(
  before: Profile | null | undefined,
  after: Profile | null | undefined,
  stored: readonly Deadline[],
): DeadlineDraft[] {
  if (!before || !after) return [];
  const moved = before.birthDate !== after.birthDate || before.courseDate !== after.courseDate;
  return moved ? recalculated(stored) : [];
}
