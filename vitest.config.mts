import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const alias = { '@': fileURLToPath(new URL('src', import.meta.url)) };

export default defineConfig({
  resolve: { alias },
  test: {
    // The default leaves one core free, which is half of a small machine.
    maxWorkers: '100%',
    tags: [{ name: 'long', description: 'Left out by `bun run test`, and run by `test:long`.' }],
    coverage: {
      provider: 'v8',
      include: ['{core,src,server/src,website/src}/**/*.{ts,tsx}'],
      exclude: ['**/test/**'],
    },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{core,src,scripts,server/src,website/src}/**/*.test.{ts,tsx}'],
          exclude: ['**/node_modules/**', '**/*.native.test.tsx'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['e2e/**/*.test.ts'],
          globalSetup: 'e2e/support/buildOnce.ts',
          testTimeout: 180_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
    ],
  },
});
