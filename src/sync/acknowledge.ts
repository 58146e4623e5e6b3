/** Applies the server's answer to a push. */
import type { Schemas } from '@/api/types';
import type { Transaction } from '@/state/library/openLibrary';
import { getRecordKey, type StoredRecord } from '@/state/library/storedRecord';

import { markAllFieldsDirty } from './dirtyFields';
import { getStoredKey, groupDescendants, type StoredRecords } from './pendingRecords';
import type { PushedChange } from './pushBatches';

export type Deletion = Schemas['SyncDeletion'];
export type Rejection = Schemas['SyncRejection'];

/** Returns the pushed fields that were not edited again during the push. */
function listUnchangedFields(stored: StoredRecord, { edits }: PushedChange): string[] {
  return edits.flatMap(({ updatedAt, values }) =>
    Object.keys(values).filter((name) => stored.dirtyFields[name] === updatedAt),
  );
}

export function acknowledgeChanges(
  records: StoredRecords,
  changes: readonly PushedChange[],
  rejections: readonly Rejection[],
): Transaction {
  const rejectionsByKey = new Map(
    rejections.map(({ type, id, code, field }) => [getRecordKey(type, id), { code, field }]),
  );
  const writes = new Map<string, StoredRecord>();
  for (const change of changes) {
    const key = getRecordKey(change.type, change.id);
    const stored = records.get(key);
    if (!stored) {
      continue;
    }
    const rejection = rejectionsByKey.get(key);
    const unchangedFields = new Set(listUnchangedFields(stored, change));
    if (!rejection) {
      const entries = Object.entries(stored.dirtyFields);
      const dirtyFields = Object.fromEntries(
        entries.filter(([name]) => !unchangedFields.has(name)),
      );
      writes.set(key, { ...stored, dirtyFields, rejection: undefined });
    } else if (
      change.edits.every(({ values }) =>
        Object.keys(values).every((name) => unchangedFields.has(name)),
      )
    ) {
      writes.set(key, { ...stored, rejection });
    }
  }
  return { writes };
}

export function acknowledgeDeletions(
  records: StoredRecords,
  deletions: readonly Deletion[],
  createTimestamp: () => number,
): Transaction {
  const writes = new Map<string, StoredRecord>();
  const deleted: StoredRecord[] = [];
  for (const { type, id } of deletions) {
    const stored = records.get(getRecordKey(type, id));
    if (stored?.deletedAt !== undefined) {
      deleted.push(stored);
    } else if (stored) {
      // Restored during the push. As unsynced work, it survives the pull of its tombstone.
      writes.set(getStoredKey(stored), markAllFieldsDirty(stored, createTimestamp()));
    }
  }
  const bookIds = deleted.filter(({ type }) => type === 'book').map(({ record }) => record.id);
  const descendants = [...groupDescendants(records.values(), bookIds).values()].flat();
  // A book is erased last, so that an interrupted erasure is repeated.
  return { writes, erasedKeys: [...descendants, ...deleted].map(getStoredKey) };
}
