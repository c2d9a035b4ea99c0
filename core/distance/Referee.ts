import type { Fix } from '../model/fix';
import { SECOND } from '../time/units';
import { metresBetween } from './haversine';
import {
  MAX_ACCURACY_M,
  MAX_BRIDGED_GAP_MS,
  MAX_CACHED_BURST_MS,
  MAX_INTERVAL_MS,
  MAX_REFLECTION_M,
  MAX_SPEED_MS,
  MIN_INTERVAL_MS,
  MIN_SPEED_MS,
  PROVING_DRIVE_M,
} from './limits';
import { canReach, measuredSpeed } from './motion';
import { Path, type Observer } from './Path';

/** A rival is believed once it has driven further than `metres` by itself, or holds this many fixes. */
interface Proof {
  metres: number;
  fixes: number;
}

/** The fixes since the start, a gap or a jump. */
interface Run<T> {
  path: Path<T>;
  /** The trip before this run, to go back to if the run proves false. A start has none. */
  base: Path<T> | null;
  metresAtFirstFix: number;
  fixesBefore: number;
  proof: Proof;
}

const AT_ONCE: Proof = { metres: 0, fixes: 1 };
const SECOND_FIX: Proof = { metres: 0, fixes: 2 };
const DRIVING_ON: Proof = { metres: 0, fixes: Infinity };

/** A source is slow, and has not paused, if its next interval is at least this share of the one before. */
const SAME_RHYTHM = 1 / 3;

const runOf = <T>(path: Path<T>, base: Path<T> | null, proof: Proof): Run<T> => ({
  path,
  base,
  metresAtFirstFix: path.metres,
  fixesBefore: path.fixes - 1,
  proof,
});
const copyOf = <T>(run: Run<T> | null) =>
  run && { ...run, path: run.path.copy(), base: run.base?.copy() ?? null };
const metresIn = <T>(run: Run<T>) => Math.max(0, run.path.metres - run.metresAtFirstFix);
const fixesIn = <T>(run: Run<T>) => run.path.fixes - run.fixesBefore;

function outdoing<T>(run: Run<T>): Proof {
  const metres = metresIn(run);
  return { metres, fixes: metres > 0 ? Infinity : fixesIn(run) + 1 };
}

/**
 * Decides which fixes are the car's. It takes usable fixes in order of time. One that does not plainly continue the
 * trusted run begins a rival run, which either proves itself and takes over, or is forgotten.
 */
export class Referee<T> {
  /** The fixes that came too soon to be looked at. */
  thinned = 0;
  /** The trusted path if it holds the latest fix. A fix that it follows need not be added. */
  uncontested: Path<T> | null = null;
  /** What a start at the present fix would give up. */
  private fixesSoFar = 0;
  private trusted: Run<T> | null = null;
  private rival: Run<T> | null = null;
  /** While there is a rival: the fixes that went to rivals since the trusted run's latest. */
  private strays = 0;

  constructor(private readonly observer: Observer<T> | undefined) {}

  get path(): Path<T> | undefined {
    return this.trusted?.path;
  }

  /** A rival's fixes show a working receiver as soon as two of them agree. */
  get lastUsableAt(): number | null {
    const run = this.rival && fixesIn(this.rival) > 1 ? this.rival : this.trusted;
    return run ? run.path.last.t : null;
  }

  copy(): Referee<T> {
    return Object.assign(new Referee(this.observer), this, {
      trusted: copyOf(this.trusted),
      rival: copyOf(this.rival),
      uncontested: null,
    });
  }

  /** `position` is the number of fixes before this one. */
  add(fix: Fix, position: number): void {
    const { trusted, rival } = this;
    this.fixesSoFar = position - this.thinned;
    if (trusted === null) this.trusted = this.startAt(fix, AT_ONCE);
    else if (fix.t - (rival ?? trusted).path.last.t < MIN_INTERVAL_MS) this.thinned++;
    else if (rival) this.decideBetween(trusted, rival, fix);
    else if (!trusted.path.follow(fix, false)) this.challenge(trusted, fix);
    this.uncontested = this.trusted?.path.last === fix ? this.trusted.path : null;
  }

  private startAt(fix: Fix, proof: Proof): Run<T> {
    return runOf(new Path(fix, this.fixesSoFar, this.observer), null, proof);
  }

  private contend(rival: Run<T>): void {
    const proven = metresIn(rival) > rival.proof.metres || fixesIn(rival) >= rival.proof.fixes;
    this.strays = this.rival ? this.strays + 1 : 1;
    this.rival = proven ? null : rival;
    if (proven) this.trusted = rival;
  }

