import { fromStored, type BodyOf, type SyncKind } from '@logbook/core/api/records';
import type { Db } from '../database/tables';

export const selectRecords = (db: Db, userId: string) =>
  db.selectFrom('record').selectAll().where('userId', '=', userId);

/** Null for a deleted record, and undefined for one that never was. */
export async function findBody<Kind extends SyncKind>(
  db: Db,
  userId: string,
  kind: Kind,
  id: string,
) {
  const row = await selectRecords(db, userId)
    .where('kind', '=', kind)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && (fromStored(row).body as BodyOf<Kind> | null);
}

export async function listBodies<Kind extends SyncKind>(
  db: Db,
  userId: string,
  kind: Kind,
): Promise<BodyOf<Kind>[]> {
  const rows = await selectRecords(db, userId)
    .where('kind', '=', kind)
    .where('body', 'is not', null)
    .orderBy('id')
    .execute();
  return rows.map((row) => fromStored(row).body as BodyOf<Kind>);
}
