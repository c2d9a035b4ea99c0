import type { Fields } from '@logbook/core/api/kinds';
import { compareVersions } from '@logbook/core/api/merge';
import type { SyncRecord } from '@logbook/core/api/records';
import type { Pull, Push } from '@logbook/core/api/sync';
import { sampleProfile, sampleTrip } from '@logbook/core/test/samples';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import type { RunningServer } from '../../../server/src/startServer';
import { Client } from '../../../server/src/test/Client';
import { signUp } from '../../../server/src/test/signUp';
import { openPhone } from '@/test/phone';
import { countUnsynced, offerEverythingAgain } from '../logbook/records';
import { pullCursor } from './cursor';

/** The real server, loaded a second time with one more kind, more fields and more enum values. */
async function startNewerServer(): Promise<RunningServer> {
  vi.resetModules();
  const { RECORD_KINDS } = await import('@logbook/core/api/kinds');
  const { tripSchema } = await import('@logbook/core/model/trip');
  const trip = z.object({
    ...tripSchema.shape,
    source: z.string(),
    roadTypes: z.array(z.string()),
    faults: z.array(z.object({ type: z.string(), at: z.int(), grade: z.int().default(1) })),
    fuel: z.string().default(''),
  });
  const sticker = z.object({ id: z.string(), updatedAt: z.int(), startAt: z.int() });
  Object.assign(RECORD_KINDS, {
    trip: { ...RECORD_KINDS.trip, schema: trip },
    sticker: { schema: sticker },
  });
  const { startServer } = await import('../../../server/src/startServer');
  return startServer({ port: 0, dataDir: ':memory:' });
}

const recordOf = (kind: string, body: Fields & { id: string; updatedAt: number }): SyncRecord => ({
  kind,
  id: body.id,
  updatedAt: body.updatedAt,
  body,
});

const NEWER = {
  source: 'dashcam',
  roadTypes: ['town', 'gravel'],
  faults: [
    { type: 'lane', at: 1, grade: 3 },
    { type: 'mirror', at: 2, grade: 2 },
  ],
  fuel: 'diesel',
};
const NEWER_TRIP = recordOf('trip', { ...sampleTrip({ id: 'newer' }), ...NEWER });
const STICKER = recordOf('sticker', { id: 'star', updatedAt: 1, startAt: 5 });

let server: RunningServer;
beforeAll(async () => {
  server = await startNewerServer();
});
afterAll(() => server.close());

async function setUp(network?: typeof fetch) {
  const account = await signUp(server.url);
  const newerPhone = new Client(server.url, account.token);
  await newerPhone.push(NEWER_TRIP, STICKER);
  const onServer = async (id: string) =>
    (await newerPhone.pull()).records.find((record) => record.id === id);
  const newPhone = () => openPhone(server.url, account, { fetch: network });
  return { account, newerPhone, onServer, newPhone, ...(await newPhone()) };
}

describe('a phone with a newer server', () => {
  test('syncs both ways, and loses no unknown kind, field or enum value', async () => {
    const { account, logbook, sync, onServer } = await setUp();
    await logbook.save('trip', sampleTrip({ id: 'mine', distanceKm: 10 }));
    await sync();
    expect(await onServer('mine')).toMatchObject({ body: { distanceKm: 10 } });
    expect(await logbook.totalKm()).toBe(52.5);
    const shown = (await logbook.find('trip', 'newer'))!;
    expect(shown).toMatchObject({ roadTypes: ['town'], faults: [{ type: 'lane' }] });

    await logbook.save('trip', { ...shown, note: 'Rain', roadTypes: ['motorway'] }, shown);
    await sync();
    const edited = { body: { ...NEWER, note: 'Rain', roadTypes: ['motorway', 'gravel'] } };
    expect(await onServer('newer')).toMatchObject(edited);

    // Now only the phone has them.
    await server.db.deleteFrom('record').where('userId', '=', account.user.id).execute();
    await offerEverythingAgain(logbook.database, logbook.accountId);
    expect(await countUnsynced(logbook.database, logbook.accountId)).toMatchObject({ trips: 2 });
    await sync();
    expect([await onServer('newer'), await onServer('star')]).toMatchObject([edited, STICKER]);
    expect(await countUnsynced(logbook.database, logbook.accountId)).toMatchObject({ records: 0 });
  });

  test('has its rows read with the default of a field that was added since', async () => {
    const { logbook, sync, newerPhone } = await setUp();
    await logbook.save('trip', sampleTrip({ id: 'mine', faults: [{ type: 'lane', at: 1 }] }));
    await sync();
    expect(await newerPhone.must('GET', '/trips/mine')).toMatchObject({
      fuel: '',
      faults: [{ grade: 1 }],
    });
    expect(await logbook.find('trip', 'mine')).toMatchObject({ pendingSync: false });
  });

  test('sends its trips although every pull fails', async () => {
    const { logbook, sync, onServer } = await setUp(async (address, request) =>
      request?.method === 'GET' ? Response.json({ records: 'changed' }) : fetch(address, request),
    );
    await logbook.save('trip', sampleTrip({ id: 'mine' }));
    await expect(sync()).rejects.toThrow();
    expect(await onServer('mine')).toMatchObject({ body: { distanceKm: 42.5 } });
  });

  test('starts again if its cursor means nothing to the server', async () => {
    const { logbook, sync } = await setUp();
    await pullCursor.write(logbook.database, logbook.accountId, 'of another release');
    await sync();
    expect(await logbook.totalKm()).toBe(42.5);
  });
});

