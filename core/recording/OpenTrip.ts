import { MAX_BRIDGED_GAP_MS } from '../distance/limits';
import { Odometer, type OdometerState, type Reading } from '../distance/Odometer';
import { Track, trackOf } from '../distance/Track';
import { MAX_TRIP_POINTS, type Fix } from '../model/fix';
import type { Answer } from '../model/marks';
import { MAX_FAULTS, type FaultType } from '../model/trip';
import { MINUTE } from '../time/units';
import { FixDater } from './FixDater';
import type { Standstill } from './ports';
import { RECORDING_RULES as RULES, type EndReason, type Recording } from './recording';
import { hidesArrival, mayHideOtherDriver } from './silences';
import { storableFix } from './storableFix';
import { isAnswerTo, summaryOf, type Summary } from './summary';
import { TripClock, type Clock } from './TripClock';

/** The distance rule as it stood after so many fixes, so that a new process need not read them. */
export interface Checkpoint {
  fixCount: number;
  heardAt: number;
  odometer: OdometerState;
}

/** `fixes` are those after the checkpoint, or all without one. */
export interface TripData {
  recording: Recording;
  fixes: Fix[];
  checkpoint?: Checkpoint;
}

/**
 * The life of one trip from Start until it is saved or discarded: driving, standing still, ended.
 * It does no I/O and sets no timer. Every decision follows from timestamps, whenever it is asked.
 */
export class OpenTrip {
  /** Replaced on every change, never changed in place. */
  recording: Recording;
  /** In the order of delivery, and only ever appended to. */
  fixes: Fix[];
  /** How many fixes lie before `fixes`. Recording needs none of them, but the km do. */
  unreadFixCount: number;

  private readonly clock: TripClock;
  private readonly dater: FixDater;
  private odometer: Odometer;
  private latestReading: Reading | null = null;
  private deliveredAt: number;
  private hasSource = true;
  /** How far an earlier process got. Android may start a new one for every delivery. */
  private readonly recoveredUntil: number;

  constructor({ recording, fixes, checkpoint }: TripData, clock: Clock) {
    this.recording = recording;
    this.fixes = fixes;
    this.unreadFixCount = checkpoint?.fixCount ?? 0;
    this.odometer = checkpoint ? new Odometer(checkpoint.odometer) : new Track();
    for (const fix of fixes) this.odometer.add(fix);
    const { startAt, clockShiftMs, stampShiftMs, stampLag } = recording;
    // A fix may be stamped a little ahead of the clock.
    this.clock = new TripClock(clock, clockShiftMs, this.lastUsableAt - RULES.endGraceMs);
    this.dater = new FixDater(this.clock, startAt, stampShiftMs, stampLag);
    const heardAt = fixes.at(-1)?.t ?? checkpoint?.heardAt ?? 0;
    this.deliveredAt = this.recoveredUntil = Math.min(heardAt, this.now());
  }

  /** A trip as an earlier process left it. `wokenBy` is the fix that the system started it for. */
  static recover(data: TripData, clock: Clock, wokenBy?: Fix): OpenTrip {
    const trip = new OpenTrip(data, clock);
    // A replay's file is gone with the page.
    trip.hasSource = !data.recording.simulated;
    if (!trip.isRunning) return trip;
    if (!trip.hasSource) trip.end('interrupted', trip.lastHeardAt);
    else if (wokenBy) trip.noticeSilence(wokenBy);
    else trip.noticeCrash();
    return trip;
  }

  get isRunning(): boolean {
    return this.recording.end === null;
  }

  /** Whether the trip wants fixes, which it does for a while after its end. */
  get isListening(): boolean {
    return this.isRunning || this.now() < this.listensUntil;
  }

  get fixCount(): number {
    return this.unreadFixCount + this.fixes.length;
  }

  get track(): Track {
    if (this.odometer instanceof Track) return this.odometer;
    throw new Error('The earlier fixes have not been read');
  }

  get summary(): Summary {
    return summaryOf(this.recording, this.track, this.now());
  }

  get checkpoint(): Checkpoint {
    return { fixCount: this.fixCount, heardAt: this.deliveredAt, odometer: this.odometer.state() };
  }

  get lastMovedAt(): number {
    return this.reading.lastMovedAt ?? this.recording.startAt;
  }

  get stillSince(): number {
    return Math.max(this.recording.confirmedAt, this.lastMovedAt);
  }

