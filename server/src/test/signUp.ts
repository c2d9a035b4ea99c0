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

export const formIdOf = async (address: string): Promise<string> =>
  /name="formId" value="(.*?)"/.exec(await (await fetch(address)).text())?.[1] ?? '';

export const cookiesOf = (response: Response): string =>
  response.headers
    .getSetCookie()
    .map((cookie) => cookie.split(';')[0])
    .join('; ');

/**
 * Opens a page and sends its form, as a browser would. `page` is the sign-in page that the answer
 * redirects to, `problem` the first that it names, and `next` where a visitor who got in goes on
 * to.
 */
export async function sendForm(
  address: string,
  fields: object,
  headers: Record<string, string> = {},
) {
  const body = new URLSearchParams({ formId: await formIdOf(address), ...fields });
  const response = await fetch(address, { method: 'POST', body, headers, redirect: 'manual' });
  const location = response.headers.get('Location') ?? undefined;
  const staysHere = location?.startsWith('/auth/');
  const shown = staysHere
    ? await fetch(new URL(location!, address), { headers: { Cookie: cookiesOf(response) } })
    : response;
  const page = await shown.text();
  const link = /<a class="action primary" href="(.*?)"/.exec(page)?.[1]?.replaceAll('&amp;', '&');
  return {
    response,
    page,
    next: staysHere ? link : location,
    problem: /role="alert">(.*?)</.exec(page)?.[1],
    recoveryCode: /data-testid="recovery-code">(.*?)</.exec(page)?.[1] ?? '',
  };
}

export const codeIn = (redirect: string): string =>
  new URL(redirect).searchParams.get('code') ?? '';

/** Goes through one of the forms and the real code flow over HTTP. */
export async function enter(
  url: string,
  form: 'sign-in' | 'sign-up' | 'recover',
  fields: Credentials & { recoveryCode?: string; invitation?: string; formId?: string },
  headers?: Record<string, string>,
): Promise<TestAccount> {
  const { search, codeVerifier, redirectUri } = newAuthorization();
  const { response, next, problem, recoveryCode } = await sendForm(
    `${url}/auth/${form}${search}`,
    fields,
    headers,
  );
  if (!next) throw new Error(`The ${form} form answered: ${problem ?? response.status}`);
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
