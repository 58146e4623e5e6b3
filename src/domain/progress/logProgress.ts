import { type BuildChanges, type Change, type EditContext, putRecord } from '../changes';
import { type BookRecords, getBookRecords } from '../planning/replan';
import type { Book, CalendarDate, Instant, ProgressLog } from '../records';
import { applyLogs, getLastLogDate, hasAnyLog, listCurrentLogs } from './logs';
import { applyScale, type Scale } from './units';

function isValidProgress(value: number, total: number): boolean {
  return Number.isInteger(value) && value >= 0 && value <= total;
}

/** Later than every `loggedAt` of the book, so that a clock set back cannot reorder logs. */
function getNextLoggedAt(logs: readonly ProgressLog[], now: Instant): Instant {
  const latest = logs.reduce((max, log) => Math.max(max, Date.parse(log.loggedAt)), 0);
  return new Date(Math.max(Date.parse(now), latest + 1)).toISOString();
}

type LogFields = Pick<ProgressLog, 'kind' | 'value' | 'total'> & Partial<ProgressLog>;

function createLog(records: BookRecords, fields: LogFields, context: EditContext): ProgressLog {
  return {
    id: context.createId(),
    bookId: records.book.id,
    unit: records.book.progress.unit,
    readIndex: records.book.readIndex,
    date: context.today,
    loggedAt: getNextLoggedAt(records.logs, context.now),
    replacesLogId: null,
    ...fields,
  };
}

export function createRetraction(log: ProgressLog, context: EditContext): ProgressLog {
  const id = context.createId();
  return { ...log, id, kind: 'retraction', loggedAt: context.now, replacesLogId: log.id };
}

/** Returns the log that makes `value` the start of the read, or none when it already is. */
export function createBaselineLogs(
  records: BookRecords,
  { value, total }: { value: number; total: number },
  context: EditContext,
): ProgressLog[] {
  const { book, logs } = records;
  if (value === book.progress.current) {
    return [];
  }
  const replacesLogId = listCurrentLogs(book, logs).at(-1)?.id ?? null;
  return [createLog(records, { kind: 'baseline', value, total, replacesLogId }, context)];
}

/** Returns a baseline for progress that arrived without a log, so it never counts as reading. */
export function createMissingBaseline(records: BookRecords, context: EditContext): ProgressLog[] {
  const { total, current } = records.book.progress;
  return total !== null && current > 0 && !hasAnyLog(records.book, records.logs)
    ? [createLog(records, { kind: 'baseline', value: current, total }, context)]
    : [];
}

/** Stores `newLogs`, and `book` with the `current` that results. */
export function appendLogs(
  { book, logs }: Pick<BookRecords, 'book' | 'logs'>,
  newLogs: readonly ProgressLog[],
): Change[] {
  return [
    ...newLogs.map((log) => putRecord('log', log)),
    putRecord('book', applyLogs(book, [...logs, ...newLogs])),
  ];
}

function startReading(book: Book, date: CalendarDate): Book {
  return {
    ...book,
    status: book.status === 'want' ? 'reading' : book.status,
    startedAt: book.startedAt !== null && book.startedAt < date ? book.startedAt : date,
  };
}

export interface LogInput {
  value: number;
  /** Defaults to today. */
  date?: CalendarDate;
  kind?: 'reading' | 'baseline';
  /** Required while the book's total is unknown. */
  scale?: Scale;
}

/** Returns the changes that log `input`, or none when it is out of range or postdated. */
export function buildLogChanges(
  records: BookRecords,
  input: LogInput,
  context: EditContext,
): Change[] {
  const { logs } = records;
  const { value, date = context.today, kind = 'reading', scale } = input;
  const book = scale ? applyScale(records.book, logs, scale) : records.book;
  const { total } = book.progress;
  if (total === null || !isValidProgress(value, total) || date > context.today) {
    return [];
  }
  const scaled = { ...records, book };
  const newLogs = createMissingBaseline(scaled, context);
  // After travelling west, the latest log can be dated tomorrow. Today's log must still follow it.
  const lastLogDate = getLastLogDate(logs) ?? date;
  const logDate = date === context.today && lastLogDate > date ? lastLogDate : date;
  const withBaseline = { ...scaled, logs: [...logs, ...newLogs] };
  newLogs.push(createLog(withBaseline, { kind, value, total, date: logDate }, context));
  return appendLogs({ book: value > 0 ? startReading(book, date) : book, logs }, newLogs);
}

export function logProgress(bookId: string, input: LogInput): BuildChanges {
  return (data, context) => {
    const records = getBookRecords(data, bookId);
    return records ? buildLogChanges(records, input, context) : [];
  };
}

/** Whether a log dated `date` would leave `current` as it is, because a later one exists. */
export function hasLaterReading(
  { book, logs }: Pick<BookRecords, 'book' | 'logs'>,
  date: CalendarDate,
): boolean {
  return listCurrentLogs(book, logs).some((log) => log.kind === 'reading' && log.date > date);
}

/**
 * Raises `current` to `targetValue`, capped at the total. It never lowers `current`. The log is
 * dated `readDate`, or today when that is absent or a later log would supersede it.
 */
export function logMilestone(
  bookId: string,
  targetValue: number,
  readDate?: CalendarDate,
): BuildChanges {
  return (data, context) => {
    const records = getBookRecords(data, bookId);
    const value = Math.min(targetValue, records?.book.progress.total ?? 0);
    if (!records || value <= records.book.progress.current) {
      return [];
    }
    const date = readDate && !hasLaterReading(records, readDate) ? readDate : context.today;
    return buildLogChanges(records, { value, date }, context);
  };
}

/** Follows the replacements of `log`, which an undo or another device may have added. */
function findLatestVersion(log: ProgressLog, logs: readonly ProgressLog[]): ProgressLog {
  const replacement = logs.find(({ replacesLogId }) => replacesLogId === log.id);
  return replacement ? findLatestVersion(replacement, logs) : log;
}

/** Replaces `log`. The correction keeps `loggedAt`, and so its position among that day's logs. */
export function correctLog(
  log: ProgressLog,
  { value, date }: Pick<ProgressLog, 'value' | 'date'>,
): BuildChanges {
  return (data, context) => {
    const records = getBookRecords(data, log.bookId);
    const isPostdated = date > context.today && date !== log.date;
    if (!records || !isValidProgress(value, log.total) || isPostdated) {
      return [];
    }
    const replacesLogId = findLatestVersion(log, records.logs).id;
    const correction = { ...log, id: context.createId(), value, date, replacesLogId };
    const { book, logs } = records;
    const movesStart =
      log.readIndex === book.readIndex && book.startedAt !== null && date < log.date;
    return appendLogs({ book: movesStart ? startReading(book, date) : book, logs }, [correction]);
  };
}

export function retractLog(log: ProgressLog): BuildChanges {
  return (data, context) => {
    const records = getBookRecords(data, log.bookId);
    return records
      ? appendLogs(records, [createRetraction(findLatestVersion(log, records.logs), context)])
      : [];
  };
}
