import * as browserSdk from '@sentry/browser';
import { afterEach, expect, test, vi } from 'vitest';

const sdk = { loaded: false, sent: [] as string[] };

/**
 * The React Native SDK is this same client with a native transport, which is replaced by one that
 * keeps what it is given.
 */
async function launch(dsn: string) {
  Object.assign(sdk, { loaded: false, sent: [] });
  vi.resetModules();
  vi.stubEnv('EXPO_PUBLIC_SENTRY_DSN', dsn);
  vi.doMock('@sentry/react-native', () => {
    sdk.loaded = true;
    const transport: browserSdk.BrowserOptions['transport'] = (options) =>
      browserSdk.createTransport(options, async ({ body }) => (sdk.sent.push(String(body)), {}));
    return {
      ...browserSdk,
      init: (options: browserSdk.BrowserOptions) => browserSdk.init({ ...options, transport }),
    };
  });
  const service = await import('./index');
  service.startCrashReports();
  await vi.dynamicImportSettled();
  return service;
}

afterEach(() => void vi.unstubAllEnvs());

test('without a DSN the SDK is not loaded', async () => {
  (await launch('')).reportError(new Error('Broken'));
  expect(sdk).toEqual({ loaded: false, sent: [] });
});

test('a report says where the code failed, and holds no coordinate, name or token', async () => {
  const { reportError } = await launch('https://key@sentry.invalid/1');
  browserSdk.setUser({ email: 'private@example.com' });
  browserSdk.setExtra('fix', { lat: 48.40912, place: 'private' });
  browserSdk.setTag('companion', 'private');
  browserSdk.setContext('device', { name: 'Phone of private', model: 'Pixel 8' });
  browserSdk.addBreadcrumb({ category: 'fetch', data: { url: '/places?q=private' } });
  const error = new TypeError('No place near 48.40912 for private', {
    cause: new Error('Bearer private'),
  });
  error.stack = `TypeError\n    at saveTrip (http://localhost/app/entry.js?code=private/x:12:34)`;
  reportError(error);

  await vi.waitFor(() => expect(sdk.sent).toHaveLength(1));
  expect(sdk.sent[0]).not.toMatch(/private|48\.40912/);
  const report = JSON.parse(sdk.sent[0]!.split('\n')[2]!);
  expect(report.contexts.device).toEqual({ model: 'Pixel 8' });
  expect(report.exception.values.at(-1)).toMatchObject({
    type: 'TypeError',
    stacktrace: {
      frames: [{ filename: 'app:///entry.js', function: 'saveTrip', lineno: 12, colno: 34 }],
    },
  });
});
