import { getClubDay, listMilestoneItems, type MilestoneItem } from '../calendar/items';
import { getDueAmount, sumMilestones, type Total } from '../calendar/totals';
import { addDays } from '../dates';
import { sortBooks } from '../library/sort';
import { convertToBookUnit, listCurrentLogs } from '../progress/logs';
import type { Book, CalendarDate, ClubDate, LibraryData } from '../records';
import { computeCurrentStreak } from '../stats/streak';
import { compareText } from '../text';

const CLUB_DAY_COUNT = 7;

export type HomeInput = Pick<LibraryData, 'books' | 'plans' | 'logsByBookId' | 'clubDates'>;

export type DaySummary =
  /** `remaining` and `read` are null when the books' units cannot be added up. */
  | { state: 'due' | 'done'; remaining: Total | null; read: Total | null; fraction: number }
  | { state: 'restDay' | 'startsLater'; next: MilestoneItem }
  /** `overdue`: every plan has passed its last milestone unfinished. */
  | { state: 'noPlan' | 'overdue' };

export interface HomeData {
  summary: DaySummary;
  milestones: MilestoneItem[];
  /** The milestones of the next reading day, when nothing is due today. */
  nextMilestones: MilestoneItem[];
  /** Most recently read first, paused ones last. */
  booksInProgress: Book[];
  /** Today's and the coming week's, in order. */
  clubDates: ClubDate[];
  streak: number;
}

/** The net progress since yesterday up to `maxValue`, in the unit of the milestone. */
function getAmountRead(item: MilestoneItem, data: HomeInput, maxValue: number): number {
  const { book, milestone, date } = item;
  const logs = listCurrentLogs(book, data.logsByBookId.get(book.id) ?? []);
  const opening = logs.filter((log) => log.date < date || log.kind === 'baseline').at(-1);
  const [before = 0, after = 0] = [opening, logs.at(-1)].map(
    (log) => log && convertToBookUnit(log, book, milestone),
  );
  return Math.max(0, Math.min(after, maxValue) - before);
}

function summarizeMilestones(items: MilestoneItem[], data: HomeInput): DaySummary {
  const remaining = sumMilestones(items, (item) => getDueAmount(item, item.date));
  const doneCount = items.filter(({ milestone }) => milestone.state === 'done').length;
  if (doneCount === items.length) {
    const read = sumMilestones(items, (item) => getAmountRead(item, data, Infinity));
    return { state: 'done', remaining, read, fraction: 1 };
  }
  // Reading past one book's target does not bring the day's goal any closer.
  const read = sumMilestones(items, (item) =>
    getAmountRead(item, data, item.milestone.targetValue),
  );
  const fraction =
    remaining && read ? read.amount / (read.amount + remaining.amount) : doneCount / items.length;
  return { state: 'due', remaining, read, fraction };
}

function summarizeFreeDay(items: MilestoneItem[]): DaySummary {
  const due = items.filter(({ milestone }) => milestone.state === 'due');
  const [next] = due.sort((left, right) => compareText(left.date, right.date));
  if (!next) {
    const isOverdue = items.some(
      ({ milestone }) => milestone.state === 'missed' && !milestone.isArchived,
    );
    return { state: isOverdue ? 'overdue' : 'noPlan' };
  }
  const plannedBookIds = new Set(due.map(({ book }) => book.id));
  const hasStarted = items.some(
    ({ book, date }) => date < next.date && plannedBookIds.has(book.id),
  );
  return { state: hasStarted ? 'restDay' : 'startsLater', next };
}

export function selectHomeData(data: HomeInput, today: CalendarDate): HomeData {
  const reading = [...data.books.values()].filter((book) => book.status === 'reading');
  // The plans of books finished before today hold nothing that Home shows.
  const plans = new Map(
    [...data.plans].filter(([bookId]) => {
      const book = data.books.get(bookId);
      return book?.status !== 'finished' || book.finishedAt === today;
    }),
  );
  const items = listMilestoneItems({ books: data.books, plans }, today);
  const milestones = items.filter(({ date }) => date === today);
  const lastClubDay = addDays(today, CLUB_DAY_COUNT);

  const summary =
    milestones.length > 0 ? summarizeMilestones(milestones, data) : summarizeFreeDay(items);
  const nextDate = 'next' in summary ? summary.next.date : null;

  return {
    summary,
    milestones,
    nextMilestones: items.filter(
      ({ date, milestone }) => date === nextDate && milestone.state === 'due',
    ),
    booksInProgress: sortBooks(reading, 'recent', data.logsByBookId).sort(
      (left, right) => Number(left.isPaused) - Number(right.isPaused),
    ),
    clubDates: data.clubDates
      .filter((clubDate) => today <= getClubDay(clubDate) && getClubDay(clubDate) <= lastClubDay)
      .sort((left, right) => compareText(getClubDay(left), getClubDay(right))),
    streak: computeCurrentStreak(data, today),
  };
}
