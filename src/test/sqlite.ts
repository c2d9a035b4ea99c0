import Sqlite from 'better-sqlite3';
import type { Connection, SqlValue } from '../services/database/Database';
import { prepareDatabase } from '../services/database/migrations';

/** Real SQLite behind the calls that the app makes on expo-sqlite. */
export function connect(file = ':memory:'): Connection & { sqlite: Sqlite.Database } {
  const sqlite = new Sqlite(file);
  return {
    sqlite,
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, values) => sqlite.prepare(sql).run(values),
    getAllAsync: async <Row>(sql: string, values: SqlValue[]) =>
      sqlite.prepare(sql).all(values) as Row[],
  };
}

export const testDatabase = (file?: string) => prepareDatabase(connect(file));
