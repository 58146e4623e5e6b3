import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import type { CalendarDate } from '../records';
import { compareText } from '../text';
import { parseAuthors, removeContributors } from './cells/authors';
import { type DateOrder, type ParsedDate, splitDateRanges } from './cells/dates';
import { parseCount, parseIsbn, parseRating } from './cells/numbers';
import { isBuiltInShelf, parseCollections, parseShelf, type Shelf } from './cells/shelves';
import { cleanLine, convertHtmlToText, splitList, unescapeFormula } from './cells/text';
import { memoize } from './memoize';
import type { Read, WarningCode } from './rows';
import type { Source } from './sources';

export const MAX_AUTHOR_COUNT = 50;
export const MAX_TAG_COUNT = 100;
export const MAX_LABEL_LENGTH = 200;
export const MAX_READ_COUNT = 100;

/** Each reader takes trimmed cells. It reports one that it cannot read and returns no value. */
export interface CellReaders {
  readLabel(text: string, maxLength?: number): string | null;
  readAuthors(author: string, otherAuthors: string, roles: string): string[];
  readIsbn(text: string, alternateText: string): string | null;
  readPageCount(text: string): number | null;
  readRating(text: string): number | null;
  readDate(text: string): CalendarDate | null;
  readReads(start: string, finish: string, ranges: string): Read[];
  readShelf(text: string): Shelf;
  readTags(text: string, shelfTags: string[]): string[];
  readText(first: string, second: string, isHtml: boolean): string;
}

interface ReaderOptions {
  source: Source;
  dateOrder: DateOrder | null;
  parseDate(text: string): ParsedDate;
  warn(code: WarningCode, cell: string): void;
}

function compareReads(left: Read, right: Read): number {
  return compareText(left.finishedAt ?? left.startedAt!, right.finishedAt ?? right.startedAt!);
}

export function createCellReaders({
  source,
  dateOrder,
  parseDate,
  warn,
}: ReaderOptions): CellReaders {
  const { nameFormat, hasMixedIdentifiers, defaultCollection, lineBreakMarker } = source;
  const otherNameFormat = nameFormat === 'single' ? 'list' : nameFormat;
  const parseAuthorCell = memoize((text) => parseAuthors(unescapeFormula(text), nameFormat));
  const parseTagCell = memoize((text) =>
    splitList(unescapeFormula(text)).filter((tag) => !isBuiltInShelf(tag)),
  );

  function createNumberReader(parse: typeof parseCount, code: WarningCode) {
    const parseOnce = memoize(parse);
    return (text: string) => {
      const value = parseOnce(text);
      if (value === undefined) {
        warn(code, text);
      }
      return value ?? null;
    };
  }

  function limitList(items: string[], maxCount: number, text: string): string[] {
    const isShort = text.length <= MAX_LABEL_LENGTH && items.length <= maxCount;
    const kept = isShort
      ? items
      : items.filter((item) => item.length <= MAX_LABEL_LENGTH).slice(0, maxCount);
    if (kept.length < items.length) {
      warn('cellTooLong', text);
    }
    return kept;
  }

  function readDate(text: string): CalendarDate | null {
    if (text === '' || text === '[]') {
      return null;
    }
    const readings = parseDate(text);
    const date =
      typeof readings === 'string'
        ? null
        : dateOrder
          ? readings[dateOrder]
          : (readings.dmy ?? readings.mdy);
    if (date === null) {
      warn(readings === 'partial' ? 'partialDate' : 'invalidDate', text);
    }
    return date;
  }

  /** A start after the finish belongs to a later read. */
  function readRange(start: string, finish: string): Read[] {
    const startedAt = readDate(start);
    const finishedAt = readDate(finish);
    if (startedAt && finishedAt && startedAt > finishedAt) {
      return [
        { startedAt: null, finishedAt },
        { startedAt, finishedAt: null },
      ];
    }
    return (startedAt ?? finishedAt) ? [{ startedAt, finishedAt }] : [];
  }

  return {
    readDate,
    readPageCount: createNumberReader(parseCount, 'invalidPageCount'),
    readRating: createNumberReader(parseRating, 'invalidRating'),
    readShelf: memoize((text) =>
      defaultCollection ? parseCollections(text, defaultCollection) : parseShelf(text),
    ),
    readLabel(text, maxLength = MAX_TITLE_LENGTH) {
      if (text.length > maxLength) {
        warn('cellTooLong', text);
        return null;
      }
      return cleanLine(unescapeFormula(text)) || null;
    },
    readAuthors(author, otherAuthors, roles) {
      let authors = parseAuthorCell(author);
      if (otherAuthors !== '') {
        const names = unescapeFormula(
          roles ? removeContributors(otherAuthors, roles) : otherAuthors,
        );
        authors = [...new Set([...authors, ...parseAuthors(names, otherNameFormat)])];
      }
      return limitList(authors, MAX_AUTHOR_COUNT, author + otherAuthors);
    },
    readIsbn(text, alternateText) {
      const isbn = parseIsbn(text, hasMixedIdentifiers);
      if (isbn) {
        return isbn;
      }
      const alternate = parseIsbn(alternateText, hasMixedIdentifiers);
      if (!alternate && (isbn === undefined || alternate === undefined)) {
        warn('invalidIsbn', isbn === undefined ? text : alternateText);
      }
      return alternate ?? null;
    },
    readReads(start, finish, ranges) {
      const latest = readRange(start, finish);
      if (ranges === '') {
        return latest;
      }
      const rangeTexts = splitDateRanges(ranges);
      if (rangeTexts.length > MAX_READ_COUNT) {
        warn('cellTooLong', ranges);
        return latest;
      }
      const reads = rangeTexts.flatMap((range) => readRange(...range));
      const unlisted = latest.filter(
        (read) => !reads.some(({ finishedAt }) => finishedAt === read.finishedAt),
      );
      return [...reads, ...unlisted].sort(compareReads);
    },
    readTags(text, shelfTags) {
      const tags = parseTagCell(text);
      return shelfTags.length === 0
        ? limitList(tags, MAX_TAG_COUNT, text)
        : limitList([...new Set([...shelfTags, ...tags])], MAX_TAG_COUNT, `${shelfTags} ${text}`);
    },
    readText(first, second, isHtml) {
      const joined = unescapeFormula(first && second ? `${first}\n\n${second}` : first || second);
      const lines = lineBreakMarker ? joined.replaceAll(lineBreakMarker, '\n') : joined;
      const text = isHtml ? convertHtmlToText(lines) : lines;
      if (text.length > MAX_TEXT_LENGTH) {
        warn('cellTooLong', text);
        return '';
      }
      return text;
    },
  };
}
