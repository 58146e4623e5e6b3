import { putRecord } from '@/domain/changes';
import { createProfile } from '@/domain/defaults';
import type { Book } from '@/domain/records';

import type { Phone } from '../../dev/browser/Phone';
import { openPhone } from '../support/phones';
import { buildAnnotation, buildBook } from '../support/records';

async function openReaderPhone(displayName: string, book?: Book) {
  const phone = await openPhone();
  await phone.signIn();
  const userId = await phone.page.evaluate(
    async () => (await window.pacemark.runtime.session.restore())!.userId,
  );
  await phone.commit([putRecord('profile', { ...createProfile(userId), displayName })]);
  await phone.commit(book ? [putRecord('book', book)] : []);
  return phone;
}

async function createLink(phone: Phone) {
  await phone.press('Create link');
  return phone.getText(/^http.*\/[bcr]\/[\w-]{22}$/).innerText();
}

async function shareBook(book: Book) {
  const phone = await openReaderPhone('Robin', book);
  await phone.openLink(`books/${book.id}`);
  await phone.press('Share link');
  return { phone, url: await createLink(phone) };
}

test('acceptance check 6: a revoked link shows "No longer shared"', async () => {
  const { phone, url } = await shareBook(buildBook());
  const { page } = await openPhone();
  await page.goto(url);
  expect(await page.getByRole('heading').innerText()).toBe('Middlemarch');

  await phone.press('Revoke link');
  await phone.press('Revoke');
  await phone.waitForText('Link revoked');
  await page.reload();

  expect(await page.getByRole('heading').innerText()).toBe('No longer shared');
});

test('a share page shows markup as text and loads its styles within its policy', async () => {
  const title = '<b>Bold</b> & "quoted"';
  const { url } = await shareBook(buildBook({ title }));
  const { page } = await openPhone();
  const consoleErrors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));

  await page.goto(url, { waitUntil: 'networkidle' });

  expect(await page.getByRole('heading').innerText()).toBe(title);
  expect(consoleErrors).toEqual([]);
});

test('a card link shows the exported image', async () => {
  const book = buildBook();
  const annotation = buildAnnotation(book);
  const phone = await openReaderPhone('Robin', book);
  await phone.commit([putRecord('annotation', annotation)]);
  await phone.openLink(`annotations/${annotation.id}/card`);
  await phone.press('Share as a link');
  const { page } = await openPhone();

  await page.goto(await createLink(phone));

  const image = page.getByAltText('A card from Middlemarch');
  expect(await image.evaluate((element: HTMLImageElement) => element.naturalWidth)).toBeGreaterThan(
    0,
  );
});

test('an approved follower sees a book until it is made private', async () => {
  const book = buildBook({ visibility: 'followers' });
  const owner = await openReaderPhone('Priya', book);
  const follower = await openReaderPhone('Tom');
  await owner.openLink('privacy');
  const url = await createLink(owner);
  await follower.openLink(url);
  await follower.press('Ask to follow');
  await follower.waitForText('Requested');
  await owner.openLink('follows/requests');
  await owner.press('Approve Tom');
  await owner.waitForText('Tom now follows you');
  await owner.openLink(`books/${book.id}/review`);
  await owner.press('5 stars', 'radio');
  await owner.press('Publish review');
  await owner.waitForText('Review published');
  await follower.openLink('community');
  await follower.waitForText('Reviewed');

  await owner.openLink(`books/${book.id}?tab=details`);
  await owner.press(/^Who can see it/);
  await owner.press(/^Only me/, 'radio');
  await owner.waitForText('Only me');
  await owner.sync();
  await follower.setOnline(true);

  expect(await follower.getText('Your feed is quiet').innerText()).toBe('Your feed is quiet');
});