  get lastHeardAt(): number {
    return Math.max(this.recording.confirmedAt, this.deliveredAt);
  }

  /** Set while the learner is asked whether they have arrived. */
  get standstill(): Standstill | null {
    if (!this.isRunning || this.now() - this.stillSince < RULES.promptAfterStillMs) return null;
    const { shiftMs } = this.clock;
    const endsAt = this.stillSince + RULES.endAfterStillMs;
    return { since: this.lastMovedAt - shiftMs, endsAt: endsAt - shiftMs };
  }

  /** Whether an earlier process has already announced the present standstill. */
  get wasPromptedBefore(): boolean {
    return this.recoveredUntil - this.stillSince >= RULES.promptAfterStillMs;
  }

  /** From the launch after a crash, until the learner answers or plainly drives on. */
  get isInterrupted(): boolean {
    const { breaks, confirmedAt } = this.recording;
    const crash = breaks.at(-1);
    if (!this.isRunning || crash?.doubt !== 'crash') return false;
    return confirmedAt < crash.endAt && this.lastMovedAt - crash.endAt <= MINUTE;
  }

  get canResume(): boolean {
    const { end } = this.recording;
    if (!end) return true;
    const isUndoable = end.reason === 'stopped' || end.reason === 'standstill';
    return isUndoable && this.hasSource && this.now() - end.at <= RULES.listenAfterStopMs;
  }

  now(): number {
    const now = this.clock.now();
    if (this.clock.shiftMs !== this.recording.clockShiftMs)
      this.change({ clockShiftMs: this.clock.shiftMs });
    return now;
  }

  addUnreadFixes(earlier: readonly Fix[]): void {
    this.fixes = earlier.concat(this.fixes);
    this.unreadFixCount = 0;
    this.odometer = trackOf(this.fixes);
  }

  receive(delivery: readonly Fix[]): void {
    if (delivery.length === 0 || !this.hasSource) return;
    // A replay is made on the trip's own clock.
    const fixes = this.recording.simulated ? delivery : this.dated(delivery);
    const now = (this.deliveredAt = this.now());
    for (const delivered of fixes) {
      const fix = storableFix(delivered);
      if (fix && fix.t >= this.recording.startAt) this.take(fix, Math.min(fix.t, now));
    }
  }

  /** Lets time pass without a fix. */
  checkTime(): void {
    if (this.isRunning) this.endIfDue(this.now());
  }

  stop(): void {
    if (this.isRunning) this.end('stopped', this.now());
  }

  /** Ends the trip for good, since the fixes from now on are someone else's. */
  yieldToOtherAccount(): void {
    if (this.isListening) this.end('otherAccount', this.recording.end?.at ?? this.now());
  }

  /** The answer to the standstill prompt and to the recovery offer, and the undoing of Stop. */
  resume(): void {
    if (!this.canResume) return;
    const { end, chosenEndAt, breaks, answers } = this.recording;
    const now = this.now();
    this.change({ confirmedAt: now, endDueSince: null });
    if (!end) return;
    const pause = { doubt: 'stop', startAt: chosenEndAt ?? end.at, endAt: now } as const;
    this.change({
      end: null,
      chosenEndAt: null,
      awaitsLearner: false,
      answers: answers.filter(({ endAt }) => endAt <= pause.startAt),
      breaks: [...breaks.filter(({ startAt }) => startAt < pause.startAt), pause],
    });
  }

  answer({ kind, startAt, endAt, counts }: Answer): void {
    const answer = { kind, startAt, endAt, counts };
    const others = this.recording.answers.filter((given) => !isAnswerTo(given, answer));
    this.change({ answers: [...others, answer] });
  }

  markFault(type: FaultType): void {
    const { faults } = this.recording;
    if (this.isRunning && faults.length < MAX_FAULTS)
      this.change({ faults: [...faults, { type, at: this.now() }] });
  }

  undoFault(): void {
    this.change({ faults: this.recording.faults.slice(0, -1) });
  }

  change(changes: Partial<Recording>): void {
    this.recording = { ...this.recording, ...changes };
  }

  private get reading(): Reading {
    return (this.latestReading ??= this.odometer.reading());
  }

  private get lastUsableAt(): number {
    return Math.max(this.recording.confirmedAt, this.reading.lastUsableAt ?? 0);
  }

