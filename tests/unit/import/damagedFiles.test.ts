import fc from 'fast-check';

import { bookSchema } from '@/domain/export/backupSchemas';
import { checkFileSize } from '@/domain/import/decodeFile';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@/domain/limits';
import { describeRefusal } from '@/features/import/describeRefusal';
import { createTranslator } from '@/i18n/createTranslator';

import { buildGoodreadsCsv, catchRefusal, importFile } from '../../support/importFiles';
import { USER_ID } from '../../support/records';

const HEADER = 'Title,Author,Exclusive Shelf\n';
const t = createTranslator().getFixedT(null, 'import');

function getRefusalMessage(...args: Parameters<typeof importFile>) {
  return describeRefusal(
    catchRefusal(() => importFile(...args))!,
    t,
  );
}

function listTitles(content: string) {
  return importFile(content).books.map((book) => book.title);
}

describe('a refused file', () => {
  test.each([
    ['an XLSX file', Buffer.from('PK\x03\x04\x14\x00', 'latin1'), /Excel workbook/],
    ['a PNG image', Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'), /an image/],
    ['a JPEG image', Buffer.from([0xff, 0xd8, 0xff, 0xe0]), /an image/],
    ['other binary data', new Uint8Array(100).fill(1), /isn’t a text file/],
    ['an empty file', '', /is empty/],
    ['a web page', '<!DOCTYPE html>\n<title>Sign in</title>', /isn’t a table/],
    ['a header without rows', HEADER, /no books/],
    ['a file without titles', 'Author,Exclusive Shelf\nAnn Lee,read', /no Title column/],
  ])('%s gets a message that names the cause', (_, content, expected) => {
    expect(getRefusalMessage(content)).toMatch(expected);
  });

  test('a BookWyrm file with the source set to Goodreads gets a message that names BookWyrm', () => {
    expect(
      getRefusalMessage('title,author_text\nEmma,Jane Austen', { sourceId: 'goodreads' }),
    ).toMatch(/from BookWyrm/);
  });

  test('a file past the size limit is refused by its size alone', () => {
    expect(catchRefusal(() => checkFileSize(MAX_IMPORT_BYTES + 1))).toEqual({
      code: 'tooLarge',
      limit: 50,
    });
  });

  test('a file past the row limit gets a message that names the limit', () => {
    expect(getRefusalMessage(HEADER + 'a,b,read\n'.repeat(MAX_IMPORT_ROW_COUNT + 1))).toMatch(
      /50,000 rows/,
    );
  });

  test('a file with hundreds of unclosed quotes gets a message that names the first', () => {
    expect(getRefusalMessage(`${HEADER}a,b,read\n${'"c,d,read\n'.repeat(300)}`)).toMatch(
      /never closed, starting at row 2/,
    );
  });
});

describe('a stray quote', () => {
  test.each([
    ['no later quote', 'Kim', 'Kim'],
    ['a later quoted cell', '"Kim, Annotated"', 'Kim, Annotated'],
  ])('followed by %s swallows no row', (_, laterCell, laterTitle) => {
    expect(listTitles(`${HEADER}"Emma,Jane Austen,read\n${laterCell},Ann Lee,read\n`)).toEqual([
      '"Emma',
      laterTitle,
    ]);
  });

  test('gets a warning', () => {
    expect(importFile(`${HEADER}"Emma,Jane Austen,read\n`).warningCodes).toEqual(['strayQuote']);
  });

  test('that a quote in a later row closes swallows no row', () => {
    expect(
      listTitles(`${HEADER}"Emma,Jane Austen,read\nKim,Ann Lee,read\nSingles 7",Sam Hill,read\n`),
    ).toEqual(['"Emma', 'Kim', 'Singles 7"']);
  });

  test('that hides where its cell ends costs only its row', () => {
    const { books, skippedRows } = importFile(
      `${HEADER}"Emma, Annotated,Jane Austen,read\nKim,Ann Lee,read\n`,
    );
    expect(books).toMatchObject([{ title: 'Kim' }]);
    expect(skippedRows).toMatchObject([{ rowNumber: 1, reason: 'damagedRow' }]);
  });
});

test('a row with more cells than columns is skipped, not misread', () => {
  expect(importFile(`${HEADER}Emma, Annotated,Jane Austen,read\n`).skippedRows).toMatchObject([
    { reason: 'damagedRow' },
  ]);
});

test('a row that ends early is added with a warning', () => {
  expect(importFile(`${HEADER}Emma,Jane Aus`).warningCodes).toEqual(['missingCells']);
});

test('multi-line cells that span the chunks of a large file stay whole', () => {
  const review = 'A line, with a comma.\n'.repeat(4_000).trim();
  const { books } = importFile(
    buildGoodreadsCsv(['A', 'B', 'C'].map((Title) => ({ Title, 'My Review': review }))),
  );
  expect(books.map((book) => book.review)).toEqual([review, review, review]);
});

describe('any damaged file', () => {
  const PARAMETERS = { seed: 4, numRuns: 400 };
  const ROW_COUNT = 12;
  const lines = buildGoodreadsCsv(
    Array.from({ length: ROW_COUNT }, (_, index) => ({
      Title: index % 2 === 0 ? `Volume ${index}` : `Tales, Volume ${index} (Tales, #${index})`,
      'Date Read': '2024/03/09',
      'Number of Pages': '240',
      'My Review': index % 3 === 0 ? 'A "fine" book,<br/>really' : '',
      'Exclusive Shelf': 'read',
    })),
  ).split('\n');

  function generateEdits(insertions: string[]) {
    const edit = fc.record({
      offset: fc.nat(),
      deleteCount: fc.nat(20),
      insertion: fc.constantFrom(...insertions),
    });
    return fc.array(edit, { minLength: 1, maxLength: 6 });
  }

  function applyEdits(
    original: string,
    edits: { offset: number; deleteCount: number; insertion: string }[],
  ) {
    return edits.reduce((text, { offset, deleteCount, insertion }) => {
      const start = offset % (text.length + 1);
      return text.slice(0, start) + insertion + text.slice(start + deleteCount);
    }, original);
  }

  test('is refused, or gives valid books and accounts for each row once', () => {
    const edits = generateEdits([
      '',
      '"',
      '""',
      ',',
      '\n',
      '\r',
      '\t',
      '\0',
      '\uFEFF',
      '\ud83d',
      '&#0;',
      '<',
      '9'.repeat(12),
    ]);
    fc.assert(
      fc.property(edits, (edited) => {
        catchRefusal(() => {
          const { books, newBooks, duplicates, skippedRows, rowCount } = importFile(
            applyEdits(lines.join('\n'), edited),
          );
          const rowNumbers = [
            ...[...newBooks, ...duplicates].map(({ row }) => row),
            ...skippedRows,
          ].map((row) => row.rowNumber);
          expect(rowNumbers.sort((a, b) => a - b)).toEqual(
            Array.from({ length: rowCount }, (_, index) => index + 1),
          );
          books.forEach((book) => bookSchema.parse({ ...book, id: USER_ID }));
        });
      }),
      PARAMETERS,
    );
  });

  test('keeps every other row when the quotes and commas of one are damaged', () => {
    const expectedBooks = importFile(lines.join('\n')).books;
    fc.assert(
      fc.property(
        fc.nat(ROW_COUNT - 1),
        generateEdits(['', '"', ',', ',"', '",']),
        (rowIndex, edits) => {
          const damaged = lines.with(rowIndex + 1, applyEdits(lines[rowIndex + 1]!, edits));
          const { books } = importFile(damaged.join('\n'), { dateOrder: 'dmy' });
          expect(books).toEqual(expect.arrayContaining(expectedBooks.toSpliced(rowIndex, 1)));
        },
      ),
      PARAMETERS,
    );
  });

  test('made of random bytes is refused or read, without a crash', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 300 }), (bytes) => {
        expect(() =>
          catchRefusal(() => importFile(Buffer.concat([Buffer.from(HEADER), bytes]))),
        ).not.toThrow();
      }),
      PARAMETERS,
    );
  });
});

test('a multi-line note whose commas happen to fit a narrow table stays one cell', () => {
  const { books } = importFile('Title,Author,Notes\nEmma,Jane Austen,"Good\nsharp, witty, kind"\n');
  expect(books).toMatchObject([{ notes: 'Good\nsharp, witty, kind' }]);
});
