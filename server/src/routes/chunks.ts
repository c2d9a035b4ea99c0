import { chunkBodySchema, type ChunkReceipt } from '@logbook/core/api/sync';
import { idSchema } from '@logbook/core/model/fields';
import { Hono, type Context } from 'hono';
import { z } from 'zod';
import { validate } from '../ApiFailure';
import { acceptsGzip } from '../http/answerList';
import type { Guarded, Services } from '../http/context';
import { readJson } from '../http/input';
import { decompress, readChunk, storeChunk, type ChunkKey } from '../logbook/chunks';

const pathSchema = z.object({
  id: idSchema,
  index: z
    .string()
    .regex(/^\d{1,6}$/, 'must be a whole number')
    .transform(Number),
});

function keyOf(c: Context<Guarded>): ChunkKey {
  const { id, index } = validate(pathSchema, c.req.param());
  return { userId: c.var.userId, tripId: id, chunkIndex: index };
}

export const chunkRoutes = ({ db }: Services): Hono<Guarded> =>
  new Hono<Guarded>()
    .put('/:index', async (c) => {
      const missingChunks = await storeChunk(db, keyOf(c), await readJson(c, chunkBodySchema));
      return c.json({ missingChunks } satisfies ChunkReceipt);
    })
    .get('/:index', async (c) => {
      const stored = await readChunk(db, keyOf(c));
      const asStored = acceptsGzip(c);
      if (asStored) c.header('Content-Encoding', 'gzip');
      return c.body(new Uint8Array(asStored ? stored : await decompress(stored)), 200, {
        'Content-Type': 'application/json',
      });
    });
