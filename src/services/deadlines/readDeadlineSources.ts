import { onLogbookChange } from '../logbook/changes';
import type { Logbook } from '../logbook/Logbook';
import { readDatedDistances } from '../logbook/records';

async function read(logbook: Logbook) {
  const [profile, trips, stored] = await Promise.all([
    logbook.profile(),
    readDatedDistances(logbook.database, logbook.accountId),
    logbook.list('deadline'),
  ]);
  return profile && { profile, trips, stored };
}

/** By account. Home and the reminders both ask after every change, and a read visits every trip. */
const underWay = new Map<string, ReturnType<typeof read>>();
onLogbookChange(({ accountId }) => underWay.delete(accountId));

/** What deadlines are derived from. Null until the learner has a profile. */
export function readDeadlineSources(logbook: Logbook): ReturnType<typeof read> {
  const { accountId } = logbook;
  const reading =
    underWay.get(accountId) ?? read(logbook).finally(() => underWay.delete(accountId));
  underWay.set(accountId, reading);
  return reading;
}
