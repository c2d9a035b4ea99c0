import {
  companionListSchema,
  deadlineListSchema,
  tripListSchema,
} from '@logbook/core/api/resources';
import { userSchema } from '@logbook/core/api/signIn';
import type { Deadline } from '@logbook/core/model/deadline';
import type { Companion, Profile } from '@logbook/core/model/profile';
import type { Trip } from '@logbook/core/model/trip';

export interface Logbook {
  profile: Profile;
  /** Newest first. */
  trips: Trip[];
  companions: Companion[];
  deadlines: Deadline[];
}

export type AccountState =
  { state: 'signedOut' | 'noProfile' } | { state: 'ready'; logbook: Logbook };

const TIMEOUT_MS = 20_000;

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

/** Everything that the pages show. None of it holds track points. */
export async function loadAccount(): Promise<AccountState> {
  try {
    const profile = await read('/me', userSchema);
    if (!profile.hasProfile) return { state: 'noProfile' };
    const [trips, companions, deadlines] = await Promise.all([
      read('/trips', tripListSchema),
      read('/companions', companionListSchema),
      read('/deadlines', deadlineListSchema),
    ]);
    return { state: 'ready', logbook: { profile, trips, companions, deadlines } };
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
