import { addDays, countDaysBetween } from '../dates';
import { getReaderExclusions } from '../planning/exclusions';
import { getDefaultStartDate } from '../planning/replan';
import { computeSchedule, type ScheduleDraft } from '../planning/schedule';
import type { Book, CalendarDate, LibraryData } from '../records';

const SUGGESTED_DAY_COUNT = 28;

export interface ReadDates {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export type ReadPhase = 'upcoming' | 'current' | 'past';

export function getReadPhase({ startDate, endDate }: ReadDates, today: CalendarDate): ReadPhase {
  return today < startDate ? 'upcoming' : today > endDate ? 'past' : 'current';
}

export function countReadDays({ startDate, endDate }: ReadDates): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** The part of the book, from 0 to 1, that an even pace has covered when `today` begins. */
export function getScheduledFraction(read: ReadDates, today: CalendarDate): number {
  return Math.min(1, Math.max(0, countDaysBetween(read.startDate, today) / countReadDays(read)));
}

/** The four weeks after the last of `reads`, or from tomorrow when all have ended. */
export function suggestReadDates(reads: readonly ReadDates[], today: CalendarDate): ReadDates {
  const lastDate = reads.reduce((last, { endDate }) => (endDate > last ? endDate : last), today);
  return { startDate: addDays(lastDate, 1), endDate: addDays(lastDate, SUGGESTED_DAY_COUNT) };
}

/** The plan that finishes the member's copy on the club's date. Null when none is possible. */
export function proposeSchedule(
  book: Book,
  read: ReadDates,
  { plans, logsByBookId }: Pick<LibraryData, 'plans' | 'logsByBookId'>,
  today: CalendarDate,
): ScheduleDraft | null {
  const { unit, total, current } = book.progress;
  if (total === null) {
    return null;
  }
  const plan = plans.get(book.id);
  const firstDay = getDefaultStartDate(
    { book, plan, logs: logsByBookId.get(book.id) ?? [] },
    today,
  );
  const { schedule } = computeSchedule({
    ...getReaderExclusions(plans, book.id),
    unit,
    total,
    goal: { mode: 'endDate', endDate: read.endDate },
    startDate: read.startDate > firstDay ? read.startDate : firstDay,
    startValue: current,
    distribution: plan?.schedule?.distribution ?? 'fixed',
  });
  return schedule ?? null;
}

/** The server rounds percentages to 10, so a smaller gap than that means nothing. */
export function comparePace(
  medianPercent: number,
  scheduledPercent: number,
): 'ahead' | 'onSchedule' | 'behind' {
  const gap = medianPercent - scheduledPercent;
  return Math.abs(gap) < 10 ? 'onSchedule' : gap > 0 ? 'ahead' : 'behind';
}
