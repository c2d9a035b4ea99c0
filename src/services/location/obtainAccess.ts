import { z } from 'zod';
import { appDatabase } from '../database/appDatabase';
import { localValue, THIS_DEVICE } from '../database/localValues';
import { askForBackground, askForForeground, mayAskForBackground, readAccess } from './access';
import { canRecord, type LocationAccess } from './accessLevel';

export type AccessReason = 'reason' | 'backgroundReason';

const backgroundOffered = localValue('backgroundOffered', z.boolean());

/**
 * Asks for "while using", then once for background location.
 * `explain` gives the reason before each of the system's questions, and resolves to whether the
 * learner goes ahead.
 */
export async function obtainAccess(
  explain: (reason: AccessReason) => Promise<boolean>,
): Promise<LocationAccess> {
  let access = await readAccess();
  if (access === 'servicesOff' || (access === 'unasked' && !(await explain('reason'))))
    return access;
  if (!canRecord(access)) access = await askForForeground();
  if (access !== 'foregroundOnly' || !(await mayAskForBackground())) return access;

  const database = await appDatabase();
  if (await backgroundOffered.read(database, THIS_DEVICE)) return access;
  if (await explain('backgroundReason')) await askForBackground();
  await backgroundOffered.write(database, THIS_DEVICE, true);
  return readAccess();
}
