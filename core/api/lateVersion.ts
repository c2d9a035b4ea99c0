import { brokenRule } from './edit';
import { isKnownKind, rulesOf } from './kinds';
import { fromParts, mergeVersions, partsOf } from './merge';
import type { SyncRecord } from './records';

/**
 * Merges a version into one that the server has accepted. Two phones can review one trip. The first
 * to reach the server makes its km final, since they may be printed by now. So the late one gives
 * up its own km, with the times and places that came with them. What was typed on it stays.
 */
export function mergeLateVersion(accepted: SyncRecord, late: SyncRecord): SyncRecord {
  const mixed = mergeVersions(accepted, late);
  const { kind } = accepted;
  if (!isKnownKind(kind)) return mixed;
  const broken = brokenRule(kind, accepted, late);
  if (broken?.code !== 'immutable') return mixed;

  const overtaken = [broken.field, ...(rulesOf(kind).followFixed ?? [])];
  const [parts, lateParts] = [partsOf(mixed), partsOf(late)];
  const editedAt = [...lateParts.values()].find(({ body }) => broken.field in body)?.updatedAt;
  for (const [name, part] of partsOf(accepted))
    if (
      overtaken.some((field) => field in part.body) &&
      lateParts.get(name)?.updatedAt === editedAt
    )
      parts.set(name, part);
  return fromParts(mixed, parts);
}
