import { expect } from '@playwright/test';

import { test } from '../browser/fixtures';
import { buildLap } from '../builders/recordBuilders';
import { buildWorkoutFromLaps } from '../builders/workoutBuilders';

test.beforeEach(async ({ account, page }) => {
  const laps = [buildLap(), buildLap({ durationS: 60, strokes: 32 }), buildLap()];
  await account.pushRecords({ workouts: [buildWorkoutFromLaps(laps)] });
  await account.openApp(page);
  await page.getByRole('button', { name: 'Last swim' }).click();
});

test('a tap on the chart selects the lap under it', async ({ page }) => {
  await page.getByRole('slider', { name: 'Pace of each lap' }).click();

  await expect(page.getByText('Lap 2 · 25 m · 1:00.0')).toBeVisible();
});

test('an applied fix reaches the server with the original recording', async ({ account, page }) => {
  await page.getByRole('button', { name: 'Review' }).click();

  await page.getByRole('button', { name: 'Apply fix' }).click();

  await expect
    .poll(async () => (await account.pullRecords()).workouts[0])
    .toMatchObject({
      distanceM: 100,
      segments: [{ laps: [{}, { isConfirmed: true }, { isConfirmed: true }, {}] }],
      originalRecording: { segments: [{ laps: [{}, { durationS: 60 }, {}] }] },
    });
});
