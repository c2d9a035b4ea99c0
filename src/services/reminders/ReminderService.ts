import { sameValue } from '@logbook/core/api/merge';
import { deriveDeadlines } from '@logbook/core/deadlines/derive';
import { pastTheirMark } from '@logbook/core/deadlines/reminders';
import { totalKm } from '@logbook/core/distance/total';
import { isCarryOver } from '@logbook/core/model/trip';
import { deviceWallTime } from '@logbook/core/time/wallTime';
import { z } from 'zod';
import { localValue } from '../database/localValues';
import { readDeadlineSources } from '../deadlines/readDeadlineSources';
import type { Logbook } from '../logbook/Logbook';
import { countUnsynced } from '../logbook/records';
import { SharedRun } from '../SharedRun';
import { planReminders } from './plan';
import type { RemindedDeadline, Reminders } from './Reminders';

/**
 * The logbook as it was last looked at. It is stored, so that what changed while the app was closed
 * is still noticed.
 */
const lastSeen = localValue(
  'remindersLastSeen',
  z.object({ drivenKm: z.number(), passed: z.array(z.string()) }),
);

interface ReminderParts {
  reminders: Reminders;
  mayNotify: () => Promise<boolean>;
  signedInAccount: () => string | null;
  openLogbook: (accountId: string) => Promise<Logbook>;
  onError: (error: unknown) => void;
}

/** Keeps the reminders in step with the signed-in account's logbook. */
export class ReminderService {
  private readonly runs = new SharedRun(async () => {
    const { changedOnPhone } = this;
    this.changedOnPhone = false;
    await this.run(changedOnPhone).catch((error: unknown) => {
      this.changedOnPhone ||= changedOnPhone;
      this.parts.onError(error);
    });
  });
  private changedOnPhone = false;
  /** What was last handed to the system, so that an edit which moves no reminder makes no calls. */
  private scheduled: string | undefined;

  constructor(private readonly parts: ReminderParts) {}

  /**
   * Runs one at a time, and calls that come during a run share the next. It never rejects.
   * What the `server` brought, as in a restore, fires no km reminder by itself: the phone that made
   * it did that.
   */
  refresh(origin: 'phone' | 'server'): Promise<void> {
    this.changedOnPhone ||= origin === 'phone';
    return this.runs.run();
  }

  private async run(changedBefore: boolean): Promise<void> {
    const { signedInAccount, openLogbook, mayNotify } = this.parts;
    const accountId = signedInAccount();
    if (accountId === null) return this.apply([]);

    const logbook = await openLogbook(accountId);
    const [unsynced, sources, before] = await Promise.all([
      countUnsynced(logbook.database, accountId),
      readDeadlineSources(logbook),
      lastSeen.read(logbook.database, accountId),
    ]);
    if (!sources) return this.apply([]);
    const { profile, trips } = sources;
    const today = deviceWallTime(Date.now()).date;
    const deadlines = deriveDeadlines({ ...sources, today });
    // Km on paper were driven long ago, so entering them passes no mark.
    const drivenKm = totalKm(trips.filter((trip) => !isCarryOver(trip)));
    const seen = { drivenKm, passed: pastTheirMark(deadlines) };

    // An edit that was announced during the reading is already part of it.
    const isOwnChange = changedBefore || this.changedOnPhone;
    const justPassed =
      isOwnChange && before && drivenKm > before.drivenKm
        ? seen.passed.filter((id) => !before.passed.includes(id))
        : [];
    // No other phone knows of these trips, so none will see a mark that they pass with its own.
    if (isOwnChange && unsynced.trips > 0) this.changedOnPhone = true;

    const wanted = profile.notificationsOn && (await mayNotify());
    await this.apply(wanted ? planReminders(deadlines, justPassed, today, profile.language) : []);

    // Last, so that a km reminder that failed is tried again. Nothing is written for an account
    // that may just have been erased.
    if (!sameValue(before, seen) && signedInAccount() === accountId)
      await lastSeen.write(logbook.database, accountId, seen);
  }

  private async apply(plan: RemindedDeadline[]): Promise<void> {
    const { reminders } = this.parts;
    const fingerprint = JSON.stringify(plan);
    if (fingerprint === this.scheduled) return;
    this.scheduled = undefined;
    for (const id of await reminders.deadlineIds()) {
      if (!plan.some((deadline) => deadline.id === id)) await reminders.cancel(id);
    }
    for (const deadline of plan) await reminders.schedule(deadline);
    this.scheduled = fingerprint;
  }
}
