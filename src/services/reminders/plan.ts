import {
  deriveDeadlines,
  type CurrentDeadline,
  type DeadlineSources,
} from '@logbook/core/deadlines/derive';
import { deadlineStatus, deadlineTitle } from '@logbook/core/deadlines/describe';
import { reminderTimes, type trainingsToRemindOf } from '@logbook/core/deadlines/reminders';
import { formatKm, formatWhole } from '@logbook/core/format';
import type { Language } from '@logbook/core/model/fields';
import { translators } from '@/i18n';
import type { RemindedDeadline, Reminder } from './Reminders';

export type Trainings = ReturnType<typeof trainingsToRemindOf>;

function remindersOf(
  deadline: CurrentDeadline,
  passedMarks: Trainings,
  language: Language,
): Reminder[] {
  const t = translators[language];
  const { kind, dueAt, kmLeft } = deadline;
  const title = deadlineTitle(deadline, language);
  const byDate = (dueAt === null ? [] : reminderTimes(dueAt)).map(({ at, date }) => {
    // Worded for the day on which it appears. The km left by then are not known.
    return {
      key: date,
      at,
      title,
      body: deadlineStatus({ ...deadline, kmLeft: null }, date, language),
    };
  });
  const byKm = passedMarks
    .filter((training) => training.kind === kind)
    .map(({ dueAtKm }) => {
      const body = kmLeft
        ? t('deadlines.reminders.kmAhead', { km: formatKm(kmLeft, language) })
        : t('deadlines.reminders.kmReached', { km: formatWhole(dueAtKm, language) });
      return { key: 'km', title, body };
    });
  return [...byKm, ...byDate];
}

/** Every open deadline with its reminders. `passedMarks` are the trainings whose km reminder is due now. */
export const planReminders = (
  sources: DeadlineSources,
  passedMarks: Trainings,
  language: Language,
): RemindedDeadline[] =>
  deriveDeadlines(sources)
    .filter(({ done }) => !done)
    .map((deadline) => ({
      id: deadline.id,
      reminders: remindersOf(deadline, passedMarks, language),
    }));
