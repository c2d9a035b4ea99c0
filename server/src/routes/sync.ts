import { pushRequestSchema } from '@logbook/core/api/sync';
import { Hono } from 'hono';
import { z } from 'zod';
import { validate } from '../ApiFailure';
import type { Guarded, Services } from '../http/context';
import { readJson } from '../http/input';
import { cursorSchema, pull } from '../logbook/pull';
import { push } from '../logbook/push';

const pullQuerySchema = z.object({ cursor: cursorSchema });

export const syncRoutes = ({ db, limits }: Services): Hono<Guarded> =>
  new Hono<Guarded>()
    .get('/', async (c) =>
      c.json(await pull(db, c.var.userId, validate(pullQuerySchema, c.req.query()).cursor)),
    )
    .post('/', async (c) =>
      c.json(await push(db, limits, c.var.userId, (await readJson(c, pushRequestSchema)).records)),
    );
