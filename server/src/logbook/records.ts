import type { BodyOf, SyncKind, SyncRecord } from '@logbook/core/api/records';
import type { Db, Tables } from '../database/tables';

export const selectRecords = (db: Db, userId: string) => db.selectFrom('record').selectAll().where('userId', '=', userId);

/** Bodies are checked before they are stored, so reading need not check them again. */
export const fromRow = ({ kind, id, updatedAt, body }: Tables['record']) =>
  ({ kind, id, updatedAt, body: body === null ? null : (JSON.parse(body) as unknown) }) as SyncRecord;

/** Null for a deleted record, and undefined for one that never was. */
export async function findBody<Kind extends SyncKind>(db: Db, userId: string, kind: Kind, id: string) {
  const row = await selectRecords(db, userId).where('kind', '=', kind).where('id', '=', id).executeTakeFirst();
  return row && (fromRow(row).body as BodyOf<Kind> | null);
}

export async function listBodies<Kind extends SyncKind>(db: Db, userId: string, kind: Kind): Promise<BodyOf<Kind>[]> {
  const rows = await selectRecords(db, userId).where('kind', '=', kind).where('body', 'is not', null).orderBy('id').execute();
  return rows.map((row) => fromRow(row).body as BodyOf<Kind>);
}
