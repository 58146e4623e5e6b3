import type { Phone } from '../../browser/Phone';
import { DEMO_EMAIL, EMPTY_EMAIL } from '../../signIn';
import type { Scenarios } from '../scenario';

async function openOffline(phone: Phone, email: string, path: string): Promise<void> {
  await phone.signIn(email);
  await phone.setOnline(false);
  await phone.openLink(path);
}

async function turnOn(phone: Phone, name: string): Promise<void> {
  const control = phone.page.getByRole('switch', { name });
  if (!(await control.isChecked())) {
    await control.click();
  }
}

export default {
  async alerts(phone, capture) {
    await openOffline(phone, DEMO_EMAIL, 'alerts');
    await capture('alerts-initial');
    await turnOn(phone, 'Reading reminders');
    await turnOn(phone, 'Quote of the day');
    await phone.press(/^Reminder time/);
    await phone.pick('20:30');
    await capture('alerts-filled');
    await phone.press(/^Alert for/);
    await capture('alerts-sheet');
    await phone.press(/^Custom/, 'radio');
    await phone.press('1 day before', 'checkbox');
    await capture('alerts-sheet-custom');
    await phone.press('Save');
    await capture('alerts-saved');
  },
  async empty(phone, capture) {
    await openOffline(phone, EMPTY_EMAIL, 'alerts');
    await capture('alerts-empty');
    await phone.page.evaluate(() => {
      window.pacemark.services.permissions.statuses.notifications = 'denied';
    });
    await turnOn(phone, 'Reading reminders');
    await capture('alerts-denied');
    await phone.openLink('widgets');
    await capture('widgets-empty');
  },
  async widgets(phone, capture) {
    await openOffline(phone, DEMO_EMAIL, 'widgets');
    await capture('widgets-filled');
    await phone.press(/^One book/, 'radio');
    await capture('widgets-book-picker');
  },
} satisfies Scenarios;
