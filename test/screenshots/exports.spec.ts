import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { generatePoolSwim } from '../../dev/demo/poolSwim';
import {
  authorizeAthlete,
  createAthlete,
  openConsentPage,
  waitForExports,
} from '../browser/exportActions';
import { buildMeter, buildPoolWorkout, START_TS } from '../builders';
import { buildLakeWorkout } from '../courseBuilders';
import { buildWorkoutFromFixes } from '../workoutBuilders';

import { test } from './fixtures';

const POOL_WORKOUT = buildPoolWorkout(generatePoolSwim({ seed: 6, startTs: START_TS }));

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

test.beforeEach(({ account }) => account.pushSettings({ weightKg: 68 }));

test('connecting and disconnecting', async ({ account, captureScreen, page, t }) => {
  // Each return from the consent page loads the app again, in the pop-up.
  test.slow();
  await account.pushRecords({ workouts: [POOL_WORKOUT] });
  await createAthlete().linkAccount(account.http, 'intervals_icu');
  await account.openApp(page);
  await openExportSettings(page, t);
  await page.getByText(t('exports.link.states.disconnected.label')).waitFor();
  await captureScreen('exports-settings');

  await clickButton(page, 'Strava');
  await captureScreen('exports-sheet-disconnected');

  const consentPage = await openConsentPage(page, t('exports.link.connect'));
  await captureScreen('exports-connecting');

  await consentPage.getByLabel('Upload activities').uncheck();
  await authorizeAthlete(consentPage, createAthlete());
  await page.getByText(t('exports.link.failures.missing_scope.title')).waitFor();
  await captureScreen('exports-missing-scope');

  await clickButton(await openConsentPage(page, t('common.retry')), 'Cancel');
  await page.getByText(t('exports.link.failures.declined.message')).waitFor();
  await captureScreen('exports-declined');

  await page.route('**/exports/links/strava', (route) => route.fulfill({ status: 502 }));
  await authorizeAthlete(await openConsentPage(page, t('common.retry')), createAthlete());
  await page.getByText(t('exports.link.failures.unavailable.message')).waitFor();
  await captureScreen('exports-platform-unavailable');

  await clickButton(page, t('exports.link.notNow'));
  await clickButton(page, 'intervals.icu');
  await captureScreen('exports-sheet-connected');

  await clickButton(page, t('exports.disconnect.action'));
  await captureScreen('exports-disconnect');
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

test('a failed and an outdated export', async ({ account, captureScreen, page, t }) => {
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
  await captureScreen('exports-workout-outdated-and-failed');

  await clickButton(page, t('exports.share.title'));
  await captureScreen('exports-share-pool');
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
  await clickButton(page, t('common.moreOptions'));
  await clickButton(page, t('workout.style.action'));
  await page.getByRole('radio', { name: t('common.styles.breast') }).click();
  await clickButton(page, t('common.save'));
  await page.getByText(t('exports.states.not_backed_up.message')).waitFor();
  await captureScreen('exports-workout-not-backed-up');
});

test('sharing a swim without a GPS fix', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords({ workouts: [buildWorkoutFromFixes([], { durationS: 1860 })] });
  await account.openApp(page);
  await clickButton(page, t('home.lastSwim'));
  await clickButton(page, t('exports.share.title'));
  await captureScreen('exports-share-no-track');
});
