import type { AccountState } from '@logbook/core/api/account';
import type { Database } from '../database/openDatabase';
import { tryEmptyingLog } from '../database/writeAheadLog';
import type { Limits } from '../limits';
import { changeLogbook } from '../logbook/changeLogbook';
import { openAuthStore, type AuthStore } from './authStore';
import { Passwords } from './Passwords';
import { Refusal } from './Refusal';
import { deriveRecoveryCode, hashSecret, newSecret } from './secrets';
import { Sessions, type NewSession, type SessionDevice, type SignedIn } from './Sessions';

export interface Credentials {
  /** In lower case. */
  email: string;
  password: string;
}

/** Who is sending a form, and which copy of it. */
export interface Visitor {
  address: string;
  device: SessionDevice;
  formId: string;
}

export interface Admission {
  session: NewSession;
  /** A new one, to be shown. */
  recoveryCode?: string;
}

/**
 * Passwords and recovery codes. Each method throws a `Refusal` if it is not let through.
 *
 * Hashing is slow, so it happens before the transaction. That then locks the account and checks
 * that what was proved still holds: a sign-in with the old password either commits before a reset,
 * which ends it, or comes after and is refused.
 */
export class Accounts {
  readonly sessions: Sessions;
  private readonly passwords: Passwords;

  private constructor(
    private readonly database: Database,
    private readonly store: AuthStore,
    limits: Limits,
    private readonly invitationCode: string | undefined,
  ) {
    this.sessions = new Sessions(database.db, store);
    this.passwords = new Passwords(limits);
  }

  static async open(database: Database, limits: Limits, invitationCode?: string) {
    return new Accounts(database, await openAuthStore(database), limits, invitationCode);
  }

  get needsInvitation(): boolean {
    return this.invitationCode !== undefined;
  }

  private find(email: string) {
    return this.database.db
      .selectFrom('user')
      .innerJoin('account', 'account.userId', 'user.id')
      .select(['user.id', 'recoveryHash', 'password'])
      .where('email', '=', email)
      .executeTakeFirst();
  }

  /** Holds the account's row until the transaction ends. Null if the account is gone. */
  private lock(userId: string): Promise<{ recoveryHash: string } | null> {
    return this.store.updateUser<{ recoveryHash: string }>(userId, { updatedAt: new Date() });
  }

  /** Checks the password, and returns a function that runs work while it is still the same. */
  private async prove({ email, password }: Credentials, address: string) {
    const { id = '', password: hash } = (await this.find(email)) ?? {};
    await this.passwords.check(email, password, hash, address);
    return <Result>(work: (userId: string) => Promise<Result>) =>
      this.store.transaction(async () => {
        await this.lock(id);
        if ((await this.store.findCredentialAccount(id))?.password !== hash)
          throw new Refusal('wrongPassword');
        return work(id);
      });
  }

  async signIn(credentials: Credentials, { address, device }: Visitor): Promise<Admission> {
    const asOwner = await this.prove(credentials, address);
    return { session: await asOwner((id) => this.sessions.open(id, device)) };
  }

  /**
   * A double tap sends a form twice. Both get the same code, which tells the second of the first.
   */
  private codeOf({ formId }: Visitor, email: string): string {
    return deriveRecoveryCode(this.store.secret, `${formId} ${email}`);
  }

  async signUp(
    values: Credentials & { invitation?: string },
    visitor: Visitor,
  ): Promise<Admission> {
    const { email, invitation = '' } = values;
    if (this.invitationCode !== undefined)
      this.passwords.checkInvitation(invitation, this.invitationCode, visitor.address);
    const recoveryCode = this.codeOf(visitor, email);
    const recoveryHash = hashSecret(recoveryCode);
    if (!(await this.find(email))) {
      const password = await this.passwords.hash(values.password, visitor.address);
      try {
        const session = await this.store.transaction(async () => {
          const user = { name: '', email, emailVerified: false, recoveryHash };
          const { id: userId } = await this.store.createUser(user, { method: 'email-password' });
          await this.store.linkAccount({
            userId,
            accountId: userId,
            providerId: 'credential',
            password,
          });
          return this.sessions.open(userId, visitor.device);
        });
        return { session, recoveryCode };
      } catch (error) {
        // Only if another form was quicker is the e-mail to blame.
        if (!(await this.find(email))) throw error;
      }
    }
    if ((await this.find(email))?.recoveryHash !== recoveryHash) throw new Refusal('emailTaken');
    return { ...(await this.signIn(values, visitor)), recoveryCode };
  }

  /** Sets a new password and recovery code, and ends every session. */
  async recover(
    values: Credentials & { recoveryCode: string },
    visitor: Visitor,
  ): Promise<Admission> {
    const recoveryCode = this.codeOf(visitor, values.email);
    const [typedHash, recoveryHash] = [hashSecret(values.recoveryCode), hashSecret(recoveryCode)];
    const user = await this.find(values.email);
    if (user?.recoveryHash === typedHash && typedHash !== recoveryHash) {
      const password = await this.passwords.hash(values.password, visitor.address);
      const session = await this.store.transaction(async () => {
        if ((await this.lock(user.id))?.recoveryHash !== typedHash) return null;
        await this.store.updateUser(user.id, { recoveryHash });
        await this.store.updatePassword(user.id, password);
        await this.sessions.end(user.id, 'newPassword');
        return this.sessions.open(user.id, visitor.device);
      });
      if (session) return { session, recoveryCode };
    }
    if ((await this.find(values.email))?.recoveryHash !== recoveryHash)
      throw new Refusal('wrongCode');
    return { ...(await this.signIn(values, visitor)), recoveryCode };
  }

  /** Ends every other session. */
  async changePassword(own: SignedIn, password: string, newPassword: string, address: string) {
    const asOwner = await this.prove({ email: own.account.email, password }, address);
    const hash = await this.passwords.hash(newPassword, address);
    await asOwner(async (id) => {
      await this.store.updatePassword(id, hash);
      await this.sessions.end(id, 'newPassword', { except: own.id });
    });
  }

  private async replaceRecoveryCode(userId: string): Promise<string> {
    const code = deriveRecoveryCode(this.store.secret, newSecret());
    await this.store.updateUser(userId, { recoveryHash: hashSecret(code) });
    return code;
  }

  async renewRecoveryCode(credentials: Credentials, address: string): Promise<string> {
    const asOwner = await this.prove(credentials, address);
    return asOwner((id) => this.replaceRecoveryCode(id));
  }

  /** For the operator, who needs no password. Undefined if there is no such account. */
  async issueRecoveryCode(email: string): Promise<string | undefined> {
    const user = await this.find(email);
    return user && this.replaceRecoveryCode(user.id);
  }

  /** Every other row of the account goes with it, by cascade. */
  async delete(userId: string): Promise<void> {
    // Locks in the order in which a write does, or PostgreSQL would find the two in a deadlock.
    await changeLogbook(this.database.db, userId, async ({ trx }) => {
      await trx.deleteFrom('user').where('id', '=', userId).execute();
      await trx
        .insertInto('deletedAccount')
        .values({ idHash: hashSecret(userId) })
        .execute();
    });
    await tryEmptyingLog(this.database);
  }

  /** The user is read first: a deletion between the two reads must not come out as unknown. */
  async stateOf(userId: string): Promise<AccountState> {
    if (await this.store.findUserById(userId)) return 'active';
    const deleted = await this.database.db
      .selectFrom('deletedAccount')
      .select('idHash')
      .where('idHash', '=', hashSecret(userId))
      .executeTakeFirst();
    return deleted ? 'deleted' : 'unknown';
  }
}