test('a correction survives an edit of another field on a phone that had not heard of it', async () => {
  const { account, newPhone } = await setUp();
  const [a, b] = [await newPhone(), await newPhone()];
  const { id } = account.user;
  await a.logbook.save('profile', sampleProfile({ id }));
  await a.logbook.save('trip', sampleTrip());
  for (const phone of [a, b]) await phone.sync();

  await a.logbook.update('profile', id, { birthDate: '2010-07-20' });
  await a.logbook.update('trip', 'trip-1', { distanceKm: 45 });
  await b.logbook.update('profile', id, { notificationsOn: false });
  await b.logbook.update('trip', 'trip-1', { note: 'Rain' });
  for (const phone of [a, b, a]) await phone.sync();
  for (const { logbook } of [a, b]) {
    expect([await logbook.profile(), await logbook.find('trip', 'trip-1')]).toMatchObject([
      { birthDate: '2010-07-20', notificationsOn: false, pendingSync: false },
      { distanceKm: 45, note: 'Rain', pendingSync: false },
    ]);
  }
});

describe('a phone of release 0.1.0, which names no format', () => {
  const pullAsOld = (client: Client): Promise<Pull> => client.must('GET', '/sync');

  test('is sent only what it can read, and its edit erases nothing', async () => {
    const { newerPhone, onServer } = await setUp();
    const { records } = await pullAsOld(newerPhone);
    expect(records).toMatchObject([
      { body: { source: 'manual', roadTypes: ['town'], distanceKm: 42.5 } },
    ]);
    const { body, id, updatedAt } = records[0]!;
    expect([body?.faults, body?.fuel]).toEqual([[{ type: 'lane', at: 1 }], undefined]);

    const changes = { id, updatedAt: updatedAt + 1, note: 'Rain', roadTypes: [] };
    const edit = recordOf('trip', { ...body, ...changes });
    const { results }: Push = await newerPhone.must('POST', '/sync', { records: [edit] });
    // Anything but its own version would leave the trip pending on that phone.
    expect(results).toMatchObject([{ outcome: 'merged' }]);
    expect(results[0]).toHaveProperty('record', edit);
    expect(await onServer('newer')).toMatchObject({
      body: { ...NEWER, note: 'Rain', roadTypes: ['gravel'] },
    });
  });

  test('takes a merge that brings an earlier edit', async () => {
    const { account, newerPhone, logbook, sync } = await setUp();
    const behind = await openPhone(server.url, account, { now: () => 1 });
    for (const round of [sync, behind.sync]) await round();
    await logbook.update('trip', 'newer', { note: 'Rain' });
    await sync();
    const [before] = (await pullAsOld(newerPhone)).records;
    await behind.logbook.update('trip', 'newer', { endPlace: 'Aggsbach' });
    await behind.sync();
    const [after] = (await pullAsOld(newerPhone)).records;
    expect(after?.body).toMatchObject({ note: 'Rain', endPlace: 'Aggsbach' });
    expect(compareVersions(after!, before!)).toBe(1);
  });

  test('gets everything once it has been updated', async () => {
    const { newerPhone } = await setUp();
    const { cursor } = await pullAsOld(newerPhone);
    expect(await newerPhone.pull(cursor)).toMatchObject({
      records: [NEWER_TRIP, STICKER],
      reset: false,
    });
  });
});
