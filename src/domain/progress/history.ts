import type { Book, PastRead, ProgressLog } from '../records';
import { convertToBookUnit, listEffectiveLogs } from './logs';

export interface HistoryEntry {
  log: ProgressLog;
  /** The change since the preceding log of the read, in the unit of `log`. */
  amount: number;
}

export interface ReadHistory extends PastRead {
  readIndex: number;
  /** Newest first. */
  entries: HistoryEntry[];
}

/** Lists every read of a book with its effective logs, the current read first. */
export function listReads(book: Book, logs: readonly ProgressLog[]): ReadHistory[] {
  const effectiveLogs = listEffectiveLogs(logs);
  const reads = Array.from({ length: book.readIndex + 1 }, (_, readIndex) => {
    const read = readIndex === book.readIndex ? book : book.pastReads[readIndex];
    const entries = effectiveLogs
      .filter((log) => log.readIndex === readIndex)
      .map((log, index, logsOfRead) => {
        const previous = logsOfRead[index - 1];
        return { log, amount: log.value - (previous ? convertToBookUnit(previous, book, log) : 0) };
      });
    const { startedAt = null, finishedAt = null, isAbandoned = false } = read ?? {};
    return { readIndex, startedAt, finishedAt, isAbandoned, entries: entries.reverse() };
  });
  return reads.reverse();
}
