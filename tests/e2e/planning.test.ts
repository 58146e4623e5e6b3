import { putRecord } from '@/domain/changes';

import { createEmail, type PhoneOptions } from '../../dev/browser/Phone';
import { openPhone } from '../support/phones';
import { buildBook } from '../support/records';

/** Opens a 300-page book on a new account and plans it at 30 pages a day, from tomorrow. */
async function planNewBook(options?: PhoneOptions) {
  const email = createEmail();
  const book = buildBook();
  const phone = await openPhone(options);
  await phone.signIn(email);
  await phone.commit([putRecord('book', book)]);
  await phone.openLink(`books/${book.id}`);
  await phone.press('Plan');
  await phone.press('Daily pace', 'tab');
  await phone.type('Pages a day', '30');
  await phone.press('Save plan');
  await phone.waitForText('Plan saved');

  async function logPage(page: number) {
    await phone.press('Log progress');
    await phone.type('Page reached', String(page));
    await phone.press('Save');
    await phone.waitForText(`Logged: page ${page}`);
  }

  /** Reads to page 20 and replans three days later, to 35 pages a day. */
  async function fallBehindAndReplan() {
    await logPage(20);
    await phone.advanceDays(3);
    await phone.press('Replan');
    await phone.waitForText('Middlemarch is 40 pages behind.');
    await phone.press('Replan');
    await phone.waitForText(/^Replanned/);
  }

  return { phone, email, path: `books/${book.id}`, logPage, fallBehindAndReplan };
}

test('a saved plan lists its milestones', async () => {
  const { phone } = await planNewBook();
  await phone.waitForText('1–8 of 10');
  await phone.waitForText('pages 31–60');
});

test('logged progress completes the milestones that it reaches', async () => {
  const { phone, logPage } = await planNewBook();
  await logPage(65);
  await phone.waitForText(/^You’re 2 reading days ahead/);
});

test('a replan continues from the logged page', async () => {
  const { phone, fallBehindAndReplan } = await planNewBook();
  await fallBehindAndReplan();
  await phone.waitForText('pages 21–55');
});

test('the plan and progress survive a reload while offline', async () => {
  const { phone, path, logPage } = await planNewBook();
  await phone.page.route('**/api/**', (route) => route.abort());
  await logPage(45);
  await phone.page.reload();
  await phone.waitForText('Middlemarch');
  await phone.openLink(path);
  await phone.waitForText('45 of 300 pages');
  await phone.waitForText('pages 31–60');
});

test('a second device receives the replanned schedule and the logs', async () => {
  const { phone, email, path, fallBehindAndReplan } = await planNewBook();
  await fallBehindAndReplan();
  expect(await phone.sync()).toBe(true);

  const secondPhone = await openPhone();
  await secondPhone.signIn(email);
  await secondPhone.openLink(path);
  await secondPhone.waitForText('pages 21–55');
  await secondPhone.waitForText('20 of 300 pages');
});

test('milestone dates are the same on a device in another time zone', async () => {
  const { phone, email, path } = await planNewBook({ timezoneId: 'Pacific/Kiritimati' });
  const expected = await phone.getText(/^30 pages a day · finishes/).textContent();
  expect(await phone.sync()).toBe(true);

  const secondPhone = await openPhone({ timezoneId: 'Pacific/Pago_Pago' });
  await secondPhone.signIn(email);
  await secondPhone.openLink(path);
  expect(await secondPhone.getText(/^30 pages a day · finishes/).textContent()).toBe(expected);
});
