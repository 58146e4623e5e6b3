import { sortBooks, type SortOrder } from '@/domain/library/sort';
import type { Book } from '@/domain/records';

import { buildData, buildHistory } from '../../support/readingHistory';
import { buildBook } from '../../support/records';

const sortTitles = (order: SortOrder, books: Partial<Book>[]) =>
  sortBooks(books.map(buildBook), order, new Map()).map((book) => book.title);

test('title order ignores articles, accents and case', () => {
  const books = ['The Zoo', 'émile', 'A Farm', 'Dune'].map((title) => ({ title }));

  expect(sortTitles('title', books)).toEqual(['Dune', 'émile', 'A Farm', 'The Zoo']);
});

test('author order uses the last name and puts unknown authors last', () => {
  const books = [
    { title: 'None', authors: [] },
    { title: 'Woolf', authors: ['Alice Woolf'] },
    { title: 'Austen', authors: ['Jane Austen'] },
  ];

  expect(sortTitles('author', books)).toEqual(['Austen', 'Woolf', 'None']);
});

test('recent order puts the book with the latest log first', () => {
  const { books, logsByBookId } = buildData(
    buildHistory([[-3, 5]], { title: 'A' }),
    buildHistory([[-1, 5]], { title: 'B' }),
  );

  expect(sortBooks(books.values(), 'recent', logsByBookId).map((book) => book.title)).toEqual([
    'B',
    'A',
  ]);
});
