import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { generatePoolSwim } from '../../dev/demo/poolSwim';
import { API_URL } from '../browser/environment';
import { createAthlete, waitForExports } from '../browser/exportActions';
import { buildLakeWorkout } from '../builders/courseBuilders';
import { buildMeter, buildPoolWorkout, START_TS } from '../builders/recordBuilders';
import { buildWorkoutFromFixes } from '../builders/workoutBuilders';

import { test } from './fixtures';

const POOL_WORKOUT = buildPoolWorkout(generatePoolSwim({ seed: 6, startTs: START_TS }));
const LINK_FAILURE_STATUSES = [
  ['consent_expired', 400],
  ['missing_scope', 403],
  ['unavailable', 502],
] as const;

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click();
}

function scrollToCenter(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function openExportSettings(page: Page, t: TFunction) {
  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
  await scrollToCenter(page.getByText(t('exports.history.action')));
}

async function changeStyle(page: Page, t: TFunction) {
  await clickButton(page, t('common.moreOptions'));
  await clickButton(page, t('workout.style.action'));
  await page.getByRole('radio', { name: t('common.styles.breast'), exact: true }).click();
  await clickButton(page, t('common.save'));
  await page.getByRole('button', { name: t('common.save') }).waitFor({ state: 'hidden' });
}

/** Skips the consent pop-up, which would load the app again. Without `query` it stays open. */
function stubConsentPage(page: Page, query?: string) {
  return page.evaluate((redirectQuery) => {
    previewBrowser.openAuthorizationPage = () =>
      new Promise((resolve) => {
        if (redirectQuery) resolve(`${previewBrowser.returnUrl}?${redirectQuery}`);
      });
  }, query);
}

test.beforeEach(({ account }) => account.pushSettings({ weightKg: 68 }));

test('connecting and disconnecting', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords({ workouts: [POOL_WORKOUT] });
  await createAthlete().linkAccount(account.http, 'intervals_icu');
  await account.openApp(page);
  await openExportSettings(page, t);
  await page.getByText(t('exports.link.states.disconnected.label')).waitFor();
  await captureScreen('exports-settings');

  await clickButton(page, 'Strava');
  await captureScreen('exports-sheet-disconnected');

  await stubConsentPage(page);
  await clickButton(page, t('exports.link.connect'));
  await captureScreen('exports-connecting');

  await clickButton(page, 'intervals.icu');
  await captureScreen('exports-sheet-connected');

  await clickButton(page, t('exports.disconnect.action'));
  await captureScreen('exports-disconnect');
});

test('connection failures', async ({ account, captureScreen, page, t }) => {
  await account.openApp(page);
  await openExportSettings(page, t);
  await stubConsentPage(page, 'state=1');
  await clickButton(page, 'Strava');
  await clickButton(page, t('exports.link.connect'));
  await page.getByText(t('exports.link.failures.declined.message')).waitFor();
  await captureScreen('exports-failure-declined');

  await stubConsentPage(page, 'code=1&state=1');
  for (const [failure, status] of LINK_FAILURE_STATUSES) {
    await page.route('**/exports/links/strava', (route) => route.fulfill({ status }));
    await clickButton(page, t('common.retry'));
    await page.getByText(t(`exports.link.failures.${failure}.title`, { name: 'Strava' })).waitFor();
    await captureScreen(`exports-failure-${failure}`);
  }
});

test('the platform list without platforms', async ({ account, captureScreen, page, t }) => {
  await account.openApp(page);
  await page.evaluate(() => phoneFaultStore.setState({ isOffline: true }));
  await openExportSettings(page, t);
  await page.getByText(t('exports.platforms.loadFailed')).waitFor();
  await captureScreen('exports-settings-offline');

  await page.route('**/exports/platforms', async (route) => {
    await captureScreen('exports-settings-loading');
    await route.fulfill({ json: [] });
  });
  await page.evaluate(() => phoneFaultStore.setState({ isOffline: false }));
  await page.getByText(t('exports.platforms.none.title')).waitFor();
  await captureScreen('exports-settings-none');
});

