import { nextStamp } from '@logbook/core/api/merge';
import { z } from 'zod';

/** A JSON object whose fields are checked once the missing ones have been filled in. */
export const fieldsSchema = z.looseObject({});
export type Fields = z.infer<typeof fieldsSchema>;

/** A record written by hand: fields that it leaves out keep their stored value, or else take the default. */
export const applyEdit = (
  defaults: object,
  held: { updatedAt: number } | null | undefined,
  given: Fields,
): Fields => ({
  ...defaults,
  ...held,
  updatedAt: nextStamp('edit', Date.now(), held?.updatedAt),
  ...given,
});
