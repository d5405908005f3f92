import { expect, type Page } from '@playwright/test';

import { createScriptClient } from '../../dev/demo/demoAccount';
import { postLogin } from '../../services/api/authApi';
import { fetchChangePage } from '../../services/api/syncApi';
import { API_URL } from '../browser/environment';
import { test } from '../browser/fixtures';
import { createCredentials } from '../browser/TestAccount';

/** Returns the credentials of the new account. */
async function signUpPairAndSync(page: Page) {
  const credentials = createCredentials();
  await page.goto('/');
  await page.getByRole('button', { name: 'Create a free account' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(credentials.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(credentials.password);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('button', { name: 'Find my meter' }).click();
  await page.getByRole('button', { name: 'Meter 4F21' }).click();
  await page.getByRole('button', { name: 'Sync 3 new swims' }).click();
  await page.getByText('Saved on this phone and backed up').waitFor();
  return credentials;
}

function getHistoryRows(page: Page) {
  return page.getByRole('button', { name: /· (Pool|Open water) (Free|Back|Breast|Fly|Mixed)$/ });
}

test('a new user’s first sync puts three workouts in History and on the server', async ({
  page,
}) => {
  const credentials = await signUpPairAndSync(page);

  await page.getByRole('button', { name: 'See History' }).click();

  await expect(getHistoryRows(page)).toHaveCount(3);
  const { token } = await postLogin(createScriptClient(API_URL), credentials);
  const { workouts } = await fetchChangePage(createScriptClient(API_URL, token), null);
  expect(workouts).toHaveLength(3);
});

test('synced workouts survive a reload without the server', async ({ page }) => {
  await signUpPairAndSync(page);
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.reload();
  await page.getByRole('tab', { name: 'History' }).click();

  await expect(getHistoryRows(page)).toHaveCount(3);
});
