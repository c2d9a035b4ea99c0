import { openDatabaseAsync } from 'expo-sqlite';
import { claimDatabase } from './claimDatabase';
import type { Database } from './Database';
import { prepareDatabase } from './migrations';

export class OpenElsewhereError extends Error {}

async function open(): Promise<Database> {
  if (!(await claimDatabase())) throw new OpenElsewhereError('The logbook is open in another tab');
  return prepareDatabase(await openDatabaseAsync('logbook.db'));
}

let opening: Promise<Database> | undefined;

/**
 * The phone's one database, shared by the screens and the background task. A failed opening is
 * tried again.
 */
export function appDatabase(): Promise<Database> {
  opening ??= open().catch((error: unknown) => {
    opening = undefined;
    throw error;
  });
  return opening;
}
