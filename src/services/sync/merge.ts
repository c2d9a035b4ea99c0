import { compareVersions } from '@logbook/core/api/merge';
import {
  fromStored,
  pointCountOf,
  recordKey,
  type StoredRecord,
  type SyncRecord,
} from '@logbook/core/api/records';
import type { Sql } from '../database/Database';
import { deleteTrack } from '../logbook/tracks';

type HeldRow = StoredRecord & { pending: number };

async function readHeld(
  sql: Sql,
  accountId: string,
  records: readonly SyncRecord[],
): Promise<Map<string, HeldRow>> {
  const rows = await sql.all<HeldRow>(
    `SELECT kind, records.id, updated_at AS updatedAt, pending, body FROM json_each(?) AS wanted
     CROSS JOIN records ON account_id = ? AND kind = wanted.value ->> 0 AND records.id = wanted.value ->> 1`,
    JSON.stringify(records.map(({ kind, id }) => [kind, id])),
    accountId,
  );
  return new Map(rows.map((row) => [recordKey(row), row]));
}

/**
 * Stores the server's versions where they beat or confirm the phone's.
 * A pending trip with points stays pending unless `tracksSettled` says that the server needs none from this phone.
 * Run it in a transaction. A whole page takes two statements, since each one crosses the bridge to SQLite.
 */
export async function mergeRecords(
  sql: Sql,
  accountId: string,
  records: readonly SyncRecord[],
  { tracksSettled }: { tracksSettled: boolean },
): Promise<void> {
  if (records.length === 0) return;
  const heldRows = await readHeld(sql, accountId, records);
  const writes = [];
  for (const record of records) {
    const held = heldRows.get(recordKey(record));
    const order = held ? compareVersions(record, fromStored(held)) : 1;
    const pending = held?.pending === 1 && pointCountOf(record) > 0 && !tracksSettled ? 1 : 0;
    if (order < 0 || (order === 0 && pending === held?.pending)) continue;
    writes.push([
      record.kind,
      record.id,
      record.updatedAt,
      pending,
      record.body && JSON.stringify(record.body),
    ]);
    if (held && record.kind === 'trip' && !record.body)
      await deleteTrack(sql, { accountId, tripId: record.id });
  }
  await sql.run(
    `INSERT INTO records (account_id, kind, id, updated_at, pending, body)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET updated_at = excluded.updated_at, pending = excluded.pending, refusal = NULL, body = excluded.body`,
    accountId,
    JSON.stringify(writes),
  );
}
