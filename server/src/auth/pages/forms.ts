import { z } from 'zod';
import { PASSWORD_LENGTH } from '../Accounts';
import { recoveryCodeSchema } from '../secrets';
import type { Problem } from './texts';

export const FORM_PATHS = { signIn: '/sign-in', signUp: '/sign-up', recover: '/recover' } as const;
export type FormName = keyof typeof FORM_PATHS;

/** Each message of these rules is a `Problem`, which the page translates. */
const problem = (name: Problem) => name;

export const problemsByField = (error: z.ZodError): Record<string, Problem> =>
  Object.fromEntries(
    error.issues.map(({ path, message }) => [String(path[0]), message as Problem]),
  );

export const normalEmail = (typed: string): string => typed.trim().toLowerCase();

const email = z
  .string(problem('email'))
  .transform(normalEmail)
  .pipe(z.email(problem('email')).max(254, problem('email')));
const password = (min: number, ifShorter: Problem) =>
  z.string(ifShorter).min(min, ifShorter).max(PASSWORD_LENGTH.max, problem('longPassword'));
const recoveryCode = recoveryCodeSchema(problem('recoveryCode'));

export const signInSchema = z.object({ email, password: password(1, 'noPassword') });

/** `nextCode` is a hidden field, so that a form that is sent twice sets the same recovery code twice. */
export const signUpSchema = z.object({
  email,
  password: password(PASSWORD_LENGTH.min, 'shortPassword'),
  nextCode: recoveryCode,
});

export const recoverSchema = signUpSchema.extend({ recoveryCode });
