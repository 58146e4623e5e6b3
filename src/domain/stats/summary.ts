import { listMilestones } from '../planning/milestones';
import type { Book, CalendarDate, LibraryData } from '../records';
import { listReadingDaysOfBook } from './dailyReading';

export type StatsData = Pick<LibraryData, 'books' | 'plans' | 'logsByBookId'>;

/** One completed read. A book that was read twice has two. */
export interface Finish {
  book: Book;
  date: CalendarDate | null;
}

export interface PeriodSummary {
  /** The net pages of each day, summed over books. Days without pages are absent. */
  pagesByDate: Map<CalendarDate, number>;
  pageCount: number;
  finishes: Finish[];
  /** The books that were finished or advanced, without the ones that were given up. */
  books: Book[];
  /** The books whose progress could not be converted to pages. */
  uncountedBookCount: number;
  milestones: { metCount: number; totalCount: number };
}

function listFinishesOfBook(book: Book): Finish[] {
  const reads = book.status === 'finished' ? [...book.pastReads, book] : book.pastReads;
  return reads.filter((read) => !read.isAbandoned).map((read) => ({ book, date: read.finishedAt }));
}

/** Did-not-finish reads are left out. */
export function listFinishes(books: LibraryData['books']): Finish[] {
  return [...books.values()].flatMap(listFinishesOfBook);
}

/** Counts dated finishes by the first `keyLength` characters of the date: 4 for years, 7 for months. */
export function countFinishesBy(
  finishes: readonly Finish[],
  keyLength: 4 | 7,
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { date } of finishes) {
    const key = date?.slice(0, keyLength);
    if (key) {
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
  }
  return counts;
}

/** A null `firstDate` covers all time, including finishes whose date is unknown. */
export function summarizePeriod(
  { books, plans, logsByBookId }: StatsData,
  firstDate: CalendarDate | null,
  today: CalendarDate,
): PeriodSummary {
  const isInPeriod = (date: CalendarDate | null) =>
    firstDate === null || (date !== null && firstDate <= date && date <= today);
  const summary: PeriodSummary = {
    pagesByDate: new Map(),
    pageCount: 0,
    finishes: [],
    books: [],
    uncountedBookCount: 0,
    milestones: { metCount: 0, totalCount: 0 },
  };

  for (const book of books.values()) {
    const logs = logsByBookId.get(book.id);
    const days = logs
      ? listReadingDaysOfBook(book, logs).filter(({ date }) => isInPeriod(date))
      : [];
    for (const { date, pageCount } of days) {
      if (pageCount !== null) {
        summary.pagesByDate.set(date, (summary.pagesByDate.get(date) ?? 0) + pageCount);
        summary.pageCount += pageCount;
      }
    }
    if (days.some(({ pageCount }) => pageCount === null)) {
      summary.uncountedBookCount++;
    }

    const finishes = listFinishesOfBook(book).filter(({ date }) => isInPeriod(date));
    summary.finishes.push(...finishes);
    const isAbandoned = book.status === 'finished' && book.isAbandoned;
    if (finishes.length > 0 || (days.length > 0 && !isAbandoned)) {
      summary.books.push(book);
    }

    const plan = plans.get(book.id);
    for (const { date, state } of plan ? listMilestones(book, plan, today) : []) {
      if (state !== 'due' && date <= today && isInPeriod(date)) {
        summary.milestones.totalCount++;
        summary.milestones.metCount += state === 'done' ? 1 : 0;
      }
    }
  }
  return summary;
}
