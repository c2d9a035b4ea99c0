import { pushRequestSchema } from '@logbook/core/api/sync';
import { Hono } from 'hono';
import { z } from 'zod';
import { validate } from '../ApiFailure';
import type { Guarded, Services } from '../http/context';
import { readJson } from '../http/input';
import { dialectOf } from '../logbook/dialects';
import { cursorSchema, pull } from '../logbook/pull';
import { push } from '../logbook/push';

const pullQuerySchema = z.object({ cursor: cursorSchema, format: z.coerce.number().optional() });

export const syncRoutes = ({ db, limits }: Services): Hono<Guarded> =>
  new Hono<Guarded>()
    .get('/', async (c) => {
      const { cursor, format } = validate(pullQuerySchema, c.req.query());
      return c.json(await pull(db, c.var.userId, cursor, dialectOf(format)));
    })
    .post('/', async (c) => {
      const { records, format } = await readJson(c, pushRequestSchema);
      return c.json(await push(db, limits, c.var.userId, records, dialectOf(format)));
    });
