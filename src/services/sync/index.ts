import { queryOptions } from '@tanstack/react-query';
import { apiFor, RequestError } from '../api';
import { reportError } from '../crashReports';
import { appDatabase } from '../database/appDatabase';
import { openLogbook } from '../logbook/openLogbook';
import { queryClient } from '../queryClient';
import { offerRefusedAgain } from './outbox';
import { SYNC_KEY } from './rounds';
import { syncLogbook } from './syncLogbook';

/** A round of sync as a query, which keeps rounds from overlapping and lets screens watch. Its data is whether it succeeded. */
export const syncQuery = (accountId: string) =>
  queryOptions({
    queryKey: [SYNC_KEY, accountId],
    queryFn: async () => {
      try {
        await syncLogbook(await openLogbook(accountId), apiFor(accountId));
        return true;
      } catch (error) {
        if (!(error instanceof RequestError)) reportError(error);
        return false;
      }
    },
    // With 0, the last round would count as fresh for as long as the clock has been set back.
    staleTime: -Infinity,
    gcTime: Infinity,
  });

/** Resolves when the round that is under way, if any, has ended. */
export async function syncAtRest(accountId: string): Promise<void> {
  const query = syncQuery(accountId);
  if (queryClient.isFetching(query) > 0) await queryClient.prefetchQuery(query);
}

/** Resolves to whether a round that began after this call succeeded. It never rejects, and needs no screen. */
export async function syncAccount(accountId: string): Promise<boolean> {
  // A round under way may have read the outbox already. All who wait for it share the next one.
  await syncAtRest(accountId);
  return queryClient.fetchQuery(syncQuery(accountId)).catch(() => false);
}

/** Also offers what the server refused, in case the cause was on its side. */
export async function syncEverything(accountId: string): Promise<boolean> {
  await appDatabase()
    .then((database) => offerRefusedAgain(database, accountId))
    .catch(reportError);
  return syncAccount(accountId);
}
