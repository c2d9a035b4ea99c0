import { MINUTE, SECOND } from '../time/units';

/** Fixes that are less accurate are skipped. It is also the error that any usable fix may have. */
export const MAX_ACCURACY_M = 30;
/** No counted leg is faster. */
export const MAX_SPEED_MS = 60;
/** A longer gap is never counted. */
export const MAX_BRIDGED_GAP_MS = 30 * MINUTE;

/** Anything slower is standstill. */
export const MIN_SPEED_MS = 1;
/** Half of gravity: more than a car brakes or corners with in traffic. */
export const MAX_ACCELERATION_MS2 = 5;
export const CAR_LENGTH_M = 4;
/** Shorter legs add more noise than shape. */
export const MIN_LEG_M = 2 * CAR_LENGTH_M;
/** A standing receiver's position wanders, but not this far unless it owns up to a poor accuracy. */
export const MAX_DRIFT_M = 50;
/** Reflections off buildings displace a position, but not this far. */
export const MAX_REFLECTION_M = 200;
/** False positions do not drive this far along a possible course. */
export const PROVING_DRIVE_M = 500;

/** Receivers solve about once a second; what comes much sooner is interpolated. */
export const MIN_INTERVAL_MS = SECOND / 2;
/** After a longer silence, the 60 m/s limit lets through errors that would show in the total. */
export const MAX_INTERVAL_MS = 3 * SECOND;
/** A cached position is delivered in a short burst; a live one keeps coming. */
export const MAX_CACHED_BURST_MS = 10 * SECOND;
/** A longer silence is reported and drawn as a gap. */
export const VISIBLE_GAP_MS = 30 * SECOND;
