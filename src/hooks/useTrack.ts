import type { Trip } from '@logbook/core/model/trip';
import { skipToken, useQuery } from '@tanstack/react-query';
import { apiFor, RequestError } from '@/services/api';
import { openLogbook } from '@/services/logbook/openLogbook';
import { syncAccount } from '@/services/sync';
import { loadTrack } from '@/services/sync/tracks';
import { useSessionStore } from '@/stores/sessionStore';

async function readOrFetch(accountId: string, trip: Pick<Trip, 'id' | 'pointCount'>) {
  try {
    return await loadTrack(await openLogbook(accountId), apiFor(accountId), trip);
  } catch (error) {
    // The sync brings the deletion, and the screen then says that in place of a failure.
    if (error instanceof RequestError && error.reason?.code === 'deleted')
      await syncAccount(accountId);
    throw error;
  }
}

/**
 * A saved trip's points. A restored trip fetches them when it is first opened, and is in the error
 * state if that fails. They are fewer than `pointCount` while the server lacks some.
 */
export function useTrack(trip: Pick<Trip, 'id' | 'pointCount'>) {
  const accountId = useSessionStore((session) => session.accountId);
  return useQuery({
    // Not under the logbook's key: only a review changes a saved track, and then its length.
    queryKey: ['track', accountId, trip.id, trip.pointCount],
    queryFn: accountId === null ? skipToken : () => readOrFetch(accountId, trip),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    refetchOnReconnect: true,
  });
}
