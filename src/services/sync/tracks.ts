import { chunkBodySchema, chunkPath, chunkReceiptSchema, type ChunkBody } from '@logbook/core/api/sync';
import { chunkCount, MAX_CHUNK_POINTS, packFix, unpackFix, type Fix } from '@logbook/core/model/fix';
import type { Trip } from '@logbook/core/model/trip';
import type { Api } from '../api/client';
import type { Logbook } from '../logbook/Logbook';
import { replaceTrack } from '../logbook/tracks';

/** A phone that never had the track sends nothing, and leaves it to the one that recorded it. */
export async function uploadChunks(logbook: Logbook, api: Api, tripId: string, indexes: readonly number[]): Promise<void> {
  const fixes = await logbook.track(tripId);
  if (fixes.length === 0) return;
  for (const index of indexes) {
    const points = fixes.slice(index * MAX_CHUNK_POINTS, (index + 1) * MAX_CHUNK_POINTS).map(packFix);
    await api.put(chunkPath(tripId, index), chunkReceiptSchema, { points } satisfies ChunkBody);
  }
}

/** The trip's points from this phone, or else from the server. A fetched track is stored whole or not at all. */
export async function loadTrack(logbook: Logbook, api: Api, trip: Pick<Trip, 'id' | 'pointCount'>): Promise<Fix[]> {
  const local = await logbook.track(trip.id);
  if (local.length > 0 || trip.pointCount === 0) return local;

  const requests = Array.from({ length: chunkCount(trip.pointCount) }, (_, index) => api.get(chunkPath(trip.id, index), chunkBodySchema));
  const fixes = (await Promise.all(requests)).flatMap((chunk) => chunk.points.map(unpackFix));
  const { accountId } = logbook;
  await logbook.database.transaction(async (sql) => {
    // The trip, or its whole account, may have been deleted during the download.
    const kept = await sql.all("SELECT 1 FROM records WHERE account_id = ? AND kind = 'trip' AND id = ? AND body IS NOT NULL", accountId, trip.id);
    if (kept.length > 0) await replaceTrack(sql, { accountId, tripId: trip.id }, fixes);
  });
  return fixes;
}
