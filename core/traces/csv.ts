import Papa from 'papaparse';
import type { Fix } from '../model/fix';
import { TraceError } from './TraceError';
import { readCoordinate, readInstant, readMeasurement } from './values';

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

function indexOf(column: Column, header: string[]): number {
  const matches = header.map((cell) =>
    HEADERS[column].includes(cell.toLowerCase().replace(/[^a-z0-9]/g, '')),
  );
  if (matches.indexOf(true) !== matches.lastIndexOf(true))
    throw new TraceError('duplicateColumn', { value: column });
  return matches.indexOf(true);
}

/** The separator is the one that splits a row into the required columns: counting would mistake decimal commas for it. */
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

export function readCsvFixes(file: string): Fix[] {
  // Papa Parse takes one kind of line end for the whole file.
  const text = file.replace(/\r\n?/g, '\n');
  const { delimiter, header, index } = findHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const [error] = errors;
  if (error) throw new TraceError('badRow', { row: (error.row ?? 0) + 1 });

  const reader = (column: Column) => {
    const position = indexOf(column, header);
    return (cells: string[]) => cells[position]?.trim() ?? '';
  };
  const [t, lat, lon, accuracy, speed] = [
    reader('t'),
    reader('lat'),
    reader('lon'),
    reader('accuracyM'),
    reader('speedMs'),
  ];

  return data.flatMap((cells, line) => {
    const filled = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
    if (line <= index || filled === 0 || t(cells) === t(header)) return [];
    const row = line + 1;
    if (filled > header.length) throw new TraceError('badRow', { row });
    return {
      t: readInstant(t(cells), row),
      ...readCoordinate(lat(cells), lon(cells), row),
      accuracyM: readMeasurement(accuracy(cells), row),
      speedMs: readMeasurement(speed(cells), row),
    };
  });
}
