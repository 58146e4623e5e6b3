import { matchColumns } from '../columns';
import { checkFileSize, decodeFile, normalizeText } from '../decodeFile';
import { FileRefusedError } from '../refusal';
import { type SourceId, SOURCES } from '../sources';
import type { Task } from '../task';
import { findHeader, type Header } from './findHeader';
import { removePadding } from './lines';
import { splitRows, type TableRow } from './splitRows';

export interface Table {
  sourceId: SourceId;
  header: string[];
  rows: TableRow[];
}

function resolveSource({ tracker }: Header, requested: SourceId | null): SourceId {
  if (requested === null || requested === 'other' || requested === tracker) {
    return requested ?? tracker ?? 'other';
  }
  throw new FileRefusedError(
    tracker
      ? { code: 'wrongSource', requested, detected: tracker }
      : { code: 'notFromSource', requested, column: SOURCES[requested].identifyingColumns[0]! },
  );
}

/** An unquoted export gains quotes when a spreadsheet saves it, around "Last, First" above all. */
function isQuoted({ tracker, delimiter, names, line }: Header, body: string): boolean {
  if (tracker === null || !SOURCES[tracker].hasUnquotedTsv || delimiter !== '\t') {
    return true;
  }
  const authorIndex = matchColumns(names, tracker).author ?? 0;
  const quotedAuthor = new RegExp(`^(?:[^\\t\\n]*\\t){${authorIndex}}"[^"\\t\\n]*"\\t`, 'm');
  return line.includes('"') || body.includes('\t"""') || quotedAuthor.test(body);
}

/** Splits a file into its header and rows. With a null `requestedSource`, the header decides. */
export function* readTable(bytes: Uint8Array, requestedSource: SourceId | null): Task<Table> {
  checkFileSize(bytes.length);
  const text = normalizeText(decodeFile(bytes));
  const header = findHeader(text);
  const { names, delimiter, line } = header;
  const sourceId = resolveSource(header, requestedSource);

  const isPadded = names.length > 1 && line.split(`${delimiter} `).length >= names.length;
  const body = text.slice(header.endOffset);
  const rows = yield* splitRows(isPadded ? removePadding(body, delimiter) : body, {
    // In a plain list of titles, a comma is part of a title.
    delimiter: names.length === 1 ? '\t' : delimiter,
    columnCount: names.length,
    titleIndex: matchColumns(names, sourceId).title ?? 0,
    isQuoted: isQuoted(header, body),
  });
  if (rows.length === 0) {
    throw new FileRefusedError({ code: 'noRows' });
  }
  return { sourceId, header: names, rows };
}
