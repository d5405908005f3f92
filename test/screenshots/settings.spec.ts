import { pressButton } from '../browser/pressButton';
import { buildMeter } from '../builders/recordBuilders';

import { test } from './fixtures';

test.beforeEach(async ({ account, page, t }) => {
  await account.pushRecords({ meters: [buildMeter()] });
  await account.pushSettings({ weightKg: 72, homeChart: true });
  await account.openApp(page);
  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
});

test('Settings', async ({ captureScreen, page, t }) => {
  await captureScreen('settings-top');

  await page
    .getByText(t('settings.sections.display'), { exact: true })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen('settings-scrolled');
});

test('a display name of the maximum length', async ({ captureScreen, page, t }) => {
  const name = 'Lakeside Masters, early squad, lane four';
  await page.getByText(t('settings.name.prompt')).click();
  await page.getByRole('textbox').fill(name);
  await captureScreen('settings-name');

  await pressButton(page, t('common.save'));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureScreen('settings-long-name');
});

test('the weight sheet with an error', async ({ captureScreen, page, t }) => {
  await page.getByRole('button', { name: t('settings.weight.title') }).click();
  await page.getByLabel(t('settings.weight.label')).fill('7');
  await pressButton(page, t('common.save'));

  await page.getByRole('alert').waitFor();
  await captureScreen('settings-weight');
});

test('the weekly goal sheet', async ({ captureScreen, page, settings, t }) => {
  await page.getByRole('button', { name: t('settings.weeklyGoal.title') }).click();
  await page
    .getByLabel(t('settings.weeklyGoal.label'))
    .fill(settings.units === 'imperial' ? '8000' : '8');
  await captureScreen('settings-goal');

  await pressButton(page, t('common.close'));
  await captureScreen('settings-discard');
});

test('the sign-out dialog with an empty queue', async ({ captureScreen, page, t }) => {
  await pressButton(page, t('account.signOut.label'));

  await page.getByText(t('account.signOut.backedUp')).waitFor();
  await captureScreen('settings-sign-out');
});
