import { type BookIdentity, indexBooks } from '../import/duplicates';
import type { Book, Edition } from '../records';

/** An edition and, when it comes from the catalog or a linked copy, its entry. */
export interface LinkedEdition extends Edition {
  catalogBookId: string | null;
}

type CopyQuery = BookIdentity & { catalogBookId?: string | null };

/** Indexes `books` once. The result matches by entry, then by ISBN, then by title and author. */
export function createCopyFinder(
  books: ReadonlyMap<string, Book>,
): (edition: CopyQuery) => Book | undefined {
  const duplicates = indexBooks(books.values());
  const booksByEntryId = new Map([...books.values()].map((book) => [book.catalogBookId, book]));
  return (edition) =>
    (edition.catalogBookId ? booksByEntryId.get(edition.catalogBookId) : undefined) ??
    duplicates.find(edition);
}

export function findLibraryCopy(
  books: ReadonlyMap<string, Book>,
  edition: CopyQuery,
): Book | undefined {
  return createCopyFinder(books)(edition);
}
