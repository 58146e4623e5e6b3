import { DEMO_EMAIL, EMPTY_EMAIL } from '../../signIn';
import type { Scenarios } from '../scenario';

export default {
  async shelves(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await phone.press('Library', 'tab');
    await capture('library-reading');
    await phone.press(/^Want/, 'tab');
    await capture('library-want');
    await phone.press(/^Finished/, 'tab');
    await capture('library-finished');
    await phone.press('Sort and layout');
    await capture('library-sort');
    await phone.press('List', 'tab');
    await phone.press('Title', 'radio');
    await capture('library-list');
    await phone.press('Search your library');
    await phone.type('Search your library', 'tolstoy');
    await capture('library-no-match');
  },
  async empty(phone, capture) {
    await phone.signIn(EMPTY_EMAIL);
    await phone.press('Library', 'tab');
    await capture('library-empty');
  },
  async book(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await phone.openLink(`books/${(await phone.findBook('Middlemarch')).id}`);
    await capture('book-plan');
    await phone.press('Details', 'tab');
    await capture('book-details');
    await phone.getText('Share link').scrollIntoViewIfNeeded();
    await capture('book-details-end');
    await phone.press('Add a field');
    await phone.press('Save');
    await capture('book-field-invalid');
    await phone.page.keyboard.press('Escape');
    await phone.press('More options');
    await capture('book-menu');
    await phone.page.keyboard.press('Escape');
    await phone.press(/^Notes/);
    await capture('book-notes');
    await phone.openLink('books/unknown');
    await capture('book-removed');
  },
} satisfies Scenarios;
