import Papa from 'papaparse';

import { exportCsv } from '@/domain/export/exportCsv';
import { completeTask } from '@/domain/import/task';
import type { Book } from '@/domain/records';

import { GOODREADS_COLUMNS, importFile } from '../../support/importFiles';
import { buildBook } from '../../support/records';

function exportBook(fields: Partial<Book>) {
  return completeTask(exportCsv([buildBook(fields)]));
}

test('the header starts with the columns of Goodreads', () => {
  expect(exportBook({}).startsWith(GOODREADS_COLUMNS.join(','))).toBe(true);
});

test.each<[string, Partial<Book>]>([
  [
    'edition',
    {
      title: 'Emma, or "Folly"',
      authors: ['Jane Austen', 'Ann Lee'],
      isbn: '9780141439549',
      pageCount: 474,
      genre: 'Classics',
    },
  ],
  ['authors with commas', { authors: ['Austen, Jane', 'Lee, Ann'] }],
  ['numbered series', { title: 'The Warden', series: 'Barsetshire, #1' }],
  ['unnumbered series', { title: 'The Warden', series: 'Barsetshire' }],
  ['finished status', { status: 'finished', startedAt: '2024-03-01', finishedAt: '2024-03-09' }],
  ['abandoned status', { status: 'finished', isAbandoned: true, finishedAt: '2024-03-09' }],
  ['paused status', { status: 'reading', isPaused: true, startedAt: '2024-03-01' }],
  [
    're-read in progress',
    {
      status: 'reading',
      startedAt: '2026-01-02',
      finishedAt: null,
      readIndex: 1,
      pastReads: [{ startedAt: null, finishedAt: '2020-01-02', isAbandoned: false }],
    },
  ],
  [
    'opinions',
    {
      rating: 4.25,
      review: 'Is <b> &amp; bold?\nNo.',
      notes: 'One\nTwo',
      tags: ['owned', 'book club'],
    },
  ],
  [
    'formula-like text',
    {
      title: '=1+1',
      authors: ['@ann', '+sam'],
      notes: "'=quoted",
      review: '-5 stars',
      tags: ['-x'],
    },
  ],
])('importing an export keeps the %s', (_, fields) => {
  expect(importFile(exportBook(fields)).books).toMatchObject([fields]);
});

test('no cell can run as a formula', () => {
  const csv = exportBook({
    title: '=HYPERLINK("x")',
    authors: ['@a', '+b'],
    isbn: '9780141439549',
    notes: '-1\n=2',
    review: '\t=3',
    series: '=4',
    genre: '+5',
  });
  const cells = Papa.parse<string[]>(csv).data.flat();
  expect(cells.filter((cell) => /^[=+@\t\r-]/.test(cell))).toEqual([]);
});
