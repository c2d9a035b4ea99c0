import { totalKm } from '@logbook/core/distance/total';
import { isCarryOver } from '@logbook/core/model/trip';
import { deviceWallTime } from '@logbook/core/time/wallTime';
import { z } from 'zod';
import { localValue } from '../database/localValues';
import { readDeadlineSources } from '../deadlines/readDeadlineSources';
import type { Logbook } from '../logbook/Logbook';
import { SharedRun } from '../SharedRun';
import { planReminders } from './plan';
import type { RemindedDeadline, Reminders } from './Reminders';

/**
 * The logbook as it was last looked at. It is stored, so that what changed while the app was closed
 * is still noticed.
 */
const lastSeen = localValue(
  'remindersLastSeen',
  z.object({ totalKm: z.number(), paperKm: z.number().default(0) }),
);

export interface ReminderParts {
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
   * What the `server` brought, as in a restore, fires no km reminder: the phone that made it did
   * that.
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
    const [sources, before] = await Promise.all([
      readDeadlineSources(logbook),
      lastSeen.read(logbook.database, accountId),
    ]);
    if (!sources) return this.apply([]);
    const { profile, trips } = sources;
    const seen = { totalKm: totalKm(trips), paperKm: totalKm(trips.filter(isCarryOver)) };
    // An edit that was announced during the reading is already part of it.
    const since = before && (changedBefore || this.changedOnPhone) ? before : seen;
    // Km on paper were driven long ago, so entering them passes no mark.
    const earlierKm = totalKm(trips.filter(isCarryOver), since.totalKm - since.paperKm);

    const today = deviceWallTime(Date.now()).date;
    const wanted = profile.notificationsOn && (await mayNotify());
    await this.apply(
      wanted ? planReminders({ ...sources, today }, earlierKm, profile.language) : [],
    );

    // Last, so that a km reminder that failed is tried again. Nothing is written for an account
    // that may just have been erased.
    const moved = before?.totalKm !== seen.totalKm || before.paperKm !== seen.paperKm;
    if (moved && signedInAccount() === accountId)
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
