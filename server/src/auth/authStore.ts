import { runWithTransaction } from '@better-auth/core/context';
import { DAY, SECOND } from '@logbook/core/time/units';
import { betterAuth } from 'better-auth';
import type { Database } from '../database/openDatabase';
import { newSecret } from './secrets';

export const SESSION_MS = 365 * DAY;

/** Made on first start and kept in the database, where every process finds the same one. */
async function readSecret({ db }: Database): Promise<string> {
  await db
    .insertInto('setting')
    .values({ name: 'secret', value: newSecret() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const secret = db.selectFrom('setting').select('value').where('name', '=', 'secret');
  return (await secret.executeTakeFirstOrThrow()).value;
}

/**
 * better-auth's calls on users, passwords and sessions. Its ready-made endpoints are not used:
 * they hash inside a transaction, and open a session although the password has changed meanwhile.
 */
export async function openAuthStore(database: Database) {
  const secret = await readSecret(database);
  const { adapter, internalAdapter } = await betterAuth({
    baseURL: 'http://localhost',
    secret,
    database: { db: database.db, type: database.engine, transaction: true },
    user: { additionalFields: { recoveryHash: { type: 'string', required: true } } },
    session: {
      expiresIn: SESSION_MS / SECOND,
      additionalFields: {
        client: { type: 'string', required: false },
        endedBy: { type: 'string', required: false },
      },
    },
    telemetry: { enabled: false },
    // It would log e-mail addresses.
    logger: { disabled: true },
  }).$context;

  /** Only this store's calls join it. On SQLite any other query would wait for it forever. */
  const transaction = async <Result>(work: () => Promise<Result>): Promise<Result> =>
    runWithTransaction(adapter, work);
  return { ...internalAdapter, adapter, transaction, secret };
}

export type AuthStore = Awaited<ReturnType<typeof openAuthStore>>;
