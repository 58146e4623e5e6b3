import Papa from 'papaparse';

import { MAX_IMPORT_ROW_COUNT } from '@/domain/limits';

import { FileRefusedError } from '../refusal';
import type { Task } from '../task';
import { findLineEnd, isFilled, splitLine, unwrapRow } from './lines';

export interface TableRow {
  /** Counts data rows from 1. Blank lines are not rows. */
  rowNumber: number;
  cells: string[];
  /** A `repaired` row had a stray quote. The cells of a `damaged` one do not fit the columns. */
  condition: 'intact' | 'repaired' | 'damaged';
}

export interface Dialect {
  delimiter: string;
  columnCount: number;
  titleIndex: number;
  /** False when a quote is an ordinary character. */
  isQuoted: boolean;
}

interface Chunk {
  records: string[][];
  /** The offset at which parsing stopped. */
  endOffset: number;
  /** Why the record at `endOffset` could not be parsed. */
  fault: 'openQuote' | 'malformedQuote' | null;
}

const CHUNK_LENGTH = 64 * 1024;
/** Each fault can cost a scan to the end of the file, so their number is bounded. */
const MAX_QUOTE_FAULT_COUNT = 200;
const MAX_REPAIR_ATTEMPT_COUNT = 100;
const MAX_REPAIR_LINE_LENGTH = 250_000;
const MIN_WIDE_COLUMN_COUNT = 10;

/** Returns the cells of a line that fits the columns once one stray quote is taken as text. */
function repairLine(line: string, { delimiter, columnCount }: Dialect): string[] | null {
  if (line.length > MAX_REPAIR_LINE_LENGTH) {
    return null;
  }
  const openingQuotes = [...line.matchAll(new RegExp(`(?:^|[${delimiter}])"`, 'g'))];
  for (const match of openingQuotes.slice(0, MAX_REPAIR_ATTEMPT_COUNT)) {
    // A quote that follows a space does not open a quoted cell.
    const index = match.index! + match[0].length - 1;
    const cells = splitLine(`${line.slice(0, index)} ${line.slice(index)}`, delimiter);
    if (cells?.length === columnCount) {
      return cells;
    }
  }
  // Papa Parse itself recovers from unescaped quotes within a quoted cell.
  const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline: '\n' });
  const isClosed = errors.every((error) => error.code !== 'MissingQuotes');
  return isClosed && data[0]?.length === columnCount ? data[0] : null;
}

/**
 * True when the lines of one record are rows of their own, because a stray quote was closed by
 * another in a later row. In a narrow table, a real multi-line cell can look the same by chance.
 */
function holdsSeveralRows(record: string, cells: string[], dialect: Dialect): boolean {
  const { delimiter, columnCount, titleIndex } = dialect;
  const isSuspect =
    columnCount >= MIN_WIDE_COLUMN_COUNT ||
    cells.length !== columnCount ||
    cells[titleIndex]!.includes('\n');
  const [firstLine = '', ...otherLines] = record.replace(/\n$/, '').split('\n');
  return (
    isSuspect &&
    otherLines.every((line) => splitLine(line, delimiter)?.length === columnCount) &&
    repairLine(firstLine, dialect) !== null
  );
}

/** Parses the records of `text` up to the first one with a quote fault. */
function parseChunk(text: string, dialect: Dialect): Chunk {
  const chunk: Chunk = { records: [], endOffset: 0, fault: null };
  Papa.parse<string[]>(text, {
    delimiter: dialect.delimiter,
    newline: '\n',
    fastMode: !dialect.isQuoted,
    step({ data: cells, errors, meta }, parser) {
      const isMultiLine = findLineEnd(text, chunk.endOffset) < meta.cursor - 1;
      if (errors.length > 0) {
        chunk.fault = errors[0]!.code === 'MissingQuotes' ? 'openQuote' : 'malformedQuote';
      } else if (
        isMultiLine &&
        holdsSeveralRows(text.slice(chunk.endOffset, meta.cursor), cells, dialect)
      ) {
        chunk.fault = 'malformedQuote';
      }
      if (chunk.fault) {
        parser.abort();
      } else {
        chunk.records.push(cells);
        chunk.endOffset = meta.cursor;
      }
    },
  });
  return chunk;
}

/** Splits `text` into rows. A quote fault costs at most its own row; later rows are still read. */
export function* splitRows(text: string, dialect: Dialect): Task<TableRow[]> {
  const { delimiter, columnCount } = dialect;
  const rows: TableRow[] = [];
  const faultRowNumbers: number[] = [];
  let isAfterLostQuote = false;

  function addRow(cells: string[], condition: TableRow['condition']): void {
    if (rows.length === MAX_IMPORT_ROW_COUNT) {
      throw new FileRefusedError({ code: 'tooManyRows', limit: MAX_IMPORT_ROW_COUNT });
    }
    rows.push({ rowNumber: rows.length + 1, cells, condition });
  }

  function addRecord(cells: string[]): void {
    if (!cells.some(isFilled)) {
      return;
    }
    const unwrapped = cells.length < columnCount ? unwrapRow(cells, delimiter) : null;
    const rowCells = unwrapped?.length === columnCount ? unwrapped : cells;
    // A short line after a lost quote is the rest of that row's multi-line cell.
    isAfterLostQuote &&= rowCells.length < columnCount;
    const hasExtraCells = cells.length > columnCount && cells.slice(columnCount).some(isFilled);
    addRow(rowCells, isAfterLostQuote || hasExtraCells ? 'damaged' : 'intact');
  }

  function addFaultyLine(line: string): void {
    if (faultRowNumbers.push(rows.length + 1) > MAX_QUOTE_FAULT_COUNT) {
      throw new FileRefusedError({ code: 'unclosedQuotes', rowNumber: faultRowNumbers[0]! });
    }
    const cells = repairLine(line, dialect);
    isAfterLostQuote = cells === null;
    addRow(cells ?? [line], cells ? 'repaired' : 'damaged');
  }

  let offset = 0;
  let chunkLength = CHUNK_LENGTH;
  while (offset < text.length) {
    yield offset / text.length;
    const chunkEnd = findLineEnd(text, offset + chunkLength);
    const { records, endOffset, fault } = parseChunk(text.slice(offset, chunkEnd), dialect);
    records.forEach(addRecord);
    offset = fault ? offset + endOffset : chunkEnd + 1;
    // A quote that is open at the end of a chunk may close in the next one.
    const isCutOff = fault === 'openQuote' && chunkEnd < text.length;
    chunkLength = isCutOff && endOffset === 0 ? chunkLength * 2 : CHUNK_LENGTH;
    if (fault && !isCutOff) {
      const lineEnd = findLineEnd(text, offset);
      addFaultyLine(text.slice(offset, lineEnd));
      offset = lineEnd + 1;
    }
  }
  return rows;
}
