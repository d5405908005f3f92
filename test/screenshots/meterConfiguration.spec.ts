import { setMeterState } from '../browser/simulator';
import { buildMeter } from '../builders/recordBuilders';

import { test } from './fixtures';

test('configuration', async ({ page, account, t, captureScreen }) => {
  await account.pushRecords({ meters: [buildMeter()] });
  await account.openApp(page);
  await page.getByRole('button', { name: t('home.steps.configure.title') }).click();
  await page.getByText(t('meter.transfer.not_sent')).waitFor();
  await captureScreen('configuration-default');

  await page.getByRole('button', { name: t('meter.transfer.send') }).click();
  await page.getByText(t('configuration.sent')).waitFor();
  await captureScreen('configuration-sent');

  await page.getByText(t('configuration.sent')).waitFor({ state: 'hidden' });
  await page.getByRole('checkbox', { name: t('common.figures.pace') }).click();
  await page.getByRole('checkbox', { name: t('common.figures.strokes') }).click();
  await page.getByRole('switch', { name: t('configuration.tempo.title') }).click();
  await page.getByRole('button', { name: t('configuration.tempo.preview') }).click();
  await captureScreen('configuration-tempo');

  await page.getByRole('radio', { name: t('common.modes.open_water') }).click();
  await page.getByText(t('configuration.openWater.title')).waitFor();
  await captureScreen('configuration-open-water');

  for (const failure of ['unsupported', 'full'] as const) {
    await setMeterState(page, { forcedError: failure.toUpperCase() });
    await page.getByRole('button', { name: t('meter.transfer.send') }).click();
    await page.getByText(t(`meter.failures.${failure}.message`)).waitFor();
    await captureScreen(`configuration-${failure}`);
    await page.getByRole('button', { name: t('common.close') }).click();
  }
});

test('configuration of the pool-only model', async ({ page, account, t, captureScreen }) => {
  const meter = buildMeter({ serial: 'LC-009C07', name: 'Meter 9C07', model: 'pool_only' });
  await account.pushRecords({ meters: [meter] });
  await account.openApp(page);
  await page.getByRole('button', { name: t('home.steps.configure.title') }).click();
  await page.getByRole('radio', { name: t('common.poolLength.other') }).click();
  await page.getByLabel(t('common.poolLength.custom')).fill('9');
  await page.getByRole('alert').waitFor();
  await captureScreen('configuration-pool-only');
});
