import { proposeSchedule } from '@/domain/clubs/reads';
import { listClubDates, listReplanOffers } from '@/domain/clubs/schedule';

import { buildFollowedRead, buildPlan } from '../../support/clubs';
import { buildBook, buildLibraryData, indexById, TODAY } from '../../support/records';

const book = buildBook();
const movedRead = buildFollowedRead(book, { acknowledgedEndDate: '2027-01-21' });

function countOffers({
  read = movedRead,
  books = [book],
  plans = [buildPlan(book, '2027-01-21')],
}) {
  return listReplanOffers([read], { books: indexById(books), plans: indexById(plans) }, TODAY)
    .length;
}

describe('listClubDates', () => {
  test('gives a followed read a start and an end with distinct ids', () => {
    const dates = listClubDates({ events: [], followedReads: [movedRead] });

    expect(dates).toMatchObject([
      { id: 'read-1-start', kind: 'readStart', date: movedRead.startDate, bookId: book.id },
      { id: 'read-1-end', kind: 'readEnd', date: movedRead.endDate, bookId: book.id },
    ]);
  });
});

describe('listReplanOffers', () => {
  test('offers a read whose end date moved', () => {
    expect(countOffers({})).toBe(1);
  });

  test('leaves alone a member who chose another date than the club’s', () => {
    expect(countOffers({ read: buildFollowedRead(book) })).toBe(0);
  });

  test('omits a read whose plan already ends on the new date', () => {
    expect(countOffers({ plans: [buildPlan(book, movedRead.endDate)] })).toBe(0);
  });

  test('omits a finished book', () => {
    expect(countOffers({ books: [{ ...book, status: 'finished' }] })).toBe(0);
  });

  test('omits a book that is not on this device', () => {
    expect(countOffers({ books: [] })).toBe(0);
  });

  test('omits an end date that has passed', () => {
    expect(countOffers({ read: { ...movedRead, endDate: '2027-01-10' } })).toBe(0);
  });
});

describe('proposeSchedule', () => {
  const read = { startDate: '2027-01-04', endDate: '2027-01-21' };

  test('uses the member’s edition and days off', () => {
    const otherPlan = buildPlan(buildBook(), '2027-02-28', [0, 6]);
    const data = buildLibraryData({ plans: indexById([otherPlan]) });

    const { milestones } = proposeSchedule(book, read, data, TODAY)!;

    expect(milestones).toHaveLength(8);
    expect(milestones.at(-1)).toEqual({ date: read.endDate, targetValue: 300 });
  });

  test('waits for the start of an upcoming read', () => {
    const upcomingRead = { ...read, startDate: '2027-01-19' };

    const schedule = proposeSchedule(book, upcomingRead, buildLibraryData(), TODAY);

    expect(schedule?.milestones[0]).toEqual({ date: '2027-01-19', targetValue: 100 });
  });

  test('proposes nothing for a book of unknown length', () => {
    const copy = buildBook({ pageCount: null });

    expect(proposeSchedule(copy, read, buildLibraryData(), TODAY)).toBeNull();
  });
});
