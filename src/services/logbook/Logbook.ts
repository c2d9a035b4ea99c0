import { totalKm, type Countable } from '@logbook/core/distance/total';
import type { Fix } from '@logbook/core/model/fix';
import type { Profile } from '@logbook/core/model/profile';
import type { Trip } from '@logbook/core/model/trip';
import type { Database, Sql, SqlValue } from '../database/Database';
import { announceChange } from './changes';
import {
  fromRow,
  writeEdit,
  type Draft,
  type RecordKind,
  type RecordRow,
  type RecordTypes,
  type Stored,
} from './records';
import { deleteTrack, readTrack } from './tracks';

export type SaveRecord = <Kind extends RecordKind>(kind: Kind, draft: Draft<Kind>) => Promise<void>;

/** One account's records on this phone. Nothing here can see another account's. */
export class Logbook {
  constructor(
    readonly database: Database,
    readonly accountId: string,
    private readonly now: () => number = Date.now,
  ) {}

  async profile(): Promise<Stored<Profile> | null> {
    return this.find('profile', this.accountId);
  }

  /** In the order in which they came to this phone. */
  list<Kind extends 'companion' | 'deadline'>(kind: Kind): Promise<Stored<RecordTypes[Kind]>[]> {
    return this.select(kind, 'ORDER BY rowid');
  }

  async find<Kind extends RecordKind>(
    kind: Kind,
    id: string,
  ): Promise<Stored<RecordTypes[Kind]> | null> {
    const [record] = await this.select(kind, 'AND id = ?', id);
    return record ?? null;
  }

  /** Newest first; all of them unless limited. */
  trips(limit = -1): Promise<Stored<Trip>[]> {
    return this.select('trip', 'ORDER BY start_at DESC LIMIT ?', limit);
  }

  async totalKm(): Promise<number> {
    const [row] = await this.database.all<{ trips: string }>(
      `SELECT json_group_array(json_object('distanceKm', distance_km, 'status', status)) AS trips
       FROM records WHERE account_id = ? AND kind = 'trip' AND start_at IS NOT NULL`,
      this.accountId,
    );
    return totalKm(JSON.parse(row?.trips ?? '[]') as Countable[]);
  }

  /** Empty for a manual trip, and for a restored one until its track has been fetched. */
  track(tripId: string): Promise<Fix[]> {
    return readTrack(this.database, { accountId: this.accountId, tripId });
  }

  save<Kind extends RecordKind>(kind: Kind, draft: Draft<Kind>): Promise<void> {
    return this.edit((save) => save(kind, draft));
  }

  deleteTrip(tripId: string): Promise<void> {
    const { accountId } = this;
    return this.edit(async (_, sql) => {
      await writeEdit(sql, { accountId, kind: 'trip', id: tripId }, null, this.now());
      await deleteTrack(sql, { accountId, tripId });
    });
  }

  /** Several writes that happen together or not at all. */
  async edit(work: (save: SaveRecord, sql: Sql) => Promise<void>): Promise<void> {
    const { accountId } = this;
    await this.database.transaction((sql) =>
      work(
        (kind, draft) => writeEdit(sql, { accountId, kind, id: draft.id }, draft, this.now()),
        sql,
      ),
    );
    announceChange({ accountId, origin: 'phone' });
  }

  private async select<Kind extends RecordKind>(kind: Kind, rest: string, ...values: SqlValue[]) {
    const rows = await this.database.all<RecordRow>(
      `SELECT body, pending, refusal FROM records WHERE account_id = ? AND kind = ? AND body IS NOT NULL ${rest}`,
      this.accountId,
      kind,
      ...values,
    );
    return rows.map(fromRow<Kind>);
  }
}
