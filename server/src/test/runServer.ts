import { afterAll, beforeAll, onTestFinished } from 'vitest';
import type { Db, Engine } from '../database/tables';
import { startServer, type RunningServer, type ServerOptions } from '../startServer';
import { Client } from './Client';
import { signUp, type TestAccount } from './signUp';
import { newStorage, type Storage } from './storage';

export type Learner = Client & { account: TestAccount; id: string };

export async function newLearner(url: string): Promise<Learner> {
  const account = await signUp(url);
  return Object.assign(new Client(url, account.token), { account, id: account.user.id });
}

/** One server on a database of its own, for all tests of a `describe`. */
export function runServer(engine: Engine, options: Partial<ServerOptions> = {}) {
  let storage: Storage;
  let server: RunningServer;
  beforeAll(async () => {
    storage = await newStorage(engine);
    server = await startServer({ port: 0, ...storage, ...options });
  });
  afterAll(async () => {
    await server.close();
    await storage.remove();
  });
  return {
    get url(): string {
      return server.url;
    },
    get db(): Db {
      return server.db;
    },
    get storage(): Storage {
      return storage;
    },
    learner: () => newLearner(server.url),
  };
}

export async function storageForTest(engine: Engine): Promise<Storage> {
  const storage = await newStorage(engine);
  onTestFinished(() => storage.remove());
  return storage;
}

/** A server that lasts for one test, in memory unless the options say otherwise. */
export async function serverForTest(options: Partial<ServerOptions> = {}): Promise<RunningServer> {
  const server = await startServer({ port: 0, dataDir: ':memory:', ...options });
  onTestFinished(() => server.close());
  return server;
}
