import { act, fireEvent, screen } from '@testing-library/react-native';

import { putRecord, updateBook } from '@/domain/changes';
import { MAX_IMPORT_BYTES } from '@/domain/limits';

import { buildGoodreadsCsv } from '../../support/importFiles';
import { buildBook } from '../../support/records';
import { press, renderApp } from '../../support/renderApp';
import { chooseFile, listBooks, submitImport, undoImport } from './flows';

const BOOKWYRM_CSV = 'title,author_text,shelf\nEmma,Jane Austen,read\n';

function buildVolumes(count: number) {
  return Array.from({ length: count }, (_, index) => ({ Title: `Volume ${index + 1}` }));
}

async function previewRows(
  rows: Record<string, string>[],
  changes = [] as ReturnType<typeof putRecord>[],
) {
  const app = await renderApp({ path: 'import', changes });
  await chooseFile(app, buildGoodreadsCsv(rows));
  return app;
}

test('acceptance check 7: a CSV with 10 rows, 1 without a title, adds 9 books and skips 1 with a reason', async () => {
  const app = await previewRows([...buildVolumes(9), { Title: '' }]);
  await submitImport();

  expect(screen.getByText('9 books added')).toBeOnTheScreen();
  expect(screen.getByText('1 row was skipped.')).toBeOnTheScreen();
  expect(screen.getByText('Row 10 · No title')).toBeOnTheScreen();
  expect(listBooks(app)).toHaveLength(9);
});

test('choosing a source shows how to get its export', async () => {
  await renderApp({ path: 'import' });
  await press('LibraryThing', 'radio');
  expect(screen.getByText('Choose Export as Tab-Delimited Text.')).toBeOnTheScreen();
});

test('the preview stores nothing', async () => {
  const app = await previewRows(buildVolumes(2));
  expect(await screen.findByText('2 books are ready')).toBeOnTheScreen();
  expect(listBooks(app)).toEqual([]);
});

test('a file from another tracker is refused by name and can be read as that tracker', async () => {
  const app = await renderApp({ path: 'import' });
  await press('Goodreads', 'radio');
  await chooseFile(app, BOOKWYRM_CSV);
  await screen.findByText('This looks like an export from BookWyrm, not Goodreads.');
  await press('Import it from BookWyrm');
  expect(await screen.findByText('BookWyrm export')).toBeOnTheScreen();
});

test('a workbook is refused and nothing is saved', async () => {
  const app = await renderApp({ path: 'import' });
  await chooseFile(app, Uint8Array.of(0x50, 0x4b, 3, 4));
  expect(await screen.findByText(/Excel workbook/)).toBeOnTheScreen();
  expect(listBooks(app)).toEqual([]);
});

