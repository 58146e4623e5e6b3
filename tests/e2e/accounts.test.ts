import { putRecord } from '@/domain/changes';

import { createEmail, type Phone } from '../../dev/browser/Phone';
import { readLatestLink, signIn } from '../../dev/signIn';
import { waitUntil } from '../../dev/stack/network';
import { openPhone, origin } from '../support/phones';
import { buildBook } from '../support/records';

async function readSignedInEmail({ page }: Phone) {
  await page.getByRole('tab', { name: 'Library' }).waitFor();
  return page.evaluate(async () => (await window.pacemark.runtime.session.restore())?.email);
}

async function signInByEmail(phone: Phone, email: string) {
  await phone.type('Your e-mail address', email);
  await phone.press('Send me a sign-in link');
  await phone.waitForText('Check your inbox');
  await phone.openLink(await readLatestLink(origin, email));
  return readSignedInEmail(phone);
}

async function openPhoneWithBook(email: string) {
  const phone = await openPhone();
  await phone.signIn(email);
  await phone.commit([putRecord('book', buildBook())]);
  expect(await phone.sync()).toBe(true);
  return phone;
}

test('a new user signs in from the e-mailed link', async () => {
  const email = createEmail();
  expect(await signInByEmail(await openPhone(), email)).toBe(email);
});

test('a used link shows an error, and the resent link signs in', async () => {
  const email = createEmail();
  await signIn({ serverUrl: origin, standInsUrl: origin }, email);
  const phone = await openPhone();
  await phone.openLink(await readLatestLink(origin, email));
  await phone.waitForText('This link has expired');
  await phone.press('Send a new link');
  await phone.waitForText('Check your inbox');
  await phone.openLink(await readLatestLink(origin, email));
  expect(await readSignedInEmail(phone)).toBe(email);
});

test('the session survives a reload', async () => {
  const email = createEmail();
  const phone = await openPhone();
  await phone.signIn(email);
  await phone.page.reload();
  expect(await readSignedInEmail(phone)).toBe(email);
});

test.each(['Apple', 'Google'])('a new user signs in with %s and gets a name', async (provider) => {
  const phone = await openPhone();
  const account = { email: createEmail(), name: 'Ada Byron' };
  await phone.page.evaluate((value) => {
    window.pacemark.services.socialSignIn.account = value;
  }, account);
  await phone.press(`Continue with ${provider}`);
  expect(await readSignedInEmail(phone)).toBe(account.email);
  await phone.press('You', 'tab');
  await phone.waitForText(account.name);
});

test('acceptance check 12: deletion signs out, and the same account then has an empty library', async () => {
  const email = createEmail();
  const phone = await openPhoneWithBook(email);
  await phone.openLink('settings');
  await phone.press('Delete account');
  await phone.press('Delete my account');
  await phone.press('Delete for good');
  await phone.waitForText('Your account was deleted');

  await signInByEmail(phone, email);
  expect(await phone.sync()).toBe(true);
  expect(await phone.listBooks()).toEqual([]);
});

test('deleting the account on the web page signs the phone out', async () => {
  const email = createEmail();
  const phone = await openPhoneWithBook(email);
  const browser = await openPhone();
  await browser.page.goto(`${origin}/delete-account`);
  await browser.type('Your e-mail address', email);
  await browser.press('Send me the link');
  await browser.waitForText('Check your inbox');
  await browser.page.goto(await readLatestLink(origin, email));
  await browser.press('Delete my account');
  await browser.waitForText('Your account is deleted');

  await phone.page.reload();
  await phone.getText(/Finish the books you start/).waitFor();
  await waitUntil('an empty secure storage', () =>
    phone.page.evaluate(async () => (await window.pacemark.services.secureStorage.read()) === null),
  );
});
