import { LISTED_KINDS, type RecordLists } from '@logbook/core/api/kinds';
import { readBody } from '@logbook/core/api/records';
import { userSchema } from '@logbook/core/api/signIn';
import type { Profile } from '@logbook/core/model/profile';
import { z } from 'zod';

/** The profile and every list of records. Trips are newest first. */
export type Logbook = RecordLists & { profile: Profile };

export type AccountState =
  { state: 'signedOut' | 'noProfile' } | { state: 'ready'; logbook: Logbook };

const TIMEOUT_MS = 10_000;

class SignedOut extends Error {}

/** The browser adds the session's HttpOnly cookie. */
async function request(method: 'GET' | 'DELETE', path: string): Promise<Response> {
  const response = await fetch(path, { method, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (response.status === 401) throw new SignedOut();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}`);
  return response;
}

const read = async <Body>(path: string, schema: { parse(body: unknown): Body }) =>
  schema.parse(await (await request('GET', path)).json());

const bodiesSchema = z.array(z.looseObject({}));

async function readLists(): Promise<RecordLists> {
  const lists = LISTED_KINDS.map(async ({ kind, list }) => {
    const bodies = await read(`/${list}`, bodiesSchema);
    return [list, bodies.flatMap((body) => readBody(kind, body) ?? [])];
  });
  return Object.fromEntries(await Promise.all(lists)) as RecordLists;
}

/** Everything that the pages show. None of it holds track points. */
export async function loadAccount(): Promise<AccountState> {
  try {
    const profile = await read('/me', userSchema);
    if (!profile.hasProfile) return { state: 'noProfile' };
    return { state: 'ready', logbook: { ...(await readLists()), profile } };
  } catch (failure) {
    if (failure instanceof SignedOut) return { state: 'signedOut' };
    throw failure;
  }
}

export async function signOut(): Promise<void> {
  await request('DELETE', '/auth/session').catch((failure: unknown) => {
    if (!(failure instanceof SignedOut)) throw failure;
  });
}
