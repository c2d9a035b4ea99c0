import { z } from 'zod';
import type { Deadline } from '../model/deadline';
import { TEXT_LIMITS } from '../model/fields';
import { isFormDate, problem, requiredText } from '../tripForm/fields';
import type { CurrentDeadline } from './derive';
import { reminderTimes } from './reminders';

export type DeadlineDraft = Omit<Deadline, 'updatedAt'>;

export const newDeadline = (id: string): CurrentDeadline => ({
  id,
  kind: 'custom',
  title: '',
  dueAt: null,
  done: false,
  calculatedDueAt: null,
  kmLeft: null,
});

/** Turns the form of `deadline` into its record. */
export function deadlineFormSchema({ id, kind, calculatedDueAt }: CurrentDeadline) {
  const custom = kind === 'custom';
  const date = z.string().refine((text) => text === '' || isFormDate(text), problem('notADate'));
  return z
    .object({
      title: custom ? requiredText(TEXT_LIMITS.name) : z.string(),
      dueAt: custom ? date.min(1, problem('required')) : date,
      done: z.boolean(),
    })
    .transform(({ title, dueAt, done }): DeadlineDraft => {
      const shown = dueAt || calculatedDueAt;
      const remindAt = shown && !done ? reminderTimes(shown).map(({ at }) => at) : [];
      // An open deadline without a date of its own follows profile and total. A done one keeps the date it showed.
      return {
        id,
        kind,
        title,
        done,
        remindAt,
        dueAt: !done && shown === calculatedDueAt ? null : shown,
      };
    });
}

export const deadlineAsText = ({ title, dueAt, done }: CurrentDeadline) => ({
  title,
  dueAt: dueAt ?? '',
  done,
});

/** The records to save after the birth date or course date has changed: each open built-in deadline loses the learner's own date. */
export const recalculated = (stored: readonly Deadline[]): DeadlineDraft[] =>
  stored
    .filter(({ kind, done, dueAt }) => kind !== 'custom' && !done && dueAt !== null)
    .map((deadline) => ({ ...deadline, dueAt: null, remindAt: [] }));
