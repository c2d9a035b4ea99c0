import { brokenRule, withEdit } from '@logbook/core/api/edit';
import { isKnownKind } from '@logbook/core/api/kinds';
import { mergeLateVersion } from '@logbook/core/api/lateVersion';
import { compareVersions, fromParts, mergeVersions, partsOf } from '@logbook/core/api/merge';
import type { SyncRecord } from '@logbook/core/api/records';
import { SYNC_FORMAT } from '@logbook/core/api/sync';
import { instantSchema } from '@logbook/core/model/fields';
import { bodyFor010 } from './release010';

/** How the server talks to the phones of one sync format. */
export interface Dialect {
  /**
   * Ends its cursors. After an update, a phone's old cursor thus tells that it has not seen all.
   */
  cursorMark: string;
  /** The record as these phones can take it, or null if they cannot. */
  show(record: SyncRecord): SyncRecord | null;
  merge(held: SyncRecord, offered: SyncRecord): SyncRecord;
}

function showTo010(record: SyncRecord): SyncRecord | null {
  const body = bodyFor010(record);
  return body === undefined ? null : { ...record, body };
}

/**
 * Release 0.1.0 takes a version only if it beats the phone's own as a whole. A merge can change
 * a field and leave `updatedAt` as it was, so such a version is stamped once more.
 */
function beating(merged: SyncRecord, earlier: SyncRecord[]): SyncRecord {
  const shown = showTo010(merged);
  const loses = earlier
    .map(showTo010)
    .some((other) => shown && other && compareVersions(shown, other) < 0);
  const updatedAt = merged.updatedAt + 1;
  return loses && instantSchema.safeParse(updatedAt).success
    ? fromParts({ ...merged, updatedAt }, partsOf(merged))
    : merged;
}

export const CURRENT: Dialect = {
  cursorMark: `.${SYNC_FORMAT}`,
  show: (record) => record,
  merge(held, offered) {
    const mixed = mergeVersions(held, offered);
    // A change that would overwrite what is fixed stays in, so that it is refused and not ignored.
    if (isKnownKind(held.kind) && brokenRule(held.kind, held, mixed)) return mixed;
    return beating(mergeLateVersion(held, offered), [held]);
  },
};

/** These phones send whole records, without what they do not know. What differs is their edit. */
const RELEASE_010: Dialect = {
  cursorMark: '',
  show: showTo010,
  merge(held, offered) {
    const seen = showTo010(held);
    if (!seen?.body || !offered.body) return mergeVersions(held, offered);
    if (compareVersions(offered, seen) <= 0) return held;
    const edit = withEdit(held, seen.body, offered.body, offered.updatedAt);
    return beating(mergeVersions(held, edit), [held, offered]);
  },
};

export const dialectOf = (format: number | undefined): Dialect =>
  (format ?? 1) >= SYNC_FORMAT ? CURRENT : RELEASE_010;
