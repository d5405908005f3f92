import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { fetchFitFile } from '../../services/api/exportsApi';
import {
  authorizeAthlete,
  createAthlete,
  openConsentPage,
  waitForExports,
} from '../browser/exportActions';
import { test } from '../browser/fixtures';
import { setLinkState } from '../browser/simulator';
import { buildMeter, buildPoolWorkout } from '../builders/recordBuilders';

const WORKOUT = buildPoolWorkout();

async function downloadFile(page: Page, buttonName: string) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadPromise;
  return readFile(await download.path());
}

test('Strava connects through its consent page', async ({ account, page }) => {
  await account.openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Strava' }).click();

  await authorizeAthlete(await openConsentPage(page, 'Connect'), createAthlete());

  await expect(page.getByRole('button', { name: 'Strava Connected' })).toBeVisible();
});

test('a swim synced from the meter is exported', async ({ account, page }) => {
  await createAthlete().linkAccount(account.http);
  await account.pushRecords({ meters: [buildMeter()] });
  await account.openApp(page);
  await setLinkState(page, { bytesPerSecond: null });

  await page.getByRole('button', { name: 'Sync', exact: true }).click();
  await page.getByRole('button', { name: 'Done', exact: true }).click();

  await page.getByRole('button', { name: 'Last swim' }).click();
  await expect(page.getByText('Sent to Strava')).toBeVisible();
});

test('a failed export reaches the platform after a retry', async ({ account, page }) => {
  const athlete = createAthlete();
  await athlete.linkAccount(account.http);
  await athlete.setBehavior('unavailable');
  await account.pushRecords({ workouts: [WORKOUT] });
  await account.openApp(page);
  await page.getByRole('button', { name: 'Last swim' }).click();
  await page.getByText('Strava wasn’t answering.').waitFor();
  await athlete.setBehavior('normal');

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Sent to Strava')).toBeVisible();
  expect(await athlete.listWorkoutIds()).toEqual([WORKOUT.id]);
});

test('a failed export restarts after an expired link is reconnected', async ({ account, page }) => {
  const athlete = createAthlete();
  await athlete.linkAccount(account.http);
  await athlete.expireTokens();
  await account.pushRecords({ workouts: [WORKOUT] });
  await waitForExports(account, { strava: 'failed' });
  await account.openApp(page);

  await authorizeAthlete(await openConsentPage(page, 'Reconnect'), athlete);

  await expect.poll(() => athlete.listWorkoutIds()).toEqual([WORKOUT.id]);
});

test('a downloaded FIT file has the bytes that the server encoded', async ({ account, page }) => {
  await account.pushRecords({ workouts: [WORKOUT] });
  await account.openApp(page);
  await page.getByRole('button', { name: 'Last swim' }).click();
  await page.getByRole('button', { name: 'Share swim' }).click();

  const bytes = await downloadFile(page, 'FIT file');

  expect(bytes.toString('ascii', 8, 12)).toBe('.FIT');
  expect(bytes).toEqual(Buffer.from(await fetchFitFile(account.http, WORKOUT.id)));
});
