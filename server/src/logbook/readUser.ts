import type { User } from '@logbook/core/api/signIn';
import type { SignedIn } from '../auth/Sessions';
import type { Db } from '../database/tables';
import { findBody } from './records';

export async function readUser(db: Db, { account }: SignedIn): Promise<User> {
  const profile = await findBody(db, account.id, 'profile', account.id);
  return profile ? { ...profile, ...account, hasProfile: true } : { ...account, hasProfile: false };
}
