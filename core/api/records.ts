import { z } from 'zod';
import { deadlineSchema } from '../model/deadline';
import { idSchema, instantSchema } from '../model/fields';
import { companionSchema, profileSchema } from '../model/profile';
import { tripSchema, type Trip } from '../model/trip';

const version = { id: idSchema, updatedAt: instantSchema };

/**
 * One version of anything that syncs. `id` and `updatedAt` repeat the body's, and a profile's id is the account's.
 * A null body is a tombstone. Only trips and deadlines can be deleted.
 */
export const syncRecordSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('profile'), ...version, body: profileSchema }),
    z.object({ kind: z.literal('companion'), ...version, body: companionSchema }),
    z.object({ kind: z.literal('deadline'), ...version, body: deadlineSchema.nullable() }),
    z.object({ kind: z.literal('trip'), ...version, body: tripSchema.nullable() }),
  ])
  .refine(({ id, body }) => !body || body.id === id, {
    path: ['id'],
    message: "must be the body's id",
  })
  .refine(({ updatedAt, body }) => !body || body.updatedAt === updatedAt, {
    path: ['updatedAt'],
    message: "must be the body's updatedAt",
  });
export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type SyncKind = SyncRecord['kind'];
export type BodyOf<Kind extends SyncKind> = NonNullable<
  Extract<SyncRecord, { kind: Kind }>['body']
>;

/** A record as phone and server store it, with its body as JSON. */
export interface StoredRecord {
  kind: string;
  id: string;
  updatedAt: number;
  body: string | null;
}

/** Bodies are checked before they are stored, so reading need not check them again. */
export const fromStored = ({ kind, id, updatedAt, body }: StoredRecord) =>
  ({
    kind,
    id,
    updatedAt,
    body: body === null ? null : (JSON.parse(body) as unknown),
  }) as SyncRecord;

export const recordKey = ({ kind, id }: Pick<StoredRecord, 'kind' | 'id'>) => `${kind} ${id}`;

export const tripOf = (record: SyncRecord | undefined): Trip | null =>
  record?.kind === 'trip' ? record.body : null;

export const pointCountOf = (record: SyncRecord | undefined): number =>
  tripOf(record)?.pointCount ?? 0;
