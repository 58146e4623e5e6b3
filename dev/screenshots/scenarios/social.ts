import { putRecord } from '@/domain/changes';

import { buildAnnotation, buildBook } from '../../../tests/support/records';
import type { Phone } from '../../browser/Phone';
import { DEMO_EMAIL, EMPTY_EMAIL } from '../../signIn';
import type { Scenarios } from '../scenario';

const OFFLINE = 'Offline — try again when connected';
const LINK = /^http.*\/[bcr]\/[\w-]{22}$/;

async function open(phone: Phone, link: string, expectedText: string | RegExp): Promise<void> {
  await phone.openLink(link);
  await phone.waitForText(expectedText);
}

/** Returns the profile link of a seeded reader, who signs in on `phone`. */
async function readProfileLink(phone: Phone, email: string): Promise<string> {
  await phone.signIn(email);
  await phone.openLink('privacy');
  return phone.getText(LINK).innerText();
}

async function switchToNewReader(phone: Phone): Promise<void> {
  // The reload closes any open sheet, and the sync waits for the stored session to be restored.
  await phone.page.reload();
  await phone.sync();
  await phone.signIn();
}

export default {
  async feed(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await open(phone, 'community', 'Priya Raman');
    await capture('feed-filled');
    await phone.getText('Priya Raman').click();
    await phone.waitForText('Leaves of Grass');
    await capture('reader-reading');
    await phone.press('Reviews', 'tab');
    await phone.waitForText('Angrier and funnier');
    await capture('reader-reviews');
    await phone.press('More options');
    await capture('reader-menu');
    await phone.press('Report this reader');
    await phone.press('Send report');
    await capture('report-invalid');
  },

  async lists(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await open(phone, 'readers', 'Else Lindqvist');
    await capture('find-readers-filled');
    await phone.type('Search by name', 'Zebedee');
    await phone.waitForText('No readers found');
    await capture('find-readers-empty');
    await open(phone, 'follows/followers', 'Jonah Whitlock');
    await capture('follows-followers');
    await phone.press('Requests', 'tab');
    await phone.waitForText('Noor Haddad');
    await capture('follows-requests');
  },

  async blocking(phone, capture) {
    const url = await readProfileLink(phone, 'jonah.whitlock@pacemark.test');
    await switchToNewReader(phone);
    await open(phone, url, 'Jonah Whitlock');
    await phone.press('More options');
    await phone.press('Block');
    await phone.waitForText('Block Jonah Whitlock?');
    await capture('block-question');
    await phone.press('Block');
    await phone.waitForText('Jonah Whitlock is blocked');
    await open(phone, 'privacy/blocked', 'Unblock');
    await capture('blocked-readers-filled');
  },

  async reviews(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    const book = await phone.findBook('Middlemarch');
    await open(phone, `books/${book.id}?tab=reviews`, 'Amara Okafor');
    await capture('book-reviews-filled');
    await phone.press('Write a review');
    await phone.press('Publish review');
    await capture('review-editor-invalid');
    await open(phone, `books/${(await phone.findBook('Walden')).id}?tab=reviews`, 'No reviews yet');
    await capture('book-reviews-empty');
    await phone.press('Publish your private review');
    await capture('review-editor-prefilled');
    await open(phone, `catalog/${book.catalogBookId}`, 'Open in my library');
    await capture('catalog-book-filled');
    await phone.getText('Tomás Ferreira').scrollIntoViewIfNeeded();
    await capture('catalog-book-reviews');
  },

  async privacy(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await open(phone, 'privacy', LINK);
    await capture('privacy-filled');
    await phone.press('See my profile as others do');
    await phone.waitForText('Jane Eyre');
    await capture('profile-preview-followers');
    await phone.press('Everyone else', 'tab');
    await phone.waitForText('This profile is private');
    await capture('profile-preview-public');
    await open(phone, 'privacy/links', 'Book link');
    await capture('active-links-filled');
    await phone.setOnline(false);
    await phone.openLink(`books/${(await phone.findBook('Jane Eyre')).id}?tab=details`);
    await phone.press(/^Who can see it/);
    await capture('book-visibility-choices');
    await phone.press(/^Only me/, 'radio');
    await capture('book-visibility-pending');
  },

  async bookLink(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await phone.openLink(`books/${(await phone.findBook('Jane Eyre')).id}`);
    await phone.press('Share link');
    const url = await phone.getText(LINK).innerText();
    await capture('share-book-active');
    await phone.press('Revoke link');
    await capture('share-book-revoking');
    await switchToNewReader(phone);
    await open(phone, url, 'Add to my library');
    await capture('shared-book-filled');
    await open(phone, 'b/revoked', 'No longer shared');
    await capture('shared-book-revoked');
    await phone.page.goto(url);
    await capture('page-book');
    await phone.page.goto(`${phone.origin}/b/revoked`);
    await capture('page-not-shared');
  },

  async cardLink(phone, capture) {
    await phone.signIn();
    const book = buildBook();
    const annotation = buildAnnotation(book);
    await phone.commit([putRecord('book', book), putRecord('annotation', annotation)]);
    await phone.openLink(`annotations/${annotation.id}/card`);
    await phone.press('Share as a link');
    await phone.waitForText('Create link');
    await capture('share-card-off');
    await phone.press('Create link');
    const url = await phone.getText(LINK).innerText();
    await capture('share-card-active');
    await switchToNewReader(phone);
    await open(phone, url, 'Add to my library');
    await capture('shared-card-filled');
    await phone.page.goto(url);
    await capture('page-card');
  },

  async publicProfileLink(phone, capture) {
    await phone.page.goto(await readProfileLink(phone, 'priya.raman@pacemark.test'));
    await capture('page-profile-public');
  },

  async privateProfileLink(phone, capture) {
    const url = await readProfileLink(phone, 'mei.tanaka@pacemark.test');
    await switchToNewReader(phone);
    await open(phone, url, 'Ask to follow');
    await capture('reader-private');
    await phone.press('Ask to follow');
    await capture('name-prompt');
    await phone.page.goto(url);
    await capture('page-profile-private');
  },

  async empty(phone, capture) {
    await phone.signIn(EMPTY_EMAIL);
    await open(phone, 'community', 'Your feed is quiet');
    await capture('feed-empty');
    await open(phone, 'follows/following', 'You follow no one yet');
    await capture('follows-empty');
    await open(phone, 'privacy/links', 'Nothing is shared');
    await capture('active-links-empty');
    await open(phone, 'privacy/blocked', 'No one is blocked');
    await capture('blocked-readers-empty');
  },

  async unavailable(phone, capture) {
    await phone.signIn(EMPTY_EMAIL);
    await phone.page.route('**/api/v1/{feed,readers/*}', () => undefined);
    await phone.openLink('community');
    await capture('feed-loading');
    await phone.openLink('readers/loading');
    await capture('reader-loading');
    await phone.page.route('**/api/v1/blocks', (route) => route.fulfill({ status: 500 }));
    await open(phone, 'privacy/blocked', 'Something went wrong');
    await capture('blocked-readers-failed');
    await phone.setOnline(false);
    await open(phone, 'readers', OFFLINE);
    await capture('find-readers-offline');
    await open(phone, 'privacy', 'Your profile link');
    await capture('privacy-offline');
  },
} satisfies Scenarios;
