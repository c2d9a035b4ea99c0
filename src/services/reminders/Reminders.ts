import type { SystemNotice } from '../notifications';

export interface Reminder extends Omit<SystemNotice, 'id'> {
  /** Names this reminder among those of its deadline. */
  key: string;
  /** Left out for a reminder that is due now. */
  at?: number;
}

export interface RemindedDeadline {
  id: string;
  /**
   * Those whose time has passed are listed too: the system may deliver one late, so it is neither
   * repeated nor cancelled.
   */
  reminders: Reminder[];
}

export interface Reminders {
  /** Makes these the deadline's only waiting reminders. */
  schedule(deadline: RemindedDeadline): Promise<void>;
  /** Removes the deadline's reminders, waiting or shown. */
  cancel(id: string): Promise<void>;
  /** The deadlines that have a reminder waiting or shown, also from an earlier run of the app. */
  deadlineIds(): Promise<string[]>;
  registerDevice(accountId: string): Promise<void>;
}
