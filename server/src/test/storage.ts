import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { DatabaseSettings } from '../database/openDatabase';
import type { Engine } from '../database/tables';

const { TEST_DATABASE_URL } = process.env;

/** PostgreSQL joins in when `TEST_DATABASE_URL` names a server on which we may create databases. */
export const ENGINES: Engine[] = TEST_DATABASE_URL ? ['sqlite', 'postgres'] : ['sqlite'];

export interface Storage extends DatabaseSettings {
  remove(): Promise<void>;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of its own, and a scratch folder. */
export async function newStorage(engine: Engine): Promise<Storage> {
  const dataDir = mkdtempSync(join(tmpdir(), 'logbook-test-'));
  const removeFolder = async () => rmSync(dataDir, { recursive: true });
  if (engine === 'sqlite') return { dataDir, remove: removeFolder };

  const name = `logbook_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`CREATE DATABASE ${name}`);
  const databaseUrl = Object.assign(new URL(TEST_DATABASE_URL!), { pathname: name }).href;
  return {
    dataDir,
    databaseUrl,
    remove: () => administer(`DROP DATABASE ${name} WITH (FORCE)`).then(removeFolder),
  };
}
