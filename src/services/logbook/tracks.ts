import { journalSchema } from '@logbook/core/diagnostics/journal';
import {
  MAX_CHUNK_POINTS,
  packFix,
  unpackFix,
  type Fix,
  type PackedFix,
} from '@logbook/core/model/fix';
import type { Sql } from '../database/Database';
import { localValue } from '../database/localValues';

export interface TrackKey {
  accountId: string;
  tripId: string;
}

/**
 * Stores fixes that follow `firstPoint` earlier ones. It only inserts, so it costs the same in any
 * hour of a trip.
 */
export async function appendFixes(
  sql: Sql,
  key: TrackKey,
  firstPoint: number,
  fixes: readonly Fix[],
): Promise<void> {
  for (let offset = 0; offset < fixes.length; offset += MAX_CHUNK_POINTS) {
    const points = JSON.stringify(fixes.slice(offset, offset + MAX_CHUNK_POINTS).map(packFix));
    await sql.run(
      'INSERT OR REPLACE INTO track_chunks VALUES (?, ?, ?, ?)',
      key.accountId,
      key.tripId,
      firstPoint + offset,
      points,
    );
  }
}

/** `firstPoint` must be where a stored chunk begins, or the track's end. */
export async function readTrack(sql: Sql, key: TrackKey, firstPoint = 0): Promise<Fix[]> {
  // A running trip has a row per delivery; joining them in SQLite spares the bridge tens of
  // thousands of rows.
  const groups = await sql.all<{ chunks: string }>(
    `SELECT '[' || group_concat(points, ',' ORDER BY first_point) || ']' AS chunks FROM track_chunks
     WHERE account_id = ? AND trip_id = ? AND first_point >= ?
     GROUP BY first_point / ${MAX_CHUNK_POINTS} ORDER BY min(first_point)`,
    key.accountId,
    key.tripId,
    firstPoint,
  );
  return groups.flatMap((group) =>
    (JSON.parse(group.chunks) as PackedFix[][]).flat().map(unpackFix),
  );
}

/** Like `appendFixes`, in place of the chunks from `firstPoint` on. Run it in a transaction. */
export async function replaceFixes(
  sql: Sql,
  key: TrackKey,
  firstPoint: number,
  fixes: readonly Fix[],
): Promise<void> {
  await sql.run(
    'DELETE FROM track_chunks WHERE account_id = ? AND trip_id = ? AND first_point >= ?',
    key.accountId,
    key.tripId,
    firstPoint,
  );
  await appendFixes(sql, key, firstPoint, fixes);
}

/** Stores a whole track in full chunks, as a saved trip has them. Run it in a transaction. */
export const replaceTrack = (sql: Sql, key: TrackKey, fixes: readonly Fix[]): Promise<void> =>
  replaceFixes(sql, key, 0, fixes);

/** What this phone did to the app while it recorded a track. It is never sent. */
export const journalOf = (tripId: string) => localValue(`journal/${tripId}`, journalSchema);

export async function deleteTrack(sql: Sql, key: TrackKey): Promise<void> {
  await replaceTrack(sql, key, []);
  await journalOf(key.tripId).remove(sql, key.accountId);
}
