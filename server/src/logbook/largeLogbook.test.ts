import { once } from 'node:events';
import { get } from 'node:http';
import { MAX_BODY_BYTES } from '@logbook/core/api/batches';
import { MAX_FAULTS } from '@logbook/core/model/trip';
import { sampleTrip } from '@logbook/core/test/samples';
import { HOUR } from '@logbook/core/time/units';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { tombstone, tripRecord } from '../test/Client';
import { newLearner, runServer, serverForTest } from '../test/runServer';
import { ENGINES } from '../test/storage';

const faults = Array(MAX_FAULTS).fill({ type: 'signalling', at: 1_778_313_600_000 });
const { startAt } = sampleTrip();

/** About 40 KB. */
const largeTrip = (n: number, note = '') => {
  const start = startAt + ((n * 7) % 40) * HOUR;
  return tripRecord({ id: `t${n}`, faults, note, startAt: start, endAt: start + HOUR });
};

describe.each(ENGINES)('a large logbook on %s', (engine) => {
  const server = runServer(engine);
  const small = runServer(engine, { limits: { bytesPerAccount: 100_000 } });

  it('comes whole and in order, in pulls of a bounded size and in the list', async () => {
    const learner = await server.learner();
    const trips = Array.from({ length: 40 }, (_, n) => largeTrip(n));
    for (const half of [trips.slice(0, 20), trips.slice(20)]) await learner.push(...half);

    const page = await learner.pull();
    expect(page.more).toBe(true);
    expect(JSON.stringify(page.records.map(({ body }) => body)).length).toBeLessThan(
      MAX_BODY_BYTES,
    );
    expect((await learner.pullAll()).records).toEqual(trips);

    const newestFirst = trips.toSorted((a, b) => Number(b.body!.startAt) - Number(a.body!.startAt));
    const listed = await learner.must('GET', '/trips');
    expect(listed).toMatchObject(newestFirst.map(({ id }) => ({ id, userId: learner.id })));
    const headers = { Authorization: `Bearer ${learner.token}`, 'Accept-Encoding': 'identity' };
    expect(await (await fetch(`${server.url}/trips`, { headers })).json()).toEqual(listed);
  });

  it('lists a trip in its new place once its start has been edited', async () => {
    const learner = await server.learner();
    const moved = { ...largeTrip(2).body, id: 't0', updatedAt: Date.now() };
    await learner.push(largeTrip(0), largeTrip(1), tripRecord(moved));
    expect(await learner.must('GET', '/trips')).toMatchObject([{ id: 't0' }, { id: 't1' }]);
  });

  it('takes nothing that grows it past its bytes, until a deletion makes room', async () => {
    const learner = await small.learner();
    const full = { outcome: 'refused', error: { code: 'logbook_full' } };
    const merged = { outcome: 'merged' };
    expect(
      await learner.push(largeTrip(0), largeTrip(1), largeTrip(2), tripRecord()),
    ).toMatchObject([merged, merged, full, merged]);
    const grown = tripRecord({ faults, updatedAt: Date.now() });
    expect(await learner.push(grown, tombstone('t0'), grown)).toMatchObject([full, merged, merged]);
  });
});

describe('a list', () => {
  it('is refused while the account leaves too many unread, and again served after that', async () => {
    const { url, db } = await serverForTest({ limits: { listsAtOncePerAccount: 1 } });
    const [learner, neighbour] = await Promise.all([newLearner(url), newLearner(url)]);
    await learner.must('PUT', '/companions', [{ id: 'c', name: 'C'.repeat(100) }]);
    // More than the network's buffers take in.
    await sql`WITH RECURSIVE counted (n) AS (SELECT 2 UNION ALL SELECT n + 1 FROM counted LIMIT 45000)
      INSERT INTO record SELECT userId, kind, 'c' || n, n, updatedAt, body, 0 FROM record, counted`.execute(
      db,
    );
    const headers = { Authorization: `Bearer ${learner.token}` };
    const unread = get(`${url}/companions`, { headers });
    await once(unread, 'response');
    const statusOf = async (client: typeof learner) => (await client.call('GET', '/trips')).status;
    expect([await statusOf(learner), await statusOf(neighbour)]).toEqual([429, 200]);
    unread.destroy();
    await expect.poll(() => statusOf(learner)).toBe(200);
  });

  it('that fails half-way does not pass for whole, and is logged without its data', async () => {
    const log = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => log.mockRestore());
    const { url, db } = await serverForTest();
    const learner = await newLearner(url);
    await learner.must('PUT', '/companions', [{ id: 'c', name: 'Mum' }]);
    await db.updateTable('record').set({ body: 'Melk 48.2' }).execute();
    await expect(learner.call('GET', '/companions')).rejects.toThrow(TypeError);
    expect(log.mock.calls).toEqual([
      [expect.stringMatching(/^GET \/companions failed: SyntaxError/)],
    ]);
    expect(String(log.mock.calls)).not.toContain('Melk');
  });
});
