import type { SessionEnd } from '@logbook/core/api/account';
import type { ApiError, ErrorCode } from '@logbook/core/api/errors';
import type { z } from 'zod';

/** A refusal that the caller is meant to see. */
export class ApiFailure extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
    readonly endedBy?: SessionEnd,
  ) {
    super(field ? `${field}: ${message}` : message);
  }

  toJSON(): ApiError {
    return { code: this.code, message: this.message, field: this.field, endedBy: this.endedBy };
  }
}

export const signedOut = (endedBy?: SessionEnd) =>
  new ApiFailure('unauthorized', 'Sign in first', undefined, endedBy);

function invalidInput({ issues: [issue] }: z.ZodError): ApiFailure {
  return new ApiFailure(
    'invalid',
    issue?.message ?? 'Invalid input',
    issue?.path.join('.') || undefined,
  );
}

export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw invalidInput(result.error);
  return result.data;
}
