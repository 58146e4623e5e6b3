/** The column map of each source. docs/import.md lists them. */
import type { NameFormat } from './cells/authors';

export const TRACKER_IDS = [
  'goodreads',
  'storygraph',
  'librarything',
  'bookwyrm',
  'hardcover',
] as const;
export const SOURCE_IDS = [...TRACKER_IDS, 'other'] as const;

export type TrackerId = (typeof TRACKER_IDS)[number];
export type SourceId = (typeof SOURCE_IDS)[number];

export type Field =
  | 'title'
  | 'series'
  | 'author'
  | 'otherAuthors'
  | 'otherAuthorRoles'
  | 'isbn'
  | 'alternateIsbn'
  | 'pageCount'
  | 'genre'
  | 'shelf'
  | 'shelfName'
  | 'startedAt'
  | 'finishedAt'
  | 'stoppedAt'
  | 'readDates'
  | 'readCount'
  | 'addedAt'
  | 'rating'
  | 'reviewTitle'
  | 'review'
  | 'notes'
  | 'otherNotes'
  | 'tags'
  | 'otherTags'
  | 'isDeleted';

export interface Source {
  /** A header that has one of these columns belongs to the source. */
  identifyingColumns: string[];
  /** The header names of each field. The first name that the file has is used. */
  columns: Partial<Record<Field, string[]>>;
  nameFormat: NameFormat;
  /** The ISBN column also holds identifiers of other kinds. */
  hasMixedIdentifiers?: boolean;
  /** The shelf column lists several collections. Every book is in this one by default. */
  defaultCollection?: string;
  /** The tab-separated export does not quote its cells. */
  hasUnquotedTsv?: boolean;
  /** The text that stands for a line break within a cell. */
  lineBreakMarker?: string;
}

export const SOURCES: Record<SourceId, Source> = {
  goodreads: {
    identifyingColumns: ['Exclusive Shelf'],
    nameFormat: 'single',
    columns: {
      title: ['Title'],
      author: ['Author'],
      otherAuthors: ['Additional Authors'],
      isbn: ['ISBN13'],
      alternateIsbn: ['ISBN'],
      pageCount: ['Number of Pages'],
      shelf: ['Exclusive Shelf'],
      finishedAt: ['Date Read'],
      readCount: ['Read Count'],
      addedAt: ['Date Added'],
      rating: ['My Rating'],
      review: ['My Review'],
      notes: ['Private Notes'],
      tags: ['Bookshelves'],
      // Only Pacemark's own export has these three.
      series: ['Series'],
      genre: ['Genre'],
      startedAt: ['Date Started'],
    },
  },
  storygraph: {
    identifyingColumns: ['Read Status'],
    nameFormat: 'list',
    hasMixedIdentifiers: true,
    columns: {
      title: ['Title'],
      author: ['Authors', 'Author'],
      isbn: ['ISBN/UID', 'ISBN'],
      shelf: ['Read Status'],
      finishedAt: ['Last Date Read'],
      readDates: ['Dates Read'],
      readCount: ['Read Count'],
      addedAt: ['Date Added'],
      rating: ['Star Rating'],
      review: ['Review'],
      tags: ['Tags'],
    },
  },
  librarything: {
    identifyingColumns: ['Primary Author', 'AUTHOR (first, last)'],
    nameFormat: 'inverted',
    defaultCollection: 'Your library',
    hasUnquotedTsv: true,
    lineBreakMarker: '[return]',
    columns: {
      title: ['Title'],
      author: ['Primary Author', 'AUTHOR (first, last)'],
      otherAuthors: ['Secondary Author'],
      otherAuthorRoles: ['Secondary Author Roles', 'Secondary Author Role'],
      isbn: ['ISBN'],
      alternateIsbn: ['ISBNs'],
      pageCount: ['Page Count'],
      shelf: ['Collections'],
      startedAt: ['Date Started'],
      finishedAt: ['Date Read'],
      addedAt: ['Entry Date'],
      rating: ['Rating', 'Ratings'],
      review: ['Review', 'Reviews'],
      notes: ['Comment', 'Comments'],
      otherNotes: ['Private Comment'],
      tags: ['Tags'],
    },
  },
  bookwyrm: {
    identifyingColumns: ['author_text'],
    nameFormat: 'list',
    columns: {
      title: ['title'],
      author: ['author_text'],
      isbn: ['isbn_13'],
      alternateIsbn: ['isbn_10'],
      pageCount: ['pages'],
      shelf: ['shelf'],
      shelfName: ['shelf_name'],
      startedAt: ['start_date'],
      finishedAt: ['finish_date'],
      stoppedAt: ['stopped_date'],
      addedAt: ['shelf_date'],
      rating: ['rating'],
      reviewTitle: ['review_name'],
      review: ['review_content'],
    },
  },
  hardcover: {
    identifyingColumns: ['Hardcover Book ID'],
    nameFormat: 'list',
    columns: {
      title: ['Title'],
      series: ['Series'],
      author: ['Author'],
      isbn: ['ISBN 13'],
      alternateIsbn: ['ISBN 10'],
      pageCount: ['Pages'],
      genre: ['Genres'],
      shelf: ['Status'],
      startedAt: ['Date Started'],
      finishedAt: ['Date Finished'],
      addedAt: ['Date Added'],
      rating: ['Rating'],
      review: ['Review'],
      notes: ['Private Notes'],
      tags: ['Tags'],
      otherTags: ['Lists'],
    },
  },
  /** These names are only guesses, which the reader confirms or changes. */
  other: {
    identifyingColumns: [],
    nameFormat: 'unknown',
    columns: {
      title: [
        'Title',
        'Book title',
        'Book',
        'Book name',
        'Titel',
        'Titre',
        'Título',
        'Titolo',
        'Name',
      ],
      series: ['Series'],
      author: [
        'Author',
        'Authors',
        'Author name',
        'Writer',
        'By',
        'Creators',
        'Autor',
        'Auteur',
        'Autore',
        'Primary Author',
        'author_text',
      ],
      isbn: ['ISBN13', 'ISBN', 'ISBN/UID', 'EAN', 'ean_isbn13', 'ISBN10'],
      pageCount: [
        'Pages',
        'Page count',
        'Number of pages',
        'Total pages',
        'Length',
        'Seiten',
        'Páginas',
      ],
      genre: ['Genre', 'Genres', 'Category', 'Categories'],
      shelf: ['Status', 'Read status', 'Reading status', 'Exclusive shelf', 'Shelf'],
      startedAt: ['Date started', 'Started', 'Start date', 'Start', 'Began', 'Started reading'],
      finishedAt: [
        'Date finished',
        'Finished',
        'Finish date',
        'Date read',
        'Last date read',
        'End date',
        'Completed',
        'Finished reading',
      ],
      readDates: ['Readings', 'Dates read'],
      addedAt: ['Date added', 'Added'],
      rating: ['My rating', 'Rating', 'Star rating', 'Stars', 'Bewertung'],
      review: ['My review', 'Review'],
      notes: ['Notes', 'Private notes', 'Comments', 'Comment'],
      tags: ['Tags', 'Labels', 'Bookshelves', 'Shelves'],
      isDeleted: ['Deleted'],
    },
  },
};

/** The fields that the reader can assign to the columns of any file. */
export const ASSIGNABLE_FIELDS = [
  'title',
  'author',
  'shelf',
  'pageCount',
  'isbn',
  'series',
  'genre',
  'startedAt',
  'finishedAt',
  'readDates',
  'addedAt',
  'rating',
  'review',
  'notes',
  'tags',
] as const satisfies Field[];
