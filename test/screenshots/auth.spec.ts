import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { postChangePassword } from '../../services/api/authApi';
import { API_URL } from '../browser/environment';
import { pressButton } from '../browser/pressButton';

import { test as screenshotTest } from './fixtures';

/** Before sign-in, the app uses the phone's language. */
const test = screenshotTest.extend({
  locale: ({ settings }, provideFixture) => provideFixture(settings.language ?? 'en-GB'),
});

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function fillCredentials(page: Page, t: TFunction, email: string, password: string) {
  await fillField(page, t('auth.email'), email);
  await fillField(page, t('auth.password'), password);
}

test('sign in', async ({ page, context, account, t, captureScreen }) => {
  await page.goto('/');
  await page.getByText(t('auth.signIn.tagline')).waitFor();
  await captureScreen('auth-sign-in');

  await fillCredentials(page, t, account.credentials.email, 'incorrect-1');
  await pressButton(page, t('auth.signIn.submit'));
  await page.getByText(t('auth.errors.credentialsIncorrect')).waitFor();
  await captureScreen('auth-sign-in-incorrect');

  await context.setOffline(true);
  await pressButton(page, t('auth.signIn.submit'));
  await page.getByText(t('common.errors.offline.title')).waitFor();
  await captureScreen('auth-sign-in-offline');

  await context.setOffline(false);
  await page.route(`${API_URL}/auth/login`, (route) => route.fulfill({ status: 429 }));
  await pressButton(page, t('auth.signIn.submit'));
  await page.getByText(t('common.errors.rateLimited.title')).waitFor();
  await captureScreen('auth-sign-in-rate-limited');
});

test('expired session', async ({ page, account, t, captureScreen }) => {
  const { email, password } = account.credentials;
  await page.goto('/');
  await fillCredentials(page, t, email, password);
  await pressButton(page, t('auth.signIn.submit'));
  await page.getByRole('tablist').waitFor();

  await postChangePassword(account.http, { currentPassword: password, newPassword: 'another-one' });
  await page.getByText(t('auth.signIn.expiredTitle')).waitFor();
  await captureScreen('auth-sign-in-expired');
});

test('sign up', async ({ page, account, t, captureScreen }) => {
  await page.goto('/');
  await pressButton(page, t('auth.signIn.createAccount'));
  await page.getByText(t('auth.signUp.heading')).waitFor();
  await captureScreen('auth-sign-up');

  await fillCredentials(page, t, 'swimmer@example', 'short');
  await pressButton(page, t('auth.signUp.submit'));
  await page.getByText(t('auth.errors.emailMalformed')).waitFor();
  await captureScreen('auth-sign-up-invalid');

  await fillCredentials(page, t, account.credentials.email, account.credentials.password);
  await pressButton(page, t('auth.signUp.submit'));
  await page.getByText(t('auth.errors.accountExists')).waitFor();
  await captureScreen('auth-sign-up-exists');
});

test('password reset', async ({ page, account, t, captureScreen }) => {
  await page.goto('/');
  await fillField(page, t('auth.email'), account.credentials.email);
  await pressButton(page, t('auth.signIn.forgotPassword'));
  await page.getByText(t('auth.forgotPassword.heading')).waitFor();
  await captureScreen('auth-forgot-password');

  await pressButton(page, t('auth.forgotPassword.submit'));
  await page.getByText(t('auth.resetPassword.heading')).waitFor();
  await captureScreen('auth-reset-password');

  await fillField(page, t('auth.resetPassword.code'), '1234 5678');
  await fillField(page, t('auth.newPassword'), 'open-water-750');
  await pressButton(page, t('auth.resetPassword.submit'));
  await page.getByText(t('auth.errors.codeIncorrect')).waitFor();
  await captureScreen('auth-reset-password-incorrect');
});
