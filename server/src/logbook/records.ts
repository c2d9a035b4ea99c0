import type { BodyOf, RecordKind } from '@logbook/core/api/kinds';
import { fromStored, readBody, type SyncRecord } from '@logbook/core/api/records';
import { sql } from 'kysely';
import type { Db } from '../database/tables';

/** Both engines know it without reading the body. */
export const BODY_BYTES = sql<number>`coalesce(octet_length(body), 0)`.as('bytes');

export const selectRecords = (db: Db, userId: string) =>
  db.selectFrom('record').selectAll().where('userId', '=', userId);

export async function findRecord(
  db: Db,
  userId: string,
  kind: RecordKind,
  id: string,
): Promise<SyncRecord | undefined> {
  const row = await selectRecords(db, userId)
    .where('kind', '=', kind)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && fromStored(row);
}

/** Null for a deleted record, and undefined for one that never was. */
export async function findBody<Kind extends RecordKind>(
  db: Db,
  userId: string,
  kind: Kind,
  id: string,
): Promise<BodyOf<Kind> | null | undefined> {
  const record = await findRecord(db, userId, kind, id);
  return record && readBody(kind, record.body);
}

export async function listBodies<Kind extends RecordKind>(
  db: Db,
  userId: string,
  kind: Kind,
): Promise<BodyOf<Kind>[]> {
  const rows = await selectRecords(db, userId).where('kind', '=', kind).orderBy('id').execute();
  return rows.map((row) => readBody(kind, fromStored(row).body)).filter((body) => body !== null);
}
