import { addDays, getLocalDate } from '@/domain/dates';
import { WEEKEND } from '@/domain/planning/readingDays';
import { getPlanStatus } from '@/domain/planning/status';
import { changeStatus, readAgain } from '@/domain/progress/changeStatus';
import type { Book } from '@/domain/records';

import type { Phone } from '../../browser/Phone';
import { LibrarySimulator } from '../../LibrarySimulator';
import type { Scenarios } from '../scenario';

const TODAY = getLocalDate(new Date());
const JANE_EYRE = { title: 'Jane Eyre', authors: ['Charlotte Brontë'], pageCount: 520 };
const DORIAN_GRAY = { title: 'The Picture of Dorian Gray', authors: ['Oscar Wilde'] };
const WALDEN = { title: 'Walden', authors: ['H. D. Thoreau'], pageCount: 240 };

interface Reading {
  book: Partial<Book>;
  /** The days from today to the end date. */
  remainingDayCount: number;
  /** The number of most recent days without reading. */
  idleDayCount?: number;
}

/** Adds a book that was planned two weeks ago and read roughly to plan. Returns its id. */
function addReading(library: LibrarySimulator, reading: Reading): string {
  library.today = addDays(TODAY, -14);
  const bookId = library.addBook(reading.book);
  const endDate = addDays(TODAY, reading.remainingDayCount);
  library.planBook(bookId, { startDate: library.today, endDate, excludedWeekdays: WEEKEND });
  for (let dayIndex = 0; dayIndex < 14 - (reading.idleDayCount ?? 0); dayIndex++) {
    const { book, plan } = library.getRecords(bookId);
    const milestone = getPlanStatus(book, plan, library.today)?.todayMilestone;
    if (milestone) {
      library.logProgress(bookId, milestone.targetValue - (dayIndex < 8 ? (dayIndex * 7) % 19 : 0));
    }
    library.advanceDays(1);
  }
  library.today = TODAY;
  return bookId;
}

async function openLibrary(phone: Phone, library: LibrarySimulator, path: string): Promise<void> {
  await phone.signIn();
  await phone.commit(library.changes);
  await phone.openLink(path);
}

const scrollToText = (phone: Phone, text: string | RegExp) =>
  phone.getText(text).evaluate((element) => element.scrollIntoView({ block: 'end' }));

const dismissSheet = (phone: Phone) => phone.page.mouse.click(10, 10);

