import type { Schemas } from '@/api/types';
import { MAX_PUSH_BYTES, MAX_PUSH_RECORD_COUNT } from '@/domain/limits';
import type { StoredRecord } from '@/state/library/storedRecord';

import { getFieldValue } from './dirtyFields';

export type PushedChange = Schemas['SyncChangeRequest'];

/** Far below the server's limit, so that a batch uploads within the timeout on a slow network. */
const TARGET_BATCH_BYTES = MAX_PUSH_BYTES / 4;
const ENVELOPE_BYTES = 1024;

/** Returns an upper bound of the UTF-8 size of `value` as JSON, exact for ASCII. */
function measureBytes(value: unknown): number {
  const json = JSON.stringify(value);
  return json.length + 2 * json.replace(/[ -~]+/g, '').length;
}

/** Groups the dirty fields `names` by the time of their edit. */
function createChange(stored: StoredRecord, names: readonly string[]): PushedChange {
  const edits = new Map<number, PushedChange['edits'][number]>();
  for (const name of names) {
    const updatedAt = stored.dirtyFields[name]!;
    let edit = edits.get(updatedAt);
    if (!edit) {
      edit = { updatedAt, values: {} };
      edits.set(updatedAt, edit);
    }
    edit.values[name] = getFieldValue(stored, name);
  }
  return { type: stored.type, id: stored.record.id, edits: [...edits.values()] };
}

/** Splits a large record by field. The smallest go first, since they include the required ones. */
function splitChange(stored: StoredRecord): PushedChange[] {
  const fields = Object.keys(stored.dirtyFields)
    .map((name) => ({ name, byteCount: measureBytes(createChange(stored, [name])) }))
    .sort((left, right) => left.byteCount - right.byteCount);
  const parts: string[][] = [];
  let partBytes = Infinity;
  for (const { name, byteCount } of fields) {
    if (partBytes + byteCount > TARGET_BATCH_BYTES) {
      parts.push([]);
      partBytes = 0;
    }
    parts.at(-1)!.push(name);
    partBytes += byteCount;
  }
  return parts.map((names) => createChange(stored, names));
}

/** True for a batch whose one field exceeds what the server accepts in a request. */
export function isOversized(batch: readonly PushedChange[]): boolean {
  return batch.length === 1 && measureBytes(batch) > MAX_PUSH_BYTES - ENVELOPE_BYTES;
}

/** Yields the dirty fields of `records`, in order, in batches limited by count and size. */
export function* createPushBatches(records: Iterable<StoredRecord>): Generator<PushedChange[]> {
  let batch: PushedChange[] = [];
  let batchBytes = 0;
  for (const stored of records) {
    const change = createChange(stored, Object.keys(stored.dirtyFields));
    const byteCount = measureBytes(change);
    const isFull =
      batch.length === MAX_PUSH_RECORD_COUNT || batchBytes + byteCount > TARGET_BATCH_BYTES;
    if (isFull && batch.length > 0) {
      yield batch;
      batch = [];
      batchBytes = 0;
    }
    if (byteCount > TARGET_BATCH_BYTES) {
      yield* splitChange(stored).map((part) => [part]);
    } else {
      batch.push(change);
      batchBytes += byteCount;
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}
