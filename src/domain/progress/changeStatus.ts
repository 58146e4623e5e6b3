import { type BuildChanges, type Change, type EditContext, putRecord } from '../changes';
import { type DisplayStatus, getDisplayStatus } from '../library/status';
import { type BookRecords, getBookRecords, removePlan } from '../planning/replan';
import type { Book, CalendarDate } from '../records';
import { buildLogChanges } from './logProgress';
import { hasAnyLog, hasLoggedReading } from './logs';

function applyStatus(book: Book, status: DisplayStatus, today: CalendarDate): Book {
  const unfinished = { ...book, isPaused: false, isAbandoned: false, finishedAt: null };
  switch (status) {
    case 'want':
      return {
        ...unfinished,
        status,
        startedAt: book.progress.current > 0 ? book.startedAt : null,
      };
    case 'reading':
    case 'paused':
      return {
        ...unfinished,
        status: 'reading',
        isPaused: status === 'paused',
        startedAt: book.startedAt ?? today,
      };
    case 'finished':
    case 'abandoned':
      return {
        ...unfinished,
        status: 'finished',
        isAbandoned: status === 'abandoned',
        finishedAt: book.status === 'finished' ? book.finishedAt : today,
      };
  }
}

/** The amount that finishing logs today. It is 0 for a book whose reading was never logged. */
export function getUnloggedAmount({ book, logs }: BookRecords): number {
  const { total, current } = book.progress;
  const isTracked = book.status !== 'finished' && hasLoggedReading(book, logs);
  return isTracked && total !== null ? total - current : 0;
}

function buildStatusChanges(
  records: BookRecords,
  status: DisplayStatus,
  context: EditContext,
): Change[] {
  const book = applyStatus(records.book, status, context.today);
  if (getDisplayStatus(records.book) === 'finished' && !hasAnyLog(book, records.logs)) {
    // Its progress only reflected the finished status, as it does for an imported book.
    return [putRecord('book', { ...book, progress: { ...book.progress, current: 0 } })];
  }
  const amount = status === 'finished' ? getUnloggedAmount(records) : 0;
  return amount > 0
    ? buildLogChanges({ ...records, book }, { value: book.progress.current + amount }, context)
    : [putRecord('book', book)];
}

export function changeStatus(bookId: string, status: DisplayStatus): BuildChanges {
  return (data, context) => {
    const records = getBookRecords(data, bookId);
    return records && getDisplayStatus(records.book) !== status
      ? buildStatusChanges(records, status, context)
      : [];
  };
}

/** Starts a new read of a finished book. The earlier dates, logs and milestones stay as history. */
export function readAgain(bookId: string): BuildChanges {
  return (data, context) => {
    const book = data.books.get(bookId);
    if (book?.status !== 'finished') {
      return [];
    }
    const { startedAt, finishedAt, isAbandoned } = book;
    const restarted: Book = {
      ...applyStatus(book, 'reading', context.today),
      startedAt: context.today,
      readIndex: book.readIndex + 1,
      pastReads: [...book.pastReads, { startedAt, finishedAt, isAbandoned }],
      progress: { ...book.progress, current: 0 },
    };
    return [...removePlan(bookId)(data, context), putRecord('book', restarted)];
  };
}

export function finishBook(bookId: string, rating: number | null): BuildChanges {
  return (data, context) => {
    const records = getBookRecords(data, bookId);
    return records && records.book.status !== 'finished'
      ? buildStatusChanges({ ...records, book: { ...records.book, rating } }, 'finished', context)
      : [];
  };
}

/** Whether the total is reached while the book is not marked finished. */
export function isAwaitingFinish({ status, progress }: Book): boolean {
  return status !== 'finished' && progress.current === progress.total;
}