  private get listensUntil(): number {
    const { end, simulated } = this.recording;
    if (!end || simulated) return -Infinity;
    if (end.reason === 'stopped') return end.at + RULES.listenAfterStopMs;
    return end.reason === 'interrupted' ? end.at + RULES.endGraceMs : -Infinity;
  }

  private dated(delivery: readonly Fix[]): Fix[] {
    const fixes = this.dater.date(delivery, this.reading);
    const { shiftMs: stampShiftMs, lag: stampLag } = this.dater;
    if (stampShiftMs !== this.recording.stampShiftMs || stampLag !== this.recording.stampLag)
      this.change({ stampShiftMs, stampLag });
    return fixes;
  }

  /** `at` is the fix's time, unless that lies in the future. */
  private take(fix: Fix, at: number): void {
    this.shortenCrash(at);
    const { end, startAt } = this.recording;
    if (end) {
      // Also those from before the end, which Android hands over late.
      const isWanted = end.reason !== 'interrupted' && fix.t <= Math.max(end.at, this.listensUntil);
      if (!isWanted || this.fixCount >= MAX_TRIP_POINTS) return;
      const lastSeen = this.reading.position;
      this.add(fix);
      const found = this.reading.position;
      if (lastSeen && found && hidesArrival(lastSeen, end.at, found)) this.end(end.reason, found.t);
    } else if (at - this.lastUsableAt > MAX_BRIDGED_GAP_MS) {
      this.endByItself('gap', at);
    } else {
      this.add(fix);
      if (this.fixCount >= MAX_TRIP_POINTS || at - startAt >= RULES.maxDurationMs)
        this.end('limit', at);
      else this.endIfDue(at);
    }
  }

  private add(fix: Fix): void {
    this.fixes.push(fix);
    this.odometer.add(fix);
    this.latestReading = null;
  }

  private noticeCrash(): void {
    const now = this.now();
    if (this.addCrashUntil(now) && now - this.stillSince >= RULES.endAfterStillMs)
      this.end('interrupted', now);
  }

  /** Android starts a process for each delivery, so a silence before one may be a mere tunnel. */
  private noticeSilence(fix: Fix): void {
    const t = Math.round(Math.min(fix.t + this.recording.stampShiftMs, this.now()));
    if (mayHideOtherDriver(this.reading, t - this.lastHeardAt, fix)) this.addCrashUntil(t);
  }

  /** Says whether nothing has been heard for long enough. */
  private addCrashUntil(endAt: number): boolean {
    const crash = { doubt: 'crash', startAt: this.lastHeardAt, endAt } as const;
    if (endAt - crash.startAt <= RULES.interruptedAfterMs) return false;
    const earlier = this.recording.breaks.filter(({ startAt }) => startAt < crash.startAt);
    this.change({ breaks: [...earlier, crash] });
    return true;
  }

  /** iOS queues fixes while no code runs. One from before the launch shows that it went on. */
  private shortenCrash(at: number): void {
    const { breaks, end } = this.recording;
    const crash = breaks.at(-1);
    if (crash?.doubt !== 'crash' || at <= crash.startAt) return;
    if (at > Math.min(crash.endAt - RULES.endGraceMs, crash.startAt + MAX_BRIDGED_GAP_MS)) return;
    const rest = crash.endAt - at > RULES.interruptedAfterMs ? [{ ...crash, startAt: at }] : [];
    const wasEndedByIt = end?.reason === 'interrupted' && end.at === crash.endAt;
    this.change({ breaks: [...breaks.slice(0, -1), ...rest], end: wasEndedByIt ? null : end });
  }

  private endIfDue(at: number): void {
    const { endDueSince } = this.recording;
    const isDue = at - this.stillSince >= RULES.endAfterStillMs;
    const since = isDue ? Math.min(endDueSince ?? at, at) : null;
    if (since !== endDueSince) this.change({ endDueSince: since });
    if (since !== null && at - since >= RULES.endGraceMs)
      this.endByItself(at - this.lastUsableAt > MAX_BRIDGED_GAP_MS ? 'gap' : 'standstill', at);
  }

  /** A trip that a crash cut short is left to the learner, who may know of more km. */
  private endByItself(reason: 'gap' | 'standstill', at: number): void {
    const followsCrash = this.isInterrupted && this.recording.breaks.every((b) => b.endAt <= at);
    this.end(followsCrash ? 'interrupted' : reason, at);
  }

  private end(reason: EndReason, at: number): void {
    this.change({ end: { reason, at: Math.max(at, this.recording.startAt) } });
  }
}
