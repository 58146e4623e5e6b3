import { type BuildChanges, type Change, type EditContext, putRecord } from '../changes';
import { getLastLogDate } from '../progress/logs';
import type { Book, CalendarDate, LibraryData, Plan, ProgressLog, Schedule } from '../records';
import { compareText } from '../text';
import { archiveSchedule } from './milestones';
import { findReadingDay, getFirstDay, isDateExcluded, listReadingDays } from './readingDays';
import {
  computeSchedule,
  countReadingDays,
  getDailyPace,
  getGoal,
  isSpreadEvenly,
  type ScheduleDraft,
  type ScheduleInput,
  type ScheduleResult,
} from './schedule';
import { getPlanStatus, getSchedule, type PlanStatus } from './status';

/** A book with the records that planning reads. */
export interface BookRecords {
  book: Book;
  plan: Plan | undefined;
  logs: readonly ProgressLog[];
}

export function getBookRecords(data: LibraryData, bookId: string): BookRecords | null {
  const book = data.books.get(bookId);
  return book
    ? { book, plan: data.plans.get(bookId), logs: data.logsByBookId.get(bookId) ?? [] }
    : null;
}

/** The first day of a new schedule. A schedule that has yet to start keeps its start date. */
export function getDefaultStartDate(records: BookRecords, today: CalendarDate): CalendarDate {
  const firstDay = getFirstDay(today, getLastLogDate(records.logs));
  const plannedStart = records.plan?.schedule?.startDate ?? firstDay;
  return plannedStart > firstDay ? plannedStart : firstDay;
}

/** The input that replans the rest of `schedule` with its goal and exclusions unchanged. */
export function getReplanInput(
  records: BookRecords,
  schedule: Schedule,
  today: CalendarDate,
): ScheduleInput {
  const { unit, total, distribution, excludedWeekdays, excludedDates } = schedule;
  return {
    unit,
    total,
    distribution,
    excludedWeekdays,
    excludedDates,
    goal: getGoal(schedule),
    startDate: getDefaultStartDate(records, today),
    startValue: records.book.progress.current,
  };
}

export type ReplanStrategy = 'keepDate' | 'keepPace' | 'addWeekdays';

function computeAtSamePace(schedule: Schedule, input: ScheduleInput): ScheduleResult {
  if (!isSpreadEvenly(schedule)) {
    return computeSchedule({ ...input, goal: { mode: 'pace', dailyPace: getDailyPace(schedule) } });
  }
  // A fractional pace cannot be a `dailyPace`, so it determines a new end date instead.
  const dayCount = Math.ceil(
    ((input.total - input.startValue) * countReadingDays(schedule)) /
      (schedule.total - schedule.startValue),
  );
  const endDate = findReadingDay(input.startDate, Math.max(1, dayCount), input);
  return endDate
    ? computeSchedule({ ...input, goal: { mode: 'endDate', endDate } })
    : { error: 'tooLong' };
}

export function applyStrategy(
  strategy: ReplanStrategy,
  schedule: Schedule,
  input: ScheduleInput,
): ScheduleResult {
  if (strategy === 'keepPace') {
    return computeAtSamePace(schedule, input);
  }
  return computeSchedule({
    ...input,
    goal: { mode: 'endDate', endDate: schedule.endDate },
    excludedWeekdays: strategy === 'addWeekdays' ? [] : input.excludedWeekdays,
  });
}

export interface ReplanOption {
  strategy: ReplanStrategy;
  schedule: ScheduleDraft;
}

/** Whether an excluded weekday costs `schedule` a reading day from `startDate` on. */
function hasWeekdayOff(schedule: Schedule, startDate: CalendarDate): boolean {
  const everyWeekday = { ...schedule, excludedWeekdays: [] };
  return listReadingDays(startDate, schedule.endDate, everyWeekday).some((date) =>
    isDateExcluded(schedule, date),
  );
}

/** Lists the strategies that are possible for a book, paused or not. */
export function listReplanOptions(records: BookRecords, today: CalendarDate): ReplanOption[] {
  const previous = getSchedule(records.book, records.plan);
  if (!previous) {
    return [];
  }
  const input = getReplanInput(records, previous, today);
  const strategies: ReplanStrategy[] = ['keepDate', 'keepPace'];
  if (hasWeekdayOff(previous, input.startDate)) {
    strategies.push('addWeekdays');
  }
  return strategies.flatMap((strategy) => {
    const { schedule } = applyStrategy(strategy, previous, input);
    return schedule ? [{ strategy, schedule }] : [];
  });
}

/** Returns the option for `strategy` or, when that is impossible, the one that keeps the pace. */
export function chooseReplanOption(
  options: readonly ReplanOption[],
  strategy: ReplanStrategy,
): ReplanOption | undefined {
  return (
    options.find((option) => option.strategy === strategy) ??
    options.find((option) => option.strategy === 'keepPace')
  );
}

/** Archives the book's schedule and puts `schedule` in its place. */
export function replaceSchedule(
  { book, plan }: BookRecords,
  schedule: ScheduleDraft,
  { today, now }: EditContext,
): Change {
  const archivedPlan = archiveSchedule(book, plan, today);
  return putRecord('plan', { ...archivedPlan, schedule: { ...schedule, createdAt: now } });
}

/** Replans each book, and resumes the paused ones. */
export function replanBooks(bookIds: readonly string[], strategy: ReplanStrategy): BuildChanges {
  return (data, context) =>
    bookIds.flatMap((bookId) => {
      const records = getBookRecords(data, bookId);
      const option =
        records && chooseReplanOption(listReplanOptions(records, context.today), strategy);
      return option
        ? [
            replaceSchedule(records, option.schedule, context),
            putRecord('book', { ...records.book, isPaused: false }),
          ]
        : [];
    });
}

export function removePlan(bookId: string): BuildChanges {
  return (data, { today }) => {
    const records = getBookRecords(data, bookId);
    return records?.plan
      ? [putRecord('plan', archiveSchedule(records.book, records.plan, today))]
      : [];
  };
}

export interface PlannedBook extends BookRecords {
  status: PlanStatus;
}

/** Lists the books whose active schedule has reading left, earliest end date first. */
export function listPlannedBooks(data: LibraryData, today: CalendarDate): PlannedBook[] {
  return [...data.plans.keys()]
    .flatMap((bookId) => {
      const records = getBookRecords(data, bookId);
      const status = records && getPlanStatus(records.book, records.plan, today);
      return status && status.state !== 'complete' ? [{ ...records, status }] : [];
    })
    .sort((left, right) =>
      compareText(left.status.schedule.endDate, right.status.schedule.endDate),
    );
}
