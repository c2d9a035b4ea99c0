import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, type Dialect } from 'kysely';
import pg from 'pg';
import { migrate } from './migrations';
import type { Db, Engine, Tables } from './tables';

export interface DatabaseSettings {
  /** The folder of the SQLite file, or `:memory:`. */
  dataDir: string;
  /** PostgreSQL in place of SQLite. */
  databaseUrl?: string;
  /** Refuses a database that has never been set up, in place of creating it. */
  mustExist?: boolean;
}

export interface Database {
  db: Db;
  engine: Engine;
}

const IN_MEMORY = ':memory:';

export const sqlitePath = (dataDir: string): string =>
  dataDir === IN_MEMORY ? IN_MEMORY : join(dataDir, 'logbook.sqlite');

/** Where the database is, for printing. It leaves out the user and password. */
export function describeDatabase({ dataDir, databaseUrl }: DatabaseSettings): string {
  if (!databaseUrl) return dataDir === IN_MEMORY ? IN_MEMORY : resolve(sqlitePath(dataDir));
  const { host, port, database = '' } = new pg.Client(databaseUrl);
  return `PostgreSQL at ${host}:${port}/${database}`;
}

const noDatabase = () =>
  new Error(
    'There is no logbook database there. Check DATA_DIR and DATABASE_URL, in the environment or in .env.',
  );

async function prepare(dialect: Dialect, engine: Engine, mustExist: boolean): Promise<Database> {
  const db = new Kysely<Tables>({ dialect });
  try {
    if (
      mustExist &&
      !(await db.introspection.getTables()).some(({ name }) => name === 'schemaVersion')
    )
      throw noDatabase();
    await migrate(db, engine);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return { db, engine };
}

export async function openSqlite(path: string, mustExist = false): Promise<Database> {
  if (mustExist && !existsSync(path)) throw noDatabase();
  if (path !== IN_MEMORY) {
    // For its owner's eyes only. SQLite gives its side files the same mode.
    mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    closeSync(openSync(path, 'a', 0o600));
  }
  const database = new Sqlite(path);
  // secure_delete overwrites a deleted track instead of leaving it in free pages.
  database.exec(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
  );
  return prepare(new SqliteDialect({ database }), 'sqlite', mustExist);
}

function openPostgres(connectionString: string, mustExist: boolean): Promise<Database> {
  // Our bigints are instants and counters, which a number holds exactly.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 30_000 });
  // Unheard, a dropped connection would end the process. The query on it fails by itself, and the pool opens another.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  return prepare(new PostgresDialect({ pool }), 'postgres', mustExist);
}

/** Opens the database, creating it and bringing its schema up to date as needed. Close it with `db.destroy()`. */
export const openDatabase = ({
  dataDir,
  databaseUrl,
  mustExist = false,
}: DatabaseSettings): Promise<Database> =>
  databaseUrl ? openPostgres(databaseUrl, mustExist) : openSqlite(sqlitePath(dataDir), mustExist);

/** For a command: opens the database, and closes it whether `work` succeeds or not. */
export async function withDatabase<Result>(
  settings: DatabaseSettings,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(settings);
  try {
    return await work(database);
  } finally {
    await database.db.destroy();
  }
}
