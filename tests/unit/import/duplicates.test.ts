import { buildGoodreadsCsv, importFile, importGoodreads } from '../../support/importFiles';
import { buildBook } from '../../support/records';

const ISBN13 = '9780141439549';

test('two different books without an ISBN are both added', () => {
  const { books } = importGoodreads([{ Title: 'Emma' }, { Title: 'Persuasion' }]);
  expect(books.map((book) => book.isbn)).toEqual([null, null]);
});

test('a title that is to-read and then read gives one finished book and one duplicate', () => {
  const { books, duplicates } = importGoodreads([{}, { 'Exclusive Shelf': 'read' }]);
  expect(books).toMatchObject([{ status: 'finished' }]);
  expect(duplicates).toMatchObject([{ row: { rowNumber: 1 }, keptRowNumber: 2 }]);
});

test('the first of equally advanced rows is kept', () => {
  expect(importGoodreads([{}, {}]).newBooks).toMatchObject([{ row: { rowNumber: 1 } }]);
});

test('the kept row takes its empty rating, review and notes from its duplicates', () => {
  const { books } = importGoodreads([
    { 'My Rating': '3', 'My Review': 'Witty', 'Private Notes': 'Old' },
    { 'Exclusive Shelf': 'read', 'Private Notes': 'New' },
  ]);
  expect(books).toMatchObject([{ rating: 3, review: 'Witty', notes: 'New' }]);
});

test('a row for a book that is finished in the library is a duplicate', () => {
  const library = [buildBook({ title: 'EMMA', authors: ['jane  austen'], status: 'finished' })];
  const { books, duplicates } = importGoodreads([{ 'Exclusive Shelf': 'currently-reading' }], {
    library,
  });
  expect(books).toEqual([]);
  expect(duplicates).toMatchObject([{ keptRowNumber: null }]);
});

test('an ISBN-10 matches its ISBN-13 under another title', () => {
  const library = [buildBook({ isbn: ISBN13 })];
  expect(importGoodreads([{ ISBN: '0141439548' }], { library }).books).toEqual([]);
});

test('the same title by another author is another book', () => {
  expect(importGoodreads([{}, { Author: 'Ann Lee' }]).books).toHaveLength(2);
});

test.each([
  ['Tales (Tales, #1)', 'Tales (Tales, #2)', 2],
  ['Tales (Tales, #1.5)', 'Tales (Tales, #15)', 2],
  ['Tales (Tales, #1)', 'Tales (tales #1)', 1],
  ['Tales (Tales, #1)', 'Tales', 1],
])('"%s" and "%s" are %i book(s)', (first, second, expectedCount) => {
  expect(importGoodreads([{ Title: first }, { Title: second }]).books).toHaveLength(expectedCount);
});

test('a row without a series does not merge two volumes', () => {
  const { books } = importGoodreads([
    { Title: 'Tales' },
    { Title: 'Tales (Tales, #1)' },
    { Title: 'Tales (Tales, #2)' },
  ]);
  expect(books).toHaveLength(2);
});

test('a library title typed with its series matches the row', () => {
  const library = [buildBook({ title: 'Tales (Tales, #1)', authors: ['Jane Austen'] })];
  expect(importGoodreads([{ Title: 'Tales (Tales, #1)' }], { library }).books).toEqual([]);
});

test('a repeated import adds nothing, even when rows match only through a third', () => {
  const csv = buildGoodreadsCsv([
    { ISBN13 },
    { Title: 'Emma: A Novel', ISBN13, 'Exclusive Shelf': 'read' },
    {},
  ]);
  expect(importFile(csv, { library: importFile(csv).books }).books).toEqual([]);
});
