import type { BuildChanges } from '../changes';
import { addDays, listDates } from '../dates';
import { getLastLogDate } from '../progress/logs';
import type { CalendarDate, LibraryData, Schedule } from '../records';
import { compareText } from '../text';
import { type Exclusions, getFirstDay, NO_EXCLUSIONS, updateExcludedDates } from './readingDays';
import {
  applyStrategy,
  type BookRecords,
  chooseReplanOption,
  getBookRecords,
  getReplanInput,
  replaceSchedule,
  type ReplanOption,
} from './replan';
import { computeSchedule, type ScheduleInput, type ScheduleResult } from './schedule';
import { getActiveSchedule } from './status';

/** The days off of the book's own schedule or, without one, of the reader's newest schedule. */
export function getReaderExclusions(plans: LibraryData['plans'], bookId: string): Exclusions {
  const newest = [...plans.values()]
    .flatMap(({ schedule }) => schedule ?? [])
    .sort((left, right) => compareText(left.createdAt, right.createdAt))
    .at(-1);
  const { excludedWeekdays, excludedDates } =
    plans.get(bookId)?.schedule ?? newest ?? NO_EXCLUSIONS;
  return { excludedWeekdays, excludedDates };
}

function getExclusionInput(
  records: BookRecords,
  schedule: Schedule,
  excludedDates: CalendarDate[],
  today: CalendarDate,
): ScheduleInput {
  // A running schedule keeps today even without logs, or excluding Friday would cancel Tuesday.
  const firstDay = getFirstDay(today, getLastLogDate(records.logs) ?? addDays(today, -1));
  return {
    ...getReplanInput(records, schedule, today),
    startDate: schedule.startDate > firstDay ? schedule.startDate : firstDay,
    excludedDates,
  };
}

/** The outcome of `setDateExcluded`, or null when the book has no active schedule. */
export function previewDateExcluded(
  data: LibraryData,
  bookId: string,
  date: CalendarDate,
  isExcluded: boolean,
  today: CalendarDate,
): ScheduleResult | null {
  const records = getBookRecords(data, bookId);
  const schedule = records && getActiveSchedule(records.book, records.plan);
  if (!schedule) {
    return null;
  }
  const excludedDates = updateExcludedDates(schedule.excludedDates, [date], isExcluded);
  return computeSchedule(getExclusionInput(records, schedule, excludedDates, today));
}

/** Redistributes the remaining reading. Changes nothing when no reading day would be left. */
export function setDateExcluded(
  bookId: string,
  date: CalendarDate,
  isExcluded: boolean,
): BuildChanges {
  return (data, context) => {
    const records = getBookRecords(data, bookId);
    const result = previewDateExcluded(data, bookId, date, isExcluded, context.today);
    return records && result?.schedule ? [replaceSchedule(records, result.schedule, context)] : [];
  };
}

/** Both dates are included. */
export interface DateRange {
  first: CalendarDate;
  last: CalendarDate;
}

/** The strategies that apply to any plan, and so to several at once. */
export type BatchStrategy = 'keepDate' | 'keepPace';

/** Lists the possible schedules with `range` excluded. A plan outside `range` has none. */
export function listBreakOptions(
  records: BookRecords,
  range: DateRange,
  today: CalendarDate,
): ReplanOption[] {
  const previous = getActiveSchedule(records.book, records.plan);
  if (!previous || range.last < previous.startDate) {
    return [];
  }
  const isOverdue = previous.endDate < today;
  if (range.first > previous.endDate && !isOverdue) {
    return [];
  }
  const dates = listDates(range.first, range.last);
  const excludedDates = updateExcludedDates(previous.excludedDates, dates, true);
  const input = getExclusionInput(records, previous, excludedDates, today);
  return (['keepDate', 'keepPace'] as const).flatMap((strategy) => {
    const { schedule } = applyStrategy(strategy, previous, input);
    return schedule ? [{ strategy, schedule }] : [];
  });
}

export function takeBreak(
  bookIds: readonly string[],
  range: DateRange,
  strategy: BatchStrategy,
): BuildChanges {
  return (data, context) =>
    bookIds.flatMap((bookId) => {
      const records = getBookRecords(data, bookId);
      const option =
        records && chooseReplanOption(listBreakOptions(records, range, context.today), strategy);
      return option ? [replaceSchedule(records, option.schedule, context)] : [];
    });
}
