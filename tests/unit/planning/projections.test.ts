import { getCombinedLoad } from '@/domain/planning/dailyLoad';
import { forecastFinish } from '@/domain/planning/forecast';
import { WEEKEND } from '@/domain/planning/readingDays';
import { listPlannedBooks, replanBooks } from '@/domain/planning/replan';
import { listActualPoints, listPlannedLines } from '@/domain/planning/series';

import { LibrarySimulator } from '../../../dev/LibrarySimulator';
import { TODAY } from '../../support/records';

let library: LibrarySimulator;
let bookId: string;

beforeEach(() => {
  library = new LibrarySimulator(TODAY);
  bookId = library.addBook();
});

function logDaily(values: number[]) {
  for (const value of values) {
    library.logProgress(bookId, value);
    library.advanceDays(1);
  }
}

describe('the forecast', () => {
  const getForecast = () => forecastFinish(library.getRecords(bookId), library.today);

  test('needs logs on two days', () => {
    logDaily([50]);
    expect(getForecast()).toBeNull();
  });

  test('projects the logged pace', () => {
    logDaily([50, 100]);
    expect(getForecast()).toEqual({ dailyPace: 50, finishDate: '2027-01-16' });
  });

  test('skips the days off of the plan', () => {
    library.planBook(bookId, { dailyPace: 10, excludedWeekdays: WEEKEND });
    logDaily([50, 100]);
    expect(getForecast()?.finishDate).toBe('2027-01-18');
  });

  test('does not count the baseline as reading', () => {
    library.planBook(bookId, { dailyPace: 10, startValue: 100 });
    logDaily([110, 120]);
    expect(getForecast()?.dailyPace).toBe(10);
  });

  test('is absent after two weeks without reading', () => {
    logDaily([50, 100]);
    library.advanceDays(14);
    expect(getForecast()).toBeNull();
  });
});

describe('the combined load', () => {
  function getLoad() {
    library.planBook(bookId, { dailyPace: 100 });
    const { book, plan } = library.getRecords(bookId);
    return getCombinedLoad(book, plan!.schedule!, listPlannedBooks(library.data, TODAY));
  }

  test('is absent without another plan', () => {
    expect(getLoad()).toBeNull();
  });

  test('converts percent to pages', () => {
    const otherId = library.addBook({ pageCount: 200 });
    library.planBook(otherId, { unit: 'percent', total: 100, dailyPace: 10 });
    expect(getLoad()?.averagePageCount).toBe(120);
  });

  test('reports a book whose page count is unknown', () => {
    library.planBook(library.addBook({ pageCount: null, chapterCount: 12 }), { dailyPace: 1 });
    expect(getLoad()).toMatchObject({ averagePageCount: 100, uncountedBookCount: 1 });
  });
});

describe('the chart', () => {
  test('starts a new planned line at a replan', () => {
    library.planBook(bookId, { dailyPace: 100, startDate: TODAY });
    logDaily([40]);
    library.commit(replanBooks([bookId], 'keepPace'));
    const lines = listPlannedLines(library.getRecords(bookId));
    expect(lines.map((line) => [line[0]?.value, line.at(-1)?.value])).toEqual([
      [0, 100],
      [40, 300],
    ]);
  });

  test('runs the logged line from the baseline to today', () => {
    library.planBook(bookId, { dailyPace: 100, startValue: 14 });
    logDaily([40]);
    expect(listActualPoints(library.getRecords(bookId), library.today)).toEqual([
      { date: '2027-01-10', value: 14 },
      { date: '2027-01-11', value: 40 },
      { date: '2027-01-12', value: 40 },
    ]);
  });
});
