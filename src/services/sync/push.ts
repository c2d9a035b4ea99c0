import type { ApiError, ErrorCode } from '@logbook/core/api/errors';
import type { SyncRecord } from '@logbook/core/api/records';
import { MAX_PUSH_RECORDS, pushSchema, type PushRequest, type PushResult } from '@logbook/core/api/sync';
import { RequestError, type Api } from '../api/client';
import { announceChange } from '../logbook/changes';
import type { Logbook } from '../logbook/Logbook';
import { mergeRecords } from './merge';
import { markRefused, readOutbox } from './outbox';
import { uploadChunks } from './tracks';

type Merged = Extract<PushResult, { outcome: 'merged' }>;

const REFUSALS: readonly string[] = ['invalid', 'immutable', 'logbook_full', 'deleted', 'too_large'] satisfies ErrorCode[];

/** The server's reason, if it turned down what was sent. Any other failure says nothing about the record and is tried again. */
const refusalIn = (error: unknown): ApiError | undefined =>
  error instanceof RequestError && error.reason && REFUSALS.includes(error.reason.code) ? error.reason : undefined;

/** Halves a batch that is too large for the server. */
async function offer(api: Api, records: SyncRecord[]): Promise<PushResult[]> {
  try {
    return (await api.post('/sync', pushSchema, { records } satisfies PushRequest)).results;
  } catch (error) {
    const reason = refusalIn(error);
    if (reason?.code !== 'too_large') throw error;
    if (records.length === 1) return [{ outcome: 'refused', error: reason }];
    const half = Math.ceil(records.length / 2);
    return [...(await offer(api, records.slice(0, half))), ...(await offer(api, records.slice(half)))];
  }
}

/** Resolves to the trips whose points the server still lacks. */
async function pushBatch({ database, accountId }: Logbook, api: Api, batch: SyncRecord[]): Promise<Merged[]> {
  const results = await offer(api, batch);
  const merged = results.filter((result) => result.outcome === 'merged');
  const complete = merged.filter((result) => result.missingChunks.length === 0).map((result) => result.record);
  await database.transaction(async (sql) => {
    await mergeRecords(sql, accountId, complete, { tracksSettled: true });
    for (const [index, record] of batch.entries()) {
      const result = results[index];
      if (result?.outcome === 'refused') await markRefused(sql, accountId, record, result.error);
    }
  });
  return merged.filter((result) => result.missingChunks.length > 0);
}

async function pushTrack(logbook: Logbook, api: Api, { record, missingChunks }: Merged): Promise<void> {
  const { database, accountId } = logbook;
  try {
    await uploadChunks(logbook, api, record.id, missingChunks);
  } catch (error) {
    const reason = refusalIn(error);
    if (!reason) throw error;
    // If the trip was deleted meanwhile, the pull that follows replaces this mark with its tombstone.
    return markRefused(database, accountId, record, reason);
  }
  await database.transaction((sql) => mergeRecords(sql, accountId, [record], { tracksSettled: true }));
}

/** Sends what is pending, and resolves to whether there was any. Every trip's km are on the server before the first track is sent. */
export async function push(logbook: Logbook, api: Api): Promise<boolean> {
  const outbox = await readOutbox(logbook.database, logbook.accountId);
  if (outbox.length === 0) return false;
  try {
    const lackingPoints: Merged[] = [];
    for (let start = 0; start < outbox.length; start += MAX_PUSH_RECORDS) {
      lackingPoints.push(...(await pushBatch(logbook, api, outbox.slice(start, start + MAX_PUSH_RECORDS))));
    }
    for (const trip of lackingPoints) await pushTrack(logbook, api, trip);
  } finally {
    // Once, because every announcement makes the open screens read the logbook again.
    announceChange({ accountId: logbook.accountId, origin: 'server' });
  }
  return true;
}
