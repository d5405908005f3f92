import { generateDemoWorkouts } from '../../dev/demo/demoAccount';
import { buildPoolWorkout } from '../builders/recordBuilders';

import { test } from './fixtures';

test('History with swims', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords({ workouts: generateDemoWorkouts() });
  await account.openApp(page);

  await page.getByRole('tab', { name: t('common.tabs.History') }).click();
  await page.getByRole('group', { name: t('history.filter') }).waitFor();
  await captureScreen('history-list');
});

test('History with an offline edit', async ({ account, captureScreen, context, page, t }) => {
  await account.pushRecords({ workouts: [buildPoolWorkout()] });
  await account.openApp(page);
  await page.getByRole('button', { name: t('home.lastSwim') }).click();
  await page.getByRole('button', { name: t('common.moreOptions') }).click();
  await page.getByRole('button', { name: t('workout.style.action') }).click();
  await page.getByRole('radio', { name: t('common.styles.back') }).click();
  await context.setOffline(true);
  await page.getByRole('button', { name: t('common.save') }).click();

  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await page.getByRole('tab', { name: t('common.tabs.History') }).click();
  await captureScreen('history-marks');
});

test('History without swims', async ({ account, captureScreen, page, t }) => {
  await account.openApp(page);

  await page.getByRole('tab', { name: t('common.tabs.History') }).click();
  await page.getByText(t('history.empty.message')).waitFor();
  await captureScreen('history-empty');
});

test('History without a match', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords({ workouts: [buildPoolWorkout()] });
  await account.openApp(page);

  await page.getByRole('tab', { name: t('common.tabs.History') }).click();
  await page.getByRole('radio', { name: t('common.modes.open_water') }).click();
  await captureScreen('history-no-match');
});
