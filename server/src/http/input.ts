import { MAX_CHUNK_POINTS } from '@logbook/core/model/fix';
import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { z } from 'zod';
import { ApiFailure, validate } from '../ApiFailure';
import { MAX_JSON_DEPTH } from '../limits';

export function limitBody(maxSize: number): MiddlewareHandler {
  const tooLarge = () => new ApiFailure('too_large', `The body must not exceed ${maxSize} bytes`);
  const limitStream = bodyLimit({
    maxSize,
    onError(c) {
      c.header('Connection', 'close');
      throw tooLarge();
    },
  });
  // Hono's limit opens the body, and an opened body that is left unread breaks the connection for
  // the next request.
  return (c, next) => {
    if (c.req.header('Transfer-Encoding')) return limitStream(c, next);
    if (Number(c.req.header('Content-Length')) > maxSize) throw tooLarge();
    return next();
  };
}

/**
 * zod reports on every item of a list, so one longer than any that we take is refused before zod
 * sees it.
 */
function checkShape(value: object, path: string[]): void {
  const refuse = (reason: string) =>
    new ApiFailure('invalid', reason, path.join('.').slice(0, 200) || undefined);
  if (path.length > MAX_JSON_DEPTH)
    throw refuse(`must not be nested more than ${MAX_JSON_DEPTH} deep`);
  if (Array.isArray(value) && value.length > MAX_CHUNK_POINTS)
    throw refuse(`must not have more than ${MAX_CHUNK_POINTS} items`);
  for (const key of Object.keys(value)) {
    const item = (value as Record<string, unknown>)[key];
    if (typeof item === 'object' && item !== null) checkShape(item, [...path, key]);
  }
}

/** Reads the body as JSON whatever its `Content-Type`, which a call by hand often lacks. */
export async function readJson<Schema extends z.ZodType>(
  c: Context,
  schema: Schema,
): Promise<z.output<Schema>> {
  const input = await c.req.json<unknown>().catch(() => {
    throw new ApiFailure('invalid', 'must be JSON', 'body');
  });
  if (typeof input === 'object' && input !== null) checkShape(input, []);
  return validate(schema, input);
}
