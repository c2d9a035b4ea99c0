import type { Fix } from '@logbook/core/model/fix';
import { DRIVE_START, simulateDrive, type Leg } from '@logbook/core/test/drives';
import { MINUTE } from '@logbook/core/time/units';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { FakeLocation } from '@/test/fakeLocation';
import { ACCOUNT, PLAN } from '@/test/recorderRig';
import { connect } from '@/test/sqlite';

const phone = new FakeLocation('ios');
const notifications = new Map<string, { title: string; scheduled: boolean }>();
let disk = connect();
let diskLocked = false;

vi.doMock('expo-location', () => phone.location);
vi.doMock('expo-task-manager', () => phone.taskManager);
vi.doMock('expo-sqlite', () => ({
  openDatabaseAsync: async () => (diskLocked ? Promise.reject(new Error('unable to open')) : disk),
}));
vi.doMock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
vi.doMock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'de' }] }));
vi.doMock('react-native', () => ({
  Platform: {
    get OS() {
      return phone.platform;
    },
  },
}));
vi.doMock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => undefined,
  scheduleNotificationAsync: async (request: {
    identifier: string;
    content: { title: string };
    trigger: { date?: number } | null;
  }) =>
    notifications.set(request.identifier, {
      title: request.content.title,
      scheduled: request.trigger?.date !== undefined,
    }),
  cancelScheduledNotificationAsync: async (id: string) =>
    notifications.get(id)?.scheduled && notifications.delete(id),
  dismissNotificationAsync: async (id: string) =>
    notifications.get(id)?.scheduled === false && notifications.delete(id),
}));

/** Loads the modules afresh, as a new process does, and mounts no screen. */
async function launch() {
  phone.killProcess();
  vi.resetModules();
  const { recorder, startRecorder } = await import('../recorder');
  startRecorder();
  const { useOpenTripStore } = await import('@/stores/openTripStore');
  const { openLogbook } = await import('../logbook/openLogbook');
  const { obtainAccess } = await import('./obtainAccess');
  return {
    recorder,
    obtainAccess,
    view: () => useOpenTripStore.getState().views[ACCOUNT]!,
    logbook: () => openLogbook(ACCOUNT),
  };
}

async function drive(fixes: readonly Fix[], perDelivery = 1) {
  for (let from = 0; from < fixes.length; from += perDelivery) {
    const delivery = fixes.slice(from, from + perDelivery);
    vi.advanceTimersByTime(Math.max(0, delivery.at(-1)!.t - Date.now()));
    await phone.deliver(delivery);
  }
}

