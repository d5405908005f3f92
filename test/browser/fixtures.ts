import { test as baseTest, expect } from '@playwright/test';

import { PORTS } from './environment';
import { TestAccount } from './TestAccount';
import type { Settings } from '../../domain/entities';

export const test = baseTest.extend<{ settings: Partial<Settings>; account: TestAccount }>({
  settings: [{}, { option: true }],

  account: async ({ settings }, provideFixture) =>
    provideFixture(await TestAccount.create(settings)),

  /** Fails a test in which the app throws. */
  page: async ({ page }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    // Metro would reload the page when a file is saved during the test.
    await page.routeWebSocket(
      (url) => url.port === String(PORTS.app),
      () => undefined,
    );
    await provideFixture(page);
    expect(uncaughtErrors).toEqual([]);
  },
});
