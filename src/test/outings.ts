import { DRIVE_START, simulateDrive, type Leg } from '@logbook/core/test/drives';
import { SECOND } from '@logbook/core/time/units';
import { RecorderRig } from './recorderRig';
import { testDatabase } from './sqlite';

export const drive = (km: number): Leg => [km * 80, 12.5];
export const stand = (minutes: number): Leg => [minutes * 60, 0];
export const walk = (metres: number): Leg => [Math.round(metres / 1.3), 1.3];
export const at = (second: number) => DRIVE_START + second * SECOND;

/** A running recorder, and the fixes of an outing that it has yet to be given. */
export async function started(...legs: Leg[]) {
  const rig = new RecorderRig(await testDatabase());
  await rig.start();
  return { rig, fixes: simulateDrive(legs).fixes };
}
