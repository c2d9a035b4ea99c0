import { formatDate, formatKm, formatWhole } from '../format';
import { L17 } from '../l17';
import type { Language } from '../model/fields';
import { daysBetween } from '../time/calendar';
import { createTranslators } from '../translations';
import type { CurrentDeadline } from './derive';
import type { Forecast } from './forecast';
import { isOverdue } from './order';
import { deadlineTexts } from './texts';

const translators = createTranslators(deadlineTexts);

/** `2,000` or `2,174.5`: a round mark is written as the law writes it. */
export const formatMark = (km: number, language: Language): string =>
  Number.isInteger(km) ? formatWhole(km, language) : formatKm(km, language);

export const deadlineTitle = (
  { kind, title }: Pick<CurrentDeadline, 'kind' | 'title'>,
  language: Language,
): string => (kind === 'custom' ? title : translators[language](`title.${kind}`));

/** `15 Jun 2027, in 12 days`, for today or later. */
export function dateAhead(dueAt: string, today: string, language: Language): string {
  const t = translators[language];
  const count = daysBetween(today, dueAt);
  const distance = count === 0 ? t('status.today') : t('status.inDays', { count });
  return `${formatDate(dueAt, language)}, ${distance}`;
}

function dateStatus(deadline: CurrentDeadline, today: string, language: Language): string | null {
  const t = translators[language];
  const { kind, dueAt, ownDueAt, calculatedDueAt, training } = deadline;
  if (dueAt === null) return null;
  const date = formatDate(dueAt, language);
  if (isOverdue(deadline, today)) {
    if (kind === 'permitEnd') return t('status.ended', { date });
    if (training && ownDueAt) return t('status.wasBooked', { date });
    return dueAt < today ? t('status.dueSince', { date }) : t('status.dueNow');
  }
  if (training && ownDueAt === null) return t('status.kmReached');
  if (dueAt >= today) return dateAhead(dueAt, today, language);
  return training
    ? t('status.wasBooked', { date })
    : t('status.possibleSince', { date: formatDate(calculatedDueAt ?? dueAt, language) });
}

/** The line under the title: `15 Jun 2027, in 12 days`, `95.0 km to go`, both, or `Done`. */
export function deadlineStatus(deadline: CurrentDeadline, today: string, language: Language) {
  const t = translators[language];
  const { doneOn, training } = deadline;
  if (doneOn) return t('status.done', { date: formatDate(doneOn, language) });
  return [
    dateStatus(deadline, today, language),
    training?.kmLeft && t('status.kmLeft', { km: formatKm(training.kmLeft, language) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Why a deadline stands as it does, or what to do about it. Null if its status says it all. */
export function deadlineNote(deadline: CurrentDeadline, today: string, language: Language) {
  const t = translators[language];
  const { kind, done, ownDueAt, calculatedDueAt, training } = deadline;
  if (done) return null;
  if (kind === 'permitEnd') return t(isOverdue(deadline, today) ? 'note.ended' : 'note.permit');
  if (kind === 'examEarliest' && ownDueAt && ownDueAt >= today && calculatedDueAt)
    return t('note.birthday', { date: formatDate(calculatedDueAt, language) });
  if (!training) return null;
  if (training.waitsFor) return t(`note.after.${training.waitsFor}`);
  if (training.countsFromPaper && !ownDueAt)
    return t('note.countsFromPaper', { further: formatWhole(training.kmAfterPrevious, language) });
  if (isOverdue(deadline, today)) return t(ownDueAt ? 'note.markDone' : 'note.book');
  if (training.countedFromKm === null || training.kmLeft === 0) return null;
  return t('note.countedFrom', {
    further: formatWhole(training.kmAfterPrevious, language),
    km: formatKm(training.countedFromKm, language),
  });
}

/** Takes an outlook's `kmPastTarget`. */
export const pastTargetText = (neededKm: number, language: Language): string =>
  translators[language]('note.pastTarget', {
    km: formatKm(neededKm, language),
    target: formatWhole(L17.targetKm, language),
  });

/**
 * The day that the recent pace leads to, and the pace that is needed if there is a date to meet.
 */
export function forecastFigures(
  { goalKm, kmPerWeek, reachedOn, needed }: Forecast,
  language: Language,
): { value: string; caption: string }[] {
  const t = translators[language];
  const reached = {
    value: t('forecast.around', { date: formatDate(reachedOn, language) }),
    caption: t('forecast.atPace', {
      goal: formatMark(goalKm, language),
      pace: formatWhole(kmPerWeek, language),
    }),
  };
  if (!needed) return [reached];
  const value = t('forecast.perWeek', { pace: formatWhole(needed.kmPerWeek, language) });
  return [reached, { value, caption: t(`forecast.${needed.by}`) }];
}
