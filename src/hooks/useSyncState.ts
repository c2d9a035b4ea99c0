import { useEffect } from 'react';
import { countUnsynced } from '@/services/logbook/records';
import { syncAccount, syncEverything } from '@/services/sync';
import { useRounds } from '@/services/sync/rounds';
import { useSessionStore } from '@/stores/sessionStore';
import { useLogbookQuery } from './useLogbook';

export function useSyncState() {
  const { accountId, stage } = useSessionStore();
  const round = useRounds((rounds) => rounds[accountId ?? '']);
  const { data: pending } = useLogbookQuery(['unsynced'], (logbook) =>
    countUnsynced(logbook.database, logbook.accountId),
  );
  return {
    /** Until then, the counts below are 0. */
    isCounted: pending !== undefined,
    /** Something on this phone has not reached the server. */
    unsynced: (pending?.records ?? 0) > 0,
    unsyncedTrips: pending?.trips ?? 0,
    /** How many records the server turned down. */
    refused: pending?.refused ?? 0,
    /**
     * The account's logbook has not reached this phone yet. Sign-in stays on screen until it has.
     */
    restoring: stage === 'restoring',
    syncing: round?.syncing ?? false,
    /** The latest round failed, so the server may hold something newer. */
    failed: round?.failed ?? false,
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
