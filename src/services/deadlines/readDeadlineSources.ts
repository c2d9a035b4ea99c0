import type { DatedDistance } from '@logbook/core/deadlines/derive';
import type { Logbook } from '../logbook/Logbook';

/** Four numbers of each trip, in one row: whole trips would make Home slow down as the logbook grows. */
async function readDistances({ database, accountId }: Logbook): Promise<DatedDistance[]> {
  const [row] = await database.all<{ trips: string }>(
    `SELECT json_group_array(json_object(
       'startAt', start_at, 'startUtcOffset', body ->> 'startUtcOffset', 'distanceKm', distance_km, 'status', status)) AS trips
     FROM records WHERE account_id = ? AND kind = 'trip' AND start_at IS NOT NULL`,
    accountId,
  );
  return JSON.parse(row?.trips ?? '[]') as DatedDistance[];
}

/** What deadlines are derived from. Null until the learner has a profile. */
export async function readDeadlineSources(logbook: Logbook) {
  const [profile, trips, stored] = await Promise.all([
    logbook.profile(),
    readDistances(logbook),
    logbook.list('deadline'),
  ]);
  return profile && { profile, trips, stored };
}
