import { tripListSchema } from '@logbook/core/api/resources';
import { marksSchema } from '@logbook/core/model/marks';
import type { Trip } from '@logbook/core/model/trip';
import { sampleTrip } from '@logbook/core/test/samples';
import { seededRuns } from '@logbook/core/test/seededRuns';
import { DAY, MINUTE } from '@logbook/core/time/units';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { runServer } from '../../../server/src/test/runServer';
import { signUp, type TestAccount } from '../../../server/src/test/signUp';
import { openPhone, saveTracked, straightTrack, type Phone } from '@/test/phone';
import { RequestError } from '../api/client';
import { replaceTrack } from '../logbook/tracks';
import { loadTrack } from './tracks';

const server = runServer('sqlite', {
  dataDir: ':memory:',
  limits: { requestsPerAccount: { limit: 1e9, windowMs: MINUTE } },
});
let account: TestAccount;
beforeAll(async () => {
  account = await signUp(server.url);
});

/** Two chunks, the first of which is full in every version. */
const TRACK = straightTrack(2010);

/** The trip without its first `cut` points: all that a review settles at once. */
const measured = (cut: number) => ({
  distanceKm: 30 - cut,
  pointCount: TRACK.length - cut,
  startAt: TRACK[cut]!.t,
  startPlace: `Place ${cut}`,
});

const SELF_SAVED = sampleTrip({
  ...measured(0),
  unconfirmed: { ...marksSchema.parse({}), startAt: 1, endAt: 2, endedBy: 'standstill' },
});

const side = fc.constantFrom(0, 1);
const review = fc.record({ type: fc.constant('review' as const), side, cut: fc.nat(2) });
const sync = fc.record({
  type: fc.constant('sync' as const),
  side,
  request: fc.nat(3),
  fate: fc.constantFrom('lost', 'replyLost', 'overtaken'),
});
const step = fc.oneof(
  { weight: 2, arbitrary: review },
  { weight: 3, arbitrary: sync },
  fc.record({ type: fc.constant('note' as const), side }),
  fc.record({ type: fc.constantFrom('backUp' as const, 'restore' as const) }),
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** Resolves to a function that puts the logbook back, as `restore` does. */
async function backUp(): Promise<() => Promise<void>> {
  const { db } = server;
  const records = await db.selectFrom('record').selectAll().execute();
  const chunks = await db.selectFrom('chunk').selectAll().execute();
  return async () => {
    for (const table of ['record', 'chunk', 'checkpoint'] as const)
      await db.deleteFrom(table).execute();
    for (const row of records) await db.insertInto('record').values(row).execute();
    for (const row of chunks) await db.insertInto('chunk').values(row).execute();
  };
}

const unlessOffline = (error: unknown) => {
  if (!(error instanceof RequestError && error.status === null)) throw error;
};

async function run(skew: number, steps: Step[]): Promise<void> {
  let restore = await backUp();
  const empty = restore;
  let time = Date.UTC(2026, 5, 1);
  let trouble: Extract<Step, { type: 'sync' }> | undefined;
  const network: typeof fetch = async (address, request) => {
    if (!trouble || trouble.request-- !== 0) return fetch(address, request);
    const { fate, side } = trouble;
    if (fate === 'overtaken') await phones[1 - side]!.sync();
    const answer = fate === 'lost' ? undefined : await fetch(address, request);
    if (answer && fate === 'overtaken') return answer;
    throw new TypeError('Network request failed');
  };
  const phones = await Promise.all(
    [0, skew].map((by) => openPhone(server.url, account, { now: () => time + by, fetch: network })),
  );
  const tripOn = async ({ logbook }: Phone) => (await logbook.trips())[0]!;
  const reviews: number[] = [];
  const notes = ['', ''];

  async function confirm(phone: Phone, cut: number): Promise<void> {
    const shown: Trip = await tripOn(phone);
    const fixes = await loadTrack(phone.logbook, phone.api, shown).catch(() => []);
    if (!shown.unconfirmed || fixes.length < shown.pointCount) return;
    reviews.push(cut);
    await phone.logbook.edit(async (save, sql) => {
      await save('trip', { ...shown, ...measured(cut), unconfirmed: null }, shown);
      await replaceTrack(sql, { accountId: account.user.id, tripId: shown.id }, fixes.slice(cut));
    });
  }

  try {
    await saveTracked(phones[0]!.logbook, SELF_SAVED, TRACK);
    for (const phone of phones) await phone.sync();
    for (const step of steps) {
      time += MINUTE;
      if (step.type === 'review') await confirm(phones[step.side]!, step.cut);
      if (step.type === 'backUp') restore = await backUp();
      if (step.type === 'restore') await restore();
      if (step.type === 'note') {
        const text = (notes[step.side] = `At ${time}`);
        const changes = step.side === 0 ? { note: text } : { conditions: text };
        await phones[step.side]!.logbook.update('trip', SELF_SAVED.id, changes);
      }
      if (step.type === 'sync') {
        trouble = { ...step };
        await phones[step.side]!.sync().catch(unlessOffline);
        trouble = undefined;
      }
    }
    for (const phone of [...phones, phones[0]!]) await phone.sync();

    const [onServer] = await phones[0]!.api.get('/trips', tripListSchema);
    const { userId, ...trip } = onServer!;
    const cut = TRACK.length - trip.pointCount;
    expect(trip).toMatchObject({ ...measured(cut), note: notes[0], conditions: notes[1] });
    expect(trip.unconfirmed ? [] : [cut]).toEqual(
      reviews.length > 0 ? [expect.toBeOneOf(reviews)] : [],
    );
    const clean = await openPhone(server.url, account);
    await clean.sync();
    for (const phone of [...phones, clean]) {
      expect(await tripOn(phone)).toEqual({ ...trip, refusal: null });
      const times = (await loadTrack(phone.logbook, phone.api, trip)).map(({ t }) => t);
      expect([times.length, times[0], times.at(-1)]).toEqual([
        trip.pointCount,
        trip.startAt,
        TRACK.at(-1)!.t,
      ]);
    }
  } finally {
    await empty();
  }
}

const RACES: Step[][] = [
  // The earlier review is pushed just after the later one, which moved no start.
  [
    { type: 'review', side: 0, cut: 1 },
    { type: 'review', side: 1, cut: 0 },
    { type: 'sync', side: 0, request: 1, fate: 'overtaken' },
  ],
  // A phone with the old track is told which chunks of the new one are missing.
  [
    { type: 'note', side: 0 },
    { type: 'review', side: 1, cut: 1 },
    { type: 'sync', side: 1, request: 2, fate: 'lost' },
    { type: 'sync', side: 0, request: 0, fate: 'lost' },
  ],
];

test(
  'a trip that two phones review, on a server that is restored, ends whole and the same everywhere',
  { timeout: 600_000 },
  async () => {
    const steps = fc.array(step, { minLength: 4, maxLength: 10, size: 'max' });
    await fc.assert(fc.asyncProperty(fc.constantFrom(0, -DAY, DAY), steps, run), {
      examples: RACES.map((race): [number, Step[]] => [0, race]),
      seed: 17,
      numRuns: seededRuns(25, 200),
    });
  },
);
