import { type BuildChanges, type Change, putRecord } from '../changes';
import { getDisplayStatus } from '../library/status';
import { type BookRecords, getBookRecords, replaceSchedule } from '../planning/replan';
import { previewUnitChange } from '../progress/changeUnit';
import type { Book, Edition, ProgressUnit } from '../records';

export type BookDetails = Edition & Pick<Book, 'series' | 'tags'>;
export type LengthField = 'pageCount' | 'chapterCount';

const LENGTH_FIELDS: Record<ProgressUnit, LengthField | null> = {
  pages: 'pageCount',
  chapters: 'chapterCount',
  percent: null,
};

/** The length that progress is counted against, and the least value it may be edited to. */
export interface LengthConstraint {
  field: LengthField;
  minimum: number;
}

/** Null while neither progress nor a plan depends on a length. */
export function getLengthConstraint({ book, plan, logs }: BookRecords): LengthConstraint | null {
  const { unit, total, current } = book.progress;
  const field = LENGTH_FIELDS[unit];
  const isLengthUsed = current > 0 || logs.length > 0 || Boolean(plan?.schedule);
  if (field === null || total === null || !isLengthUsed) {
    return null;
  }
  return { field, minimum: getDisplayStatus(book) === 'finished' ? 1 : Math.max(1, current) };
}

/** Edits one's own copy. A new length becomes the total, and the rest is replanned to fit. */
export function editBook(bookId: string, details: Partial<BookDetails>): BuildChanges {
  return (data, context): Change[] => {
    const records = getBookRecords(data, bookId);
    if (!records) {
      return [];
    }
    const edited = { ...records.book, ...details };
    const { unit } = edited.progress;
    const field = LENGTH_FIELDS[unit];
    if (field === null || edited[field] === records.book[field]) {
      return [putRecord('book', edited)];
    }
    const total = edited[field];
    if (total === null) {
      const progress = getLengthConstraint(records) ? edited.progress : { unit, total, current: 0 };
      return [putRecord('book', { ...edited, progress })];
    }
    const isReadThrough = getDisplayStatus(edited) === 'finished' && records.logs.length === 0;
    if (isReadThrough) {
      return [putRecord('book', { ...edited, progress: { unit, total, current: total } })];
    }
    const editedRecords = { ...records, book: edited };
    const { book, schedule } = previewUnitChange(editedRecords, { unit, total }, context.today);
    const planChanges = schedule ? [replaceSchedule(records, schedule, context)] : [];
    return [putRecord('book', book), ...planChanges];
  };
}
