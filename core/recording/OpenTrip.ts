import { metresBetween } from '../distance/haversine';
import { MAX_ACCURACY_M, MAX_BRIDGED_GAP_MS, MAX_SPEED_MS } from '../distance/limits';
import { Track, trackOf } from '../distance/Track';
import { MAX_TRIP_POINTS, type Fix } from '../model/fix';
import { MAX_FAULTS, type FaultType, type TripDetails } from '../model/trip';
import { MINUTE, SECOND } from '../time/units';
import { RECORDING_RULES as RULES, type EndReason, type Recording } from './recording';
import { storableFix } from './storableFix';
import { TripClock, type Clock } from './TripClock';
import { walkAtEnd } from './walkAtEnd';

/** Longer than a red light. */
const UNDER_WAY_MS = 3 * MINUTE;

/**
 * The life of one trip from Start until it is saved or discarded: driving, standing still, ended.
 * It does no I/O and sets no timer. Every decision follows from timestamps, whenever it is asked.
 */
export class OpenTrip {
  /** Replaced on every change, never changed in place. */
  recording: Recording;
  /** In the order of delivery; only ever appended to. */
  readonly fixes: Fix[];
  /** When this process found the trip after a silence, until the learner answers or plainly drives on. */
  interruptedAt: number | null = null;

  private readonly clock: TripClock;
  private readonly wholeTrack: Track;
  private cutTrack: { at: number; fixCount: number; track: Track } | null = null;
  private endDueSince: number | null = null;
  private deliveredAt: number;
  /** How far an earlier process got. Android may start a new one for every delivery. */
  private readonly recoveredUntil: number;

  constructor(recording: Recording, storedFixes: Fix[], clock: Clock) {
    this.recording = recording;
    this.fixes = storedFixes;
    this.wholeTrack = trackOf(storedFixes);
    this.clock = new TripClock(clock, recording.clockShiftMs, this.lastUsableAt);
    this.deliveredAt = this.recoveredUntil = Math.min(storedFixes.at(-1)?.t ?? 0, this.now());
    const endDueAt = this.stillSince + RULES.endAfterStillMs;
    if (this.recoveredUntil >= endDueAt)
      this.endDueSince = storedFixes.find((fix) => fix.t >= endDueAt)?.t ?? null;
  }

  /** A trip as an earlier process left it. */
  static recover(recording: Recording, storedFixes: Fix[], clock: Clock): OpenTrip {
    const trip = new OpenTrip(recording, storedFixes, clock);
    if (!trip.isRunning) return trip;
    // A replay's file is gone with the page.
    if (recording.simulated) trip.end('interrupted', trip.lastMovedAt);
    else if (trip.now() - trip.lastHeardAt > RULES.interruptedAfterMs)
      trip.interruptedAt = trip.now();
    return trip;
  }

  get isRunning(): boolean {
    return this.recording.end === null;
  }

  /** What counts: the whole track, or its part up to the end that the learner chose. */
  get track(): Track {
    const { cutAt } = this.recording;
    if (cutAt === null) return this.wholeTrack;
    if (this.cutTrack?.at !== cutAt || this.cutTrack.fixCount !== this.fixes.length) {
      this.cutTrack = { at: cutAt, fixCount: this.fixes.length, track: trackOf(this.keptFixes) };
    }
    return this.cutTrack.track;
  }

  get keptFixes(): Fix[] {
    const { cutAt } = this.recording;
    return cutAt === null ? this.fixes : this.fixes.filter((fix) => fix.t <= cutAt);
  }

  get endAt(): number {
    return this.recording.cutAt ?? this.recording.end?.at ?? this.now();
  }

  get isShort(): boolean {
    return (
      this.track.reading().metres < RULES.shortBelowMetres ||
      this.endAt - this.recording.startAt < RULES.shortBelowMs
    );
  }

  get stillSince(): number {
    return Math.max(this.recording.confirmedAt, this.lastMovedAt);
  }

  get lastHeardAt(): number {
    return Math.max(this.recording.confirmedAt, this.deliveredAt);
  }

  get isStandingStill(): boolean {
    return this.isRunning && this.now() - this.stillSince >= RULES.promptAfterStillMs;
  }

  /** Whether an earlier process has already announced the present standstill. */
  get wasPromptedBefore(): boolean {
    return this.recoveredUntil - this.stillSince >= RULES.promptAfterStillMs;
  }

  /** A trip can go on while the pause is short enough to be bridged. */
  get canResume(): boolean {
    const { end, simulated } = this.recording;
    if (end?.reason === 'limit' || (simulated && end?.reason === 'interrupted')) return false;
    return this.now() - this.lastUsableAt <= MAX_BRIDGED_GAP_MS;
  }

  now(): number {
    const now = this.clock.now();
    this.keepClockShift();
    return now;
  }

  receive(delivery: readonly Fix[]): void {
    const [first] = delivery;
    if (!first) return;
    this.clock.noteDelivery((elapsedMs) => this.onlyStampJumped(first, elapsedMs));
    this.setClockBy(delivery.at(-1) ?? first);
    const now = this.now();
    this.deliveredAt = now;
    for (const delivered of delivery) {
      const fix = storableFix({ ...delivered, t: this.clock.place(delivered.t) });
      if (fix && fix.t >= this.recording.startAt) this.take(fix, Math.min(fix.t, now));
    }
    if (this.interruptedAt !== null && this.lastMovedAt - this.interruptedAt > MINUTE)
      this.interruptedAt = null;
  }

