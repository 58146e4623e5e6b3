import { MAX_TOTAL } from '../limits';
import type { CalendarDate, Milestone, Schedule } from '../records';
import { getLatestEndDate, listReadingDays } from './readingDays';

export type Goal = { mode: 'endDate'; endDate: CalendarDate } | { mode: 'pace'; dailyPace: number };

type CopiedField =
  | 'unit'
  | 'total'
  | 'startDate'
  | 'startValue'
  | 'distribution'
  | 'excludedWeekdays'
  | 'excludedDates';

/** Everything that determines a schedule. */
export interface ScheduleInput extends Pick<Schedule, CopiedField> {
  goal: Goal;
}

/** A schedule that has not been saved. */
export type ScheduleDraft = Omit<Schedule, 'createdAt'>;

export type ScheduleError =
  'invalidTotal' | 'invalidStartValue' | 'invalidPace' | 'complete' | 'noReadingDays' | 'tooLong';

export type ScheduleResult =
  { schedule: ScheduleDraft; error?: never } | { schedule?: never; error: ScheduleError };

function validateInput({ total, startValue, goal }: ScheduleInput): ScheduleError | null {
  if (!Number.isInteger(total) || total < 1 || total > MAX_TOTAL) {
    return 'invalidTotal';
  }
  if (!Number.isInteger(startValue) || startValue < 0 || startValue > total) {
    return 'invalidStartValue';
  }
  if (goal.mode === 'pace' && (!Number.isInteger(goal.dailyPace) || goal.dailyPace < 1)) {
    return 'invalidPace';
  }
  return startValue === total ? 'complete' : null;
}

function listAvailableDays(input: ScheduleInput): CalendarDate[] | ScheduleError {
  const { goal, startDate, total, startValue } = input;
  const latestEndDate = getLatestEndDate(startDate);
  if (goal.mode === 'endDate') {
    return goal.endDate > latestEndDate
      ? 'tooLong'
      : listReadingDays(startDate, goal.endDate, input);
  }
  const dayCount = Math.ceil((total - startValue) / goal.dailyPace);
  const days = listReadingDays(startDate, latestEndDate, input, dayCount);
  return days.length > 0 && days.length < dayCount ? 'tooLong' : days;
}

function distributeReading(input: ScheduleInput, days: CalendarDate[]): Milestone[] {
  const { goal, total, startValue, distribution } = input;
  const remaining = total - startValue;
  const isEven = goal.mode === 'endDate' && distribution === 'even';
  const pace = goal.mode === 'pace' ? goal.dailyPace : Math.ceil(remaining / days.length);
  const milestones: Milestone[] = [];
  let previousTarget = startValue;
  days.forEach((date, index) => {
    const dayNumber = index + 1;
    const amount = isEven ? Math.floor((dayNumber * remaining) / days.length) : dayNumber * pace;
    const targetValue = Math.min(total, startValue + amount);
    if (targetValue > previousTarget) {
      milestones.push({ date, targetValue });
      previousTarget = targetValue;
    }
  });
  return milestones;
}

/** Splits the remaining reading into milestones. docs/planning.md has worked examples. */
export function computeSchedule(input: ScheduleInput): ScheduleResult {
  const days = validateInput(input) ?? listAvailableDays(input);
  if (typeof days === 'string') {
    return { error: days };
  }
  const lastDay = days.at(-1);
  if (lastDay === undefined) {
    return { error: 'noReadingDays' };
  }
  const { goal, ...fields } = input;
  return {
    schedule: {
      ...fields,
      mode: goal.mode,
      endDate: goal.mode === 'endDate' ? goal.endDate : lastDay,
      dailyPace: goal.mode === 'pace' ? goal.dailyPace : null,
      milestones: distributeReading(input, days),
    },
  };
}

export function getGoal({ dailyPace, endDate }: ScheduleDraft): Goal {
  return dailyPace === null ? { mode: 'endDate', endDate } : { mode: 'pace', dailyPace };
}

/** The date of the last milestone, which can precede `endDate`. */
export function getFinishDate(schedule: ScheduleDraft): CalendarDate {
  return schedule.milestones.at(-1)?.date ?? schedule.endDate;
}

export function countReadingDays(schedule: ScheduleDraft): number {
  return listReadingDays(schedule.startDate, schedule.endDate, schedule).length;
}

export function isSpreadEvenly(schedule: ScheduleDraft): boolean {
  return schedule.mode === 'endDate' && schedule.distribution === 'even';
}

/** The amount per reading day. It is fractional when the reading is spread evenly. */
export function getDailyPace(schedule: ScheduleDraft): number {
  const { dailyPace, total, startValue } = schedule;
  const average = (total - startValue) / countReadingDays(schedule);
  return dailyPace ?? (isSpreadEvenly(schedule) ? average : Math.ceil(average));
}

/** Counts the reading days up to `endDate` that follow the last milestone. */
export function countSpareDays(schedule: ScheduleDraft): number {
  return listReadingDays(getFinishDate(schedule), schedule.endDate, schedule).length - 1;
}

export interface MilestoneRange extends Milestone {
  /** The target of the preceding milestone. */
  startValue: number;
}

export function listMilestoneRanges({ milestones, startValue }: ScheduleDraft): MilestoneRange[] {
  return milestones.map(({ date, targetValue }, index) => ({
    date,
    targetValue,
    startValue: milestones[index - 1]?.targetValue ?? startValue,
  }));
}
