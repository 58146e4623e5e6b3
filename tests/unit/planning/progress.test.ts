import { listCurrentLogs, reconcileProgress } from '@/domain/progress/logs';
import { changeStatus, readAgain } from '@/domain/progress/changeStatus';
import { changeUnit } from '@/domain/progress/changeUnit';
import { listReads } from '@/domain/progress/history';
import { correctLog, logMilestone, logProgress, retractLog } from '@/domain/progress/logProgress';
import { withUndo } from '@/domain/progress/undo';
import { type BuildChanges, updateBook } from '@/domain/changes';

import { LibrarySimulator } from '../../../dev/LibrarySimulator';
import { TODAY } from '../../support/records';

const YESTERDAY = '2027-01-10';

let library: LibrarySimulator;
let bookId: string;

beforeEach(() => {
  library = new LibrarySimulator(TODAY);
  bookId = library.addBook();
});

const getBook = () => library.getRecords(bookId).book;
const getCurrent = () => getBook().progress.current;
const getLogs = () => library.getRecords(bookId).logs;
const getEffectiveLogs = () => listCurrentLogs(getBook(), getLogs());
const getSchedule = () => library.getRecords(bookId).plan?.schedule;

function commitAndUndo(edit: BuildChanges) {
  const { build, undo } = withUndo(edit);
  library.commit(build);
  library.commit(undo);
}

describe('a log', () => {
  test('starts the book on its date', () => {
    library.logProgress(bookId, 20, YESTERDAY);
    expect(getBook()).toMatchObject({ status: 'reading', startedAt: YESTERDAY });
  });

  test.each([-1, 301, 1.5, NaN])('of %p is refused', (value) => {
    library.logProgress(bookId, value);
    expect(getLogs()).toEqual([]);
  });

  test('cannot be postdated', () => {
    library.logProgress(bookId, 20, '2027-01-12');
    expect(getLogs()).toEqual([]);
  });

  test('that is backdated does not override a later one', () => {
    library.logProgress(bookId, 50);
    library.logProgress(bookId, 20, YESTERDAY);
    expect(getCurrent()).toBe(50);
  });

  test('follows the previous one even at the same instant', () => {
    [50, 60, 40].forEach((value) => library.logProgress(bookId, value));
    expect(getEffectiveLogs().map(({ value }) => value)).toEqual([50, 60, 40]);
  });

  test('still counts after travelling west across midnight', () => {
    library.logProgress(bookId, 50);
    library.advanceDays(-1);
    library.logProgress(bookId, 70);
    expect(getCurrent()).toBe(70);
  });

  test('records progress that had no log as a baseline', () => {
    bookId = library.addBook({ progress: { unit: 'pages', total: 300, current: 100 } });
    library.logProgress(bookId, 120);
    expect(getEffectiveLogs()).toMatchObject([{ kind: 'baseline', value: 100 }, { value: 120 }]);
  });
});

test('logMilestone never lowers current', () => {
  library.logProgress(bookId, 50);
  library.commit(logMilestone(bookId, 38));
  expect(getCurrent()).toBe(50);
});

describe('a milestone that is logged for an earlier day', () => {
  test('is dated on that day', () => {
    library.commit(logMilestone(bookId, 38, YESTERDAY));
    expect(getLogs()).toMatchObject([{ value: 38, date: YESTERDAY }]);
  });

  test('still raises current when a later log exists', () => {
    library.logProgress(bookId, 20);
    library.commit(logMilestone(bookId, 38, YESTERDAY));
    expect(getCurrent()).toBe(38);
  });
});

describe('a correction', () => {
  test('to a day before the start date moves the start date', () => {
    library.logProgress(bookId, 25);
    library.commit(correctLog(getLogs()[0]!, { value: 25, date: YESTERDAY }));
    expect(getBook().startedAt).toBe(YESTERDAY);
  });

  test('voids the wrong log without deleting it', () => {
    library.logProgress(bookId, 250);
    library.commit(correctLog(getLogs()[0]!, { value: 25, date: TODAY }));
    expect([getCurrent(), getLogs().length, getEffectiveLogs().length]).toEqual([25, 2, 1]);
  });

  test('of an earlier log of the day does not become the latest', () => {
    library.logProgress(bookId, 10);
    library.logProgress(bookId, 40);
    library.commit(correctLog(getLogs()[0]!, { value: 15, date: TODAY }));
    expect(getCurrent()).toBe(40);
  });

  test('of a log that was already corrected replaces that correction', () => {
    library.logProgress(bookId, 250);
    const [log] = getLogs();
    library.commit(correctLog(log!, { value: 52, date: TODAY }));
    library.commit(correctLog(log!, { value: 25, date: TODAY }));
    expect(getEffectiveLogs()).toMatchObject([{ value: 25 }]);
  });

  test('by retraction returns to the previous log', () => {
    library.logProgress(bookId, 10);
    library.logProgress(bookId, 40);
    library.commit(retractLog(getLogs()[1]!));
    expect(getCurrent()).toBe(10);
  });
});

