import { addDays, countDaysBetween } from '../dates';
import { getDisplayStatus } from '../library/status';
import { listMilestones } from '../planning/milestones';
import { isDateExcluded } from '../planning/readingDays';
import type { Book, CalendarDate, LibraryData, Plan } from '../records';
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

/** A replaced schedule's weekdays off are not stored, but leave gaps of at most this length. */
const MAX_WEEKDAY_GAP = 7;
const LATEST_DATE = '9999-12-31';

/** Whether `date` falls between two of the sorted `dates` that are at most a week apart. */
function isInWeekdayGap(dates: readonly CalendarDate[], date: CalendarDate): boolean {
  const index = dates.findIndex((candidate) => candidate > date);
  return index > 0 && countDaysBetween(dates[index - 1]!, dates[index]!) <= MAX_WEEKDAY_GAP;
}

function isDayOff(
  book: Book,
  { schedule }: Plan,
  firstDate: CalendarDate,
  date: CalendarDate,
): boolean {
  if (!schedule || getDisplayStatus(book) === 'paused') {
    return false;
  }
  const lastDate = (book.status === 'finished' && book.finishedAt) || schedule.endDate;
  return date < schedule.startDate
    ? firstDate <= date && isDateExcluded(schedule, date)
    : date <= lastDate;
}

/** A rest day lies within at least one plan, and no plan has a milestone on it. */
function createRestDayTest({ books, plans }: StreakData): DateTest {
  const spans = [...plans.values()].flatMap((plan) => {
    const book = books.get(plan.id);
    return book
      ? [{ book, plan, dates: listMilestones(book, plan, LATEST_DATE).map(({ date }) => date) }]
      : [];
  });
  const milestoneDates = new Set(spans.flatMap(({ dates }) => dates));

  return (date) =>
    !milestoneDates.has(date) &&
    spans.some(
      ({ book, plan, dates }) =>
        isDayOff(book, plan, dates[0] ?? LATEST_DATE, date) || isInWeekdayGap(dates, date),
    );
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
