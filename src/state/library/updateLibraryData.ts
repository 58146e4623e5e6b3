import type {
  AlertOverride,
  Annotation,
  Book,
  ClubDate,
  LibraryData,
  Plan,
  Profile,
  ProgressLog,
} from '@/domain/records';

import { RecordMap } from './RecordMap';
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
  const logsByBookId = new RecordMap<ProgressLog[]>();
  const books = new RecordMap<Book>();
  const plans = new RecordMap<Plan>();
  const annotations = new RecordMap<Annotation>();
  const alertOverrides = new RecordMap<AlertOverride>();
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
    } else if (type === 'book') {
      books.set(record.id, record);
    } else if (type === 'plan') {
      plans.set(record.id, record);
    } else if (type === 'annotation') {
      annotations.set(record.id, record);
    } else if (type === 'alertOverride') {
      alertOverrides.set(record.id, record);
    } else {
      profile = record;
    }
  }
  return { profile, books, plans, logsByBookId, annotations, alertOverrides, clubDates };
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
  const copies: Partial<Record<MapName, RecordMap<object>>> = {};
  const copyMap = (name: MapName) => (copies[name] ??= RecordMap.copy<object>(data[name]));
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
    const map: Pick<RecordMap<object>, 'set' | 'delete'> = stored.type === 'log'
      ? editLogs(stored.record.bookId)
      : copyMap(MAP_NAMES[stored.type]);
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
