import { newPasswordSchema, passwordSchema } from '@logbook/core/api/account';
import { z } from 'zod';
import { recoveryCodeSchema } from '../secrets';
import { isProblem, type Problem } from './texts';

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

export const signInSchema = z.object({ email, password: passwordSchema });

export const signUpSchema = z.object({
  email,
  password: newPasswordSchema,
  invitation: z.string().optional(),
});

export const recoverSchema = z.object({
  email,
  password: newPasswordSchema,
  recoveryCode: recoveryCodeSchema(problem('recoveryCode')),
});

export interface FormState {
  /** What was typed. A password is never sent back. */
  typed: Partial<Record<string, string>>;
  /** By field, or under `form` for the whole. */
  problems: Partial<Record<string, Problem>>;
}

/** The fields that are filled in again, with as many characters as a cookie has room for. */
const KEPT_LENGTHS = { email: 254, recoveryCode: 60, invitation: 60 };

export const toFlash = ({ typed, problems }: FormState): Record<string, string> =>
  Object.fromEntries([
    ...Object.entries(KEPT_LENGTHS).map(([name, max]) => [name, typed[name]?.slice(0, max) ?? '']),
    ...Object.entries(problems).map(([name, value]) => [`${name}.problem`, value]),
  ]) as Record<string, string>;

export function fromFlash(flash: Partial<Record<string, string>>): FormState {
  const problems: FormState['problems'] = {};
  for (const [key, value] of Object.entries(flash))
    if (key.endsWith('.problem') && isProblem(value)) problems[key.replace('.problem', '')] = value;
  return { typed: flash, problems };
}
