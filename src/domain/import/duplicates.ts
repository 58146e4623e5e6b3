export interface BookIdentity {
  title: string;
  authors: readonly string[];
  /** ISBN-13, digits only. */
  isbn: string | null;
  series?: string | null;
}

export interface DuplicateIndex<Item> {
  /** Registers `item` under the ISBN and the title of `book`. Earlier items take precedence. */
  add(book: BookIdentity, item: Item): void;
  /** Matches by ISBN, then by title and first author unless the two series differ. */
  find(book: BookIdentity): Item | undefined;
  findByIsbn(isbn: string | null): Item | undefined;
}

type SeriesHolder = Pick<BookIdentity, 'series'>;

const SPACES_AND_PUNCTUATION = /[\s!-/:-@[-`{-~\u2010-\u2027]+/g;
/** Separates the digits of `#1.5` and `#1-3`, so that neither equals `#15` or `#13`. */
const NUMBER_SEPARATOR = /(\d)[.\u2013-](?=\d)/g;
const IRREGULAR_SPACES = /\s{2,}|[^\S ]/g;

function getTitleKey({ title, authors }: BookIdentity): string {
  return `${title}\0${authors[0] ?? ''}`.replace(IRREGULAR_SPACES, ' ').toLowerCase();
}

function getSeriesKey({ series }: SeriesHolder): string {
  return series
    ? series.toLowerCase().replace(NUMBER_SEPARATOR, '$1\0').replace(SPACES_AND_PUNCTUATION, '')
    : '';
}

export function hasConflictingSeries(left: SeriesHolder, right: SeriesHolder): boolean {
  return Boolean(left.series && right.series) && getSeriesKey(left) !== getSeriesKey(right);
}

export function createDuplicateIndex<Item>(): DuplicateIndex<Item> {
  const itemsByIsbn = new Map<string, Item>();
  const itemsByTitle = new Map<string, Map<string, Item>>();
  const findByIsbn = (isbn: string | null) => (isbn === null ? undefined : itemsByIsbn.get(isbn));

  return {
    findByIsbn,
    add(book, item) {
      if (book.isbn !== null && !itemsByIsbn.has(book.isbn)) {
        itemsByIsbn.set(book.isbn, item);
      }
      const titleKey = getTitleKey(book);
      const itemsBySeries = itemsByTitle.get(titleKey) ?? new Map<string, Item>();
      const seriesKey = getSeriesKey(book);
      if (!itemsBySeries.has(seriesKey)) {
        itemsByTitle.set(titleKey, itemsBySeries.set(seriesKey, item));
      }
    },
    find(book) {
      const isbnMatch = findByIsbn(book.isbn);
      const itemsBySeries = isbnMatch === undefined && itemsByTitle.get(getTitleKey(book));
      if (!itemsBySeries) {
        return isbnMatch;
      }
      const seriesKey = getSeriesKey(book);
      return seriesKey === ''
        ? (itemsBySeries.get('') ?? itemsBySeries.values().next().value)
        : (itemsBySeries.get(seriesKey) ?? itemsBySeries.get(''));
    },
  };
}

/** Returns an index in which each of `books` is its own item. */
export function indexBooks<Item extends BookIdentity>(books: Iterable<Item>): DuplicateIndex<Item> {
  const index = createDuplicateIndex<Item>();
  for (const book of books) {
    index.add(book, book);
  }
  return index;
}
