import { formatDate, formatKm, formatWhole } from '../format';
import type { Language } from '../model/fields';
import { tripEnd, tripStart } from '../time/wallTime';
import { vocabulary } from '../vocabulary';
import type { ProtocolEntry } from './entries';
import { CELL_PADDING, COLUMN_WIDTHS, COLUMNS, HEIGHTS, TYPE, type Column } from './sheet';
import { wrap } from './wrap';

export interface Row {
  /** The lines of each cell, in the order of `COLUMNS`. */
  cells: string[][];
  type: 'row' | 'tiny';
  height: number;
}

const MOST_LINES_IN_NORMAL_TYPE = 20;

/** Each cell's paragraphs. A cell without any is left for a pen. */
function cellTexts(
  { number, date, trip, runningKm }: ProtocolEntry,
  companion: string,
  language: Language,
): Record<Column, string[]> {
  const words = vocabulary[language];
  const end = tripEnd(trip);
  const reading = (km: number | null) => (km === null ? [] : [formatWhole(km, language)]);
  return {
    number: [String(number)],
    date: [formatDate(date, language)],
    times: [
      `${tripStart(trip).time}–${end.time}`,
      end.date === date ? '' : formatDate(end.date, language),
    ],
    route: [
      trip.simulated ? words.simulated.toUpperCase() : '',
      [trip.startPlace, trip.endPlace].filter(Boolean).join(' – '),
    ],
    km: [formatKm(trip.distanceKm, language)],
    runningKm: [formatKm(runningKm, language)],
    odometerFrom: reading(trip.odometerFrom),
    odometerTo: reading(trip.odometerTo),
    plate: [trip.plate],
    roadTypes: [trip.roadTypes.map((type) => words.roadType[type]).join(', ')],
    conditions: [trip.conditions],
    companion: [companion],
    companionSignature: [],
    learnerSignature: [],
  };
}

export function layOutRow(entry: ProtocolEntry, companion: string, language: Language): Row {
  const texts = cellTexts(entry, companion, language);
  const setIn = (type: Row['type']): Row & { lines: number } => {
    const { size, line } = TYPE[type];
    const cells = COLUMNS.map((column) =>
      texts[column].flatMap((text) =>
        wrap(text, (COLUMN_WIDTHS[column] - 2 * CELL_PADDING) / size),
      ),
    );
    const lines = Math.max(...cells.map((cell) => cell.length));
    return {
      cells,
      type,
      lines,
      height: Math.max(HEIGHTS.leastRow, lines * line + HEIGHTS.rowFrame),
    };
  };
  const row = setIn('row');
  return row.lines <= MOST_LINES_IN_NORMAL_TYPE ? row : setIn('tiny');
}

/** Fills pages with whole rows. The last row takes the total and the signature lines along, so that they never stand alone. */
export function paginate(
  rows: readonly Row[],
  room: { page: number; beforeFirst: number; afterLast: number },
): Row[][] {
  let page: Row[] = [];
  const pages = [page];
  let left = room.page - room.beforeFirst;
  rows.forEach((row, index) => {
    const needed = row.height + (index === rows.length - 1 ? room.afterLast : 0);
    if (needed > left && page.length > 0) {
      pages.push((page = []));
      left = room.page;
    }
    page.push(row);
    left -= needed;
  });
  return pages;
}
