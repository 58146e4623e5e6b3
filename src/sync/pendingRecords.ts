import { getParentBookId } from '@/domain/changes';
import type { RecordType } from '@/domain/records';
import { getRecordKey, type StoredRecord } from '@/state/library/storedRecord';

import { isDirty } from './dirtyFields';

export type StoredRecords = ReadonlyMap<string, StoredRecord>;

export function getStoredKey({ type, record }: StoredRecord): string {
  return getRecordKey(type, record.id);
}

export function findParentBook(
  records: StoredRecords,
  stored: StoredRecord,
): StoredRecord | undefined {
  const bookId = getParentBookId(stored);
  return bookId === null ? undefined : records.get(getRecordKey('book', bookId));
}

export function isRemovable(type: RecordType): type is 'book' | 'annotation' {
  return type === 'book' || type === 'annotation';
}

export function isRejected({ rejection, deletedAt }: StoredRecord): boolean {
  return rejection !== undefined && deletedAt === undefined;
}

/** True for an unacknowledged edit or deletion. A book's deletion covers its descendants. */
export function isPending(records: StoredRecords, stored: StoredRecord): boolean {
  if (stored.deletedAt === undefined) {
    return isDirty(stored);
  }
  return isRemovable(stored.type) && findParentBook(records, stored)?.deletedAt === undefined;
}

/** Returns the sync queue. Books come first, since the other records refer to them. */
export function listPendingRecords(records: StoredRecords): StoredRecord[] {
  const books: StoredRecord[] = [];
  const others: StoredRecord[] = [];
  records.forEach((stored) => {
    if (isPending(records, stored)) {
      (stored.type === 'book' ? books : others).push(stored);
    }
  });
  return [...books, ...others];
}

/** Returns the plan, logs, annotations and alerts of each of `bookIds`. */
export function groupDescendants(
  records: Iterable<StoredRecord>,
  bookIds: readonly string[],
): Map<string, StoredRecord[]> {
  const descendantsByBookId = new Map(bookIds.map((id) => [id, [] as StoredRecord[]]));
  if (bookIds.length > 0) {
    for (const stored of records) {
      descendantsByBookId.get(getParentBookId(stored) ?? '')?.push(stored);
    }
  }
  return descendantsByBookId;
}
