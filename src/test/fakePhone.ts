import { EventEmitter } from 'node:events';
import type { Fix } from '@logbook/core/model/fix';
import { DRIVE_START } from '@logbook/core/test/drives';
import { SECOND } from '@logbook/core/time/units';
import { expect, onTestFinished, vi } from 'vitest';
import type { Connection } from '../services/database/Database';
import { fakeKeychain } from './fakeKeychain';
import { FakeLocation, type PhonePlatform } from './fakeLocation';
import { FakeNotifications } from './fakeNotifications';
import { ACCOUNT } from './recorderRig';
import { connect } from './sqlite';

/** The app as its entry file starts it, without screens. */
async function startBundle() {
  (await import('../startApp')).startApp();
  const { recorder } = await import('../services/recorder');
  const { useOpenTripStore } = await import('../stores/openTripStore');
  const { openLogbook } = await import('../services/logbook/openLogbook');
  return {
    recorder,
    view: () => useOpenTripStore.getState().views[ACCOUNT]!,
    logbook: () => openLogbook(ACCOUNT),
  };
}

/**
 * A phone in flight mode, for one test: the app's real services and real SQLite on fake native
 * modules, in a time that the test moves. Import app modules after it has loaded the app.
 */
export class FakePhone {
  readonly location: FakeLocation;
  readonly notifications: FakeNotifications;
  readonly keychain = fakeKeychain();
  readonly battery = { saverOn: false };
  /** The settings pages that the app has opened. */
  readonly opened: string[] = [];
  readonly errors: unknown[] = [];
  disk = connect();
  diskLocked = false;
  /** Commits that changed something, each of which waits for the storage, and what was read. */
  readonly diskUse = { syncs: 0, bytesRead: 0 };
  loads = 0;
  app!: Awaited<ReturnType<typeof startBundle>>;
  private readonly appState = new EventEmitter();

  constructor(readonly platform: PhonePlatform) {
    this.location = new FakeLocation(platform, {
      load: async () => {
        this.loads++;
        vi.resetModules();
        this.app = await startBundle();
      },
      unload: () => {
        const now = Date.now();
        // This also sets the clocks back.
        vi.clearAllTimers();
        vi.setSystemTime(now);
        this.appState.removeAllListeners();
        this.notifications.handler = null;
      },
    });
    this.notifications = new FakeNotifications(this.location);
    this.fakeModules();
    vi.useFakeTimers({
      now: DRIVE_START,
      toFake: ['Date', 'performance', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
    });
    vi.stubGlobal('fetch', () => Promise.reject(new TypeError('Network request failed')));
    onTestFinished(() => {
      vi.useRealTimers();
      vi.unstubAllGlobals();
      expect(this.location.logged).toEqual([]);
    });
  }

  /** The learner opens the app, or unlocks the phone with it in front. No screen has ticked yet. */
  async open(beforeEvents?: () => Promise<void>): Promise<void> {
    const wasRunning = this.location.runsJavaScript;
    const handled = this.location.comeToFront(beforeEvents);
    if (wasRunning) this.appState.emit('change', 'active');
    await handled;
  }

  async lock(): Promise<void> {
    this.location.lock();
    this.appState.emit('change', 'background');
    await this.settle();
  }

  /** The system ends the app, wherever it was. */
  kill(): void {
    this.location.lock();
    this.location.killProcess();
  }

  /** Each fix reaches the receiver as its time comes. */
  async drive(fixes: readonly Fix[]): Promise<void> {
    for (const fix of fixes) {
      await this.pass(fix.t - Date.now());
      await this.location.receive(fix);
      await this.tick();
    }
  }

  /** Time passes without a fix. */
  async wait(ms: number): Promise<void> {
    const step = this.location.inFront ? SECOND : ms;
    for (let waited = 0; waited < ms; waited += step) {
      await this.pass(step);
      await this.tick();
    }
  }

  /** Lets work that waits for no timer come to its end. */
  settle = () => new Promise((resolve) => setImmediate(resolve));

  private async pass(ms: number): Promise<void> {
    vi.advanceTimersByTime(Math.max(ms, 0));
    await this.notifications.showDue();
  }

  /** What the screens do each second. */
  private async tick(): Promise<void> {
    if (this.location.inFront) await this.app.recorder.pulse();
  }

  private countedDisk(): Connection {
    const { disk, diskUse } = this;
    const changes = disk.sqlite.prepare('SELECT total_changes()').pluck();
    let committed = changes.get();
    function counted<Result>(result: Result): Result {
      if (disk.sqlite.inTransaction || changes.get() === committed) return result;
      committed = changes.get();
      diskUse.syncs++;
      return result;
    }
    return {
      execAsync: (sql) => disk.execAsync(sql).then(counted),
      runAsync: (sql, values) => disk.runAsync(sql, values).then(counted),
      async getAllAsync<Row>(...query: Parameters<Connection['getAllAsync']>) {
        const rows = await disk.getAllAsync<Row>(...query);
        diskUse.bytesRead += JSON.stringify(rows).length;
        return counted(rows);
      },
    };
  }

  private fakeModules(): void {
    const { location, appState, opened } = this;
    vi.doMock('../startRouter', () => ({ startRouter: () => undefined }));
    vi.doMock('../services/crashReports', () => ({
      startCrashReports: () => undefined,
      reportError: (error: unknown) => void this.errors.push(error),
    }));
    vi.doMock('expo-location', () => location.location);
    vi.doMock('expo-task-manager', () => location.taskManager);
    vi.doMock('expo-notifications', () => this.notifications.module);
    vi.doMock('expo-secure-store', () => this.keychain.module);
    vi.doMock('expo-sqlite', () => ({
      openDatabaseAsync: async () =>
        this.diskLocked ? Promise.reject(new Error('unable to open')) : this.countedDisk(),
    }));
    vi.doMock('expo-battery', () => ({
      isLowPowerModeEnabledAsync: async () => this.battery.saverOn,
    }));
    vi.doMock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
    vi.doMock('expo-file-system', () => ({ Paths: {}, File: class {} }));
    vi.doMock('expo-sharing', () => ({}));
    vi.doMock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'de' }] }));
    vi.doMock('expo-network', () => ({ addNetworkStateListener: () => undefined }));
    vi.doMock('react-native', () => ({
      Platform: { OS: this.platform },
      AppState: {
        get currentState() {
          return location.inFront ? 'active' : 'background';
        },
        addEventListener(event: string, listener: () => void) {
          appState.on(event, listener);
          return { remove: () => appState.off(event, listener) };
        },
      },
      Linking: {
        openSettings: async () => void opened.push('app'),
        sendIntent: async (action: string) => void opened.push(action),
      },
    }));
  }
}
