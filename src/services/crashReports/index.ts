import type * as Sentry from '@sentry/react-native';
import { scrubReport } from './scrub';

async function startSentry(dsn: string): Promise<typeof Sentry> {
  const sentry = await import('@sentry/react-native');
  sentry.init({
    dsn,
    beforeSend: scrubReport,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    // What the native SDKs report by themselves would not pass through `beforeSend`. They only
    // queue and send.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
  return sentry;
}

let reporter: Promise<typeof Sentry | null> | undefined;

/** Without a DSN the SDK is not even loaded. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (dsn) reporter = startSentry(dsn).catch(() => null);
}

/**
 * For an error that was caught but points to a bug in the app. Uncaught ones are reported by
 * themselves.
 */
export function reportError(error: unknown): void {
  void reporter?.then((sentry) => sentry?.captureException(error));
}
