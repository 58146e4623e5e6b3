import { getLocalDate } from '../dates';
import { listMilestones, type MilestoneEntry } from '../planning/milestones';
import { getActiveSchedule } from '../planning/status';
import type { Book, CalendarDate, ClubDate, LibraryData } from '../records';

export type CalendarData = Pick<LibraryData, 'books' | 'plans' | 'clubDates'>;

export type BookDateKind = 'started' | 'finished' | 'stopped' | 'plannedStart' | 'plannedFinish';

export type CalendarItem = { date: CalendarDate } & (
  | { kind: 'milestone'; book: Book; milestone: MilestoneEntry }
  | { kind: BookDateKind; book: Book }
  | { kind: 'club'; clubDate: ClubDate }
);

export type MilestoneItem = Extract<CalendarItem, { kind: 'milestone' }>;

/** An event falls on the date that it has in the device's time zone. */
export function getClubDay(clubDate: ClubDate): CalendarDate {
  return clubDate.kind === 'event' ? getLocalDate(new Date(clubDate.startsAt)) : clubDate.date;
}

export function listMilestoneItems(
  { books, plans }: Pick<LibraryData, 'books' | 'plans'>,
  today: CalendarDate,
): MilestoneItem[] {
  return [...plans.values()].flatMap((plan) => {
    const book = books.get(plan.id);
    if (!book) {
      return [];
    }
    return listMilestones(book, plan, today).map((milestone) => ({
      kind: 'milestone' as const,
      date: milestone.date,
      book,
      milestone,
    }));
  });
}

function listBookDateItems(book: Book, plans: LibraryData['plans']): CalendarItem[] {
  const milestones = getActiveSchedule(book, plans.get(book.id))?.milestones;
  const currentRead = {
    startedAt: book.status === 'want' ? null : book.startedAt,
    finishedAt: book.status === 'finished' ? book.finishedAt : null,
    isAbandoned: book.isAbandoned,
  };
  const dates: [BookDateKind, CalendarDate | null | undefined][] = [
    ['plannedStart', book.status === 'want' ? milestones?.[0]?.date : null],
    ['plannedFinish', milestones?.at(-1)?.date],
  ];
  for (const { startedAt, finishedAt, isAbandoned } of [...book.pastReads, currentRead]) {
    dates.push(['started', startedAt], [isAbandoned ? 'stopped' : 'finished', finishedAt]);
  }
  return dates.flatMap(([kind, date]) => (date ? [{ kind, date, book }] : []));
}

/** Within a day, milestones come first, then the dates of books, then those of clubs. */
export function indexCalendarItems(
  data: CalendarData,
  today: CalendarDate,
): Map<CalendarDate, CalendarItem[]> {
  const items: CalendarItem[] = [
    ...listMilestoneItems(data, today),
    ...[...data.books.values()].flatMap((book) => listBookDateItems(book, data.plans)),
    ...data.clubDates.map((clubDate) => ({
      kind: 'club' as const,
      date: getClubDay(clubDate),
      clubDate,
    })),
  ];
  const itemsByDate = new Map<CalendarDate, CalendarItem[]>();
  for (const item of items) {
    const dayItems = itemsByDate.get(item.date) ?? [];
    dayItems.push(item);
    itemsByDate.set(item.date, dayItems);
  }
  return itemsByDate;
}

/** Unique within a day, apart from repeated reads of one book on that day. */
export function getItemKey(item: CalendarItem): string {
  return `${item.kind}-${item.kind === 'club' ? item.clubDate.id : item.book.id}-${item.date}`;
}
