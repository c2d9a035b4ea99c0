/** How far the phone lets the app follow a drive. The last two are enough to record. */
export type LocationAccess =
  'unasked' | 'refused' | 'servicesOff' | 'approximate' | 'foregroundOnly' | 'full';

export const canRecord = (access: LocationAccess): access is 'foregroundOnly' | 'full' =>
  access === 'foregroundOnly' || access === 'full';
