import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const alias = { '@': fileURLToPath(new URL('src', import.meta.url)) };

export default defineConfig({
  test: {
    coverage: {
      provider: 'v8',
      include: ['{core,src,server/src,website/src}/**/*.{ts,tsx}'],
      exclude: ['**/test/**'],
    },
    projects: [
      {
        resolve: { alias },
        test: {
          name: 'unit',
          include: ['{core,src,scripts,server/src,website/src}/**/*.test.{ts,tsx}'],
          exclude: ['**/node_modules/**', '**/*.native.test.tsx'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        resolve: { alias },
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
