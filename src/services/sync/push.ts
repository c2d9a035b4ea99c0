import { inBatches, MAX_BODY_BYTES } from '@logbook/core/api/batches';
import type { ApiError, ErrorCode } from '@logbook/core/api/errors';
import type { SyncRecord } from '@logbook/core/api/records';
import {
  MAX_PUSH_RECORDS,
  pushSchema,
  SYNC_FORMAT,
  type PushRequest,
  type PushResult,
} from '@logbook/core/api/sync';
import { z } from 'zod';
import { RequestError, type Api } from '../api/client';
import type { Logbook } from '../logbook/Logbook';
import { uploadChunks } from './tracks';

/**
 * The server holds this version and needs nothing more from this phone, unless it gave a `refusal`.
 */
export interface Receipt {
  record: SyncRecord;
  refusal?: ApiError;
}

/** In characters, of which each takes at most three bytes. */
const BATCH = { count: MAX_PUSH_RECORDS, size: MAX_BODY_BYTES / 4 };

const REFUSALS: readonly string[] = [
  'invalid',
  'immutable',
  'logbook_full',
  'deleted',
  'too_large',
] satisfies ErrorCode[];

/**
 * The server's reason for turning down what was sent. Any other failure says nothing about the
 * record and is thrown on.
 */
function refusalIn(error: unknown): ApiError {
  if (error instanceof RequestError && error.reason && REFUSALS.includes(error.reason.code))
    return error.reason;
  throw error;
}

/**
 * A batch that is turned down as a whole, for its size, is halved until the record to blame stands
 * alone.
 */
async function offer(api: Api, records: SyncRecord[]): Promise<PushResult[]> {
  try {
    const request: PushRequest = { format: SYNC_FORMAT, records };
    return (await api.post('/sync', pushSchema, request)).results;
  } catch (failure) {
    const error = refusalIn(failure);
    if (records.length === 1) return [{ outcome: 'refused', error }];
    const half = Math.ceil(records.length / 2);
    return [
      ...(await offer(api, records.slice(0, half))),
      ...(await offer(api, records.slice(half))),
    ];
  }
}

export const stopsEveryRequest = (failure: unknown): boolean =>
  failure instanceof RequestError && (failure.status === 401 || failure.status === 429);

/**
 * Throws unless the failure may be one track's own. A small request tells that from a dead
 * connection or server.
 */
async function checkOthersMayPass(api: Api, failure: unknown): Promise<void> {
  if (stopsEveryRequest(failure)) throw failure;
  await api.get('/health', z.object({ status: z.literal('ok') }));
}

/**
 * Sends the records and reports each one that is done with. Every trip's km are on the server
 * before the first track is sent.
 */
export async function push(
  logbook: Logbook,
  api: Api,
  outbox: readonly SyncRecord[],
  onReceipt: (receipt: Receipt) => void,
): Promise<void> {
  const lackingPoints = [];
  for (const batch of inBatches(outbox, (record) => JSON.stringify(record).length, BATCH)) {
    const results = await offer(api, batch);
    for (const [index, record] of batch.entries()) {
      const result = results[index];
      if (result?.outcome === 'refused') onReceipt({ record, refusal: result.error });
      else if (result?.missingChunks.length) lackingPoints.push(result);
      else if (result) onReceipt({ record: result.record });
    }
  }
  const failures: unknown[] = [];
  for (const { record, missingChunks } of lackingPoints) {
    try {
      // A trip that was deleted meanwhile is refused here, and the pull that follows brings its
      // tombstone.
      onReceipt({
        record,
        refusal: await uploadChunks(logbook, api, record, missingChunks).then(
          () => undefined,
          refusalIn,
        ),
      });
    } catch (failure) {
      failures.push(failure);
      if (record !== lackingPoints.at(-1)?.record) await checkOthersMayPass(api, failure);
    }
  }
  if (failures.length > 0) throw failures[0];
}
