import { addDays, addMonths, getWeekday } from '../dates';
import { MAX_PLAN_YEARS } from '../limits';
import type { CalendarDate, Schedule } from '../records';

export type Exclusions = Pick<Schedule, 'excludedWeekdays' | 'excludedDates'>;

export const WEEKEND = [0, 6];
export const NO_EXCLUSIONS: Exclusions = { excludedWeekdays: [], excludedDates: [] };

/** The default start of a plan. `lastLogDate` is null for a book without logs. */
export function getFirstDay(today: CalendarDate, lastLogDate: CalendarDate | null): CalendarDate {
  return lastLogDate === null || lastLogDate >= today ? addDays(today, 1) : today;
}

export function getLatestEndDate(startDate: CalendarDate): CalendarDate {
  return addMonths(startDate, MAX_PLAN_YEARS * 12);
}

export function isDateExcluded(exclusions: Exclusions, date: CalendarDate): boolean {
  return (
    exclusions.excludedWeekdays.includes(getWeekday(date)) ||
    exclusions.excludedDates.includes(date)
  );
}

/** Lists at most `maxCount` dates from `startDate` to `endDate` that are not excluded. */
export function listReadingDays(
  startDate: CalendarDate,
  endDate: CalendarDate,
  exclusions: Exclusions,
  maxCount = Infinity,
): CalendarDate[] {
  const excludedDates = new Set(exclusions.excludedDates);
  const readingDays: CalendarDate[] = [];
  let date = startDate;
  let weekday = getWeekday(startDate);
  while (date <= endDate && readingDays.length < maxCount) {
    if (!exclusions.excludedWeekdays.includes(weekday) && !excludedDates.has(date)) {
      readingDays.push(date);
    }
    date = addDays(date, 1);
    weekday = (weekday + 1) % 7;
  }
  return readingDays;
}

/** Returns reading day number `dayCount`, or null if it lies beyond the longest plan. */
export function findReadingDay(
  startDate: CalendarDate,
  dayCount: number,
  exclusions: Exclusions,
): CalendarDate | null {
  const readingDays = listReadingDays(startDate, getLatestEndDate(startDate), exclusions, dayCount);
  return readingDays[dayCount - 1] ?? null;
}

/** Adds `dates` to `excludedDates` or removes them. The result is sorted and has no duplicates. */
export function updateExcludedDates(
  excludedDates: readonly CalendarDate[],
  dates: readonly CalendarDate[],
  isExcluded: boolean,
): CalendarDate[] {
  const updated = new Set(excludedDates);
  dates.forEach((date) => (isExcluded ? updated.add(date) : updated.delete(date)));
  return [...updated].sort();
}
