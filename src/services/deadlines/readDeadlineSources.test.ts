import { sampleProfile, sampleTrip } from '@logbook/core/test/samples';
import { expect, it } from 'vitest';
import { testDatabase } from '@/test/sqlite';
import { announceChange } from '../logbook/changes';
import { Logbook } from '../logbook/Logbook';
import { readDeadlineSources } from './readDeadlineSources';

it('shares a read that is under way, but not one that began before a change', async () => {
  const logbook = new Logbook(await testDatabase(), sampleProfile().id);
  await logbook.save('profile', sampleProfile());
  const asked = [readDeadlineSources(logbook), readDeadlineSources(logbook)];
  announceChange({ accountId: logbook.accountId, origin: 'server' });
  const [first, second, afterChange] = await Promise.all([...asked, readDeadlineSources(logbook)]);
  expect(second).toBe(first);
  expect(afterChange).not.toBe(first);

  await logbook.save('trip', sampleTrip());
  expect((await readDeadlineSources(logbook))?.trips).toHaveLength(1);
});
