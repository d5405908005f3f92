import { expect, type Page } from '@playwright/test';

import { test } from '../browser/fixtures';
import { buildMeter, buildPoolWorkout } from '../builders/recordBuilders';

function getWorkoutRows(page: Page) {
  return page.getByRole('button', { name: /· (Pool|Open water)/ });
}

function openHistory(page: Page) {
  return page.getByRole('tab', { name: 'History' }).click();
}

async function deleteOnlyWorkout(page: Page) {
  await openHistory(page);
  await getWorkoutRows(page).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Delete swim' }).click();
  await page.getByLabel('Delete this swim?').getByRole('button', { name: 'Delete' }).click();
}

test('shows the swims that one phone syncs on the other', async ({ account, page, secondPage }) => {
  await account.pushRecords({ meters: [buildMeter()] });
  await Promise.all([account.openApp(page), account.openApp(secondPage)]);
  await openHistory(secondPage);

  await page.getByRole('button', { name: 'Sync', exact: true }).click();

  await expect(getWorkoutRows(secondPage)).toHaveCount(3);
});

test.describe('with one swim on both phones', () => {
  test.beforeEach(async ({ account, page, secondPage }) => {
    await account.pushRecords({ workouts: [buildPoolWorkout()] });
    await Promise.all([account.openApp(page), account.openApp(secondPage)]);
    await openHistory(page);
    await getWorkoutRows(page).waitFor();
  });

  test('removes it when the other phone deletes it', async ({ page, secondPage }) => {
    await deleteOnlyWorkout(secondPage);

    await expect(getWorkoutRows(page)).toHaveCount(0);
  });

  test('delivers an offline deletion when that phone reconnects', async ({ page, secondPage }) => {
    await secondPage.context().setOffline(true);
    await deleteOnlyWorkout(secondPage);
    await secondPage.getByText('Swim deleted').waitFor();

    await secondPage.context().setOffline(false);

    await expect(getWorkoutRows(page)).toHaveCount(0);
  });
});
