import type { SessionEnd, SessionSummary } from '@logbook/core/api/account';
import { DAY, MINUTE } from '@logbook/core/time/units';
import { getCurrentAdapter } from 'better-auth';
import type { Db, Tables } from '../database/tables';
import { SESSION_MS, type AuthStore } from './authStore';

/** How long a session lasts until its first use. Long enough to find a pen. */
export const PICK_UP_MS = 30 * MINUTE;

export type SessionDevice = Pick<SessionSummary, 'client' | 'system'>;

export interface SignedIn {
  id: string;
  token: string;
  /** This request is the first to use it. */
  isFirstUse: boolean;
  account: { id: string; email: string; createdAt: number };
}

export interface NewSession {
  id: string;
  token: string;
}

const toTime = (moment: string | Date) => new Date(moment).getTime();

/** The first use extends a session to its full length. */
export const wasUsed = (session: Pick<Tables['session'], 'createdAt' | 'expiresAt'>): boolean =>
  toTime(session.expiresAt) - toTime(session.createdAt) > DAY;

/** A session that someone else ends keeps its row, so that its phone can be told why. */
export class Sessions {
  constructor(
    private readonly db: Db,
    private readonly store: AuthStore,
  ) {}

  async open(userId: string, { client, system }: SessionDevice): Promise<NewSession> {
    const adapter = await getCurrentAdapter(this.store.adapter);
    await adapter.deleteMany({
      model: 'session',
      where: [
        { field: 'userId', value: userId },
        { field: 'expiresAt', operator: 'lt', value: new Date() },
      ],
    });
    // Of the browser's description only the system's name is kept.
    const fields = { client, userAgent: system, expiresAt: new Date(Date.now() + PICK_UP_MS) };
    return this.store.createSession(userId, false, fields, true);
  }

  private select(token: string) {
    // PostgreSQL refuses some characters even in a comparison.
    return this.db.selectFrom('session').where('token', '=', /^\w+$/.test(token) ? token : '');
  }

  /** Also extends it, once a day. One query: better-auth's check costs more than most requests. */
  async find(token: string): Promise<SignedIn | null> {
    const found = await this.select(token)
      .innerJoin('user', 'user.id', 'session.userId')
      .select(['session.id', 'session.createdAt', 'expiresAt', 'userId', 'email'])
      .select('user.createdAt as joinedAt')
      .where('endedBy', 'is', null)
      .executeTakeFirst();
    if (!found) return null;
    const timeLeft = toTime(found.expiresAt) - Date.now();
    if (timeLeft <= 0) return null;
    if (timeLeft < SESSION_MS - DAY)
      await this.store.updateSession(token, { expiresAt: new Date(Date.now() + SESSION_MS) });
    const account = { id: found.userId, email: found.email, createdAt: toTime(found.joinedAt) };
    return { id: found.id, token, isFirstUse: !wasUsed(found), account };
  }

  async whyEnded(token: string): Promise<SessionEnd | undefined> {
    return (await this.select(token).select('endedBy').executeTakeFirst())?.endedBy ?? undefined;
  }

  /** The account's sessions that are in use, the caller's first and then the latest. */
  async list(own: SignedIn): Promise<SessionSummary[]> {
    const rows = await this.db
      .selectFrom('session')
      .select(['id', 'client', 'userAgent', 'createdAt', 'expiresAt'])
      .where('userId', '=', own.account.id)
      .where('endedBy', 'is', null)
      .where('expiresAt', '>', new Date().toISOString())
      .orderBy('expiresAt', 'desc')
      .execute();
    return rows
      .filter(wasUsed)
      .map(({ id, client, userAgent, createdAt, expiresAt }) => ({
        id,
        client,
        system: userAgent || null,
        createdAt: toTime(createdAt),
        lastUsedAt: toTime(expiresAt) - SESSION_MS,
        current: id === own.id,
      }))
      .sort((a, b) => Number(b.current) - Number(a.current));
  }

  /** Ends `only` that session of the account, or all `except` one, or all. */
  async end(
    userId: string,
    endedBy: SessionEnd,
    { only, except }: { only?: string; except?: string } = {},
  ): Promise<void> {
    const adapter = await getCurrentAdapter(this.store.adapter);
    await adapter.updateMany({
      model: 'session',
      update: { endedBy },
      where: [
        { field: 'userId', value: userId },
        only === undefined
          ? { field: 'id', operator: 'ne', value: except ?? '' }
          : { field: 'id', value: only },
      ],
    });
  }

  signOut(token: string): Promise<void> {
    return this.store.deleteSession(token);
  }
}
