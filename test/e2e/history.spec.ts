import { expect } from '@playwright/test';

import { buildWorkouts } from '../actions/syncActions';
import { test } from '../browser/fixtures';

test('History mounts a bounded number of rows after a long scroll', async ({ account, page }) => {
  await account.pushRecords({ workouts: buildWorkouts(120) });
  await account.openApp(page);
  await page.getByRole('tab', { name: 'History' }).click();
  const rowCaptions = page.getByText(/ · Pool$/);
  await rowCaptions.first().hover();

  while ((await page.getByText('May 15 · Pool').count()) === 0) await page.mouse.wheel(0, 1000);

  await expect.poll(() => rowCaptions.count()).toBeLessThan(80);
});
