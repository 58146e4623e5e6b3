import { cleanLine } from '../import/cells/text';
import { checkFileSize, decodeFile, normalizeText } from '../import/decodeFile';
import { FileRefusedError } from '../import/refusal';
import { scaleProgress, type Task, visitInBatches } from '../import/task';
import { MAX_HIGHLIGHT_COUNT, MAX_TEXT_LENGTH, MAX_TOTAL } from '../limits';
import type {
  ClippedBook,
  Clipping,
  EntrySkipReason,
  ParsedClippings,
  SkippedEntry,
} from './clippings';
import { findSuperseded } from './findSuperseded';
import { type ClippingKind, type Metadata, parseMetadata } from './metadata';
import { parseTitleLine } from './titleLine';

const SEPARATOR = '\n==========';
const METADATA_START = /^[-–—]\s*\S/;
const CLIPPING_LIMIT = /^(?:<[^<>]*>|您已达到本内容的剪贴上限)$/;

function splitEntries(text: string): string[] {
  const entries = text
    .split(SEPARATOR)
    .map((entry) => entry.trim())
    .filter(Boolean);
  if (entries.length > MAX_HIGHLIGHT_COUNT) {
    throw new FileRefusedError({ code: 'tooManyHighlights', limit: MAX_HIGHLIGHT_COUNT });
  }
  return entries;
}

function findSkipReason(kind: ClippingKind, text: string): EntrySkipReason | null {
  if (kind === 'bookmark' || kind === 'article') {
    return kind;
  }
  if (text === '') {
    return 'empty';
  }
  if (text.length > MAX_TEXT_LENGTH) {
    return 'tooLong';
  }
  return kind === 'highlight' && CLIPPING_LIMIT.test(text) ? 'clippingLimit' : null;
}

function createClipping(
  entryNumber: number,
  text: string,
  { kind, pages, locations, addedAt }: Metadata,
): Clipping {
  return {
    entryNumber,
    type: kind === 'note' ? 'note' : 'quote',
    text,
    page: pages && pages[0] >= 1 && pages[0] <= MAX_TOTAL ? pages[0] : null,
    location:
      locations && (locations[0] === locations[1] ? String(locations[0]) : locations.join('-')),
    pages,
    locations,
    addedAt,
  };
}

export function* parseClippings(bytes: Uint8Array): Task<ParsedClippings> {
  checkFileSize(bytes.length);
  const entries = splitEntries(normalizeText(decodeFile(bytes)));
  const booksByKey = new Map<string, ClippedBook>();
  const skippedEntries: SkippedEntry[] = [];
  let entryNumber = 0;

  function parseEntry(entry: string): void {
    entryNumber++;
    const lines = entry.split('\n').map((line) => line.trim());
    const metadataIndex = lines.findIndex((line, index) => index > 0 && line !== '');
    if (metadataIndex < 0 || !METADATA_START.test(lines[metadataIndex]!)) {
      skippedEntries.push({ entryNumber, reason: 'malformed' });
      return;
    }
    const metadata = parseMetadata(lines[metadataIndex]!);
    const text = lines
      .slice(metadataIndex + 1)
      .join('\n')
      .trim();
    const reason = findSkipReason(metadata.kind, text);
    if (reason) {
      skippedEntries.push({ entryNumber, reason });
      return;
    }
    const key = cleanLine(lines[0]!);
    const book = booksByKey.get(key) ?? { key, ...parseTitleLine(key), clippings: [] };
    booksByKey.set(key, book);
    book.clippings.push(createClipping(entryNumber, text, metadata));
  }

  function dropSuperseded(book: ClippedBook): void {
    const superseded = findSuperseded(book.clippings);
    book.clippings = book.clippings.filter((clipping) => !superseded.has(clipping));
    superseded.forEach((clipping) =>
      skippedEntries.push({ entryNumber: clipping.entryNumber, reason: 'duplicate' }),
    );
  }

  yield* scaleProgress(visitInBatches(entries, parseEntry), 0, 0.85);
  if (skippedEntries.filter(({ reason }) => reason === 'malformed').length === entries.length) {
    throw new FileRefusedError({ code: 'notClippings' });
  }
  const books = [...booksByKey.values()];
  yield* scaleProgress(visitInBatches(books, dropSuperseded, 10), 0.85, 1);
  skippedEntries.sort((left, right) => left.entryNumber - right.entryNumber);
  return { entryCount: entries.length, books, skippedEntries };
}
