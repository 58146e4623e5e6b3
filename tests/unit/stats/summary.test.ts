import { rankBooks } from '@/domain/stats/ranking';
import { countFinishesBy, summarizePeriod } from '@/domain/stats/summary';

import {
  addPlan,
  buildData,
  buildHistory,
  getDay,
  type History,
} from '../../support/readingHistory';
import { buildBook, buildLog, TODAY } from '../../support/records';

const summarize = (...histories: History[]) =>
  summarizePeriod(buildData(...histories), getDay(-29), TODAY);
const getPages = (...histories: History[]) =>
  Object.fromEntries(summarize(...histories).pagesByDate);
const buildFinished = (fields) => ({
  book: buildBook({ status: 'finished', ...fields }),
  logs: [],
});

describe('pages per day', () => {
  test('adds up the daily change of every book', () => {
    const pages = getPages(
      buildHistory([
        [-1, 30],
        [0, 50],
      ]),
      buildHistory([[0, 15]]),
    );

    expect(pages).toEqual({ [getDay(-1)]: 30, [TODAY]: 35 });
  });

  test('uses the net change of a day with several logs', () => {
    const { book, logs } = buildHistory([[0, 80]]);
    const later = buildLog(book, { value: 60, loggedAt: `${TODAY}T09:00:00.000Z` });

    expect(getPages({ book, logs: [...logs, later] })).toEqual({ [TODAY]: 60 });
  });

  test('counts a day that ends on an earlier page as zero', () => {
    expect(
      getPages(
        buildHistory([
          [-1, 50],
          [0, 40],
        ]),
      ),
    ).toEqual({ [getDay(-1)]: 50 });
  });

  test('counts a correction instead of the log that it replaces', () => {
    const { book, logs } = buildHistory([[-1, 250]]);
    const correction = buildLog(book, { date: getDay(-1), value: 25, replacesLogId: logs[0].id });

    expect(getPages({ book, logs: [...logs, correction] })).toEqual({ [getDay(-1)]: 25 });
  });

  test('ignores a retracted log', () => {
    const { book, logs } = buildHistory([[0, 40]]);
    const retraction = buildLog(book, { kind: 'retraction', replacesLogId: logs[0].id });

    expect(getPages({ book, logs: [...logs, retraction] })).toEqual({});
  });

  test('moves pages to the day of a backdated log', () => {
    const { book, logs } = buildHistory([[0, 100]]);
    const backdated = buildLog(book, {
      date: getDay(-2),
      value: 70,
      loggedAt: `${TODAY}T20:00:00.000Z`,
    });

    expect(getPages({ book, logs: [...logs, backdated] })).toEqual({
      [getDay(-2)]: 70,
      [TODAY]: 30,
    });
  });

  test('does not count the pages before a baseline', () => {
    const { book, logs } = buildHistory([[0, 40]]);
    const baseline = buildLog(book, { kind: 'baseline', value: 14 });

    expect(getPages({ book, logs: [...logs, baseline] })).toEqual({ [TODAY]: 26 });
  });

  test('converts logs made after a unit change', () => {
    const { book, logs } = buildHistory([[-1, 60]]);
    const inPercent = buildLog(book, { unit: 'percent', total: 100, value: 50 });

    expect(getPages({ book, logs: [...logs, inPercent] })).toEqual({
      [getDay(-1)]: 60,
      [TODAY]: 90,
    });
  });

  test('reports chapters without a page count as uncounted', () => {
    const summary = summarize(buildHistory([[0, 3]], { pageCount: null, chapterCount: 24 }));

    expect(summary).toMatchObject({ pageCount: 0, uncountedBookCount: 1 });
  });

  test('starts a re-read from zero', () => {
    const { book, logs } = buildHistory([[-5, 300]]);
    const reread = buildLog(book, { readIndex: 1, value: 20 });

    expect(getPages({ book, logs: [...logs, reread] })).toEqual({ [getDay(-5)]: 300, [TODAY]: 20 });
  });

  test('keeps the pages of a did-not-finish book', () => {
    const history = buildHistory([[0, 45]], {
      status: 'finished',
      isAbandoned: true,
      finishedAt: TODAY,
    });

    expect(getPages(history)).toEqual({ [TODAY]: 45 });
  });

  test('leaves out the pages read before the period', () => {
    expect(
      summarize(
        buildHistory([
          [-30, 100],
          [-29, 110],
        ]),
      ).pageCount,
    ).toBe(10);
  });
});

describe('finished books', () => {
  test('leaves out a did-not-finish book', () => {
    expect(summarize(buildFinished({ finishedAt: TODAY, isAbandoned: true })).finishes).toEqual([]);
  });

  test('counts each read of a re-read book in its own month', () => {
    const pastReads = [{ startedAt: null, finishedAt: '2026-12-20', isAbandoned: false }];
    const { finishes } = summarize(buildFinished({ finishedAt: TODAY, readIndex: 1, pastReads }));

    expect(Object.fromEntries(countFinishesBy(finishes, 7))).toEqual({
      '2026-12': 1,
      '2027-01': 1,
    });
  });

  test('counts a finish without a date in all time only', () => {
    const undated = buildFinished({ finishedAt: null });
    const allTime = summarizePeriod(buildData(undated), null, TODAY);

    expect([summarize(undated).finishes.length, allTime.finishes.length]).toEqual([0, 1]);
  });
});

test('the share of milestones met leaves out the ones still due', () => {
  const history = addPlan(buildHistory([[-2, 60]]), -3, 6);

  expect(summarize(history).milestones).toEqual({ metCount: 2, totalCount: 3 });
});

test('a ranking joins spellings and counts unknown names separately', () => {
  const books = ['Poetry', 'Gothic', 'gothic', null].map((genre) => buildBook({ genre }));

  const { entries, unknownCount } = rankBooks(books, (book) => book.genre);

  expect([entries.map((entry) => [entry.name, entry.books.length]), unknownCount]).toEqual([
    [
      ['Gothic', 2],
      ['Poetry', 1],
    ],
    1,
  ]);
});
