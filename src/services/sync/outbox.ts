import type { ApiError } from '@logbook/core/api/errors';
import { fromStored, type StoredRecord, type SyncRecord } from '@logbook/core/api/records';
import type { Sql } from '../database/Database';

/** What is pending and has not been refused, with trips last because they name companions. */
export async function readOutbox(sql: Sql, accountId: string): Promise<SyncRecord[]> {
  const rows = await sql.all<StoredRecord>(
    `SELECT kind, id, updated_at AS updatedAt, body FROM records INDEXED BY pending_records
     WHERE account_id = ? AND pending = 1 AND refusal IS NULL ORDER BY kind = 'trip', rowid`,
    accountId,
  );
  return rows.map(fromStored);
}

export interface Unsynced {
  /** Everything that the server has not acknowledged, of any kind. */
  records: number;
  trips: number;
  refused: number;
}

export async function countUnsynced(sql: Sql, accountId: string): Promise<Unsynced> {
  const [counts] = await sql.all<Unsynced>(
    `SELECT count(*) AS records, count(start_at) AS trips, count(refusal) AS refused FROM records INDEXED BY pending_records
     WHERE account_id = ? AND pending = 1`,
    accountId,
  );
  return counts ?? { records: 0, trips: 0, refused: 0 };
}

/** Marks that very version. One that was edited meanwhile gets its own chance. */
export async function markRefused(
  sql: Sql,
  accountId: string,
  { kind, id, updatedAt }: SyncRecord,
  reason: ApiError,
): Promise<void> {
  await sql.run(
    'UPDATE records SET refusal = ? WHERE account_id = ? AND kind = ? AND id = ? AND updated_at = ?',
    reason.field ? `${reason.field}: ${reason.message}` : reason.message,
    accountId,
    kind,
    id,
    updatedAt,
  );
}

export async function offerRefusedAgain(sql: Sql, accountId: string): Promise<void> {
  await sql.run(
    'UPDATE records INDEXED BY pending_records SET refusal = NULL WHERE account_id = ? AND pending = 1 AND refusal IS NOT NULL',
    accountId,
  );
}

/** For a server that was restored from a backup and may have lost what it once acknowledged. */
export async function offerEverythingAgain(sql: Sql, accountId: string): Promise<void> {
  await sql.run('UPDATE records SET pending = 1, refusal = NULL WHERE account_id = ?', accountId);
}
