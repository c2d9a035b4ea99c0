import { existsSync, renameSync } from 'node:fs';
import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';

export const isSound = (database: Sqlite.Database): boolean =>
  database.pragma('integrity_check', { simple: true }) === 'ok';

/** A file that is only locked, or closed to this user, is not damaged. */
export function isDamaged(path: string): boolean {
  if (!existsSync(path)) return false;
  const database = new Sqlite(path, { readonly: true });
  try {
    return !isSound(database);
  } catch (error) {
    if (error instanceof Sqlite.SqliteError && /^SQLITE_(CORRUPT|NOTADB|ERROR)/.test(error.code))
      return true;
    throw error;
  } finally {
    database.close();
  }
}

/**
 * Renames a SQLite file together with its side files, so that they can still be salvaged, and
 * returns its new path.
 */
export function moveAside(path: string): string {
  const aside = resolve(`${path}.damaged-${new Date().toISOString().replaceAll(':', '')}`);
  for (const suffix of ['-wal', '-shm', ''])
    if (existsSync(path + suffix)) renameSync(path + suffix, aside + suffix);
  return aside;
}
