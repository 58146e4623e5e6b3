import fc from 'fast-check';

import type { BuildChanges } from '@/domain/changes';
import { addDays } from '@/domain/dates';
import { setDateExcluded, takeBreak } from '@/domain/planning/exclusions';
import { isDateExcluded } from '@/domain/planning/readingDays';
import { replanBooks } from '@/domain/planning/replan';
import { computeSchedule, type ScheduleDraft } from '@/domain/planning/schedule';
import { getPlanStatus, getSchedule } from '@/domain/planning/status';
import { changeUnit } from '@/domain/progress/changeUnit';
import { correctLog, logProgress } from '@/domain/progress/logProgress';
import { computeCurrent, listCurrentLogs } from '@/domain/progress/logs';
import { withUndo } from '@/domain/progress/undo';
import { UNITS } from '@/domain/progress/units';

import { LibrarySimulator } from '../../../dev/LibrarySimulator';
import { TODAY } from '../../support/records';

fc.configureGlobal({ seed: 20270111, numRuns: 300 });

const dayOffset = fc.nat(90);

const schedules = fc
  .record({
    startDate: fc.nat(1500).map((offset) => addDays(TODAY, offset)),
    startValue: fc.nat(500),
    remaining: fc.integer({ min: 1, max: 900 }),
    dailyPace: fc.option(fc.integer({ min: 3, max: 200 })),
    endOffset: dayOffset,
    excludedOffsets: fc.array(dayOffset),
    excludedWeekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 5 }),
    distribution: fc.constantFrom('fixed', 'even'),
  })
  .map(({ remaining, dailyPace, endOffset, excludedOffsets, ...fields }) =>
    computeSchedule({
      ...fields,
      unit: 'pages',
      total: fields.startValue + remaining,
      goal: dailyPace
        ? { mode: 'pace', dailyPace }
        : { mode: 'endDate', endDate: addDays(fields.startDate, endOffset) },
      excludedDates: excludedOffsets.map((offset) => addDays(fields.startDate, offset)),
    }),
  )
  .filter(({ schedule }) => schedule !== undefined)
  .map(({ schedule }) => schedule!);

function expectRisingTargets({ milestones, startValue, total }: ScheduleDraft) {
  const values = [startValue, ...milestones.map(({ targetValue }) => targetValue)];
  expect(values).toEqual([...new Set(values)].sort((left, right) => left - right));
  expect(values.at(-1)).toBe(total);
}

function expectAllowedDates(schedule: ScheduleDraft) {
  const misplaced = schedule.milestones.filter(
    ({ date }) =>
      date < schedule.startDate || date > schedule.endDate || isDateExcluded(schedule, date),
  );
  expect(misplaced).toEqual([]);
}

test('targets rise strictly and end at the total', () => {
  fc.assert(fc.property(schedules, expectRisingTargets));
});

test('no milestone falls on an excluded day or outside the dates', () => {
  fc.assert(fc.property(schedules, expectAllowedDates));
});

const edits = fc.record({
  kind: fc.constantFrom('log', 'correct', 'replan', 'unit', 'exclude', 'break'),
  elapsedDayCount: fc.nat(3),
  dayCount: fc.nat(6),
  percent: fc.nat(100),
  strategy: fc.constantFrom('keepDate', 'keepPace'),
  unit: fc.constantFrom(...UNITS),
  total: fc.integer({ min: 1, max: 400 }),
});
const editSequences = fc.array(edits, { minLength: 1, maxLength: 15, size: 'max' });

type Edit = typeof edits extends fc.Arbitrary<infer Value> ? Value : never;

function createEdit(library: LibrarySimulator, bookId: string, edit: Edit): BuildChanges {
  const { today } = library;
  const { book, logs } = library.getRecords(bookId);
  const scaleValue = (total: number) => Math.floor((total * edit.percent) / 100);
  const lastLog = listCurrentLogs(book, logs).at(-1);
  const laterDate = addDays(today, edit.dayCount);
  switch (edit.kind) {
    case 'log': {
      const date = addDays(today, -edit.dayCount);
      return logProgress(bookId, { value: scaleValue(book.progress.total!), date });
    }
    case 'correct':
      return lastLog
        ? correctLog(lastLog, { value: scaleValue(lastLog.total), date: lastLog.date })
        : () => [];
    case 'replan':
      return replanBooks([bookId], edit.strategy);
    case 'unit':
      return changeUnit(bookId, edit);
    case 'exclude':
      return setDateExcluded(bookId, laterDate, true);
    case 'break':
      return takeBreak([bookId], { first: today, last: laterDate }, edit.strategy);
  }
}

type CheckEdit = (library: LibrarySimulator, bookId: string, build: BuildChanges) => void;

/** Calls `check`, which commits `build`, for each edit of many random sequences. */
function assertForEachEdit(check: CheckEdit) {
  const property = fc.property(editSequences, (sequence) => {
    const library = new LibrarySimulator(TODAY);
    const bookId = library.addBook();
    library.planBook(bookId, { endDate: addDays(TODAY, 24), excludedWeekdays: [0] });
    for (const edit of sequence) {
      library.advanceDays(edit.elapsedDayCount);
      check(library, bookId, createEdit(library, bookId, edit));
    }
  });
  fc.assert(property, { numRuns: 100 });
}

describe('any sequence of logs, replans and unit changes', () => {
  test('keeps every log', () => {
    assertForEachEdit((library, bookId, build) => {
      const { logs } = library.getRecords(bookId);
      library.commit(build);
      expect(library.getRecords(bookId).logs.slice(0, logs.length)).toEqual(logs);
    });
  });

  test('keeps current equal to the latest log', () => {
    assertForEachEdit((library, bookId, build) => {
      library.commit(build);
      const { book, logs } = library.getRecords(bookId);
      expect(book.progress.current).toBe(logs.length > 0 ? computeCurrent(book, logs) : 0);
    });
  });

  test('leaves a valid schedule', () => {
    assertForEachEdit((library, bookId, build) => {
      library.commit(build);
      const { book, plan } = library.getRecords(bookId);
      expectRisingTargets(getSchedule(book, plan)!);
      expectAllowedDates(getSchedule(book, plan)!);
    });
  });

  test('can be replanned so that nothing is behind', () => {
    assertForEachEdit((library, bookId, build) => {
      library.commit(build);
      library.commit(replanBooks([bookId], 'keepDate'));
      const { book, plan } = library.getRecords(bookId);
      expect(getPlanStatus(book, plan, library.today)?.behindAmount).toBe(0);
    });
  });

  test('can be undone at each step', () => {
    assertForEachEdit((library, bookId, build) => {
      const { book, plan } = library.getRecords(bookId);
      const edit = withUndo(build);
      library.commit(edit.build);
      library.commit(edit.undo);
      const reverted = library.getRecords(bookId);
      expect([reverted.book, reverted.plan]).toEqual([book, plan]);
      library.commit(build);
    });
  });
});
