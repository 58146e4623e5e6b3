import { addDays } from '../dates';
import { isDateExcluded } from '../planning/readingDays';
import type { CalendarDate, LibraryData } from '../records';
import { listReadingDaysOfBook } from './dailyReading';

export type StreakData = Pick<LibraryData, 'books' | 'plans' | 'logsByBookId'>;

type DateTest = (date: CalendarDate) => boolean;

/** Evaluates a book's logs only when one of its dates is asked about, which keeps Home fast. */
function indexActivity({ books, logsByBookId }: StreakData) {
  const bookIdsByDate = new Map<CalendarDate, string[]>();
  logsByBookId.forEach((logs, bookId) => {
    for (const { date } of logs) {
      if (!bookIdsByDate.get(date)?.push(bookId)) {
        bookIdsByDate.set(date, [bookId]);
      }
    }
  });

  const activeDates = new Set<CalendarDate>();
  const evaluatedBookIds = new Set<string>();
  const isActive: DateTest = (date) =>
    (bookIdsByDate.get(date) ?? []).some((bookId) => {
      const book = books.get(bookId);
      if (book && !evaluatedBookIds.has(bookId)) {
        evaluatedBookIds.add(bookId);
        const days = listReadingDaysOfBook(book, logsByBookId.get(bookId) ?? []);
        days.forEach((day) => activeDates.add(day.date));
      }
      return activeDates.has(date);
    });
  return { loggedDates: bookIdsByDate.keys(), isActive };
}

/** A rest day lies within at least one plan, and no plan that runs then asks for reading. */
function createRestDayTest({ books, plans }: StreakData): DateTest {
  const spans = [...plans.values()].flatMap(({ id, schedule, archivedMilestones }) => {
    const book = books.get(id);
    if (!book || !schedule || (book.status === 'reading' && book.isPaused)) {
      return [];
    }
    const archived = archivedMilestones.filter(({ readIndex }) => readIndex === book.readIndex);
    const first = archived[0]?.date ?? schedule.startDate;
    const last = (book.status === 'finished' && book.finishedAt) || schedule.endDate;
    return [{ first, last, schedule, archived }];
  });

  return (date) => {
    const running = spans.filter(({ first, last }) => first <= date && date <= last);
    return (
      running.length > 0 &&
      running.every(({ schedule, archived }) =>
        date < schedule.startDate
          ? isDateExcluded(schedule, date) && archived.every((past) => past.date !== date)
          : schedule.milestones.every((milestone) => milestone.date !== date),
      )
    );
  };
}

/** Counts the days of reading in the streak that reaches `lastDate`. Rest days count for nothing. */
function countStreak(lastDate: CalendarDate, isActive: DateTest, isRestDay: DateTest) {
  let dayCount = 0;
  let date = lastDate;
  for (; isActive(date) || isRestDay(date); date = addDays(date, -1)) {
    dayCount += isActive(date) ? 1 : 0;
  }
  return { dayCount, breakDate: date };
}

/** Today does not break the streak before it is over. */
export function computeCurrentStreak(data: StreakData, today: CalendarDate): number {
  const { isActive } = indexActivity(data);
  const lastDate = isActive(today) ? today : addDays(today, -1);
  return countStreak(lastDate, isActive, createRestDayTest(data)).dayCount;
}

export function computeLongestStreak(data: StreakData): number {
  const { loggedDates, isActive } = indexActivity(data);
  const isRestDay = createRestDayTest(data);
  let longest = 0;
  let breakDate: CalendarDate | null = null;
  for (const date of [...loggedDates].sort().reverse()) {
    if (breakDate === null || date < breakDate) {
      const streak = countStreak(date, isActive, isRestDay);
      longest = Math.max(longest, streak.dayCount);
      breakDate = streak.breakDate;
    }
  }
  return longest;
}
