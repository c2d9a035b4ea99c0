import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import type { ChunkBody } from '@logbook/core/api/sync';
import { chunkCount, MAX_CHUNK_POINTS } from '@logbook/core/model/fix';
import type { Trip } from '@logbook/core/model/trip';
import { ApiFailure } from '../ApiFailure';
import type { Db, Tables } from '../database/tables';
import { changeLogbook } from './changeLogbook';
import { requireTrip } from './trips';

export type ChunkKey = Omit<Tables['chunk'], 'body'>;
type Track = Pick<Trip, 'id' | 'pointCount'>;

/** Level 3 takes half the time of the default, for a few per cent more bytes. */
export const GZIP_OPTIONS = { level: 3 };
const compress = (json: string) => promisify(gzip)(json, GZIP_OPTIONS);
export const decompress = promisify(gunzip);

const findChunk = (db: Db, key: ChunkKey) =>
  db
    .selectFrom('chunk')
    .select('body')
    .where((row) => row.and(key))
    .executeTakeFirst();

/**
 * Reads which chunks the trips have, and returns a function that gives the indexes that one of them
 * lacks.
 */
export async function readMissingChunks(
  db: Db,
  userId: string,
  trips: readonly Track[],
): Promise<(trip: Track) => number[]> {
  const ids = trips.filter((trip) => trip.pointCount > 0).map(({ id }) => id);
  const query = db
    .selectFrom('chunk')
    .select(['tripId', 'chunkIndex'])
    .where('userId', '=', userId)
    .where('tripId', 'in', ids);
  const held = new Set(
    (ids.length > 0 ? await query.execute() : []).map((row) => `${row.tripId} ${row.chunkIndex}`),
  );
  return (trip) =>
    [...Array(chunkCount(trip.pointCount)).keys()].filter(
      (index) => !held.has(`${trip.id} ${index}`),
    );
}

function checkFit(trip: Trip, index: number, length: number): void {
  const expected = Math.min(MAX_CHUNK_POINTS, trip.pointCount - index * MAX_CHUNK_POINTS);
  if (expected <= 0)
    throw new ApiFailure('invalid', `this trip has ${chunkCount(trip.pointCount)} chunks`, 'index');
  if (length !== expected)
    throw new ApiFailure('invalid', `this chunk must have ${expected}`, 'points');
}

/** Stores a chunk once, and returns the indexes that its trip still lacks. */
export async function storeChunk(db: Db, key: ChunkKey, chunk: ChunkBody): Promise<number[]> {
  const json = JSON.stringify(chunk);
  const body = await compress(json);
  return changeLogbook(db, key.userId, async ({ trx, userId, counters }) => {
    const trip = await requireTrip(trx, userId, key.tripId);
    checkFit(trip, key.chunkIndex, chunk.points.length);
    const held = await findChunk(trx, key);
    if (!held) {
      await trx
        .insertInto('chunk')
        .values({ ...key, body })
        .execute();
      // Pulls carry no points, but a cursor must vouch for them too.
      counters.revision += 1;
    } else if ((await decompress(held.body)).toString() !== json) {
      throw new ApiFailure('immutable', 'cannot change once they are stored', 'points');
    }
    return (await readMissingChunks(trx, userId, [trip]))(trip);
  });
}

/** The chunk as it is stored: gzipped JSON. */
export async function readChunk(db: Db, key: ChunkKey): Promise<Buffer> {
  const held = await findChunk(db, key);
  if (held) return held.body;
  await requireTrip(db, key.userId, key.tripId);
  throw new ApiFailure('not_found', 'This chunk has not been uploaded');
}
