import type { ClubDate, LibraryData, Profile, ProgressLog } from '@/domain/records';

import type { StoredRecord } from './storedRecord';

type MapName = 'books' | 'plans' | 'logsByBookId' | 'annotations' | 'alertOverrides';

const MAP_NAMES = {
  book: 'books',
  plan: 'plans',
  annotation: 'annotations',
  alertOverride: 'alertOverrides',
} as const;

/** Indexes the records of a database. `profile` applies unless `records` holds one. */
export function createLibraryData(
  records: Iterable<StoredRecord>,
  { profile, clubDates }: { profile: Profile; clubDates: ClubDate[] },
): LibraryData {
  const logsByBookId = new Map<string, ProgressLog[]>();
  const maps = {
    books: new Map(),
    plans: new Map(),
    annotations: new Map(),
    alertOverrides: new Map(),
  };
  for (const { type, record, deletedAt } of records) {
    if (deletedAt !== undefined) {
      continue;
    }
    if (type === 'log') {
      const logs = logsByBookId.get(record.bookId);
      if (logs) {
        logs.push(record);
      } else {
        logsByBookId.set(record.bookId, [record]);
      }
    } else if (type === 'profile') {
      profile = record;
    } else {
      maps[MAP_NAMES[type]].set(record.id, record);
    }
  }
  return { ...maps, logsByBookId, profile, clubDates };
}

/**
 * Returns `data` with `written` applied and `erased` dropped. Only the maps that change are
 * copied, so selectors of the others keep their results.
 */
export function updateLibraryData(
  data: LibraryData,
  written: Iterable<StoredRecord>,
  erased: Iterable<StoredRecord>,
): LibraryData {
  const copies: Partial<Record<MapName, Map<string, unknown>>> = {};
  const copyMap = (name: MapName) => (copies[name] ??= new Map<string, unknown>(data[name]));
  const logEditsByBookId = new Map<string, Map<string, ProgressLog>>();
  let { profile } = data;

  function editLogs(bookId: string): Map<string, ProgressLog> {
    let logs = logEditsByBookId.get(bookId);
    if (!logs) {
      logs = new Map(data.logsByBookId.get(bookId)?.map((log) => [log.id, log]));
      logEditsByBookId.set(bookId, logs);
    }
    return logs;
  }

  function apply(stored: StoredRecord, isPresent: boolean): void {
    if (stored.type === 'profile') {
      profile = stored.record;
      return;
    }
    const map: Map<string, unknown> =
      stored.type === 'log' ? editLogs(stored.record.bookId) : copyMap(MAP_NAMES[stored.type]);
    if (isPresent) {
      map.set(stored.record.id, stored.record);
    } else {
      map.delete(stored.record.id);
    }
  }

  for (const stored of erased) {
    apply(stored, false);
  }
  for (const stored of written) {
    apply(stored, stored.deletedAt === undefined);
  }
  for (const [bookId, logs] of logEditsByBookId) {
    if (logs.size > 0) {
      copyMap('logsByBookId').set(bookId, [...logs.values()]);
    } else {
      copyMap('logsByBookId').delete(bookId);
    }
  }
  return { ...data, ...(copies as Partial<LibraryData>), profile };
}
