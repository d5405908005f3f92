import { expect } from '@playwright/test';
import { range } from 'd3-array';

import { test } from '../browser/fixtures';
import { dragStep } from '../browser/stepList';
import { buildThresholdProgram } from '../builders/programBuilders';
import { buildMeter, buildStep } from '../builders/recordBuilders';

const STEP_TITLE_PATTERN = / m [a-z]+$/;

test.beforeEach(async ({ account, page }) => {
  await account.pushRecords({ meters: [buildMeter()], programs: [buildThresholdProgram()] });
  await account.openApp(page);
  await page.getByRole('tab', { name: 'Programs' }).click();
  await page.getByRole('button', { name: /^Threshold 100s/ }).click();
});

test('dragging a step by its handle reorders the program', async ({ page }) => {
  await dragStep(page, 0, 2);
  await page.mouse.up();

  await expect(page.getByText(STEP_TITLE_PATTERN)).toHaveText([
    '10 × 100 m freestyle',
    '200 m breaststroke',
    '400 m freestyle',
  ]);
});

test('a step can be dragged in a scrolled list', async ({ account, page }) => {
  const steps = range(1, 21).map((number) => buildStep({ value: number * 25 }));
  const updatedAt = '2026-09-02T12:00:00.000Z';
  await account.pushRecords({ programs: [buildThresholdProgram({ steps, updatedAt })] });
  await page.getByText('500 m freestyle').scrollIntoViewIfNeeded();

  await dragStep(page, 18, 16);
  await page.mouse.up();

  await expect(page.getByText(STEP_TITLE_PATTERN).nth(16)).toHaveText('475 m freestyle');
});

test('a step can be opened after a tap on a handle', async ({ page }) => {
  await page.getByTestId('drag-handle').first().click();

  await page.getByText('200 m breaststroke').click();

  await expect(page.getByRole('heading', { name: 'Step 3 of 3' })).toBeVisible();
});

test('a sent program is stored on the meter', async ({ page }) => {
  await page.getByRole('button', { name: 'Send to meter' }).click();

  await expect
    .poll(() => page.evaluate(() => meterLink.meters[0].state.programs))
    .toMatchObject([{ name: 'Threshold 100s', steps: [{}, { paceS100: 95.3 }, {}] }]);
});

test.describe('beside the control panel', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test.beforeEach(async ({ page }) => {
    await page.getByRole('button', { name: 'Send to meter' }).click();
  });

  test('swimming a program shows its cues', async ({ page }) => {
    await page.getByRole('button', { name: 'Swim program' }).click();

    await expect(page.getByText('Warm-up. 400 metres freestyle.')).toBeVisible();
  });

  test('a synced swim shows the pace of each set against its target', async ({ page }) => {
    await page.getByRole('button', { name: 'Swim program' }).click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await page.getByRole('tab', { name: 'Home' }).click();
    await page.getByRole('button', { name: 'Sync', exact: true }).click();
    await page.getByRole('button', { name: 'See History' }).click();

    await page
      .getByRole('button', { name: /^1,600 m/ })
      .first()
      .click();

    await expect(page.getByText(/^Target pace met in \d+ of 10 sets$/)).toBeVisible();
    await expect(page.getByText(/^Target 1:35.3 · /).first()).toBeVisible();
  });
});
