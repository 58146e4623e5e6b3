import { removeRecord } from '@/domain/changes';
import { undoImport } from '@/domain/import/undoImport';

import {
  buildAnnotation,
  buildBook,
  buildLibraryData,
  buildLog,
  indexById,
} from '../../support/records';

const book = buildBook({ origin: 'import' });
const books = indexById([book]);
const imported = { books: [book], annotations: [] };

test('an unchanged book is removed, even after the server linked it to the catalog', () => {
  const data = buildLibraryData({ books: indexById([{ ...book, catalogBookId: 'entry-id' }]) });
  expect(undoImport(data, imported)).toEqual([removeRecord('book', book.id)]);
});

test.each([
  ['was edited', { books: indexById([{ ...book, notes: 'Mine' }]) }],
  [
    'has a plan',
    { books, plans: indexById([{ id: book.id, schedule: null, archivedMilestones: [] }]) },
  ],
  ['has a log', { books, logsByBookId: new Map([[book.id, [buildLog(book)]]]) }],
  ['has an annotation', { books, annotations: indexById([buildAnnotation(book)]) }],
])('a book that %s is kept', (_, fields) => {
  expect(undoImport(buildLibraryData(fields), imported)).toEqual([]);
});

test('an imported quote that became a favourite is kept with its new book', () => {
  const [kept, removed] = [buildAnnotation(book), buildAnnotation(book)];
  const data = buildLibraryData({
    books,
    annotations: indexById([{ ...kept, isFavorite: true }, removed]),
  });
  expect(undoImport(data, { books: [book], annotations: [kept, removed] })).toEqual([
    removeRecord('annotation', removed.id),
  ]);
});
