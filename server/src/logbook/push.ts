import { syncRecordSchema, tripOf } from '@logbook/core/api/records';
import type { Push } from '@logbook/core/api/sync';
import { ApiFailure, invalidInput } from '../ApiFailure';
import type { Db } from '../database/tables';
import type { Limits } from '../limits';
import { changeLogbook } from './changeLogbook';
import { readMissingChunks } from './chunks';
import { mergeRecords, type Verdict } from './mergeRecords';

function check(input: unknown): Verdict {
  const { data, error } = syncRecordSchema.safeParse(input);
  return error ? invalidInput(error) : data;
}

export function push(
  db: Db,
  limits: Limits,
  userId: string,
  inputs: readonly unknown[],
): Promise<Push> {
  const offers = inputs.map(check);
  return changeLogbook(db, userId, async (logbook) => {
    const verdicts = await mergeRecords(logbook, limits, offers);
    const trips = verdicts.flatMap((verdict) =>
      verdict instanceof ApiFailure ? [] : (tripOf(verdict) ?? []),
    );
    const missingChunksOf = await readMissingChunks(logbook.trx, userId, trips);
    return {
      results: verdicts.map((verdict) => {
        if (verdict instanceof ApiFailure) return { outcome: 'refused', error: verdict.toJSON() };
        const trip = tripOf(verdict);
        return {
          outcome: 'merged',
          record: verdict,
          missingChunks: trip ? missingChunksOf(trip) : [],
        };
      }),
    };
  });
}
