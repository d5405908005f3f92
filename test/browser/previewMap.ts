import type { Locator, Page } from '@playwright/test';

export const LONG_PRESS_DURATION_MS = 900;

export async function getCenter(element: Locator) {
  const box = await element.boundingBox();
  if (!box) throw new Error('element must be visible');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function dragPointer(
  page: Page,
  from: { x: number; y: number },
  offset: { x: number; y: number },
  holdDurationMs = 0,
) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.waitForTimeout(holdDurationMs);
  await page.mouse.move(from.x + offset.x, from.y + offset.y, { steps: 20 });
  await page.mouse.up();
}

export function longPressElement(element: Locator) {
  return element.click({ delay: LONG_PRESS_DURATION_MS });
}

/** Makes the preview start without a map, as Android does without a Google Maps key. */
export function removeMap(page: Page) {
  return page.addInitScript(() => localStorage.setItem('preview.hasMap', 'false'));
}
