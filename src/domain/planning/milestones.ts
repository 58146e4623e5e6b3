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

/** The schedule of a paused or finished book asks for nothing, so it misses no milestone. */
function listScheduledMilestones(
  book: Book,
  plan: Plan | undefined,
  today: CalendarDate,
): MilestoneEntry[] {
  const schedule = getSchedule(book, plan);
  if (!schedule) {
    return [];
  }
  const milestones = listMilestoneRanges(schedule).map((range): MilestoneEntry => ({
    ...range,
    unit: schedule.unit,
    total: schedule.total,
    isArchived: false,
    state:
      book.progress.current >= range.targetValue ? 'done' : range.date < today ? 'missed' : 'due',
  }));
  return getActiveSchedule(book, plan)
    ? milestones
    : milestones
        .filter(({ date, state }) => state === 'done' && date <= (book.finishedAt ?? today))
        .map((entry) => ({ ...entry, isArchived: true }));
}

/** Lists archived and active milestones by date. Where replans left several, the newest counts. */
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
  return [...archived, ...listScheduledMilestones(book, plan, today)]
    .sort((left, right) => compareText(left.date, right.date))
    .filter(({ date }, index, all) => date !== all[index + 1]?.date);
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
