import type { TypedRecord } from '@/domain/changes';
import type { RecordType } from '@/domain/records';

/** A record with its sync state, stored as JSON under one key. */
export type StoredRecord = TypedRecord & {
  /**
   * The fields that the server has not acknowledged, each with the time of its last edit in
   * milliseconds. A custom field is named `customFields.<key>`.
   */
  dirtyFields: Record<string, number>;
  /** The time of a deletion that the server has not acknowledged. */
  deletedAt?: number;
  /** Why the server refused the last push. The next edit clears it. */
  rejection?: { code: string; field: string | null };
  /** Marks the copy of a record that another device deleted, until the reader has been told. */
  isRecovered?: boolean;
};

export const RECORD_KEY_PREFIX = 'record:';
export const CUSTOM_FIELD_PREFIX = 'customFields.';

export function getRecordKey(type: RecordType, id: string): string {
  return `${RECORD_KEY_PREFIX}${type}:${id}`;
}
