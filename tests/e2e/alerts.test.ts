import { putRecord } from '@/domain/changes';
import { addDays } from '@/domain/dates';

import { createEmail, type Phone } from '../../dev/browser/Phone';
import { buildDailyPlan } from '../support/alerts';
import { openPhone } from '../support/phones';
import { buildBook } from '../support/records';

/** London's clocks go forward on 29 March 2099. The date only has to stay in the future. */
const DAY_BEFORE_CLOCK_CHANGE = '2099-03-28';

async function openPlannedPhone(startDate: string, email?: string, timezoneId?: string) {
  const phone = await openPhone({ timezoneId });
  const book = buildBook({ status: 'reading' });
  await phone.signIn(email);
  await phone.commit([
    putRecord('book', book),
    putRecord('plan', buildDailyPlan(book, 150, startDate)),
  ]);
  await phone.openLink('alerts');
  await phone.page.getByRole('switch', { name: 'Reading reminders' }).click();
  await phone.page.waitForFunction(() => window.pacemark.services.notifications.pending.length > 0);
  return phone;
}

function listInstants(phone: Phone) {
  return phone.page.evaluate(() =>
    window.pacemark.services.notifications.pending.map(({ fireAt }) =>
      new Date(fireAt).toISOString(),
    ),
  );
}

test('"Log milestone" on one phone reaches another', async () => {
  const email = createEmail();
  const phone = await openPlannedPhone(addDays(new Date().toISOString().slice(0, 10), 2), email);
  await phone.page.evaluate(() => {
    const { notifications, clock } = window.pacemark.services;
    const { id, fireAt } = notifications.pending[0]!;
    clock.setNow(new Date(fireAt));
    return notifications.respond(id, 'log');
  });

  const otherPhone = await openPhone();
  await otherPhone.signIn(email);
  expect((await otherPhone.findBook('Middlemarch')).progress.current).toBe(150);
});

test('a date’s own alert fires on another phone', async () => {
  const email = createEmail();
  const phone = await openPlannedPhone(DAY_BEFORE_CLOCK_CHANGE, email, 'UTC');
  await phone.press(/^Alert for Middlemarch/);
  await phone.press(/^Custom/, 'radio');
  await phone.press('2 days before', 'checkbox');
  await phone.press('Save');
  await phone.waitForText('Alert saved');
  await phone.sync();

  const otherPhone = await openPhone({ timezoneId: 'UTC' });
  await otherPhone.signIn(email);
  await otherPhone.openLink('alerts');
  await otherPhone.press('Allow notifications');
  expect(await listInstants(otherPhone)).toContain('2099-03-27T19:00:00.000Z');
});

test('reminders keep their local time across a daylight-saving change', async () => {
  const phone = await openPlannedPhone(DAY_BEFORE_CLOCK_CHANGE, createEmail(), 'Europe/London');
  expect(await listInstants(phone)).toEqual([
    '2099-03-28T19:00:00.000Z',
    '2099-03-29T18:00:00.000Z',
  ]);
});

test('an alert one day before keeps its local time across a daylight-saving change', async () => {
  const phone = await openPlannedPhone(DAY_BEFORE_CLOCK_CHANGE, createEmail(), 'Europe/London');
  const { id: targetId } = await phone.findBook('Middlemarch');
  const target = { targetType: 'finish', targetId, date: '2099-03-29' } as const;
  const setting = { mode: 'custom', time: '10:00', offsetMinutes: 1440 } as const;
  await phone.commit([
    putRecord('alertOverride', { ...target, id: `finish:${targetId}:${target.date}`, setting }),
  ]);
  expect((await listInstants(phone))[0]).toBe('2099-03-28T10:00:00.000Z');
});

test('reminders move to a new time zone', async () => {
  const phone = await openPlannedPhone(DAY_BEFORE_CLOCK_CHANGE);
  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await phone.page.evaluate(() => window.pacemark.services.lifecycle.setForeground(true));
  expect(await listInstants(phone)).toEqual([
    '2099-03-28T10:00:00.000Z',
    '2099-03-29T10:00:00.000Z',
  ]);
});
