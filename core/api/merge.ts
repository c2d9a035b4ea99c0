import { z } from 'zod';
import { instantSchema } from '../model/fields';
import { isKnownKind, rulesOf, type Fields } from './kinds';
import type { SyncRecord } from './records';

/** A null body is a tombstone. */
export interface Version {
  updatedAt: number;
  body: object | null;
}

const order = <Value>(a: Value, b: Value) => (a < b ? -1 : a > b ? 1 : 0);

const withSortedKeys = (_key: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => order(a, b)))
    : value;

const sortedJson = (value: unknown) => JSON.stringify(value, withSortedKeys);

export const sameValue = (a: unknown, b: unknown): boolean =>
  a === b || (typeof a === 'object' && sortedJson(a) === sortedJson(b));

/**
 * Positive if `a` beats `b`, negative if it loses, and 0 for the very same version.
 * A deletion beats any content. Otherwise the later one wins, and a tie goes to the JSON that
 * sorts last. This is a total order, so the order of arrival does not matter.
 */
export function compareVersions(a: Version, b: Version): number {
  return (
    order(a.body === null, b.body === null) ||
    order(a.updatedAt, b.updatedAt) ||
    order(sortedJson(a.body), sortedJson(b.body))
  );
}

/**
 * The stamp of a change: later than the version it replaces, even if the clock is behind.
 * Where no valid stamp is left, a deletion keeps the old one, since it wins anyway.
 * An edit then fails its schema, and is not lost in a tie.
 */
export function nextStamp(change: 'edit' | 'deletion', now: number, replaced = 0): number {
  const stamp = Math.max(now, replaced + 1);
  return change === 'deletion' && !instantSchema.safeParse(stamp).success ? replaced : stamp;
}

/**
 * A body's `editedAt` says when each field was last edited, with `*` for those it does not name.
 * Without it, every field is as old as `updatedAt`.
 */
export const editedAtSchema = z.record(z.string(), instantSchema).optional();
const OTHER_FIELDS = '*';

/** The set that a field is merged with, which for most is the field alone. */
export const fieldSetOf = (kind: string, field: string): readonly string[] =>
  (isKnownKind(kind) && rulesOf(kind).together?.find((set) => set.includes(field))) || [field];

/** The values of one set of fields, and when it was last edited. */
export interface Part extends Version {
  body: Fields;
}

/** A record's content, by the first field of each set. */
export function partsOf({ kind, updatedAt, body }: SyncRecord): Map<string, Part> {
  const { id: _id, updatedAt: _updatedAt, editedAt, ...fields } = body ?? {};
  const stamps = new Map(Object.entries(editedAtSchema.safeParse(editedAt).data ?? {}));
  const parts = new Map<string, Part>();
  for (const [field, value] of Object.entries(fields)) {
    const [name = field] = fieldSetOf(kind, field);
    const part = parts.get(name);
    const stamp = stamps.get(field) ?? stamps.get(OTHER_FIELDS) ?? updatedAt;
    parts.set(name, {
      updatedAt: Math.max(stamp, part?.updatedAt ?? 0),
      body: { ...part?.body, [field]: value },
    });
  }
  return parts;
}

/** The same parts always give the same record, so that versions can be compared by value. */
export function fromParts(
  { kind, id, updatedAt }: Omit<SyncRecord, 'body'>,
  parts: ReadonlyMap<string, Part>,
): SyncRecord {
  const oldest = Math.min(...[...parts.values()].map((part) => part.updatedAt), updatedAt);
  const body: Fields = { id, updatedAt };
  const editedAt = { [OTHER_FIELDS]: oldest } as Record<string, number>;
  for (const part of parts.values()) {
    Object.assign(body, part.body);
    if (part.updatedAt > oldest)
      for (const field of Object.keys(part.body)) editedAt[field] = part.updatedAt;
  }
  if (!sameValue(editedAt, { [OTHER_FIELDS]: updatedAt })) body.editedAt = editedAt;
  return { kind, id, updatedAt, body };
}

/**
 * The one merge rule, for phone and server. A deletion wins. Otherwise each set of fields comes
 * from the version that edited it last, and one that only one version has is kept.
 * It is commutative, associative and idempotent, so everyone ends with the same record.
 */
export function mergeVersions(a: SyncRecord, b: SyncRecord): SyncRecord {
  if (!a.body || !b.body) return compareVersions(a, b) < 0 ? b : a;
  const parts = partsOf(a);
  for (const [name, part] of partsOf(b)) {
    const rival = parts.get(name);
    if (!rival || compareVersions(part, rival) > 0) parts.set(name, part);
  }
  return fromParts({ ...a, updatedAt: Math.max(a.updatedAt, b.updatedAt) }, parts);
}

/** Whether `version` already holds all that `other` could add to it. */
export const includesVersion = (version: SyncRecord, other: SyncRecord): boolean =>
  sameValue(mergeVersions(version, other), mergeVersions(version, version));
