import { sampleRoute } from '@logbook/core/test/routes';
import { sampleProfile } from '@logbook/core/test/samples';
import { expect, it, vi } from 'vitest';
import { testDatabase } from '@/test/sqlite';
import { downloadRoutes, practisedRoute } from './examRoutes';
import { Logbook } from './logbook/Logbook';

const get = vi.hoisted(() => vi.fn());
vi.mock('./api', () => ({ apiFor: () => ({ get }) }));

const { id, name, waypoints } = sampleRoute();
const emptyLogbook = async () => new Logbook(await testDatabase(), 'learner');

it("keeps a region's route for its practice, although it has left the list", async () => {
  const logbook = await emptyLogbook();
  for (const routes of [[sampleRoute()], []]) {
    get.mockResolvedValueOnce(routes);
    await downloadRoutes(logbook, sampleProfile());
    expect(await practisedRoute(logbook, id)).toEqual({ id, name, waypoints });
  }
  expect(await practisedRoute(logbook, 'another')).toBeNull();
});

it('keeps nothing of an own route that was practised and then deleted', async () => {
  const logbook = await emptyLogbook();
  await logbook.save('ownRoute', { id, name, waypoints });
  expect(await practisedRoute(logbook, id)).toMatchObject({ waypoints });
  await logbook.delete('ownRoute', id);
  expect(await practisedRoute(logbook, id)).toBeNull();
  expect(await logbook.database.all('SELECT * FROM local_values')).toEqual([]);
});
