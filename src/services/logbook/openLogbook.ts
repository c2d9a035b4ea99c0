import { appDatabase } from '../database/appDatabase';
import { Logbook } from './Logbook';

export const openLogbook = async (accountId: string): Promise<Logbook> =>
  new Logbook(await appDatabase(), accountId);
