import type { Track } from '../distance/Track';
import type { Coordinate } from '../model/fields';
import { FAULT_TYPES, type Fault, type FaultType } from '../model/trip';

/** Every type in its fixed order, also those that did not occur. */
export const countFaults = (faults: readonly Fault[]): { type: FaultType; count: number }[] =>
  FAULT_TYPES.map((type) => ({
    type,
    count: faults.filter((fault) => fault.type === type).length,
  }));

/** Where the car was last seen when each fault was marked. Empty for a trip without positions. */
export const faultPlaces = (faults: readonly Fault[], track: Track): Coordinate[] =>
  faults.flatMap(({ at }) => track.pointAt(at)?.fix ?? []);