export default {
  async editor(phone, capture) {
    const library = new LibrarySimulator(TODAY);
    addReading(library, { book: JANE_EYRE, remainingDayCount: 11 });
    await openLibrary(phone, library, `books/${library.addBook(DORIAN_GRAY)}/plan`);
    await phone.press('Weekends off');
    await phone.press(/^Finish by,/);
    await phone.pick(addDays(TODAY, 10));
    await capture('plan-editor-date');
    await scrollToText(phone, 'Use every day up to the finish date');
    await capture('plan-editor-preview');
    await phone.press(/^Days off/);
    await phone.page.getByRole('dialog').getByRole('checkbox', { disabled: false }).first().click();
    await capture('plan-editor-days-off');
    await phone.press('Done');
    await phone.press('Daily pace', 'tab');
    await capture('plan-editor-pace');
    await phone.press('Finish by a date', 'tab');
    await phone.press(/^Finish by,/);
    await phone.pick(TODAY);
    await capture('plan-editor-no-days');
  },

  async chapters(phone, capture) {
    const library = new LibrarySimulator(TODAY);
    const bookId = library.addBook({ ...WALDEN, pageCount: null });
    await openLibrary(phone, library, `books/${bookId}/plan?endDate=${addDays(TODAY, 60)}`);
    await phone.waitForText('Total pages');
    await capture('plan-editor-unknown-total');
    await phone.press('Chapters', 'tab');
    await phone.type('Total chapters', '24');
    await phone.press(/^Change the unit/);
    await capture('plan-editor-finishes-early');
    await phone.press('Spread evenly');
    await capture('plan-editor-even');
  },

  async tab(phone, capture) {
    const library = new LibrarySimulator(TODAY);
    const bookId = addReading(library, { book: { pageCount: 880 }, remainingDayCount: 17 });
    await openLibrary(phone, library, `books/${bookId}`);
    await phone.waitForText('On track');
    await capture('book-plan-on-track');
    await phone.page
      .getByRole('button', { name: /read to page/ })
      .first()
      .click();
    await scrollToText(phone, 'Track by');
    await capture('book-plan-milestones');
    await phone.press(/^Take a break/);
    await capture('break-one-book');
    await dismissSheet(phone);
    await phone.press(/^Track by/);
    await phone.press('Chapters', 'tab');
    await phone.type('Total chapters', '18');
    await capture('unit-change-preview');
    await dismissSheet(phone);
    await phone.press('More options');
    await phone.press('Change status');
    await phone.waitForText('Did not finish');
    await capture('status-reading');
    await phone.press(/^Pause/);
    await scrollToText(phone, 'George Eliot');
    await phone.waitForText('Resume reading');
    await capture('book-plan-paused');
    await phone.advanceDays(5);
    await phone.press('Resume reading');
    await capture('replan-resume');
    await dismissSheet(phone);
    await phone.press('More options');
    await phone.press('Change status');
    await phone.press(/^Did not finish/);
    await phone.waitForText('Back to reading');
    await capture('book-plan-abandoned');
    await phone.openLink(`books/${bookId}/plan`);
    await capture('plan-editor-finished-book');
  },

  async log(phone, capture) {
    const library = new LibrarySimulator(TODAY);
    const bookId = addReading(library, { book: JANE_EYRE, remainingDayCount: 11 });
    await openLibrary(phone, library, `books/${bookId}`);
    await phone.press('Log progress');
    await phone.press('+25');
    await capture('log-progress-filled');
    await phone.type('Page reached', '26');
    await capture('log-progress-lower');
    await phone.type('Page reached', '2600');
    await phone.press('Save');
    await capture('log-progress-invalid');
    await phone.press('End');
    await phone.press('Save');
    await phone.press('4 stars', 'radio');
    await capture('finish-prompt');
    await phone.press('Mark as finished');
    await phone.waitForText('Write a review');
    await capture('book-plan-finished');
  },

  async unplanned(phone, capture) {
    const library = new LibrarySimulator(TODAY);
    const bookId = library.addBook({ ...WALDEN, pageCount: null });
    await openLibrary(phone, library, `books/${bookId}`);
    await phone.waitForText('Make a plan');
    await capture('book-plan-none');
    await phone.press('Log progress');
    await capture('log-progress-unknown-total');
    await dismissSheet(phone);
    await phone.press('Progress history');
    await capture('progress-history-empty');
  },

  async history(phone, capture) {
    const library = new LibrarySimulator(addDays(TODAY, -400));
    const bookId = library.addBook(JANE_EYRE);
    for (const value of [140, 330, 520]) {
      library.logProgress(bookId, value);
      library.advanceDays(6);
    }
    library.commit(changeStatus(bookId, 'finished'));
    library.today = addDays(TODAY, -3);
    library.commit(readAgain(bookId));
    for (const value of [32, 70, 96]) {
      library.logProgress(bookId, value);
      library.advanceDays(1);
    }
    await openLibrary(phone, library, `books/${bookId}/history`);
    await phone.waitForText('This read');
    await capture('progress-history-filled');
    await phone.press(/^Yesterday/);
    await capture('progress-history-correction');
  },

  async replan(phone, capture) {
    const library = new LibrarySimulator(TODAY);
    const bookId = addReading(library, { book: JANE_EYRE, remainingDayCount: 11, idleDayCount: 6 });
    await openLibrary(phone, library, `books/${bookId}`);
    await phone.waitForText('Behind');
    await capture('book-plan-behind');
    await phone.press('Replan');
    await capture('replan-behind');
    await phone.press('Replan');
    await capture('book-plan-replanned');
    await phone.advanceDays(20);
    await phone.press('Back');
    await capture('catch-up-one-book');
    await phone.press('Replan');
    await capture('replan-overdue');
  },

  async catchUp(phone, capture) {
    const library = new LibrarySimulator(TODAY);
    addReading(library, { book: JANE_EYRE, remainingDayCount: 11, idleDayCount: 7 });
    addReading(library, { book: { pageCount: 880 }, remainingDayCount: 30, idleDayCount: 7 });
    addReading(library, { book: WALDEN, remainingDayCount: -2, idleDayCount: 7 });
    await openLibrary(phone, library, 'home');
    await scrollToText(phone, 'Replan all');
    await capture('catch-up-several-books');
    await phone.press('Replan all');
    await capture('replan-all');
  },
} satisfies Scenarios;
