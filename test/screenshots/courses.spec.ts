import { DEMO_COURSES } from '../../dev/demo/demoCourses';
import { pressButton } from '../browser/pressButton';
import { longPressElement, removeMap } from '../browser/previewMap';
import { setMeterState } from '../browser/simulator';
import { buildPlanTransfer } from '../builders/planBuilders';
import { buildMeter } from '../builders/recordBuilders';

import { test } from './fixtures';

const [BAY_LOOP, NORTH_BUOYS, ZIGZAG] = DEMO_COURSES;
const EARLIER = '2014-01-01T00:00:00.000Z';
const LATER = '2026-01-01T00:00:00.000Z';
const RECORDS = {
  meters: [buildMeter()],
  courses: DEMO_COURSES,
  transfers: [
    buildPlanTransfer(BAY_LOOP),
    buildPlanTransfer(ZIGZAG, { recordUpdatedAt: EARLIER, sentAt: EARLIER }),
  ],
};

test('a first course', async ({ account, captureScreen, page, t }) => {
  await account.openApp(page);
  await page.getByRole('tab', { name: t('common.tabs.Courses') }).click();
  await page.getByText(t('courses.empty.title')).waitFor();
  await captureScreen('courses-empty');

  await pressButton(page, t('courses.create'));
  await page.getByText(t('courses.hints.first')).waitFor();
  await captureScreen('courses-editor-new');

  await page.getByText(t('courses.defaultName', { number: 1 })).click();
  await captureScreen('courses-editor-rename');
  await pressButton(page, t('common.done'));

  await pressButton(page, t('courses.locate.button'));
  // A trial click waits for the end of the toast's animation.
  await page.getByRole('button', { name: t('common.openSettings') }).click({ trial: true });
  await captureScreen('courses-editor-no-location');
});

test('the course list', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords(RECORDS);
  await account.openApp(page);
  await page.getByRole('tab', { name: t('common.tabs.Courses') }).click();
  await page.getByText(t('plans.active.title')).waitFor();
  await captureScreen('courses-list');

  await pressButton(page, t('plans.menu.open', { name: BAY_LOOP.name }));
  await captureScreen('courses-list-menu');

  await pressButton(page, t('courses.menu.delete'));
  await captureScreen('courses-list-delete');
});

test('the course editor', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords(RECORDS);
  await account.openApp(page);
  await page.getByRole('tab', { name: t('common.tabs.Courses') }).click();
  await pressButton(page, /^North buoys/);
  const marker = page.getByRole('button', { name: t('courses.waypoints.name', { number: 2 }) });
  await marker.waitFor();
  await captureScreen('courses-editor');

  await pressButton(page, t('courses.waypoints.title'));
  await captureScreen('courses-editor-waypoints');
  await pressButton(page, t('common.close'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await marker.click();
  await page.getByLabel(t('courses.waypoints.latitude')).fill('95');
  await pressButton(page, t('common.done'));
  await page.getByRole('alert').waitFor();
  await captureScreen('courses-editor-coordinates');
  await pressButton(page, t('common.delete'));

  await longPressElement(marker);
  await captureScreen('courses-editor-long-press');
  await pressButton(page, t('common.cancel'));

  await setMeterState(page, { forcedError: 'FULL' });
  await pressButton(page, t('courses.publish'));
  await page.getByText(t('courses.full.message')).waitFor();
  await captureScreen('courses-editor-meter-full');
});

test('changes on another phone', async ({ account, captureScreen, page, t }) => {
  const transfers = [buildPlanTransfer(NORTH_BUOYS, { recordUpdatedAt: EARLIER })];
  await account.pushRecords({ ...RECORDS, transfers });
  await account.openApp(page);
  await page.getByRole('tab', { name: t('common.tabs.Courses') }).click();
  await page.getByText(t('plans.active.outdated')).waitFor();
  await captureScreen('courses-list-outdated');

  await pressButton(page, /^North buoys/);
  await page.getByRole('img', { name: t('courses.editor.map') }).click();
  await account.pushRecords({ courses: [{ ...NORTH_BUOYS, name: 'Harbour', updatedAt: LATER }] });
  await page.getByText(t('plans.notices.conflict.title')).waitFor();
  await captureScreen('courses-editor-conflict');

  await account.pushRecords({ courses: [{ ...NORTH_BUOYS, deleted: true, updatedAt: LATER }] });
  await page.getByText(t('plans.notices.deleted.title')).waitFor();
  await captureScreen('courses-editor-deleted');
});

test('a pool-only meter', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords({ meters: [buildMeter({ serial: 'LC-009C07', model: 'pool_only' })] });
  await account.openApp(page);
  await page.getByRole('tab', { name: t('common.tabs.Courses') }).click();
  await page.getByText(t('courses.poolOnly.title')).waitFor();
  await captureScreen('courses-pool-only-empty');

  await account.pushRecords({ courses: DEMO_COURSES });
  await page.getByText(BAY_LOOP.name).waitFor();
  await captureScreen('courses-pool-only-list');

  await pressButton(page, /^Bay loop/);
  await page.getByRole('img', { name: t('courses.editor.map') }).waitFor();
  await captureScreen('courses-pool-only-editor');
});

test('the course editor without a map', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords(RECORDS);
  await removeMap(page);
  await account.openApp(page);
  await page.getByRole('tab', { name: t('common.tabs.Courses') }).click();
  await pressButton(page, /^North buoys/);
  await page.getByText(t('courses.waypoints.add')).waitFor();
  await captureScreen('courses-editor-no-map');
});

test('a published course', async ({ account, captureScreen, page, t }) => {
  await account.pushRecords(RECORDS);
  await account.openApp(page);
  await page.getByRole('tab', { name: t('common.tabs.Courses') }).click();
  await pressButton(page, /^Bay loop/);
  await page.getByRole('img', { name: t('courses.editor.map') }).waitFor();
  await captureScreen('courses-editor-mode-needed');

  await pressButton(page, t('plans.menu.open', { name: BAY_LOOP.name }));
  await captureScreen('courses-editor-menu');
});
