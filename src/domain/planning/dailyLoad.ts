import type { Book, CalendarDate } from '../records';
import type { PlannedBook } from './replan';
import { listMilestoneRanges, type ScheduleDraft } from './schedule';

export interface CombinedLoad {
  /** The number of other books with reading due on a day of the schedule. */
  otherBookCount: number;
  /** The number of books left out of the page figures, because their page count is unknown. */
  uncountedBookCount: number;
  /** Over the days that the schedule shares with another. */
  averagePageCount: number;
  peak: { date: CalendarDate; pageCount: number };
}

/** The pages still to read for each undone milestone; 0 when the page count is unknown. */
function getPageCountsByDate(book: Book, schedule: ScheduleDraft): Map<CalendarDate, number> {
  const pagesPerUnit = schedule.unit === 'pages' ? 1 : (book.pageCount ?? 0) / schedule.total;
  const { current } = book.progress;
  return new Map(
    listMilestoneRanges(schedule)
      .filter(({ targetValue }) => targetValue > current)
      .map(({ date, startValue, targetValue }) => [
        date,
        (targetValue - Math.max(startValue, current)) * pagesPerUnit,
      ]),
  );
}

/** Adds the other plans to `schedule`, day by day. Null when they share no day with it. */
export function getCombinedLoad(
  book: Book,
  schedule: ScheduleDraft,
  plannedBooks: readonly PlannedBook[],
): CombinedLoad | null {
  const ownPageCounts = getPageCountsByDate(book, schedule);
  const sharedPageCounts = new Map<CalendarDate, number>();
  const overlappingBooks = new Set<Book>();
  for (const other of plannedBooks.filter((planned) => planned.book.id !== book.id)) {
    for (const [date, pageCount] of getPageCountsByDate(other.book, other.status.schedule)) {
      const subtotal = sharedPageCounts.get(date) ?? ownPageCounts.get(date);
      if (subtotal !== undefined) {
        sharedPageCounts.set(date, subtotal + pageCount);
        overlappingBooks.add(other.book);
      }
    }
  }
  const days = [...ownPageCounts.keys()]
    .filter((date) => sharedPageCounts.has(date))
    .map((date) => ({ date, pageCount: Math.round(sharedPageCounts.get(date) ?? 0) }));
  if (days.length === 0) {
    return null;
  }
  const uncountedBooks = [book, ...overlappingBooks].filter(
    ({ progress, pageCount }) => progress.unit !== 'pages' && pageCount === null,
  );
  return {
    otherBookCount: overlappingBooks.size,
    uncountedBookCount: uncountedBooks.length,
    averagePageCount: Math.round(days.reduce((sum, day) => sum + day.pageCount, 0) / days.length),
    peak: days.reduce((peak, day) => (day.pageCount > peak.pageCount ? day : peak)),
  };
}
