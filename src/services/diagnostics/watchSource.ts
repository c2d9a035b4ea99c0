import type { JournalEvent } from '@logbook/core/diagnostics/journal';
import type { LocationSource } from '@logbook/core/recording/ports';
import { SECOND } from '@logbook/core/time/units';
import { Platform } from 'react-native';
import { translators } from '@/i18n';
import { isInFront, onAppStateChange } from '../appState';
import { reportError } from '../crashReports';
import type { TrackKey } from '../logbook/tracks';
import { notify, withdraw } from '../notifications';
import { languagePreference } from '../preferences';
import { enterInJournal } from './journal';

const NOTICE_ID = 'openTheApp';
/** Every start is made twice, which is no restart. */
const SAME_START_MS = 10 * SECOND;

/** Only an app in front may start Android's service, and without it few fixes come. */
async function askToOpenTheApp(): Promise<void> {
  const t = translators[await languagePreference.read()];
  const [title, body] = [t('diagnostics.openTheApp.title'), t('diagnostics.openTheApp.body')];
  await notify({ id: NOTICE_ID, title, body });
}

/**
 * The same source, with a journal of what the phone does to it during the running trip.
 * A journal that cannot be written never disturbs the recording.
 */
export function watchSource(source: LocationSource, runningTrip: () => TrackKey | null) {
  let launchedTripId: string | null = null;
  let startedAt: number | null = null;

  async function enter(event: JournalEvent): Promise<boolean> {
    const trip = runningTrip();
    return trip !== null && enterInJournal(trip, event);
  }

  async function noteStart(succeeded: boolean): Promise<void> {
    const tripId = runningTrip()?.tripId ?? null;
    // Stop and "Keep driving" start the source again only to change its notification.
    if (tripId === null) return void (startedAt = null);
    if (tripId !== launchedTripId) {
      [launchedTripId, startedAt] = [tripId, null];
      await enter('launched');
    }
    if (succeeded) {
      const before = startedAt;
      startedAt = Date.now();
      if (before === null) await withdraw(NOTICE_ID);
      else if (startedAt - before > SAME_START_MS) await enter('restarted');
    } else if (startedAt === null && !isInFront()) {
      if ((await enter('refused')) && Platform.OS === 'android') await askToOpenTheApp();
    }
  }

  let wasInFront = isInFront();
  onAppStateChange(() => {
    if (wasInFront !== isInFront()) enter('switched').catch(reportError);
    wasInFront = isInFront();
  });

  return {
    async start(purpose) {
      let succeeded = false;
      try {
        await source.start(purpose);
        succeeded = true;
      } finally {
        await noteStart(succeeded).catch(reportError);
      }
    },
    async stop() {
      await withdraw(NOTICE_ID).catch(reportError);
      await source.stop();
    },
  } satisfies LocationSource;
}
