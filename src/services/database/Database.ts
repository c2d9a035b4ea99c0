import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that behaves alike on phones and in browsers. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
}

export interface Sql {
  /** Resolves to the number of rows changed. */
  run(sql: string, ...values: SqlValue[]): Promise<number>;
  all<Row>(sql: string, ...values: SqlValue[]): Promise<Row[]>;
}

interface Transaction extends Sql {
  exec(statements: string): Promise<void>;
}

/**
 * Runs one piece of work at a time: on a single connection, any other statement would join an open
 * transaction.
 */
export class Database implements Sql {
  private readonly lock = new Mutex();
  private readonly direct: Transaction;

  constructor(connection: Connection) {
    this.direct = {
      exec: (statements) => connection.execAsync(statements),
      run: async (sql, ...values) => (await connection.runAsync(sql, values)).changes,
      all: (sql, ...values) => connection.getAllAsync(sql, values),
    };
  }

  run(sql: string, ...values: SqlValue[]): Promise<number> {
    return this.lock.runExclusive(() => this.direct.run(sql, ...values));
  }

  all<Row>(sql: string, ...values: SqlValue[]): Promise<Row[]> {
    return this.lock.runExclusive(() => this.direct.all<Row>(sql, ...values));
  }

  /** `work` must use the handle it is given; a call on the database itself would wait for ever. */
  transaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.lock.runExclusive(async () => {
      await this.direct.exec('BEGIN IMMEDIATE');
      try {
        const result = await work(this.direct);
        await this.direct.exec('COMMIT');
        return result;
      } catch (error) {
        // After a full disk SQLite has rolled back by itself, and a second rollback fails.
        await this.direct.exec('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }
}
