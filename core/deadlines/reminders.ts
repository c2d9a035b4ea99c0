import { L17 } from '../l17';
import { dayjs } from '../time/dayjs';

/** When to remind of a date, on this device's clock, and the calendar date on which that falls. */
export const reminderTimes = (dueAt: string): { at: number; date: string }[] =>
  L17.remindDaysBefore.map((days) => {
    const date = dayjs.utc(dueAt).subtract(days, 'day').format('YYYY-MM-DD');
    return { date, at: dayjs(date).hour(L17.remindAtHour).valueOf() };
  });

/** The trainings whose reminder mark lies between two totals, however far past it the later one is. */
export const trainingsToRemindOf = (beforeKm: number, afterKm: number) =>
  L17.trainings.filter(({ remindAtKm }) => beforeKm < remindAtKm && remindAtKm <= afterKm);
