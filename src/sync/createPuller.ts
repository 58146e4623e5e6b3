import type { Schemas } from '@/api/types';
import type { TypedRecord } from '@/domain/changes';
import type { RecordType } from '@/domain/records';
import type { Library, Transaction } from '@/state/library/openLibrary';
import { getRecordKey, type StoredRecord } from '@/state/library/storedRecord';

import { applyDeletions } from './applyDeletions';
import { mergeRecords } from './mergeRecords';
import { getStoredKey } from './pendingRecords';
import type { SyncDependencies } from './pushChanges';

type Page = Schemas['SyncPage'];

export interface Puller {
  /** Downloads and stores every change after the cursor. */
  pullChanges(): Promise<void>;
  /** Makes the next pull download the whole library. */
  resetCursor(): void;
}

/** Indexes the latest version of each record in `pages`, books before their descendants. */
function indexRecords(pages: readonly Page[]): Map<string, TypedRecord> {
  const records = new Map<string, TypedRecord>();
  function addRecords(type: RecordType, select: (page: Page) => { id: string }[]): void {
    for (const record of pages.flatMap(select)) {
      records.set(getRecordKey(type, record.id), { type, record } as TypedRecord);
    }
  }
  addRecords('profile', (page) => (page.profile ? [page.profile] : []));
  addRecords('book', (page) => page.books);
  addRecords('plan', (page) => page.plans);
  addRecords('log', (page) => page.logs);
  addRecords('annotation', (page) => page.annotations);
  addRecords('alertOverride', (page) => page.alertOverrides);
  return records;
}

/**
 * Returns the transaction that turns `library.records` into `merged`. It writes books first and
 * erases them last, so an interrupted one leaves no orphan and is completed by the next pull.
 */
function createTransaction(library: Library, merged: Map<string, StoredRecord>): Transaction {
  const changed = [...merged].filter(([key, stored]) => library.records.get(key) !== stored);
  const erased = [...library.records].filter(([key]) => !merged.has(key));
  const isBook = ([, stored]: [string, StoredRecord]) => stored.type === 'book';
  const isOther = (entry: [string, StoredRecord]) => !isBook(entry);
  return {
    writes: new Map([...changed.filter(isBook), ...changed.filter(isOther)]),
    erasedKeys: [...erased.filter(isOther), ...erased.filter(isBook)].map(([, stored]) =>
      getStoredKey(stored),
    ),
  };
}

export function createPuller({ library, api, services }: SyncDependencies): Puller {
  // A page can hold a log whose book is in a later one, so pages are stored together. They wait
  // here across failed requests, and an interrupted download continues.
  let pages: Page[] = [];
  let isCursorReset = false;

  function applyPages(createTimestamp: () => number): Transaction {
    const pulledRecords = indexRecords(pages);
    const deletions = pages.flatMap((page) => page.deletions);
    if (pulledRecords.size + deletions.length === 0) {
      return { writes: new Map() };
    }
    const merged = new Map(library.records);
    for (const key of library.unreadableKeys) {
      if (pulledRecords.has(key)) {
        merged.delete(key);
      }
    }
    mergeRecords(merged, pulledRecords, createTimestamp);
    applyDeletions(merged, deletions, { createId: services.createId, createTimestamp });
    return createTransaction(library, merged);
  }

  return {
    async pullChanges() {
      if (isCursorReset) {
        await library.transact(() => ({ writes: new Map(), pullCursor: 0 }));
        pages = [];
        isCursorReset = false;
      }
      let page: Page;
      do {
        const cursor = pages.at(-1)?.cursor ?? library.getMetadata().pullCursor;
        const query = { cursor, client: services.configuration.appVersion };
        page = await api.get('/api/v1/sync/pull', { query });
        if (!Number.isInteger(page.cursor)) {
          throw new Error(`The answer to the pull at cursor ${cursor} is not a page.`);
        }
        pages.push(page);
      } while (page.hasMore);

      const pullCursor = page.cursor;
      await library.transact((createTimestamp) => ({ ...applyPages(createTimestamp), pullCursor }));
      pages = [];
    },
    resetCursor: () => void (isCursorReset = true),
  };
}
