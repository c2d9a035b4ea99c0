import { placeNamed } from '@logbook/core/places/searchPlaces';
import { useSessionStore } from '@/stores/sessionStore';
import { reportError } from '../crashReports';
import { appDatabase } from '../database/appDatabase';
import type { Database } from '../database/Database';
import { Logbook } from '../logbook/Logbook';
import { findRecord } from '../logbook/records';

/** Gives a region that was saved by name alone its coordinates, without which no route is near. */
export async function locateRegion(database: Database, accountId: string): Promise<void> {
  const profile = await findRecord(database, accountId, 'profile', accountId);
  const place = profile?.regionLat === null && placeNamed(profile.regionName);
  if (!place) return;
  // The earliest stamp there is, so that a region chosen since then on another phone still wins.
  const logbook = new Logbook(database, accountId, () => 0);
  await logbook.save(
    'profile',
    { ...profile, regionLat: place.lat, regionLon: place.lon },
    profile,
  );
}

export function locateRegionOnOpen(): void {
  useSessionStore.subscribe(({ accountId, stage }) => {
    if (accountId !== null && stage === 'ready')
      appDatabase()
        .then((database) => locateRegion(database, accountId))
        .catch(reportError);
  });
}
