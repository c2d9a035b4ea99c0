import { setImmediate } from 'node:timers/promises';
import { inBatches } from '@logbook/core/api/batches';
import type { Fields, RecordKind } from '@logbook/core/api/kinds';
import { fromStored, readBody } from '@logbook/core/api/records';
import type { Db } from '../database/tables';
import { takeTurns } from '../takeTurns';
import { BODY_BYTES, selectRecords } from './records';

const BATCH = { count: 500, size: 128 * 1024 };

const inTurn = takeTurns();

interface Entry {
  id: string;
  bytes: number;
}

/**
 * The account's records of one kind, a batch at a time, so that a large logbook takes no more
 * memory than a small one. They come by id, or with `rankOf` by what that gives for their bodies.
 */
export async function readList(
  db: Db,
  userId: string,
  kind: RecordKind,
  rankOf?: (body: Fields) => number,
): Promise<AsyncIterable<object[]>> {
  const ofKind = selectRecords(db, userId).where('kind', '=', kind).where('body', 'is not', null);
  const batchesOf = (entries: Entry[]) => inBatches(entries, ({ bytes }) => bytes, BATCH);

  /** However many lists an account asks for, other requests are heard after each batch. */
  const read = (batch: Entry[]) =>
    inTurn(userId, async () => {
      await setImmediate();
      const rows = await ofKind
        .where(
          'id',
          'in',
          batch.map(({ id }) => id),
        )
        .execute();
      return new Map(rows.map((row) => [row.id, fromStored(row).body]));
    });

  const entries = await ofKind.clearSelect().select(['id', BODY_BYTES]).orderBy('id').execute();
  if (rankOf) {
    const ranks = new Map<string, number>();
    for (const batch of batchesOf(entries))
      for (const [id, body] of await read(batch)) ranks.set(id, body ? rankOf(body) : 0);
    entries.sort((a, b) => (ranks.get(a.id) ?? 0) - (ranks.get(b.id) ?? 0));
  }

  async function* batches() {
    for (const batch of batchesOf(entries)) {
      const bodies = await read(batch);
      yield batch.flatMap<object>(({ id }) => readBody(kind, bodies.get(id)) ?? []);
    }
  }
  return batches();
}
