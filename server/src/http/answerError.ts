import { ERROR_STATUS } from '@logbook/core/api/errors';
import type { Context, ErrorHandler } from 'hono';
import { routePath } from 'hono/route';
import { ApiFailure, signedOut } from '../ApiFailure';
import type { Open } from './context';

/**
 * Where it happened, without the message: a database or parser quotes its input there, and that may
 * be a location.
 */
function describeError(error: Error): string {
  const code = 'code' in error ? ` ${String(error.code)}` : '';
  return [error.name + code, ...(error.stack?.match(/^ {4}at .*/gm) ?? [])].join('\n');
}

/**
 * Every foreign key names an account or a session, so a violation means that one ended during the
 * request.
 */
const FOREIGN_KEY_VIOLATIONS: unknown[] = ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'];

function asFailure(error: Error): ApiFailure {
  if (error instanceof ApiFailure) return error;
  if ('code' in error && FOREIGN_KEY_VIOLATIONS.includes(error.code)) return signedOut();
  return new ApiFailure('internal', 'The server failed. Try again later.');
}

export function logError<Env extends Open>(error: Error, c: Context<Env>): void {
  // A caller that hangs up in the middle of its body is no news to the operator.
  if (c.env.incoming.readableAborted && !c.env.incoming.complete) return;
  console.error(`${c.req.method} ${routePath(c)} failed: ${describeError(error)}`);
}

export const answerError: ErrorHandler<Open> = (error, c) => {
  const failure = asFailure(error);
  if (failure.code === 'internal') logError(error, c);
  if (failure.code === 'unauthorized') c.header('WWW-Authenticate', 'Bearer');
  return c.json({ error: failure }, ERROR_STATUS[failure.code]);
};
