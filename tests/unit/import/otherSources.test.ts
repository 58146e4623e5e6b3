import { buildCsv, importFile } from '../../support/importFiles';

function importBook(row: Record<string, string>) {
  return importFile(buildCsv(row)).books[0]!;
}

describe('The StoryGraph', () => {
  const row = { Title: 'Emma', Authors: 'Jane Austen', 'Read Status': 'read' };

  test.each(['ISBN', 'ISBN/UID'])('the ISBN is read from the %s column', (column) => {
    expect(importBook({ ...row, [column]: '0141439548' }).isbn).toBe('9780141439549');
  });

  test('an ASIN is no ISBN and no warning', () => {
    const { books, warnings } = importFile(buildCsv({ ...row, 'ISBN/UID': 'B00ABCDEFG' }));
    expect(books[0]!.isbn).toBeNull();
    expect(warnings).toEqual([]);
  });

  test.each([
    '2025/07/24-2025/07/25, 2024/04/28-2024/05/04',
    '2024-04-28-2024-05-04, 2025-07-24-2025-07-25',
  ])('the newest range of "%s" gives the dates and the other is history', (ranges) => {
    expect(
      importBook({ ...row, 'Dates Read': ranges, 'Last Date Read': '2025/07/25' }),
    ).toMatchObject({
      startedAt: '2025-07-24',
      finishedAt: '2025-07-25',
      pastReads: [{ startedAt: '2024-04-28', finishedAt: '2024-05-04' }],
    });
  });

  test('an open range is the start of the current read', () => {
    expect(
      importBook({ ...row, 'Read Status': 'currently-reading', 'Dates Read': '2026/10/02-' }),
    ).toMatchObject({
      status: 'reading',
      startedAt: '2026-10-02',
      finishedAt: null,
    });
  });

  test('quarter stars are kept', () => {
    expect(importBook({ ...row, 'Star Rating': '3.75' }).rating).toBe(3.75);
  });

  test('an empty status is listed for mapping', () => {
    expect(importFile(buildCsv({ ...row, 'Read Status': '' })).unknownShelves).toMatchObject([
      { name: '', rowCount: 1 },
    ]);
  });

  test('lists and escaped spoiler tags in a review become text', () => {
    const review =
      '<div>Good&nbsp;fun</div><ul><li>&lt;spoiler&gt;She marries&lt;/spoiler&gt;</li></ul>';
    expect(importBook({ ...row, Review: review }).review).toBe('Good fun\n• She marries');
  });
});

describe('LibraryThing', () => {
  const row = { Title: 'Emma', 'Primary Author': 'Austen, Jane' };

  test.each([
    ['Read but unowned', 'finished'],
    ['Your library, Currently reading', 'reading'],
    ['Wishlist', 'want'],
  ])('the collections "%s" mean %s', (collections, status) => {
    expect(importBook({ ...row, Collections: collections }).status).toBe(status);
  });

  test('a Date Read outranks the "To read" collection', () => {
    expect(
      importBook({ ...row, Collections: 'To read', 'Date Read': '[2014-11-02]' }),
    ).toMatchObject({
      status: 'finished',
      finishedAt: '2014-11-02',
    });
  });

  test('a tab-separated title that starts with a quote keeps it, and later rows are intact', () => {
    const { books } = importFile(
      'Title\tPrimary Author\n"Nine Days"\tLee, Ann\n"Open and shut\tLee, Ann\nEmma\tAusten, Jane\n',
    );
    expect(books.map((book) => book.title)).toEqual(['"Nine Days"', '"Open and shut', 'Emma']);
  });

  test('a tab-separated file that a spreadsheet quoted is unquoted', () => {
    const { books } = importFile(
      'Title\tPrimary Author\tTags\n"Emma, Annotated"\t"Austen, Jane"\t\n',
    );
    expect(books).toMatchObject([{ title: 'Emma, Annotated', authors: ['Jane Austen'] }]);
  });

  test('names are reordered and translators are left out', () => {
    const book = importBook({
      ...row,
      'Primary Author': 'Lee, Ann & Hill, Sam, Jr.',
      'Secondary Author': 'Roe, Kim|Homer',
      'Secondary Author Roles': 'Translator|Author',
    });
    expect(book.authors).toEqual(['Ann Lee', 'Sam Hill Jr.', 'Homer']);
  });

  test('front matter is not counted as pages', () => {
    expect(importBook({ ...row, 'Page Count': 'xii; 103 ' }).pageCount).toBe(103);
  });

  test('ISBNs is used when ISBN is empty', () => {
    expect(importBook({ ...row, ISBN: '[]', ISBNs: '0141439548, 9780141439549' }).isbn).toBe(
      '9780141439549',
    );
  });

  test('both comments become notes with their line breaks', () => {
    expect(
      importBook({ ...row, Comment: 'One[return]Two', 'Private Comment': 'Three' }).notes,
    ).toBe('One\nTwo\n\nThree');
  });

  test('the header with literal single quotes is read', () => {
    const book = importBook({
      "'TITLE'": 'Emma',
      "'AUTHOR (first, last)'": 'Jane Austen',
      "'RATINGS'": '4.5',
    });
    expect(book).toMatchObject({ title: 'Emma', authors: ['Jane Austen'], rating: 4.5 });
  });

  test('a UTF-16 export is read', () => {
    const bytes = Buffer.from(
      '\uFEFFtitle\tauthor (first, last)\r\nVillette\tCharlotte Brontë\r\n',
      'utf16le',
    );
    expect(importFile(bytes).books).toMatchObject([{ authors: ['Charlotte Brontë'] }]);
  });
});

