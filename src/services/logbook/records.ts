import { nextStamp } from '@logbook/core/api/merge';
import { deadlineSchema, type Deadline } from '@logbook/core/model/deadline';
import {
  companionSchema,
  profileSchema,
  type Companion,
  type Profile,
} from '@logbook/core/model/profile';
import { tripSchema, type Trip } from '@logbook/core/model/trip';
import type { Sql } from '../database/Database';

export interface RecordTypes {
  profile: Profile;
  companion: Companion;
  deadline: Deadline;
  trip: Trip;
}
export type RecordKind = keyof RecordTypes;

/** A record as a screen hands it over. Its version is stamped on writing. */
export type Draft<Kind extends RecordKind> = Omit<RecordTypes[Kind], 'updatedAt'>;

/** `refusal` is the server's reason for not taking this version. */
export type Stored<Body> = Body & { pendingSync: boolean; refusal: string | null };

const SCHEMAS = {
  profile: profileSchema,
  companion: companionSchema,
  deadline: deadlineSchema,
  trip: tripSchema,
};

export interface RecordRow {
  body: string;
  pending: number;
  refusal: string | null;
}

/** Bodies are checked when they are written, so reading a long logbook need not check them again. */
export const fromRow = <Kind extends RecordKind>(row: RecordRow): Stored<RecordTypes[Kind]> =>
  Object.assign(JSON.parse(row.body) as RecordTypes[Kind], {
    pendingSync: row.pending === 1,
    refusal: row.refusal,
  });

export class RecordDeletedError extends Error {}

/** Writes the learner's edit, or a tombstone for a null draft, as pending. Run it in a transaction. */
export async function writeEdit<Kind extends RecordKind>(
  sql: Sql,
  key: { accountId: string; kind: Kind; id: string },
  draft: Draft<Kind> | null,
  now: number,
): Promise<void> {
  const { accountId, kind, id } = key;
  const [previous] = await sql.all<{ updated_at: number; deleted: number }>(
    'SELECT updated_at, body IS NULL AS deleted FROM records WHERE account_id = ? AND kind = ? AND id = ?',
    accountId,
    kind,
    id,
  );
  if (previous?.deleted && draft) throw new RecordDeletedError(`This ${kind} has been deleted`);
  const updatedAt = nextStamp(draft ? 'edit' : 'deletion', now, previous?.updated_at);
  const body = draft && JSON.stringify(SCHEMAS[kind].parse({ ...draft, updatedAt }));
  await sql.run(
    `INSERT INTO records (account_id, kind, id, updated_at, pending, body) VALUES (?, ?, ?, ?, 1, ?)
     ON CONFLICT DO UPDATE SET updated_at = excluded.updated_at, pending = 1, refusal = NULL, body = excluded.body`,
    accountId,
    kind,
    id,
    updatedAt,
    body,
  );
}
