import { putRecord } from '@/domain/changes';

import { createEmail, type Phone } from '../../dev/browser/Phone';
import { openPhone } from '../support/phones';
import { buildAnnotation, buildBook } from '../support/records';

const QUOTE = 'What do we live for, if it is not to make life less difficult to each other?';

/** Two devices of one account. The first is offline and shows the editor. */
async function openEditorOffline() {
  const email = createEmail();
  const book = buildBook();
  const [phone, secondPhone] = [await openPhone(), await openPhone()];
  await phone.signIn(email);
  await phone.commit([putRecord('book', book)]);
  await phone.sync();
  await secondPhone.signIn(email);
  await phone.setOnline(false);
  await phone.openLink(`annotations/editor?bookId=${book.id}`);
  await secondPhone.openLink('annotations');
  return { phone, secondPhone };
}

async function openCardDesigner(text: string) {
  const book = buildBook();
  const annotation = buildAnnotation(book, { text });
  const phone = await openPhone();
  await phone.signIn();
  await phone.commit([putRecord('book', book), putRecord('annotation', annotation)]);
  await phone.openLink(`annotations/${annotation.id}/card`);
  return phone;
}

function measureImage({ page }: Phone, uri: string) {
  return page.evaluate(async (value) => {
    const { width, height } = await createImageBitmap(await (await fetch(value)).blob());
    return { width, height };
  }, uri);
}

test('acceptance check 8: a quote added in airplane mode saves locally and syncs after reconnecting', async () => {
  const { phone, secondPhone } = await openEditorOffline();

  await phone.type('Text', QUOTE);
  await phone.press('Save');
  await phone.waitForText(`“${QUOTE}”`);
  await secondPhone.sync();
  expect(await secondPhone.getText(QUOTE).count()).toBe(0);

  await phone.setOnline(true);

  await secondPhone.waitForText(QUOTE);
});

test('acceptance check 8: a photo and a recording reach a second device', async () => {
  const { phone, secondPhone } = await openEditorOffline();
  await phone.type('Text', QUOTE);
  await phone.press('Add photo');
  await phone.press('Take a photo');
  // The photo moves the Record button when it appears.
  await phone.page.getByRole('button', { name: 'Zoom in' }).waitFor();
  await phone.press('Record');
  await phone.waitForText(/^0:(0[2-9]|[1-5]\d)$/);
  await phone.press('Save');
  await phone.waitForText('Quote saved');

  // The reload restarts the app and ends airplane mode, so the queue must have been stored.
  await phone.page.reload();
  await secondPhone.getText(QUOTE).click();

  const photo = secondPhone.page.getByLabel('Photo', { exact: true }).last().locator('img');
  await secondPhone.press('Zoom in');
  const size = await measureImage(secondPhone, (await photo.getAttribute('src'))!);
  expect(size).toEqual({ width: 1200, height: 900 });
  await secondPhone.page.getByRole('button', { name: 'Play recording', disabled: false }).click();
  await secondPhone.waitForText(/^0:01 \//);
});

test('a story card is exported at 1080 by 1920 pixels', async () => {
  const phone = await openCardDesigner(QUOTE);
  await phone.press('Story', 'tab');

  await phone.press('Share image');
  const sharedItem = await phone.page.waitForFunction(
    () => window.pacemark.services.shareSheet.sharedItems[0],
  );

  const { uri } = (await sharedItem.jsonValue()) as { uri: string };
  expect(await measureImage(phone, uri)).toEqual({ width: 1080, height: 1920 });
});

test.each([
  ['English', `${QUOTE} `.repeat(9).trim()],
  ['Japanese', '吾輩は猫である。名前はまだ無い。'.repeat(18)],
])('a long %s paragraph fits every template and format', async (_, text) => {
  const phone = await openCardDesigner(text);

  for (const format of ['Square', 'Story']) {
    await phone.press(format, 'tab');
    for (const template of ['Cover', 'Paper', 'Poster', 'Margin']) {
      await phone.press(template, 'radio');
      await phone.page.waitForFunction(() => {
        const paragraph = document.querySelector(
          '[aria-label^="Card preview"] span',
        )?.parentElement;
        return paragraph && paragraph.scrollHeight <= paragraph.parentElement!.offsetHeight + 4;
      });
      expect(await phone.getText(/too long/).count()).toBe(0);
    }
  }
});

test('a card shared as a link is served at full size', async () => {
  const phone = await openCardDesigner(QUOTE);

  await phone.press('Share as a link');
  await phone.press('Create link');
  const path = /\/c\/[\w-]{22}/.exec(await phone.getText(/\/c\/[\w-]{22}/).innerText())![0];
  await phone.page.goto(phone.origin + path);

  await phone.page.waitForFunction(() => [...document.images].every((image) => image.complete));
  const widths = await phone.page.evaluate(() =>
    [...document.images].map((image) => image.naturalWidth),
  );
  expect(widths).toContain(1080);
});

test('a zoomed photo follows a drag', async () => {
  const phone = await openPhone();
  await phone.signIn();
  await phone.openLink('annotations/editor');
  await phone.press('Add photo');
  await phone.press('Take a photo');
  await phone.press('Zoom in');
  const photo = phone.page.getByLabel('Photo', { exact: true }).last();
  await phone.page.getByRole('button', { name: 'Zoom out' }).hover();
  const before = (await photo.boundingBox())!;
  const center = { x: before.x + before.width / 2, y: before.y + before.height / 2 };

  await phone.page.mouse.move(center.x, center.y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(center.x + 120, center.y, { steps: 12 });
  await phone.page.mouse.up();

  const after = (await photo.boundingBox())!;
  expect(after.x + after.width / 2).toBeGreaterThan(center.x + 40);
});
