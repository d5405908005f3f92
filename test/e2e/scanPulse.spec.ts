import { expect } from '@playwright/test';

import { test } from '../browser/fixtures';

for (const [reducedMotion, expectedCount] of [
  ['no-preference', 2],
  ['reduce', 0],
] as const) {
  test(`the scan runs ${expectedCount} animations with reducedMotion ${reducedMotion}`, async ({
    page,
    account,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await account.openApp(page);

    await page.getByRole('button', { name: 'Find my meter' }).click();
    await page.getByText('Choose your meter').waitFor();

    await expect
      .poll(() => page.evaluate(() => document.getAnimations().length))
      .toBe(expectedCount);
  });
}
