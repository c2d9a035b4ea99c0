import { afterEach, beforeEach, vi } from 'vitest';

/** Vienna, and the far east and west of it. */
export const TIME_ZONES = [
  'Europe/Vienna',
  'Pacific/Kiritimati',
  'Asia/Kathmandu',
  'America/Los_Angeles',
  'Pacific/Pago_Pago',
];

/** Sets the device's time zone for the tests of the surrounding block. */
export function inTimeZone(zone: string): void {
  beforeEach(() => void vi.stubEnv('TZ', zone));
  afterEach(() => void vi.unstubAllEnvs());
}
