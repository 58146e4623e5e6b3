/** The values that the import reads from the rows of a file. */
import type { DisplayStatus } from '../library/status';
import type { CalendarDate } from '../records';
import type { DateOrder } from './cells/dates';

export interface Read {
  startedAt: CalendarDate | null;
  finishedAt: CalendarDate | null;
}

export interface BookRow {
  rowNumber: number;
  title: string;
  series: string | null;
  authors: string[];
  isbn: string | null;
  pageCount: number | null;
  genre: string | null;
  /** Null when the shelf is unknown or empty. */
  status: DisplayStatus | null;
  shelfName: string;
  /** The reads that have a date, oldest first. */
  reads: Read[];
  /** The number of reads that the file states, dated or not. */
  readCount: number | null;
  addedAt: CalendarDate | null;
  rating: number | null;
  review: string;
  notes: string;
  tags: string[];
}

export interface SkippedRow {
  rowNumber: number;
  reason: 'missingTitle' | 'damagedRow' | 'deleted' | 'notABook';
  /** The start of the row's text, by which the reader can recognise it. */
  excerpt: string;
}

export type WarningCode =
  | 'invalidIsbn'
  | 'invalidPageCount'
  | 'invalidRating'
  | 'invalidDate'
  | 'partialDate'
  | 'titleTooLong'
  | 'cellTooLong'
  | 'strayQuote'
  | 'missingCells'
  | 'invalidEncoding';

export interface Warning {
  rowNumber: number;
  code: WarningCode;
  title: string;
  /** The start of the cell that caused the warning. */
  excerpt: string;
}

/** Every row of the file is in `bookRows` or in `skippedRows`. */
export interface ParsedRows {
  bookRows: BookRow[];
  skippedRows: SkippedRow[];
  warnings: Warning[];
  dateOrder: DateOrder | null;
}
