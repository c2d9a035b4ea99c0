import { syncRecordSchema, tripOf } from '@logbook/core/api/records';
import type { Push } from '@logbook/core/api/sync';
import { ApiFailure, invalidInput } from '../ApiFailure';
import type { Db } from '../database/tables';
import type { Limits } from '../limits';
import { changeLogbook } from './changeLogbook';
import { readMissingChunks } from './chunks';
import { mergeRecords, type MergeOutcome } from './mergeRecords';

function check(input: unknown): MergeOutcome {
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
    const outcomes = await mergeRecords(logbook, limits, offers);
    const trips = outcomes.flatMap((outcome) =>
      outcome instanceof ApiFailure ? [] : (tripOf(outcome) ?? []),
    );
    const missingChunksOf = await readMissingChunks(logbook.trx, userId, trips);
    return {
      results: outcomes.map((outcome) => {
        if (outcome instanceof ApiFailure) return { outcome: 'refused', error: outcome.toJSON() };
        const trip = tripOf(outcome);
        return {
          outcome: 'merged',
          record: outcome,
          missingChunks: trip ? missingChunksOf(trip) : [],
        };
      }),
    };
  });
}