  /** Lets time pass without a fix. */
  checkTime(): void {
    if (this.isRunning) this.endIfDue(this.now());
  }

  stop(): void {
    if (!this.isRunning) return;
    const arrivedEarlier = this.isStandingStill || this.interruptedAt !== null;
    this.end('stopped', arrivedEarlier ? this.lastMovedAt : this.now());
  }

  /** The answer to the standstill prompt and to the recovery offer, and the undoing of Stop. */
  resume(): void {
    if (!this.canResume) return this.isRunning ? this.endByItself('gap') : undefined;
    this.interruptedAt = null;
    this.endDueSince = null;
    this.change({ end: null, cutAt: null, confirmedAt: this.now() });
  }

  moveEnd(byMs: number): void {
    const { end, startAt } = this.recording;
    if (!end) return;
    const at = Math.max(startAt, this.endAt + byMs);
    this.change({ cutAt: at < end.at ? at : null });
  }

  describe(details: TripDetails): void {
    this.change({ details });
  }

  nameCompanion(companionId: string): void {
    this.change({ companionId });
  }

  markFault(type: FaultType): void {
    const { faults } = this.recording;
    if (this.isRunning && faults.length < MAX_FAULTS)
      this.change({ faults: [...faults, { type, at: this.now() }] });
  }

  undoFault(): void {
    this.change({ faults: this.recording.faults.slice(0, -1) });
  }

  private get lastMovedAt(): number {
    return this.wholeTrack.reading().lastMovedAt ?? this.recording.startAt;
  }

  private get lastUsableAt(): number {
    return Math.max(this.recording.confirmedAt, this.wholeTrack.reading().lastUsableAt ?? 0);
  }

  /** `at` is the fix's time, unless that lies in the future. */
  private take(fix: Fix, at: number): void {
    const { end, startAt } = this.recording;
    if (end) {
      // Android hands over its last fixes after Stop.
      if (end.reason === 'stopped' && fix.t <= end.at && this.fixes.length < MAX_TRIP_POINTS)
        this.add(fix);
    } else if (at - this.lastUsableAt > MAX_BRIDGED_GAP_MS) {
      this.endByItself('gap');
    } else {
      this.add(fix);
      if (this.fixes.length >= MAX_TRIP_POINTS || at - startAt >= RULES.maxDurationMs)
        this.end('limit', at);
      else this.endIfDue(at);
    }
  }

  private add(fix: Fix): void {
    this.fixes.push(fix);
    this.wholeTrack.add(fix);
  }

  private endIfDue(at: number): void {
    if (at - this.stillSince < RULES.endAfterStillMs) {
      this.endDueSince = null;
      return;
    }
    this.endDueSince = Math.min(this.endDueSince ?? at, at);
    if (at - this.endDueSince >= RULES.endGraceMs)
      this.endByItself(at - this.lastUsableAt > MAX_BRIDGED_GAP_MS ? 'gap' : 'standstill');
  }

  /** Saved km are final, so a trip that a crash cut short, or that ends on foot, is offered to the learner first. */
  private endByItself(reason: 'gap' | 'standstill'): void {
    const cutAt = walkAtEnd(this.fixes);
    this.end(
      cutAt !== null ? 'walked' : this.interruptedAt !== null ? 'interrupted' : reason,
      this.lastMovedAt,
    );
    this.change({ cutAt });
  }

  private end(reason: EndReason, at: number): void {
    this.interruptedAt = null;
    this.change({ end: { reason, at: Math.max(at, this.recording.startAt) } });
  }

  /** Whether a car that was under way has hardly got further, although the stamp says that much time has passed. */
  private onlyStampJumped(fix: Fix, elapsedMs: number): boolean {
    const { position, lastMovedAt } = this.wholeTrack.reading();
    if (!position || lastMovedAt === null || position.t - lastMovedAt > UNDER_WAY_MS) return false;
    const latest = this.fixes.at(-1) ?? position;
    const withinReach =
      metresBetween(latest, fix) <= (MAX_SPEED_MS * elapsedMs) / SECOND + MAX_ACCURACY_M;
    return withinReach && this.clock.place(fix.t) - latest.t > UNDER_WAY_MS;
  }

  private setClockBy(fix: Fix): void {
    const byMs =
      this.isRunning && storableFix(fix)
        ? this.clock.setBy(fix.t, this.wholeTrack.reading().metres > 0)
        : 0;
    const { startAt, confirmedAt } = this.recording;
    if (byMs !== 0) this.change({ startAt: startAt + byMs, confirmedAt: confirmedAt + byMs });
  }

  private keepClockShift(): void {
    if (this.clock.shiftMs !== this.recording.clockShiftMs)
      this.change({ clockShiftMs: this.clock.shiftMs });
  }

  private change(changes: Partial<Recording>): void {
    this.recording = { ...this.recording, ...changes };
  }
}
