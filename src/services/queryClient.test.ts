import { setImmediate } from 'node:timers/promises';
import { QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { announceChange } from './logbook/changes';
import { logbookKey, queryClient, refreshQueriesOnChange } from './queryClient';

refreshQueriesOnChange();

function totalQuery(accountId: string) {
  const logbook = { totalKm: 10 };
  const slowRead = () => new Promise<number>((resolve) => setTimeout(resolve, 10, logbook.totalKm));
  const options = {
    queryKey: [...logbookKey(accountId), 'total'],
    queryFn: slowRead,
    staleTime: Infinity,
  };
  const saveTrip = () => {
    logbook.totalKm = 25;
    announceChange({ accountId, origin: 'phone' });
  };
  return { options, saveTrip };
}

test('a screen that opens after a change never shows the total from before it', async () => {
  const { options, saveTrip } = totalQuery('closed');
  await queryClient.fetchQuery(options);
  saveTrip();
  expect(new QueryObserver(queryClient, options).getCurrentResult().data).toBeUndefined();
});

test('a change during a screen’s first read is not missed', async () => {
  const { options, saveTrip } = totalQuery('opening');
  const screen = new QueryObserver(queryClient, options);
  const close = screen.subscribe(() => undefined);
  saveTrip();
  await expect.poll(() => screen.getCurrentResult().data).toBe(25);
  close();
});

test.each(['before', 'while'])(
  'a screen that saves and closes %s reading again leaves nothing old for the next',
  async (when) => {
    const { options, saveTrip } = totalQuery(when);
    await queryClient.fetchQuery(options);
    const close = new QueryObserver(queryClient, options).subscribe(() => undefined);
    saveTrip();
    if (when === 'while') await setImmediate();
    close();
    await setImmediate();
    expect(new QueryObserver(queryClient, options).getCurrentResult().data).not.toBe(10);
  },
);
