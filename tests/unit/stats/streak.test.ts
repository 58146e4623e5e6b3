import { removePlan, replanBooks } from '@/domain/planning/replan';
import { changeStatus } from '@/domain/progress/changeStatus';
import { computeCurrentStreak, computeLongestStreak } from '@/domain/stats/streak';

import { LibrarySimulator } from '../../../dev/LibrarySimulator';
import { addPlan, buildData, buildHistory, type History } from '../../support/readingHistory';
import { buildLog, TODAY } from '../../support/records';

const getStreak = (...histories: History[]) => computeCurrentStreak(buildData(...histories), TODAY);
const WEEKENDS_OFF = { excludedWeekdays: [0, 6] };
/** Thursday, Friday and Monday. */
const buildWeekdayHistory = () =>
  buildHistory([
    [-4, 10],
    [-3, 20],
    [0, 30],
  ]);

test('counts consecutive days across books', () => {
  expect(
    getStreak(
      buildHistory([
        [-2, 10],
        [0, 20],
      ]),
      buildHistory([[-1, 5]]),
    ),
  ).toBe(3);
});

test('is not broken by today before anything is logged', () => {
  expect(
    getStreak(
      buildHistory([
        [-2, 10],
        [-1, 20],
      ]),
    ),
  ).toBe(2);
});

test('is broken by a day without reading', () => {
  expect(getStreak(buildWeekdayHistory())).toBe(1);
});

test('continues over days that every plan excludes', () => {
  expect(getStreak(addPlan(buildWeekdayHistory(), -4, 10, WEEKENDS_OFF))).toBe(3);
});

test.each([
  ['reading on weekends too', (bookId: string) => replanBooks([bookId], 'addWeekdays')],
  ['removing the plan', removePlan],
  ['pausing', (bookId: string) => changeStatus(bookId, 'paused')],
])('keeps an earlier weekend off after %s', (_, edit) => {
  const library = new LibrarySimulator('2027-01-08');
  const bookId = library.addBook();
  library.planBook(bookId, { startDate: library.today, dailyPace: 10, ...WEEKENDS_OFF });
  library.logProgress(bookId, 10);
  library.advanceDays(3);
  library.logProgress(bookId, 20);

  library.commit(edit(bookId));

  expect(computeCurrentStreak(library.data, library.today)).toBe(2);
});

test('is broken by a day that only one of two plans excludes', () => {
  const daily = addPlan(buildHistory([]), -4, 10);

  expect(getStreak(addPlan(buildWeekdayHistory(), -4, 10, WEEKENDS_OFF), daily)).toBe(1);
});

test('does not count a baseline as reading', () => {
  const { book } = buildHistory([]);

  expect(getStreak({ book, logs: [buildLog(book, { kind: 'baseline' })] })).toBe(0);
});

test('counts reading that has no page count', () => {
  expect(getStreak(buildHistory([[0, 2]], { pageCount: null, chapterCount: 24 }))).toBe(1);
});

test('the longest streak can lie in the past', () => {
  const history = buildHistory([
    [-9, 1],
    [-8, 2],
    [-7, 3],
    [-5, 4],
    [-1, 5],
    [0, 6],
  ]);

  expect(computeLongestStreak(buildData(history))).toBe(3);
});
