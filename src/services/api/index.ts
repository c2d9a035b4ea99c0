import { useSessionStore } from '@/stores/sessionStore';
import { expireSession, sessionToken } from '../session';
import { createApi, RequestError, type Api } from './client';
import { serverUrl } from './serverUrl';

export { RequestError } from './client';

async function tokenOf(accountId: string | null): Promise<string> {
  const token = await sessionToken(accountId);
  if (token !== null) return token;
  await expireSession(accountId, null);
  throw new RequestError(401);
}

/** Calls without a session. */
export const openApi = createApi({ serverUrl });

const apiOf = (account: () => string | null): Api =>
  createApi({
    serverUrl,
    token: () => tokenOf(account()),
    onUnauthorized: (token, { endedBy }) => expireSession(account(), token, endedBy),
  });

/**
 * Calls as whoever is signed in: `api.get('/exam-routes', examRouteListSchema, { region })`. A 401
 * returns to Sign-in.
 */
export const api = apiOf(() => useSessionStore.getState().accountId);

/**
 * For work on one account's data. Once that account is signed out, its calls fail without leaving
 * the phone.
 */
export const apiFor = (accountId: string): Api => apiOf(() => accountId);
