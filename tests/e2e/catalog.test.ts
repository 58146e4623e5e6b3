import { openPhone } from '../support/phones';

test('a book entered offline reaches the catalog, where another reader finds it despite a typo', async () => {
  const author = await openPhone();
  await author.signIn();
  await author.setOnline(false);
  await author.openLink('add-book/manual');
  await author.type('Title', 'The Quartermaster’s Almanac');
  await author.type('Pages', '212');
  await author.press('Add to library');
  await author.waitForText('Added to Want to read');
  await author.setOnline(true);
  await author.sync();

  const reader = await openPhone();
  await reader.signIn();
  await reader.openLink('add-book');
  await reader.type('Title, author or ISBN', 'quatermasters almanac');
  await reader.press('Add The Quartermaster’s Almanac');
  await reader.waitForText('Already in your library');

  const [original] = await author.listBooks();
  expect(await reader.listBooks()).toMatchObject([
    { pageCount: 212, catalogBookId: original!.catalogBookId },
  ]);
});
