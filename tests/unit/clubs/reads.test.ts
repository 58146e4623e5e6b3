import { comparePace, getScheduledFraction, suggestReadDates } from '@/domain/clubs/reads';

const read = { startDate: '2027-01-11', endDate: '2027-01-20' };

test.each([
  ['2027-01-01', 0],
  ['2027-01-11', 0],
  ['2027-01-16', 0.5],
  ['2027-03-01', 1],
])('on %s the schedule has covered %d of the book', (today, expected) => {
  expect(getScheduledFraction(read, today)).toBe(expected);
});

test('a new read is suggested for the four weeks after the last one', () => {
  expect(suggestReadDates([read], '2027-01-12')).toEqual({
    startDate: '2027-01-21',
    endDate: '2027-02-17',
  });
});

test('a new read is suggested from tomorrow once every read has ended', () => {
  expect(suggestReadDates([read], '2027-03-01').startDate).toBe('2027-03-02');
});

test.each([
  [40, 46, 'onSchedule'],
  [30, 46, 'behind'],
  [60, 46, 'ahead'],
])('a median of %d against a schedule of %d is %s', (median, scheduled, expected) => {
  expect(comparePace(median, scheduled)).toBe(expected);
});
