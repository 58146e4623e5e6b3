import type { Book } from '@/domain/records';
import type { StoredRecord } from '@/state/library/storedRecord';
import { findParentBook, type StoredRecords } from '@/sync/pendingRecords';

export interface RecordGroup {
  /** Null for the profile and club alerts. */
  book: Book | null;
  isBookRemoved: boolean;
  records: StoredRecord[];
}

export function groupByBook(
  selected: readonly StoredRecord[],
  allRecords: StoredRecords,
): RecordGroup[] {
  const groups = new Map<string | undefined, RecordGroup>();
  for (const stored of selected) {
    const owner = stored.type === 'book' ? stored : findParentBook(allRecords, stored);
    const book = owner?.type === 'book' ? owner.record : null;
    const isBookRemoved = owner?.deletedAt !== undefined;
    const group = groups.get(book?.id) ?? { book, isBookRemoved, records: [] };
    group.records.push(stored);
    groups.set(book?.id, group);
  }
  return [...groups.values()];
}
