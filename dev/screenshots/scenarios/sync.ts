import { randomUUID } from 'node:crypto';

import { type Change, putRecord, removeRecord } from '@/domain/changes';
import { createBook } from '@/domain/defaults';
import { MAX_TEXT_LENGTH } from '@/domain/limits';
import type { Book } from '@/domain/records';

import { createEmail, Phone } from '../../browser/Phone';
import { DEMO_EMAIL } from '../../signIn';
import type { Scenarios } from '../scenario';

function createSampleBook(title: string, author: string): Book {
  const createdAt = new Date().toISOString();
  return createBook({ id: randomUUID(), title, authors: [author], origin: 'manual', createdAt });
}

function addQuote({ id: bookId, createdAt }: Book): Change {
  return putRecord('annotation', {
    id: randomUUID(),
    bookId,
    type: 'quote',
    text: 'I went to the woods because I wished to live deliberately.',
    page: null,
    location: null,
    imageMediaId: null,
    audioMediaId: null,
    audioDurationMs: null,
    isFavorite: false,
    source: 'typed',
    createdAt,
  });
}

export default {
  async status(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await phone.openLink('sync');
    await phone.waitForText('Up to date');
    await capture('sync-synced');

    await phone.setOnline(false);
    const [first, second, third] = (await phone.listBooks()) as [Book, Book, Book];
    await phone.commit([
      putRecord('book', { ...first, notes: 'Lent to Sam.' }),
      addQuote(first),
      addQuote(second),
      addQuote(second),
      removeRecord('book', third.id),
    ]);
    await phone.waitForText('No connection');
    await capture('sync-offline');
    await phone.press('Back');
    await capture('home-offline');
  },

  async attention(phone, capture) {
    const email = createEmail();
    const walden = createSampleBook('Walden', 'Henry David Thoreau');
    const emma = createSampleBook('Emma', 'Jane Austen');
    await phone.signIn(email);
    await phone.commit([putRecord('book', walden), putRecord('book', emma)]);
    await phone.sync();
    await phone.setOnline(false);
    await phone.commit([
      addQuote(walden),
      putRecord('book', { ...emma, review: 'x'.repeat(MAX_TEXT_LENGTH + 1) }),
    ]);

    const tablet = await Phone.open(phone.page.context().browser()!, phone.origin);
    await tablet.signIn(email);
    await tablet.commit([removeRecord('book', walden.id)]);
    await tablet.advanceDays(1);
    await tablet.sync();
    await tablet.close();

    await phone.setOnline(true);
    await phone.waitForText(/were kept/);
    await capture('home-recovered');
    await phone.press('Sync: Needs a look');
    await phone.getText(/were kept/).waitFor({ state: 'hidden' });
    await capture('sync-rejected');
  },

  async failure(phone, capture) {
    await phone.signIn();
    await phone.page.evaluate(async () => {
      const account = await window.pacemark.runtime.session.restore();
      await account!.storage.setMany({ 'record:book:damaged': '{' });
    });
    await phone.page.route('**/sync/pull*', (route) => route.fulfill({ status: 500 }));
    await phone.page.reload();
    await phone.press('Sync: Sync is delayed');
    await capture('sync-failed');
  },
} satisfies Scenarios;
