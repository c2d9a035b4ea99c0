import { mergeLateVersion } from '@logbook/core/api/lateVersion';
import { includesVersion, sameValue } from '@logbook/core/api/merge';
import { pointCountOf, recordKey, type SyncRecord } from '@logbook/core/api/records';
import type { Sql } from '../database/Database';
import { readHeld, writeHeld, type Held } from '../logbook/records';
import { deleteTrack, replaceTrack } from '../logbook/tracks';

/** A track belongs to the versions of its trip that have as many points. */
export async function dropStaleTrack(
  sql: Sql,
  accountId: string,
  before: SyncRecord,
  after: SyncRecord,
): Promise<void> {
  const key = { accountId, tripId: after.id };
  if (after.kind === 'trip' && !after.body) await deleteTrack(sql, key);
  else if (pointCountOf(before) !== pointCountOf(after)) await replaceTrack(sql, key, []);
}

function merged(held: Held | undefined, record: SyncRecord, tracksSettled: boolean): Held {
  if (!held?.pending) return { record, pending: false };
  if (!includesVersion(record, held.record))
    return { record: mergeLateVersion(record, held.record), pending: true };
  return { record, pending: pointCountOf(record) > 0 && !tracksSettled };
}

/**
 * Stores the server's versions, merged with the phone's where those are pending.
 * A pending trip with points stays pending unless `tracksSettled` says that the server needs none
 * from this phone. Run it in a transaction.
 */
export async function mergeRecords(
  sql: Sql,
  accountId: string,
  records: readonly SyncRecord[],
  { tracksSettled }: { tracksSettled: boolean },
): Promise<void> {
  if (records.length === 0) return;
  const allHeld = await readHeld(sql, accountId, records);
  const writes: Held[] = [];
  for (const record of records) {
    const held = allHeld.get(recordKey(record));
    const next = merged(held, record, tracksSettled);
    if (held && sameValue(held, next)) continue;
    writes.push(next);
    if (held) await dropStaleTrack(sql, accountId, held.record, next.record);
  }
  await writeHeld(sql, accountId, writes);
}
