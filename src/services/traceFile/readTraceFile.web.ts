import type { Fix } from '@logbook/core/model/fix';
import {
  MAX_TRACE_CHARACTERS,
  TraceError,
  type TraceErrorCode,
  type TraceProblem,
} from '@logbook/core/traces/TraceError';

interface TraceFile {
  fixes: Fix[];
  /** How many points lack a time or a position. */
  skipped: number;
}

/** `numbers` are packed fixes in a row, with NaN for what is unknown. */
export type WorkerAnswer =
  { numbers: Float64Array; skipped: number } | ({ code: TraceErrorCode } & TraceProblem);

const NUMBERS_PER_FIX = 5;

function fixesOf(numbers: Float64Array): Fix[] {
  return Array.from({ length: numbers.length / NUMBERS_PER_FIX }, (_, index) => {
    const at = (offset: number) => numbers[index * NUMBERS_PER_FIX + offset] ?? NaN;
    const ifKnown = (offset: number) => (Number.isNaN(at(offset)) ? null : at(offset));
    return { t: at(0), lat: at(1), lon: at(2), accuracyM: ifKnown(3), speedMs: ifKnown(4) };
  });
}

/** Reads a CSV or GPX file in a worker, since a long one takes seconds. Throws `TraceError`. */
export async function readTraceFile(file: File): Promise<TraceFile> {
  if (file.size > MAX_TRACE_CHARACTERS) throw new TraceError('tooLarge');
  // Metro bundles a worker only where it finds exactly this expression.
  const worker = new Worker(new URL('./worker', window.location.href));
  const answer = await new Promise<WorkerAnswer>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<WorkerAnswer>) => resolve(data);
    worker.onerror = () => reject(new Error('The file reader failed'));
    worker.postMessage(file);
  }).finally(() => worker.terminate());
  if ('code' in answer) throw new TraceError(answer.code, answer);
  return { fixes: fixesOf(answer.numbers), skipped: answer.skipped };
}
