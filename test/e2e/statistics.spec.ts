import { expect } from '@playwright/test';

import { test } from '../browser/fixtures';
import { buildDatedWorkout } from '../builders/statisticsBuilders';

const FIRST_BAR = { x: 4, y: 80 };

test.beforeEach(async ({ account, page }) => {
  await account.pushRecords({
    workouts: [
      buildDatedWorkout('2023-05-01'),
      buildDatedWorkout('2023-05-03'),
      buildDatedWorkout('2024-05-01'),
    ],
  });
  await account.openApp(page);
  await page.getByRole('button', { name: 'Statistics' }).click();
  await page.getByRole('radio', { name: 'All' }).click();
});

test('a tap on a bar selects it', async ({ page }) => {
  const chart = page.getByRole('slider', { name: 'Distance by year' });

  await chart.click({ position: FIRST_BAR });

  await expect(chart).toHaveAttribute('aria-valuetext', '2023: 1.0 km');
});

test('a second tap on a bar clears the selection', async ({ page }) => {
  const chart = page.getByRole('slider', { name: 'Distance by year' });
  await chart.click({ position: FIRST_BAR });
  await page.getByRole('button', { name: '2 swims' }).waitFor();

  await chart.click({ position: FIRST_BAR });

  await expect(page.getByRole('button', { name: '2 swims' })).toBeHidden();
});

test('a drag selects the bar where it ends', async ({ page }) => {
  const chart = page.getByRole('slider', { name: 'Distance by year' });

  await chart.dragTo(chart, { targetPosition: FIRST_BAR, steps: 10 });

  await expect(chart).toHaveAttribute('aria-valuetext', '2023: 1.0 km');
});
