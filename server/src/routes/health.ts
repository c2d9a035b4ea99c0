import { Hono } from 'hono';
import type { Open, Services } from '../http/context';

export const healthRoutes = ({ db }: Services): Hono<Open> =>
  new Hono<Open>().get('/', async (c) => {
    await db.selectFrom('schemaVersion').selectAll().execute();
    return c.json({ status: 'ok' });
  });
