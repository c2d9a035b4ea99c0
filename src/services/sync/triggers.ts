import { MINUTE, SECOND } from '@logbook/core/time/units';
import { AppState } from 'react-native';
import { useSessionStore } from '@/stores/sessionStore';
import { onLogbookChange } from '../logbook/changes';
import { syncAccount, syncEverything } from '.';
import { onReconnection } from './reconnection';
import { useRounds } from './rounds';

const FIRST_RETRY_MS = 2 * SECOND;
const LONGEST_RETRY_MS = 5 * MINUTE;

let failures = 0;
let retry: ReturnType<typeof setTimeout> | undefined;

function syncSignedIn(): void {
  const { accountId } = useSessionStore.getState();
  if (accountId !== null) void syncAccount(accountId);
}

/** For news that a waiting retry need not wait any longer. */
function syncAfresh(): void {
  failures = 0;
  syncSignedIn();
}

function afterRound(failed: boolean): void {
  clearTimeout(retry);
  if (!failed) {
    failures = 0;
    return;
  }
  // The jitter keeps all phones from returning at once to a server that was down.
  const delay =
    Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS) * (0.75 + Math.random() / 4);
  retry = setTimeout(syncSignedIn, delay);
}

/** Syncs after an edit, a sign-in, a reconnection, a failed round and on coming to the front. */
export function startSync(): void {
  useRounds.subscribe((rounds, before) => {
    for (const [accountId, round] of Object.entries(rounds))
      if (before[accountId]?.syncing && round?.syncing === false) afterRound(round.failed);
  });

  onLogbookChange(({ accountId, origin }) => {
    if (origin === 'phone') void syncAccount(accountId);
  });

  useSessionStore.subscribe(({ accountId }, before) => {
    if (accountId !== null && accountId !== before.accountId) void syncEverything(accountId);
  });

  onReconnection(syncAfresh);

  AppState.addEventListener('change', (state) => {
    if (state === 'active') syncAfresh();
  });
}
