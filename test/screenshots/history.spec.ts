import { generateDemoWorkouts } from '../../dev/demo/demoAccount';
import { buildPoolWorkout, START_TS } from '../builders/recordBuilders';
import { buildWorkoutFromFixes } from '../builders/workoutBuilders';

import { test } from './fixtures';

test('History with swims', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords({ workouts: generateDemoWorkouts() });
  await account.openApp(page);

  await page.getByRole('tab', { name: t('common.tabs.History') }).click();
  await page.getByRole('group', { name: t('history.filter') }).waitFor();
  await captureScreen('history-list');

  await page.getByRole('radio', { name: t('common.modes.open_water') }).click();
  await captureScreen('history-open-water');
});

test('History with an offline edit', async ({ account, captureScreen, page, t }) => {
  const untrackedWorkout = buildWorkoutFromFixes([], {
    startTs: START_TS - 86_400,
    durationS: 1860,
  });
  await account.pushRecords({ workouts: [buildPoolWorkout(), untrackedWorkout] });
  await account.openApp(page);
  await page.getByRole('button', { name: t('home.lastSwim') }).click();
  await page.getByRole('button', { name: t('common.moreOptions') }).click();
  await page.getByRole('button', { name: t('workout.style.action') }).click();
  await page.getByRole('radio', { name: t('common.styles.back') }).click();
  await page.evaluate(() => phoneFaultStore.setState({ isOffline: true }));
  await page.getByRole('button', { name: t('common.save') }).click();
  // The toast slides in over the back button.
  await page.getByRole('button', { name: t('common.undo') }).hover();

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
