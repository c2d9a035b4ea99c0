import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { SECOND } from '@logbook/core/time/units';
import { Accounts } from './auth/Accounts';
import { openDatabase, type DatabaseSettings } from './database/openDatabase';
import type { Db } from './database/tables';
import { keepLogEmpty } from './database/writeAheadLog';
import { createApp, type AppSettings } from './http/createApp';
import { DATABASE_TIMEOUTS, DEFAULT_LIMITS, type Limits } from './limits';

export interface ServerOptions extends DatabaseSettings, AppSettings {
  port: number;
  host?: string;
  /** With it, only those who know it can create an account. */
  signUpCode?: string;
  limits?: Partial<Limits>;
}

export interface RunningServer {
  /** Where it listens. */
  url: string;
  db: Db;
  /** Lets running requests finish, then closes the database. */
  close(): Promise<void>;
}

const CLOSING_GRACE_MS = 2 * SECOND;
/**
 * Longer than a proxy or phone keeps an idle connection, so that none is closed under a request
 * that is on its way.
 */
const KEEP_ALIVE_MS = 310 * SECOND;

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { port, host = '127.0.0.1' } = options;
  const database = await openDatabase({ timeouts: DATABASE_TIMEOUTS, ...options });
  const { db } = database;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS });
  try {
    const limits = { ...DEFAULT_LIMITS, ...options.limits };
    const accounts = await Accounts.open(database, limits, options.signUpCode);
    const app = createApp({ db, accounts, limits }, options);
    // Hono would cut off a refused body after half a second. A phone reads the answer only once it
    // has sent everything, so on a slow line it would never learn of a 413. Node discards the rest.
    const listener = getRequestListener(app.fetch, { autoCleanupIncoming: false });
    await once(
      server
        .on('request', (request, response) => void listener(request, response))
        .listen(port, host),
      'listening',
    );
  } catch (error) {
    await db.destroy();
    throw error;
  }

  const stopEmptyingLog = keepLogEmpty(database);
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    db,
    async close() {
      const deadline = Date.now() + CLOSING_GRACE_MS;
      const sweep = setInterval(
        () =>
          Date.now() < deadline ? server.closeIdleConnections() : server.closeAllConnections(),
        20,
      );
      await new Promise((resolve) => server.close(resolve));
      clearInterval(sweep);
      stopEmptyingLog();
      await db.destroy();
    },
  };
}
