import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BuildChanges } from '@/domain/changes';
import { getLocalDate } from '@/domain/dates';
import { createProfile } from '@/domain/defaults';
import type { ClubDate, LibraryData } from '@/domain/records';
import type { CoreServices, KeyValueStorage, Unsubscribe } from '@/platform/core';
import { createEmitter } from '@/platform/emitter';

import { createTaskQueue } from '../createTaskQueue';
import { applyChanges } from './applyChanges';
import {
  CLUB_DATES_KEY,
  type Metadata,
  METADATA_KEY,
  readDatabase,
  SCHEMA_VERSION,
  splitIntoBatches,
} from './database';
import { getRecordKey, type StoredRecord } from './storedRecord';
import { createLibraryData, updateLibraryData } from './updateLibraryData';

export interface Transaction {
  writes: ReadonlyMap<string, StoredRecord>;
  erasedKeys?: readonly string[];
  /** Stored only after every write and erasure has succeeded. */
  pullCursor?: number;
}

export interface Library {
  store: StoreApi<LibraryData>;
  /**
   * Calls `build` with the latest data, stores its changes, then publishes them. Rejects when
   * the write fails. Each batch of 500 records is atomic.
   */
  commit(build: BuildChanges): Promise<void>;
  /** Reports each commit that changed a record. */
  onCommit(listener: () => void): Unsubscribe;
  saveClubDates(clubDates: ClubDate[]): Promise<void>;
  /** Every record with its sync state, by key. */
  records: ReadonlyMap<string, StoredRecord>;
  /** The keys whose stored values could not be parsed, until they are written again. */
  unreadableKeys: readonly string[];
  getMetadata(): Metadata;
  /** Like `commit`, for sync: writes stored records as given and marks nothing dirty. */
  transact(build: (createTimestamp: () => number) => Transaction): Promise<void>;
  /** Waits for pending writes and refuses later ones. */
  close(): Promise<void>;
}

export async function openLibrary(
  userId: string,
  storage: KeyValueStorage,
  { clock, createId }: Pick<CoreServices, 'clock' | 'createId'>,
): Promise<Library> {
  const { records, clubDates, ...content } = await readDatabase(storage);
  const unreadableKeys = new Set(content.unreadableKeys);
  let metadata = content.metadata ?? {
    schemaVersion: SCHEMA_VERSION,
    deviceId: createId(),
    lastTimestamp: 0,
    pullCursor: 0,
  };

  // The server creates the same default profile, so none of its fields starts dirty.
  const profile = createProfile(userId);
  const profileKey = getRecordKey('profile', userId);
  if (!records.has(profileKey)) {
    records.set(profileKey, { type: 'profile', record: profile, dirtyFields: {} });
  }

  const store = createStore(() => createLibraryData(records.values(), { profile, clubDates }));
  const commits = createEmitter();
  const enqueueTask = createTaskQueue();
  let isClosed = false;

  function enqueue(task: () => Promise<void>): Promise<void> {
    if (isClosed) {
      return Promise.reject(new Error(`The library of user ${userId} is closed.`));
    }
    return enqueueTask(task);
  }

  function createTimestamp(): number {
    const lastTimestamp = Math.max(clock.getNow().getTime(), metadata.lastTimestamp + 1);
    metadata = { ...metadata, lastTimestamp };
    return lastTimestamp;
  }

  async function write({ writes, erasedKeys = [], pullCursor }: Transaction): Promise<void> {
    const written: StoredRecord[] = [];
    const erased: StoredRecord[] = [];
    try {
      for (const batch of splitIntoBatches([...writes])) {
        const entries = batch.map(([key, stored]) => [key, JSON.stringify(stored)] as const);
        await storage.setMany({
          ...Object.fromEntries(entries),
          [METADATA_KEY]: JSON.stringify(metadata),
        });
        for (const [key, stored] of batch) {
          const previous = records.get(key);
          records.set(key, stored);
          unreadableKeys.delete(key);
          if (previous?.record !== stored.record || previous.deletedAt !== stored.deletedAt) {
            written.push(stored);
          }
        }
      }
      for (const batch of splitIntoBatches(erasedKeys)) {
        await storage.removeMany(batch);
        erased.push(...batch.flatMap((key) => records.get(key) ?? []));
        batch.forEach((key) => records.delete(key));
      }
      if (pullCursor !== undefined && pullCursor !== metadata.pullCursor) {
        await storage.setMany({ [METADATA_KEY]: JSON.stringify({ ...metadata, pullCursor }) });
        metadata = { ...metadata, pullCursor };
      }
    } finally {
      if (written.length + erased.length > 0) {
        store.setState(updateLibraryData(store.getState(), written, erased), true);
      }
    }
  }

  return {
    store,
    records,
    get unreadableKeys() {
      return [...unreadableKeys];
    },
    onCommit: commits.subscribe,
    getMetadata: () => metadata,
    commit: (build) =>
      enqueue(async () => {
        const now = clock.getNow();
        const context = { today: getLocalDate(now), now: now.toISOString(), createId };
        const writes = applyChanges(records, build(store.getState(), context), createTimestamp());
        if (writes.size > 0) {
          await write({ writes }).finally(() => commits.emit());
        }
      }),
    transact: (build) => enqueue(() => write(build(createTimestamp))),
    saveClubDates: (dates) =>
      enqueue(async () => {
        await storage.setMany({ [CLUB_DATES_KEY]: JSON.stringify(dates) });
        store.setState({ clubDates: dates });
      }),
    async close() {
      isClosed = true;
      await enqueueTask(() => Promise.resolve());
    },
  };
}
