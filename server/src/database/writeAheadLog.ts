import { SECOND } from '@logbook/core/time/units';
import { sql } from 'kysely';
import type { Database } from './openDatabase';

/**
 * Empties SQLite's write-ahead log, which still holds what has been deleted or overwritten.
 * While another process is reading, it gives up at once: the driver would wait with the whole
 * server stopped.
 */
export async function tryEmptyingLog({ db, engine }: Database): Promise<void> {
  if (engine !== 'sqlite') return;
  await db.connection().execute(async (connection) => {
    const pragma = async (text: string) =>
      (await sql<Record<string, number>>`PRAGMA ${sql.raw(text)}`.execute(connection)).rows[0];
    if ((await pragma('wal_checkpoint(PASSIVE)'))?.log === 0) return;
    const usual = await pragma('busy_timeout');
    await pragma('busy_timeout = 0');
    await pragma('wal_checkpoint(TRUNCATE)').finally(() =>
      pragma(`busy_timeout = ${usual?.timeout}`),
    );
  });
}

/**
 * Tries every second, which covers each kind of deletion, a busy log and one left by a crash.
 * Returns the function that stops it.
 */
export function keepLogEmpty(database: Database): () => void {
  const report = (error: NodeJS.ErrnoException) =>
    console.error(`Emptying the write-ahead log failed: ${error.code ?? error.name}`);
  const timer = setInterval(() => void tryEmptyingLog(database).catch(report), SECOND);
  return () => clearInterval(timer);
}
