import type { EditContext, TypedRecord } from '../changes';
import { createBook } from '../defaults';
import { splitSeries } from '../import/cells/text';
import { scaleProgress, type Task, visitInBatches } from '../import/task';
import type { Annotation, BookStatus, LibraryData } from '../records';
import {
  type ClippedBook,
  type Clipping,
  getClippingKey,
  type ParsedClippings,
  type SkippedEntry,
} from './clippings';
import type { Target, Targets } from './matchBooks';

export interface BookPreview {
  book: ClippedBook;
  target: Target;
  newClippings: Clipping[];
}

export interface HighlightsPreview {
  books: BookPreview[];
  newCount: number;
  skippedEntries: SkippedEntry[];
}

/** A Kindle writes `(Series, Book 2)` or `(Series Book 2)` for `(Series, #2)`. */
const KINDLE_SERIES_NUMBER = /,? Book (\d+)\)$/;

/** Decides which clippings are new, given the book that each goes to. */
export function* previewHighlights(
  parsed: ParsedClippings,
  targets: Targets,
  data: LibraryData,
): Task<HighlightsPreview> {
  const storedKeys = new Set<string>();
  const preview: HighlightsPreview = {
    books: [],
    newCount: 0,
    skippedEntries: [...parsed.skippedEntries],
  };

  function previewBook(book: ClippedBook): void {
    const chosen = targets.get(book.key)!;
    const target: Target =
      chosen.kind === 'existing' && !data.books.has(chosen.bookId) ? { kind: 'create' } : chosen;
    const newClippings: Clipping[] = [];
    for (const clipping of book.clippings) {
      const key = target.kind === 'existing' ? target.bookId + getClippingKey(clipping) : null;
      if (target.kind === 'skip' || (key !== null && storedKeys.has(key))) {
        const reason = target.kind === 'skip' ? 'bookSkipped' : 'alreadyImported';
        preview.skippedEntries.push({ entryNumber: clipping.entryNumber, reason });
      } else {
        newClippings.push(clipping);
      }
      if (key !== null) {
        storedKeys.add(key);
      }
    }
    preview.books.push({ book, target, newClippings });
    preview.newCount += newClippings.length;
  }

  const indexAnnotations = visitInBatches([...data.annotations.values()], (annotation) =>
    storedKeys.add(annotation.bookId + getClippingKey(annotation)),
  );
  yield* scaleProgress(indexAnnotations, 0, 0.5);
  yield* scaleProgress(visitInBatches(parsed.books, previewBook, 10), 0.5, 1);
  return preview;
}

function createAnnotation(clipping: Clipping, bookId: string, context: EditContext): Annotation {
  const { type, text, page, location, addedAt } = clipping;
  return {
    id: context.createId(),
    bookId,
    type,
    text,
    page,
    location,
    imageMediaId: null,
    audioMediaId: null,
    audioDurationMs: null,
    isFavorite: false,
    source: 'imported',
    createdAt: addedAt !== null && addedAt < context.now ? addedAt : context.now,
  };
}

/** Yields the records of `preview`, each new book before its annotations. */
export function* generateHighlightRecords(
  preview: HighlightsPreview,
  newBookStatus: BookStatus,
  context: EditContext,
): Generator<TypedRecord> {
  for (const { book, target, newClippings } of preview.books) {
    const bookId = target.kind === 'existing' ? target.bookId : context.createId();
    if (target.kind === 'create') {
      const record = createBook({
        ...splitSeries(book.title.replace(KINDLE_SERIES_NUMBER, ', #$1)')),
        id: bookId,
        authors: book.authors,
        status: newBookStatus,
        origin: 'import',
        createdAt: context.now,
      });
      yield { type: 'book', record };
    }
    for (const clipping of newClippings) {
      yield { type: 'annotation', record: createAnnotation(clipping, bookId, context) };
    }
  }
}
