import { MAX_FAULTS } from '@logbook/core/model/trip';
import { sampleTrip } from '@logbook/core/test/samples';
import { expect, test } from 'vitest';
import { runServer } from '../../../server/src/test/runServer';
import { signUp } from '../../../server/src/test/signUp';
import { openPhone } from '@/test/phone';

const server = runServer('sqlite');

test('an outbox of several megabytes is sent in requests that the server takes', async () => {
  const statuses = new Set<number>();
  const { logbook, sync } = await openPhone(server.url, await signUp(server.url), {
    async fetch(...request) {
      const response = await fetch(...request);
      statuses.add(response.status);
      return response;
    },
  });
  const faults = Array(MAX_FAULTS).fill({ type: 'signalling', at: 1_778_313_600_000 });
  for (let n = 0; n < 50; n++) await logbook.save('trip', sampleTrip({ id: `t${n}`, faults }));
  await sync();
  expect([...statuses]).toEqual([200]);
  expect((await logbook.trips()).filter(({ pendingSync }) => !pendingSync)).toHaveLength(50);
});
