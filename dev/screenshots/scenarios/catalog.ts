import { DEMO_EMAIL } from '../../signIn';
import type { Scenarios } from '../scenario';

const SEARCH_LABEL = 'Title, author or ISBN';

export default {
  async search(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await phone.openLink('add-book');
    await phone.waitForText('What’s next on your list?');
    await capture('add-book-default');
    await phone.type(SEARCH_LABEL, 'c');
    await phone.waitForText('From the catalog');
    await capture('add-book-results');
    await phone.type(SEARCH_LABEL, 'Piranesi');
    await phone.waitForText('Not in the catalog yet');
    await capture('add-book-no-match');
    await phone.setOnline(false);
    await phone.type(SEARCH_LABEL, 'Emma');
    await phone.waitForText('Offline — try again when connected');
    await capture('add-book-offline');
  },

  async picker(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await phone.openLink('poll-editor');
    await phone.press('Book');
    await phone.type(SEARCH_LABEL, 'cri');
    await phone.waitForText('Crime and Punishment');
    await capture('edition-picker-results');
  },

  async forms(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await phone.setOnline(false);
    await phone.openLink('add-book/manual');
    await phone.waitForText('Add a cover');
    await capture('manual-book-default');
    await phone.type('Pages', '0');
    await phone.press('Add to library');
    await capture('manual-book-invalid');
    await phone.type('Title', 'Middlemarch');
    await phone.type('Authors', 'George Eliot');
    await phone.type('Pages', '880');
    await capture('manual-book-duplicate');
    await phone.openLink(`books/${(await phone.findBook('Middlemarch')).id}/edit`);
    await phone.waitForText('Edit book');
    await phone.type('Pages', '904');
    await capture('edit-book-new-length');
  },
} satisfies Scenarios;
