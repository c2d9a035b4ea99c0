import { TEXT_LIMITS } from '@logbook/core/model/fields';
import { searchPlaces } from '@logbook/core/places/searchPlaces';
import { Hono } from 'hono';
import { z } from 'zod';
import { validate } from '../ApiFailure';
import type { Open } from '../http/context';

const querySchema = z.object({ q: z.string().max(TEXT_LIMITS.place) });

export const placeRoutes = new Hono<Open>().get('/', (c) =>
  c.json(searchPlaces(validate(querySchema, c.req.query()).q)),
);
