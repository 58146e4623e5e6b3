import { putRecord } from '@/domain/changes';

import { createEmail } from '../../dev/browser/Phone';
import { openPhone } from '../support/phones';
import { buildBook } from '../support/records';

async function openTwoPhones() {
  const email = createEmail();
  const [first, second] = [await openPhone(), await openPhone()];
  await first.signIn(email);
  await second.signIn(email);
  return { first, second };
}

test('a change appears on the second device without a refresh', async () => {
  const { first, second } = await openTwoPhones();

  await first.commit([putRecord('book', buildBook({ title: 'Persuasion', status: 'reading' }))]);

  await second.waitForText('Persuasion');
  expect(await second.listBooks()).toMatchObject([{ title: 'Persuasion' }]);
});

test('an offline change survives a reload and then syncs', async () => {
  const { first, second } = await openTwoPhones();
  await first.setOnline(false);
  await first.commit([putRecord('book', buildBook({ title: 'Persuasion', status: 'reading' }))]);
  await first.press('Sync: No connection');
  await first.waitForText('1 change');

  await first.page.reload();

  await second.waitForText('Persuasion');
  expect(await second.listBooks()).toMatchObject([{ title: 'Persuasion' }]);
});

test('a device whose session is revoked returns to sign-in at once', async () => {
  const phone = await openPhone();
  await phone.signIn();

  await phone.page.evaluate(async () => {
    const account = await window.pacemark.runtime.session.restore();
    await account!.api.delete('/api/v1/auth/session');
  });

  const getPhase = () => window.pacemark.runtime.session.store.getState().phase;
  await phone.page.getByRole('textbox').waitFor();
  expect(await phone.page.evaluate(getPhase)).toBe('signedOut');
});
