import { test as baseTest, expect, type Page } from '@playwright/test';

import type { Settings } from '../../domain/entities';

import { PORTS } from './environment';
import { TestAccount } from './TestAccount';

export const test = baseTest.extend<{
  settings: Partial<Settings>;
  account: TestAccount;
  secondPage: Page;
}>({
  settings: [{}, { option: true }],

  account: async ({ settings }, provideFixture) =>
    provideFixture(await TestAccount.create(settings)),

  page: ({ page }, provideFixture) => provideCheckedPage(page, provideFixture),

  /** Another phone, with its own storage and network state. */
  secondPage: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await provideCheckedPage(await context.newPage(), provideFixture);
    await context.close();
  },
});

/** Fails a test in which the app throws. */
async function provideCheckedPage(page: Page, provideFixture: (page: Page) => Promise<void>) {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', (error) => uncaughtErrors.push(error));
  // Metro would reload the page when a file is saved during the test.
  await page.routeWebSocket(
    (url) => url.port === String(PORTS.app),
    () => undefined,
  );
  await provideFixture(page);
  expect(uncaughtErrors).toEqual([]);
}
