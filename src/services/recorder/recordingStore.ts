import type { RecordingStore } from '@logbook/core/recording/ports';
import { AUTOMATIC_ENDS, recordingSchema } from '@logbook/core/recording/recording';
import { z } from 'zod';
import type { Database, Sql } from '../database/Database';
import { localValue } from '../database/localValues';
import { Logbook } from '../logbook/Logbook';
import { appendFixes, deleteTrack, readTrack, replaceTrack } from '../logbook/tracks';

/** The latest trip that was saved without the learner, until they have seen the message or saved another. */
export const automaticSave = localValue(
  'automaticSave',
  z.object({ endedBy: z.enum(AUTOMATIC_ENDS), km: z.number() }).nullable(),
);

const forget = (sql: Sql, accountId: string) =>
  sql.run('DELETE FROM recordings WHERE account_id = ?', accountId);

export function recordingStore(open: () => Promise<Database>): RecordingStore {
  return {
    async load() {
      const database = await open();
      const rows = await database.all<{ account_id: string; state: string }>(
        'SELECT account_id, state FROM recordings',
      );
      return Promise.all(
        rows.map(async ({ account_id: accountId, state }) => {
          const recording = recordingSchema.parse(JSON.parse(state));
          return {
            accountId,
            recording,
            fixes: await readTrack(database, { accountId, tripId: recording.tripId }),
          };
        }),
      );
    },

    async appendFixes(accountId, tripId, firstPoint, fixes) {
      await appendFixes(await open(), { accountId, tripId }, firstPoint, fixes);
    },

    async writeRecording(accountId, recording) {
      // Checked before writing, since a row that cannot be read back would block every later launch.
      const state = JSON.stringify(recordingSchema.parse(recording));
      await (await open()).run('INSERT OR REPLACE INTO recordings VALUES (?, ?)', accountId, state);
    },

    async save(accountId, { trip, fixes }, endedBy) {
      await new Logbook(await open(), accountId).edit(async (save, sql) => {
        await replaceTrack(sql, { accountId, tripId: trip.id }, fixes);
        await save('trip', trip);
        await automaticSave.write(sql, accountId, endedBy && { endedBy, km: trip.distanceKm });
        await forget(sql, accountId);
      });
    },

    async discard(accountId, tripId) {
      await (
        await open()
      ).transaction(async (sql) => {
        await deleteTrack(sql, { accountId, tripId });
        await forget(sql, accountId);
      });
    },
  };
}