test('an expired link', async ({ account, captureScreen, page, t }) => {
  const athlete = createAthlete();
  await athlete.linkAccount(account.http);
  await athlete.expireTokens();
  await athlete.linkAccount(account.http, 'intervals_icu');
  await account.pushRecords({ workouts: [POOL_WORKOUT], meters: [buildMeter()] });
  await waitForExports(account, { strava: 'failed', intervals_icu: 'done' });
  await account.openApp(page);
  await captureScreen('exports-home-expired');

  await clickButton(page, t('home.lastSwim'));
  await page.getByText(/intervals\.icu/).scrollIntoViewIfNeeded();
  await captureScreen('exports-workout-expired-and-done');

  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await openExportSettings(page, t);
  await captureScreen('exports-settings-expired');

  await clickButton(page, 'Strava');
  await captureScreen('exports-sheet-expired');
});

test('a failed export, and one that preceded an edit', async ({
  account,
  captureScreen,
  page,
  t,
}) => {
  const athlete = createAthlete();
  await athlete.linkAccount(account.http, 'intervals_icu');
  await athlete.setBehavior('rejecting');
  await athlete.linkAccount(account.http);
  await account.pushRecords({ workouts: [POOL_WORKOUT] });
  await waitForExports(account, { strava: 'done', intervals_icu: 'failed' });
  await account.pushRecords({
    workouts: [{ ...POOL_WORKOUT, style: 'mixed', updatedAt: new Date().toISOString() }],
  });
  await account.openApp(page);
  await clickButton(page, t('home.lastSwim'));
  await scrollToCenter(page.getByRole('button', { name: t('common.retry') }));
  await captureScreen('exports-workout-edited-and-failed');

  await clickButton(page, t('exports.share.title'));
  await captureScreen('exports-share-pool');
});

test('an unavailable platform, and a rejected backup', async ({
  account,
  captureScreen,
  page,
  t,
}) => {
  const athlete = createAthlete();
  await athlete.linkAccount(account.http);
  await athlete.setBehavior('unavailable');
  await account.pushRecords({ workouts: [POOL_WORKOUT] });
  await account.openApp(page);
  await clickButton(page, t('home.lastSwim'));
  await scrollToCenter(page.getByRole('button', { name: t('common.retry') }));
  await captureScreen('exports-workout-unavailable');

  await page.route(`${API_URL}/sync`, (route) => route.fulfill({ status: 422 }));
  await changeStyle(page, t);
  await clickButton(page, t('common.retry'));
  await page.getByText(t('exports.backupRejected.title')).hover();
  await captureScreen('exports-backup-rejected');
});

test('an earlier open water swim', async ({ account, captureScreen, page, t }) => {
  const athlete = createAthlete();
  await account.pushRecords({ workouts: [buildLakeWorkout()] });
  await athlete.linkAccount(account.http);
  await athlete.linkAccount(account.http, 'intervals_icu');
  await athlete.setBehavior('rate_limited');
  await account.openApp(page);
  await clickButton(page, t('home.lastSwim'));
  await clickButton(page, t('exports.send'));
  await page.getByText(t('exports.states.pending.message')).waitFor();
  await captureScreen('exports-workout-not-sent-and-pending');

  await clickButton(page, t('exports.share.title'));
  await captureScreen('exports-share-open-water');

  await clickButton(page, t('common.close'));
  await page.evaluate(() => phoneFaultStore.setState({ isOffline: true }));
  await changeStyle(page, t);
  await page.getByText(t('exports.states.not_backed_up.message')).waitFor();
  await captureScreen('exports-workout-not-backed-up');
});

test('sharing a swim without a GPS fix', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords({ workouts: [buildWorkoutFromFixes([], { durationS: 1860 })] });
  await account.openApp(page);
  await clickButton(page, t('home.lastSwim'));
  await clickButton(page, t('exports.share.title'));
  await captureScreen('exports-share-no-track');

  await page.route('**/fit', () => undefined);
  await clickButton(page, t('exports.share.fit.label'));
  await captureScreen('exports-share-downloading');
});
