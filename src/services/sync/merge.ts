import { brokenRule } from '@logbook/core/api/edit';
import { isKnownKind, rulesOf } from '@logbook/core/api/kinds';
import {
  fromParts,
  includesVersion,
  mergeVersions,
  partsOf,
  sameValue,
} from '@logbook/core/api/merge';
import { pointCountOf, recordKey, type SyncRecord } from '@logbook/core/api/records';
import type { Sql } from '../database/Database';
import { readHeld, writeHeld, type Held } from '../logbook/records';
import { deleteTrack } from '../logbook/tracks';

/**
 * Two phones can review one trip. The first to reach the server makes its km final, so the other
 * gives up its own, with the times and places that came with them. What it typed stays.
 */
function mergedWithPending(ours: SyncRecord, theirs: SyncRecord): SyncRecord {
  const mixed = mergeVersions(ours, theirs);
  const { kind } = theirs;
  if (!isKnownKind(kind)) return mixed;
  const broken = brokenRule(kind, theirs, ours);
  if (broken?.code !== 'immutable') return mixed;

  const overtaken = [broken.field, ...(rulesOf(kind).followFixed ?? [])];
  const [parts, ourParts] = [partsOf(mixed), partsOf(ours)];
  const editedAt = [...ourParts.values()].find(({ body }) => broken.field in body)?.updatedAt;
  for (const [name, part] of partsOf(theirs))
    if (overtaken.some((field) => field in part.body) && ourParts.get(name)?.updatedAt === editedAt)
      parts.set(name, part);
  return fromParts(mixed, parts);
}

function merged(held: Held | undefined, record: SyncRecord, tracksSettled: boolean): Held {
  if (!held?.pending) return { record, pending: false };
  if (!includesVersion(record, held.record))
    return { record: mergedWithPending(held.record, record), pending: true };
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
    if (held && pointCountOf(held.record) !== pointCountOf(next.record))
      await deleteTrack(sql, { accountId, tripId: record.id });
  }
  await writeHeld(sql, accountId, writes);
}
