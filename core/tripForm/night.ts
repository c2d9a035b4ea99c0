import { getPosition } from 'suncalc';
import type { Coordinate } from '../model/fields';
import type { Trip } from '../model/trip';
import { MINUTE } from '../time/units';

/** The end of civil twilight, in degrees above the horizon. */
const DARK_BELOW = -6;
/** A drive is a night drive if half of it, or this long, was in the dark. */
const ENOUGH_DARK_MS = 15 * MINUTE;
const SAMPLES = 100;
/** Dusk anywhere in the country is within about 20 minutes of dusk here. */
const MID_AUSTRIA: Coordinate = { lat: 47.6, lon: 13.4 };

export function isNightDrive(
  { startAt, endAt }: Pick<Trip, 'startAt' | 'endAt'>,
  place: Coordinate | null | undefined,
): boolean {
  const { lat, lon } = place ?? MID_AUSTRIA;
  const stepMs = (endAt - startAt) / SAMPLES;
  const dark = Array.from({ length: SAMPLES }, (_, step) => startAt + (step + 0.5) * stepMs).filter(
    (at) => getPosition(new Date(at), lat, lon).altitude < DARK_BELOW,
  ).length;
  return dark >= SAMPLES / 2 || dark * stepMs >= ENOUGH_DARK_MS;
}
