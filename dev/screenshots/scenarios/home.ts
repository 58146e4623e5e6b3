import { putRecord } from '@/domain/changes';
import { createBook } from '@/domain/defaults';

import type { Phone } from '../../browser/Phone';
import { DEMO_EMAIL } from '../../signIn';
import type { Scenarios } from '../scenario';

async function addBook(phone: Phone): Promise<string> {
  const book = createBook({
    id: crypto.randomUUID(),
    title: 'The Picture of Dorian Gray',
    authors: ['Oscar Wilde'],
    pageCount: 300,
    origin: 'manual',
    createdAt: new Date().toISOString(),
  });
  await phone.commit([putRecord('book', book)]);
  return book.id;
}

export default {
  async today(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await capture('home-due');
    await phone.getText(/quote of the day/i).scrollIntoViewIfNeeded();
    await phone.page.mouse.move(100, 300);
    await phone.page.mouse.wheel(0, 2000);
    await capture('home-end');
    await phone.setOnline(false);
    await phone.press(/^Log page .* in Middlemarch/);
    await phone.press(/^Log page .* in Jane Eyre/);
    await phone.getText('All done for today').scrollIntoViewIfNeeded();
    await capture('home-done');
    await phone.advanceDays(5);
    await capture('home-rest-day');
  },
  async start(phone, capture) {
    await phone.signIn();
    await capture('home-new-account');
    await addBook(phone);
    await capture('home-no-plan');
    await phone.press('Plan a book');
    await capture('home-book-picker');
    await phone.press(/^The Picture/);
    await phone.press('Save plan');
    await phone.openLink('home');
    await capture('home-starts-tomorrow');
  },
  async calendar(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await phone.press('Calendar', 'tab');
    await capture('calendar-today');
    await phone.press('Skip or restore this day');
    await capture('calendar-day-off');
    await phone.page.keyboard.press('Escape');
    await phone.press('Previous month');
    await capture('calendar-past');
  },
  async emptyCalendar(phone, capture) {
    await phone.signIn();
    await phone.press('Calendar', 'tab');
    await capture('calendar-empty');
  },
} satisfies Scenarios;
