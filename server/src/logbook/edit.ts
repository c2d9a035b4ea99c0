import { z } from 'zod';

/** A JSON object whose fields are checked once the missing ones have been filled in. */
export const fieldsSchema = z.looseObject({});
export type Fields = z.infer<typeof fieldsSchema>;

/** The stamp of an edit that brings none: later than the version it changes, even if that came from a clock that is ahead. */
export const stampAfter = (held: { updatedAt: number } | null | undefined): number => Math.max(Date.now(), (held?.updatedAt ?? 0) + 1);

/** A record written by hand: fields that it leaves out keep their stored value, or else take the default. */
export const applyEdit = (defaults: object, held: { updatedAt: number } | null | undefined, given: Fields): Fields => ({
  ...defaults,
  ...held,
  updatedAt: stampAfter(held),
  ...given,
});
