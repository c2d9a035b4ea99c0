import { MINUTE, SECOND } from '@logbook/core/time/units';
import { AppState } from 'react-native';
import { useSessionStore } from '@/stores/sessionStore';
import { onLogbookChange } from '../logbook/changes';
import { syncAccount, syncEverything } from '.';
import { onReconnection } from './reconnection';

const FIRST_RETRY_MS = 2 * SECOND;
const LONGEST_RETRY_MS = 5 * MINUTE;

let failures = 0;
let retry: ReturnType<typeof setTimeout> | undefined;

function syncSignedIn(): void {
  const { accountId } = useSessionStore.getState();
  if (accountId !== null) void syncAccount(accountId).then(afterRound);
}

/** For news that a waiting retry need not wait any longer. */
function syncAfresh(): void {
  failures = 0;
  syncSignedIn();
}

function afterRound(succeeded: boolean): void {
  clearTimeout(retry);
  if (succeeded) {
    failures = 0;
    return;
  }
  // The jitter keeps all phones from returning at once to a server that was down.
  const delay =
    Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS) * (0.75 + Math.random() / 4);
  retry = setTimeout(syncSignedIn, delay);
}

/** Syncs after an edit, a sign-in, a reconnection and on coming to the front. */
export function startSync(): void {
  onLogbookChange(({ accountId, origin }) => {
    if (origin === 'phone') void syncAccount(accountId).then(afterRound);
  });

  useSessionStore.subscribe(({ accountId }, before) => {
    if (accountId !== null && accountId !== before.accountId)
      void syncEverything(accountId).then(afterRound);
  });

  onReconnection(syncAfresh);

  AppState.addEventListener('change', (state) => {
    if (state === 'active') syncAfresh();
  });
}
