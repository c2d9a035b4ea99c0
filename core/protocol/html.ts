import { formatDate, formatKm } from '../format';
import type { Language } from '../model/fields';
import type { Companion, Profile } from '../model/profile';
import { ownKm, periodOf, type ProtocolEntries } from './entries';
import { layOutRow, paginate, type Row } from './rows';
import { COLUMN_WIDTHS, COLUMNS, HEIGHTS, STYLES, TABLE_WIDTH, TYPE } from './sheet';
import { protocolTranslators } from './texts';
import { wrap } from './wrap';

export interface Protocol extends ProtocolEntries {
  profile: Pick<Profile, 'displayName' | 'birthDate' | 'courseDate'>;
  companions: readonly Pick<Companion, 'id' | 'name'>[];
  language: Language;
}

/** Every text that a learner typed reaches the page through here, and only between tags. */
const asText = (lines: readonly string[]) =>
  lines.join('\n').replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function rowHtml({ cells, type, height }: Row): string {
  const cellsHtml = cells.map(({ lines, size }, at) => {
    const smaller = size < TYPE[type].size ? ` style="font-size:${size}pt"` : '';
    return `<td class="${COLUMNS[at]}"${smaller}>${asText(lines)}</td>`;
  });
  return `<tr class="${type}" style="height:${height}pt">${cellsHtml.join('')}</tr>`;
}

const BEFORE_TOTAL = COLUMNS.indexOf('runningKm');

const sumHtml = (label: string, km: string) =>
  `<tr class="sum"><td colspan="${BEFORE_TOTAL}">${label}</td><td class="runningKm">${km}</td>` +
  `<td colspan="${COLUMNS.length - BEFORE_TOTAL - 1}"></td></tr>`;

function headerLines({ profile, entries, language }: Protocol): string[] {
  const t = protocolTranslators[language];
  if (entries.length === 0) throw new Error('A protocol needs at least one trip');
  const { from, to } = periodOf(entries);
  const facts = [
    t('sheet.birthDate', { date: formatDate(profile.birthDate, language) }),
    t('sheet.courseDate', { date: formatDate(profile.courseDate, language) }),
    t('sheet.period', {
      from: formatDate(from, language),
      to: formatDate(to, language),
    }),
  ];
  return [
    ...wrap(`${t('sheet.learner')} ${profile.displayName}`, TABLE_WIDTH / TYPE.header.size),
    facts.join('   ·   '),
  ];
}

/**
 * The protocol as one HTML document that loads nothing. Pages are made here, each with its own
 * heads and number, because iOS prints neither a repeating `thead` nor the margin boxes of `@page`.
 */
export function protocolHtml(protocol: Protocol): string {
  const { entries, carriedKm, totalKm, simulatedKm, language } = protocol;
  const t = protocolTranslators[language];
  const names = new Map(protocol.companions.map(({ id, name }) => [id, name]));
  const header = headerLines(protocol);
  const heads = COLUMNS.map(
    (column) =>
      `<th class="${column}" style="width:${COLUMN_WIDTHS[column]}pt">${t(`column.${column}`)}</th>`,
  ).join('');
  const own = carriedKm > 0 ? sumHtml(t('sheet.own'), formatKm(ownKm(protocol), language)) : '';
  const totalLabel =
    simulatedKm > 0
      ? t('sheet.totalWithSimulated', { km: formatKm(simulatedKm, language) })
      : t('sheet.total');
  const total = own + sumHtml(totalLabel, formatKm(totalKm, language));
  const signatures = `<footer><p>${t('sheet.companionSignature')}</p><p>${t('sheet.schoolSignature')}</p></footer>`;

  const pages = paginate(
    entries.map((entry) =>
      layOutRow(entry, names.get(entry.trip?.companionId ?? '') ?? '', language),
    ),
    {
      page:
        HEIGHTS.content -
        HEIGHTS.title -
        header.length * TYPE.header.line -
        HEIGHTS.headerGap -
        HEIGHTS.columnHeads -
        HEIGHTS.sumRow,
      afterLast: (own ? 2 : 1) * HEIGHTS.sumRow + HEIGHTS.signatures,
    },
  );
  const sections = pages.map((rows, index) => {
    const isLast = index === pages.length - 1;
    const title = `<div class="title"><h1>${t('sheet.title')}</h1><p>${t('sheet.page', { page: index + 1, pages: pages.length })}</p></div>`;
    const soFarKm = pages[index - 1]?.at(-1)?.runningKm ?? carriedKm;
    const carried = sumHtml(t('sheet.carried'), formatKm(soFarKm, language));
    const body = `${carried}${rows.map(rowHtml).join('')}${isLast ? total : ''}`;
    return `<section><header>${title}${asText(header)}</header><table><tr>${heads}</tr>${body}</table>${isLast ? signatures : ''}</section>`;
  });
  const head = `<meta charset="utf-8"><title>${t('sheet.title')}</title><style>${STYLES}</style>`;
  return `<!DOCTYPE html><html lang="${language}"><head>${head}</head><body>${sections.join('')}</body></html>`;
}
