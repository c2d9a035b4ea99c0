import { kmLeft } from '../distance/total';
import { L17 } from '../l17';
import { addDays } from '../time/calendar';
import { dayjs } from '../time/dayjs';
import type { CurrentDeadline, TrainingProgress } from './derive';

/** When to remind of a date, on this device's clock, and the calendar date on which that falls. */
export const reminderTimes = (
  kind: CurrentDeadline['kind'],
  dueAt: string,
): { at: number; date: string }[] =>
  (kind === 'permitEnd' ? L17.remindDaysBeforePermitEnds : L17.remindDaysBefore).map((days) => {
    const date = addDays(dueAt, -days);
    return { date, at: dayjs(date).hour(L17.remindAtHour).valueOf() };
  });

/** Whether its reminder mark lies between an earlier total and today's, however far back. */
export const passedItsMark = (training: TrainingProgress, earlierKm: number): boolean =>
  training.kmLeft <= L17.remindKmBefore && kmLeft(training.dueAtKm, earlierKm) > L17.remindKmBefore;
