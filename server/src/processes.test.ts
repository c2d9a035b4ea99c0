// @module-tag long
import { chunkPath } from '@logbook/core/api/sync';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { withDatabase, type DatabaseSettings } from './database/openDatabase';
import { DATABASE_TIMEOUTS } from './limits';
import { Client, sampleChunk, tripRecord } from './test/Client';
import { spawnServer } from './test/processes';
import { newLearner, serverForTest, storageForTest } from './test/runServer';
import { codeIn, newAuthorization, newCredentials, sendForm } from './test/signUp';
import { ENGINES } from './test/storage';

async function start(settings: DatabaseSettings) {
  const server = await spawnServer(settings);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

describe.each(ENGINES)('the server process on %s', (engine) => {
  it(
    'loses no acknowledged trip or point when it is killed during uploads',
    { timeout: 180_000 },
    async () => {
      const POINTS = 2100;
      const storage = await storageForTest(engine);
      let server = await start(storage);
      const { token } = await newLearner(server.url);
      const acknowledged: string[] = [];
      const interrupted: string[] = [];

      for (const [round, killAfter] of [1, 9, 4, 14].entries()) {
        const { url, stop } = server;
        const goal = acknowledged.length + killAfter;
        const uploadUntilKilled = async (phone: number) => {
          for (let n = 0; ; n++) {
            const id = `r${round}-p${phone}-t${n}`;
            const failure = await new Client(url, token)
              .upload(id, POINTS)
              .catch((error: Error) => error);
            if (failure) {
              // fetch fails with a TypeError. Anything else would be an answer from the server.
              expect(failure).toBeInstanceOf(TypeError);
              return void interrupted.push(id);
            }
            if (acknowledged.push(id) === goal) void stop('SIGKILL');
          }
        };
        await Promise.all([0, 1, 2, 3].map(uploadUntilKilled));
        await stop('SIGKILL');
        server = await start(storage);
      }

      const phone = new Client(server.url, token);
      const expectWhole = async (id: string) => {
        for (const index of [0, 1])
          expect(await phone.must('GET', chunkPath(id, index))).toEqual({
            points: sampleChunk(POINTS, index),
          });
      };
      expect((await phone.pullAll()).records.map(({ id }) => id)).toEqual(
        expect.arrayContaining(acknowledged),
      );
      for (const id of acknowledged) await expectWhole(id);

      for (const id of interrupted) await phone.upload(id, POINTS).then(() => expectWhole(id));
      expect(await phone.must('GET', '/trips')).toHaveLength(
        acknowledged.length + interrupted.length,
      );
      expect(await server.stop('SIGTERM')).toBe(0);
    },
  );
});

describe.runIf(ENGINES.includes('postgres'))('two processes on one PostgreSQL database', () => {
  async function startBoth() {
    const storage = await storageForTest('postgres');
    const [one, two] = await Promise.all([start(storage), start(storage)]);
    return { storage, one, two };
  }

  it('start together on an empty database, and share sign-ins', async () => {
    const { one, two } = await startBoth();
    const { search, codeVerifier, redirectUri } = newAuthorization();
    const { next } = await sendForm(`${one.url}/auth/sign-up${search}`, newCredentials());
    const { token, user } = await new Client(two.url, '').must('POST', '/auth/session', {
      code: codeIn(next!),
      codeVerifier,
      redirectUri,
    });
    expect(await new Client(one.url, token).must('GET', '/me')).toEqual(user);
  });

  it('never let a cursor pass a change that commits late', async () => {
    const { storage, one, two } = await startBoth();
    const reader = await newLearner(one.url);
    // Some commits are held up, so that later writers would overtake them if they could.
    await withDatabase(storage, ({ db }) =>
      sql`CREATE FUNCTION dawdle() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_sleep(0.05); RETURN NULL; END';
          CREATE CONSTRAINT TRIGGER dawdle AFTER INSERT ON record INITIALLY DEFERRED
          FOR EACH ROW WHEN (NEW.id LIKE '%0') EXECUTE FUNCTION dawdle()`.execute(db),
    );

    const written: string[] = [];
    let writing = true;
    const writers = Promise.all(
      [one, two, one, two].map(async ({ url }, writer) => {
        for (let n = 0; n < 30; n++) {
          await new Client(url, reader.token).push(tripRecord({ id: `w${writer}-${n}` }));
          written.push(`w${writer}-${n}`);
        }
      }),
    ).finally(() => (writing = false));

    const seen: string[] = [];
    let cursor = '';
    const readOn = async () => {
      const page = await reader.pullAll(cursor);
      seen.push(...page.records.map(({ id }) => id));
      cursor = page.cursor;
    };
    while (writing) await readOn();
    await writers.then(readOn);
    expect(seen.sort()).toEqual(written.sort());
  });

  it("serve others while one is frozen in a write, and then take over its account's lock", async () => {
    const storage = await storageForTest('postgres');
    const timeouts = { ...DATABASE_TIMEOUTS, idleTransactionMs: 3000 };
    const [frozen, { url }] = await Promise.all([
      serverForTest({ ...storage, timeouts }),
      start(storage),
    ]);
    const [learner, bystander] = await Promise.all([newLearner(url), newLearner(url)]);
    await learner.push(tripRecord());
    // To the database, a frozen process is a transaction that sends nothing more.
    const stuck = await frozen.db.startTransaction().execute();
    onTestFinished(() =>
      stuck
        .rollback()
        .execute()
        .catch(() => undefined),
    );
    await stuck.selectFrom('logbook').selectAll().forUpdate().execute();

    let written = 0;
    const writes = Array.from({ length: 30 }, (_, n) =>
      learner.push(tripRecord({ id: `t${n}` })).then(() => written++),
    );
    await bystander.upload('drive', 3);
    expect(written).toBe(0);
    await Promise.all(writes);
    expect(await learner.must('GET', '/trips')).toHaveLength(31);
  });

  it('carry on after the database has dropped their connections', async () => {
    const { storage, one } = await startBoth();
    const learner = await newLearner(one.url);
    await withDatabase(storage, ({ db }) =>
      sql`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
          WHERE datname = current_database() AND pid <> pg_backend_pid()`.execute(db),
    );
    await expect
      .poll(async () => (await learner.call('GET', '/me')).status, { timeout: 20_000 })
      .toBe(200);
  });
});
