import fc from 'fast-check';

import { parseMetadata } from '@/domain/highlights/metadata';
import { parseClippings } from '@/domain/highlights/parseClippings';
import { completeTask } from '@/domain/import/task';
import { MAX_HIGHLIGHT_COUNT } from '@/domain/limits';

import { buildClipping, catchRefusal, encodeText } from '../../support/importFiles';

function parseEntries(...entries: string[]) {
  const parsed = completeTask(parseClippings(encodeText(entries.join(''))));
  return { ...parsed, clippings: parsed.books.flatMap((book) => book.clippings) };
}

function buildAt(position: string, text: string) {
  return buildClipping({
    metadata: `- Your ${position} | Added on Friday, 1 July 2022 11:28:00`,
    text,
  });
}

describe.each([
  [
    'US English',
    '- Your Highlight on page 57 | Location 810-812 | Added on Tuesday, March 5, 2024 9:04:07 PM',
    'Highlight',
    'Note',
    'Bookmark',
  ],
  [
    'UK English',
    '- Your Highlight on page 57 | location 810-812 | Added on Tuesday, 5 March 2024 21:04:07',
    'Highlight',
    'Note',
    'Bookmark',
  ],
  [
    'German',
    '- Ihre Markierung auf Seite 57 | bei Position 810-812 | Hinzugefügt am Dienstag, 5. März 2024 21:04:07',
    'Markierung',
    'Notiz',
    'Lesezeichen',
  ],
  [
    'French',
    '- Votre surlignement sur la page 57 | à lʼemplacement 810-812 | Ajouté le mardi 5 mars 2024 21 h 04 min 07 s',
    'surlignement',
    'note',
    'signet',
  ],
  [
    'Spanish',
    '- Tu subrayado en la página 57 | posición 810-812 | Añadido el martes, 5 de marzo de 2024 21:04:07',
    'subrayado',
    'nota',
    'marcador',
  ],
  [
    'Portuguese',
    '- Seu destaque na página 57 | posição 810-812 | Adicionado: terça-feira, 5 de março de 2024 21:04:07',
    'destaque',
    'nota',
    'marcador',
  ],
  [
    'Italian',
    '- La tua evidenziazione a pagina 57 | posizione 810-812 | Aggiunto in data martedì 5 marzo 2024 21:04:07',
    'evidenziazione',
    'nota',
    'segnalibro',
  ],
  [
    'Dutch',
    '- Je highlight op pagina 57 | locatie 810 t/m 812 | Toegevoegd op dinsdag 5 maart 2024 21:04:07',
    'highlight',
    'notitie',
    'bladwijzer',
  ],
  [
    'Japanese',
    '- 57ページ|位置No. 810-812のハイライト |作成日: 2024年3月5日火曜日 21:04:07',
    'ハイライト',
    'メモ',
    'ブックマーク',
  ],
  [
    'Chinese',
    '- 您在第 57 页（位置 #810-812）的标注 | 添加于 2024年3月5日星期二 下午9:04:07',
    '标注',
    '笔记',
    '书签',
  ],
  [
    'Russian',
    '– Ваш выделенный отрывок на странице 57 | Место 810–812 | Добавлено: вторник, 5 марта 2024 г. в 21:04:07',
    'выделенный отрывок',
    'заметка',
    'закладка',
  ],
])('%s metadata', (_, metadata, highlightWord, noteWord, bookmarkWord) => {
  test('gives the page, location and time of a highlight', () => {
    expect(parseEntries(buildClipping({ metadata })).clippings).toMatchObject([
      {
        type: 'quote',
        page: 57,
        location: '810-812',
        addedAt: new Date(2024, 2, 5, 21, 4, 7).toISOString(),
      },
    ]);
  });

  test('tells notes from bookmarks', () => {
    expect(parseMetadata(metadata.replace(highlightWord, noteWord)).kind).toBe('note');
    expect(parseMetadata(metadata.replace(highlightWord, bookmarkWord)).kind).toBe('bookmark');
  });
});

test('an abbreviated location range is expanded', () => {
  const metadata = '- Highlight Loc. 3098-102 | Added on Monday, May 04, 2009, 12:25 AM';
  expect(parseEntries(buildClipping({ metadata })).clippings[0]!.location).toBe('3098-3102');
});

test('no-break spaces in the metadata are read as spaces', () => {
  const entry = buildAt('Note on page 3 | Location 40', 'Why?');
  expect(parseEntries(entry.replaceAll(' ', '\u00a0')).clippings).toEqual(
    parseEntries(entry).clippings,
  );
});

