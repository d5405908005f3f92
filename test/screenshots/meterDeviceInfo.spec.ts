import { corruptOpenWaterSwim, setLinkState, setMeterState } from '../browser/simulator';
import { buildConfig, buildMeter } from '../builders/recordBuilders';

import { test } from './fixtures';

const METERS = [
  buildMeter({ lastSyncAt: new Date().toISOString() }),
  buildMeter({ serial: 'LC-009C07', name: 'Meter 9C07', model: 'pool_only' }),
];

/** Leaves 8% of a fake meter's flash free. */
const LARGE_WORKOUT = { startTs: 1000, mode: 'open_water', reply: ' '.repeat(240_000) } as const;

test.beforeEach(async ({ page, account, t }) => {
  await account.pushRecords({ meters: METERS, configs: [buildConfig({ tempoBpm: 60 })] });
  await account.openApp(page);
  await page.getByRole('button', { name: 'Meter 4F21' }).click();
  await page.getByText(t('meter.clear.hint.new', { count: 3 })).waitFor();
});

test('device info', async ({ page, t, captureScreen }) => {
  await captureScreen('device-connected');

  await setMeterState(page, { battery: 12, workouts: [LARGE_WORKOUT] });
  await page.getByRole('button', { name: t('meter.device.refresh') }).click();
  await page.getByRole('progressbar', { name: t('meter.device.batteryLow') }).waitFor();
  await page.getByRole('button', { name: t('meter.device.refresh'), disabled: false }).waitFor();
  await setMeterState(page, { isInRange: false });
  await page.getByText(t('meter.device.lastKnown')).waitFor();
  await captureScreen('device-out-of-range');

  await page.getByRole('button', { name: t('meter.forget.action') }).click();
  await page.getByText(t('meter.forget.message')).waitFor();
  await captureScreen('device-forget');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await captureScreen('device-scrolled');

  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await page.getByText(t('meter.lowBattery')).waitFor();
  await captureScreen('device-home-alerts');
});

test('clear flash', async ({ page, account, t, captureScreen }) => {
  await corruptOpenWaterSwim(page);
  await setLinkState(page, { bytesPerSecond: 400 });
  await page.getByRole('button', { name: t('meter.clear.action') }).click();
  await page.getByText(t('meter.clear.preparing.title')).waitFor();
  await captureScreen('device-clear-preparing');

  await setLinkState(page, { bytesPerSecond: null });
  await page.getByText(t('meter.clear.backedUp'), { exact: true }).waitFor();
  await captureScreen('device-clear-confirm');

  await page.getByRole('button', { name: t('meter.clear.confirm'), exact: true }).click();
  await page.getByRole('switch', { name: t('meter.clear.loss.consent') }).click();
  await captureScreen('device-clear-loss');

  await page.getByRole('button', { name: t('meter.clear.loss.confirm') }).click();
  await page.getByText(t('meter.clear.done')).waitFor();
  await captureScreen('device-cleared');

  await page.getByText(t('meter.clear.done')).waitFor({ state: 'hidden' });
  const updatedAt = new Date().toISOString();
  await account.pushRecords({
    meters: METERS.map((meter) => ({ ...meter, paired: false, updatedAt })),
  });
  await page.getByText(t('meter.failures.no_meter.title')).waitFor();
  await captureScreen('device-no-meter');
});
