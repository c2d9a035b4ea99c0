import type { Fix } from '../model/fix';
import { readCsvPoints } from './csv';
import { looksLikeXml, readGpxPoints } from './gpx';
import { MAX_TRACE_CHARACTERS, TraceError } from './TraceError';
import { isMissing, readCoordinate, readInstant, readMeasurement } from './values';

export { TraceError } from './TraceError';

export type Lack = 'noTime' | 'noPosition';

/**
 * The fixes of a CSV or GPX file, in the file's order. A point that lacks its time or position is
 * skipped and reported. Throws `TraceError`.
 */
export function readTrace(text: string, onSkipped?: (lack: Lack) => void): Fix[] {
  if (text.length > MAX_TRACE_CHARACTERS) throw new TraceError('tooLarge');
  if (text.trim() === '') throw new TraceError('empty');
  const points = looksLikeXml(text) ? readGpxPoints(text) : readCsvPoints(text);
  if (points.length === 0) throw new TraceError('empty');

  const fixes: Fix[] = [];
  for (const { row, time, lat, lon, accuracy, speed } of points) {
    if (isMissing(time)) onSkipped?.('noTime');
    else if (isMissing(lat) || isMissing(lon)) onSkipped?.('noPosition');
    else
      fixes.push({
        t: readInstant(time, row),
        ...readCoordinate(lat, lon, row),
        accuracyM: readMeasurement(accuracy, row),
        speedMs: readMeasurement(speed, row),
      });
  }
  if (fixes.length > 0) return fixes;
  throw new TraceError(points.every(({ time }) => isMissing(time)) ? 'noTime' : 'noPosition');
}
