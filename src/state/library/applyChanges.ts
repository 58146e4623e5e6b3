import isEqual from 'fast-deep-equal';

import { type Change, getParentBookId, type TypedRecord } from '@/domain/changes';

import { CUSTOM_FIELD_PREFIX, getRecordKey, type StoredRecord } from './storedRecord';

const UNPUSHED_FIELDS = new Set(['id', 'shareToken']);

type Fields = Record<string, unknown>;

function listChangedKeys(previous: Fields, next: Fields): string[] {
  return Object.keys({ ...previous, ...next }).filter((key) => !isEqual(previous[key], next[key]));
}

/** Returns the names under which the differences between two records are pushed. */
export function listChangedFields(previous: Fields, next: Fields): string[] {
  return listChangedKeys(previous, next).flatMap((field) => {
    if (field !== 'customFields') {
      return UNPUSHED_FIELDS.has(field) ? [] : [field];
    }
    const keys = listChangedKeys((previous[field] ?? {}) as Fields, next[field] as Fields);
    return keys.map((key) => CUSTOM_FIELD_PREFIX + key);
  });
}

function applyPut(
  stored: StoredRecord | undefined,
  { type, record }: TypedRecord,
  timestamp: number,
): StoredRecord | null {
  if (stored && stored.deletedAt === undefined && isEqual(stored.record, record)) {
    return null;
  }
  const dirtyFields = { ...stored?.dirtyFields };
  for (const field of listChangedFields({ ...stored?.record }, { ...record })) {
    dirtyFields[field] = timestamp;
  }
  return { type, record, dirtyFields } as StoredRecord;
}

/** Returns the stored records that `changes` rewrite, by key. */
export function applyChanges(
  records: ReadonlyMap<string, StoredRecord>,
  changes: readonly Change[],
  timestamp: number,
): Map<string, StoredRecord> {
  const writes = new Map<string, StoredRecord>();
  const deletedAtByBookId = new Map<string, { from?: number; to?: number }>();

  for (const change of changes) {
    const key = getRecordKey(change.type, change.kind === 'put' ? change.record.id : change.id);
    const stored = writes.get(key) ?? records.get(key);
    if (change.kind === 'put') {
      const updated = applyPut(stored, change, timestamp);
      if (updated) {
        writes.set(key, updated);
      }
    } else if (stored) {
      const deletedAt = change.kind === 'remove' ? (stored.deletedAt ?? timestamp) : undefined;
      writes.set(key, { ...stored, deletedAt });
      if (change.type === 'book') {
        deletedAtByBookId.set(change.id, { from: stored.deletedAt, to: deletedAt });
      }
    }
  }

  if (deletedAtByBookId.size > 0) {
    // A descendant that was removed separately has another `deletedAt` and keeps it.
    for (const [key, stored] of records) {
      const transition = deletedAtByBookId.get(getParentBookId(stored) ?? '');
      if (transition && stored.deletedAt === transition.from) {
        writes.set(key, { ...(writes.get(key) ?? stored), deletedAt: transition.to });
      }
    }
  }
  return writes;
}
