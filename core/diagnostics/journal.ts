import { z } from 'zod';

/**
 * `launched`: a run of the app took the trip up, the first at Start. `restarted`: it asked for
 * fixes anew. `refused`: the system would not start them. `switched`: the app left the front or
 * came back.
 */
const JOURNAL_EVENTS = ['launched', 'restarted', 'refused', 'switched'] as const;
export type JournalEvent = (typeof JOURNAL_EVENTS)[number];

/** How far the phone lets the app follow a drive. The last two are enough to record. */
export const LOCATION_ACCESS = [
  'unasked',
  'refused',
  'servicesOff',
  'approximate',
  'foregroundOnly',
  'full',
] as const;

/** What the phone did to the app during one trip. It holds no position. */
export const journalSchema = z.array(
  z.object({
    at: z.number(),
    event: z.enum(JOURNAL_EVENTS),
    inFront: z.boolean(),
    access: z.enum(LOCATION_ACCESS),
    batterySaver: z.boolean(),
  }),
);
export type Journal = z.infer<typeof journalSchema>;

const MAX_ENTRIES = 500;

/**
 * An event is entered once between two unlocks. Android may launch the app for every delivery,
 * and an entry for each would double the disk syncs.
 */
export function isNews(journal: Journal, event: JournalEvent, inFront: boolean): boolean {
  if (journal.length >= MAX_ENTRIES) return false;
  if (inFront) return true;
  const locked = journal.slice(journal.findLastIndex((entry) => entry.inFront) + 1);
  return !locked.some((entry) => entry.event === event);
}
