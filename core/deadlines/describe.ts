import { formatDate, formatKm } from '../format';
import type { Language } from '../model/fields';
import { dayjs } from '../time/dayjs';
import { createTranslators, inBothLanguages } from '../translations';
import { vocabulary } from '../vocabulary';
import type { CurrentDeadline } from './derive';

const translators = createTranslators({
  status: inBothLanguages(
    {
      done: 'Done',
      kmLeft: '%{km} km to go',
      today: 'today',
      inDays: { one: 'tomorrow', other: 'in %{count} days' },
      dueSince: 'Due since %{date}',
      possibleSince: 'Possible since %{date}',
    },
    {
      done: 'Erledigt',
      kmLeft: 'Noch %{km} km',
      today: 'heute',
      inDays: { one: 'morgen', other: 'in %{count} Tagen' },
      dueSince: 'Fällig seit %{date}',
      possibleSince: 'Möglich seit %{date}',
    },
  ),
});

export const deadlineTitle = (
  { kind, title }: Pick<CurrentDeadline, 'kind' | 'title'>,
  language: Language,
): string => (kind === 'custom' ? title : vocabulary[language].deadline[kind]);

function dateStatus(
  kind: CurrentDeadline['kind'],
  dueAt: string,
  today: string,
  language: Language,
): string {
  const t = translators[language];
  const date = formatDate(dueAt, language);
  const count = dayjs.utc(dueAt).diff(dayjs.utc(today), 'day');
  if (count < 0)
    return t(kind === 'examEarliest' ? 'status.possibleSince' : 'status.dueSince', { date });
  return `${date}, ${count === 0 ? t('status.today') : t('status.inDays', { count })}`;
}

/** The line under the title: `15 Jun 2027, in 12 days`, `95.0 km to go`, both, or `Done`. */
export function deadlineStatus(
  { kind, dueAt, kmLeft, done }: CurrentDeadline,
  today: string,
  language: Language,
): string {
  const t = translators[language];
  const parts = done
    ? [t('status.done'), dueAt && formatDate(dueAt, language)]
    : [
        dueAt && dateStatus(kind, dueAt, today, language),
        kmLeft && t('status.kmLeft', { km: formatKm(kmLeft, language) }),
      ];
  return parts.filter(Boolean).join(' · ');
}
