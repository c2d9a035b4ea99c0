import type { Fix } from '@logbook/core/model/fix';
import { sampleDrive } from '@logbook/core/recording/sampleDrive';
import { readTrace } from '@logbook/core/traces/readTrace';
import { MAX_TRACE_CHARACTERS, TraceError } from '@logbook/core/traces/TraceError';
import { useState } from 'react';
import { useTexts } from '@/contexts/TextsContext';

/** The drive to replay: the bundled one until the learner chooses a file that can be read. */
export function useReplayDrive() {
  const { t } = useTexts();
  const [drive, setDrive] = useState<{ fileName?: string; fixes: Fix[] }>(() => ({
    fixes: sampleDrive(),
  }));
  const [problem, setProblem] = useState('');

  function causeOf(error: unknown): string {
    if (!(error instanceof TraceError)) return '';
    const cause = t(`liveTrip.replay.problems.${error.code}`, { value: error.value ?? '' });
    return error.row === undefined ? cause : t('liveTrip.replay.row', { row: error.row, cause });
  }

  async function read(file: File) {
    try {
      if (file.size > MAX_TRACE_CHARACTERS) throw new TraceError('tooLarge');
      setDrive({ fileName: file.name, fixes: readTrace(await file.text()) });
      setProblem('');
    } catch (error) {
      setProblem(t('liveTrip.replay.unreadable', { file: file.name, cause: causeOf(error) }));
    }
  }

  function chooseFile() {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: '.csv,.gpx,.txt',
    });
    input.onchange = () => input.files?.[0] && void read(input.files[0]);
    input.click();
  }

  return { drive, problem, chooseFile };
}
