import { updateBook } from '@/domain/changes';
import { addDays } from '@/domain/dates';
import { previewDateExcluded, setDateExcluded, takeBreak } from '@/domain/planning/exclusions';
import { listMilestones } from '@/domain/planning/milestones';
import { WEEKEND } from '@/domain/planning/readingDays';
import { listReplanOptions, removePlan, replanBooks } from '@/domain/planning/replan';
import { getActiveSchedule, getPlanStatus } from '@/domain/planning/status';
import { changeStatus, readAgain } from '@/domain/progress/changeStatus';
import { withUndo } from '@/domain/progress/undo';

import { LibrarySimulator } from '../../../dev/LibrarySimulator';
import { TODAY } from '../../support/records';

let library: LibrarySimulator;
let bookId: string;

// 38 pages on each weekday from Tuesday 12 to Thursday 21 January.
beforeEach(() => {
  library = new LibrarySimulator(TODAY);
  bookId = library.addBook();
  library.planBook(bookId, { endDate: '2027-01-21', excludedWeekdays: WEEKEND });
});

const getPlan = () => library.getRecords(bookId).plan!;
const getSchedule = () => getPlan().schedule!;
const getStatus = () => getPlanStatus(library.getRecords(bookId).book, getPlan(), library.today);
const getMilestones = () =>
  listMilestones(library.getRecords(bookId).book, getPlan(), library.today);
const listStrategies = () =>
  listReplanOptions(library.getRecords(bookId), library.today).map(({ strategy }) => strategy);

describe('the status', () => {
  test.each([
    ['upcoming', TODAY, 0],
    ['onTrack', '2027-01-12', 0],
    ['onTrack', '2027-01-13', 38],
    ['behind', '2027-01-13', 37],
    ['ahead', '2027-01-13', 114],
    ['behind', '2027-01-21', 200],
    ['overdue', '2027-01-22', 299],
    ['complete', '2027-01-22', 300],
  ])('is %s on %s at page %i', (state, date, value) => {
    library.today = date;
    library.logProgress(bookId, value);
    expect(getStatus()?.state).toBe(state);
  });

  test.each(['paused', 'finished', 'abandoned'] as const)('is null for a %s book', (status) => {
    library.commit(changeStatus(bookId, status));
    expect(getStatus()).toBeNull();
  });

  test('follows a unit that another device changed', () => {
    library.commit(updateBook(bookId, { progress: { unit: 'chapters', total: 3, current: 0 } }));
    expect(getActiveSchedule(library.getRecords(bookId).book, getPlan())?.milestones).toEqual([
      { date: '2027-01-14', targetValue: 1 },
      { date: '2027-01-19', targetValue: 2 },
      { date: '2027-01-21', targetValue: 3 },
    ]);
  });
});

test('logging progress does not write to the plan', () => {
  const plan = getPlan();
  library.logProgress(bookId, 100);
  expect(getPlan()).toBe(plan);
});

test('a paused book has no due or missed milestones', () => {
  library.logProgress(bookId, 38);
  library.commit(changeStatus(bookId, 'paused'));
  library.advanceDays(4);
  expect(getMilestones().map(({ state }) => state)).toEqual(['done']);
});

describe('replanning on Friday at page 50', () => {
  beforeEach(() => {
    library.advanceDays(1);
    library.logProgress(bookId, 50);
    library.advanceDays(3);
  });

  test('archives past milestones as done or missed', () => {
    library.commit(replanBooks([bookId], 'keepDate'));
    expect(getPlan().archivedMilestones.map(({ date, isDone }) => [date, isDone])).toEqual([
      ['2027-01-12', true],
      ['2027-01-13', false],
      ['2027-01-14', false],
    ]);
  });

  test('an archived milestone stays missed after its pages are read', () => {
    library.commit(replanBooks([bookId], 'keepDate'));
    library.logProgress(bookId, 200);
    expect(getMilestones()[1]).toMatchObject({ state: 'missed', isArchived: true });
  });

  test('puts the book back on track', () => {
    library.commit(replanBooks([bookId], 'keepDate'));
    expect(getStatus()?.state).toBe('onTrack');
  });

  test.each([
    ['keepDate', 100, '2027-01-21'],
    ['keepPace', 88, '2027-01-25'],
    ['addWeekdays', 86, '2027-01-21'],
  ] as const)('%s starts with page %i and ends on %s', (strategy, targetValue, endDate) => {
    library.commit(replanBooks([bookId], strategy));
    const { milestones } = getSchedule();
    expect([milestones[0], milestones.at(-1)?.date]).toEqual([
      { date: '2027-01-15', targetValue },
      endDate,
    ]);
  });

  test('can be undone', () => {
    const plan = getPlan();
    const { build, undo } = withUndo(replanBooks([bookId], 'keepPace'));
    library.commit(build);
    library.commit(undo);
    expect(getPlan()).toEqual(plan);
  });

  test('removing the plan keeps its past milestones', () => {
    library.commit(removePlan(bookId));
    expect(getMilestones().map(({ state }) => state)).toEqual(['done', 'missed', 'missed']);
  });
});

