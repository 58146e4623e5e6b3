import { randomUUID } from 'node:crypto';

import Papa from 'papaparse';

import { buildPreview, type ShelfStatuses } from '@/domain/import/buildPreview';
import type { DateOrder } from '@/domain/import/cells/dates';
import { matchColumns } from '@/domain/import/columns';
import { createImportedBook } from '@/domain/import/createImportedBook';
import { parseRows } from '@/domain/import/parseRows';
import { FileRefusedError } from '@/domain/import/refusal';
import type { SourceId } from '@/domain/import/sources';
import { readTable } from '@/domain/import/table/readTable';
import { completeTask } from '@/domain/import/task';
import type { Book } from '@/domain/records';

import { TODAY } from './records';

export const EDIT_CONTEXT = { today: TODAY, now: `${TODAY}T09:00:00.000Z`, createId: randomUUID };

export const GOODREADS_COLUMNS =
  'Book Id,Title,Author,Author l-f,Additional Authors,ISBN,ISBN13,My Rating,Publisher,Binding,Number of Pages,Year Published,Original Publication Year,Date Read,Date Added,Bookshelves,Bookshelves with positions,Exclusive Shelf,My Review,Spoiler,Private Notes,Read Count,Owned Copies'.split(
    ',',
  );

type Cells = Record<string, string>;

/** Returns a file whose header is the keys of the first row. */
export function buildCsv(...rows: Cells[]) {
  return Papa.unparse(rows, { newline: '\n' });
}

export function buildGoodreadsCsv(rows: Cells[], columns = GOODREADS_COLUMNS) {
  const defaults = {
    Title: 'Emma',
    Author: 'Jane Austen',
    ISBN: '=""',
    ISBN13: '=""',
    'Exclusive Shelf': 'to-read',
  };
  return Papa.unparse(
    rows.map((row) => ({ ...defaults, ...row })),
    { columns, newline: '\n' },
  );
}

export function encodeText(content: string | Uint8Array) {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

interface ImportOptions {
  sourceId?: SourceId;
  dateOrder?: DateOrder;
  library?: Book[];
  shelfStatuses?: ShelfStatuses;
}

/** Runs the whole tracker pipeline and returns the books that it would add. */
export function importFile(content: string | Uint8Array, options: ImportOptions = {}) {
  const { sourceId = null, dateOrder = null, library = [], shelfStatuses = new Map() } = options;
  const table = completeTask(readTable(encodeText(content), sourceId));
  const parsed = completeTask(
    parseRows(table, matchColumns(table.header, table.sourceId), dateOrder),
  );
  const preview = completeTask(buildPreview(parsed.bookRows, library, shelfStatuses));
  // A constant id lets tests compare the books of two files.
  const context = { ...EDIT_CONTEXT, createId: () => 'book-id' };
  return {
    ...parsed,
    ...preview,
    sourceId: table.sourceId,
    rowCount: table.rows.length,
    warningCodes: parsed.warnings.map((warning) => warning.code),
    books: preview.newBooks.map((candidate) => createImportedBook(candidate, context)),
  };
}

export function importGoodreads(rows: Cells[], options?: ImportOptions) {
  return importFile(buildGoodreadsCsv(rows), options);
}

/** Returns the refusal that `read` throws, or null. */
export function catchRefusal(read: () => unknown) {
  try {
    read();
    return null;
  } catch (error) {
    if (error instanceof FileRefusedError) {
      return error.refusal;
    }
    throw error;
  }
}

export function buildClipping({
  titleLine = 'Emma (Jane Austen)',
  metadata = '- Your Highlight on page 12 | Location 100-102 | Added on Thursday, August 22, 2024 6:10:53 PM',
  text = 'Silly things do cease to be silly.',
} = {}) {
  return `${titleLine}\r\n${metadata}\r\n\r\n${text}\r\n==========\r\n`;
}
