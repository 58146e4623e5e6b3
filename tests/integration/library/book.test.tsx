import { screen, waitFor } from '@testing-library/react-native';

import { putRecord } from '@/domain/changes';
import type { Book } from '@/domain/records';

import { buildChanges, buildHistory } from '../../support/readingHistory';
import { buildBook } from '../../support/records';
import { pick, press, renderApp, type } from '../../support/renderApp';

async function openDetails(fields: Partial<Book> = {}) {
  const book = buildBook(fields);
  const app = await renderApp({
    changes: [putRecord('book', book)],
    path: `books/${book.id}?tab=details`,
  });
  return { ...app, getBook: () => app.getData().books.get(book.id)! };
}

async function addField(name: string, value: string) {
  await press(/^Add a field/);
  await type('Name', name);
  await type('Value', value);
  await press('Save');
}

test('a link opens its tab while the book is already shown', async () => {
  const { getBook, openLink } = await openDetails();

  await openLink(`books/${getBook().id}?tab=plan`);

  expect(await screen.findByText('When would you like to finish?')).toBeOnTheScreen();
});

test('a custom field can be added', async () => {
  const { getBook } = await openDetails();

  await addField(' Lent to ', 'Sam');

  expect(getBook().customFields).toEqual({ 'Lent to': 'Sam' });
});

test('a custom field cannot take the name of another', async () => {
  await openDetails({ customFields: { Shelf: 'Hall' } });

  await addField('Shelf', 'Study');

  expect(
    await screen.findByText('This book already has a field with that name.'),
  ).toBeOnTheScreen();
});

test('renaming a custom field keeps its value', async () => {
  const { getBook } = await openDetails({ customFields: { Shelf: 'Hall' } });

  await press('Shelf, Hall');
  await type('Name', 'Room');
  await press('Save');

  expect(getBook().customFields).toEqual({ Room: 'Hall' });
});

test('a custom field can be removed', async () => {
  const { getBook } = await openDetails({ customFields: { Shelf: 'Hall' } });

  await press('Shelf, Hall');
  await press('Remove field');

  expect(getBook().customFields).toEqual({});
});

test('saved notes show on the book', async () => {
  await openDetails();

  await press(/^Notes/);
  await type('Notes', 'Borrowed from Sam');
  await press('Save');

  expect(await screen.findByRole('button', { name: 'Notes, Borrowed from Sam' })).toBeOnTheScreen();
});

test('leaving unsaved notes asks first', async () => {
  await openDetails();
  await press(/^Notes/);
  await type('Notes', 'Half a thought');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a failed write is shown and keeps the typed notes', async () => {
  const app = await openDetails();
  await press(/^Notes/);
  await type('Notes', 'Half a thought');
  app.failWrites();

  await press('Save');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('the private rating can be set', async () => {
  const { getBook } = await openDetails();

  await press('4 stars', 'radio');

  expect(getBook().rating).toBe(4);
});

test('an unknown finish date can be filled in', async () => {
  const { getBook } = await openDetails({ status: 'finished' });

  await press('Finished, Unknown');
  await pick('2026-11-02');

  expect(getBook().finishedAt).toBe('2026-11-02');
});

test('undoing a removal restores the book with its logs', async () => {
  const history = buildHistory([[-1, 40]]);
  const app = await renderApp({ changes: buildChanges(history), path: `books/${history.book.id}` });
  await press('More options');
  await press('Remove from library');
  await waitFor(() => expect(app.getData().books.size).toBe(0));

  await press('Undo');

  expect(app.getData().logsByBookId.get(history.book.id)).toEqual(history.logs);
});
