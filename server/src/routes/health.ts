import { SECOND } from '@logbook/core/time/units';
import { Hono } from 'hono';
import type { Db } from '../database/tables';
import { logError } from '../http/answerError';
import type { Open, Services } from '../http/context';

/** Anyone may ask, so callers share a check in place of causing a write each. */
const CHECK_LASTS_MS = SECOND;

async function write(db: Db): Promise<void> {
  const value = new Date().toISOString();
  await db
    .insertInto('setting')
    .values({ name: 'healthCheckedAt', value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** A database on a full disk still answers reads, so the check is a write. */
export function healthRoutes({ db }: Services): Hono<Open> {
  let check: Promise<boolean> | undefined;
  return new Hono<Open>().get('/', async (c) => {
    check ??= write(db)
      .then(() => true)
      .catch((error: Error) => (logError(error, c), false))
      .finally(() => setTimeout(() => (check = undefined), CHECK_LASTS_MS).unref());
    return (await check) ? c.json({ status: 'ok' }) : c.json({ status: 'cannotWrite' }, 503);
  });
}