const fixesOf = (...legs: Leg[]) => simulateDrive(legs).fixes;
const fiveKm = fixesOf([400, 12.5]);

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  beforeEach(() => {
    vi.useFakeTimers({ now: DRIVE_START, toFake: ['Date', 'performance'] });
    phone.reset(platform);
    notifications.clear();
    [disk, diskLocked] = [connect(), false];
  });
  afterEach(() => {
    vi.useRealTimers();
    expect(phone.logged).toEqual([]);
  });

  async function started() {
    const app = await launch();
    await app.recorder.start(ACCOUNT, PLAN);
    return app;
  }

  test('Start asks for a fix a second, no pauses and a foreground service in the learner’s language', async () => {
    await started();
    expect(phone.registered?.options).toEqual({
      accuracy: 6,
      timeInterval: 1000,
      distanceInterval: 0,
      activityType: 2,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({
        notificationTitle: 'Deine Fahrt wird aufgezeichnet',
        killServiceOnDestroy: false,
      }),
    });
  });

  test('batches, repeats, swapped deliveries, errors and unknown speeds add up to the drive', async () => {
    const { recorder, logbook } = await started();
    phone.inFront = false;
    const fixes = fiveKm.map((fix) => ({ ...fix, speedMs: null }));
    await drive(fixes.slice(0, 100), 7);
    await drive(fixes.slice(90, 150), 20);
    await phone.fail();
    await drive([...fixes.slice(170, 190), ...fixes.slice(150, 170)], 20);
    await drive([{ ...fixes[190]!, accuracyM: null }, ...fixes.slice(191)]);
    await recorder.save(ACCOUNT);
    expect(await (await logbook()).trips()).toMatchObject([{ distanceKm: 5, pointCount: 411 }]);
    expect([phone.registered, notifications.size]).toEqual([null, 0]);
  });

  test('a cold headless start stores the delivery before the task finishes, and goes on recording', async () => {
    await started();
    await drive(fiveKm.slice(0, 200), 10);
    phone.inFront = false;
    const { view } = await launch();
    await drive(fiveKm.slice(200, 210), 10);
    expect(
      disk.sqlite.prepare('SELECT sum(json_array_length(points)) FROM track_chunks').pluck().get(),
    ).toBe(210);
    await drive(fiveKm.slice(210), 10);
    expect(view()).toMatchObject({ km: 5, isInterrupted: false });
  });

  test('fixes that arrive while the database cannot be opened are stored once it can', async () => {
    await started();
    diskLocked = true;
    const { view } = await launch();
    await drive(fiveKm.slice(0, 100), 10);
    diskLocked = false;
    await drive(fiveKm.slice(100), 10);
    expect(view()).toMatchObject({ km: 5, fixCount: 401 });
  });

  test('a task that is registered but deaf is restarted at launch', async () => {
    await started();
    await drive(fiveKm.slice(0, 200), 10);
    phone.updating = false;
    const { recorder, view } = await launch();
    await recorder.pulse();
    await drive(fiveKm.slice(200), 10);
    expect(view().km).toBe(5);
  });

  test('updates resume when location services come back on', async () => {
    phone.servicesOn = false;
    const { recorder, view } = await started();
    phone.servicesOn = true;
    await recorder.restartSource();
    await drive(fiveKm, 10);
    expect(view().km).toBe(5);
  });

  test('with no screen, a standstill is announced and the trip saves itself', async () => {
    const { logbook } = await started();
    phone.inFront = false;
    const fixes = fixesOf([400, 12.5], [35 * 60, 0]);
    await drive(fixes.slice(0, 900), 5);
    expect([...notifications.values()]).toEqual([
      { title: 'Läuft deine Fahrt noch?', scheduled: true },
    ]);
    await drive(fixes.slice(900, 1100), 5);
    expect([...notifications.values()]).toEqual([
      { title: 'Bist du angekommen?', scheduled: false },
    ]);
    await drive(fixes.slice(1100), 5);
    expect([...notifications.values()]).toEqual([
      { title: 'Fahrt gespeichert: 5,0 km', scheduled: false },
    ]);
    expect([await (await logbook()).totalKm(), phone.registered]).toEqual([5, null]);
  });

  test('the delivery that ends a trip stays open until the upload is done', async () => {
    await started();
    const { queryClient } = await import('../queryClient');
    const { onLogbookChange } = await import('../logbook/changes');
    let uploaded = false;
    const upload = () => new Promise((resolve) => setTimeout(() => resolve((uploaded = true)), 50));
    onLogbookChange(
      () => void queryClient.prefetchQuery({ queryKey: ['sync', ACCOUNT], queryFn: upload }),
    );
    await drive(fiveKm, 50);
    await drive([{ ...fiveKm.at(-1)!, t: DRIVE_START + 60 * MINUTE }]);
    expect(uploaded).toBe(true);
  });

  test('a task left over with no trip to record stores nothing and ends itself', async () => {
    await started();
    disk = connect();
    await launch();
    vi.advanceTimersByTime(MINUTE);
    await drive(fiveKm.slice(100, 101));
    expect([phone.registered, disk.sqlite.prepare('SELECT * FROM track_chunks').all()]).toEqual([
      null,
      [],
    ]);
  });

  describe('asking for access', () => {
    async function ask(goAhead = (_reason: string) => true) {
      const { obtainAccess } = await launch();
      return obtainAccess(async (reason) => (phone.questions.push(reason), goAhead(reason)));
    }
    beforeEach(
      () => void Object.assign(phone, { foreground: 'undetermined', background: 'undetermined' }),
    );

    test('gives a reason before each question, "while using" first', async () => {
      expect([await ask(), phone.questions]).toEqual([
        'full',
        ['reason', 'foreground', 'backgroundReason', 'background'],
      ]);
    });

    test('offers background location once', async () => {
      expect([await ask((reason) => reason === 'reason'), await ask()]).toEqual([
        'foregroundOnly',
        'foregroundOnly',
      ]);
      expect(phone.questions).toEqual(['reason', 'foreground', 'backgroundReason']);
    });

    test('asks the system nothing if the learner turns back at the reason', async () => {
      expect([await ask(() => false), phone.questions]).toEqual(['unasked', ['reason']]);
    });

    test('tells a refusal, approximate location and switched-off services apart', async () => {
      phone.answers.foreground = 'denied';
      expect([await ask(), await ask()]).toEqual(['refused', 'refused']);
      Object.assign(phone, { foreground: 'granted', precise: false });
      expect(await ask()).toBe('approximate');
      phone.servicesOn = false;
      expect([await ask(), phone.questions]).toEqual(['servicesOff', ['reason', 'foreground']]);
    });
  });
});
