import type { Db, Tables } from '../database/tables';
import { takeTurns } from '../takeTurns';

/** An account's logbook inside a transaction. Whoever changes it keeps `counters` up to date. */
export interface LockedLogbook {
  trx: Db;
  userId: string;
  counters: Omit<Tables['logbook'], 'userId'>;
}

/** Waiting for the row holds a connection, so only one of an account's writes may do so. */
const inTurn = takeTurns();

/**
 * Runs `work` in a transaction that holds the account's row until it commits. An account's
 * revisions therefore become visible in their order, also with several processes, and a pull can
 * never pass one that is still on its way.
 */
export function changeLogbook<Result>(
  db: Db,
  userId: string,
  work: (logbook: LockedLogbook) => Promise<Result>,
): Promise<Result> {
  const transaction = async (trx: Db) => {
    const counters = await trx
      .insertInto('logbook')
      .values({ userId, revision: 0, recordCount: 0, pointCount: 0, byteCount: 0 })
      .onConflict((conflict) =>
        conflict.column('userId').doUpdateSet((row) => ({ revision: row.ref('logbook.revision') })),
      )
      .returning(['revision', 'recordCount', 'pointCount', 'byteCount'])
      .executeTakeFirstOrThrow();
    const before = counters.revision;
    const result = await work({ trx, userId, counters });
    if (counters.revision !== before)
      await trx.updateTable('logbook').set(counters).where('userId', '=', userId).execute();
    return result;
  };
  return inTurn(userId, () => db.transaction().execute(transaction));
}
