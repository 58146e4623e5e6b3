/** Merges pulled records into the stored ones. */
import isEqual from 'fast-deep-equal';

import type { TypedRecord } from '@/domain/changes';
import { reconcileProgress } from '@/domain/progress/logs';
import { getRecordKey, type StoredRecord } from '@/state/library/storedRecord';

import { getFieldValue, setFieldValues } from './dirtyFields';
import { findParentBook, groupDescendants, type StoredRecords } from './pendingRecords';

/** Keeps the dirty fields of `stored` and takes the others from `pulled`. */
function mergeRecord(stored: StoredRecord, pulled: TypedRecord): StoredRecord {
  const dirtyValues = Object.fromEntries(
    Object.keys(stored.dirtyFields).map((name) => [name, getFieldValue(stored, name)]),
  );
  const record = setFieldValues(pulled.record, dirtyValues);
  return isEqual(record, stored.record) ? stored : ({ ...stored, record } as StoredRecord);
}

/** Returns the id of the book whose `current` may be stale once `previous` becomes `next`. */
function getAffectedBookId(previous: StoredRecord | undefined, next: StoredRecord): string | null {
  if (next.type === 'log') {
    return next.record.bookId;
  }
  if (next.type !== 'book' || previous?.type !== 'book') {
    return null;
  }
  const isProgressUnchanged =
    previous.record.readIndex === next.record.readIndex &&
    isEqual(previous.record.progress, next.record.progress);
  return isProgressUnchanged ? null : next.record.id;
}

function recomputeProgress(
  records: Map<string, StoredRecord>,
  bookIds: string[],
  createTimestamp: () => number,
): void {
  for (const [bookId, descendants] of groupDescendants(records.values(), bookIds)) {
    const key = getRecordKey('book', bookId);
    const stored = records.get(key);
    if (stored?.type !== 'book') {
      continue;
    }
    const book = stored.record;
    const logs = descendants.flatMap(({ type, record }) => (type === 'log' ? [record] : []));
    const progress = reconcileProgress(book, logs);
    if (!isEqual(progress, book.progress)) {
      records.set(key, {
        ...stored,
        record: { ...book, progress },
        dirtyFields: { ...stored.dirtyFields, progress: createTimestamp() },
      });
    }
  }
}

/** Merges `pulledRecords` into `records`, and derives `current` again where logs arrived. */
export function mergeRecords(
  records: Map<string, StoredRecord>,
  pulledRecords: ReadonlyMap<string, TypedRecord>,
  createTimestamp: () => number,
): void {
  const affectedBookIds = new Set<string>();
  for (const [key, pulled] of pulledRecords) {
    const previous = records.get(key);
    const next = previous ? mergeRecord(previous, pulled) : createCleanRecord(records, pulled);
    if (next !== previous) {
      records.set(key, next);
      const bookId = getAffectedBookId(previous, next);
      if (bookId !== null) {
        affectedBookIds.add(bookId);
      }
    }
  }
  recomputeProgress(records, [...affectedBookIds], createTimestamp);
}

/** A new descendant shares the pending deletion of its book, so that undo restores both. */
function createCleanRecord(records: StoredRecords, pulled: TypedRecord): StoredRecord {
  const stored: StoredRecord = { ...pulled, dirtyFields: {} };
  const deletedAt = findParentBook(records, stored)?.deletedAt;
  return deletedAt === undefined ? stored : { ...stored, deletedAt };
}
