import type { Coordinate } from '../model/fields';
import type { Fix } from '../model/fix';
import { FAULT_TYPES, type Fault, type FaultType } from '../model/trip';
import { trustedPath } from './trustedPath';

/** Every type in its fixed order, also those that did not occur. */
export const countFaults = (faults: readonly Fault[]): { type: FaultType; count: number }[] =>
  FAULT_TYPES.map((type) => ({
    type,
    count: faults.filter((fault) => fault.type === type).length,
  }));

/** Where the car was last seen when each fault was marked. Empty for a trip without positions. */
export function faultPlaces(faults: readonly Fault[], fixes: readonly Fix[]): Coordinate[] {
  const path = faults.length > 0 ? trustedPath(fixes) : [];
  return faults.flatMap(({ at }) => {
    const fix = path.findLast(({ t }) => t <= at) ?? path[0];
    return fix ? { lat: fix.lat, lon: fix.lon } : [];
  });
}
