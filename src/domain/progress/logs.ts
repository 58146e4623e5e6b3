import type { Book, CalendarDate, Progress, ProgressLog, ProgressUnit } from '../records';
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

type Position = Pick<ProgressLog, 'value' | 'unit' | 'total'>;

/** Converts the value of a log to the unit of `progress`, rounding down. */
export function convertLogValue(
  log: Position,
  { unit, total }: Pick<Progress, 'unit' | 'total'>,
): number {
  if (log.unit === unit) {
    return Math.min(log.value, total ?? log.value);
  }
  return total === null ? 0 : Math.floor((log.value * total) / log.total);
}

/** The edition's page or chapter count. Null when it is unknown, and for percent. */
export function getEditionTotal(book: Book, unit: ProgressUnit): number | null {
  return { pages: book.pageCount, chapters: book.chapterCount, percent: null }[unit];
}

/** Converts a log by the book's present length, which may have been edited since the log. */
export function convertToBookUnit(
  log: Position,
  book: Book,
  scale: Pick<Progress, 'unit' | 'total'> = book.progress,
): number {
  const total = getEditionTotal(book, log.unit) ?? log.total;
  return convertLogValue({ value: Math.min(log.value, total), unit: log.unit, total }, scale);
}

/** Derives `current` from the logs of the current read. A book without logs keeps its value. */
export function computeCurrent(book: Book, logs: readonly ProgressLog[]): number {
  const latest = listCurrentLogs(book, logs).at(-1);
  if (latest) {
    return convertToBookUnit(latest, book);
  }
  return logs.length === 0 ? book.progress.current : 0;
}

/**
 * Derives the progress of a book that was merged field by field. A log on one device writes
 * `progress`, and so can carry an outdated `total` past an edit of the length on another.
 */
export function reconcileProgress(book: Book, logs: readonly ProgressLog[]): Progress {
  const { unit } = book.progress;
  const total = getEditionTotal(book, unit) ?? book.progress.total;
  const current = Math.min(book.progress.current, total ?? Infinity);
  return applyLogs({ ...book, progress: { unit, total, current } }, logs).progress;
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

/** Whether the current read has a log, voided or not. */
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
