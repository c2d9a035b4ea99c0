import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { staticSites } from './http/staticSites';

export interface ServerOptions {
  port: number;
  host?: string;
  /** A folder, or `:memory:`. */
  dataDir: string;
  /** Holds `app/` and `website/`. Without it only the API is served. */
  publicDir?: string;
}

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

export async function startServer({ port, host = '127.0.0.1', publicDir }: ServerOptions): Promise<RunningServer> {
  const app = new Hono().use(compress()).get('/health', (c) => c.json({ status: 'ok' }));
  if (publicDir) app.route('/', staticSites(publicDir));
  const listener = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  const server = createServer((request, response) => void listener(request, response)).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
