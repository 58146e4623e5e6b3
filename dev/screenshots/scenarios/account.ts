import { createEmail, type Phone } from '../../browser/Phone';
import { DEMO_EMAIL, listMessages, readLatestLink, signIn } from '../../signIn';
import type { Scenarios } from '../scenario';

async function requestLink(phone: Phone, email: string): Promise<string> {
  await phone.type('Your e-mail address', email);
  await phone.press('Send me a sign-in link');
  await phone.waitForText('Check your inbox');
  return readLatestLink(phone.origin, email);
}

export default {
  async signIn(phone, capture) {
    await phone.waitForText('Finish the books you start');
    await capture('sign-in-default');
    await phone.type('Your e-mail address', 'robin');
    await phone.press('Send me a sign-in link');
    await capture('sign-in-invalid');
    const link = await requestLink(phone, 'robin@pacemark.test');
    await capture('sign-in-inbox');
    await phone.setOnline(false);
    await phone.openLink(link);
    await phone.waitForText('We couldn’t sign you in');
    await capture('sign-in-offline');
  },

  async expiredLink(phone, capture) {
    const email = createEmail();
    await signIn({ serverUrl: phone.origin, standInsUrl: phone.origin }, email);
    await phone.openLink(await readLatestLink(phone.origin, email));
    await phone.waitForText('This link has expired');
    await capture('sign-in-expired-link');
  },

  async expiredSession(phone, capture) {
    await phone.signIn();
    await phone.page.evaluate(() => window.pacemark.runtime.session.end('expired'));
    await capture('sign-in-expired-session');
  },

  async profile(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await phone.setOnline(false);
    await phone.openLink('profile/edit');
    await phone.waitForText('Add a photo');
    await capture('edit-profile-default');
    await phone.type('Name', 'Robin H.');
    await phone.press('Save');
    await phone.openLink('settings');
    await phone.press('Sign out');
    await phone.waitForText('Sign out anyway');
    await capture('sign-out-unsynced');
  },

  async deletion(phone, capture) {
    await phone.signIn();
    await phone.page.evaluate(async () => {
      const account = await window.pacemark.runtime.session.restore();
      const body = { name: 'Sunday Readers', description: '', isPublic: false };
      await account!.api.post('/api/v1/clubs', { body });
    });
    await phone.setOnline(false);
    await phone.openLink('settings/delete-account');
    await phone.waitForText('Offline — try again when connected');
    await capture('delete-account-offline');
    await phone.setOnline(true);
    await phone.waitForText('Sunday Readers');
    await capture('delete-account-default');
    await phone.press('Delete my account');
    await phone.waitForText('Delete for good');
    await capture('delete-account-confirm');
    await phone.press('Delete for good');
    await phone.waitForText('Your account was deleted');
    await capture('sign-in-deleted');
  },

  async switchAccount(phone, capture) {
    const link = await requestLink(phone, 'sam@pacemark.test');
    await phone.signIn();
    await phone.openLink(link);
    await phone.waitForText('Switch accounts?');
    await capture('sign-in-switch-account');
  },

  async webPages(phone, capture) {
    const { page, origin } = phone;
    const link = await requestLink(phone, DEMO_EMAIL);
    await page.goto(link);
    await capture('page-sign-in-default');
    const message = (await listMessages(origin)).find(({ text }) => text.includes(link));
    await page.goto('about:blank');
    await page.setContent(message!.html);
    await capture('email-sign-in');
    await page.goto(`${origin}/delete-account`);
    await capture('page-delete-account-request');
    await phone.type('Your e-mail address', DEMO_EMAIL);
    await phone.press('Send me the link');
    await phone.waitForText('Check your inbox');
    await page.goto(await readLatestLink(origin, DEMO_EMAIL));
    await capture('page-delete-account-confirm');
  },
} satisfies Scenarios;
