import type { ArchivedMilestone, Book, CalendarDate, Plan, ProgressUnit } from '../records';
import { compareText } from '../text';
import { listMilestoneRanges, type MilestoneRange } from './schedule';
import { getActiveSchedule, getSchedule } from './status';

export type MilestoneState = 'due' | 'done' | 'missed';

export interface MilestoneEntry extends MilestoneRange {
  unit: ProgressUnit;
  total: number;
  /** An archived milestone is history: it has no alert and cannot be logged. */
  isArchived: boolean;
  state: MilestoneState;
}

function listScheduledMilestones(
  book: Book,
  plan: Plan | undefined,
  today: CalendarDate,
): MilestoneEntry[] {
  const schedule = getSchedule(book, plan);
  if (!schedule) {
    return [];
  }
  return listMilestoneRanges(schedule).map((range) => ({
    ...range,
    unit: schedule.unit,
    total: schedule.total,
    isArchived: false,
    state:
      book.progress.current >= range.targetValue ? 'done' : range.date < today ? 'missed' : 'due',
  }));
}

/**
 * Lists archived and active milestones by date. A date can have several. The schedule of a paused
 * or finished book contributes only the milestones that it has passed and done, as archived ones.
 */
export function listMilestones(
  book: Book,
  plan: Plan | undefined,
  today: CalendarDate,
): MilestoneEntry[] {
  const archived = (plan?.archivedMilestones ?? []).map(
    ({ date, startValue, targetValue, unit, total, isDone }): MilestoneEntry => {
      const state = isDone ? 'done' : 'missed';
      return { date, startValue, targetValue, unit, total, isArchived: true, state };
    },
  );
  let scheduled = listScheduledMilestones(book, plan, today);
  if (!getActiveSchedule(book, plan)) {
    scheduled = scheduled
      .filter(({ date, state }) => state === 'done' && date <= (book.finishedAt ?? today))
      .map((entry) => ({ ...entry, isArchived: true }));
  }
  return [...archived, ...scheduled].sort((left, right) => compareText(left.date, right.date));
}

/** The archived milestones of the current read that precede its schedule. */
export function listPrecedingMilestones(book: Book, plan: Plan | undefined): ArchivedMilestone[] {
  const startDate = plan?.schedule?.startDate;
  return startDate
    ? plan.archivedMilestones.filter(
        ({ readIndex, date }) => readIndex === book.readIndex && date < startDate,
      )
    : [];
}

/** Returns the plan without a schedule: due milestones are dropped and the others archived. */
export function archiveSchedule(book: Book, plan: Plan | undefined, today: CalendarDate): Plan {
  const archived = listScheduledMilestones(book, plan, today)
    .filter(({ state }) => state !== 'due')
    .map(({ date, startValue, targetValue, unit, total, state }): ArchivedMilestone => {
      const isDone = state === 'done';
      return { date, startValue, targetValue, unit, total, isDone, readIndex: book.readIndex };
    });
  return {
    id: book.id,
    schedule: null,
    archivedMilestones: [...(plan?.archivedMilestones ?? []), ...archived],
  };
}
