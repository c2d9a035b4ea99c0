import { sessionSchema, SIGN_IN, type SessionRequest } from '@logbook/core/api/signIn';
import type { Language } from '@logbook/core/model/fields';
import { AuthRequest } from 'expo-auth-session';
import { createApi } from '../api/client';
import { serverUrl } from '../api/serverUrl';
import { beginSession } from '../session';
import { redirectUri } from './redirectUri';

/** Opens the server's sign-in page. Rejects unless the learner ends up signed in. */
export async function signIn(language: Language): Promise<void> {
  const request = new AuthRequest({
    clientId: SIGN_IN.clientId,
    redirectUri,
    scopes: [SIGN_IN.scope],
    extraParams: { [SIGN_IN.languageParameter]: language },
  });
  // A private session spares the learner iOS's question about sharing cookies, which the page does not need.
  const result = await request.promptAsync(
    { authorizationEndpoint: serverUrl + SIGN_IN.authorizePath },
    { preferEphemeralSession: true },
  );
  const code = result.type === 'success' ? result.params.code : undefined;
  if (!code || !request.codeVerifier) throw new Error(`Sign-in ended with "${result.type}"`);
  const exchange: SessionRequest = { code, codeVerifier: request.codeVerifier, redirectUri };
  await beginSession(await createApi({ serverUrl }).post('/auth/session', sessionSchema, exchange));
}
