import { copyFileSync, existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { chunkPath } from '@logbook/core/api/sync';
import { sampleProfile } from '@logbook/core/test/samples';
import Sqlite from 'better-sqlite3';
import { describe, expect, it } from 'vitest';
import { sqlitePath } from '../database/openDatabase';
import type { Engine } from '../database/tables';
import { startServer } from '../startServer';
import { Client, sampleChunk, tombstone, trackedRecord, tripRecord } from '../test/Client';
import { runCommandLine } from '../test/processes';
import { newLearner, serverForTest, storageForTest } from '../test/runServer';
import { enter, signIn } from '../test/signUp';
import { ENGINES } from '../test/storage';
import { backUp } from './backUp';
import { restore } from './restore';

async function serverWithLogbook(engine: Engine) {
  const storage = await storageForTest(engine);
  const learner = await newLearner((await serverForTest(storage)).url);
  await learner.must('PUT', '/me', sampleProfile());
  await learner.upload('drive', 2001);
  await learner.push(tombstone('deleted'));
  return { storage, learner, file: join(storage.dataDir, 'backups', 'monday.sqlite') };
}

describe.each(ENGINES)('a backup from %s', (engine) => {
  it.each(ENGINES)('restores whole to %s by the commands', { timeout: 120_000 }, async (targetEngine) => {
    const { storage, learner, file } = await serverWithLogbook(engine);
    // More than one page of the copy.
    for (let batch = 0; batch < 6; batch++) {
      await learner.push(...Array.from({ length: 100 }, (_, n) => tripRecord({ id: `${'aB'[n % 2]}_${batch}-${n}` })));
    }
    const target = await storageForTest(targetEngine);
    const summary = { exitCode: 0, stderr: '', stdout: expect.stringContaining('accounts: 1, trips: 601') };
    expect(await runCommandLine('backup', [file], storage)).toEqual(summary);
    expect(await runCommandLine('restore', [file], target)).toEqual(summary);
    expect(readdirSync(join(file, '..'))).toEqual(['monday.sqlite']);

    const { url } = await serverForTest(target);
    const restored = new Client(url, learner.token);
    expect((await restored.pullAll()).records).toEqual((await learner.pullAll()).records);
    expect(await restored.must('GET', chunkPath('drive', 1))).toEqual({ points: sampleChunk(2001, 1) });
    expect((await signIn(url, learner.account)).user).toEqual(await learner.must('GET', '/me'));
    expect((await enter(url, 'recover', learner.account)).user.id).toBe(learner.id);
  });

  it('holds one moment although uploads go on', async () => {
    const { storage, learner, file } = await serverWithLogbook(engine);
    let running = true;
    const command = runCommandLine('backup', [file], storage).finally(() => (running = false));
    await Promise.all([0, 1].map(async (phone) => {
      for (let n = 0; running; n++) await learner.upload(`p${phone}-${n}`, 1);
    }));
    expect((await command).exitCode).toBe(0);

    const backup = new Sqlite(file, { readonly: true });
    const count = (query: string) => backup.prepare(query).pluck().get();
    expect(count('SELECT count(*) FROM record')).toBe(count('SELECT recordCount FROM logbook'));
    expect(count('SELECT (SELECT count(*) FROM record) + count(*) FROM chunk')).toBe(count('SELECT revision FROM logbook'));
    backup.close();
  });

  it('has phones offer again what came after it, even one that last pulled before it', async () => {
    const { storage, learner, file } = await serverWithLogbook(engine);
    const { cursor } = await learner.pull();
    await backUp(storage, file);
    await learner.upload('later', 5);
    await restore(storage, file, { replace: true });

    const page = await learner.pull(cursor);
    expect([page.reset, page.records.map(({ id }) => id)]).toEqual([true, [learner.id, 'drive', 'deleted']]);
    const results = await learner.push(trackedRecord('drive', 2001), trackedRecord('later', 5));
    expect(results).toMatchObject([{ missingChunks: [] }, { missingChunks: [0] }]);
    expect(await learner.pull(page.cursor)).toMatchObject({ reset: false, records: [{ id: 'later' }] });
  });

  it('replaces nothing unasked, and nothing from a bad file', async () => {
    const { storage, learner, file } = await serverWithLogbook(engine);
    await backUp(storage, file);
    await learner.push(tripRecord({ id: 'later' }));
    const before = await learner.pull();

    await expect(backUp(storage, file)).rejects.toThrow('already exists');
    await expect(restore(storage, file)).rejects.toThrow('--replace');
    const whole = readFileSync(file);
    const bad = join(storage.dataDir, 'bad');
    await expect(restore(storage, bad, { replace: true })).rejects.toThrow('cannot be read as a logbook backup');
    for (const content of ['', 'date;km\n', whole.subarray(0, whole.length / 2)]) {
      writeFileSync(bad, content);
      await expect(restore(storage, bad, { replace: true })).rejects.toThrow('cannot be read as a logbook backup');
    }
    writeFileSync(bad, whole);
    new Sqlite(bad).exec('INSERT INTO schemaVersion VALUES (999)').close();
    await expect(restore(storage, bad, { replace: true })).rejects.toThrow('newer release');
    expect(await learner.pull()).toEqual(before);
  });
});

describe('a SQLite file', () => {
  it('that was put back by hand is noticed too, even after other phones have written more', async () => {
    const storage = await storageForTest('sqlite');
    const [path, copy] = [sqlitePath(storage.dataDir), join(storage.dataDir, 'copy')];
    const whileRunning = async <Result>(work: (url: string) => Promise<Result>) => {
      const server = await startServer({ port: 0, ...storage });
      return work(server.url).finally(() => server.close());
    };
    const { token } = await whileRunning(newLearner);
    const addTrip = async (url: string, id: string) => {
      const phone = new Client(url, token);
      await phone.push(tripRecord({ id }));
      return (await phone.pull()).cursor;
    };

    copyFileSync(path, copy);
    const cursor = await whileRunning((url) => addTrip(url, 'lost'));
    expect(await whileRunning((url) => new Client(url, token).pull(cursor))).toMatchObject({ reset: false });
    copyFileSync(copy, path);
    await whileRunning((url) => addTrip(url, 'other'));
    expect(await whileRunning((url) => new Client(url, token).pull(cursor))).toMatchObject({ reset: true, records: [{ id: 'other' }] });
  });

  it('that does not exist is not backed up as an empty one', async () => {
    const storage = await storageForTest('sqlite');
    const file = join(storage.dataDir, 'backup');
    expect(await runCommandLine('backup', [file], storage)).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('DATA_DIR') });
    expect(existsSync(file)).toBe(false);
  });

  it.skipIf(process.platform === 'win32')('and its backup can be read by their owner only', async () => {
    const { storage, file } = await serverWithLogbook('sqlite');
    await backUp(storage, file);
    const path = sqlitePath(storage.dataDir);
    expect([path, `${path}-wal`, file].map((name) => statSync(name).mode & 0o077)).toEqual([0, 0, 0]);
  });
});
