import { screen } from '@testing-library/react-native';

import { putRecord } from '@/domain/changes';

import { buildClipping } from '../../support/importFiles';
import { buildBook } from '../../support/records';
import { press, renderApp } from '../../support/renderApp';
import { chooseFile, listBooks, submitImport, undoImport } from './flows';

const emma = buildBook({ title: 'Emma', authors: ['Jane Austen'] });
const CLIPPINGS = [
  buildClipping(),
  buildClipping({
    titleLine: 'Kim (Kipling, Rudyard)',
    text: 'Who is Kim, Kim, Kim? He asked again.',
  }),
  buildClipping({ metadata: '- Your Bookmark at location 9', text: '' }),
].join('');

async function previewClippings() {
  const app = await renderApp({ path: 'import/highlights', changes: [putRecord('book', emma)] });
  await chooseFile(app, CLIPPINGS);
  return {
    ...app,
    listBookIds: () => [...app.getData().annotations.values()].map(({ bookId }) => bookId),
  };
}

test('clippings go to the matching book, or to a new one', async () => {
  const app = await previewClippings();
  await submitImport();
  const [, kim] = listBooks(app);
  expect(kim).toMatchObject({ title: 'Kim', authors: ['Rudyard Kipling'] });
  expect(app.listBookIds()).toEqual([emma.id, kim!.id]);
});

test('the report accounts for every entry', async () => {
  await previewClippings();
  await submitImport();
  expect(screen.getByText('2 clippings added')).toBeOnTheScreen();
  expect(screen.getByText(/1 entry was skipped/)).toBeOnTheScreen();
  expect(screen.getByText('Bookmarks')).toBeOnTheScreen();
});

test('a book can be rematched to one of the library', async () => {
  const app = await previewClippings();
  await press(/^Kim/);
  await press('Emma, Jane Austen');
  await submitImport();
  expect(app.listBookIds()).toEqual([emma.id, emma.id]);
});

test('a matched book can be created anew', async () => {
  const app = await previewClippings();
  await press(/^Emma/);
  await press('Add it as a new book', 'radio');
  await submitImport();
  expect(app.listBookIds()).not.toContain(emma.id);
});

test('a skipped book adds nothing', async () => {
  const app = await previewClippings();
  await press(/^Kim/);
  await press('Skip this book', 'radio');
  await submitImport();
  expect(listBooks(app)).toEqual([emma]);
});

test('the same file adds nothing the second time', async () => {
  const first = await previewClippings();
  await submitImport();
  const app = await first.restart();
  await app.openLink('import/highlights');
  await chooseFile(app, CLIPPINGS);
  expect(await screen.findByText('Nothing new to add')).toBeOnTheScreen();
});

test('undo removes the annotations and the new books', async () => {
  const app = await previewClippings();
  await submitImport();
  await undoImport();
  expect(listBooks(app)).toEqual([emma]);
  expect(app.listBookIds()).toEqual([]);
});
