import { generateDemoWorkouts } from '../../dev/demo/demoAccount';
import { buildPoolWorkout } from '../builders';

import { test } from './fixtures';

test('History with swims', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords({ workouts: generateDemoWorkouts() });
  await account.openApp(page);

  await page.getByRole('tab', { name: t('common.tabs.History') }).click();
  await page.getByRole('group', { name: t('history.filter') }).waitFor();
  await captureScreen('history-list');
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
