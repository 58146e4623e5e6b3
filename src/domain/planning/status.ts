import { getDisplayStatus } from '../library/status';
import { convertLogValue } from '../progress/logs';
import type { Book, CalendarDate, Milestone, Plan, Schedule } from '../records';

/**
 * Returns the plan's schedule in the book's unit and total, whatever the book's status. The two
 * differ after a unit change that could not replan, or one made on another device.
 */
export function getSchedule(book: Book, plan: Plan | undefined): Schedule | null {
  const schedule = plan?.schedule ?? null;
  const { unit, total } = book.progress;
  if (!schedule || total === null || (schedule.unit === unit && schedule.total === total)) {
    return schedule;
  }
  const convert = (value: number) =>
    value === schedule.total
      ? total
      : convertLogValue({ value, unit: schedule.unit, total: schedule.total }, book.progress);
  const startValue = Math.min(convert(schedule.startValue), total - 1);
  const milestones = schedule.milestones
    .map(({ date, targetValue }) => ({ date, targetValue: convert(targetValue) }))
    .filter(
      ({ targetValue }, index, all) => targetValue > (all[index - 1]?.targetValue ?? startValue),
    );
  const goal = schedule.unit === unit ? {} : { mode: 'endDate' as const, dailyPace: null };
  return { ...schedule, ...goal, unit, total, startValue, milestones };
}

/** Null when the book is paused, finished or unplanned. Values are in the book's unit. */
export function getActiveSchedule(book: Book, plan: Plan | undefined): Schedule | null {
  const status = getDisplayStatus(book);
  return status === 'want' || status === 'reading' ? getSchedule(book, plan) : null;
}

export type PlanState =
  /** The book is not started and its first milestone is after today. */
  | 'upcoming'
  | 'onTrack'
  /** A milestone after today is done. */
  | 'ahead'
  | 'behind'
  /** Behind, and `endDate` has passed. */
  | 'overdue'
  /** The total is reached, but the book is not marked finished. */
  | 'complete';

export interface PlanStatus {
  state: PlanState;
  schedule: Schedule;
  /** The target of the latest milestone before today. */
  expectedValue: number;
  /** How far `current` is below `expectedValue`. */
  behindAmount: number;
  /** The number of done milestones after today. */
  aheadDayCount: number;
  todayMilestone: Milestone | null;
  /** The first undone milestone dated today or later. */
  nextMilestone: Milestone | null;
}

/** Null when the book has no active schedule. */
export function getPlanStatus(
  book: Book,
  plan: Plan | undefined,
  today: CalendarDate,
): PlanStatus | null {
  const schedule = getActiveSchedule(book, plan);
  if (!schedule) {
    return null;
  }
  const { current } = book.progress;
  const pastMilestones = schedule.milestones.filter(({ date }) => date < today);
  const remainingMilestones = schedule.milestones.slice(pastMilestones.length);
  const pastTarget = pastMilestones.at(-1)?.targetValue;
  const behindAmount = Math.max(0, (pastTarget ?? 0) - current);
  const todayMilestone = remainingMilestones.find(({ date }) => date === today) ?? null;
  const aheadDayCount = remainingMilestones.filter(
    ({ date, targetValue }) => date > today && targetValue <= current,
  ).length;

  let state: PlanState = 'onTrack';
  if (current >= schedule.total) {
    state = 'complete';
  } else if (behindAmount > 0) {
    state = schedule.endDate < today ? 'overdue' : 'behind';
  } else if (aheadDayCount > 0) {
    state = 'ahead';
  } else if (pastTarget === undefined && !todayMilestone && book.status === 'want') {
    state = 'upcoming';
  }
  return {
    state,
    schedule,
    expectedValue: pastTarget ?? schedule.startValue,
    behindAmount,
    aheadDayCount,
    todayMilestone,
    nextMilestone: remainingMilestones.find(({ targetValue }) => targetValue > current) ?? null,
  };
}
