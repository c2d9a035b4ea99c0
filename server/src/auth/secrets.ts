import { createHash, createHmac, randomBytes } from 'node:crypto';
import { z } from 'zod';

export const newSecret = (): string => randomBytes(32).toString('base64url');

/**
 * For random secrets, which are too long to guess and so need no slow hash. It is also PKCE's S256.
 */
export const hashSecret = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');

const RECOVERY_DIGITS = 24;

/** Digits only, which no handwriting can confuse with letters. 24 of them are almost 80 bits. */
export function deriveRecoveryCode(serverSecret: string, seed: string): string {
  const digest = createHmac('sha256', serverSecret).update(seed).digest('hex');
  return BigInt(`0x${digest}`).toString().slice(-RECOVERY_DIGITS);
}

/** Takes a code with whatever someone put between its digits. */
export const recoveryCodeSchema = (error: string) =>
  z
    .string(error)
    .transform((typed) => typed.replace(/\D/g, ''))
    .pipe(z.string().length(RECOVERY_DIGITS, error));
