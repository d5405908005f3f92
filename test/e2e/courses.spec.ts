import { expect, type Page } from '@playwright/test';
import { range } from 'd3-array';

import { DEMO_COURSES, FOLLOWED_DEMO_COURSE } from '../../dev/demo/demoCourses';
import { test } from '../browser/fixtures';
import {
  dragPointer,
  getCenter,
  LONG_PRESS_DURATION_MS,
  longPressElement,
} from '../browser/previewMap';
import { buildPlanTransfer } from '../builders/planBuilders';
import { buildMeter } from '../builders/recordBuilders';

const getMap = (page: Page) => page.getByRole('img', { name: 'Course map' });
const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const readMeterCourseIds = (page: Page) =>
  page.evaluate(() => meterLink.meters[0].state.courses.map(({ id }) => id));

async function measureFirstLegHeight(page: Page) {
  const start = await getCenter(getButton(page, 'Waypoint 1'));
  const end = await getCenter(getButton(page, 'Waypoint 2'));
  return start.y - end.y;
}

/** Moves two touch points from 80 to 240 points apart, around the centre of the map. */
async function pinchMap(page: Page) {
  const { x, y } = await getCenter(getMap(page));
  const devTools = await page.context().newCDPSession(page);
  for (const [index, offset] of range(40, 121, 4).entries()) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x - offset, y },
        { x: x + offset, y },
      ],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ account, page }) => {
  await account.pushRecords({
    meters: [buildMeter()],
    courses: DEMO_COURSES,
    transfers: [buildPlanTransfer(FOLLOWED_DEMO_COURSE)],
  });
  await account.openApp(page);
  await page.getByRole('tab', { name: 'Courses' }).click();
  await page.getByRole('button', { name: /^North buoys/ }).click();
  await getButton(page, 'Waypoint 4').waitFor();
});

test('a tap adds a waypoint at that point', async ({ page }) => {
  const { x, y } = await getCenter(getMap(page));

  await page.mouse.click(x, y);

  expect(await getCenter(getButton(page, 'Waypoint 5'))).toEqual({
    x: expect.closeTo(x, 0),
    y: expect.closeTo(y, 0),
  });
});

test('dragging a marker moves its waypoint', async ({ page }) => {
  const origin = await getCenter(getButton(page, 'Waypoint 4'));

  await dragPointer(page, origin, { x: 0, y: 80 });

  await expect(page.getByText('Not saved · 4 of 20 waypoints')).toBeVisible();
  expect((await getCenter(getButton(page, 'Waypoint 4'))).y).toBeGreaterThan(origin.y + 70);
});

test('a long press that becomes a drag does not offer deletion', async ({ page }) => {
  const origin = await getCenter(getButton(page, 'Waypoint 4'));

  await dragPointer(page, origin, { x: 0, y: 80 }, LONG_PRESS_DURATION_MS);

  await expect(page.getByText('Not saved · 4 of 20 waypoints')).toBeVisible();
  await expect(page.getByText('Delete waypoint 4?')).toBeHidden();
});

test('a long press deletes a waypoint once confirmed', async ({ page }) => {
  await longPressElement(getButton(page, 'Waypoint 4'));
  await page
    .getByRole('dialog', { name: 'Delete waypoint 4?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText('Not saved · 3 of 20 waypoints')).toBeVisible();
});

test('dragging the map pans it without changing the course', async ({ page }) => {
  const origin = await getCenter(getButton(page, 'Waypoint 1'));

  await dragPointer(page, await getCenter(getMap(page)), { x: 80, y: 0 });

  await expect
    .poll(async () => (await getCenter(getButton(page, 'Waypoint 1'))).x)
    .toBeGreaterThan(origin.x + 70);
  await expect(page.getByText('Draft · 4 of 20 waypoints')).toBeVisible();
});

test('the wheel zooms the map', async ({ page }) => {
  const initialHeight = await measureFirstLegHeight(page);
  await getMap(page).hover();

  await page.mouse.wheel(0, 300);

  await expect.poll(() => measureFirstLegHeight(page)).toBeCloseTo(initialHeight / 2, 0);
});

test('a pinch zooms the map without changing the course', async ({ page }) => {
  const initialHeight = await measureFirstLegHeight(page);

  await pinchMap(page);

  await expect.poll(() => measureFirstLegHeight(page)).toBeGreaterThan(initialHeight * 1.5);
  await expect(page.getByText('Draft · 4 of 20 waypoints')).toBeVisible();
});

test('publishing puts the course on the meter', async ({ page }) => {
  await getButton(page, 'Publish to meter').click();

  await expect(page.getByText('Published · 4 of 20 waypoints')).toBeVisible();
  expect(await readMeterCourseIds(page)).toEqual(['demo-course-north-buoys']);
});

test('deleting a published course from a full meter retries', async ({ page }) => {
  await page.evaluate(() => meterLink.meters[0].setState({ forcedError: 'FULL' }));
  await getButton(page, 'Publish to meter').click();
  await page.getByText('Your meter is full').waitFor();
  await page.evaluate(() => meterLink.meters[0].setState({ forcedError: null }));

  await getButton(page, 'Delete Bay loop from the meter').click();

  await expect.poll(() => readMeterCourseIds(page)).toEqual(['demo-course-north-buoys']);
});

test.describe('beside the control panel', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Publish to meter').click();
  });

  test('swimming a course shows its cues', async ({ page }) => {
    await getButton(page, 'Swim course').click();

    await expect(page.getByText(/^Start\. Waypoint 2 in 458 metres/)).toBeVisible();
  });

  test('a synced swim is drawn over its course', async ({ page }) => {
    await getButton(page, 'Swim course').click();
    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Home' }).click();
    await getButton(page, 'Sync').click();
    await getButton(page, 'Done').click();

    await page.getByRole('button', { name: 'Last swim' }).click();

    await expect(page.getByRole('img', { name: /over the course North buoys$/ })).toBeVisible();
  });
});
