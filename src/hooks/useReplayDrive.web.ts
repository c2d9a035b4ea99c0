import type { Fix } from '@logbook/core/model/fix';
import { sampleDrive } from '@logbook/core/recording/sampleDrive';
import { TraceError } from '@logbook/core/traces/TraceError';
import { useState } from 'react';
import { useTexts } from '@/contexts/TextsContext';
import { readTraceFile } from '@/services/traceFile/readTraceFile.web';

/** The drive to replay: the bundled one until the learner chooses a file that can be read. */
export function useReplayDrive() {
  const { t } = useTexts();
  const [drive, setDrive] = useState<{ fileName?: string; fixes: Fix[]; skipped: number }>(() => ({
    fixes: sampleDrive(),
    skipped: 0,
  }));
  const [problem, setProblem] = useState('');
  const [isReading, setIsReading] = useState(false);

  function causeOf(error: unknown): string {
    if (!(error instanceof TraceError)) return '';
    const cause = t(`liveTrip.replay.problems.${error.code}`, { value: error.value ?? '' });
    return error.row === undefined ? cause : t('liveTrip.replay.row', { row: error.row, cause });
  }

  async function read(file: File) {
    setProblem('');
    setIsReading(true);
    try {
      setDrive({ fileName: file.name, ...(await readTraceFile(file)) });
    } catch (error) {
      setProblem(t('liveTrip.replay.unreadable', { file: file.name, cause: causeOf(error) }));
    }
    setIsReading(false);
  }

  function chooseFile() {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: '.csv,.gpx,.txt',
    });
    input.onchange = () => input.files?.[0] && void read(input.files[0]);
    input.click();
  }

  return { drive, problem, isReading, chooseFile };
}
