import type { Book, ProgressLog, ProgressUnit } from '../records';
import { applyLogs, convertLogValue, getEditionTotal } from './logs';

export const UNITS: readonly ProgressUnit[] = ['pages', 'chapters', 'percent'];
export const PERCENT_TOTAL = 100;

/** How the length of a book is counted. */
export interface Scale {
  unit: ProgressUnit;
  total: number;
}

/** The length of the book in `unit`, if it is known. */
export function getKnownTotal(book: Book, unit: ProgressUnit): number | null {
  if (unit === 'percent') {
    return PERCENT_TOTAL;
  }
  const editionTotal = getEditionTotal(book, unit);
  return unit === book.progress.unit ? (book.progress.total ?? editionTotal) : editionTotal;
}

/** Returns `book` counted in `scale`. A new unit converts `current`, rounding down. */
export function applyScale(book: Book, logs: readonly ProgressLog[], scale: Scale): Book {
  const { unit } = scale;
  const total = unit === 'percent' ? PERCENT_TOTAL : scale.total;
  const previous = book.progress;
  if (unit === previous.unit && total === previous.total) {
    return book;
  }
  const current = convertLogValue(
    { value: previous.current, unit: previous.unit, total: previous.total ?? total },
    { unit, total },
  );
  const pageCount = unit === 'pages' ? total : book.pageCount;
  const chapterCount = unit === 'chapters' ? total : book.chapterCount;
  return applyLogs({ ...book, pageCount, chapterCount, progress: { unit, total, current } }, logs);
}
