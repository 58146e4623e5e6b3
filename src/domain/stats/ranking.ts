import type { Book } from '../records';
import { compareText, foldText } from '../text';

export interface RankedName {
  /** The first spelling met. Names that differ only in case or accents are counted together. */
  name: string;
  books: Book[];
  /** The sum of the known page counts. */
  pageCount: number;
}

export interface Ranking {
  /** By number of books, then by pages. */
  entries: RankedName[];
  unknownCount: number;
}

export function rankBooks(books: Iterable<Book>, getName: (book: Book) => string | null): Ranking {
  const entriesByKey = new Map<string, RankedName>();
  let unknownCount = 0;
  for (const book of books) {
    const name = getName(book);
    if (!name) {
      unknownCount++;
      continue;
    }
    const key = foldText(name);
    const entry = entriesByKey.get(key) ?? { name, books: [], pageCount: 0 };
    entry.books.push(book);
    entry.pageCount += book.pageCount ?? 0;
    entriesByKey.set(key, entry);
  }
  const entries = [...entriesByKey.values()].sort(
    (left, right) =>
      right.books.length - left.books.length ||
      right.pageCount - left.pageCount ||
      compareText(left.name, right.name),
  );
  return { entries, unknownCount };
}
