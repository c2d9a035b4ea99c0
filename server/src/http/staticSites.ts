import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type MiddlewareHandler } from 'hono';

/** Metro and Vite put a hash of the content into the name of every file in these folders. */
const HASHED_FILE = /^(\/app)?\/(_expo\/static|assets)\//;

/**
 * Only our own scripts run. zod compiles its parsers and SQLite is WebAssembly, and both count as
 * `eval`.
 */
const CONTENT_POLICY =
  "script-src 'self' 'unsafe-eval'; worker-src 'self' blob:; object-src 'none'; base-uri 'self'";

const siteHeaders: MiddlewareHandler = async (c, next) => {
  await next();
  const lasting =
    c.res.ok &&
    HASHED_FILE.test(c.req.path) &&
    !c.res.headers.get('Content-Type')?.startsWith('text/html');
  c.header('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
  c.header('Content-Security-Policy', CONTENT_POLICY);
  // By default its scope would be `/app/`, which leaves out the app's first page.
  if (c.req.path === '/app/sw.js') c.header('Service-Worker-Allowed', '/app');
};

/** A single-page build: its files, and its page for every other path that does not name a file. */
function singlePageSite(root: string, base: string): Hono {
  const site = new Hono();
  if (!existsSync(root))
    return site.get('*', (c) =>
      c.text('This part has not been built. Run `bun run build` and start again.', 404),
    );
  const page = serveStatic({ root, path: 'index.html' });
  return site.get(
    '*',
    siteHeaders,
    serveStatic({
      root,
      precompressed: true,
      rewriteRequestPath: (path) => path.slice(base.length),
    }),
    async (c, next) => (extname(c.req.path) ? c.notFound() : page(c, next)),
  );
}

/** The app's browser build at `/app` and the website at `/`. */
export const staticSites = (publicDir: string): Hono =>
  new Hono()
    .route('/app', singlePageSite(join(publicDir, 'app'), '/app'))
    .route('/', singlePageSite(join(publicDir, 'website'), ''));
