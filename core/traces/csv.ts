import Papa from 'papaparse';
import { TraceError } from './TraceError';
import { isMissing, type PointText } from './values';

/** Headers are compared in lower case, without spaces and punctuation. */
const HEADERS = {
  t: ['t', 'time', 'timestamp'],
  lat: ['lat', 'latitude'],
  lon: ['lon', 'lng', 'longitude'],
  accuracyM: ['accuracym', 'accuracy', 'horizontalaccuracy'],
  speedMs: ['speedms', 'speed'],
};
type Column = keyof typeof HEADERS;

const REQUIRED: Column[] = ['t', 'lat', 'lon'];
const SEPARATORS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 50;
/** A column in any other unit, such as km/h, is left unread. */
const METRIC = /^[[(]?(m|m\/s|mps|met(er|re)s?)?[\])]?$/i;

function indexOf(column: Column, header: string[]): number {
  const matches = header.map((cell) =>
    HEADERS[column].includes(cell.toLowerCase().replace(/[^a-z0-9]/g, '')),
  );
  if (matches.indexOf(true) !== matches.lastIndexOf(true))
    throw new TraceError('duplicateColumn', { value: column });
  return matches.indexOf(true);
}

/**
 * The separator is the one that splits a row into the required columns: counting would mistake
 * decimal commas for it.
 */
function findHeader(text: string): { delimiter: string; header: string[]; index: number } {
  let missing = REQUIRED;
  for (const delimiter of SEPARATORS) {
    for (const [index, header] of Papa.parse<string[]>(text, {
      delimiter,
      preview: MAX_TITLE_ROWS,
    }).data.entries()) {
      const absent = REQUIRED.filter((column) => indexOf(column, header) < 0);
      if (absent.length === 0) return { delimiter, header, index };
      if (absent.length < missing.length) missing = absent;
    }
  }
  throw new TraceError('missingColumn', { value: missing[0] });
}

export function readCsvPoints(file: string): PointText[] {
  // Papa Parse takes one kind of line end for the whole file.
  const text = file.replace(/\r\n?/g, '\n');
  const { delimiter, header, index } = findHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const [error] = errors;
  if (error) throw new TraceError('badRow', { row: (error.row ?? 0) + 1 });

  const cellOf = (column: Column) => {
    const position = indexOf(column, header);
    return (cells: string[]) => cells[position]?.trim() ?? '';
  };
  const [time, lat, lon] = [cellOf('t'), cellOf('lat'), cellOf('lon')];
  const rows = data
    .map((cells, line) => ({ cells, row: line + 1 }))
    .slice(index + 1)
    .filter(({ cells }) => cells.some((cell) => cell.trim()) && time(cells) !== time(header));

  const first = rows[0]?.cells ?? [];
  const required = [time(first), lat(first), lon(first)];
  // A unit may have digits, as in WGS84 or ISO 8601, but does not begin with one.
  const hasUnits = !required.every(isMissing) && !required.some((cell) => /^[+-]?\d/.test(cell));
  const measurementOf = (column: Column) =>
    hasUnits && !METRIC.test(cellOf(column)(first)) ? () => '' : cellOf(column);
  const [accuracy, speed] = [measurementOf('accuracyM'), measurementOf('speedMs')];

  return rows.slice(hasUnits ? 1 : 0).map(({ cells, row }) => {
    if (cells.findLastIndex((cell) => cell.trim()) >= header.length)
      throw new TraceError('badRow', { row });
    return {
      row,
      time: time(cells),
      lat: lat(cells),
      lon: lon(cells),
      accuracy: accuracy(cells),
      speed: speed(cells),
    };
  });
}
