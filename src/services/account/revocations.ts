import { Mutex } from 'async-mutex';
import { createApi, RequestError } from '../api/client';
import { serverUrl } from '../api/serverUrl';
import { tokenStore } from './tokenStore';

/** The tokens that have been signed out here and are still valid on the server. */
const store = tokenStore('signedOutSessions');
const lock = new Mutex();

const readTokens = async () => (await store.read())?.split(' ') ?? [];

const changeTokens = (change: (tokens: string[]) => string[]) =>
  lock.runExclusive(async () => {
    const tokens = change(await readTokens());
    await (tokens.length > 0 ? store.write(tokens.join(' ')) : store.clear());
  });

export const queueRevocation = (token: string): Promise<void> =>
  changeTokens((tokens) => [...tokens, token]);

/** Rejects, and keeps the rest for later, if the server cannot be reached. */
export async function sendRevocations(): Promise<void> {
  for (const token of await readTokens()) {
    await createApi({ serverUrl, token: () => Promise.resolve(token) })
      .delete('/auth/session')
      .catch((error: unknown) => {
        if (!(error instanceof RequestError && error.reason?.code === 'unauthorized')) throw error;
      });
    await changeTokens((tokens) => tokens.filter((queued) => queued !== token));
  }
}
