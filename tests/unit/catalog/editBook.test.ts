import { type BookDetails, editBook } from '@/domain/catalog/editBook';
import { computeSchedule } from '@/domain/planning/schedule';
import type { Book, Plan, ProgressLog } from '@/domain/records';

import { buildBook, buildLibraryData, buildLog, indexById, TODAY } from '../../support/records';

const CONTEXT = { today: TODAY, now: `${TODAY}T09:00:00.000Z`, createId: () => 'id' };

function applyEdit(
  book: Book,
  details: Partial<BookDetails>,
  { plans = [], logs = [] }: { plans?: Plan[]; logs?: ProgressLog[] } = {},
) {
  const data = buildLibraryData({
    books: indexById([book]),
    plans: indexById(plans),
    logsByBookId: new Map([[book.id, logs]]),
  });
  const puts = editBook(book.id, details)(data, CONTEXT).filter((change) => change.kind === 'put');
  return {
    book: puts.find((put) => put.type === 'book')!.record,
    plan: puts.find((put) => put.type === 'plan')?.record,
  };
}

function buildPlan(book: Book): Plan {
  const { schedule } = computeSchedule({
    unit: 'pages',
    total: 300,
    startDate: TODAY,
    startValue: 0,
    distribution: 'fixed',
    excludedWeekdays: [],
    excludedDates: [],
    goal: { mode: 'endDate', endDate: '2027-01-20' },
  });
  return {
    id: book.id,
    schedule: { ...schedule!, createdAt: CONTEXT.now },
    archivedMilestones: [],
  };
}

test('a new page count becomes the total and keeps the current page', () => {
  const book = buildBook({ progress: { unit: 'pages', total: 300, current: 120 } });
  const logs = [buildLog(book, { value: 120 })];
  const edited = applyEdit(book, { pageCount: 400 }, { logs }).book;
  expect(edited.progress).toEqual({ unit: 'pages', total: 400, current: 120 });
});

test('a new page count replans to the same end date', () => {
  const book = buildBook();
  const { plan } = applyEdit(book, { pageCount: 450 }, { plans: [buildPlan(book)] });
  expect(plan?.schedule?.milestones.at(-1)).toEqual({ date: '2027-01-20', targetValue: 450 });
});

test('other edits leave the plan alone', () => {
  const book = buildBook();
  const details = { title: 'Emma', chapterCount: 55 };
  expect(applyEdit(book, details, { plans: [buildPlan(book)] }).plan).toBeUndefined();
});

test('the page count of a book tracked in percent is not its total', () => {
  const book = buildBook({ progress: { unit: 'percent', total: 100, current: 40 } });
  expect(applyEdit(book, { pageCount: 400 }).book.progress).toEqual(book.progress);
});

test('a finished book without logs stays read to the end', () => {
  const book = buildBook({ status: 'finished', pageCount: null });
  expect(applyEdit(book, { pageCount: 400 }).book.progress.current).toBe(400);
});

test('clearing the page count of an unstarted book clears its total', () => {
  expect(applyEdit(buildBook(), { pageCount: null }).book.progress.total).toBeNull();
});
