import Papa from 'papaparse';

import { getLocalDate } from '../dates';
import { splitSeries } from '../import/cells/text';
import { convertToIsbn10 } from '../import/isbn';
import { type Task, visitInBatches } from '../import/task';
import { type DisplayStatus, getDisplayStatus } from '../library/status';
import type { Book, CalendarDate } from '../records';

/** An apostrophe already in front is escaped too, so that the import removes only its own. */
const FORMULA_START = /^'*[=+@\t\r-]/;

const SHELVES: Record<DisplayStatus, string> = {
  want: 'to-read',
  reading: 'currently-reading',
  paused: 'paused',
  finished: 'read',
  abandoned: 'did-not-finish',
};

function formatTitle({ title, series }: Book): string {
  const combined = `${title} (${series})`;
  return series !== null && splitSeries(combined).series !== null ? combined : title;
}

/** Names that hold a comma are terminated by semicolons instead. */
function formatNames(names: string[]): string {
  return names.some((name) => name.includes(',')) ? `${names.join('; ')};` : names.join(', ');
}

function formatDate(date: CalendarDate | null | undefined): string {
  return date?.replaceAll('-', '/') ?? '';
}

function formatReview(review: string): string {
  return review.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br/>');
}

function getLastFinishDate(book: Book): CalendarDate | null | undefined {
  return book.status === 'finished' ? book.finishedAt : book.pastReads.at(-1)?.finishedAt;
}

const leaveEmpty = () => '';

/** Goodreads' columns in its order, then three for values that it has no place for. */
const COLUMNS: Record<string, (book: Book) => string | number | null> = {
  'Book Id': leaveEmpty,
  Title: formatTitle,
  Author: (book) => book.authors[0] ?? '',
  'Author l-f': leaveEmpty,
  'Additional Authors': (book) => formatNames(book.authors.slice(1)),
  // Goodreads writes ="…" here, which is itself a formula.
  ISBN: (book) => book.isbn && convertToIsbn10(book.isbn),
  ISBN13: (book) => book.isbn,
  'My Rating': (book) => book.rating ?? 0,
  Publisher: leaveEmpty,
  Binding: leaveEmpty,
  'Number of Pages': (book) => book.pageCount,
  'Year Published': leaveEmpty,
  'Original Publication Year': leaveEmpty,
  'Date Read': (book) => formatDate(getLastFinishDate(book)),
  'Date Added': (book) => formatDate(getLocalDate(new Date(book.createdAt))),
  Bookshelves: (book) => book.tags.join(', '),
  'Bookshelves with positions': leaveEmpty,
  'Exclusive Shelf': (book) => SHELVES[getDisplayStatus(book)],
  'My Review': (book) => formatReview(book.review),
  Spoiler: leaveEmpty,
  'Private Notes': (book) => book.notes,
  'Read Count': (book) => book.pastReads.length + (book.status === 'want' ? 0 : 1),
  'Owned Copies': () => 0,
  Series: (book) => book.series,
  Genre: (book) => book.genre,
  'Date Started': (book) => formatDate(book.startedAt),
};

/** Returns a Goodreads-compatible CSV file in which no cell can run as a formula. */
export function* exportCsv(books: readonly Book[]): Task<string> {
  const lines = [Object.keys(COLUMNS).join(',')];
  const formatters = Object.values(COLUMNS);
  yield* visitInBatches(books, (book) => {
    const cells = formatters.map((formatCell) => formatCell(book));
    lines.push(Papa.unparse([cells], { escapeFormulae: FORMULA_START }));
  });
  return `${lines.join('\n')}\n`;
}
