import { FAULT_TYPES, type Fault, type FaultType } from '../model/trip';

/** Every type in its fixed order, also those that did not occur. */
export const countFaults = (faults: readonly Fault[]): { type: FaultType; count: number }[] =>
  FAULT_TYPES.map((type) => ({
    type,
    count: faults.filter((fault) => fault.type === type).length,
  }));
