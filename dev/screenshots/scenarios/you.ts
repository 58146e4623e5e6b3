import { DEMO_EMAIL, EMPTY_EMAIL } from '../../signIn';
import type { Scenarios } from '../scenario';

export default {
  async stats(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await phone.press('You', 'tab');
    await capture('you-filled');
    await phone.press('Your stats');
    await capture('stats-month');
    await phone.press('365 days', 'tab');
    await capture('stats-year');
    await phone.press('All time', 'tab');
    await capture('stats-all-time');
    await phone.getText(/to go this year/).scrollIntoViewIfNeeded();
    await capture('stats-end');
    await phone.getText(/to go this year/).click();
    await capture('stats-goal');
  },
  async settings(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await phone.openLink('settings');
    await capture('settings-start');
    await phone.getText('Delete account').scrollIntoViewIfNeeded();
    await capture('settings-end');
    await phone.press('Licences');
    await capture('settings-licences');
  },
  async roulette(phone, capture) {
    await phone.signIn(DEMO_EMAIL);
    await phone.openLink('roulette');
    await capture('roulette-ready');
    await phone.press('Spin');
    await capture('roulette-picked');
    await phone.press('Over 500', 'checkbox');
    await phone.press('Poetry', 'checkbox');
    await capture('roulette-no-match');
  },
  async empty(phone, capture) {
    await phone.signIn(EMPTY_EMAIL);
    await phone.press('You', 'tab');
    await capture('you-empty');
    await phone.openLink('stats');
    await capture('stats-empty');
    await phone.openLink('roulette');
    await capture('roulette-empty');
  },
} satisfies Scenarios;
