import { expect } from '@playwright/test';

import { test } from '../browser/fixtures';
import { createCredentials } from '../browser/TestAccount';
import { buildMeter, buildPoolWorkout } from '../builders/recordBuilders';

test.use({ locale: 'en-US' });

test('defaults a new US account to imperial units and Sunday', async ({ page }) => {
  const { email, password } = createCredentials();
  await page.goto('/');
  await page.getByRole('button', { name: 'Create a free account' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Create account' }).click();

  await page.getByRole('tab', { name: 'Settings' }).click();

  await expect(page.getByLabel('Units').locator(':checked')).toHaveText('Imperial');
  await expect(page.getByLabel('Week starts on').locator(':checked')).toHaveText('Sunday');
});

test('applies a change of units on another phone', async ({ account, page, secondPage }) => {
  await account.pushRecords({ meters: [buildMeter()], workouts: [buildPoolWorkout()] });
  await account.pushSettings({ weeklyGoalM: 9144 });
  await Promise.all([account.openApp(page), account.openApp(secondPage)]);
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.getByLabel('Units').selectOption('Imperial');

  await expect(secondPage.getByText(/your 10,000\syd goal/)).toBeVisible();
});

test('keeps the dark appearance after a restart', async ({ account, page }) => {
  await account.openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByLabel('Appearance').selectOption('Dark');
  await expect(page.getByLabel('Appearance')).toHaveValue('dark');

  await page.reload();

  const title = page.getByRole('heading', { name: 'Lanecall' });
  await expect(title).toHaveCSS('color', 'rgb(255, 255, 255)');
});
