import { type BuildChanges, putRecord } from '../changes';
import { createBook, type NewBook } from '../defaults';
import type { Edition } from '../records';

/** A catalog entry as the server describes it. */
export interface CatalogEntry extends Edition {
  id: string;
}

/** Returns the edition fields of a book or an entry, and nothing else. */
export function pickEdition(source: Edition): Edition {
  const { title, authors, isbn, pageCount, chapterCount, genre, coverMediaId } = source;
  return { title, authors, isbn, pageCount, chapterCount, genre, coverMediaId };
}

function addBook(fields: Omit<NewBook, 'createdAt'>): BuildChanges {
  return ({ profile }, { now }) => [
    putRecord(
      'book',
      createBook({ ...fields, visibility: profile.defaultVisibility, createdAt: now }),
    ),
  ];
}

export function addCatalogBook(bookId: string, entry: CatalogEntry): BuildChanges {
  return addBook({ ...pickEdition(entry), id: bookId, origin: 'catalog', catalogBookId: entry.id });
}

/** Adds a book that the server lists in the catalog, with these values, on the next push. */
export function addManualBook(bookId: string, edition: Edition): BuildChanges {
  const catalogSubmission = pickEdition(edition);
  return addBook({ ...catalogSubmission, id: bookId, origin: 'manual', catalogSubmission });
}
