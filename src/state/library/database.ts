/** The layout of an account's database. */
import type { ClubDate } from '@/domain/records';
import type { KeyValueStorage } from '@/platform/core';

import { RECORD_KEY_PREFIX, type StoredRecord } from './storedRecord';

export const SCHEMA_VERSION = 1;
export const METADATA_KEY = 'metadata';
export const CLUB_DATES_KEY = 'clubDates';

const BATCH_SIZE = 500;
const RECORD_TYPES = new Set(['profile', 'book', 'plan', 'log', 'annotation', 'alertOverride']);

export interface Metadata {
  schemaVersion: number;
  deviceId: string;
  /** The latest edit time issued. Edit times keep rising even when the clock is set back. */
  lastTimestamp: number;
  pullCursor: number;
}

export interface DatabaseContent {
  metadata: Metadata | null;
  clubDates: ClubDate[];
  records: Map<string, StoredRecord>;
  /** The keys of records that could not be parsed. Their values stay in the database. */
  unreadableKeys: string[];
}

export class NewerSchemaError extends Error {}

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

function parseJson<Value>(text: string | null | undefined): Value | null {
  try {
    return JSON.parse(text ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

export async function readDatabase(storage: KeyValueStorage): Promise<DatabaseContent> {
  const header = await storage.getMany([METADATA_KEY, CLUB_DATES_KEY]);
  const metadata = parseJson<Metadata>(header[METADATA_KEY]);
  if (metadata && metadata.schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(
      `schemaVersion ${metadata.schemaVersion} is newer than the supported ${SCHEMA_VERSION}.`,
    );
  }

  // Reading, parsing and indexing are separate passes, which is faster than interleaving them.
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(RECORD_KEY_PREFIX));
  const texts: (string | null | undefined)[] = [];
  for (const batch of splitIntoBatches(keys)) {
    const values = await storage.getMany(batch);
    texts.push(...batch.map((key) => values[key]));
  }
  const records = new Map<string, StoredRecord>();
  const unreadableKeys: string[] = [];
  texts.map(parseJson<StoredRecord>).forEach((stored, index) => {
    if (stored?.record && stored.dirtyFields && RECORD_TYPES.has(stored.type)) {
      records.set(keys[index]!, stored);
    } else {
      unreadableKeys.push(keys[index]!);
    }
  });
  const clubDates = parseJson<ClubDate[]>(header[CLUB_DATES_KEY]) ?? [];
  return { metadata, clubDates, records, unreadableKeys };
}
