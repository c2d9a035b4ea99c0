import { sampleProfile } from '@logbook/core/test/samples';
import { expect, test, vi } from 'vitest';
import { runServer } from '../../../server/src/test/runServer';
import { signUp } from '../../../server/src/test/signUp';
import { openPhone } from '@/test/phone';
import { locateRegion } from './locateRegion';

vi.mock('expo-sqlite', () => ({}));

const server = runServer('sqlite');

async function twoPhonesIn(regionName: string) {
  const account = await signUp(server.url);
  const { id } = account.user;
  const [one, two] = [
    await openPhone(server.url, account, { now: () => 1000 }),
    await openPhone(server.url, account, { now: () => 2000 }),
  ];
  await one.logbook.save(
    'profile',
    sampleProfile({ id, regionName, regionLat: null, regionLon: null }),
  );
  await one.sync();
  await two.sync();
  async function locateAndSync() {
    await locateRegion(one.logbook.database, id);
    await one.sync();
    await two.sync();
    return two.logbook.profile();
  }
  return { id, two, locateAndSync };
}

test.each([
  ['st. poelten', expect.closeTo(48.2, 1)],
  ['Sankt Johann', null],
  ['Behind the barn', null],
])('the region "%s" gets coordinates only if it can mean one place', async (name, regionLat) => {
  const { locateAndSync } = await twoPhonesIn(name);
  expect(await locateAndSync()).toMatchObject({ regionName: name, regionLat });
});

test('a region that another phone has chosen meanwhile still wins', async () => {
  const { id, two, locateAndSync } = await twoPhonesIn('Graz');
  const linz = { regionName: 'Linz', regionLat: 48.3, regionLon: 14.3 };
  await two.logbook.update('profile', id, linz);
  expect(await locateAndSync()).toMatchObject(linz);
});
