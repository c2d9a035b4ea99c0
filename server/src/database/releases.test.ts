import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { restore } from '../backup/restore';
import { Client, tombstone, tripRecord } from '../test/Client';
import { newLearner, serverForTest, storageForTest } from '../test/runServer';
import { enter, signIn } from '../test/signUp';
import { ENGINES } from '../test/storage';
import { sqlitePath, type DatabaseSettings } from './openDatabase';

/**
 * A database written by each release, beside the answers that the release gave from it. Neither is
 * ever changed.
 */
const FOLDER = fileURLToPath(new URL('../test/releases', import.meta.url));
const releases = readdirSync(FOLDER).flatMap((name) => /^(.*)\.sqlite$/.exec(name)?.[1] ?? []);

afterEach(() => void vi.useRealTimers());

describe.each(releases)('the database of release %s', (release) => {
  const { writtenAt, account, cursor, deletedTripId, answers } = JSON.parse(
    readFileSync(join(FOLDER, `${release}.json`), 'utf8'),
  );
  const copyTo = (path: string) => copyFileSync(join(FOLDER, `${release}.sqlite`), path);

  async function expectWhole(storage: DatabaseSettings, { reset }: { reset: boolean }) {
    // Within the year that its session lasts.
    vi.setSystemTime(writtenAt);
    const { url, db } = await serverForTest(storage);
    const bodies = await db.selectFrom('record').select('body').execute();
    expect(await db.selectFrom('logbook').select('byteCount').execute()).toEqual([
      { byteCount: Buffer.byteLength(bodies.map(({ body }) => body).join('')) },
    ]);
    const phone = new Client(url, account.token);
    for (const [path, answer] of Object.entries<object>(answers))
      expect(await phone.must('GET', path), path).toMatchObject(answer);
    expect((await phone.call('GET', `/trips/${deletedTripId}`)).status).toBe(410);
    expect(await phone.pull(cursor)).toMatchObject({ reset });
    expect((await signIn(url, account)).user).toMatchObject(answers['/me']);
    expect((await enter(url, 'recover', account)).user).toMatchObject(answers['/me']);
  }

  it('opens whole', async () => {
    const storage = await storageForTest('sqlite');
    copyTo(sqlitePath(storage.dataDir));
    await expectWhole(storage, { reset: false });
  });

  it.each(ENGINES)('restores whole to %s', async (engine) => {
    const storage = await storageForTest(engine);
    const backup = join(storage.dataDir, 'backup.sqlite');
    copyTo(backup);
    await restore(storage, backup);
    await expectWhole(storage, { reset: true });
  });
});

it.each(ENGINES)('trips in database 3 on %s stay in order, whatever their text', async (engine) => {
  const storage = await storageForTest(engine);
  const { url, db } = await serverForTest(storage);
  const learner = await newLearner(url);
  const trips = ['\u0000 \ud83d', '"startAt":9 \\', '\\u0000'].map((note, n) =>
    tripRecord({ id: `t${n}`, note, startAt: 1e12 + n }),
  );
  await learner.push(...trips, tombstone('deleted'));
  await sql`DROP INDEX record_by_start`.execute(db);
  await sql`ALTER TABLE record DROP COLUMN "startAt"`.execute(db);
  await db.deleteFrom('schemaVersion').where('version', '>', 3).execute();

  const upgraded = new Client((await serverForTest(storage)).url, learner.token);
  expect(await upgraded.must('GET', '/trips')).toMatchObject(
    trips.map(({ body }) => body).reverse(),
  );
});
