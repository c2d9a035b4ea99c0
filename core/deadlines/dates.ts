import { L17 } from '../l17';
import { dayjs } from '../time/dayjs';

/** A birthday that a short month lacks falls on the first of the next, which is never too early. */
export function dateOfAge(birthDate: string, months: number): string {
  const born = dayjs.utc(birthDate);
  const then = born.add(months, 'month');
  return then.add(then.date() < born.date() ? 1 : 0, 'day').format('YYYY-MM-DD');
}

export const earliestExamDate = (birthDate: string): string =>
  dateOfAge(birthDate, 12 * L17.examAgeYears);

/** A day that a short month lacks falls on that month's last, which is never too late. */
export const permitEndDate = (permitDate: string): string =>
  dayjs.utc(permitDate).add(L17.permitMonths, 'month').format('YYYY-MM-DD');
