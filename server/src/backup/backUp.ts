import { existsSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { migrate } from '../database/migrations';
import {
  createPrivateFile,
  onSqlite,
  withDatabase,
  type Database,
  type DatabaseSettings,
} from '../database/openDatabase';
import { copyTables, countContents, type Contents } from './copyTables';

const partialName = (pid: number) => `logbook-backup-${pid}.partial`;

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code !== 'ESRCH';
  }
}

/** What a backup left behind that was killed, or lost its power. */
function removeAbandoned(folder: string): void {
  for (const name of readdirSync(folder)) {
    const pid = Number(/\d+/.exec(name)?.[0]);
    // In a container every run has the same process id.
    if (name === partialName(pid) && (pid === process.pid || !isRunning(pid)))
      rmSync(join(folder, name), { force: true });
  }
}

async function writeSnapshot({ db, engine }: Database, path: string): Promise<Contents> {
  // In SQLite every transaction reads one snapshot.
  const snapshot =
    engine === 'postgres'
      ? db.transaction().setIsolationLevel('repeatable read')
      : db.transaction();
  createPrivateFile(path);
  // One file at all times, with no journal beside it.
  const { db: copy } = onSqlite(new Sqlite(path).exec('PRAGMA journal_mode = MEMORY'));
  try {
    await migrate(copy, 'sqlite');
    await snapshot.execute((from) => copy.transaction().execute((to) => copyTables(from, to)));
    return await countContents(copy);
  } finally {
    await copy.destroy();
  }
}

/** Writes one moment of the database to a SQLite file, which gets its name once it is whole. */
export async function backUp(settings: DatabaseSettings, file: string): Promise<Contents> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const folder = dirname(file);
  if (existsSync(folder)) removeAbandoned(folder);
  const partial = join(folder, partialName(process.pid));
  const removePartial = () => rmSync(partial, { force: true });
  process.on('exit', removePartial);
  try {
    const contents = await withDatabase({ ...settings, mustExist: true }, (database) =>
      writeSnapshot(database, partial),
    );
    renameSync(partial, file);
    return contents;
  } finally {
    process.off('exit', removePartial);
    removePartial();
  }
}
