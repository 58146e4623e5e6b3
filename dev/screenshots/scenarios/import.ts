import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { putRecord } from '@/domain/changes';
import { createBook } from '@/domain/defaults';

import type { Phone } from '../../browser/Phone';
import { PROJECT_DIRECTORY } from '../../scripts/python';
import * as samples from '../samples/importFiles';
import type { Scenarios } from '../scenario';

async function openOffline(phone: Phone, link: string): Promise<void> {
  await phone.signIn();
  await phone.setOnline(false);
  const book = createBook({
    id: randomUUID(),
    title: 'Middlemarch',
    authors: ['George Eliot'],
    origin: 'manual',
    createdAt: new Date().toISOString(),
  });
  await phone.commit([putRecord('book', book)]);
  await phone.openLink(link);
}

async function chooseFile(
  phone: Phone,
  name: string,
  content: string,
  button = 'Choose file',
): Promise<void> {
  await phone.queueFile(name, content);
  await phone.press(button);
}

const scenarios: Scenarios = {
  async tracker(phone, capture) {
    await openOffline(phone, 'import');
    await phone.waitForText('Where are your books?');
    await capture('import-source');
    await phone.press('Goodreads', 'radio');
    await capture('import-steps');
    await chooseFile(phone, 'export.csv', samples.BOOKWYRM_EXPORT);
    await phone.waitForText('This file can’t be used');
    await capture('import-refused');
    await chooseFile(phone, 'library_export.csv', samples.GOODREADS_EXPORT, 'Choose another file');
    await phone.waitForText(/books are ready/);
    await capture('import-preview');
    for (const tab of ['Duplicates', 'Skipped', 'Warnings']) {
      await phone.press(new RegExp(tab), 'tab');
      await capture(`import-${tab.toLowerCase()}`);
    }
    await phone.press(/^someday/);
    await capture('import-shelf');
    await phone.press('Want to read', 'radio');
    await phone.press(/^Import \d+ books/);
    await phone.waitForText(/books added/);
    await capture('import-report');
  },

  async spreadsheet(phone, capture) {
    await openOffline(phone, 'import');
    await chooseFile(phone, 'my-books.csv', samples.SPREADSHEET);
    await phone.waitForText('Match the columns');
    await capture('import-columns');
    await phone.press(/^Notes/);
    await capture('import-column-picker');
    await phone.press(/^Thoughts/, 'radio');
    await phone.press('Continue');
    await phone.waitForText(/Which date/);
    await capture('import-date-order');
  },

  async progress(phone, capture) {
    await openOffline(phone, 'import');
    await chooseFile(phone, 'library_export.csv', samples.generateLargeExport(50_000));
    await phone.press(/^Import 50,000 books/);
    await phone.waitForText('Adding to your library');
    await capture('import-progress');
    await phone.press('Stop');
    await phone.waitForText(/You stopped early/);
    await capture('import-stopped');
  },

  async highlights(phone, capture) {
    await openOffline(phone, 'import/highlights');
    await phone.waitForText('Bring your highlights');
    await capture('highlights-intro');
    await chooseFile(phone, 'My Clippings.txt', samples.CLIPPINGS);
    await phone.waitForText(/clippings are ready/);
    await capture('highlights-preview');
    await phone.press(/^Meditations/);
    await capture('highlights-rematch');
    await phone.press('Skip this book', 'radio');
    await phone.press(/^Import 3 clippings/);
    await phone.waitForText(/clippings added/);
    await capture('highlights-report');
  },

  async backup(phone, capture) {
    await openOffline(phone, 'export');
    await phone.waitForText('Your books are yours');
    await capture('export-options');
    const backup = readFileSync(
      path.join(PROJECT_DIRECTORY, 'tests/fixtures/backup-v1.json'),
      'utf8',
    );
    await chooseFile(phone, 'pacemark-backup-2027-01-11.json', backup, 'Restore a backup');
    await phone.waitForText('Ready to restore');
    await capture('restore-preview');
    await phone.press('Restore');
    await phone.waitForText('Backup restored');
    await capture('restore-report');
  },
};

export default scenarios;
