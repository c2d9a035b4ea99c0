import { DAY, SECOND } from '@logbook/core/time/units';
import { betterAuth } from 'better-auth';
import { isAPIError } from 'better-auth/api';
import { hashPassword } from 'better-auth/crypto';
import type { Database } from '../database/openDatabase';
import { tryEmptyingLog } from '../database/writeAheadLog';
import { changeLogbook } from '../logbook/changeLogbook';
import { hashSecret, newSecret } from './secrets';

const SESSION_MS = 365 * DAY;
export const SESSION_SECONDS = SESSION_MS / SECOND;
export const PASSWORD_LENGTH = { min: 8, max: 128 };

export interface Credentials {
  /** In lower case. */
  email: string;
  password: string;
}

export interface SignedIn {
  token: string;
  account: { id: string; email: string; createdAt: number };
}

/** better-auth is only ever called in-process. None of its HTTP routes is served, so its address is never used. */
const createAuth = ({ db, engine }: Database, secret: string) =>
  betterAuth({
    baseURL: 'http://localhost',
    secret,
    database: { db, type: engine, transaction: true },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: PASSWORD_LENGTH.min,
      maxPasswordLength: PASSWORD_LENGTH.max,
    },
    user: {
      additionalFields: { recoveryHash: { type: 'string', required: true, returned: false } },
    },
    session: { expiresIn: SESSION_SECONDS },
    telemetry: { enabled: false },
    // It would log e-mail addresses.
    logger: { disabled: true },
  });

const nullOn = (status: number) => (error: unknown) => {
  if (isAPIError(error) && error.statusCode === status) return null;
  throw error;
};

/** Passwords, recovery codes and sessions. Signing in in any way gives a session token, or null if it is refused. */
export class Accounts {
  private constructor(
    private readonly database: Database,
    private readonly auth: ReturnType<typeof createAuth>,
  ) {}

  /** The secret is made on first start and kept in the database, where every process finds the same one. */
  static async open(database: Database): Promise<Accounts> {
    const { db } = database;
    await db
      .insertInto('setting')
      .values({ name: 'secret', value: newSecret() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const secret = await db
      .selectFrom('setting')
      .select('value')
      .where('name', '=', 'secret')
      .executeTakeFirstOrThrow();
    const auth = createAuth(database, secret.value);
    await auth.$context;
    return new Accounts(database, auth);
  }

  async signIn({ email, password }: Credentials): Promise<string | null> {
    const session = await this.auth.api
      .signInEmail({ body: { email, password } })
      .catch(nullOn(401));
    return session?.token ?? null;
  }

  /** With the right password it can be repeated, so that a double tap or a reload still shows the recovery code. */
  async signUp({ email, password }: Credentials, recoveryCode: string): Promise<string | null> {
    const recoveryHash = hashSecret(recoveryCode);
    const created = await this.auth.api
      .signUpEmail({ body: { name: '', email, password, recoveryHash } })
      .catch(nullOn(422));
    if (created) return created.token;
    const { db } = this.database;
    // A failed insert is a 422 too. Without an account behind it, the fault is ours and not the e-mail's.
    await db.selectFrom('user').select('id').where('email', '=', email).executeTakeFirstOrThrow();
    const token = await this.signIn({ email, password });
    if (token)
      await db.updateTable('user').set({ recoveryHash }).where('email', '=', email).execute();
    return token;
  }

  /** Sets a new password and recovery code, and ends every session. A repeat finds the new code in place, and passes too. */
  async recover(
    credentials: Credentials,
    recoveryCode: string,
    newRecoveryCode: string,
  ): Promise<string | null> {
    const password = await hashPassword(credentials.password);
    const recoveryHash = hashSecret(newRecoveryCode);
    const recovered = await this.database.db.transaction().execute(async (trx) => {
      const user = await trx
        .updateTable('user')
        .set({ recoveryHash })
        .where('email', '=', credentials.email)
        .where('recoveryHash', 'in', [hashSecret(recoveryCode), recoveryHash])
        .returning('id')
        .executeTakeFirst();
      if (!user) return false;
      await trx.updateTable('account').set({ password }).where('userId', '=', user.id).execute();
      await trx.deleteFrom('session').where('userId', '=', user.id).execute();
      return true;
    });
    return recovered ? this.signIn(credentials) : null;
  }

  /** Also extends the session, at most once a day. One query, since better-auth's own check costs more than most requests do. */
  async findSession(token: string): Promise<SignedIn | null> {
    if (!/^\w+$/.test(token)) return null;
    const { db } = this.database;
    const found = await db
      .selectFrom('session')
      .innerJoin('user', 'user.id', 'session.userId')
      .select(['user.id', 'user.email', 'user.createdAt', 'session.expiresAt'])
      .where('token', '=', token)
      .executeTakeFirst();
    if (!found) return null;
    const timeLeft = new Date(found.expiresAt).getTime() - Date.now();
    if (timeLeft <= 0) return null;
    if (timeLeft < SESSION_MS - DAY) {
      await db
        .updateTable('session')
        .set({ expiresAt: new Date(Date.now() + SESSION_MS).toISOString() })
        .where('token', '=', token)
        .execute();
    }
    return {
      token,
      account: { id: found.id, email: found.email, createdAt: new Date(found.createdAt).getTime() },
    };
  }

  async signOut(token: string): Promise<void> {
    await this.database.db.deleteFrom('session').where('token', '=', token).execute();
  }

  /** Every other row of the account goes with it, by cascade. */
  async delete(userId: string): Promise<void> {
    // Locks in the order in which a write does, or PostgreSQL would find the two in a deadlock.
    await changeLogbook(this.database.db, userId, ({ trx }) =>
      trx.deleteFrom('user').where('id', '=', userId).execute(),
    );
    await tryEmptyingLog(this.database);
  }
}
