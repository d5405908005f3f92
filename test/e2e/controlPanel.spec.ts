import { expect, type Page } from '@playwright/test';

import { test } from '../browser/fixtures';
import { buildMeter } from '../builders/recordBuilders';

test.use({ viewport: { width: 900, height: 900 } });

function getPanel(page: Page) {
  return page.getByRole('complementary', { name: 'Meter simulator' });
}

function pressPanelButton(page: Page, name: string) {
  return getPanel(page).getByRole('button', { name, exact: true }).click();
}

test('the panel and the phone are centred side by side', async ({ page }) => {
  await page.goto('/');

  expect(await getPanel(page).boundingBox()).toMatchObject({ x: 439, width: 444 });
  expect(await page.locator('#root').boundingBox()).toMatchObject({ x: 17, width: 390 });
});

test('a window under 900 px has no panel', async ({ page }) => {
  await page.goto('/');
  await getPanel(page).waitFor();

  await page.setViewportSize({ width: 899, height: 900 });

  await expect(getPanel(page)).toBeHidden();
});

test('a recorded workout survives a reload', async ({ page, account }) => {
  await account.pushRecords({ meters: [buildMeter()] });
  await account.openApp(page);
  await pressPanelButton(page, 'Pool');

  await page.reload();

  await expect(page.getByText('4 new swims waiting')).toBeVisible();
});

test('an injected fault drops the link during a sync', async ({ page, account }) => {
  await account.pushRecords({ meters: [buildMeter()] });
  await account.openApp(page);
  await pressPanelButton(page, 'Drop link');

  await page.getByRole('button', { name: 'Sync', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Connection lost' })).toBeVisible();
});
