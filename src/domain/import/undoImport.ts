import isEqual from 'fast-deep-equal';

import { type Change, removeRecord } from '../changes';
import type { Annotation, Book, LibraryData } from '../records';

/** The records that an import stored, as they were then. */
export interface ImportedRecords {
  books: readonly Book[];
  annotations: readonly Annotation[];
}

/** The server links a book to the catalog and may reformat an instant. Neither is an edit. */
const SERVER_FIELDS = { catalogBookId: null, createdAt: null };

function isUnchanged<Item extends object>(imported: Item, current: Item | undefined): boolean {
  return (
    current !== undefined &&
    isEqual({ ...imported, ...SERVER_FIELDS }, { ...current, ...SERVER_FIELDS })
  );
}

/** Removes the imported records that the reader has not changed or added to since. */
export function undoImport(data: LibraryData, imported: ImportedRecords): Change[] {
  const annotationIds = new Set(
    imported.annotations
      .filter((annotation) => isUnchanged(annotation, data.annotations.get(annotation.id)))
      .map((annotation) => annotation.id),
  );
  const usedBookIds = new Set([
    ...data.plans.keys(),
    ...data.logsByBookId.keys(),
    ...[...data.annotations.values()]
      .filter(({ id }) => !annotationIds.has(id))
      .map(({ bookId }) => bookId),
  ]);
  const books = imported.books.filter(
    (book) => !usedBookIds.has(book.id) && isUnchanged(book, data.books.get(book.id)),
  );
  return [
    ...[...annotationIds].map((id) => removeRecord('annotation', id)),
    ...books.map((book) => removeRecord('book', book.id)),
  ];
}
