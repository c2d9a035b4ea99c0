import type { Logbook } from '../logbook/Logbook';
import { readDatedDistances } from '../logbook/records';

/** What deadlines are derived from. Null until the learner has a profile. */
export async function readDeadlineSources(logbook: Logbook) {
  const [profile, trips, stored] = await Promise.all([
    logbook.profile(),
    readDatedDistances(logbook.database, logbook.accountId),
    logbook.list('deadline'),
  ]);
  return profile && { profile, trips, stored };
}
