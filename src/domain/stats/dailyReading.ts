import { convertLogValue, listEffectiveLogs } from '../progress/logs';
import type { Book, CalendarDate, LibraryData, ProgressLog } from '../records';

export interface DailyReading {
  /** The net pages of each day, summed over books. Days without pages are absent. */
  pagesByDate: Map<CalendarDate, number>;
  /** Every day on which a book advanced, also when its page count is unknown. */
  activeDates: Set<CalendarDate>;
  /** The days on which each book advanced by an amount that cannot be counted in pages. */
  uncountedDatesByBookId: Map<string, CalendarDate[]>;
}

interface DayOfRead {
  /** The last log before the day, or undefined when the read starts from zero. */
  opening: ProgressLog | undefined;
  closing: ProgressLog;
}

/** Returns the last log of each day of each read, with the log that precedes the day. */
function listDaysOfReads(logs: readonly ProgressLog[]): DayOfRead[] {
  const days: DayOfRead[] = [];
  let previous: ProgressLog | undefined;
  for (const log of listEffectiveLogs(logs)) {
    const opening = previous?.readIndex === log.readIndex ? previous : undefined;
    const day = days.at(-1);
    if (day && day.closing === opening && opening.date === log.date) {
      day.closing = log;
    } else if (log.kind !== 'baseline') {
      days.push({ opening, closing: log });
    }
    previous = log;
  }
  return days;
}

function getPageCount(book: Book, { opening, closing }: DayOfRead): number | null {
  if (closing.unit === 'pages') {
    return closing.total;
  }
  return book.pageCount ?? (opening?.unit === 'pages' ? opening.total : null);
}

function computeGain({ opening, closing }: DayOfRead, scale: Pick<ProgressLog, 'unit' | 'total'>) {
  return convertLogValue(closing, scale) - (opening ? convertLogValue(opening, scale) : 0);
}

export function computeDailyReading({
  books,
  logsByBookId,
}: Pick<LibraryData, 'books' | 'logsByBookId'>): DailyReading {
  const pagesByDate = new Map<CalendarDate, number>();
  const activeDates = new Set<CalendarDate>();
  const uncountedDatesByBookId = new Map<string, CalendarDate[]>();

  for (const [bookId, logs] of logsByBookId) {
    const book = books.get(bookId);
    if (!book) {
      continue;
    }
    for (const day of listDaysOfReads(logs)) {
      const { date } = day.closing;
      const pageCount = getPageCount(book, day);
      const gain = computeGain(day, pageCount ? { unit: 'pages', total: pageCount } : day.closing);
      if (gain <= 0) {
        continue;
      }
      activeDates.add(date);
      if (pageCount) {
        pagesByDate.set(date, (pagesByDate.get(date) ?? 0) + gain);
      } else {
        const dates = uncountedDatesByBookId.get(bookId) ?? [];
        dates.push(date);
        uncountedDatesByBookId.set(bookId, dates);
      }
    }
  }
  return { pagesByDate, activeDates, uncountedDatesByBookId };
}
