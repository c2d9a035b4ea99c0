import type { Database, Sql } from '../database/Database';

/** From every table that has an `account_id`, also one that a later version adds. */
export async function eraseRows(sql: Sql, accountId: string): Promise<void> {
  const tables = await sql.all<{ name: string }>(
    `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'account_id'`,
  );
  for (const { name } of tables)
    await sql.run(`DELETE FROM "${name}" WHERE account_id = ?`, accountId);
}

export async function eraseAccount(database: Database, accountId: string): Promise<void> {
  await database.transaction((sql) => eraseRows(sql, accountId));
  // The write-ahead log still holds the earlier pages.
  await database.all('PRAGMA wal_checkpoint(TRUNCATE)');
}
