import { randomUUID } from 'node:crypto';

import { putRecord } from '@/domain/changes';
import { logProgress } from '@/domain/progress/logProgress';
import { openLibrary } from '@/state/library/openLibrary';

import { createFakeClock } from '../../../dev/fakes/clock';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { buildBook, USER_ID } from '../../support/records';

async function measureLogBytes(bookCount: number) {
  const storage = createMemoryStorage();
  const services = { clock: createFakeClock(), createId: randomUUID };
  const library = await openLibrary(USER_ID, storage, services);
  const books = Array.from({ length: bookCount }, () => buildBook());
  await library.commit(() => books.map((book) => putRecord('book', book)));
  const setMany = jest.spyOn(storage, 'setMany');
  await library.commit(logProgress(books[0]!.id, { value: 40 }));
  return JSON.stringify(setMany.mock.calls).length;
}

test('the bytes written for one log do not grow with the library', async () => {
  expect(await measureLogBytes(1_000)).toBe(await measureLogBytes(1));
});
