import { existsSync, renameSync, rmSync } from 'node:fs';
import { sql } from 'kysely';
import {
  openSqlite,
  withDatabase,
  type Database,
  type DatabaseSettings,
} from '../database/openDatabase';
import { copyTables, countContents, type Contents } from './copyTables';

async function writeSnapshot({ db, engine }: Database, path: string): Promise<Contents> {
  // In SQLite every transaction reads one snapshot.
  const snapshot =
    engine === 'postgres'
      ? db.transaction().setIsolationLevel('repeatable read')
      : db.transaction();
  const { db: copy } = await openSqlite(path);
  try {
    // One file that stands alone.
    await sql`PRAGMA journal_mode = DELETE`.execute(copy);
    await snapshot.execute((from) => copy.transaction().execute((to) => copyTables(from, to)));
    return await countContents(copy);
  } finally {
    await copy.destroy();
  }
}

/** Writes one moment of the database, on either engine, to a SQLite file. The file gets its name only once it is whole. */
export async function backUp(settings: DatabaseSettings, file: string): Promise<Contents> {
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const partial = `${file}.${process.pid}.partial`;
  try {
    const contents = await withDatabase({ ...settings, mustExist: true }, (database) =>
      writeSnapshot(database, partial),
    );
    renameSync(partial, file);
    return contents;
  } finally {
    rmSync(partial, { force: true });
  }
}
