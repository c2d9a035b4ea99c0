import { SIGN_IN, type SessionRequest } from '@logbook/core/api/signIn';
import { z } from 'zod';
import type { Db } from '../database/tables';
import { hashSecret, newSecret } from './secrets';
import { PICK_UP_MS } from './Sessions';

/**
 * The one client's request. It can only be sent back to the phone app or to this server's own
 * browser build.
 */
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

/** The address that hands a code to the app. */
export const handOverAddress = ({ redirect_uri, state }: Authorization, code: string): string =>
  `${redirect_uri}?${new URLSearchParams({ code, state }).toString()}`;

/** Puts the session behind a code, which is of no use without the app's verifier. */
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
  const { redirect_uri: redirectUri, code_challenge: challenge } = request;
  await db
    .insertInto('signInCode')
    .values({
      codeHash: hashSecret(code),
      sessionToken,
      challenge,
      redirectUri,
      expiresAt: now + PICK_UP_MS,
    })
    .execute();
  return code;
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
