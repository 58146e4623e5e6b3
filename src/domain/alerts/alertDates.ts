/** The dates that can carry an alert. The widgets list the same dates. */
import { getClubDay } from '../calendar/items';
import { getActiveSchedule } from '../planning/status';
import type { AlertTarget, Book, ClubDate, LibraryData, Schedule } from '../records';

export type AlertDate = { target: AlertTarget } & (
  | { kind: 'milestone'; book: Book; schedule: Schedule; targetValue: number }
  | { kind: 'start' | 'finish'; book: Book }
  | { kind: 'club'; clubDate: ClubDate }
);

/** The id of the target's `AlertOverride`. */
export function getTargetKey({ targetType, targetId, date }: AlertTarget): string {
  return `${targetType}:${targetId}:${date}`;
}

/** A milestone's id includes its target, so an alert from before a replan matches nothing. */
export function getAlertId(alertDate: AlertDate): string {
  const key = getTargetKey(alertDate.target);
  return alertDate.kind === 'milestone'
    ? `${key}:${alertDate.targetValue}/${alertDate.schedule.total}`
    : key;
}

/** The start and finish dates are those of the first and last milestone, as on the calendar. */
function listBookDates(book: Book, schedule: Schedule): AlertDate[] {
  const createTarget = (targetType: AlertTarget['targetType'], date: string) => ({
    targetType,
    targetId: book.id,
    date,
  });
  const openMilestones = schedule.milestones.filter(
    ({ targetValue }) => targetValue > book.progress.current,
  );
  const first = book.status === 'want' ? schedule.milestones[0] : undefined;
  const last = openMilestones.at(-1);

  const alertDates = openMilestones.map(({ date, targetValue }): AlertDate => {
    return {
      kind: 'milestone',
      target: createTarget('milestone', date),
      book,
      schedule,
      targetValue,
    };
  });
  if (first) {
    alertDates.push({ kind: 'start', target: createTarget('start', first.date), book });
  }
  if (last) {
    alertDates.push({ kind: 'finish', target: createTarget('finish', last.date), book });
  }
  return alertDates;
}

function createClubAlertDate(clubDate: ClubDate): AlertDate {
  const target = { targetType: 'club', targetId: clubDate.id, date: getClubDay(clubDate) } as const;
  return { kind: 'club', target, clubDate };
}

/** Lists every date that progress has not settled, past ones included. */
export function listAlertDates({ books, plans, clubDates }: LibraryData): AlertDate[] {
  const bookDates = [...plans.values()].flatMap((plan) => {
    const book = books.get(plan.id);
    const schedule = book && getActiveSchedule(book, plan);
    return schedule ? listBookDates(book, schedule) : [];
  });
  return [...bookDates, ...clubDates.map(createClubAlertDate)];
}
