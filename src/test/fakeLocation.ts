import type { Fix } from '@logbook/core/model/fix';

export type PhonePlatform = 'ios' | 'android';
type Status = 'undetermined' | 'granted' | 'denied';
type Executor = (body: { data: unknown; error: unknown }) => Promise<unknown>;

/**
 * A phone's location service behind expo-location and expo-task-manager, written after their native sources:
 * LocationModule and LocationTaskConsumer for each platform, and TaskManager.ts.
 */
export class FakeLocation {
  servicesOn = true;
  inFront = true;
  foreground: Status = 'granted';
  background: Status = 'granted';
  precise = true;
  /** What the learner will answer to the system's questions. */
  answers: { foreground: Status; background: Status } = {
    foreground: 'granted',
    background: 'granted',
  };
  questions: string[] = [];
  /** Outlasts the app's process. */
  registered: { name: string; options: Record<string, unknown> } | null = null;
  /** A registered task can be deaf, as after an app update. */
  updating = false;
  /** What the task manager would have written to the log. */
  logged: unknown[] = [];
  private executors = new Map<string, Executor>();

  constructor(public platform: PhonePlatform) {}

  reset(platform: PhonePlatform): void {
    const { location, taskManager, executors, ...fresh } = new FakeLocation(platform);
    Object.assign(this, fresh);
  }

  killProcess(): void {
    this.executors.clear();
  }

  /** One delivery, in the platform's spelling of unknown values. */
  async deliver(fixes: readonly Fix[]): Promise<void> {
    if (!this.updating || !this.servicesOn || this.foreground !== 'granted') return;
    const isIos = this.platform === 'ios';
    const unknown = isIos ? -1 : 0;
    const locations = fixes.map(({ t, lat, lon, accuracyM, speedMs }) => ({
      timestamp: isIos ? t + 0.3721 : t,
      coords: {
        latitude: lat,
        longitude: lon,
        accuracy: this.precise ? (accuracyM ?? unknown) : 2000,
        speed: speedMs ?? unknown,
        heading: unknown,
      },
    }));
    await this.execute({ data: { locations }, error: null });
  }

  fail(): Promise<void> {
    return this.execute({ data: null, error: { code: 0, message: 'kCLErrorDomain error 0' } });
  }

  readonly taskManager = {
    defineTask: (name: string, executor: Executor) => void this.executors.set(name, executor),
  };

  readonly location = {
    Accuracy: { BestForNavigation: 6 },
    ActivityType: { AutomotiveNavigation: 2 },
    PermissionStatus: { UNDETERMINED: 'undetermined' },
    hasServicesEnabledAsync: async () => this.servicesOn,
    getForegroundPermissionsAsync: async () => this.foregroundPermission(),
    getBackgroundPermissionsAsync: async () => permission(this.background),
    requestForegroundPermissionsAsync: async () => (
      this.ask('foreground'),
      this.foregroundPermission()
    ),
    requestBackgroundPermissionsAsync: async () => (
      this.ask('background'),
      permission(this.background)
    ),
    hasStartedLocationUpdatesAsync: async (name: string) => this.registered?.name === name,
    startLocationUpdatesAsync: async (name: string, options: Record<string, unknown>) => {
      if (this.foreground !== 'granted') throw new Error('Not authorized to use location services');
      if (this.platform === 'ios' && !this.servicesOn)
        throw new Error('Location services are disabled');
      if (this.platform === 'android' && !this.inFront)
        throw new Error('A foreground service cannot be started from the background');
      this.registered = { name, options };
      // With location services off, Android only logs.
      this.updating = this.servicesOn;
    },
    stopLocationUpdatesAsync: async (name: string) => {
      if (this.registered?.name !== name) throw new Error(`Task '${name}' not found`);
      this.unregister();
    },
  };

  private async execute(body: Parameters<Executor>[0]): Promise<void> {
    const executor = this.registered && this.executors.get(this.registered.name);
    if (!executor) return this.unregister();
    await executor(body).catch((error: unknown) => this.logged.push(error));
  }

  private unregister(): void {
    this.registered = null;
    this.updating = false;
  }

  private ask(kind: 'foreground' | 'background'): void {
    if (this[kind] !== 'undetermined') return;
    this.questions.push(kind);
    this[kind] = this.answers[kind];
  }

  private foregroundPermission() {
    if (this.platform === 'android')
      return {
        ...permission(this.foreground),
        android: { accuracy: this.precise ? 'fine' : 'coarse' },
      };
    return {
      ...permission(this.servicesOn ? this.foreground : 'denied'),
      ios: { accuracy: this.precise ? 'full' : 'reduced' },
    };
  }
}

const permission = (status: Status) => ({
  status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
});
