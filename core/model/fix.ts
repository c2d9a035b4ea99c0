import { z } from 'zod';
import { coordinateSchema, instantSchema, type Coordinate } from './fields';

/** One GPS reading, which the API calls a point. `null` means that the phone did not say. */
export interface Fix extends Coordinate {
  t: number;
  accuracyM: number | null;
  speedMs: number | null;
}

export const MAX_CHUNK_POINTS = 2000;
export const MAX_TRIP_POINTS = 200_000;

const { lat, lon } = coordinateSchema.shape;
const measurement = z.number().nullable();

/** A fix as it is stored and sent: `[t, lat, lon, accuracyM, speedMs]`. */
export const packedFixSchema = z.tuple([instantSchema, lat, lon, measurement, measurement]);
export type PackedFix = z.infer<typeof packedFixSchema>;

export const chunkSchema = z.array(packedFixSchema).min(1).max(MAX_CHUNK_POINTS);

export const packFix = (fix: Fix): PackedFix => [
  fix.t,
  fix.lat,
  fix.lon,
  fix.accuracyM,
  fix.speedMs,
];

export const unpackFix = ([t, lat, lon, accuracyM, speedMs]: PackedFix): Fix => ({
  t,
  lat,
  lon,
  accuracyM,
  speedMs,
});

/** A saved trip fills every chunk but its last, so its point count gives the number of chunks. */
export const chunkCount = (pointCount: number): number => Math.ceil(pointCount / MAX_CHUNK_POINTS);
