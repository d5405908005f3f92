import { DEMO_PROGRAMS } from '../../dev/demo/demoPrograms';
import type { ChangeSet } from '../../services/api/syncApi';
import { pressButton } from '../browser/pressButton';
import { setLinkState, setMeterState } from '../browser/simulator';
import { dragStep } from '../browser/stepList';
import { buildConfigTransfer, buildPlanTransfer } from '../builders/planBuilders';
import { buildConfig, buildMeter, buildProgram, buildStep } from '../builders/recordBuilders';

import { test as screenshotTest } from './fixtures';

const [THRESHOLD, , SPRINTS] = DEMO_PROGRAMS;
const EARLIER = '2014-01-01T00:00:00.000Z';
const LATER = '2026-01-01T00:00:00.000Z';
const RECORDS = {
  meters: [buildMeter()],
  programs: DEMO_PROGRAMS,
  transfers: [
    buildPlanTransfer(THRESHOLD),
    buildPlanTransfer(SPRINTS, { recordUpdatedAt: EARLIER, sentAt: EARLIER }),
  ],
};

const test = screenshotTest.extend<{ openPrograms: (records?: ChangeSet) => Promise<void> }>({
  openPrograms: ({ account, page, t }, provideFixture) =>
    provideFixture(async (records = {}) => {
      await account.pushRecords(records);
      await account.openApp(page);
      await page.getByRole('tab', { name: t('common.tabs.Programs') }).click();
    }),
});

test('a first program', async ({ captureScreen, openPrograms, page, t }) => {
  await openPrograms();
  await page.getByText(t('programs.empty.title')).waitFor();
  await captureScreen('programs-empty');

  await pressButton(page, t('programs.create'));
  await page.getByText(t('programs.editor.empty.title')).waitFor();
  await captureScreen('programs-editor-new');

  await pressButton(page, t('programs.editor.addStep'));
  await captureScreen('programs-step-new');

  await pressButton(page, t('programs.form.add'));
  await pressButton(page, t('programs.send'));
  await page.getByText(t('meter.failures.no_meter.title')).waitFor();
  await captureScreen('programs-send-no-meter');
});

test('the templates', async ({ captureScreen, openPrograms, page, t }) => {
  await openPrograms();
  await pressButton(page, t('programs.empty.templates'));
  const template = page.getByText(t('programs.templates.fourStrokes.name'));
  await template.waitFor();
  await captureScreen('programs-templates');

  await template.click();
  await page.getByText(t('programs.templates.use')).waitFor();
  await captureScreen('programs-template-preview');
});

test('the program list', async ({ captureScreen, openPrograms, page, t }) => {
  await openPrograms(RECORDS);
  await page.getByText(t('plans.active.title')).waitFor();
  await captureScreen('programs-list');

  await pressButton(page, t('plans.menu.open', { name: THRESHOLD.name }));
  await captureScreen('programs-list-menu');

  await pressButton(page, t('programs.menu.delete'));
  await captureScreen('programs-list-delete');
});

test('the program editor', async ({ captureScreen, openPrograms, page, t }) => {
  await openPrograms(RECORDS);
  await pressButton(page, /^Threshold 100s/);
  await page.getByText(t('programs.editor.addStep')).waitFor();
  await captureScreen('programs-editor');

  await dragStep(page, 1, 2);
  await captureScreen('programs-editor-dragging');

  await page.mouse.up();
  await page.getByText(t('plans.status.unsaved')).waitFor();
  await pressButton(page, t('programs.listen.button'));
  await captureScreen('programs-listen');
});

test('the step sheet', async ({ captureScreen, openPrograms, page, t }) => {
  await openPrograms(RECORDS);
  await pressButton(page, /^Threshold 100s/);
  await pressButton(page, /1:38/);
  await captureScreen('programs-step');

  await page.getByRole('textbox', { name: t('programs.form.distance') }).fill('110');
  await page.getByLabel(t('programs.form.pace')).fill('0');
  await pressButton(page, t('common.done'));
  await captureScreen('programs-step-errors');

  await page.getByRole('radio', { name: t('programs.kinds.rest') }).click();
  await captureScreen('programs-step-rest');
});

test('sending a program', async ({ captureScreen, openPrograms, page, t }) => {
  await openPrograms(RECORDS);
  await pressButton(page, /^Lunchtime sprints/);
  await setLinkState(page, { bytesPerSecond: 300 });
  await setMeterState(page, { forcedError: 'FULL' });
  await pressButton(page, t('programs.send'));
  await page.getByRole('button', { name: /%/ }).waitFor();
  await captureScreen('programs-sending');

  await page.getByText(t('meter.failures.full.title')).waitFor();
  await captureScreen('programs-send-full');
});

test('a program with warnings', async ({ captureScreen, openPrograms, page, t }) => {
  const steps = [
    buildStep({ kind: 'warmup', target: 'time', value: 600 }),
    buildStep({ repeats: 50, value: 1510, style: 'breast', paceS100: 125.5, restDurationS: 90 }),
    ...Array.from({ length: 98 }, (_, index) => SPRINTS.steps[index % SPRINTS.steps.length]),
  ];
  const program = buildProgram({ name: 'Channel relay qualifier, longest version', steps });
  await openPrograms({ meters: [buildMeter()], configs: [buildConfig()], programs: [program] });
  await pressButton(page, /^Channel relay/);
  await page.getByRole('alert').first().waitFor();
  await captureScreen('programs-editor-long');

  await pressButton(page, t('plans.menu.open', { name: program.name }));
  await captureScreen('programs-editor-menu');

  await page.getByText(t('programs.menu.useUnit.yd')).click();
  await page.getByText(t('programs.notices.unit.message.yd')).waitFor();
  await captureScreen('programs-editor-other-unit');
});

test('changes on another phone', async ({ account, captureScreen, openPrograms, page, t }) => {
  await openPrograms(RECORDS);
  await pressButton(page, /^Threshold 100s/);
  await page.getByText(t('programs.editor.title')).waitFor();
  await pressButton(page, /^Threshold 100s/);
  await page.getByLabel(t('programs.editor.name'), { exact: true }).fill('Threshold test');
  await captureScreen('programs-rename');

  await pressButton(page, t('common.done'));
  await account.pushRecords({ programs: [{ ...THRESHOLD, name: 'Monday', updatedAt: LATER }] });
  await page.getByText(t('plans.notices.conflict.title')).waitFor();
  await captureScreen('programs-editor-conflict');

  await account.pushRecords({ programs: [{ ...THRESHOLD, deleted: true, updatedAt: LATER }] });
  await page.getByText(t('plans.notices.deleted.title')).waitFor();
  await captureScreen('programs-editor-deleted');
});

test('a meter in open water mode', async ({ captureScreen, openPrograms, page, t }) => {
  const config = buildConfig({ mode: 'open_water' });
  const transfers = [...RECORDS.transfers, buildConfigTransfer(config)];
  await openPrograms({ ...RECORDS, configs: [config], transfers });
  await page.getByText(t('plans.mode.pool.title')).waitFor();
  await captureScreen('programs-list-mode-needed');

  await pressButton(page, /^Threshold 100s/);
  await setMeterState(page, { isSilent: true });
  await pressButton(page, t('plans.mode.action'));
  await page.getByRole('button', { name: t('plans.mode.action'), disabled: true }).waitFor();
  await captureScreen('programs-editor-switching-mode');
});
