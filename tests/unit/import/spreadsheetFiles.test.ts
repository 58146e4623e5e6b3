import Papa from 'papaparse';

import { catchRefusal, importFile, importGoodreads } from '../../support/importFiles';

const TABLE = [
  ['Title', 'Author', 'My Rating', 'Number of Pages', 'Date Read', 'Exclusive Shelf', 'My Review'],
  ['Emma, Annotated', 'Jane Austen', '4.5', '1032', '2024/03/29', 'read', 'Say "yes"\nto it'],
  ['Villette', 'Charlotte Brontë', '0', '611', '2024/04/05', 'read', ''],
];
const CLEAN = Papa.unparse(TABLE, { newline: '\n' });

function replaceDates(first: string, second: string) {
  return CLEAN.replace('2024/03/29', first).replace('2024/04/05', second);
}

function wrapRow(row: string[]) {
  return Papa.unparse([[Papa.unparse([row], { newline: '\n' })]], {
    delimiter: ';',
    newline: '\n',
  });
}

test.each([
  ['semicolons', Papa.unparse(TABLE, { delimiter: ';' })],
  ['tabs', Papa.unparse(TABLE, { delimiter: '\t' })],
  ['every cell quoted', Papa.unparse(TABLE, { quotes: true })],
  ['whole rows wrapped in quotes', TABLE.map(wrapRow).join('\n')],
  ['a space after each comma', Papa.unparse(TABLE, { delimiter: ', ', quotes: true })],
  ['reversed columns', Papa.unparse(TABLE.map((row) => row.toReversed()))],
  [
    'an uppercase header',
    Papa.unparse([TABLE[0]!.map((name) => name.toUpperCase()), ...TABLE.slice(1)]),
  ],
  ['capitalised shelves', CLEAN.replaceAll(',read,', ',Read,')],
  ['CR line ends', CLEAN.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN.replace('\n', '\r\n')],
  ['a byte-order mark', `\uFEFF${CLEAN}`],
  ['blank rows', `${CLEAN.replace('\n', '\n\n,,,,,,\n')}\n  \n`],
  ['title rows', `sep=,\nMy books,,,,,,\n\n${CLEAN}`],
  ['a totals row', `${CLEAN}\nTotal,,,1643,,,`],
  ['a decimal comma', CLEAN.replace('4.5', '"4,5"')],
  ['a thousands separator', CLEAN.replace('1032', '1.032')],
  ['decomposed accents', CLEAN.normalize('NFD')],
  ['day-first dates', replaceDates('29/03/2024', '05/04/2024')],
  ['month-first dates', replaceDates('3/29/24', '4/5/24')],
  ['month names', replaceDates('29 Mar 2024', '"April 5, 2024"')],
  ['dates with a time', replaceDates('2024-03-29 00:00:00', '2024-04-05T10:00:00Z')],
  ['date serial numbers', replaceDates('45380', '45387')],
])('a file with %s gives the same books as a clean one', (_, content) => {
  const { books, warnings } = importFile(content);
  expect(books).toEqual(importFile(CLEAN).books);
  expect(warnings).toEqual([]);
});

test('dates that all have two readings raise the question of their order', () => {
  expect(catchRefusal(() => importFile(replaceDates('03/04/2024', '05/04/2024')))).toEqual({
    code: 'ambiguousDates',
    example: { rowNumber: 1, text: '03/04/2024', dmy: '2024-04-03', mdy: '2024-03-04' },
  });
});

test('the chosen order applies to every date', () => {
  const { books } = importFile(replaceDates('03/04/2024', '05/04/2024'), { dateOrder: 'mdy' });
  expect(books.map((book) => book.finishedAt)).toEqual(['2024-03-04', '2024-05-04']);
});

test('the date added can decide the order', () => {
  const { books } = importGoodreads([
    { 'Exclusive Shelf': 'read', 'Date Read': '03/04/2024', 'Date Added': '20/01/2024' },
  ]);
  expect(books[0]!.finishedAt).toBe('2024-04-03');
});

test('dates that disagree on the order raise the question', () => {
  const rows = ['20/01/2024', '01/20/2024', '03/04/2024'].map((date) => ({ 'Date Read': date }));
  expect(catchRefusal(() => importGoodreads(rows))?.code).toBe('ambiguousDates');
});

test('a title that is not UTF-8 gets a warning', () => {
  expect(importFile(Buffer.from(CLEAN, 'latin1')).warnings).toMatchObject([
    { rowNumber: 2, code: 'invalidEncoding' },
  ]);
});
