// First: it installs the loader through which the browser build fetches Sentry.
import 'expo';
import './src/services/crashReports';
// Before the router: the system may start the app for the location task alone, with no screen.
import './src/services/recorder';
import './src/services/sync/triggers';
import './src/services/reminders/triggers';
import './src/services/protocol/protocolFile';
import './src/startRouter';
