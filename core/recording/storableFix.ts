import { packedFixSchema, packFix, type Fix } from '../model/fix';

const rounded = (value: number, decimals: number) =>
  Math.round(value * 10 ** decimals) / 10 ** decimals;
const measured = (value: number | null) =>
  value !== null && Number.isFinite(value) ? rounded(value, 3) : null;

/**
 * A fix exactly as it will read back from storage, to the centimetre, so that the live and the
 * recovered distance agree. Null for what is no position at all, which the server would refuse
 * together with the whole trip.
 */
export function storableFix(fix: Fix): Fix | null {
  const storable = {
    t: Math.round(fix.t),
    lat: rounded(fix.lat, 7),
    lon: rounded(fix.lon, 7),
    accuracyM: measured(fix.accuracyM),
    speedMs: measured(fix.speedMs),
  };
  return packedFixSchema.safeParse(packFix(storable)).success ? storable : null;
}
