import { SIGN_IN, type SessionRequest } from '@logbook/core/api/signIn';
import { MINUTE } from '@logbook/core/time/units';
import { z } from 'zod';
import type { Db } from '../database/tables';
import { hashSecret, newSecret } from './secrets';

/** Long enough to find a pen for the recovery code. Without the app's verifier a code is of no use. */
const CODE_LIFETIME_MS = 30 * MINUTE;

/** The one client's request. It can only be sent back to the phone app or to this server's own browser build. */
export const authorizationSchema = (origin: string) =>
  z.object({
    client_id: z.literal(SIGN_IN.clientId),
    response_type: z.literal('code'),
    redirect_uri: z.literal([SIGN_IN.nativeRedirectUri, origin + SIGN_IN.webRedirectPath]),
    state: z.string().min(1).max(500),
    code_challenge_method: z.literal('S256'),
    code_challenge: z.string().regex(/^[\w-]{43}$/),
  });
export type Authorization = z.infer<ReturnType<typeof authorizationSchema>>;

/** Puts the session behind a code, and returns the address that hands the code to the app. */
export async function issueCode(
  db: Db,
  request: Authorization,
  sessionToken: string,
): Promise<string> {
  const now = Date.now();
  const neverFetched = db
    .selectFrom('signInCode')
    .select('sessionToken')
    .where('expiresAt', '<', now);
  await db.deleteFrom('session').where('token', 'in', neverFetched).execute();

  const code = newSecret();
  const { redirect_uri: redirectUri, code_challenge: challenge, state } = request;
  await db
    .insertInto('signInCode')
    .values({
      codeHash: hashSecret(code),
      sessionToken,
      challenge,
      redirectUri,
      expiresAt: now + CODE_LIFETIME_MS,
    })
    .execute();
  return `${redirectUri}?${new URLSearchParams({ code, state }).toString()}`;
}

/** The session token behind a code, once. */
export async function redeemCode(
  db: Db,
  { code, codeVerifier, redirectUri }: SessionRequest,
): Promise<string | undefined> {
  const redeemed = await db
    .deleteFrom('signInCode')
    .where((row) =>
      row.and({ codeHash: hashSecret(code), challenge: hashSecret(codeVerifier), redirectUri }),
    )
    .where('expiresAt', '>=', Date.now())
    .returning('sessionToken')
    .executeTakeFirst();
  return redeemed?.sessionToken;
}
