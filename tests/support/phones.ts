import type { Browser } from 'playwright-core';

import { launchChromium } from '../../dev/browser/launchChromium';
import { Phone, type PhoneOptions } from '../../dev/browser/Phone';

export const origin = process.env.PREVIEW_ORIGIN!;

let browser: Browser;
const phones: Phone[] = [];

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  const opened = phones.splice(0);
  await Promise.all(opened.map((phone) => phone.close()));
  expect(opened.flatMap((phone) => phone.errors)).toEqual([]);
});

afterAll(() => browser.close());

/** Opens a signed-out device. An uncaught error on it fails the test. */
export async function openPhone(options?: PhoneOptions) {
  const phone = await Phone.open(browser, origin, options);
  phones.push(phone);
  return phone;
}
