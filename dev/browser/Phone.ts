import { randomUUID } from 'node:crypto';

import type { Browser, Locator, Page } from 'playwright-core';

import type { Change } from '@/domain/changes';
import type { Book } from '@/domain/records';

import { signIn } from '../signIn';

export interface PhoneOptions {
  width?: number;
  height?: number;
  fontScale?: number;
  timezoneId?: string;
}

type Role = Parameters<Page['getByRole']>[0];

export function createEmail(): string {
  return `reader-${randomUUID()}@pacemark.test`;
}

/** One device: the preview in a browser context of its own. */
export class Phone {
  /** The uncaught errors of the page. */
  readonly errors: Error[] = [];

  private constructor(
    readonly page: Page,
    readonly origin: string,
  ) {
    page.on('pageerror', (error) => this.errors.push(error));
  }

  static async open(browser: Browser, origin: string, options: PhoneOptions = {}): Promise<Phone> {
    const { width = 390, height = 844, fontScale = 1, timezoneId } = options;
    const context = await browser.newContext({
      viewport: { width, height },
      deviceScaleFactor: 1.5,
      locale: 'en-GB',
      reducedMotion: 'reduce',
      timezoneId,
    });
    context.setDefaultTimeout(30_000);
    const phone = new Phone(await context.newPage(), origin);
    const devTools = await context.newCDPSession(phone.page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
    await phone.page.goto(`${origin}/preview/phone.html?fontScale=${fontScale}`);
    await phone.page.evaluate(async () => void (await window.pacemark.runtime.session.restore()));
    return phone;
  }

  /** Signs in without the screens and waits for the first sync. Defaults to a new account. */
  async signIn(email = createEmail()): Promise<void> {
    const credentials = await signIn({ serverUrl: this.origin, standInsUrl: this.origin }, email);
    await this.page.evaluate((value) => window.pacemark.runtime.session.start(value), credentials);
    await this.sync();
  }

  /** Pushes and pulls. Resolves to whether both succeeded. */
  sync(): Promise<boolean> {
    return this.page.evaluate(async () => {
      const account = await window.pacemark.runtime.session.restore();
      return account!.sync.syncNow();
    });
  }

  commit(changes: Change[]): Promise<void> {
    return this.page.evaluate(async (value) => {
      const account = await window.pacemark.runtime.session.restore();
      await account!.library.commit(() => value);
    }, changes);
  }

  listBooks(): Promise<Book[]> {
    return this.page.evaluate(async () => {
      const account = await window.pacemark.runtime.session.restore();
      return [...account!.library.store.getState().books.values()];
    });
  }

  async findBook(title: string): Promise<Book> {
    const book = (await this.listBooks()).find((candidate) => candidate.title === title);
    if (!book) {
      throw new Error(`The library holds no book titled "${title}".`);
    }
    return book;
  }

  /** Delivers a full URL, or a path such as `books/<id>`, as a deep link. */
  openLink(link: string): Promise<void> {
    const url = link.includes('://') ? link : `pacemark://${link}`;
    return this.page.evaluate((value) => window.pacemark.services.links.receive(value), url);
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.page.evaluate(
      (value) => window.pacemark.services.connectivity.setOnline(value),
      isOnline,
    );
  }

  advanceDays(dayCount: number): Promise<void> {
    return this.page.evaluate((count) => {
      const { clock } = window.pacemark.services;
      const now = clock.getNow();
      now.setDate(now.getDate() + count);
      clock.setNow(now);
    }, dayCount);
  }

  /** Makes the next file pick return this file. */
  queueFile(name: string, content: string): Promise<void> {
    return this.page.evaluate(
      (file) => window.pacemark.services.filePicker.queueFile(file.name, file.content),
      { name, content },
    );
  }

  /** The last visible match, which is the one in the topmost sheet or screen. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  waitForText(text: string | RegExp): Promise<void> {
    return this.getText(text).waitFor();
  }

  press(name: string | RegExp, role: Role = 'button'): Promise<void> {
    return this.page.getByRole(role, { name, exact: true }).last().click();
  }

  type(label: string, text: string): Promise<void> {
    return this.page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
  }

  /** Answers the open date or time picker with `YYYY-MM-DD` or `HH:mm`. */
  async pick(value: string): Promise<void> {
    await this.page.getByLabel(/^Picked (date|time)$/).fill(value);
    await this.press('Confirm');
  }

  close(): Promise<void> {
    return this.page.context().close();
  }
}