  private decideBetween(trusted: Run<T>, rival: Run<T>, fix: Fix): void {
    const { last } = trusted.path;
    // Nearness says nothing after a silence, and a rival that has yet to drive off its jump gets no benefit of the doubt.
    const isLapsed = rival.proof.metres > 0 && fix.t - rival.path.last.t > MAX_INTERVAL_MS;
    const returns =
      canReach(last, fix) &&
      (isLapsed || metresBetween(last, fix) <= metresBetween(rival.path.last, fix));
    const contender = this.keepingSlowStart(trusted, rival, fix);
    if (!returns && contender.path.follow(fix, true)) this.contend(contender);
    else if (trusted.path.follow(fix, false)) this.rival = null;
    else this.challenge(trusted, fix);
  }

  /** A start followed by a silence is taken for a cached position, until the next interval shows that the source is just slow. */
  private keepingSlowStart({ path }: Run<T>, rival: Run<T>, next: Fix): Run<T> {
    const { last: first } = rival.path;
    const silence = first.t - path.last.t;
    const isSlow =
      rival.base === null &&
      fixesIn(rival) === 1 &&
      next.t - first.t >= silence * SAME_RHYTHM &&
      canReach(path.last, first);
    return isSlow ? runOf(path.bridgedTo(first, silence), path, DRIVING_ON) : rival;
  }

  private challenge(trusted: Run<T>, fix: Fix): void {
    const { path } = trusted;
    const ms = fix.t - path.last.t;
    const step = metresBetween(path.last, fix);
    const hasMoved = path.metres > 0;
    const isBurst = path.last.t - path.start.t < MAX_CACHED_BURST_MS;
    if (ms > MAX_BRIDGED_GAP_MS) {
      // A second fix rules out a wrong timestamp.
      this.contend(
        hasMoved && !isBurst
          ? runOf(path.brokenAt(fix), path, SECOND_FIX)
          : this.startAt(fix, SECOND_FIX),
      );
    } else if (canReach(path.last, fix)) {
      this.contend(
        isBurst && !hasMoved
          ? this.startAt(fix, outdoing(trusted))
          : this.afterGap(path, fix, step),
      );
    } else {
      // A little over the limit is noise in position or time, and the next fix will fit again.
      const isNoise = step <= (MAX_SPEED_MS * ms) / SECOND + MAX_ACCURACY_M;
      if (!isNoise) this.contend(this.afterJump(trusted, fix, step));
    }
  }

  /** A fix that the car can have reached, though not plainly. */
  private afterGap(path: Path<T>, fix: Fix, step: number): Run<T> {
    const ms = fix.t - path.last.t;
    const pace = (step * SECOND) / ms;
    // A phone that loses the satellites locates itself by Wi-Fi, at times far off, and then reports no speed.
    const lostSpeed = measuredSpeed(path.last) > 0 && measuredSpeed(fix) === 0;
    const isDriving =
      (path.isUnderWay && !lostSpeed) || measuredSpeed(fix) >= Math.max(MIN_SPEED_MS, pace / 2);
    const isAmongStrays = this.rival !== null && this.strays > 1;
    const expected = pace >= MIN_SPEED_MS && isDriving && !isAmongStrays;
    return runOf(
      path.bridgedTo(fix, ms),
      path,
      expected ? AT_ONCE : step > MAX_REFLECTION_M ? SECOND_FIX : DRIVING_ON,
    );
  }

  /** A fix that the car cannot have reached: either it is false, or the latest trusted ones were. */
  private afterJump(trusted: Run<T>, fix: Fix, jump: number): Run<T> {
    const { path, base } = trusted;
    const proof = { metres: Math.min(jump, PROVING_DRIVE_M), fixes: Infinity };
    // In a tunnel, some receivers keep repeating the position at its entrance.
    const mayHaveFrozen = canReach(path.anchor, fix);
    const isUnproven =
      metresIn(trusted) === 0 || (metresIn(trusted) < proof.metres && !mayHaveFrozen);

    if (base === null) {
      if (isUnproven) return this.startAt(fix, outdoing(trusted));
    } else if (canReach(base.last, fix)) {
      const instead = base.bridgedTo(fix, fix.t - base.last.t);
      if (isUnproven) return runOf(instead, base, outdoing(trusted));
      // The run began with a jump too, and has only kept abreast of the straight way from there: it was shifted.
      const wasShifted =
        trusted.metresAtFirstFix === base.metres &&
        Math.abs(instead.metres - path.metres) < MAX_REFLECTION_M;
      if (wasShifted) return runOf(instead, base, DRIVING_ON);
    }
    return runOf(
      mayHaveFrozen ? path.bridgedTo(fix, fix.t - path.anchor.t) : path.brokenAt(fix),
      path,
      proof,
    );
  }
}
