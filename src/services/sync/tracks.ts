import { pointCountOf, type SyncRecord } from '@logbook/core/api/records';
import {
  chunkBodySchema,
  chunkPath,
  chunkReceiptSchema,
  type ChunkBody,
} from '@logbook/core/api/sync';
import {
  chunkCount,
  MAX_CHUNK_POINTS,
  packFix,
  unpackFix,
  type Fix,
} from '@logbook/core/model/fix';
import type { Trip } from '@logbook/core/model/trip';
import { RequestError, type Api } from '../api/client';
import type { Logbook } from '../logbook/Logbook';
import { findRecord } from '../logbook/records';
import { replaceTrack } from '../logbook/tracks';

/** A phone without this version's track leaves it to the one that recorded or reviewed it. */
export async function uploadChunks(
  logbook: Logbook,
  api: Api,
  trip: SyncRecord,
  indexes: readonly number[],
): Promise<void> {
  const fixes = await logbook.track(trip.id);
  if (fixes.length !== pointCountOf(trip)) return;
  for (const index of indexes) {
    const points = fixes
      .slice(index * MAX_CHUNK_POINTS, (index + 1) * MAX_CHUNK_POINTS)
      .map(packFix);
    await api.put(chunkPath(trip.id, index), chunkReceiptSchema, { points } satisfies ChunkBody);
  }
}

/** Empty for a chunk that the recording phone has not uploaded. */
async function fetchChunk(api: Api, tripId: string, index: number): Promise<Fix[]> {
  try {
    return (await api.get(chunkPath(tripId, index), chunkBodySchema)).points.map(unpackFix);
  } catch (error) {
    if (error instanceof RequestError && error.reason?.code === 'not_found') return [];
    throw error;
  }
}

/**
 * The trip's points from this phone, or else as many as the server has. A fetched track is stored
 * whole or not at all.
 */
export async function loadTrack(
  logbook: Logbook,
  api: Api,
  trip: Pick<Trip, 'id' | 'pointCount'>,
): Promise<Fix[]> {
  const local = await logbook.track(trip.id);
  if (local.length > 0 || trip.pointCount === 0) return local;

  const requests = Array.from({ length: chunkCount(trip.pointCount) }, (_, index) =>
    fetchChunk(api, trip.id, index),
  );
  const fixes = (await Promise.all(requests)).flat();
  if (fixes.length < trip.pointCount) return fixes;

  const { accountId } = logbook;
  await logbook.database.transaction(async (sql) => {
    // The trip, or its whole account, may have been deleted during the download.
    const kept = await findRecord(sql, accountId, 'trip', trip.id);
    if (kept?.pointCount === fixes.length)
      await replaceTrack(sql, { accountId, tripId: trip.id }, fixes);
  });
  return fixes;
}
