import { watchFormerAccounts } from './services/account/formerAccounts';
import { locateRegionOnOpen } from './services/account/locateRegion';
import { whenInFront } from './services/appState';
import { startCrashReports } from './services/crashReports';
import { showNotificationsInFront } from './services/notifications';
import { removeSharedFilesAtSignOut } from './services/protocol/sharedFiles';
import { refreshQueriesOnChange } from './services/queryClient';
import { startRecorder } from './services/recorder';
import { startReminders } from './services/reminders/triggers';
import { advanceStageOnChange } from './services/session';
import { startSync } from './services/sync/triggers';
import { startRouter } from './startRouter';

/** Screens come last and nothing else needs one: the system may start the app for a fix alone. */
export function startApp(): void {
  startCrashReports();
  startRecorder();
  refreshQueriesOnChange(whenInFront);
  advanceStageOnChange();
  startSync();
  watchFormerAccounts();
  locateRegionOnOpen();
  showNotificationsInFront();
  startReminders();
  removeSharedFilesAtSignOut();
  startRouter();
}
