import { z } from 'zod';

import { addDays, addMonths } from '@/domain/dates';
import { MAX_TOTAL } from '@/domain/limits';
import {
  type Exclusions,
  findReadingDay,
  getLatestEndDate,
  NO_EXCLUSIONS,
} from '@/domain/planning/readingDays';
import {
  type BookRecords,
  chooseReplanOption,
  getDefaultStartDate,
  listReplanOptions,
} from '@/domain/planning/replan';
import { getDailyPace, type Goal, type ScheduleInput } from '@/domain/planning/schedule';
import { getSchedule } from '@/domain/planning/status';
import { applyScale } from '@/domain/progress/units';
import type { CalendarDate, ProgressUnit } from '@/domain/records';
import {
  getScaleValues,
  parseBoundedField,
  parseScale,
  parseWholeNumber,
  scaleSchema,
  type Wording,
} from '@/features/progress/formSchemas';

export const DEFAULT_PACES: Record<ProgressUnit, number> = { pages: 20, chapters: 1, percent: 5 };

const planValuesSchema = scaleSchema.extend({
  /** The first page or chapter to read, or the percentage read. Empty keeps `current`. */
  startPosition: z.string(),
  mode: z.enum(['endDate', 'pace']),
  /** Null selects the default start date. */
  startDate: z.iso.date().nullable(),
  /** What sets the end date. A preset or a count follows the start date and the days off. */
  endRule: z.enum(['date', 'dayCount', 'week', 'fortnight', 'month']),
  endDate: z.iso.date(),
  dayCount: z.string(),
  dailyPace: z.string(),
  distribution: z.enum(['fixed', 'even']),
  excludedWeekdays: z.array(z.number()),
  excludedDates: z.array(z.iso.date()),
});

export type PlanValues = z.input<typeof planValuesSchema>;

/** The dates of a club read. They can come from a link, so an invalid one is ignored. */
export interface SuggestedDates {
  startDate?: string;
  endDate?: string;
}

export function getPlanValues(
  records: BookRecords,
  today: CalendarDate,
  suggested: SuggestedDates,
  readerExclusions: Exclusions,
): PlanValues {
  const { book, plan } = records;
  const schedule = getSchedule(book, plan);
  const linkedStartDate = z.iso.date().safeParse(suggested.startDate).data ?? today;
  const linkedEndDate = z.iso.date().safeParse(suggested.endDate).data;
  // An end date that has passed is replaced with the one that the old pace leads to.
  const replanned = chooseReplanOption(listReplanOptions(records, today), 'keepDate')?.schedule;
  const endDate = linkedEndDate ?? replanned?.endDate ?? schedule?.endDate;
  const { excludedWeekdays, excludedDates } = linkedEndDate
    ? readerExclusions
    : (schedule ?? NO_EXCLUSIONS);
  const dailyPace = schedule ? getDailyPace(schedule) : DEFAULT_PACES[book.progress.unit];
  return {
    ...getScaleValues(book),
    startPosition: '',
    mode: linkedEndDate ? 'endDate' : (schedule?.mode ?? 'endDate'),
    startDate: linkedStartDate > getDefaultStartDate(records, today) ? linkedStartDate : null,
    endRule: endDate ? 'date' : 'fortnight',
    endDate: endDate ?? today,
    dayCount: '',
    dailyPace: String(Math.ceil(dailyPace)),
    distribution: schedule?.distribution ?? 'fixed',
    excludedWeekdays,
    excludedDates,
  };
}

export function getStartDate(
  values: PlanValues,
  records: BookRecords,
  today: CalendarDate,
): CalendarDate {
  const startDate = values.startDate ?? getDefaultStartDate(records, today);
  return startDate < today ? today : startDate;
}

/** Null when the number of reading days is invalid or cannot be met. */
export function getEndDate(values: PlanValues, startDate: CalendarDate): CalendarDate | null {
  switch (values.endRule) {
    case 'date':
      return values.endDate;
    case 'dayCount':
      return findReadingDay(startDate, parseWholeNumber(values.dayCount), values);
    case 'week':
      return addDays(startDate, 6);
    case 'fortnight':
      return addDays(startDate, 13);
    case 'month':
      return addDays(addMonths(startDate, 1), -1);
  }
}

/** The difference between a `startPosition` and the `startValue` that it stands for. */
export function getPositionOffset(unit: ProgressUnit): number {
  return unit === 'percent' ? 0 : 1;
}

function parseGoal(
  values: PlanValues,
  startDate: CalendarDate,
  wording: Wording,
  context: z.RefinementCtx,
): Goal | null {
  const { mode, endRule } = values;
  const bounds = { min: 1, max: MAX_TOTAL };
  if (mode === 'pace') {
    const dailyPace = parseBoundedField('dailyPace', values.dailyPace, bounds, wording, context);
    return dailyPace === null ? null : { mode, dailyPace };
  }
  if (
    endRule === 'dayCount' &&
    parseBoundedField('dayCount', values.dayCount, bounds, wording, context) === null
  ) {
    return null;
  }
  const endDate = getEndDate(values, startDate);
  if (endDate) {
    return { mode, endDate };
  }
  // A count that cannot be met gets an end date for which `computeSchedule` names the cause.
  const hasReadingDay = findReadingDay(startDate, 1, values) !== null;
  return { mode, endDate: hasReadingDay ? addDays(getLatestEndDate(startDate), 1) : startDate };
}

export function createPlanSchema(
  records: BookRecords,
  today: CalendarDate,
  wording: Wording,
): z.ZodType<ScheduleInput, PlanValues> {
  return planValuesSchema.transform((values, context): ScheduleInput => {
    const { startPosition, distribution, excludedWeekdays, excludedDates } = values;
    const startDate = getStartDate(values, records, today);
    const goal = parseGoal(values, startDate, wording, context);
    const scale = parseScale(records.book, values, wording, context);
    if (!scale || !goal) {
      return z.NEVER;
    }
    let startValue = applyScale(records.book, records.logs, scale).progress.current;
    if (startPosition.trim() !== '') {
      const offset = getPositionOffset(scale.unit);
      const bounds = { min: offset, max: scale.total - 1 + offset };
      const position = parseBoundedField('startPosition', startPosition, bounds, wording, context);
      if (position === null) {
        return z.NEVER;
      }
      startValue = position - offset;
    }
    return { ...scale, goal, startDate, startValue, distribution, excludedWeekdays, excludedDates };
  });
}
