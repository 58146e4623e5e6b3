/** What the member's clubs contribute to their own calendar and plans. */
import type { CalendarDate, ClubDate, Instant, LibraryData } from '../records';

interface ClubEntry {
  id: string;
  clubId: string;
  clubName: string;
  title: string;
}

export interface FollowedRead extends ClubEntry {
  startDate: CalendarDate;
  endDate: CalendarDate;
  bookId: string;
  /** The last end date that the member planned for or declined. */
  acknowledgedEndDate: CalendarDate;
}

export interface ClubSchedule {
  events: (ClubEntry & { startsAt: Instant })[];
  followedReads: FollowedRead[];
}

export function listClubDates({ events, followedReads }: ClubSchedule): ClubDate[] {
  const readDates = followedReads.flatMap((read): ClubDate[] => {
    const { id, clubId, clubName, title, bookId } = read;
    const fields = { clubId, clubName, title, bookId, clubReadId: id };
    return [
      { ...fields, id: `${id}-start`, kind: 'readStart', date: read.startDate },
      { ...fields, id: `${id}-end`, kind: 'readEnd', date: read.endDate },
    ];
  });
  return [...events.map((event): ClubDate => ({ ...event, kind: 'event' })), ...readDates];
}

export function hasEndDateMoved(read: FollowedRead): boolean {
  return read.endDate !== read.acknowledgedEndDate;
}

export function isPlannedForEndDate(read: FollowedRead, plans: LibraryData['plans']): boolean {
  return plans.get(read.bookId)?.schedule?.endDate === read.endDate;
}

/** Lists the reads whose end date moved and that the member could still plan for. */
export function listReplanOffers(
  reads: readonly FollowedRead[],
  { books, plans }: Pick<LibraryData, 'books' | 'plans'>,
  today: CalendarDate,
): FollowedRead[] {
  return reads.filter((read) => {
    const book = books.get(read.bookId);
    const canPlan = book !== undefined && book.status !== 'finished' && read.endDate >= today;
    return canPlan && hasEndDateMoved(read) && !isPlannedForEndDate(read, plans);
  });
}
