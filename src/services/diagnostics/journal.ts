import {
  isNews,
  journalSchema,
  type Journal,
  type JournalEvent,
} from '@logbook/core/diagnostics/journal';
import { isInFront } from '../appState';
import { appDatabase } from '../database/appDatabase';
import { localValue } from '../database/localValues';
import { readAccess } from '../location/access';
import { tripExistsSql } from '../logbook/records';
import type { TrackKey } from '../logbook/tracks';
import { isBatterySaverOn } from './batterySaver';

const PREFIX = 'journal/';
const TRIP_ID = `substr(journal.name, ${PREFIX.length + 1})`;
const journalOf = (tripId: string) => localValue(PREFIX + tripId, journalSchema);

/** A journal stays on the phone that kept it. */
export async function readJournal({ accountId, tripId }: TrackKey): Promise<Journal> {
  return (await journalOf(tripId).read(await appDatabase(), accountId)) ?? [];
}

/** Resolves to whether the event was news. */
export async function enterInJournal(trip: TrackKey, event: JournalEvent): Promise<boolean> {
  const [at, inFront] = [Date.now(), isInFront()];
  const [access, batterySaver] = await Promise.all([readAccess(), isBatterySaverOn()]);
  const stored = journalOf(trip.tripId);
  return (await appDatabase()).transaction(async (sql) => {
    const journal = (await stored.read(sql, trip.accountId)) ?? [];
    if (!isNews(journal, event, inFront)) return false;
    const entry = { at, event, inFront, access, batterySaver };
    await stored.write(
      sql,
      trip.accountId,
      [...journal, entry].sort((a, b) => a.at - b.at),
    );
    return true;
  });
}

/** Removes the journals of trips that were discarded or deleted. */
export async function tidyJournals(): Promise<void> {
  const database = await appDatabase();
  await database.run(
    `DELETE FROM local_values AS journal WHERE name GLOB '${PREFIX}*'
     AND NOT EXISTS (SELECT 1 FROM recordings WHERE state ->> 'tripId' = ${TRIP_ID})
     AND NOT ${tripExistsSql('journal.account_id', TRIP_ID)}`,
  );
}
