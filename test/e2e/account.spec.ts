import { expect } from '@playwright/test';

import { postLogin } from '../../services/api/authApi';
import { API_URL } from '../browser/environment';
import { test } from '../browser/fixtures';
import { readResetCode } from '../readResetCode';

test('resets a forgotten password with the emailed code', async ({ account, page }) => {
  const { email } = account.credentials;
  await page.goto('/');
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code').fill(await readResetCode(API_URL, email));
  await page.getByLabel('New password').fill('open-water-750');

  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const session = await postLogin(account.http, { email, password: 'open-water-750' });
  expect(session.user.email).toBe(email);
});

test('deletes the account', async ({ account, page }) => {
  await account.openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Password', { exact: true }).fill(account.credentials.password);

  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(postLogin(account.http, account.credentials)).rejects.toMatchObject({ status: 401 });
});
