import { AppState } from 'react-native';
import { useSessionStore } from '@/stores/sessionStore';
import { RequestError } from '../api';
import { reportError } from '../crashReports';
import { onLogbookChange } from '../logbook/changes';
import { openLogbook } from '../logbook/openLogbook';
import { mayNotify } from '../notifications';
import { restoreSession } from '../session';
import { localReminders } from './localReminders';
import { ReminderService } from './ReminderService';

const signedInAccount = () => useSessionStore.getState().accountId;

const service = new ReminderService({
  reminders: localReminders,
  mayNotify,
  signedInAccount,
  openLogbook,
  onError: reportError,
});

/** Without a connection it is tried again when the app next comes to the front. */
function registerDevice(): void {
  const { accountId, stage } = useSessionStore.getState();
  if (accountId === null || stage !== 'ready') return;
  localReminders
    .registerDevice(accountId)
    .catch((error: unknown) => error instanceof RequestError || reportError(error));
}

/** Follows the logbook with or without a screen, so a trip that saves itself counts too. */
export function startReminders(): void {
  onLogbookChange(({ origin }) => {
    if (signedInAccount() !== null) return void service.refresh(origin);
    // No screen has resumed the session in that case. Doing so calls the listener below.
    if (origin === 'phone') restoreSession().catch(reportError);
  });

  useSessionStore.subscribe(({ accountId }, before) => {
    // A session begins by catching up on what this phone saved while nobody was looking.
    void service.refresh(accountId === before.accountId ? 'server' : 'phone');
    registerDevice();
  });

  // The permission or the time zone may have changed in the meantime.
  AppState.addEventListener('change', (state) => {
    if (state !== 'active' || signedInAccount() === null) return;
    void service.refresh('server');
    registerDevice();
  });
}
