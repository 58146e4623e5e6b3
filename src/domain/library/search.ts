import type { Book } from '../records';
import { foldText } from '../text';

interface SearchEntry {
  book: Book;
  text: string;
}

export type SearchBooks = (query: string) => readonly Book[];

function createEntry(book: Book): SearchEntry {
  const { title, authors, series, tags, isbn } = book;
  return { book, text: foldText(`${title} ${authors} ${series ?? ''} ${tags} ${isbn ?? ''}`) };
}

/**
 * Returns a search over title, authors, series, tags and ISBN that keeps the order of `books`.
 * The index is built on the first query. A query that extends the previous one scans only the
 * previous matches.
 */
export function createBookSearch(books: readonly Book[]): SearchBooks {
  let entries: SearchEntry[] | null = null;
  let previous: { query: string; matches: SearchEntry[] } | null = null;

  return (rawQuery) => {
    const query = foldText(rawQuery).trim();
    if (query === '') {
      return books;
    }
    entries ??= books.map(createEntry);
    let matches = previous && query.startsWith(previous.query) ? previous.matches : entries;
    for (const word of query.split(/\s+/)) {
      matches = matches.filter((entry) => entry.text.includes(word));
    }
    previous = { query, matches };
    return matches.map((entry) => entry.book);
  };
}
