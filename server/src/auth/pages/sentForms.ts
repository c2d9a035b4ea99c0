import { DAY, HOUR } from '@logbook/core/time/units';
import type { Db } from '../../database/tables';
import { Refusal } from '../Refusal';
import { hashSecret, newSecret } from '../secrets';
import { wasUsed } from '../Sessions';

/*
 * Every copy of a form has an id, and signs one person in. It can be sent again, as by a double
 * tap, only until a session that came of it has been used.
 */

const FORM_LIFETIME_MS = DAY;
/** Another process may have issued the form, by a clock that is ahead. */
const CLOCK_SLACK_MS = HOUR;

export const newFormId = (): string => `${Date.now()}.${newSecret()}`;

const issuedAt = (formId: string) => Number(/^\d{1,15}(?=\.)/.exec(formId)?.[0] ?? 0);

export async function refuseStaleForm(db: Db, formId: string): Promise<void> {
  const age = Date.now() - issuedAt(formId);
  const sessions = await db
    .selectFrom('sentForm')
    .leftJoin('session', 'session.id', 'sentForm.sessionId')
    .select(['session.createdAt', 'session.expiresAt'])
    .where('formHash', '=', hashSecret(formId))
    .execute();
  const isSpent = sessions.some(
    ({ createdAt, expiresAt }) => !createdAt || !expiresAt || wasUsed({ createdAt, expiresAt }),
  );
  if (isSpent || age >= FORM_LIFETIME_MS || age < -CLOCK_SLACK_MS) throw new Refusal('staleForm');
}

export async function noteSentForm(db: Db, formId: string, sessionId: string): Promise<void> {
  await db.deleteFrom('sentForm').where('expiresAt', '<', Date.now()).execute();
  const expiresAt = issuedAt(formId) + FORM_LIFETIME_MS;
  await db
    .insertInto('sentForm')
    .values({ formHash: hashSecret(formId), sessionId, expiresAt })
    .execute();
}
