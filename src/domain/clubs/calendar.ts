import { getLocalDate } from '../dates';
import type { CalendarDate, Instant } from '../records';
import { compareText } from '../text';
import type { ReadDates } from './reads';

export type ClubCalendarItem = { id: string; title: string; date: CalendarDate } & (
  { kind: 'event'; startsAt: Instant } | { kind: 'readStart' | 'readEnd' }
);

/** Lists a club's dates in order. An event falls on its date in the device's time zone. */
export function listClubCalendarItems(
  reads: readonly (ReadDates & { id: string; book: { title: string } })[],
  events: readonly { id: string; title: string; startsAt: Instant }[],
): ClubCalendarItem[] {
  const readItems = reads.flatMap(({ id, book, startDate, endDate }): ClubCalendarItem[] => [
    { id, title: book.title, kind: 'readStart', date: startDate },
    { id, title: book.title, kind: 'readEnd', date: endDate },
  ]);
  const eventItems = events.map((event): ClubCalendarItem => {
    return { ...event, kind: 'event', date: getLocalDate(new Date(event.startsAt)) };
  });
  return [...readItems, ...eventItems].sort((left, right) => compareText(left.date, right.date));
}
