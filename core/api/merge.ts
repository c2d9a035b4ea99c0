import { instantSchema } from '../model/fields';

/** A null body is a tombstone. A body holds the model's fields only, without `pendingSync` and the like. */
export interface Version {
  updatedAt: number;
  body: object | null;
}

const order = <Value>(a: Value, b: Value) => (a < b ? -1 : a > b ? 1 : 0);

const withSortedKeys = (_key: string, value: unknown) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => order(a, b)))
    : value;

/**
 * The one merge rule, for phone and server: positive if `a` beats `b`, negative if it loses, and 0 for the very same version.
 * A deletion beats any content. Otherwise the later `updatedAt` wins, and a tie goes to the JSON that sorts last.
 * This is a total order, so everyone ends with the same version in whatever order they hear of them.
 */
export function compareVersions(a: Version, b: Version): number {
  return (
    order(a.body === null, b.body === null) ||
    order(a.updatedAt, b.updatedAt) ||
    order(JSON.stringify(a.body, withSortedKeys), JSON.stringify(b.body, withSortedKeys))
  );
}

/**
 * The stamp of a change, on phone and server: later than the version it replaces, even if the clock is behind.
 * Where no valid stamp is left, a deletion keeps the old one, since it wins anyway. An edit then fails its schema, and is not lost in a tie.
 */
export function nextStamp(change: 'edit' | 'deletion', now: number, replaced = 0): number {
  const stamp = Math.max(now, replaced + 1);
  return change === 'deletion' && !instantSchema.safeParse(stamp).success ? replaced : stamp;
}
