import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '@/domain/limits';

import {
  buildGoodreadsCsv,
  GOODREADS_COLUMNS,
  importFile,
  importGoodreads,
} from '../../support/importFiles';

const FULL_ROW = {
  Title: 'The Warden (Chronicles of Barsetshire, #1)',
  Author: 'Anthony   Trollope',
  'Additional Authors': 'Robin Gilmour, Sam Hill, Jr.',
  ISBN: '="0141439548"',
  ISBN13: '="9780141439549"',
  'My Rating': '4',
  'Number of Pages': '240',
  'Date Read': '2024/03/09',
  Bookshelves: 'classics, read, book-club',
  'Exclusive Shelf': 'read',
  'My Review': '<b>Quiet</b> &amp; exact.<br/><br/>I <3 it.',
  'Private Notes': 'Lent to Ines',
};

function importBook(row: Record<string, string>) {
  return importGoodreads([row]).books[0]!;
}

test('every value of a row is kept', () => {
  expect(importBook(FULL_ROW)).toMatchObject({
    title: 'The Warden',
    series: 'Chronicles of Barsetshire, #1',
    authors: ['Anthony Trollope', 'Robin Gilmour', 'Sam Hill, Jr.'],
    isbn: '9780141439549',
    rating: 4,
    pageCount: 240,
    tags: ['classics', 'book-club'],
    review: 'Quiet & exact.\n\nI <3 it.',
    notes: 'Lent to Ines',
  });
});

test('an imported book is private and has the import origin', () => {
  expect(importBook(FULL_ROW)).toMatchObject({
    visibility: 'private',
    origin: 'import',
    catalogSubmission: null,
  });
});

test.each([
  ['5.0', 5],
  ['0', null],
])('a rating of %s is %s', (cell, expected) => {
  expect(importBook({ 'My Rating': cell }).rating).toBe(expected);
});

test('the 31-, 24- and 23-column headers give the same book', () => {
  const columns24 = GOODREADS_COLUMNS.toSpliced(8, 0, 'Average Rating');
  const columns31 = [
    ...columns24.slice(0, -1),
    ...'Recommended For,Recommended By,Owned Copies,Original Purchase Date,Original Purchase Location,Condition,Condition Description,BCID'.split(
      ',',
    ),
  ];
  const row = { ...FULL_ROW, 'Average Rating': '3.7' };
  expect(importFile(buildGoodreadsCsv([row], columns24)).books).toEqual([importBook(FULL_ROW)]);
  expect(importFile(buildGoodreadsCsv([row], columns31)).books).toEqual([importBook(FULL_ROW)]);
});

test('a read book without a date is finished with no finish date', () => {
  expect(importBook({ 'Exclusive Shelf': 'read' })).toMatchObject({
    status: 'finished',
    finishedAt: null,
  });
});

test('Date Read is the finish date and gives no start date', () => {
  expect(importBook(FULL_ROW)).toMatchObject({ finishedAt: '2024-03-09', startedAt: null });
});

test('a to-read book with a Date Read stays want', () => {
  expect(importBook({ 'Date Read': '2024/03/09' })).toMatchObject({
    status: 'want',
    finishedAt: null,
  });
});

test('a did-not-finish book is finished and abandoned', () => {
  expect(importBook({ 'Exclusive Shelf': 'did-not-finish' })).toMatchObject({
    status: 'finished',
    isAbandoned: true,
  });
});

test('Read Count adds undated earlier reads', () => {
  const book = importBook({ ...FULL_ROW, 'Read Count': '3' });
  expect(book.readIndex).toBe(2);
  expect(book.pastReads).toEqual(
    Array(2).fill({ startedAt: null, finishedAt: null, isAbandoned: false }),
  );
});

test('a custom exclusive shelf is listed for mapping and kept as a tag', () => {
  const { unknownShelves, books } = importGoodreads([{ 'Exclusive Shelf': 'someday' }]);
  expect(unknownShelves).toMatchObject([{ name: 'someday', rowCount: 1 }]);
  expect(books).toMatchObject([{ status: 'want', tags: ['someday'] }]);
});

test('a book with a finish date on a custom shelf defaults to finished', () => {
  expect(importBook({ 'Exclusive Shelf': 'someday', 'Date Read': '2024/03/09' }).status).toBe(
    'finished',
  );
});

test('a mapped shelf gives its books the chosen status', () => {
  const { books } = importGoodreads([{ 'Exclusive Shelf': 'someday' }], {
    shelfStatuses: new Map([['someday', 'paused']]),
  });
  expect(books).toMatchObject([{ status: 'reading', isPaused: true }]);
});

test('two books whose ISBN a spreadsheet rounded are added without one, with warnings', () => {
  const { books, warningCodes } = importGoodreads([
    { ISBN13: '9.78E+12' },
    { Title: 'Kim', ISBN13: '9.78E+12' },
  ]);
  expect(books.map((book) => book.isbn)).toEqual([null, null]);
  expect(warningCodes).toEqual(['invalidIsbn', 'invalidIsbn']);
});

test('an ISBN-10 that lost its leading zero is restored', () => {
  expect(importBook({ ISBN: '141439548', ISBN13: '9.78E+12' }).isbn).toBe('9780141439549');
});

test.each([
  ['Number of Pages', 'many', 'invalidPageCount', { pageCount: null }],
  ['Number of Pages', '100001', 'invalidPageCount', { pageCount: null }],
  ['My Rating', '9', 'invalidRating', { rating: null }],
  ['Date Read', '2024/02/30', 'invalidDate', { finishedAt: null }],
  ['Date Read', '2024/03', 'partialDate', { finishedAt: null }],
])('a %s of "%s" costs only that cell', (column, cell, code, fields) => {
  const { books, warningCodes } = importGoodreads([{ ...FULL_ROW, [column]: cell }]);
  expect(books).toEqual([expect.objectContaining({ title: 'The Warden', ...fields })]);
  expect(warningCodes).toEqual([code]);
});

test('an over-long review costs only that cell', () => {
  const { books, warningCodes } = importGoodreads([
    { 'My Review': 'a'.repeat(MAX_TEXT_LENGTH + 1) },
  ]);
  expect(books).toMatchObject([{ title: 'Emma', review: '' }]);
  expect(warningCodes).toEqual(['cellTooLong']);
});

test('an over-long title is shortened with a warning', () => {
  const { books, warningCodes } = importGoodreads([{ Title: 'a'.repeat(MAX_TITLE_LENGTH + 1) }]);
  expect(books[0]!.title).toHaveLength(MAX_TITLE_LENGTH);
  expect(warningCodes).toEqual(['titleTooLong']);
});

test('a parenthesis without a volume number stays in the title', () => {
  expect(importBook({ Title: 'Emma (Annotated)' })).toMatchObject({
    title: 'Emma (Annotated)',
    series: null,
  });
});

test('a tag that sounds like a status is kept', () => {
  expect(importBook({ Bookshelves: 'to-read, wishlist' }).tags).toEqual(['wishlist']);
});
