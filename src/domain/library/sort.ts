import type { Book, LibraryData } from '../records';
import { compareText, foldText } from '../text';

export const SORT_ORDERS = ['recent', 'title', 'author', 'rating', 'shortest'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

type Logs = LibraryData['logsByBookId'];

/** Punctuation and an English article at the start of a title. */
const IGNORED_TITLE_PREFIX = /^["'“‘¡¿([\s]*((the|an|a)\s+)?/;
/** Sorts after any text. */
const LAST = '\uffff';

function getTitleKey(book: Book): string {
  return foldText(book.title).replace(IGNORED_TITLE_PREFIX, '');
}

function getAuthorKey(book: Book): string {
  const names = foldText(book.authors[0] ?? LAST).split(' ');
  return `${names.at(-1)} ${names[0]} ${getTitleKey(book)}`;
}

/** A finished book with an unknown finish date has no recent activity. */
function getLastActivity(book: Book, logsByBookId: Logs): number {
  if (book.status === 'finished') {
    return book.finishedAt ? Date.parse(book.finishedAt) : 0;
  }
  const logs = logsByBookId.get(book.id) ?? [];
  return logs.reduce(
    (latest, log) => Math.max(latest, Date.parse(log.loggedAt)),
    Date.parse(book.createdAt),
  );
}

const SORT_KEYS: Record<SortOrder, (book: Book, logsByBookId: Logs) => [number, string]> = {
  recent: (book, logsByBookId) => [-getLastActivity(book, logsByBookId), book.title],
  title: (book) => [0, getTitleKey(book)],
  author: (book) => [0, getAuthorKey(book)],
  rating: (book) => [-(book.rating ?? 0), book.title],
  shortest: (book) => [book.pageCount ?? Number.MAX_SAFE_INTEGER, book.title],
};

/** Books that lack the sorted value come last. */
export function sortBooks(books: Iterable<Book>, order: SortOrder, logsByBookId: Logs): Book[] {
  return Array.from(books, (book) => ({ book, key: SORT_KEYS[order](book, logsByBookId) }))
    .sort((left, right) => left.key[0] - right.key[0] || compareText(left.key[1], right.key[1]))
    .map(({ book }) => book);
}
