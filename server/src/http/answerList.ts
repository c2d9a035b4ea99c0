import { pipeline } from 'node:stream';
import { ReadableStream } from 'node:stream/web';
import { createGzip } from 'node:zlib';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';
import { ApiFailure } from '../ApiFailure';
import type { Limits } from '../limits';
import { GZIP_OPTIONS } from '../logbook/chunks';
import { logError } from './answerError';
import type { Guarded } from './context';

export const acceptsGzip = (c: Context): boolean =>
  accepts(c, { header: 'Accept-Encoding', supports: ['gzip'], default: 'identity' }) === 'gzip';

const underWay = new Map<string, number>();

/** A caller that does not read its answers would otherwise tie up memory without end. */
function countUntilSent(c: Context<Guarded>, most: number): void {
  const { userId } = c.var;
  const count = underWay.get(userId) ?? 0;
  if (count >= most)
    throw new ApiFailure('rate_limited', `At most ${most} lists can be read at once`);
  if (c.env.outgoing.closed) return;
  underWay.set(userId, count + 1);
  c.env.outgoing.once('close', () => {
    const left = (underWay.get(userId) ?? 1) - 1;
    if (left > 0) underWay.set(userId, left);
    else underWay.delete(userId);
  });
}

/** Streams a JSON list, no faster than the caller reads it. Each item gets the `added` fields. */
export async function answerList(
  c: Context<Guarded>,
  limits: Limits,
  open: () => Promise<AsyncIterable<object[]>>,
  added: { userId: string },
): Promise<Response> {
  countUntilSent(c, limits.listsAtOncePerAccount);
  const batches = await open();
  // Joined as text: adding fields to a record costs more than writing all of it.
  const ending = JSON.stringify(added).slice(1);

  async function* json() {
    let opening = '[';
    try {
      for await (const batch of batches) {
        if (batch.length === 0) continue;
        const items = batch.map((item) => `${JSON.stringify(item).slice(0, -1)},${ending}`);
        yield Buffer.from(opening + items.join());
        opening = ',';
      }
    } catch (error) {
      // Hono would log the error's message, which may quote a record.
      if (!c.env.outgoing.closed) logError(error as Error, c);
      c.env.outgoing.destroy();
      return;
    }
    yield Buffer.from(opening === '[' ? '[]' : ']');
  }

  // Hono's own compression takes in the whole list, whatever the caller has read of it.
  const gzipped = acceptsGzip(c);
  if (gzipped) c.header('Content-Encoding', 'gzip');
  const body = gzipped ? pipeline(json(), createGzip(GZIP_OPTIONS), () => {}) : json();
  return c.body(ReadableStream.from(body) as globalThis.ReadableStream, 200, {
    'Content-Type': 'application/json',
  });
}
