import { describeDatabase, type DatabaseSettings } from '../database/openDatabase';
import { readSettings } from '../settings';

export const announceCreation = (place: string): void =>
  console.log(`Created a new, empty database: ${place}`);

/** The database that a command acts on. Printed first, as a missing setting means another one. */
export function announceDatabase(): DatabaseSettings {
  const settings = readSettings();
  console.log(`Database: ${describeDatabase(settings)}`);
  return { ...settings, onCreated: announceCreation };
}
