import { expect } from '@playwright/test';

import { test } from '../browser/fixtures';
import { buildMeter } from '../builders/recordBuilders';

test('an edited configuration reaches the meter and the server', async ({ page, account }) => {
  await account.pushRecords({ meters: [buildMeter()] });
  await account.openApp(page);
  await page.getByRole('button', { name: 'Set up your pool' }).click();
  await page.getByRole('radio', { name: '50' }).click();
  await page.getByRole('slider', { name: 'Volume' }).click();
  await page.getByRole('switch', { name: 'Tempo' }).click();

  await page.getByRole('button', { name: 'Send to meter' }).click();

  const expectedConfig = { poolLength: 50, voiceVolume: 5, tempoBpm: 60 };
  await expect(page.getByText(/^Sent · Today/)).toBeVisible();
  expect(await page.evaluate(() => meterLink.meters[0].state.config)).toMatchObject(expectedConfig);
  await expect.poll(() => account.pullRecords()).toMatchObject({ configs: [expectedConfig] });
});
