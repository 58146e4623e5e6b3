import { createClub, createPoll, createRead, getDate, openApi } from '../../dev/browser/clubs';
import { createEmail, type PhoneOptions } from '../../dev/browser/Phone';
import type { ApiClient } from '@/api/createApiClient';
import type { Schemas } from '@/api/types';
import { openPhone, origin } from '../support/phones';

let adminEmail: string;
let adminApi: ApiClient;
let club: Schemas['Club'];

beforeEach(async () => {
  adminEmail = createEmail();
  adminApi = await openApi(origin, adminEmail);
  club = await createClub(adminApi);
});

/** Opens the club's link while signed out, then signs in and joins. */
async function joinClub(options?: PhoneOptions) {
  const phone = await openPhone(options);
  await phone.openLink(`${origin}/club/${club.slug}`);
  await phone.signIn();
  await phone.press('Join this club');
  await phone.page.getByRole('tab', { name: 'Members' }).waitFor();
  return phone;
}

test('a vote arrives live in a second browser', async () => {
  await createPoll(adminApi, club.id);
  const [watcher, voter] = await Promise.all([joinClub(), joinClub()]);
  await watcher.press('Polls', 'tab');
  await watcher.press('Friday', 'radio');
  await watcher.waitForText(/^1 vote /);

  await voter.press('Polls', 'tab');
  await voter.press('Sunday', 'radio');

  await watcher.waitForText(/^2 votes /);
  expect(await watcher.page.getByRole('radio', { name: 'Sunday, 50%' }).count()).toBe(1);
});

test('acceptance check 10: only the last of two votes counts', async () => {
  const poll = await createPoll(adminApi, null);
  const phone = await openPhone();
  await phone.signIn();
  await phone.openLink(`${origin}/p/${poll.shareToken}`);

  await phone.press('Friday', 'radio');
  await phone.press('Sunday, 0%', 'radio');

  await phone.page.getByRole('radio', { name: 'Sunday, Your vote, 100%' }).waitFor();
  expect(await phone.getText(/^1 vote /).count()).toBe(1);
});

test('acceptance check 9: two opted-in members leave the pace figures hidden', async () => {
  await createRead(adminApi, club.id, getDate(20));
  const admin = await openPhone();
  await admin.signIn(adminEmail);
  await admin.openLink(`clubs/${club.id}`);
  for (const phone of [await joinClub(), admin]) {
    await phone.press('Read along');
    await phone.press('Save plan');
    await phone.waitForText('Open my plan');
  }

  await admin.press('Pace', 'tab');

  await admin.waitForText('Hidden to protect readers');
  expect(await admin.getText('Median').count()).toBe(0);
});

test('a moved deadline reaches a member’s plan once they accept it', async () => {
  const read = await createRead(adminApi, club.id, getDate(10));
  const phone = await joinClub();
  await phone.press('Read along');
  await phone.press('Save plan');

  await adminApi.put('/api/v1/clubs/{clubId}/reads/{readId}', {
    path: { clubId: club.id, readId: read.id },
    body: { startDate: read.startDate, endDate: getDate(20) },
  });
  await phone.waitForText('A new plan would be 15 pages a day.');
  await phone.press('Replan');
  await phone.press(/^Save/);

  await phone.getText('Keep my plan').waitFor({ state: 'detached' });
  const endDates = await phone.page.evaluate(async () => {
    const account = await window.pacemark.runtime.session.restore();
    return [...account!.library.store.getState().plans.values()].map(
      (plan) => plan.schedule?.endDate,
    );
  });
  expect(endDates).toEqual([getDate(20)]);
});

test('an event shows in the member’s time zone', async () => {
  const phone = await joinClub({ timezoneId: 'Asia/Tokyo' });
  await phone.press('Calendar', 'tab');
  await phone.press('Next month');
  const monthName = await phone.page.getByRole('heading', { name: /\d{4}$/ }).innerText();

  await adminApi.post('/api/v1/clubs/{clubId}/events', {
    path: { clubId: club.id },
    body: { title: 'Picnic', startsAt: new Date(`14 ${monthName} 20:30 UTC`).toISOString() },
  });

  expect(await phone.getText(/ · \d\d:30$/).innerText()).toMatch(/ 15 \w+ · 05:30$/);
});

test('a removed member loses the club at once', async () => {
  const phone = await joinClub();
  const path = { clubId: club.id };
  const { results } = await adminApi.get('/api/v1/clubs/{clubId}/members', { path });

  await adminApi.delete('/api/v1/clubs/{clubId}/members/{userId}', {
    path: { ...path, userId: results[1]!.reader.id },
  });

  await phone.waitForText('This is no longer available');
  expect(await phone.page.getByRole('tab', { name: 'Members' }).count()).toBe(0);
});
