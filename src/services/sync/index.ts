import { apiFor, RequestError } from '../api';
import { reportError } from '../crashReports';
import { appDatabase } from '../database/appDatabase';
import { openLogbook } from '../logbook/openLogbook';
import { offerRefusedAgain } from '../logbook/records';
import { queueRound } from './rounds';
import { syncLogbook } from './syncLogbook';

export { syncAtRest } from './rounds';

async function round(accountId: string): Promise<boolean> {
  try {
    await syncLogbook(await openLogbook(accountId), apiFor(accountId));
    return true;
  } catch (error) {
    if (!(error instanceof RequestError)) reportError(error);
    return false;
  }
}

/**
 * Resolves to whether a round that began after this call succeeded. It never rejects, and needs no
 * screen.
 */
export const syncAccount = (accountId: string): Promise<boolean> => queueRound(accountId, round);

/** Also offers what the server refused, in case the cause was on its side. */
export async function syncEverything(accountId: string): Promise<boolean> {
  await appDatabase()
    .then((database) => offerRefusedAgain(database, accountId))
    .catch(reportError);
  return syncAccount(accountId);
}
