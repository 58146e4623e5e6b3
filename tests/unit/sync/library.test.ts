import { randomUUID } from 'node:crypto';

import { type Change, putRecord, removeRecord, restoreRecord, updateBook } from '@/domain/changes';
import { METADATA_KEY, NewerSchemaError, SCHEMA_VERSION } from '@/state/library/database';
import { openLibrary } from '@/state/library/openLibrary';
import { getRecordKey } from '@/state/library/storedRecord';
import { listPendingRecords } from '@/sync/pendingRecords';

import { createFakeClock } from '../../../dev/fakes/clock';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import databaseV1 from '../../fixtures/sync/database-v1.json';
import { buildAnnotation, buildBook, buildLog, USER_ID } from '../../support/records';

const book = buildBook({ customFields: { Shelf: 'A' } });
const bookKey = getRecordKey('book', book.id);

async function openWith(changes: Change[] = [putRecord('book', book)]) {
  const storage = createMemoryStorage();
  const clock = createFakeClock();
  const reopen = () => openLibrary(USER_ID, storage, { clock, createId: randomUUID });
  const library = await reopen();
  await library.commit(() => changes);
  return { library, storage, clock, reopen, getData: library.store.getState };
}

test('committed records and their dirty fields survive a restart', async () => {
  const { library, reopen } = await openWith([
    putRecord('book', book),
    putRecord('log', buildLog(book)),
  ]);

  const reopened = await reopen();

  expect(reopened.records).toEqual(library.records);
  expect(reopened.store.getState()).toEqual(library.store.getState());
});

test('an edit writes only its record and the metadata, in one call', async () => {
  const { library, storage } = await openWith(
    [book, buildBook()].map((item) => putRecord('book', item)),
  );
  const setMany = jest.spyOn(storage, 'setMany');

  await library.commit(updateBook(book.id, { notes: 'Lent to Sam' }));

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([
    [bookKey, METADATA_KEY],
  ]);
});

test('an edit dates only the fields and custom keys that changed', async () => {
  const { library } = await openWith();

  await library.commit(updateBook(book.id, { rating: 4, customFields: { Shelf: 'A', Room: 'B' } }));

  const { dirtyFields } = library.records.get(bookKey)!;
  const editedFields = Object.keys(dirtyFields).filter(
    (name) => dirtyFields[name]! > dirtyFields.title!,
  );
  expect(editedFields).toEqual(['rating', 'customFields.Room']);
});

test('an edit that changes nothing writes nothing', async () => {
  const { library, storage } = await openWith();
  const setMany = jest.spyOn(storage, 'setMany');

  await library.commit(updateBook(book.id, { title: book.title }));

  expect(setMany).not.toHaveBeenCalled();
});

test('edit times keep rising after a restart with the clock set back', async () => {
  const { clock, reopen } = await openWith();
  clock.setNow(new Date('2001-01-01'));
  const library = await reopen();

  await library.commit(updateBook(book.id, { rating: 4 }));

  const { dirtyFields } = library.records.get(bookKey)!;
  expect(dirtyFields.rating).toBeGreaterThan(dirtyFields.title!);
});

test('concurrent commits each see the result of the one before', async () => {
  const { library, getData } = await openWith();
  const addTag = (tag: string) =>
    library.commit((data, context) =>
      updateBook(book.id, { tags: [...data.books.get(book.id)!.tags, tag] })(data, context),
    );

  await Promise.all([addTag('a'), addTag('b')]);

  expect(getData().books.get(book.id)?.tags).toEqual(['a', 'b']);
});

test('a failed write rejects and publishes nothing', async () => {
  const { library, storage, getData } = await openWith();
  storage.isFailing = true;

  await expect(library.commit(updateBook(book.id, { rating: 4 }))).rejects.toThrow();

  expect(getData().books.get(book.id)).toEqual(book);
});

test('a bulk write goes in batches of 500', async () => {
  const { library, storage } = await openWith([]);
  const setMany = jest.spyOn(storage, 'setMany');

  await library.commit(() => Array.from({ length: 1_001 }, () => putRecord('book', buildBook())));

  expect(setMany).toHaveBeenCalledTimes(3);
});

test('removing a book hides its descendants', async () => {
  const { library, getData } = await openWith([
    putRecord('book', book),
    putRecord('log', buildLog(book)),
    putRecord('annotation', buildAnnotation(book)),
  ]);

  await library.commit(() => [removeRecord('book', book.id)]);

  const { books, logsByBookId, annotations } = getData();
  expect([books.size, logsByBookId.size, annotations.size]).toEqual([0, 0, 0]);
});

test('restoring a book leaves out an annotation that was removed before it', async () => {
  const [kept, removed] = [buildAnnotation(book), buildAnnotation(book)];
  const { library, getData } = await openWith([
    putRecord('book', book),
    putRecord('annotation', kept),
    putRecord('annotation', removed),
  ]);
  await library.commit(() => [removeRecord('annotation', removed.id)]);
  await library.commit(() => [removeRecord('book', book.id)]);

  await library.commit(() => [restoreRecord('book', book.id)]);

  expect([...getData().annotations.values()]).toEqual([kept]);
});

test.each(['{', 'null', '[]', '{"type":"shelf","record":{},"dirtyFields":{}}'])(
  'the unreadable value %s is reported and kept, and the other records load',
  async (value) => {
    const { storage, reopen } = await openWith();
    storage.entries.set('record:book:damaged', value);

    const library = await reopen();

    expect(library.unreadableKeys).toEqual(['record:book:damaged']);
    expect(storage.entries.get('record:book:damaged')).toBe(value);
    expect([...library.store.getState().books.values()]).toEqual([book]);
  },
);

// The fixture is what the first release stores. Never regenerate it.
test('a version 1 database opens with its records and its queue', async () => {
  const storage = createMemoryStorage();
  for (const [key, value] of Object.entries(databaseV1.entries)) {
    storage.entries.set(key, JSON.stringify(value));
  }
  const services = { clock: createFakeClock(), createId: randomUUID };

  const library = await openLibrary(databaseV1.userId, storage, services);

  const { profile, books, plans, logsByBookId, annotations, alertOverrides } =
    library.store.getState();
  const sizes = [books, plans, logsByBookId, annotations, alertOverrides].map(({ size }) => size);
  expect(profile.displayName).toBe('Ada');
  expect(sizes).toEqual([1, 1, 1, 1, 1]);
  expect(listPendingRecords(library.records)).toMatchObject([
    { record: { title: 'Middlemarch' }, dirtyFields: { notes: expect.any(Number) } },
    { record: { title: 'Emma' }, deletedAt: expect.any(Number) },
  ]);
});

test('a database of a newer schema is not opened', async () => {
  const { storage, reopen } = await openWith();
  storage.entries.set(METADATA_KEY, JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1 }));

  await expect(reopen()).rejects.toThrow(NewerSchemaError);
});

test('a closed library refuses writes', async () => {
  const { library } = await openWith();

  await library.close();

  await expect(library.commit(updateBook(book.id, { rating: 4 }))).rejects.toThrow('closed');
});
