import { deviceSchema, type Device } from '@logbook/core/api/resources';
import { apiFor } from '../api';
import { appDatabase } from '../database/appDatabase';
import { localValue } from '../database/localValues';

const sentDevice = localValue('sentDevice', deviceSchema);

/** Tells the server of this device, unless it already has this token. */
export async function sendDevice(accountId: string, device: Device): Promise<void> {
  const database = await appDatabase();
  if ((await sentDevice.read(database, accountId))?.pushToken === device.pushToken) return;
  await apiFor(accountId).put('/me/device', deviceSchema, device);
  await sentDevice.write(database, accountId, device);
}
