import { randomUUID } from 'node:crypto';

import { type BuildChanges, type Change, putRecord } from '@/domain/changes';
import { addDays } from '@/domain/dates';
import { createBook, createProfile } from '@/domain/defaults';
import { NO_EXCLUSIONS } from '@/domain/planning/readingDays';
import { type BookRecords, getBookRecords, getDefaultStartDate } from '@/domain/planning/replan';
import { savePlan } from '@/domain/planning/savePlan';
import type { ScheduleInput } from '@/domain/planning/schedule';
import { logProgress } from '@/domain/progress/logProgress';
import type { Book, CalendarDate, LibraryData } from '@/domain/records';
import { updateLibraryData } from '@/state/library/updateLibraryData';

type PlanFields = Partial<Omit<ScheduleInput, 'goal'>> &
  ({ endDate: CalendarDate } | { dailyPace: number });

/** Runs the planning rules over simulated days, to build a history for a test or a screenshot. */
export class LibrarySimulator {
  /** Every change so far. Committing them reproduces `data`. */
  readonly changes: Change[] = [];

  data: LibraryData = {
    profile: createProfile(randomUUID()),
    books: new Map(),
    plans: new Map(),
    logsByBookId: new Map(),
    annotations: new Map(),
    alertOverrides: new Map(),
    clubDates: [],
  };

  constructor(public today: CalendarDate) {}

  commit(build: BuildChanges): void {
    const context = { today: this.today, now: `${this.today}T06:00:00.000Z`, createId: randomUUID };
    const changes = build(this.data, context);
    const written = changes.flatMap((change) =>
      change.kind === 'put' ? [{ ...change, dirtyFields: {} }] : [],
    );
    this.changes.push(...changes);
    this.data = updateLibraryData(this.data, written, []);
  }

  advanceDays(dayCount: number): void {
    this.today = addDays(this.today, dayCount);
  }

  /** Returns the id of the new book, which has 300 pages unless `fields` says otherwise. */
  addBook(fields: Partial<Book> = {}): string {
    const book = createBook({
      id: randomUUID(),
      title: 'Middlemarch',
      authors: ['George Eliot'],
      pageCount: 300,
      origin: 'import',
      createdAt: `${this.today}T05:00:00.000Z`,
      ...fields,
    });
    this.commit(() => [putRecord('book', book)]);
    return book.id;
  }

  getRecords(bookId: string): BookRecords {
    const records = getBookRecords(this.data, bookId);
    if (!records) {
      throw new Error(`No book has the id ${bookId}.`);
    }
    return records;
  }

  planBook(bookId: string, fields: PlanFields): void {
    const records = this.getRecords(bookId);
    const { progress } = records.book;
    const {
      unit = progress.unit,
      total = progress.total ?? NaN,
      startValue = progress.current,
      startDate = getDefaultStartDate(records, this.today),
      distribution = 'fixed',
      excludedWeekdays = NO_EXCLUSIONS.excludedWeekdays,
      excludedDates = NO_EXCLUSIONS.excludedDates,
    } = fields;
    const goal =
      'endDate' in fields
        ? { mode: 'endDate' as const, endDate: fields.endDate }
        : { mode: 'pace' as const, dailyPace: fields.dailyPace };
    const exclusions = { excludedWeekdays, excludedDates };
    const input = { unit, total, startValue, startDate, distribution, goal, ...exclusions };
    this.commit(savePlan(bookId, input));
  }

  logProgress(bookId: string, value: number, date?: CalendarDate): void {
    this.commit(logProgress(bookId, { value, date }));
  }
}