test('a file past the size limit is refused without being read', async () => {
  const readBytes = jest.fn();
  const app = await renderApp({ path: 'import' });
  app.services.filePicker.pickFile = async () => ({
    name: 'big.csv',
    byteCount: MAX_IMPORT_BYTES + 1,
    readBytes,
  });
  await press('Choose file');
  expect(await screen.findByText(/limit of 50 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

test('cancelling while a file is read returns to the sources and drops its result', async () => {
  const app = await renderApp({ path: 'import' });
  let finishReading: (bytes: Uint8Array) => void;
  const reading = new Promise<Uint8Array>((resolve) => (finishReading = resolve));
  app.services.filePicker.pickFile = async () => ({
    name: 'slow.csv',
    byteCount: 1,
    readBytes: () => reading,
  });
  await press('Choose file');
  await press('Cancel');
  await act(async () => finishReading(new TextEncoder().encode(BOOKWYRM_CSV)));
  expect(screen.getByText('Where are your books?')).toBeOnTheScreen();
});

test('the answer about the date order decides the dates', async () => {
  const app = await previewRows([{ 'Exclusive Shelf': 'read', 'Date Read': '03/04/2024' }]);
  await press(/The month comes first/, 'radio');
  await submitImport();
  expect(listBooks(app)).toMatchObject([{ finishedAt: '2024-03-04' }]);
});

test('a column of an unknown file can be assigned', async () => {
  const app = await renderApp({ path: 'import' });
  await chooseFile(app, 'Work,Author\nEmma,Jane Austen\n');
  await press(/^Title/);
  await press(/^Work/, 'radio');
  await press('Continue');
  await submitImport();
  expect(listBooks(app)).toMatchObject([{ title: 'Emma', authors: ['Jane Austen'] }]);
});

test('an unknown shelf gets the status that the reader picks', async () => {
  const app = await previewRows([{ 'Exclusive Shelf': 'someday' }]);
  await press(/^someday/);
  await press('Did not finish', 'radio');
  await submitImport();
  expect(listBooks(app)).toMatchObject([
    { status: 'finished', isAbandoned: true, tags: ['someday'] },
  ]);
});

test('a warning names its row and cell', async () => {
  await previewRows([{ 'Number of Pages': 'many' }]);
  await press('Warnings 1', 'tab');
  expect(await screen.findByText(/Row 1 · “many” isn’t a page count/)).toBeOnTheScreen();
});

test('a duplicate can be imported anyway, and the existing book is unchanged', async () => {
  const existing = buildBook({ title: 'Emma', authors: ['Jane Austen'], status: 'finished' });
  const app = await previewRows(
    [{ 'Exclusive Shelf': 'currently-reading' }],
    [putRecord('book', existing)],
  );
  fireEvent(await screen.findByRole('switch', { name: 'Emma' }), 'valueChange', true);
  await submitImport();
  expect(listBooks(app)).toEqual([existing, expect.objectContaining({ status: 'reading' })]);
});

test('a book that arrives between preview and import is not added twice', async () => {
  const app = await previewRows([{}, { Title: 'Kim' }]);
  await screen.findByText('2 books are ready');
  const arrived = buildBook({ title: 'Emma', authors: ['Jane Austen'] });
  await act(() => app.getAccount().library.commit(() => [putRecord('book', arrived)]));
  await submitImport();
  expect(listBooks(app).map((book) => book.title)).toEqual(['Emma', 'Kim']);
});

test('a failed write is reported with the books that were not reached', async () => {
  const app = await previewRows(buildVolumes(2));
  app.failWrites();
  await submitImport();
  expect(screen.getByText(/couldn’t save everything/)).toBeOnTheScreen();
  expect(screen.getByText('Not reached before the import stopped')).toBeOnTheScreen();
});

test('an import that was interrupted is completed by the same file', async () => {
  const rows = buildVolumes(510);
  const interrupted = await previewRows(rows);
  interrupted.getAccount().library.onCommit(interrupted.failWrites);
  await submitImport();
  expect(listBooks(interrupted)).toHaveLength(500);

  Object.assign(interrupted.getAccount().storage, { isFailing: false });
  const app = await interrupted.restart();
  await app.openLink('import');
  await chooseFile(app, buildGoodreadsCsv(rows));
  await submitImport();
  expect(listBooks(app)).toHaveLength(510);
});

test('undo removes the imported books that were not changed since', async () => {
  const app = await previewRows(buildVolumes(2));
  await submitImport();
  await act(() =>
    app.getAccount().library.commit(updateBook(listBooks(app)[0]!.id, { notes: 'Mine' })),
  );
  await undoImport();
  expect(listBooks(app)).toMatchObject([{ title: 'Volume 1' }]);
});

test('the report leads to a plan for a book that is being read', async () => {
  await previewRows([{ 'Exclusive Shelf': 'currently-reading', 'Number of Pages': '474' }]);
  await submitImport();
  await press('Plan Emma');
  expect(await screen.findByRole('button', { name: 'Save plan' })).toBeOnTheScreen();
});
