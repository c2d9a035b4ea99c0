import type { Fix } from '@logbook/core/model/fix';
import { FIXES_PER_CHECKPOINT } from '@logbook/core/recording/StoredTrip';
import { repeated, simulateDrive, type Leg } from '@logbook/core/test/drives';
import { seededRuns } from '@logbook/core/test/seededRuns';
import { HOUR } from '@logbook/core/time/units';
import { describe, expect, test } from 'vitest';
import { JOBS_PER_HOUR, type PhonePlatform } from '@/test/fakeLocation';
import { FakePhone } from '@/test/fakePhone';
import { ACCOUNT, PLAN } from '@/test/recorderRig';

/** Five minutes with bends, a roundabout and a red light, so that a lost fix costs distance. */
const LAP: Leg[] = [
  [60, 22, 1],
  [20, 8, 13.5],
  [60, 14, -2],
  [30, 0],
  [70, 25],
  [60, 12, -3],
];
const MINUTE_FIXES = 60;
const HOURS = 3;

/** Two minutes for whatever goes wrong, and then the locked time. */
function driveOf(lockedMinutes = HOURS * 60) {
  const { fixes, metres } = simulateDrive([[120, 12], ...repeated(lockedMinutes / 5, LAP)]);
  const [first, second] = [0, 1].map((n) => fixes.slice(n * MINUTE_FIXES, (n + 1) * MINUTE_FIXES));
  return { first: first!, second: second!, rest: fixes.slice(2 * MINUTE_FIXES), fixes, metres };
}
const drive = driveOf();

async function started(platform: PhonePlatform, prepare = (_phone: FakePhone) => {}) {
  const phone = new FakePhone(platform);
  await phone.open();
  prepare(phone);
  await phone.app.recorder.start(ACCOUNT, PLAN);
  return phone;
}

/** Unlocks, stops and saves. The km are the true ones, and no fix is missing. */
async function expectWholeDrive(phone: FakePhone, { fixes, metres } = drive) {
  await phone.open();
  // iOS hands over its last batch with the next fix.
  await phone.drive([{ ...fixes.at(-1)!, t: fixes.at(-1)!.t + 1000 }]);
  await phone.wait(1000);
  await phone.app.recorder.stop(ACCOUNT);
  await phone.app.recorder.save(ACCOUNT);
  const trips = await (await phone.app.logbook()).trips();
  expect(trips.map(({ pointCount }) => pointCount)).toEqual([fixes.length + 1]);
  expect(Math.abs(trips[0]!.distanceKm - metres / 1000)).toBeLessThanOrEqual(0.15);
  expect([phone.location.registered, phone.errors]).toEqual([null, []]);
}

test.each(['android', 'ios'] as const)(
  'three locked hours on %s keep every fix, within the ration of jobs and disk syncs',
  async (platform) => {
    const phone = await started(platform);
    await phone.drive([...drive.first, ...drive.second]);
    await phone.lock();
    const before = phone.diskUse.syncs;
    await phone.drive(drive.rest);
    expect(phone.diskUse.syncs - before).toBeLessThanOrEqual(HOURS * JOBS_PER_HOUR);
    expect([phone.location.refusedJobs, phone.notifications.heard]).toEqual([0, []]);
    await expectWholeDrive(phone);
  },
);

test('a job for each fix would run out of the ration', async () => {
  const phone = await started('android');
  await phone.lock();
  delete phone.location.registered!.options.deferredUpdatesInterval;
  await phone.drive(drive.fixes.slice(0, 1000));
  expect(phone.location.refusedJobs).toBe(1000 - JOBS_PER_HOUR);
});

test('a restored task gets its service back, although a fix comes before the first tick', async () => {
  const phone = await started('android');
  await phone.drive(drive.first);
  phone.kill();
  await phone.open();
  await phone.drive(drive.second);
  await phone.lock();
  await phone.drive(drive.rest);
  await expectWholeDrive(phone);
});

test('a service that Android refuses without saying so is started again', async () => {
  const phone = await started('android', ({ location }) => (location.servicesToRefuse = 1));
  expect(phone.location.hasService).toBe(false);
  await phone.drive([...drive.first, ...drive.second]);
  await phone.lock();
  await phone.drive(drive.rest);
  await expectWholeDrive(phone);
});

test('a task restored behind the lock screen gets its service when the app is opened', async () => {
  const phone = await started('android');
  await phone.drive(drive.first.slice(0, -1));
  phone.kill();
  await phone.drive(drive.first.slice(-1));
  await phone.open();
  await phone.drive(drive.second);
  await phone.lock();
  await phone.drive(drive.rest);
  await expectWholeDrive(phone);
});

test('a headless process, reloaded for each batch, keeps every fix at a flat cost', async () => {
  const headless = driveOf(seededRuns(10, HOURS * 60));
  const phone = await started('android');
  await phone.drive([...headless.first, ...headless.second]);
  await phone.lock();
  phone.location.destroyActivity();
  async function costOf(fixes: readonly Fix[]) {
    Object.assign(phone.diskUse, { syncs: 0, bytesRead: 0 });
    await phone.drive(fixes);
    return { ...phone.diskUse };
  }
  // What a reload reads rises and falls between two checkpoints, so whole periods are compared.
  const period = FIXES_PER_CHECKPOINT;
  await phone.drive(headless.rest.slice(0, period));
  const early = await costOf(headless.rest.slice(period, 2 * period));
  await phone.drive(headless.rest.slice(2 * period, -period));
  const late = await costOf(headless.rest.slice(-period));
  expect(phone.loads).toBe(1 + Math.floor(headless.rest.length / 5));
  expect(late.bytesRead).toBeLessThan(1.2 * early.bytesRead);
  expect([late.syncs, phone.location.refusedJobs]).toEqual([period / 5, 0]);
  await expectWholeDrive(phone, headless);
}, 600_000);

describe.each([
  ['before', false],
  ['after', true],
])(
  'iOS relaunches the app without JavaScript, and its backlog comes %s the first tick',
  (_, ticksFirst) => {
    async function relaunched(backlog: readonly Fix[], openedAfterMs = 0) {
      const phone = await started('ios');
      await phone.drive([...drive.first, ...drive.second]);
      phone.kill();
      await phone.drive(backlog);
      await phone.wait(openedAfterMs);
      expect(phone.loads).toBe(1);
      await phone.open(async () => void (ticksFirst && (await phone.app.recorder.pulse())));
      return phone;
    }

    test('three hours at once count as if they had come on time', async () => {
      const phone = await relaunched(drive.rest);
      expect(phone.app.view()).toMatchObject({ isInterrupted: false, hasOpenDoubt: false });
      await expectWholeDrive(phone);
    });

    test('opened hours after arriving, the trip ends at the arrival with all its km', async () => {
      const last = drive.fixes.at(-1)!;
      const parked = simulateDrive([[10 * 60, 0]], { startAt: last.t + 1000, from: last }).fixes;
      const phone = await relaunched([...drive.rest, ...parked], 2 * HOUR);
      await phone.wait(15_000);
      await phone.app.recorder.save(ACCOUNT);
      const trips = await (await phone.app.logbook()).trips();
      expect(trips).toMatchObject([{ distanceKm: expect.closeTo(drive.metres / 1000, 0.5) }]);
      expect(Math.abs(trips[0]!.endAt - last.t)).toBeLessThan(10_000);
    });
  },
);
