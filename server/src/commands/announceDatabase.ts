import { describeDatabase, type DatabaseSettings } from '../database/openDatabase';
import { readSettings } from '../settings';

/** The database that a command acts on. It is printed first, since a missing setting silently means another one. */
export function announceDatabase(): DatabaseSettings {
  const settings = readSettings();
  console.log(`Database: ${describeDatabase(settings)}`);
  return settings;
}
