import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sqlitePath, withDatabase, type DatabaseSettings } from '../database/openDatabase';
import type { Db } from '../database/tables';
import { copyTables, countContents, describeContents, type Contents } from './copyTables';
import { isDamaged, isSound, moveAside } from './damage';

async function copyIfSound(file: string, destination: string): Promise<void> {
  let backup: Sqlite.Database | undefined;
  try {
    backup = new Sqlite(file, { readonly: true, fileMustExist: true });
    if (!isSound(backup)) throw new Error('it is damaged');
    backup.prepare('SELECT version FROM "schemaVersion"');
    await backup.backup(destination);
  } catch (error) {
    throw new Error(
      `${file} cannot be read as a logbook backup (${(error as Error).message}). Nothing was changed.`,
    );
  } finally {
    backup?.close();
  }
}

const replaceContents = (backup: Db, db: Db, replace: boolean) =>
  db.transaction().execute(async (trx) => {
    const present = await countContents(trx);
    if (!replace && present.accounts + present.examRoutes > 0) {
      throw new Error(
        `The database is not empty (${describeContents(present)}). Back it up, then add --replace to overwrite it.`,
      );
    }
    await copyTables(backup, trx);
    return countContents(trx);
  });

interface RestoreOptions {
  replace?: boolean;
  /** Told where a damaged SQLite file went. */
  onMovedAside?: (path: string) => void;
}

/** Puts a backup in place in one transaction. It works from a copy, since opening an earlier release's backup migrates it. */
export async function restore(
  settings: DatabaseSettings,
  file: string,
  options: RestoreOptions = {},
): Promise<Contents> {
  const { replace = false, onMovedAside } = options;
  const dataDir = mkdtempSync(join(tmpdir(), 'logbook-restore-'));
  try {
    await copyIfSound(file, sqlitePath(dataDir));
    return await withDatabase({ dataDir }, (backup) => {
      const live = sqlitePath(settings.dataDir);
      // A sound file is overwritten in place, which is atomic and leaves no second copy of the learners' data.
      if (!settings.databaseUrl && isDamaged(live)) {
        if (!replace)
          throw new Error(
            'The database is damaged. Add --replace to move it aside and restore the backup in its place.',
          );
        const aside = moveAside(live);
        onMovedAside?.(aside);
      }
      return withDatabase(settings, ({ db }) => replaceContents(backup.db, db, replace));
    });
  } finally {
    rmSync(dataDir, { recursive: true });
  }
}
