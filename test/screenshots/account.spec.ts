import type { Route } from '@playwright/test';

import { buildWorkouts } from '../actions/syncActions';
import { API_URL } from '../browser/environment';
import { pressButton } from '../browser/pressButton';
import { buildCourse, buildMeter, buildProgram } from '../builders/recordBuilders';

import { test } from './fixtures';

test('backup states', async ({ account, context, page, t, captureScreen }) => {
  await account.openApp(page);
  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
  await context.setOffline(true);
  await page.getByRole('switch', { name: t('settings.homeChart') }).click();
  await pressButton(page, t('account.signOut.label'));
  await page.getByText(t('account.signOut.title')).waitFor();
  await captureScreen('account-sign-out');

  await pressButton(page, t('common.cancel'));
  await page.getByText(account.credentials.email).scrollIntoViewIfNeeded();
  await page.getByText(t('backup.failures.offline')).waitFor();
  await captureScreen('account-backup-offline');

  await page.route(`${API_URL}/sync`, (route) => route.fulfill({ status: 422 }));
  await context.setOffline(false);
  await page.getByText(t('backup.rejected.message')).waitFor();
  await captureScreen('account-backup-rejected');

  await page.route(`${API_URL}/sync`, () => undefined);
  await pressButton(page, t('common.retry'));
  await page.getByText(t('backup.running')).waitFor();
  await captureScreen('account-backup-running');

  await page.getByText(t('backup.paused')).hover();
  await captureScreen('account-backup-timeout');
});

test('account screens', async ({ account, page, t, captureScreen }) => {
  await account.pushRecords({
    workouts: buildWorkouts(42),
    programs: [buildProgram()],
    courses: [buildCourse()],
  });
  await account.openApp(page);
  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
  await pressButton(page, t('account.changePassword.title'));
  await page.getByText(t('account.changePassword.heading')).waitFor();
  await captureScreen('account-change-password');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('account.deleteAccount.title'));
  await page.getByLabel(t('auth.password'), { exact: true }).fill('incorrect');
  await captureScreen('account-delete');

  await pressButton(page, t('account.deleteAccount.submit'));
  await page.getByText(t('auth.errors.passwordIncorrect')).waitFor();
  await captureScreen('account-delete-incorrect');

  await page.getByLabel(t('auth.password'), { exact: true }).fill(account.credentials.password);
  await pressButton(page, t('account.deleteAccount.submit'));
  await page.getByText(t('auth.signIn.deletedTitle')).waitFor();
  await captureScreen('account-deleted');
});

test('restore', async ({ account, page, t, captureScreen }) => {
  await account.pushRecords({ workouts: buildWorkouts(320), meters: [buildMeter()] });
  const isLaterPage = (url: URL) => url.searchParams.has('since');
  const secondPage = new Promise<Route>((resolve) => void page.route(isLaterPage, resolve));
  await account.signIn(page);
  const pendingRoute = await secondPage;
  await page.getByText(t('backup.restore.message')).waitFor();
  await captureScreen('account-restore');

  await page.route(isLaterPage, (route) => route.abort());
  await pendingRoute.abort();
  await page.getByText(t('backup.restore.paused')).waitFor();
  await captureScreen('account-restore-paused');

  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
  await page.getByText(t('exports.history.restoring')).scrollIntoViewIfNeeded();
  await captureScreen('exports-settings-restoring');
});
