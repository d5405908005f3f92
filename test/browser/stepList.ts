import type { Page } from '@playwright/test';

/** The list's pan gesture starts only if the pointer moves in small steps, as a finger does. */
const POINTER_STEP_COUNT = 20;

/** Drags a step of the program editor by its handle, and leaves the pointer down. */
export async function dragStep(page: Page, fromIndex: number, toIndex: number) {
  const handles = page.getByTestId('drag-handle');
  await handles.nth(fromIndex).hover();
  const target = await handles.nth(toIndex).boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, {
    steps: POINTER_STEP_COUNT,
  });
}
