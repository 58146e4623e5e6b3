import { addDays } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';

export type DateOrder = 'dmy' | 'mdy';

/** The date under each order. The two differ only for a form such as 03/04/2024. */
export type DateReadings = Record<DateOrder, CalendarDate | null>;

/** A `partial` date names only a year or a month. */
export type ParsedDate = DateReadings | 'partial' | 'invalid';

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
const MAX_DATE_LENGTH = 64;
const SERIAL_EPOCH = '1899-12-30';
const DAYS_PER_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const MONTH_NAMES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];

const YEAR_FIRST = /^(\d{4})[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})[.日]?$/;
const COMPACT = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th|\.)?[ -]([a-z]{3,9})[.,]?[ -](\d{4}|\d{2})$/;
const NAME_THEN_DAY = /^([a-z]{3,9})\.? (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})$/;
const SERIAL = /^([2-6]\d{4})(?:[.,]\d+)?$/;
const PARTIAL = /^(?:\d{4}(?:[-/.]\d{1,2})?|\d{1,2}[-/.]\d{4}|[a-z]{3,9}[ -]\d{4})$/;
const DECORATIONS =
  /^\[|\]$|^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? |(?:t|,? )\d{1,2}:\d{2}(?::[\d.]+)? ?(?:[ap]m)? ?(?:z|utc|[+-]\d{2}:?\d{2})?$/g;

/** Returns null when the parts do not name a real day. */
export function createDate(year: number, month: number, day: number): CalendarDate | null {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  const dayCount = month === 2 && isLeapYear ? 29 : (DAYS_PER_MONTH[month - 1] ?? 0);
  return year >= MIN_YEAR && year <= MAX_YEAR && day >= 1 && day <= dayCount
    ? `${year}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`
    : null;
}

/** A two-digit year is one from 1970 to 2069. */
function expandYear(text: string): number {
  const year = Number(text);
  return text.length > 2 ? year : year + (year < 70 ? 2000 : 1900);
}

function getMonthNumber(name: string): number {
  return MONTH_NAMES.indexOf(name.slice(0, 3)) + 1;
}

function parseUnambiguousDate(text: string): CalendarDate | null {
  let match = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (match) {
    return createDate(Number(match[1]), Number(match[2]), Number(match[3]));
  }
  if ((match = DAY_THEN_NAME.exec(text))) {
    return createDate(expandYear(match[3]!), getMonthNumber(match[2]!), Number(match[1]));
  }
  if ((match = NAME_THEN_DAY.exec(text))) {
    return createDate(Number(match[3]), getMonthNumber(match[1]!), Number(match[2]));
  }
  match = SERIAL.exec(text);
  return match && addDays(SERIAL_EPOCH, Number(match[1]));
}

export function parseDate(cell: string): ParsedDate {
  if (cell.length > MAX_DATE_LENGTH) {
    return 'invalid';
  }
  const text = YEAR_FIRST.test(cell)
    ? cell
    : cell.normalize('NFKC').toLowerCase().replace(DECORATIONS, '');
  const date = parseUnambiguousDate(text);
  if (date) {
    return { dmy: date, mdy: date };
  }
  const match = YEAR_LAST.exec(text);
  if (!match) {
    return PARTIAL.test(text) ? 'partial' : 'invalid';
  }
  const [first, second, year] = [Number(match[1]), Number(match[2]), expandYear(match[3]!)];
  const readings = { dmy: createDate(year, second, first), mdy: createDate(year, first, second) };
  return (readings.dmy ?? readings.mdy) ? readings : 'invalid';
}

/** The texts of a start date and a finish date. Either can be empty. */
export type DateRange = [start: string, finish: string];

function isDateOrEmpty(text: string): boolean {
  return text === '' || parseDate(text) !== 'invalid';
}

function splitRange(text: string): DateRange {
  if (text.includes('|')) {
    const [start = '', finish = ''] = text.split('|');
    return [start, finish];
  }
  if (text.length <= 2 * MAX_DATE_LENGTH && !isDateOrEmpty(text)) {
    // A date can hold hyphens itself, so each hyphen is tried as the separator.
    for (const { index } of text.matchAll(/[-–]/g)) {
      const range: DateRange = [text.slice(0, index).trim(), text.slice(index! + 1).trim()];
      if (range.every(isDateOrEmpty)) {
        return range;
      }
    }
  }
  return ['', text];
}

/** Splits "start-finish, start-finish" or "start|finish;…". A lone date is a finish date. */
export function splitDateRanges(text: string): DateRange[] {
  const parts = isDateOrEmpty(text) ? [text] : text.split(/[,;]/).map((part) => part.trim());
  return parts.filter(Boolean).map(splitRange);
}
