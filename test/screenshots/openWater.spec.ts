import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { FOLLOWED_DEMO_COURSE, LAKE_START } from '../../dev/demo/demoCourses';
import { removeMap } from '../browser/previewMap';
import { buildLakeWorkout } from '../builders/courseBuilders';
import { START_TS } from '../builders/recordBuilders';
import { buildFixes, buildWorkoutFromFixes } from '../builders/workoutBuilders';

import { test } from './fixtures';

const LAKE_LENGTH = [
  LAKE_START,
  { lat: 45.853, lon: 6.173 },
  { lat: 45.832, lon: 6.208 },
  { lat: 45.8, lon: 6.224 },
];
const THREE_LAKE_LENGTHS = [...LAKE_LENGTH, LAKE_LENGTH[2], LAKE_LENGTH[1], ...LAKE_LENGTH];
/** Holds the best distance, so that a later swim has no trophy. */
const LONGER_WORKOUT = buildWorkoutFromFixes(buildFixes(3000), { startTs: START_TS - 86_400 });

async function openLastSwim(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('home.lastSwim') }).click();
  await page.getByRole('heading', { name: t('workout.titles.open_water') }).waitFor();
}

test('an open water swim', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords({
    workouts: [buildLakeWorkout({ ...FOLLOWED_DEMO_COURSE, id: null }), LONGER_WORKOUT],
  });
  await account.openApp(page);
  await openLastSwim(page, t);
  await captureScreen('open-water-detail');

  await page.getByRole('radio', { name: /^250/ }).click();
  await page.getByRole('checkbox').nth(2).click();
  await captureScreen('open-water-selected-split');
});

test('a swim that followed a course', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords({ workouts: [buildLakeWorkout()], courses: [FOLLOWED_DEMO_COURSE] });
  await account.openApp(page);
  await openLastSwim(page, t);
  await captureScreen('open-water-course');
});

test('a 12-hour swim', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords({
    workouts: [buildLakeWorkout({ id: null, waypoints: THREE_LAKE_LENGTHS })],
  });
  await account.openApp(page);
  await openLastSwim(page, t);
  await captureScreen('open-water-12-hours');
});

test('a swim without a GPS fix', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords({ workouts: [buildWorkoutFromFixes([], { durationS: 1860 })] });
  await account.openApp(page);
  await openLastSwim(page, t);
  await captureScreen('open-water-no-fix');
});

test('a swim on a phone without a map', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords({ workouts: [buildLakeWorkout()] });
  await removeMap(page);
  await account.openApp(page);
  await openLastSwim(page, t);
  await captureScreen('open-water-no-map');
});
