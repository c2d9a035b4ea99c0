import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { sessionSchema, SIGN_IN, type Session } from '@logbook/core/api/signIn';
import type { Credentials } from '../auth/Accounts';

export interface TestAccount extends Session, Credentials {
  recoveryCode: string;
}

export const newCredentials = (): Credentials => ({
  email: `${randomUUID()}@example.org`,
  password: 'left, right, left again',
});

/** What the app makes up before it opens the sign-in page. */
export function newAuthorization(changes: Record<string, string> = {}) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = {
    client_id: SIGN_IN.clientId,
    response_type: 'code',
    scope: SIGN_IN.scope,
    redirect_uri: SIGN_IN.nativeRedirectUri,
    state: randomUUID(),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    lang: 'en',
    ...changes,
  };
  return {
    search: `?${new URLSearchParams(query)}`,
    codeVerifier,
    redirectUri: query.redirect_uri,
    state: query.state,
  };
}

/** Opens a page and sends its form, as a browser would. `next` is where the answer leads. */
export async function sendForm(
  address: string,
  fields: object,
  headers: Record<string, string> = {},
) {
  const nextCode =
    /name="nextCode" value="(\d+)"/.exec(await (await fetch(address)).text())?.[1] ?? '';
  const response = await fetch(address, {
    method: 'POST',
    body: new URLSearchParams({ nextCode, ...fields }),
    headers,
    redirect: 'manual',
  });
  const page = await response.text();
  return {
    response,
    page,
    next:
      response.headers.get('Location') ??
      /<a class="action primary" href="(.*?)"/.exec(page)?.[1]?.replaceAll('&amp;', '&'),
    recoveryCode: /data-testid="recovery-code">(.*?)</.exec(page)?.[1] ?? '',
  };
}

export const codeIn = (redirect: string): string =>
  new URL(redirect).searchParams.get('code') ?? '';

/** Goes through one of the forms and the real code flow over HTTP. */
export async function enter(
  url: string,
  form: 'sign-in' | 'sign-up' | 'recover',
  fields: Credentials,
): Promise<TestAccount> {
  const { search, codeVerifier, redirectUri } = newAuthorization();
  const { response, next, recoveryCode } = await sendForm(`${url}/auth/${form}${search}`, fields);
  if (!next) throw new Error(`The ${form} form answered ${response.status}`);
  const body = JSON.stringify({ code: codeIn(next), codeVerifier, redirectUri });
  const exchange = await fetch(`${url}/auth/session`, { method: 'POST', body });
  return {
    ...sessionSchema.parse(await exchange.json()),
    email: fields.email,
    password: fields.password,
    recoveryCode,
  };
}

/** A new account without a profile, and its bearer token. */
export const signUp = (url: string, credentials = newCredentials()): Promise<TestAccount> =>
  enter(url, 'sign-up', credentials);

/** Another session of the same account, as on a second phone. */
export const signIn = (url: string, { email, password }: Credentials): Promise<TestAccount> =>
  enter(url, 'sign-in', { email, password });
