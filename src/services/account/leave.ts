import { apiFor } from '../api';
import { createApi } from '../api/client';
import { serverUrl } from '../api/serverUrl';
import { appDatabase } from '../database/appDatabase';
import { queryClient } from '../queryClient';
import { recorder } from '../recorder';
import { endSession, sessionToken } from '../session';
import { syncAtRest } from '../sync';
import { eraseAccount } from './eraseAccount';

/** Works without a connection. The server is told if it can be reached, and nobody waits for it. */
export async function signOut(accountId: string): Promise<void> {
  const token = await sessionToken(accountId);
  await endSession();
  if (token === null) return;
  createApi({ serverUrl, token: () => Promise.resolve(token) })
    .delete('/auth/session')
    .catch(() => undefined);
}

/** Removes nothing from the phone unless the server has confirmed the deletion. */
export async function deleteAccount(accountId: string): Promise<void> {
  await apiFor(accountId).delete('/me');
  await endSession();
  await recorder.discard(accountId);
  // A round that is under way could otherwise store its last answer after the erasure.
  await syncAtRest(accountId);
  await eraseAccount(await appDatabase(), accountId);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(accountId) });
}
