import { readFileSync } from 'node:fs';
import path from 'node:path';

import { removeRecord } from '@/domain/changes';
import { UNDO_TIMEOUT_MS } from '@/domain/limits';

import { createEmail, type Phone } from '../../dev/browser/Phone';
import { buildClipping, buildGoodreadsCsv } from '../support/importFiles';
import { openPhone } from '../support/phones';

const BACKUP = readFileSync(path.join(__dirname, '../fixtures/backup-v1.json'), 'utf8');
const EXPORT = buildGoodreadsCsv([
  {
    Title: 'Emma',
    ISBN13: '="9780141439549"',
    'Exclusive Shelf': 'read',
    'Date Read': '2024/03/09',
    'Read Count': '2',
  },
  {
    Title: 'Tales (Tales, #1)',
    'Number of Pages': '240',
    'My Review': 'One<br/>Two',
    'Date Added': '2020/01/02',
  },
  { Title: '' },
]);

async function openSignedIn(email = createEmail()) {
  const phone = await openPhone();
  await phone.signIn(email);
  return phone;
}

async function importFile(phone: Phone, link: string, content: string) {
  await phone.openLink(link);
  await phone.queueFile('export.txt', content);
  await phone.press('Choose file');
  await phone.press(/^Import \d+ /);
  await phone.waitForText(/ added$/);
}

async function restoreBackup(phone: Phone, content: string) {
  await phone.openLink('export');
  await phone.queueFile('backup.json', content);
  await phone.press('Restore a backup');
  await phone.press('Restore');
  await phone.press('Done');
}

/** Returns the sorted record types that a new device of the account pulls. */
async function pullRecordTypes(email: string) {
  const { page } = await openSignedIn(email);
  return page.evaluate(async () => {
    const account = await window.pacemark.runtime.session.restore();
    return [...account!.library.records.values()].map((stored) => stored.type).sort();
  });
}

test('a library imported offline reaches a second device unchanged', async () => {
  const email = createEmail();
  const phone = await openSignedIn(email);
  await phone.setOnline(false);
  await importFile(phone, 'import', EXPORT);
  const imported = await phone.listBooks();
  await phone.setOnline(true);
  await phone.sync();

  const pulled = await (await openSignedIn(email)).listBooks();
  expect(pulled).toHaveLength(2);
  expect(pulled).toEqual(
    expect.arrayContaining(
      imported.map((book) => ({ ...book, catalogBookId: expect.any(String) })),
    ),
  );
});

test('undo still removes the books after they have synced', async () => {
  const phone = await openSignedIn();
  await importFile(phone, 'import', EXPORT);
  await phone.sync();
  await phone.press('Undo import');
  await phone.waitForText('Undo this import?');
  await phone.press('Undo import');
  await phone.waitForText('Import undone');
  expect(await phone.listBooks()).toEqual([]);
});

test('Kindle highlights reach a second device', async () => {
  const email = createEmail();
  const phone = await openSignedIn(email);
  await importFile(phone, 'import/highlights', buildClipping());
  await phone.sync();
  expect(await pullRecordTypes(email)).toEqual(['annotation', 'book', 'profile']);
});

test('the server accepts a backup that is restored again after its books were deleted', async () => {
  const email = createEmail();
  const phone = await openSignedIn(email);
  await restoreBackup(phone, BACKUP);
  await phone.sync();
  await phone.commit((await phone.listBooks()).map((book) => removeRecord('book', book.id)));
  await phone.page.evaluate((timeoutMs) => {
    const { clock } = window.pacemark.services;
    clock.setNow(new Date(clock.getNow().getTime() + 2 * timeoutMs));
  }, UNDO_TIMEOUT_MS);
  await phone.sync();
  await restoreBackup(phone, BACKUP);
  await phone.sync();

  expect(await pullRecordTypes(email)).toEqual([
    'alertOverride',
    'annotation',
    'book',
    'book',
    'log',
    'log',
    'plan',
    'profile',
  ]);
});
