import { type BuildChanges, putRecord } from '../changes';
import {
  type BookRecords,
  getBookRecords,
  getReplanInput,
  replaceSchedule,
} from '../planning/replan';
import { computeSchedule, type ScheduleDraft } from '../planning/schedule';
import { getActiveSchedule } from '../planning/status';
import type { Book, CalendarDate, Schedule } from '../records';
import { applyScale, type Scale } from './units';

export interface UnitChange extends Scale {
  /** Defaults to the distribution of the schedule. */
  distribution?: Schedule['distribution'];
}

/** `schedule` is null without an active schedule, or when it has no reading day left. */
export function previewUnitChange(
  records: BookRecords,
  change: UnitChange,
  today: CalendarDate,
): { book: Book; schedule: ScheduleDraft | null } {
  const book = applyScale(records.book, records.logs, change);
  const previous = getActiveSchedule(book, records.plan);
  if (!previous || book === records.book) {
    return { book, schedule: null };
  }
  // `previous` is already in the new unit, with the same end date as its goal.
  const input = getReplanInput({ ...records, book }, previous, today);
  const distribution = change.distribution ?? input.distribution;
  return { book, schedule: computeSchedule({ ...input, distribution }).schedule ?? null };
}

/** Sets the unit or the total, converts `current` and replans the remainder. */
export function changeUnit(bookId: string, change: UnitChange): BuildChanges {
  return (data, context) => {
    const records = getBookRecords(data, bookId);
    if (!records) {
      return [];
    }
    const { book, schedule } = previewUnitChange(records, change, context.today);
    const planChanges = schedule ? [replaceSchedule(records, schedule, context)] : [];
    return [putRecord('book', book), ...planChanges];
  };
}
