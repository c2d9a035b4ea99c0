import { Mutex } from 'async-mutex';
import type { Fix } from '../model/fix';
import type { FaultType, TripDetails } from '../model/trip';
import { OpenTrip } from './OpenTrip';
import type { Alerter, RecordingStore, Sensors } from './ports';
import type { TripPlan } from './recording';
import { SourceKeeper } from './SourceKeeper';
import { StoredTrip } from './StoredTrip';
import { TripAlerts } from './TripAlerts';
import { viewOf, type TripView } from './tripView';

export interface RecorderParts {
  phone: Sensors;
  store: RecordingStore;
  alerter: Alerter;
  newId: () => string;
  /** Told of the first of a run of failed writes. */
  onError: (error: unknown) => void;
  /** Each account's open trip, after it has been stored. */
  publish: (views: Record<string, TripView>) => void;
}

/**
 * Owns the open trips: at most one per account, of which at most one runs.
 * Calls take turns, so that a double tap or a delivery in the middle of Save finds the work before it done.
 */
export class Recorder {
  private readonly open = new Map<string, StoredTrip>();
  private readonly sources: SourceKeeper;
  private readonly alerts: TripAlerts;
  private loaded = false;
  private undelivered: Fix[] = [];
  private readonly lock = new Mutex();

  constructor(private readonly parts: RecorderParts) {
    this.sources = new SourceKeeper(parts.phone.clock, parts.phone.source);
    this.alerts = new TripAlerts(parts.alerter);
  }

  /** Does nothing while the account has an open trip. Rejects, with nothing started, if the trip cannot be stored. */
  start(accountId: string, plan: TripPlan, replay?: Sensors): Promise<void> {
    return this.inTurn(async () => {
      if (this.open.has(accountId)) return;
      const sensors = replay ?? this.parts.phone;
      const startAt = sensors.clock.now();
      const recording = {
        tripId: this.parts.newId(),
        companionId: plan.companionId,
        examRouteId: plan.examRouteId,
        simulated: replay !== undefined,
        startAt,
        startUtcOffset: sensors.clock.utcOffset(startAt),
        confirmedAt: startAt,
        clockShiftMs: 0,
        faults: [],
        details: null,
        end: null,
        cutAt: null,
      };
      const started = new StoredTrip(
        accountId,
        new OpenTrip(recording, [], sensors.clock),
        sensors,
        this.parts.store,
      );
      this.running?.trip.stop();
      await started.flush();
      this.open.set(accountId, started);
      this.sources.restartSoon();
    });
  }

  /** Resolves once the fixes are stored, or are held in memory with `storageFailed` showing. */
  receive(fixes: readonly Fix[]): Promise<void> {
    // Kept outside the turn, so that they outlast a database that cannot be opened yet.
    this.undelivered = this.undelivered.concat(fixes);
    return this.inTurn(() => this.sources.noteDelivery());
  }

  /** Judges the time that has passed, repeats failed writes and restarts a silent source. Call it whenever convenient. */
  pulse(): Promise<void> {
    return this.inTurn(() => this.running?.trip.checkTime());
  }

  /** For when location has just been allowed or switched on again. */
  restartSource(): Promise<void> {
    return this.inTurn(() => this.sources.restartSoon());
  }

  stop(accountId: string): Promise<void> {
    return this.change(accountId, (trip) => trip.stop());
  }

  resume(accountId: string): Promise<void> {
    return this.change(accountId, (trip) => {
      const { running } = this;
      trip.resume();
      if (trip.isRunning && running?.trip !== trip) running?.trip.stop();
    });
  }

  moveEnd(accountId: string, byMs: number): Promise<void> {
    return this.change(accountId, (trip) => trip.moveEnd(byMs));
  }

  describe(accountId: string, details: TripDetails): Promise<void> {
    return this.change(accountId, (trip) => trip.describe(details));
  }

  nameCompanion(accountId: string, companionId: string): Promise<void> {
    return this.change(accountId, (trip) => trip.nameCompanion(companionId));
  }

  markFault(accountId: string, type: FaultType): Promise<void> {
    return this.change(accountId, (trip) => trip.markFault(type));
  }

  undoFault(accountId: string): Promise<void> {
    return this.change(accountId, (trip) => trip.undoFault());
  }

  /** Rejects if the trip is not in the logbook afterwards; it then stays open. */
  save(accountId: string, details?: TripDetails): Promise<void> {
    return this.close(accountId, (stored) => {
      stored.trip.stop();
      if (details) stored.trip.describe(details);
      return stored.save(null);
    });
  }

  discard(accountId: string): Promise<void> {
    return this.close(accountId, ({ trip }) =>
      this.parts.store.discard(accountId, trip.recording.tripId),
    );
  }

  private get running(): StoredTrip | undefined {
    return [...this.open.values()].find(({ trip }) => trip.isRunning);
  }

  private change(accountId: string, apply: (trip: OpenTrip) => void): Promise<void> {
    return this.inTurn(() => {
      const stored = this.open.get(accountId);
      if (stored) apply(stored.trip);
    });
  }

  private close(accountId: string, write: (stored: StoredTrip) => Promise<unknown>): Promise<void> {
    return this.inTurn(async () => {
      const stored = this.open.get(accountId);
      if (!stored) return;
      await write(stored);
      this.open.delete(accountId);
    });
  }

  private inTurn(work: () => void | Promise<void>): Promise<void> {
    return this.lock.runExclusive(async () => {
      if (!this.loaded) await this.load();
      const wasRunning = this.running;
      const fixes = this.undelivered.splice(0);
      for (const { trip } of this.open.values()) trip.receive(fixes);
      try {
        await work();
      } finally {
        await this.settle(wasRunning);
      }
    });
  }

  private async load(): Promise<void> {
    const { store, phone } = this.parts;
    for (const { accountId, recording, fixes } of await store.load()) {
      this.open.set(
        accountId,
        new StoredTrip(accountId, OpenTrip.recover(recording, fixes, phone.clock), phone, store),
      );
    }
    this.loaded = true;
  }

  /** Brings the store, the screens, the alerts and the source in line with the trips, in that order. */
  private async settle(wasRunning: StoredTrip | undefined): Promise<void> {
    for (const stored of [...this.open.values()]) await this.persist(stored);
    this.parts.publish(
      Object.fromEntries(
        [...this.open].map(([id, { trip, storageFailed }]) => [id, viewOf(trip, storageFailed)]),
      ),
    );

    const endedUnasked =
      wasRunning && (wasRunning.trip.recording.end?.reason ?? 'stopped') !== 'stopped';
    if (endedUnasked && this.open.has(wasRunning.accountId))
      await this.alerts.announceEnd({ kind: 'waiting' });
    await this.alerts.follow(this.running);
    // Last, because a phone may suspend the app as soon as its location updates stop.
    await this.sources.keep(this.running?.sensors.source ?? null);
  }

  private async persist(stored: StoredTrip): Promise<void> {
    try {
      await stored.flush();
      const endedBy = stored.automaticEnd;
      if (endedBy) {
        const km = await stored.save(endedBy);
        this.open.delete(stored.accountId);
        await this.alerts.announceEnd({ kind: 'saved', endedBy, km });
      }
      stored.storageFailed = false;
    } catch (error) {
      if (!stored.storageFailed) this.parts.onError(error);
      stored.storageFailed = true;
    }
  }
}
