import { sqlitePath, withDatabase, type DatabaseSettings } from '../database/openDatabase';
import type { Db } from '../database/tables';
import { copyTables, countContents, describeContents, type Contents } from './copyTables';
import { isDamaged, moveAside } from './damage';
import { openBackup } from './openBackup';

interface RestoreOptions {
  replace?: boolean;
  /** Told what the operator should know before the database is overwritten. */
  report?: (message: string) => void;
}

async function describeLoss(backup: Db, present: Db): Promise<string> {
  const accountsOf = (db: Db) => db.selectFrom('user').select('id').execute();
  const kept = new Set((await accountsOf(backup)).map(({ id }) => id));
  const lost = (await accountsOf(present)).filter(({ id }) => !kept.has(id)).length;
  return `Replacing it drops ${lost} ${lost === 1 ? 'account' : 'accounts'} that the backup lacks.`;
}

const replaceContents = (backup: Db, db: Db, { replace, report }: RestoreOptions) =>
  db.transaction().execute(async (trx) => {
    const present = await countContents(trx);
    if (present.accounts + present.examRoutes > 0) {
      const loss = await describeLoss(backup, trx);
      const warning = `The database is not empty (${describeContents(present)}). ${loss}`;
      if (!replace) throw new Error(`${warning}\nBack it up, then add --replace to overwrite it.`);
      report?.(warning);
    }
    await copyTables(backup, trx);
    return countContents(trx);
  });

/** A sound file is overwritten in place, which is atomic and leaves no second copy behind. */
function moveAsideIfDamaged(path: string, { replace, report }: RestoreOptions): void {
  if (!isDamaged(path)) return;
  if (!replace)
    throw new Error(
      'The database is damaged. Add --replace to move it aside and restore the backup in its place.',
    );
  const aside = moveAside(path);
  report?.(`Moved the damaged database to ${aside}`);
}

/** Puts a backup in place in one transaction. */
export async function restore(
  settings: DatabaseSettings,
  file: string,
  options: RestoreOptions = {},
): Promise<Contents> {
  const backup = await openBackup(file);
  try {
    if (!settings.databaseUrl) moveAsideIfDamaged(sqlitePath(settings.dataDir), options);
    return await withDatabase(settings, ({ db }) => replaceContents(backup, db, options));
  } finally {
    await backup.destroy();
  }
}
