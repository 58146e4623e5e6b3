/** Applies pulled tombstones. A record with unsynced work is kept under a new id. */
import type { TypedRecord } from '@/domain/changes';
import { getRecordKey, type StoredRecord } from '@/state/library/storedRecord';

import type { Deletion } from './acknowledge';
import { markAllFieldsDirty } from './dirtyFields';
import { getStoredKey, groupDescendants } from './pendingRecords';

interface Generators {
  createId(): string;
  createTimestamp(): number;
}

function hasUnsyncedWork({ deletedAt, dirtyFields }: StoredRecord): boolean {
  // A pull can make `progress` dirty by itself. Progress that the reader makes adds a log.
  return deletedAt === undefined && Object.keys(dirtyFields).some((name) => name !== 'progress');
}

/** Returns a record of a deleted book, with the ids that `replaceId` assigns. */
function copyRecord(typed: TypedRecord, replaceId: (id: string) => string): TypedRecord {
  const { type, record } = typed;
  switch (type) {
    case 'book':
      return { type, record: { ...record, id: replaceId(record.id), shareToken: null } };
    case 'plan':
      return { type, record: { ...record, id: replaceId(record.id) } };
    case 'log': {
      const replacesLogId = record.replacesLogId && replaceId(record.replacesLogId);
      const bookId = replaceId(record.bookId);
      return { type, record: { ...record, id: replaceId(record.id), bookId, replacesLogId } };
    }
    case 'annotation':
      // It keeps its id unless it has a tombstone of its own, which is applied afterwards.
      return { type, record: { ...record, bookId: replaceId(record.bookId) } };
    case 'alertOverride': {
      const targetId = replaceId(record.targetId);
      return {
        type,
        record: { ...record, id: record.id.replace(record.targetId, targetId), targetId },
      };
    }
    case 'profile':
      return typed;
  }
}

function copyBook(
  family: StoredRecord[],
  { createId, createTimestamp }: Generators,
): StoredRecord[] {
  const newIds = new Map<string, string>();
  function replaceId(id: string): string {
    const newId = newIds.get(id) ?? createId();
    newIds.set(id, newId);
    return newId;
  }
  const timestamp = createTimestamp();
  return family
    .filter(({ deletedAt }) => deletedAt === undefined)
    .map((stored) => markAllFieldsDirty(copyRecord(stored, replaceId), timestamp))
    .map((copy) => (copy.type === 'book' ? { ...copy, isRecovered: true } : copy));
}

export function applyDeletions(
  records: Map<string, StoredRecord>,
  deletions: readonly Deletion[],
  generators: Generators,
): void {
  const listIds = (type: Deletion['type']) =>
    deletions.filter((deletion) => deletion.type === type).map(({ id }) => id);
  const addRecord = (stored: StoredRecord) => records.set(getStoredKey(stored), stored);
  const copiedKeys = new Set<string>();

  for (const [bookId, descendants] of groupDescendants(records.values(), listIds('book'))) {
    const book = records.get(getRecordKey('book', bookId));
    const family = book ? [book, ...descendants] : descendants;
    family.forEach((stored) => records.delete(getStoredKey(stored)));
    if (book && book.deletedAt === undefined && family.some(hasUnsyncedWork)) {
      for (const copy of copyBook(family, generators)) {
        addRecord(copy);
        copiedKeys.add(getStoredKey(copy));
      }
    }
  }

  for (const annotationId of listIds('annotation')) {
    const key = getRecordKey('annotation', annotationId);
    const stored = records.get(key);
    records.delete(key);
    if (stored?.type === 'annotation' && hasUnsyncedWork(stored)) {
      const record = { ...stored.record, id: generators.createId() };
      const copy = markAllFieldsDirty({ type: 'annotation', record }, generators.createTimestamp());
      addRecord({ ...copy, isRecovered: !copiedKeys.has(key) });
    }
  }
}
