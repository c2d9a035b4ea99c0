import { sampleCompanion, sampleTrip } from '@logbook/core/test/samples';
import { expect, test } from 'vitest';
import { connect, testDatabase } from '@/test/sqlite';
import { NewerDatabaseError, prepareDatabase } from '../database/migrations';
import { Logbook, RecordDeletedError } from './Logbook';
import { appendFixes } from './tracks';

const fixes = (count: number) =>
  Array.from({ length: count }, (_, i) => ({
    t: i,
    lat: 48,
    lon: 15,
    accuracyM: null,
    speedMs: 3,
  }));

test('an account sees only its own trips, tracks and total, even under the same ids', async () => {
  const database = await testDatabase();
  const [mine, theirs] = [new Logbook(database, 'a'), new Logbook(database, 'b')];
  await mine.save('trip', sampleTrip({ distanceKm: 15 }));
  await appendFixes(database, { accountId: 'a', tripId: 'trip-1' }, 0, fixes(3));
  expect([await theirs.trips(), await theirs.track('trip-1'), await theirs.totalKm()]).toEqual([
    [],
    [],
    0,
  ]);

  await theirs.deleteTrip('trip-1');
  expect(await mine.totalKm()).toBe(15);
  expect(await mine.track('trip-1')).toEqual(fixes(3));
});

test('a deleted trip leaves no content and cannot be saved again', async () => {
  const logbook = new Logbook(await testDatabase(), 'a');
  await logbook.save('trip', sampleTrip());
  await appendFixes(logbook.database, { accountId: 'a', tripId: 'trip-1' }, 0, fixes(4500));
  await logbook.deleteTrip('trip-1');

  expect([await logbook.totalKm(), await logbook.track('trip-1')]).toEqual([0, []]);
  expect(await logbook.database.all('SELECT body, pending FROM records')).toEqual([
    { body: null, pending: 1 },
  ]);
  await expect(logbook.save('trip', sampleTrip())).rejects.toThrow(RecordDeletedError);
});

test('an edit is stamped after the version it changes, although the clock went back', async () => {
  let now = 5000;
  const logbook = new Logbook(await testDatabase(), 'a', () => now);
  await logbook.save('companion', sampleCompanion());
  now = 1000;
  await logbook.save('companion', sampleCompanion({ active: false }));
  expect(await logbook.list('companion')).toMatchObject([
    { active: false, updatedAt: 5001, pendingSync: true },
  ]);
});

test('writes made together fail together, and leave other writes alone', async () => {
  const logbook = new Logbook(await testDatabase(), 'a');
  const failing = logbook.edit(async (save) => {
    await save('companion', sampleCompanion());
    await save('trip', sampleTrip({ distanceKm: -1 }));
  });
  const meanwhile = logbook.save('trip', sampleTrip({ id: 'other' }));
  await expect(failing).rejects.toThrow('distanceKm');
  await meanwhile;
  expect([await logbook.list('companion'), await logbook.totalKm()]).toEqual([[], 42.5]);
});

test('a database from a newer app is left untouched', async () => {
  const connection = connect();
  connection.sqlite.pragma('user_version = 99');
  await expect(prepareDatabase(connection)).rejects.toThrow(NewerDatabaseError);
  expect(connection.sqlite.prepare('SELECT name FROM sqlite_master').all()).toEqual([]);
});
