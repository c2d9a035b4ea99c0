import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sqlitePath, withDatabase, type DatabaseSettings } from '../database/openDatabase';
import type { Db } from '../database/tables';
import { copyTables, countContents, describeContents, type Contents } from './copyTables';

async function copyIfSound(file: string, destination: string): Promise<void> {
  let backup: Sqlite.Database | undefined;
  try {
    backup = new Sqlite(file, { readonly: true, fileMustExist: true });
    if (backup.pragma('integrity_check', { simple: true }) !== 'ok') throw new Error('it is damaged');
    backup.prepare('SELECT version FROM "schemaVersion"');
    await backup.backup(destination);
  } catch (error) {
    throw new Error(`${file} cannot be read as a logbook backup (${(error as Error).message}). Nothing was changed.`);
  } finally {
    backup?.close();
  }
}

const replaceContents = (backup: Db, db: Db, replace: boolean) =>
  db.transaction().execute(async (trx) => {
    const present = await countContents(trx);
    if (!replace && present.accounts + present.examRoutes > 0) {
      throw new Error(`The database is not empty (${describeContents(present)}). Back it up, then add --replace to overwrite it.`);
    }
    await copyTables(backup, trx);
    return countContents(trx);
  });

/** Puts a backup in place in one transaction. It works from a copy, since opening an earlier release's backup migrates it. */
export async function restore(settings: DatabaseSettings, file: string, { replace = false } = {}): Promise<Contents> {
  const dataDir = mkdtempSync(join(tmpdir(), 'logbook-restore-'));
  try {
    await copyIfSound(file, sqlitePath(dataDir));
    return await withDatabase({ dataDir }, (backup) => withDatabase(settings, ({ db }) => replaceContents(backup.db, db, replace)));
  } finally {
    rmSync(dataDir, { recursive: true });
  }
}
