import { createContext, useContext } from 'react';

import { addDays, countDaysBetween, getLocalDate, getLocalTime } from '@/domain/dates';
import type { CalendarDate, Instant, ProgressUnit, TimeOfDay } from '@/domain/records';

import type { Translator } from './createTranslator';

const DATE_STYLES = {
  /** 21 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Thu 21 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday 21 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 21 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  narrowMonth: { month: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Hermes has no Intl.Locale week data. Weeks start on Monday in the regions not listed.
const SUNDAY_REGIONS =
  /-(AG|AS|BD|BR|BS|BT|BW|BZ|CA|CO|DM|DO|ET|GT|GU|HK|HN|ID|IL|IN|JM|JP|KE|KH|KR|LA|MH|MM|MO|MT|MX|MZ|NI|NP|PA|PE|PH|PK|PR|PT|PY|SA|SG|SV|TH|TT|TW|US|VE|VI|WS|YE|ZA|ZW)\b/;
const SATURDAY_REGIONS = /-(AF|BH|DJ|DZ|EG|IQ|IR|JO|KW|LY|OM|QA|SD|SY)\b/;
const A_SUNDAY = '2023-01-01';

export interface Format {
  /** Weekday 0 is Sunday. */
  firstWeekday: number;
  /** The seven weekdays in display order. */
  weekdays: number[];
  formatNumber(value: number): string;
  formatDate(date: CalendarDate, style?: DateStyle): string;
  /** "Today", "Tomorrow", "Yesterday" or the date, with its year when that is not obvious. */
  formatRelativeDate(date: CalendarDate, today: CalendarDate): string;
  formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string;
  formatTime(time: TimeOfDay): string;
  /** The date and time in the device's time zone. */
  formatInstant(instant: Instant, today: CalendarDate): string;
  /** "38 pages", "1 chapter", "5%". */
  formatAmount(count: number, unit: ProgressUnit): string;
  /** "page 450", "chapter 3", "45%". */
  formatPosition(value: number, unit: ProgressUnit): string;
}

export function createFormat(locale: string, { t }: Translator): Format {
  const numberFormat = new Intl.NumberFormat(locale);
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const firstWeekday = SUNDAY_REGIONS.test(locale) ? 0 : SATURDAY_REGIONS.test(locale) ? 6 : 1;

  function formatUtc(text: string, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const dateFormat =
      dateFormats.get(key) ??
      new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' });
    dateFormats.set(key, dateFormat);
    return dateFormat.format(new Date(text));
  }

  const format: Format = {
    firstWeekday,
    weekdays: Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7),
    formatNumber: (value) => numberFormat.format(value),
    formatDate: (date, style = 'short') => formatUtc(date, DATE_STYLES[style]),
    formatRelativeDate(date, today) {
      const dayCount = countDaysBetween(today, date);
      if (Math.abs(dayCount) > 1) {
        return format.formatDate(date, Math.abs(dayCount) > 180 ? 'withYear' : 'short');
      }
      return t(dayCount === 0 ? 'days.today' : dayCount > 0 ? 'days.tomorrow' : 'days.yesterday');
    },
    formatWeekday: (weekday, width) => formatUtc(addDays(A_SUNDAY, weekday), { weekday: width }),
    formatTime: (time) => formatUtc(`${A_SUNDAY}T${time}:00Z`, { timeStyle: 'short' }),
    formatInstant(instant, today) {
      const value = new Date(instant);
      const date = format.formatRelativeDate(getLocalDate(value), today);
      return `${date} · ${format.formatTime(getLocalTime(value))}`;
    },
    formatAmount: (count, unit) =>
      t(`amount.${unit}`, { count, value: numberFormat.format(count) }),
    formatPosition: (value, unit) => t(`position.${unit}`, { value: numberFormat.format(value) }),
  };
  return format;
}

export const FormatContext = createContext<Format | null>(null);

export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (!format) {
    throw new Error('useFormat requires a FormatContext provider.');
  }
  return format;
}
