import { act, screen } from '@testing-library/react-native';

import { pickEdition } from '@/domain/catalog/addBook';
import { putRecord, updateBook } from '@/domain/changes';
import type { Book } from '@/domain/records';

import { buildBook } from '../../support/records';
import { press, renderApp, type } from '../../support/renderApp';

const IN_PROGRESS = {
  status: 'reading',
  progress: { unit: 'pages', total: 300, current: 120 },
} as const;

async function openEditor(fields: Partial<Book> = {}) {
  const book = buildBook(fields);
  const app = await renderApp({
    changes: [putRecord('book', book)],
    path: `books/${book.id}/edit`,
  });
  return { app, book, getBook: () => app.getData().books.get(book.id)! };
}

test('series, ISBN and tags are saved', async () => {
  const { getBook } = await openEditor();
  await type('Series', 'Barsetshire, #2');
  await type('ISBN', '978-0-14-143958-7');
  await type('Tags', 'gift, signed');
  await press('Save');
  expect(getBook()).toMatchObject({
    series: 'Barsetshire, #2',
    isbn: '9780141439587',
    tags: ['gift', 'signed'],
  });
});

test('an edit leaves the catalog submission unchanged', async () => {
  const catalogSubmission = pickEdition(buildBook());
  const { getBook } = await openEditor({ catalogSubmission });
  await type('Title', 'My signed copy');
  await press('Save');
  expect(getBook()).toMatchObject({ title: 'My signed copy', catalogSubmission });
});

test('an untouched field keeps a change that arrived meanwhile', async () => {
  const { app, book, getBook } = await openEditor();
  await type('Genre', 'Classics');
  await act(() => app.getAccount().library.commit(updateBook(book.id, { title: 'Synced title' })));
  await press('Save');
  expect(getBook()).toMatchObject({ title: 'Synced title', genre: 'Classics' });
});

test.each([
  ['100', 'You’re already at page 120.'],
  ['', 'Your progress and plan need this number.'],
])('the page count "%s" is refused for a book at page 120', async (pageCount, message) => {
  const { getBook } = await openEditor(IN_PROGRESS);
  await type('Pages', pageCount);
  await press('Save');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getBook().pageCount).toBe(300);
});

test('undo restores the page count and the total', async () => {
  const { book, getBook } = await openEditor(IN_PROGRESS);
  await type('Pages', '400');
  await press('Save');
  await press('Undo');
  expect(getBook()).toEqual(book);
});
