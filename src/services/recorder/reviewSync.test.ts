import { dragEnd } from '@logbook/core/recording/dragEnd';
import { Review } from '@logbook/core/recording/review';
import { simulateDrive } from '@logbook/core/test/drives';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer, type RunningServer } from '../../../server/src/startServer';
import { signUp } from '../../../server/src/test/signUp';
import { openPhone, type Phone } from '@/test/phone';
import { PLAN, RecorderRig } from '@/test/recorderRig';
import { countUnsynced } from '../logbook/records';
import { loadTrack } from '../sync/tracks';
import { confirmReview, unconfirmedTrips } from './reviews';

let server: RunningServer;
beforeAll(async () => {
  server = await startServer({ port: 0, dataDir: ':memory:' });
});
afterAll(() => server.close());

/** The first phone's trip of 14 km has saved itself, and the second phone knows of it. */
async function twoPhones() {
  const session = await signUp(server.url);
  const [first, second] = [
    await openPhone(server.url, session),
    await openPhone(server.url, session),
  ];
  const rig = new RecorderRig(first.logbook.database);
  await rig.recorder.start(session.user.id, PLAN);
  await rig.drive(
    simulateDrive([
      [400, 12.5],
      [120, 0],
      [720, 12.5],
      [1900, 0],
    ]).fixes,
    100,
  );
  await first.sync();
  await second.sync();
  return { first, second, session };
}

async function confirmAt({ logbook, api }: Phone, metres: number) {
  const [trip] = await unconfirmedTrips(logbook);
  const review = new Review(trip!, await loadTrack(logbook, api, trip!));
  review.open.change(dragEnd(review.open, 'end', metres, 20));
  await confirmReview(logbook, review);
}

async function stateOf({ logbook, api }: Phone) {
  const [trip] = await logbook.trips();
  const fixes = await loadTrack(logbook, api, trip!);
  return { trip: trip!, fixes, unsynced: await countUnsynced(logbook.database, logbook.accountId) };
}

test('a review on another phone changes km and points everywhere, and only once', async () => {
  const { first, second, session } = await twoPhones();
  await confirmAt(second, 5000);
  await second.sync();
  await first.sync();
  const restored = await openPhone(server.url, session);
  await restored.sync();

  const state = await stateOf(second);
  expect(state.trip).toMatchObject({ distanceKm: 5, unconfirmed: null, pendingSync: false });
  expect(state.fixes.length).toBeLessThan(410);
  expect([await stateOf(first), await stateOf(restored)]).toEqual([state, state]);

  const unconfirmed = { startAt: 1, endAt: 2, endedBy: 'gap' };
  for (const change of [{ distanceKm: 14 }, { pointCount: 1 }, { unconfirmed }]) {
    const answer = await fetch(`${server.url}/trips/${state.trip.id}`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${session.token}`, 'content-type': 'application/json' },
      body: JSON.stringify(change),
    });
    expect(await answer.json()).toMatchObject({ error: { code: 'immutable' } });
  }
});

test('of two reviews made offline the first to arrive stands, and other edits survive', async () => {
  const { first, second } = await twoPhones();
  await confirmAt(second, 5000);
  await new Promise((resolve) => setTimeout(resolve, 5));
  await confirmAt(first, 10_000);
  await first.logbook.update('trip', (await stateOf(first)).trip.id, { note: 'Rain' });
  await second.sync();
  const { endAt } = (await stateOf(second)).trip;
  for (const phone of [first, second]) await phone.sync();

  const state = await stateOf(first);
  expect(state).toMatchObject({
    trip: { distanceKm: 5, endAt, note: 'Rain' },
    unsynced: { records: 0 },
  });
  expect(await stateOf(second)).toEqual(state);
});
