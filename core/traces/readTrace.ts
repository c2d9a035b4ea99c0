import type { Fix } from '../model/fix';
import { readCsvFixes } from './csv';
import { looksLikeXml, readGpx } from './gpx';
import { MAX_TRACE_CHARACTERS, TraceError } from './TraceError';
import { readInstant, readMeasurement } from './values';

export { TraceError } from './TraceError';

const readGpxFixes = (text: string): Fix[] =>
  readGpx(text)
    .tracks.flatMap((track) => track.points)
    .map(({ time, lat, lon, accuracy, speed }, index) => ({
      t: readInstant(time, index + 1),
      lat,
      lon,
      accuracyM: readMeasurement(accuracy, index + 1),
      speedMs: readMeasurement(speed, index + 1),
    }));

/** The fixes of a CSV or GPX file, in the file's order. Throws `TraceError`. */
export function readTrace(text: string): Fix[] {
  if (text.length > MAX_TRACE_CHARACTERS) throw new TraceError('tooLarge');
  if (text.trim() === '') throw new TraceError('empty');
  const fixes = looksLikeXml(text) ? readGpxFixes(text) : readCsvFixes(text);
  if (fixes.length === 0) throw new TraceError('empty');
  return fixes;
}
