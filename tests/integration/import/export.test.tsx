import { act, screen, waitFor } from '@testing-library/react-native';

import { putRecord, removeRecord } from '@/domain/changes';

import { buildAnnotation, buildBook } from '../../support/records';
import { press, renderApp } from '../../support/renderApp';
import { chooseFile, listBooks } from './flows';

const book = buildBook();

async function exportFile(buttonName: string) {
  const changes = [putRecord('book', book), putRecord('annotation', buildAnnotation(book))];
  const app = await renderApp({ path: 'export', changes });
  const { sharedItems } = app.services.shareSheet;
  await press(buttonName);
  await waitFor(() => expect(sharedItems).toHaveLength(1));
  return { app, file: sharedItems[0] as { name: string; text: string } };
}

test('the library is shared as a CSV file', async () => {
  const { file } = await exportFile('Export CSV');
  expect(file).toMatchObject({
    name: 'pacemark-library-2027-01-11.csv',
    text: expect.stringContaining('Middlemarch'),
  });
});

test('an empty library cannot be exported as CSV', async () => {
  await renderApp({ path: 'export' });
  expect(await screen.findByRole('button', { name: 'Export CSV' })).toBeDisabled();
});

test('a failed share is shown', async () => {
  const app = await renderApp({ path: 'export' });
  app.services.shareSheet.shareTextFile = () => Promise.reject(new Error('The disk is full.'));
  await press('Save a backup');
  expect(await screen.findByText(/couldn’t be shared/)).toBeOnTheScreen();
});

test('a backup restores a deleted book with its annotation', async () => {
  const { app, file } = await exportFile('Save a backup');
  await act(() => app.getAccount().library.commit(() => [removeRecord('book', book.id)]));
  await chooseFile(app, file.text, 'Restore a backup');
  await press('Restore');
  await screen.findByText('Backup restored');
  expect([...app.getData().annotations.values()]).toMatchObject([
    { bookId: listBooks(app)[0]!.id },
  ]);
});

test('a backup of the current library has nothing to restore', async () => {
  const { app, file } = await exportFile('Save a backup');
  await chooseFile(app, file.text, 'Restore a backup');
  expect(await screen.findByText('You already have it all')).toBeOnTheScreen();
});

test('a file that is no backup is refused', async () => {
  const app = await renderApp({ path: 'export' });
  await chooseFile(app, 'Title\nEmma', 'Restore a backup');
  expect(await screen.findByText(/isn’t a Pacemark backup/)).toBeOnTheScreen();
});
