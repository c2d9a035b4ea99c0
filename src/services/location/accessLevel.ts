import type { LOCATION_ACCESS } from '@logbook/core/diagnostics/journal';

export type LocationAccess = (typeof LOCATION_ACCESS)[number];

export const canRecord = (access: LocationAccess): access is 'foregroundOnly' | 'full' =>
  access === 'foregroundOnly' || access === 'full';
