import { expect } from '@playwright/test';

import { test } from '../browser/fixtures';
import { pressButton } from '../browser/pressButton';
import { buildProgram } from '../builders/recordBuilders';

/** The part of an iPhone SE's screen that is above its keyboard. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 375, height: 400 };

test('scrolls to the focused field when a sheet shrinks', async ({ account, page }) => {
  await account.pushRecords({ programs: [buildProgram({ name: 'Sprints' })] });
  await account.openApp(page);
  await page.getByRole('tab', { name: 'Programs' }).click();
  await pressButton(page, /^Sprints/);
  await pressButton(page, 'Add step');
  const paceField = page.getByRole('textbox', { name: 'Target pace' });
  await paceField.click();

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(paceField).toBeInViewport({ ratio: 1 });
});
