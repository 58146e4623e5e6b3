import { useDeferredValue, useMemo } from 'react';

import { createBookSearch } from '@/domain/library/search';
import { sortBooks, type SortOrder } from '@/domain/library/sort';
import type { Book, BookStatus } from '@/domain/records';
import { useLibrary } from '@/runtime/hooks';

export const STATUSES = ['want', 'reading', 'finished'] as const;

export type Shelves = Record<BookStatus, Book[]>;

/** The sorted books that match `query`, by status. */
export function useShelves(order: SortOrder, query: string): Shelves {
  const books = useLibrary((data) => data.books);
  const logsByBookId = useLibrary((data) => data.logsByBookId);
  const deferredQuery = useDeferredValue(query);
  const searchBooks = useMemo(
    () => createBookSearch(sortBooks(books.values(), order, logsByBookId)),
    [books, order, logsByBookId],
  );
  return useMemo(() => {
    const shelves: Shelves = { want: [], reading: [], finished: [] };
    searchBooks(deferredQuery).forEach((book) => shelves[book.status].push(book));
    return shelves;
  }, [searchBooks, deferredQuery]);
}
