import { expect } from '@playwright/test';

import { test } from '../browser/fixtures';
import { buildCourse } from '../builders/recordBuilders';
import { buildFixes, buildWorkoutFromFixes } from '../builders/workoutBuilders';

test('a swim that followed a course shows planned against actual', async ({ account, page }) => {
  const workout = buildWorkoutFromFixes(buildFixes(480), { courseId: 'course-1' });
  await account.pushRecords({ workouts: [workout], courses: [buildCourse()] });
  await account.openApp(page);

  await page.getByRole('button', { name: 'Last swim' }).click();

  const map = page.getByRole('img', { name: 'Map of your swim over the course North buoys' });
  await expect(map.locator('polyline').first()).toHaveAttribute('stroke-width', '18');
  await expect(page.getByText('445 m')).toBeVisible();
  await expect(page.getByText('+35 m')).toBeVisible();
});
