/** Calendar date arithmetic. It runs in UTC, so time zones and daylight saving cannot affect it. */
import moment from 'moment';

import type { CalendarDate, TimeOfDay } from './records';

const DATE_FORMAT = 'YYYY-MM-DD';
const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the device's calendar date at `instant`. */
export function getLocalDate(instant: Date): CalendarDate {
  return moment(instant).format(DATE_FORMAT);
}

export function getLocalTime(instant: Date): TimeOfDay {
  return moment(instant).format('HH:mm');
}

/** Returns the instant at which the device's clock shows `time` on `date`. */
export function getLocalInstant(date: CalendarDate, time = '00:00'): Date {
  return moment(`${date} ${time}`, `${DATE_FORMAT} HH:mm`).toDate();
}

export function isCalendarDate(text: string): boolean {
  return moment.utc(text, DATE_FORMAT, true).isValid();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return moment.utc(date, DATE_FORMAT).add(monthCount, 'months').format(DATE_FORMAT);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Weekday 0 is Sunday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

/** Lists the dates from `first` to `last`, both included. */
export function listDates(first: CalendarDate, last: CalendarDate): CalendarDate[] {
  const length = Math.max(0, countDaysBetween(first, last) + 1);
  return Array.from({ length }, (_, index) => addDays(first, index));
}

/** Returns the weeks of the month of `date`, with null for the days of other months. */
export function listMonthWeeks(
  date: CalendarDate,
  firstWeekday: number,
): (CalendarDate | null)[][] {
  const first = getMonthStart(date);
  const dates = listDates(first, addDays(addMonths(first, 1), -1));
  const leadingCount = (getWeekday(first) - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((leadingCount + dates.length) / 7) }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, dayIndex) => {
      return dates[weekIndex * 7 + dayIndex - leadingCount] ?? null;
    }),
  );
}
