import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { syncAccount, syncEverything, syncQuery } from '@/services/sync';
import { countUnsynced } from '@/services/sync/outbox';
import { useSessionStore } from '@/stores/sessionStore';
import { useLogbookQuery } from './useLogbook';

export function useSyncState() {
  const { accountId, stage } = useSessionStore();
  const round = useQuery({ ...syncQuery(accountId ?? ''), enabled: false });
  const { data: pending } = useLogbookQuery(['unsynced'], (logbook) =>
    countUnsynced(logbook.database, logbook.accountId),
  );
  return {
    /** Something on this phone has not reached the server. */
    unsynced: (pending?.records ?? 0) > 0,
    unsyncedTrips: pending?.trips ?? 0,
    /** How many records the server turned down. */
    refused: pending?.refused ?? 0,
    /** The account's logbook has not reached this phone yet. Sign-in stays on screen until it has. */
    restoring: stage === 'restoring',
    syncing: round.isFetching,
    /** The latest round failed, so the server may hold something newer. */
    failed: round.data === false,
    /** Resolves to whether the round succeeded. */
    syncNow: async (): Promise<boolean> => accountId !== null && syncEverything(accountId),
  };
}

/** For a screen that must not lack what another phone has added, or must say that it may. */
export function useSyncOnOpen(): void {
  const accountId = useSessionStore((session) => session.accountId);
  useEffect(() => {
    if (accountId !== null) void syncAccount(accountId);
  }, [accountId]);
}
