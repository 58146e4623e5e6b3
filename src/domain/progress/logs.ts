import type { Book, CalendarDate, Progress, ProgressLog } from '../records';
import { compareText } from '../text';

function compareLogs(left: ProgressLog, right: ProgressLog): number {
  return (
    left.readIndex - right.readIndex ||
    Number(right.kind === 'baseline') - Number(left.kind === 'baseline') ||
    compareText(left.date, right.date) ||
    compareText(left.loggedAt, right.loggedAt) ||
    compareText(left.id, right.id)
  );
}

/** Returns the logs of one book that no other log voids, in reading order. */
export function listEffectiveLogs(logs: readonly ProgressLog[]): ProgressLog[] {
  const voidedIds = new Set(logs.map((log) => log.replacesLogId));
  return logs
    .filter((log) => log.kind !== 'retraction' && !voidedIds.has(log.id))
    .sort(compareLogs);
}

/** Converts the value of a log to the unit of `progress`, rounding down. */
export function convertLogValue(
  log: Pick<ProgressLog, 'value' | 'unit' | 'total'>,
  { unit, total }: Pick<Progress, 'unit' | 'total'>,
): number {
  if (log.unit === unit) {
    return Math.min(log.value, total ?? log.value);
  }
  return total === null ? 0 : Math.floor((log.value * total) / log.total);
}

/** Derives `current` from the logs of the current read. A read without logs keeps its value. */
export function computeCurrent(book: Book, logs: readonly ProgressLog[]): number {
  const logsOfRead = logs.filter((log) => log.readIndex === book.readIndex);
  if (logsOfRead.length === 0) {
    return book.progress.current;
  }
  const latest = listEffectiveLogs(logsOfRead).at(-1);
  return latest ? convertLogValue(latest, book.progress) : 0;
}

/** The latest reading date among the effective logs of one book. */
export function getLastLogDate(logs: readonly ProgressLog[]): CalendarDate | null {
  const dates = listEffectiveLogs(logs).map((log) => log.date);
  return dates.sort().at(-1) ?? null;
}

/** Returns the effective logs of the current read, in reading order. */
export function listCurrentLogs(book: Book, logs: readonly ProgressLog[]): ProgressLog[] {
  return listEffectiveLogs(logs).filter((log) => log.readIndex === book.readIndex);
}

/** Whether the current read has a log, voided or not. Without one, `current` is not derived. */
export function hasAnyLog(book: Book, logs: readonly ProgressLog[]): boolean {
  return logs.some((log) => log.readIndex === book.readIndex);
}

export function hasLoggedReading(book: Book, logs: readonly ProgressLog[]): boolean {
  return listCurrentLogs(book, logs).some((log) => log.kind === 'reading');
}

/** Returns `book` with `current` derived from `logs`. */
export function applyLogs(book: Book, logs: readonly ProgressLog[]): Book {
  return { ...book, progress: { ...book.progress, current: computeCurrent(book, logs) } };
}
