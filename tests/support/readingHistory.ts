import { putRecord } from '@/domain/changes';
import { addDays } from '@/domain/dates';
import { computeSchedule, type ScheduleInput } from '@/domain/planning/schedule';
import type { Book, Plan, ProgressLog } from '@/domain/records';

import { buildBook, buildLibraryData, buildLog, indexById, TODAY } from './records';

export interface History {
  book: Book;
  logs: ProgressLog[];
  plan?: Plan;
}

export const getDay = (offset: number) => addDays(TODAY, offset);

/** A book being read, with one log per `[day offset from TODAY, value]`. */
export function buildHistory(entries: [number, number][], fields: Partial<Book> = {}): History {
  const started = buildBook({ status: 'reading', ...fields });
  const book = { ...started, progress: { ...started.progress, current: entries.at(-1)?.[1] ?? 0 } };
  return {
    book,
    logs: entries.map(([offset, value]) => buildLog(book, { date: getDay(offset), value })),
  };
}

/** Adds a plan from zero that runs between two day offsets. */
export function addPlan(
  history: History,
  first: number,
  last: number,
  input: Partial<ScheduleInput> = {},
): History {
  const { schedule } = computeSchedule({
    unit: history.book.progress.unit,
    total: history.book.progress.total!,
    startValue: 0,
    startDate: getDay(first),
    goal: { mode: 'endDate', endDate: getDay(last) },
    distribution: 'fixed',
    excludedWeekdays: [],
    excludedDates: [],
    ...input,
  });
  const createdAt = history.book.createdAt;
  return {
    ...history,
    plan: { id: history.book.id, schedule: { ...schedule!, createdAt }, archivedMilestones: [] },
  };
}

export function buildData(...histories: History[]) {
  return buildLibraryData({
    books: indexById(histories.map(({ book }) => book)),
    plans: indexById(histories.flatMap(({ plan }) => plan ?? [])),
    logsByBookId: new Map(histories.map(({ book, logs }) => [book.id, logs])),
  });
}

export function buildChanges(...histories: History[]) {
  return histories.flatMap(({ book, logs, plan }) => [
    putRecord('book', book),
    ...logs.map((log) => putRecord('log', log)),
    ...(plan ? [putRecord('plan', plan)] : []),
  ]);
}