describe('BookWyrm', () => {
  const row = { title: 'Emma', author_text: 'Jane Austen, Ann Lee' };

  test('the older header without shelf or dates gives the default status', () => {
    expect(importBook(row)).toMatchObject({ status: 'want', authors: ['Jane Austen', 'Ann Lee'] });
  });

  test('a finished book on a custom shelf is finished and tagged with the name of the shelf', () => {
    const book = importBook({
      ...row,
      shelf: 'regency-4',
      shelf_name: 'Regency',
      finish_date: '2022-10-10',
    });
    expect(book).toMatchObject({ status: 'finished', tags: ['Regency'] });
  });

  test('a stopped date marks a book as abandoned', () => {
    expect(importBook({ ...row, stopped_date: '2022-10-10' })).toMatchObject({
      isAbandoned: true,
      finishedAt: '2022-10-10',
    });
  });

  test('the title of a review precedes its content', () => {
    expect(
      importBook({ ...row, review_name: 'Sharp', review_content: '<p>And kind.</p>' }).review,
    ).toBe('Sharp\n\nAnd kind.');
  });
});

describe('Hardcover', () => {
  const row = {
    Title: 'Kim',
    Author: 'Rudyard Kipling, Ann Lee (Translator)',
    'Hardcover Book ID': '7',
  };

  test('series, genre and authors without translators are read', () => {
    expect(
      importBook({ ...row, Series: 'India (#1.0)', Genres: 'Adventure, Classics' }),
    ).toMatchObject({
      series: 'India (#1.0)',
      genre: 'Adventure',
      authors: ['Rudyard Kipling'],
    });
  });

  test('a stopped book is abandoned', () => {
    expect(importBook({ ...row, Status: 'Stopped' }).isAbandoned).toBe(true);
  });
});

describe('another app', () => {
  test('columns are guessed from the header', () => {
    expect(
      importBook({
        Book: 'Emma',
        Writer: 'Jane Austen',
        Length: '474',
        Stars: '★★★★',
        Status: 'Done',
      }),
    ).toMatchObject({
      title: 'Emma',
      authors: ['Jane Austen'],
      pageCount: 474,
      rating: 4,
      status: 'finished',
    });
  });

  test.each([
    ['Austen, Jane', ['Jane Austen']],
    ['Le Guin, Ursula K.', ['Ursula K. Le Guin']],
    ['Ann Lee, Sam Hill', ['Ann Lee', 'Sam Hill']],
    ['Ann Lee and Sam Hill', ['Ann Lee', 'Sam Hill']],
  ])('the author cell "%s" is read', (cell, expected) => {
    expect(importBook({ Title: 'Emma', Author: cell }).authors).toEqual(expected);
  });

  test('a plain list of titles is read, commas included', () => {
    const { books } = importFile('Title\nEmma, Annotated\nKim\n');
    expect(books.map((book) => book.title)).toEqual(['Emma, Annotated', 'Kim']);
  });

  test('Openreads readings and tags are read', () => {
    const readings = '2024-01-02T00:00:00.000|2024-02-03T00:00:00.000|';
    expect(
      importBook({ title: 'Emma', status: 'finished', tags: 'a|||||b', readings }),
    ).toMatchObject({
      startedAt: '2024-01-02',
      finishedAt: '2024-02-03',
      tags: ['a', 'b'],
    });
  });

  test('a row that Openreads marks as deleted is skipped', () => {
    expect(importFile(buildCsv({ title: 'Emma', deleted: 'true' })).skippedRows).toMatchObject([
      { reason: 'deleted' },
    ]);
  });
});
