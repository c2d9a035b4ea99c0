import { ERROR_STATUS } from '@logbook/core/api/errors';
import type { ErrorHandler } from 'hono';
import { routePath } from 'hono/route';
import { ApiFailure } from '../ApiFailure';

/** Where it happened, without the message: a database or parser quotes its input there, and that may be a location. */
function describe(error: Error): string {
  const code = 'code' in error ? ` ${String(error.code)}` : '';
  return [error.name + code, ...(error.stack?.match(/^ {4}at .*/gm) ?? [])].join('\n');
}

export const answerError: ErrorHandler = (error, c) => {
  const failure = error instanceof ApiFailure ? error : new ApiFailure('internal', 'The server failed. Try again later.');
  if (failure !== error) console.error(`${c.req.method} ${routePath(c)} failed: ${describe(error)}`);
  if (failure.code === 'unauthorized') c.header('WWW-Authenticate', 'Bearer');
  return c.json({ error: failure }, ERROR_STATUS[failure.code]);
};
