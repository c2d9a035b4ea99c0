import type { Fix } from '@logbook/core/model/fix';
import type { LocationSource } from '@logbook/core/recording/ports';
import { palettes } from '@logbook/core/theme/tokens';
import { SECOND } from '@logbook/core/time/units';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { translators } from '@/i18n';
import { reportError } from '../crashReports';
import { languagePreference } from '../preferences';
import { fixFrom } from './fixFrom';

/** The system remembers the task by this name across updates of the app. */
const TASK = 'record-trip';

/**
 * Defines the background task. Call this while the bundle loads:
 * the system may start the app for a delivery alone, and unregisters a task that it does not find
 * then.
 */
export function listenForFixes(deliver: (fixes: Fix[]) => Promise<void>): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
    // An error comes without locations and needs no answer: the screens explain a silence, and the
    // recorder restarts after one. A rejection would be logged by the task manager; the recorder
    // keeps these fixes for its next turn.
    if (data?.locations) await deliver(data.locations.map(fixFrom)).catch(reportError);
  });
}

export const gpsSource: LocationSource = {
  async start(purpose) {
    const t = translators[await languagePreference.read()];
    await Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      // Android's default is a fix per 100 m, so a parked car would look like a dead receiver.
      distanceInterval: 0,
      // In the background, fixes come in batches. Each delivery is a disk sync, and on Android one
      // of a limited number of jobs. A batch waits in memory, so it must stay short.
      deferredUpdatesInterval: 5 * SECOND,
      activityType: Location.ActivityType.AutomotiveNavigation,
      // iOS pauses unless told not to, whatever the documentation says, and does not resume by
      // itself.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: t(`liveTrip.notifications.${purpose}Title`),
        notificationBody: t(`liveTrip.notifications.${purpose}Body`),
        notificationColor: palettes.light.brand,
        killServiceOnDestroy: false,
      },
    });
  },
  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK))
      await Location.stopLocationUpdatesAsync(TASK);
  },
};
