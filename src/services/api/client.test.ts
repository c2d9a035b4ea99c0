import { MINUTE } from '@logbook/core/time/units';
import { afterEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createApi } from './client';

afterEach(() => void vi.useRealTimers());

function apiOver(fetch: typeof globalThis.fetch) {
  const onUnauthorized = vi.fn(async () => undefined);
  return {
    onUnauthorized,
    ...createApi({
      serverUrl: 'https://server.invalid',
      token: async () => 'token',
      onUnauthorized,
      fetch,
    }),
  };
}

test('typed text stays text in a query, and a missing value is left out', async () => {
  const api = apiOver(async (address) => Response.json([...new URL(String(address)).searchParams]));
  const q = 'St. Pölten & co=#1+';
  expect(await api.get('/places', z.unknown(), { q, lat: 0, lon: null })).toEqual([
    ['q', q],
    ['lat', '0'],
  ]);
});

test('an answer that stalls halfway is given up', async () => {
  vi.useFakeTimers();
  const api = apiOver(async (_, request) => {
    return new Response(
      new ReadableStream({
        start: (stream) => request?.signal?.addEventListener('abort', () => stream.error()),
      }),
    );
  });
  const failure = expect(api.get('/sync', z.unknown())).rejects.toMatchObject({ status: null });
  await vi.advanceTimersByTimeAsync(MINUTE);
  await failure;
});

test('a hotspot’s own answers neither end the session nor confirm a deletion', async () => {
  const demanding = apiOver(async () => new Response('Log in to the Wi-Fi', { status: 401 }));
  await expect(demanding.get('/me', z.unknown())).rejects.toMatchObject({ status: 401 });
  expect(demanding.onUnauthorized).not.toHaveBeenCalled();
  await expect(apiOver(async () => new Response('Welcome')).delete('/me')).rejects.toMatchObject({
    status: 200,
  });
});
