import type { Fix } from '@logbook/core/model/fix';

/** What expo-location and browsers both report. */
interface Position {
  timestamp: number;
  coords: { latitude: number; longitude: number; accuracy?: number | null; speed?: number | null };
}

export const fixFrom = ({ timestamp, coords }: Position): Fix => ({
  t: timestamp,
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy ?? null,
  speedMs: coords.speed ?? null,
});
