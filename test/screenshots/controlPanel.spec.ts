import { test } from './fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('control panel', async ({ page, account, t, captureScreen }) => {
  await account.openApp(page);
  await page.getByRole('button', { name: t('meter.prompt.action') }).click();
  await page.locator('#root').getByRole('button', { name: 'Meter 4F21' }).click();
  await page.getByRole('button', { name: t('meter.pairing.sync', { count: 3 }) }).waitFor();
  await page.getByRole('button', { name: 'Drop link' }).click();
  await captureScreen('control-panel');
});
