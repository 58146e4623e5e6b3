import { putRecord } from '@/domain/changes';

import { openPhone } from '../support/phones';
import { buildBook } from '../support/records';

async function openLargeLibrary() {
  const phone = await openPhone();
  await phone.signIn();
  await phone.setOnline(false);
  const books = Array.from({ length: 1_000 }, (_, index) =>
    buildBook({ title: `Volume ${1_000 + index}` }),
  );
  await phone.commit(books.map((book) => putRecord('book', book)));
  await phone.press('Library', 'tab');
  await phone.waitForText('Volume 1000');
  return phone;
}

test('a covered library does not mount all of its books', async () => {
  const phone = await openLargeLibrary();

  for (const screen of ['stats', 'settings', 'licences', 'roulette', 'export']) {
    await phone.openLink(screen);
    await phone.page.getByRole('button', { name: 'Back' }).last().hover();
  }

  expect(await phone.page.locator('[aria-label^="Volume "]').count()).toBeLessThan(100);
});

test('the library keeps its scroll position while a book is open', async () => {
  const phone = await openLargeLibrary();
  await phone.page.mouse.move(100, 400);
  await phone.page.mouse.wheel(0, 4_500);
  const tile = phone.page.getByRole('button', { name: /^Volume 1060,/ });
  await tile.click({ trial: true });
  const expected = await tile.boundingBox();

  await tile.click();
  await phone.press('Back');

  await tile.waitFor();
  expect(await tile.boundingBox()).toEqual(expected);
});
