import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import { getLocalDate } from '@/domain/dates';
import { buildPreview, type Candidate } from '@/domain/import/buildPreview';
import type { DateOrder } from '@/domain/import/cells/dates';
import { matchColumns } from '@/domain/import/columns';
import { createImportedBook } from '@/domain/import/createImportedBook';
import { parseRows } from '@/domain/import/parseRows';
import { FileRefusedError } from '@/domain/import/refusal';
import { SOURCE_IDS, type SourceId } from '@/domain/import/sources';
import { readTable } from '@/domain/import/table/readTable';
import { completeTask } from '@/domain/import/task';

import { RefusalError } from '../command';
import { readImportFile } from '../readImportFile';

const DATE_ORDERS: DateOrder[] = ['dmy', 'mdy'];
const USAGE = `Usage: npm run cli -- import FILE [--source ${SOURCE_IDS.join('|')}] [--date-order ${DATE_ORDERS.join('|')}]`;
const BOOK_FIELDS = [
  'title',
  'series',
  'authors',
  'isbn',
  'pageCount',
  'genre',
  'status',
  'isAbandoned',
  'isPaused',
  'startedAt',
  'finishedAt',
  'pastReads',
  'rating',
  'review',
  'notes',
  'tags',
] as const;

function parseChoice<Choice extends string>(
  value: string | undefined,
  choices: readonly Choice[],
): Choice | null {
  const choice = choices.find((candidate) => candidate === value) ?? null;
  if (value !== undefined && choice === null) {
    throw new RefusalError(USAGE);
  }
  return choice;
}

function describeBook(candidate: Candidate, now: Date): object {
  const book = createImportedBook(candidate, {
    today: getLocalDate(now),
    now: now.toISOString(),
    createId: randomUUID,
  });
  const fields = BOOK_FIELDS.map((name) => [name, book[name] === '' ? null : book[name]]);
  return { rowNumber: candidate.row.rowNumber, ...Object.fromEntries(fields) };
}

function importBytes(
  bytes: Uint8Array,
  sourceId: SourceId | null,
  dateOrder: DateOrder | null,
): object {
  const table = completeTask(readTable(bytes, sourceId));
  if (sourceId === null && table.sourceId === 'other') {
    throw new FileRefusedError({ code: 'unknownSource' });
  }
  const parsed = completeTask(
    parseRows(table, matchColumns(table.header, table.sourceId), dateOrder),
  );
  const { newBooks, duplicates, unknownShelves } = completeTask(
    buildPreview(parsed.bookRows, [], new Map()),
  );
  const now = new Date();
  return {
    source: table.sourceId,
    rowCount: table.rows.length,
    books: newBooks.map((candidate) => describeBook(candidate, now)),
    skippedRows: [
      ...parsed.skippedRows.map(({ rowNumber, reason }) => ({ rowNumber, reason })),
      ...duplicates.map(({ row, keptRowNumber }) => ({
        rowNumber: row.rowNumber,
        reason: 'duplicate',
        keptRowNumber,
      })),
    ].sort((left, right) => left.rowNumber - right.rowNumber),
    warnings: parsed.warnings.map(({ rowNumber, code, excerpt }) => ({
      rowNumber,
      code,
      cell: excerpt || null,
    })),
    unknownShelves: unknownShelves.map(({ name, rowCount }) => ({ name, rowCount })),
  };
}

/** Prints what importing a tracker's export into an empty library would add and skip. */
export function run(args: string[]): object {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { source: { type: 'string' }, 'date-order': { type: 'string' } },
  });
  if (positionals.length !== 1) {
    throw new RefusalError(USAGE);
  }
  const sourceId = parseChoice(values.source, SOURCE_IDS);
  const dateOrder = parseChoice(values['date-order'], DATE_ORDERS);
  return readImportFile(positionals[0]!, (bytes) => importBytes(bytes, sourceId, dateOrder));
}
