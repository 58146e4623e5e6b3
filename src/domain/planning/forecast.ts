import { addDays, listDates } from '../dates';
import { convertToBookUnit, listCurrentLogs } from '../progress/logs';
import type { CalendarDate } from '../records';
import { findReadingDay, getFirstDay, isDateExcluded, NO_EXCLUSIONS } from './readingDays';
import type { BookRecords } from './replan';

const FORECAST_WINDOW_DAYS = 14;
const MIN_LOGGED_DAY_COUNT = 2;

export interface Forecast {
  /** The logged amount per reading day. */
  dailyPace: number;
  finishDate: CalendarDate;
}

/** Projects the recent logged pace over the plan's reading days. Null without enough logs. */
export function forecastFinish(records: BookRecords, today: CalendarDate): Forecast | null {
  const { book, plan } = records;
  const { total, current } = book.progress;
  const logs = listCurrentLogs(book, records.logs);
  const readingLogs = logs.filter(({ kind }) => kind === 'reading');
  const loggedDates = new Set(readingLogs.map(({ date }) => date));
  const [firstLogDate] = loggedDates;
  if (total === null || !firstLogDate || loggedDates.size < MIN_LOGGED_DAY_COUNT) {
    return null;
  }

  // Today counts only once it has a log, so the pace does not dip every morning.
  const firstDay = getFirstDay(today, readingLogs.at(-1)?.date ?? null);
  const earliestDate = addDays(firstDay, -FORECAST_WINDOW_DAYS);
  const windowStart = firstLogDate > earliestDate ? firstLogDate : earliestDate;
  const priorLog = logs
    .filter(({ kind, date }) => kind === 'baseline' || date < windowStart)
    .at(-1);
  const amount = current - (priorLog ? convertToBookUnit(priorLog, book) : 0);
  if (amount <= 0 || current >= total) {
    return null;
  }

  const exclusions = plan?.schedule ?? NO_EXCLUSIONS;
  const dayCount = listDates(windowStart, addDays(firstDay, -1)).filter(
    (date) => loggedDates.has(date) || !isDateExcluded(exclusions, date),
  ).length;
  const remainingDayCount = Math.ceil(((total - current) * dayCount) / amount);
  const finishDate = findReadingDay(firstDay, remainingDayCount, exclusions);
  return finishDate ? { dailyPace: amount / dayCount, finishDate } : null;
}
