import type { TypedRecord } from '@/domain/changes';
import type { Book } from '@/domain/records';
import { listChangedFields } from '@/state/library/applyChanges';
import { CUSTOM_FIELD_PREFIX, type StoredRecord } from '@/state/library/storedRecord';

type Fields = Record<string, unknown>;

export function isDirty(stored: StoredRecord): boolean {
  return Object.keys(stored.dirtyFields).length > 0;
}

/** Returns the value of a dirty field. A removed custom field is null. */
export function getFieldValue({ record }: TypedRecord, name: string): unknown {
  if (!name.startsWith(CUSTOM_FIELD_PREFIX)) {
    return (record as object as Fields)[name];
  }
  const key = name.slice(CUSTOM_FIELD_PREFIX.length);
  const { customFields } = record as Book;
  return Object.keys(customFields).includes(key) ? customFields[key] : null;
}

/** Returns `record` with `values`, which are named like dirty fields, applied. */
export function setFieldValues<Value extends object>(record: Value, values: Fields): Value {
  const updated = { ...record } as Fields;
  for (const [name, value] of Object.entries(values)) {
    if (name.startsWith(CUSTOM_FIELD_PREFIX)) {
      const key = name.slice(CUSTOM_FIELD_PREFIX.length);
      const entries = Object.entries({ ...(updated.customFields as Fields), [key]: value });
      updated.customFields = Object.fromEntries(entries.filter(([, text]) => text !== null));
    } else {
      updated[name] = value;
    }
  }
  return updated as Value;
}

/** Returns a record that the next push sends whole, as it does a new one. */
export function markAllFieldsDirty({ type, record }: TypedRecord, timestamp: number): StoredRecord {
  const names = listChangedFields({}, { ...record });
  const dirtyFields = Object.fromEntries(names.map((name) => [name, timestamp]));
  return { type, record, dirtyFields } as StoredRecord;
}