describe('undo', () => {
  test('of the first log returns the book to want', () => {
    const book = getBook();
    commitAndUndo(logProgress(bookId, { value: 40 }));
    expect(getBook()).toEqual(book);
  });

  test('of the first log keeps progress that had no log', () => {
    bookId = library.addBook({ progress: { unit: 'pages', total: 300, current: 100 } });
    commitAndUndo(logProgress(bookId, { value: 120 }));
    expect(getCurrent()).toBe(100);
  });

  test('of a retraction brings the log back', () => {
    library.logProgress(bookId, 40);
    commitAndUndo(retractLog(getLogs()[0]!));
    expect(getEffectiveLogs()).toMatchObject([{ value: 40 }]);
  });

  test('of a new start page keeps progress that had no log', () => {
    bookId = library.addBook({ progress: { unit: 'pages', total: 300, current: 100 } });
    commitAndUndo(logProgress(bookId, { value: 14, kind: 'baseline' }));
    expect(getCurrent()).toBe(100);
  });

  test('keeps an edit made in between', () => {
    const { build, undo } = withUndo(changeStatus(bookId, 'finished'));
    library.commit(build);
    library.commit(updateBook(bookId, { notes: 'Lent to Ada' }));
    library.commit(undo);
    expect(getBook()).toMatchObject({ status: 'want', notes: 'Lent to Ada' });
  });
});

describe('a start page', () => {
  test('is a baseline that leaves the book unstarted', () => {
    library.planBook(bookId, { startValue: 14, dailyPace: 20 });
    expect([getBook().status, getCurrent(), getLogs()[0]?.kind]).toEqual(['want', 14, 'baseline']);
  });

  test('replaces the previous start page', () => {
    library.planBook(bookId, { startValue: 14, dailyPace: 20 });
    library.planBook(bookId, { startValue: 8, dailyPace: 20 });
    expect(getEffectiveLogs()).toMatchObject([{ value: 8 }]);
  });
});

describe('a unit change', () => {
  beforeEach(() => {
    library.planBook(bookId, { dailyPace: 30, startDate: TODAY });
    library.logProgress(bookId, 110);
    library.commit(changeUnit(bookId, { unit: 'chapters', total: 24 }));
  });

  test('converts current and rounds down', () => {
    expect(getBook().progress).toEqual({ unit: 'chapters', total: 24, current: 8 });
  });

  test('replans the remainder to the same end date', () => {
    expect(getSchedule()).toMatchObject({ unit: 'chapters', startValue: 8, endDate: '2027-01-20' });
  });

  test('leaves archived milestones in their unit', () => {
    const archived = library.getRecords(bookId).plan?.archivedMilestones;
    expect(archived?.map(({ unit }) => unit)).toEqual(['pages', 'pages', 'pages']);
  });

  test('loses nothing when it is changed back', () => {
    library.commit(changeUnit(bookId, { unit: 'pages', total: 300 }));
    expect(getCurrent()).toBe(110);
  });

  test('to percent forces a total of 100', () => {
    library.commit(changeUnit(bookId, { unit: 'percent', total: 250 }));
    expect(getBook().progress).toEqual({ unit: 'percent', total: 100, current: 36 });
  });
});

test('a unit change converts by the present length, not by the one that was logged', () => {
  library.logProgress(bookId, 150);
  library.commit(changeUnit(bookId, { unit: 'pages', total: 600 }));
  library.commit(changeUnit(bookId, { unit: 'percent', total: 100 }));
  expect(getCurrent()).toBe(25);
});

describe('progress that another device wrote', () => {
  test('takes its total from the edited page count', () => {
    library.logProgress(bookId, 150);
    const merged = { ...getBook(), pageCount: 450 };
    expect(reconcileProgress(merged, getLogs())).toEqual({
      unit: 'pages',
      total: 450,
      current: 150,
    });
  });

  test('does not carry over into a new read', () => {
    library.logProgress(bookId, 150);
    expect(reconcileProgress({ ...getBook(), readIndex: 1 }, getLogs()).current).toBe(0);
  });
});

describe('finishing', () => {
  test('logs the rest of a book that was being tracked', () => {
    library.logProgress(bookId, 280, YESTERDAY);
    library.commit(changeStatus(bookId, 'finished'));
    expect([getCurrent(), getBook().finishedAt]).toEqual([300, TODAY]);
  });

  test('invents no reading for a book without logs', () => {
    library.commit(changeStatus(bookId, 'finished'));
    expect(getLogs()).toEqual([]);
  });

  test('as did not finish keeps the progress', () => {
    library.logProgress(bookId, 80);
    library.commit(changeStatus(bookId, 'abandoned'));
    expect([getBook().status, getBook().isAbandoned, getCurrent()]).toEqual(['finished', true, 80]);
  });
});

test('a finished book without logs goes back to reading from 0', () => {
  const progress = { unit: 'pages', total: 300, current: 300 } as const;
  bookId = library.addBook({ status: 'finished', progress });
  library.commit(changeStatus(bookId, 'reading'));
  expect(getCurrent()).toBe(0);
});

describe('reading again', () => {
  beforeEach(() => {
    library.planBook(bookId, { dailyPace: 150 });
    library.logProgress(bookId, 300);
    library.commit(changeStatus(bookId, 'finished'));
    library.advanceDays(30);
    library.commit(readAgain(bookId));
  });

  test('starts from 0 without a schedule', () => {
    expect([getBook().readIndex, getCurrent(), getSchedule()]).toEqual([1, 0, null]);
  });

  test('keeps the dates and logs of the earlier read', () => {
    expect(listReads(getBook(), getLogs())[1]).toMatchObject({
      startedAt: TODAY,
      finishedAt: TODAY,
      entries: [{ amount: 300 }],
    });
  });
});
