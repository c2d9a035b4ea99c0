import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { newLearner, serverForTest, storageForTest } from '../test/runServer';

const FILES = {
  'app/index.html': 'app page',
  'app/_expo/static/js/entry-1a2b.js': 'void 0;'.repeat(1000),
  'app/assets/sqlite.3c4d.wasm': 'wasm',
  'website/index.html': 'website page',
  'website/assets/index-5e6f.css': 'css',
  'outside.txt': 'private',
};

async function serveFiles(files: Record<string, string> = FILES) {
  const { dataDir: publicDir } = await storageForTest('sqlite');
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(publicDir, path)), { recursive: true });
    writeFileSync(join(publicDir, path), content);
  }
  const { url } = await serverForTest({ publicDir });
  return { url, get: (path: string) => fetch(url + path) };
}

describe('the static sites', () => {
  it('answers each path with its own page, never from a cache', async () => {
    const { get } = await serveFiles();
    const pages = {
      '/app': 'app',
      '/app/trip/1': 'app',
      '/app/signed-in?code=1': 'app',
      '/': 'website',
      '/apple': 'website',
    };
    for (const [path, site] of Object.entries(pages)) {
      const response = await get(path);
      expect([await response.text(), response.headers.get('Cache-Control')], path).toEqual([
        `${site} page`,
        'no-cache',
      ]);
    }
  });

  it('serves hashed files compressed, typed and for good', async () => {
    const { get } = await serveFiles();
    const script = await get('/app/_expo/static/js/entry-1a2b.js');
    expect(script.headers.get('Content-Encoding')).toBe('gzip');
    expect(script.headers.get('Cache-Control')).toContain('immutable');
    expect(await script.text()).toBe(FILES['app/_expo/static/js/entry-1a2b.js']);
    expect((await get('/app/assets/sqlite.3c4d.wasm')).headers.get('Content-Type')).toBe(
      'application/wasm',
    );
    expect((await get('/assets/index-5e6f.css')).headers.get('Cache-Control')).toContain(
      'immutable',
    );
  });

  it('answers 404 for a missing file or one outside, and lets no cache keep that', async () => {
    const { get } = await serveFiles();
    for (const path of [
      '/app/_expo/static/js/entry-old.js',
      '/app/..%2foutside.txt',
      '/outside.txt',
    ]) {
      const response = await get(path);
      expect([response.status, response.headers.get('Cache-Control')], path).toEqual([
        404,
        'no-cache',
      ]);
    }
  });

  it('answers a mistyped API path with an error, not the website', async () => {
    const { status, headers, body } = await (
      await newLearner((await serveFiles()).url)
    ).call('GET', '/trips/a/points');
    expect([status, body.error.code, headers.get('Cache-Control')]).toEqual([
      404,
      'not_found',
      'no-store',
    ]);
  });

  it('runs the API without a build, and says what is missing', async () => {
    const { get } = await serveFiles({});
    expect((await get('/health')).status).toBe(200);
    expect(await (await get('/app')).text()).toContain('bun run build');
  });
});
