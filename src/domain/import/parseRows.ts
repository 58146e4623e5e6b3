import { MAX_TITLE_LENGTH } from '../limits';
import { type DateOrder, parseDate } from './cells/dates';
import { parseCount } from './cells/numbers';
import { cleanLine, splitList, splitSeries, truncateText, unescapeFormula } from './cells/text';
import type { ColumnIndexes } from './columns';
import { createCellReaders, MAX_LABEL_LENGTH } from './createCellReaders';
import { detectDateOrder } from './dateOrder';
import { memoize } from './memoize';
import { FileRefusedError } from './refusal';
import type { BookRow, ParsedRows, SkippedRow, Warning, WarningCode } from './rows';
import { SOURCES } from './sources';
import { isFilled } from './table/lines';
import type { Table } from './table/readTable';
import type { TableRow } from './table/splitRows';
import { scaleProgress, type Task, visitInBatches } from './task';

const EXCERPT_LENGTH = 80;
const REPLACEMENT_CHARACTER = '\uFFFD';
const TOTALS_LABEL = /^(?:grand )?(?:totals?|sum):?$/i;

export function createExcerpt(text: string): string {
  return cleanLine(truncateText(text, EXCERPT_LENGTH));
}

function getCell(cells: string[], index: number | undefined): string {
  return index === undefined ? '' : (cells[index]?.trim() ?? '');
}

/**
 * Reads every row of `table`. Without a `chosenDateOrder`, the file's dates decide the order, and
 * the file is refused when they cannot.
 */
export function* parseRows(
  table: Table,
  columns: ColumnIndexes,
  chosenDateOrder: DateOrder | null,
): Task<ParsedRows> {
  if (columns.title === undefined) {
    throw new FileRefusedError({ code: 'noTitleColumn' });
  }
  const source = SOURCES[table.sourceId];
  const parseDateOnce = memoize(parseDate);
  const parseReadCount = memoize((text) =>
    /^0(\.0+)?$/.test(text) ? 0 : (parseCount(text) ?? null),
  );
  const dateOrder =
    chosenDateOrder ??
    (yield* scaleProgress(detectDateOrder(table.rows, columns, parseDateOnce), 0, 0.2));

  const bookRows: BookRow[] = [];
  const skippedRows: SkippedRow[] = [];
  const warnings: Warning[] = [];
  let rowNumber = 0;
  let rowTitle = '';

  function warn(code: WarningCode, cell: string): void {
    warnings.push({
      rowNumber,
      code,
      title: createExcerpt(rowTitle),
      excerpt: createExcerpt(cell),
    });
  }

  const readers = createCellReaders({ source, dateOrder, parseDate: parseDateOnce, warn });

  function findSkipReason({ cells, condition }: TableRow): SkippedRow['reason'] | null {
    if (condition === 'damaged') {
      return 'damagedRow';
    }
    if (rowTitle === '') {
      return 'missingTitle';
    }
    if (columns.isDeleted !== undefined && /^(true|1)$/i.test(getCell(cells, columns.isDeleted))) {
      return 'deleted';
    }
    const isFooter = cells.length === 1 && table.sourceId !== 'other';
    const isTotals = getCell(cells, columns.author) === '' && TOTALS_LABEL.test(rowTitle);
    return isFooter || isTotals ? 'notABook' : null;
  }

  function readTitle(seriesCell: string): Pick<BookRow, 'title' | 'series'> {
    const parts = splitSeries(rowTitle);
    if (parts.title.length > MAX_TITLE_LENGTH) {
      warn('titleTooLong', '');
      parts.title = truncateText(parts.title, MAX_TITLE_LENGTH).trimEnd();
    }
    const series = seriesCell || parts.series;
    return { title: parts.title, series: series ? readers.readLabel(series) : null };
  }

  function readBook(cells: string[]): BookRow {
    const read = (index: number | undefined) => getCell(cells, index);
    const { title, series } = readTitle(read(columns.series));
    let shelf = readers.readShelf(read(columns.shelf));
    if (shelf.status === null && read(columns.shelfName) !== '') {
      shelf = { ...readers.readShelf(read(columns.shelfName)), status: null };
    }
    const finish = read(columns.finishedAt);
    const stop = read(columns.stoppedAt);
    const reads = readers.readReads(
      read(columns.startedAt),
      finish || stop,
      read(columns.readDates),
    );

    let { status } = shelf;
    if (status === null && stop !== '' && finish === '') {
      status = 'abandoned';
    } else if (source.defaultCollection && (status ?? 'want') === 'want' && reads[0]?.finishedAt) {
      // Collections are not exclusive, and readers leave finished books in "To read".
      status = 'finished';
    }

    // Only the reading dates are worth a question or a warning.
    const added = parseDateOnce(read(columns.addedAt));
    const isAddedKnown =
      typeof added !== 'string' && (dateOrder !== null || added.dmy === added.mdy);
    const genres = read(columns.genre);
    const otherTags = read(columns.otherTags);
    return {
      rowNumber,
      title,
      series,
      authors: readers.readAuthors(
        read(columns.author),
        read(columns.otherAuthors),
        read(columns.otherAuthorRoles),
      ),
      isbn: readers.readIsbn(read(columns.isbn), read(columns.alternateIsbn)),
      pageCount: readers.readPageCount(read(columns.pageCount)),
      genre: genres ? readers.readLabel(splitList(genres)[0] ?? '', MAX_LABEL_LENGTH) : null,
      status,
      shelfName: shelf.name,
      reads,
      readCount: parseReadCount(read(columns.readCount)),
      addedAt: isAddedKnown ? added[dateOrder ?? 'dmy'] : null,
      rating: readers.readRating(read(columns.rating)),
      review: readers.readText(read(columns.reviewTitle), read(columns.review), true),
      notes: readers.readText(read(columns.notes), read(columns.otherNotes), false),
      tags: readers.readTags(
        otherTags ? `${read(columns.tags)},${otherTags}` : read(columns.tags),
        shelf.tags,
      ),
    };
  }

  function parseRow(row: TableRow): void {
    const { cells } = row;
    rowNumber = row.rowNumber;
    rowTitle = cleanLine(unescapeFormula(getCell(cells, columns.title)));
    const reason = findSkipReason(row);
    if (reason) {
      skippedRows.push({
        rowNumber,
        reason,
        excerpt: createExcerpt(cells.filter(isFilled).join(', ')),
      });
      return;
    }
    if (row.condition === 'repaired') {
      warn('strayQuote', '');
    } else if (cells.length <= (columns.shelf ?? 0)) {
      warn('missingCells', '');
    }
    const book = readBook(cells);
    if (hasReplacementCharacter(book.title) || book.authors.some(hasReplacementCharacter)) {
      warn('invalidEncoding', '');
    }
    bookRows.push(book);
  }

  yield* scaleProgress(visitInBatches(table.rows, parseRow), 0.2, 1);
  return { bookRows, skippedRows, warnings, dateOrder };
}

function hasReplacementCharacter(text: string): boolean {
  return text.includes(REPLACEMENT_CHARACTER);
}
