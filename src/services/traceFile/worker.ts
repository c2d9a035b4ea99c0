import { packFix, type Fix } from '@logbook/core/model/fix';
import { readTrace, TraceError } from '@logbook/core/traces/readTrace';
import type { WorkerAnswer } from './readTraceFile.web';

/** Objects would be copied to the page one by one, which holds it up for most of a second. */
const asNumbers = (fixes: Fix[]) =>
  Float64Array.from(fixes.flatMap(packFix), (value) => value ?? NaN);

function answerTo(text: string): WorkerAnswer {
  try {
    let skipped = 0;
    const fixes = readTrace(text, () => skipped++);
    return { numbers: asNumbers(fixes), skipped };
  } catch (error) {
    if (!(error instanceof TraceError)) throw error;
    // An error loses its own fields on the way to the page.
    return { code: error.code, row: error.row, value: error.value };
  }
}

/** Only workers have it, and the app is typed for pages. */
declare const FileReaderSync: new () => { readAsText(file: File): string };

self.onmessage = ({ data }: MessageEvent<File>) =>
  self.postMessage(answerTo(new FileReaderSync().readAsText(data)));
