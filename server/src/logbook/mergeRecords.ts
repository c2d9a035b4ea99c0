import { compareVersions } from '@logbook/core/api/merge';
import {
  fromStored,
  pointCountOf,
  recordKey,
  tripOf,
  type SyncRecord,
} from '@logbook/core/api/records';
import type { Trip } from '@logbook/core/model/trip';
import { ApiFailure } from '../ApiFailure';
import type { Tables } from '../database/tables';
import type { Limits } from '../limits';
import type { LockedLogbook } from './changeLogbook';
import { selectRecords } from './records';

function tripObjection(offered: Trip, held: Trip | null): ApiFailure | undefined {
  if (offered.status !== 'saved')
    return new ApiFailure('invalid', 'only saved trips are taken', 'status');
  if (!held) return;
  const fixed: (keyof Trip)[] =
    held.source === 'manual' ? ['source', 'pointCount'] : ['source', 'pointCount', 'distanceKm'];
  const changed = fixed.find((field) => offered[field] !== held[field]);
  return (
    changed &&
    new ApiFailure('immutable', `cannot change once a ${held.source} trip is saved`, changed)
  );
}

function objection(
  { userId, counters }: LockedLogbook,
  limits: Limits,
  offered: SyncRecord,
  held: SyncRecord | undefined,
) {
  if (offered.kind === 'profile' && offered.id !== userId)
    return new ApiFailure('invalid', "must be the account's id", 'id');
  if (!held && counters.recordCount >= limits.recordsPerAccount) {
    return new ApiFailure(
      'logbook_full',
      `An account holds at most ${limits.recordsPerAccount} records`,
    );
  }
  if (!held && counters.pointCount + pointCountOf(offered) > limits.pointsPerAccount) {
    return new ApiFailure(
      'logbook_full',
      `an account holds at most ${limits.pointsPerAccount} points`,
      'pointCount',
    );
  }
  const trip = tripOf(offered);
  return trip ? tripObjection(trip, tripOf(held)) : undefined;
}

async function readHeld(
  { trx, userId }: LockedLogbook,
  offers: readonly SyncRecord[],
): Promise<Map<string, SyncRecord>> {
  if (offers.length === 0) return new Map();
  const rows = await selectRecords(trx, userId)
    .where('kind', 'in', [...new Set(offers.map(({ kind }) => kind))])
    .where(
      'id',
      'in',
      offers.map(({ id }) => id),
    )
    .execute();
  return new Map(rows.map((row) => [recordKey(row), fromStored(row)]));
}

async function store({ trx, userId }: LockedLogbook, rows: Tables['record'][]): Promise<void> {
  if (rows.length === 0) return;
  await trx
    .insertInto('record')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'kind', 'id']).doUpdateSet((row) => ({
        revision: row.ref('excluded.revision'),
        updatedAt: row.ref('excluded.updatedAt'),
        body: row.ref('excluded.body'),
      })),
    )
    .execute();
  const deletedTrips = rows
    .filter(({ kind, body }) => kind === 'trip' && body === null)
    .map(({ id }) => id);
  if (deletedTrips.length > 0)
    await trx
      .deleteFrom('chunk')
      .where('userId', '=', userId)
      .where('tripId', 'in', deletedTrips)
      .execute();
}

/** The winning version, or why the offered one was refused. */
export type MergeOutcome = SyncRecord | ApiFailure;

/** Merges each offer with what the logbook holds, and answers in the same order. A failure among the offers is passed on. */
export async function mergeRecords(
  logbook: LockedLogbook,
  limits: Limits,
  offers: readonly MergeOutcome[],
): Promise<MergeOutcome[]> {
  const { userId, counters } = logbook;
  const current = await readHeld(
    logbook,
    offers.flatMap((offer) => (offer instanceof ApiFailure ? [] : offer)),
  );
  const changed = new Map<string, Tables['record']>();

  const outcomes = offers.map((offered) => {
    if (offered instanceof ApiFailure) return offered;
    const key = recordKey(offered);
    const held = current.get(key);
    if (held && compareVersions(offered, held) <= 0) return held;
    const refusal = objection(logbook, limits, offered, held);
    if (refusal) return refusal;

    counters.revision += 1;
    counters.recordCount += held ? 0 : 1;
    counters.pointCount += pointCountOf(offered) - pointCountOf(held);
    current.set(key, offered);
    changed.set(key, {
      ...offered,
      userId,
      revision: counters.revision,
      body: offered.body && JSON.stringify(offered.body),
    });
    return offered;
  });
  await store(logbook, [...changed.values()]);
  return outcomes;
}

/** All or nothing: the first refusal is thrown, which rolls the transaction back. */
export async function mergeAll(
  logbook: LockedLogbook,
  limits: Limits,
  offers: readonly SyncRecord[],
): Promise<void> {
  const refusal = (await mergeRecords(logbook, limits, offers)).find(
    (outcome) => outcome instanceof ApiFailure,
  );
  if (refusal) throw refusal;
}
