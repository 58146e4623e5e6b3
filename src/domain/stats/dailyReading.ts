import { convertLogValue, listEffectiveLogs } from '../progress/logs';
import type { Book, CalendarDate, ProgressLog } from '../records';

/** A day on which a book advanced. */
export interface ReadingDay {
  date: CalendarDate;
  /** The net pages read. Null when progress is not in pages and the page count is unknown. */
  pageCount: number | null;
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

export function listReadingDaysOfBook(book: Book, logs: readonly ProgressLog[]): ReadingDay[] {
  const days: ReadingDay[] = [];
  for (const { opening, closing } of listDaysOfReads(logs)) {
    const pageTotal = closing.unit === 'pages' ? closing.total : book.pageCount;
    const scale = pageTotal === null ? closing : { unit: 'pages' as const, total: pageTotal };
    const gain = convertLogValue(closing, scale) - (opening ? convertLogValue(opening, scale) : 0);
    if (gain > 0) {
      days.push({ date: closing.date, pageCount: pageTotal === null ? null : gain });
    }
  }
  return days;
}