test.each([
  ['Highlight at location 98-102', null],
  ['Highlight on page V-V', null],
  ['Highlight on page 26-26', 26],
])('"%s" is on page %s', (position, expected) => {
  expect(parseEntries(buildAt(position, 'Text')).clippings[0]!.page).toBe(expected);
});

test('U+FEFF before a title in the middle of the file leaves one book', () => {
  expect(
    parseEntries(buildClipping(), `\uFEFF${buildClipping({ text: 'Another' })}`).books,
  ).toHaveLength(1);
});

test.each([
  ['Field Notes (2015) (Doe, Jane)', 'Field Notes (2015)', ['Jane Doe']],
  ['Field Notes', 'Field Notes', []],
  ['Field Notes (German Edition)', 'Field Notes (German Edition)', []],
  ['Field Notes (Doe, Jane;Sam Hill)', 'Field Notes', ['Jane Doe', 'Sam Hill']],
  ['Field Notes (Jane Doe (Editor))', 'Field Notes', ['Jane Doe']],
  ['Field Notes (Jane A., Doe)', 'Field Notes', ['Jane A. Doe']],
])('the title line "%s" is split', (titleLine, title, authors) => {
  expect(parseEntries(buildClipping({ titleLine })).books).toMatchObject([{ title, authors }]);
});

test.each([
  ['longer', 'Silly things', 'Silly things do cease'],
  ['shorter', 'Silly things do cease', 'things do'],
])('a later, %s highlight at an overlapping location replaces the first', (_, first, second) => {
  const { clippings, skippedEntries } = parseEntries(
    buildAt('Highlight at location 100-101', first),
    buildAt('Highlight at location 101-104', second),
  );
  expect(clippings).toMatchObject([{ text: second }]);
  expect(skippedEntries).toEqual([{ entryNumber: 1, reason: 'duplicate' }]);
});

test('without locations, overlapping pages decide a replacement', () => {
  expect(
    parseEntries(
      buildAt('Highlight on page 3-3', 'Silly'),
      buildAt('Highlight on page 3-4', 'Silly things'),
    ).clippings,
  ).toHaveLength(1);
});

test('a contained text at another location is a separate quote', () => {
  expect(
    parseEntries(
      buildAt('Highlight at location 1-2', 'Silly'),
      buildAt('Highlight at location 50-51', 'Silly things'),
    ).clippings,
  ).toHaveLength(2);
});

test.each([
  ['Bookmark at location 5', '', 'bookmark'],
  ['Highlight at location 5', '', 'empty'],
  [
    'Highlight at location 5',
    '<You have reached the clipping limit for this item>',
    'clippingLimit',
  ],
  ['Highlight at location 5', '您已达到本内容的剪贴上限', 'clippingLimit'],
])('"%s" with the text "%s" is skipped as %s', (position, text, reason) => {
  expect(parseEntries(buildAt(position, text)).skippedEntries).toEqual([
    { entryNumber: 1, reason },
  ]);
});

test('a note at the end location of a highlight is a note beside the quote', () => {
  const { clippings } = parseEntries(
    buildAt('Highlight at location 100-102', 'Silly things'),
    buildAt('Note at location 102', 'Silly'),
  );
  expect(clippings.map((clipping) => clipping.type)).toEqual(['quote', 'note']);
});

test('the text of an entry in an unknown language is imported', () => {
  const metadata = '- Din markering på sida 4 | Tillagd 2024';
  expect(parseEntries(buildClipping({ metadata, text: 'Hej' })).clippings).toMatchObject([
    { type: 'quote', text: 'Hej', page: null },
  ]);
});

test('a file without clippings is refused', () => {
  expect(catchRefusal(() => parseEntries('Title,Author\nEmma,Jane Austen\n'))).toEqual({
    code: 'notClippings',
  });
});

test('a file past the entry limit is refused', () => {
  expect(
    catchRefusal(() => parseEntries('A\n- B\n\nC\n==========\n'.repeat(MAX_HIGHLIGHT_COUNT + 1)))
      ?.code,
  ).toBe('tooManyHighlights');
});

test('every entry of a damaged file is imported or skipped', () => {
  const lines = [
    buildClipping(),
    buildAt('Note at location 102', 'Why?'),
    buildAt('Bookmark at location 5', ''),
  ]
    .join('')
    .split('\n');
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fc.constantFrom(...lines), fc.string()), { maxLength: 40 }),
      (damaged) => {
        const { entryCount, clippings, skippedEntries } = parseEntries(
          buildClipping(),
          damaged.join('\n'),
        );
        expect(clippings.length + skippedEntries.length).toBe(entryCount);
      },
    ),
    { seed: 6, numRuns: 300 },
  );
});
