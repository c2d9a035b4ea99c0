// Records and saves one drive, and kills itself at the given step: node doomedRecording FILE STEP
import { writeSync } from 'node:fs';
import type { Connection } from '../services/database/Database';
import { prepareDatabase } from '../services/database/migrations';
import { KILL_DRIVE_DELIVERIES } from './killDrive';
import { ACCOUNT, RecorderRig } from './recorderRig';
import { connect } from './sqlite';

const [file, fatalStep] = process.argv.slice(2);
let steps = 0;

function step(): null {
  if (++steps === Number(fatalStep)) process.kill(process.pid, 'SIGKILL');
  return null;
}

const report = (progress: object) => writeSync(1, `${JSON.stringify(progress)}\n`);

const stepped =
  <Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) =>
  async (...args: Args) => {
    step();
    const result = await call(...args);
    step();
    return result;
  };

async function record() {
  const { sqlite, execAsync, runAsync, getAllAsync } = connect(file);
  const connection: Connection = {
    execAsync: stepped(execAsync),
    runAsync: stepped(runAsync),
    getAllAsync,
  };
  const rig = new RecorderRig(await prepareDatabase(connection));
  // Triggers put steps inside statements as well, between a row's change and its commit.
  sqlite.function('step', step);
  for (const table of ['track_chunks', 'recordings', 'records', 'local_values']) {
    for (const event of ['INSERT', 'DELETE']) {
      sqlite.exec(
        `CREATE TEMP TRIGGER ${table}_${event} AFTER ${event} ON ${table} BEGIN SELECT step(); END`,
      );
    }
  }

  await rig.start();
  report({ started: true });
  for (const delivery of KILL_DRIVE_DELIVERIES) {
    report({ time: delivery.at(-1)!.t });
    await rig.drive(delivery, delivery.length);
    report({ shownFixes: rig.view.fixCount });
  }
  await rig.recorder.stop(ACCOUNT);
  report({ saveFromStep: steps + 1 });
  await rig.recorder.save(ACCOUNT);
  report({ steps });
}

void record();