test('a done milestone in the future is archived as done', () => {
  library.logProgress(bookId, 80);
  library.commit(replanBooks([bookId], 'keepDate'));
  expect(getPlan().archivedMilestones.map(({ isDone }) => isDone)).toEqual([true, true]);
});

test('a date that was read ahead and then planned again has one milestone', () => {
  library.logProgress(bookId, 80);
  library.commit(replanBooks([bookId], 'keepDate'));
  expect(getMilestones().filter(({ date }) => date === '2027-01-12')).toMatchObject([
    { state: 'due' },
  ]);
});

describe('archiving a suspended schedule', () => {
  beforeEach(() => {
    library.advanceDays(1);
    library.logProgress(bookId, 38);
  });

  test('does not mark the days of a pause as missed', () => {
    library.commit(changeStatus(bookId, 'paused'));
    library.advanceDays(6);
    library.commit(replanBooks([bookId], 'keepPace'));
    expect(getPlan().archivedMilestones).toMatchObject([{ date: '2027-01-12', isDone: true }]);
  });

  test.each(['finished', 'abandoned'] as const)('adds no milestone after the %s date', (status) => {
    library.commit(changeStatus(bookId, status));
    library.advanceDays(6);
    library.commit(readAgain(bookId));
    expect(getMilestones().map(({ date }) => date)).toEqual(['2027-01-12']);
  });
});

test('reading on weekends is not offered when no weekend is left', () => {
  library.today = '2027-01-18';
  expect(listStrategies()).toEqual(['keepDate', 'keepPace']);
});

test('only keeping the pace is offered after the end date', () => {
  library.advanceDays(20);
  expect(listStrategies()).toEqual(['keepPace']);
});

test('reading on more weekdays is not offered when none is excluded', () => {
  library.planBook(bookId, { endDate: '2027-01-21' });
  expect(listStrategies()).toEqual(['keepDate', 'keepPace']);
});

test('keeping an even pace below one chapter a day keeps its spacing', () => {
  const fields = { unit: 'chapters', total: 24, distribution: 'even' } as const;
  library.planBook(bookId, { ...fields, endDate: addDays(TODAY, 60) });
  library.advanceDays(10);
  library.commit(replanBooks([bookId], 'keepPace'));
  expect(getSchedule().endDate).toBe(addDays(TODAY, 70));
});

test('a plan that starts next month keeps its start date', () => {
  library.planBook(bookId, { startDate: '2027-02-01', endDate: '2027-02-10' });
  library.commit(replanBooks([bookId], 'keepPace'));
  expect(getSchedule().startDate).toBe('2027-02-01');
});

describe('excluding a date', () => {
  test('keeps the milestone of today for a book without logs', () => {
    library.advanceDays(1);
    library.commit(setDateExcluded(bookId, '2027-01-15', true));
    expect(getStatus()?.todayMilestone).toEqual({ date: '2027-01-12', targetValue: 43 });
  });

  test('is reversed by restoring it', () => {
    const { milestones } = getSchedule();
    library.commit(setDateExcluded(bookId, '2027-01-12', true));
    library.commit(setDateExcluded(bookId, '2027-01-12', false));
    expect(getSchedule().milestones).toEqual(milestones);
  });

  test('previews that the last reading day cannot go', () => {
    library.today = '2027-01-21';
    expect(previewDateExcluded(library.data, bookId, '2027-01-21', true, library.today)).toEqual({
      error: 'noReadingDays',
    });
  });

  test('changes nothing when no reading day would be left', () => {
    const plan = getPlan();
    library.today = '2027-01-21';
    library.commit(setDateExcluded(bookId, '2027-01-21', true));
    expect(getPlan()).toBe(plan);
  });
});

describe('a break', () => {
  test('that keeps the date raises the pace', () => {
    library.commit(takeBreak([bookId], { first: '2027-01-12', last: '2027-01-17' }, 'keepDate'));
    expect(getSchedule().milestones[0]).toEqual({ date: '2027-01-18', targetValue: 75 });
  });

  test('that covers the end date moves it', () => {
    library.commit(takeBreak([bookId], { first: TODAY, last: '2027-01-24' }, 'keepDate'));
    expect(getSchedule().endDate).toBe('2027-02-03');
  });

  test('after the end date leaves the plan alone', () => {
    const plan = getPlan();
    library.commit(takeBreak([bookId], { first: '2027-02-01', last: '2027-02-07' }, 'keepPace'));
    expect(getPlan()).toBe(plan);
  });
});
