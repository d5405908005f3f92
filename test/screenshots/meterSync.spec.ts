import { corruptOpenWaterSwim, setLinkState, setMeterState } from '../browser/simulator';
import { buildMeter } from '../builders/recordBuilders';

import { test } from './fixtures';

test.beforeEach(async ({ page, account, t }) => {
  await account.pushRecords({ meters: [buildMeter()] });
  await account.openApp(page);
  await page.getByText(t('meter.newSwims', { count: 3 })).waitFor();
});

test('sync', async ({ page, t, captureScreen }) => {
  await captureScreen('sync-home-new-swims');

  await setLinkState(page, { bytesPerSecond: 1000 });
  await page.getByText(t('sync.action'), { exact: true }).click();
  await page.getByText(t('sync.rows.backed_up')).waitFor();
  await setLinkState(page, { bytesPerSecond: 200 });
  await captureScreen('sync-downloading');

  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await captureScreen('sync-home-downloading');

  await page.getByText(t('sync.action'), { exact: true }).click();
  await setMeterState(page, { isInRange: false });
  await page.getByText(t('meter.failures.link_dropped.title')).waitFor();
  await captureScreen('sync-link-dropped');

  await setLinkState(page, { bytesPerSecond: null });
  await setMeterState(page, { isInRange: true });
  await page.getByText(t('sync.backup.done')).waitFor();
  await captureScreen('sync-done');

  await page.getByRole('button', { name: t('common.done'), exact: true }).click();
  await page.getByText(t('sync.action'), { exact: true }).click();
  await page.getByText(t('sync.nothingNew.title')).waitFor();
  await captureScreen('sync-nothing-new');
});

test('sync failures', async ({ page, t, captureScreen }) => {
  await setLinkState(page, { bytesPerSecond: null });
  await setMeterState(page, { isSilent: true });
  await page.getByText(t('sync.action'), { exact: true }).click();
  await page.getByText(t('sync.connectingHint')).waitFor();
  await captureScreen('sync-connecting');

  await page.getByRole('button', { name: t('sync.stop') }).click();
  await page.getByText(t('meter.failures.cancelled.title')).waitFor();
  await captureScreen('sync-stopped');

  await setMeterState(page, { isSilent: false, isInRange: false });
  await page.getByRole('button', { name: t('sync.resume') }).click();
  await page.getByText(t('meter.failures.unreachable.title')).waitFor();
  await captureScreen('sync-unreachable');

  await page.evaluate(() => phoneFaultStore.setState({ isStorageFull: true }));
  await setMeterState(page, { isInRange: true });
  await page.getByText(t('meter.failures.storage_full.title')).waitFor();
  await captureScreen('sync-storage-full');

  await page.evaluate(() => phoneFaultStore.setState({ isStorageFull: false }));
  await setLinkState(page, { bluetoothState: 'powered_off' });
  await page.getByRole('button', { name: t('common.retry') }).click();
  await page.getByText(t('meter.bluetooth.powered_off.message')).waitFor();
  await captureScreen('sync-bluetooth-off');

  await corruptOpenWaterSwim(page);
  await setLinkState(page, { bluetoothState: 'ready' });
  await page.getByText(t('sync.unreadable.note')).waitFor();
  await captureScreen('sync-unreadable');

  await page.getByRole('button', { name: t('common.done'), exact: true }).click();
  await page.getByRole('button', { name: 'Meter 4F21' }).waitFor();
  await captureScreen('sync-home-unreadable');
});

test('sync offline', async ({ page, t, captureScreen }) => {
  await setLinkState(page, { bytesPerSecond: null });
  await page.evaluate(() => phoneFaultStore.setState({ isOffline: true }));
  await page.getByText(t('sync.action'), { exact: true }).click();
  await page.getByText(t('sync.backupProblems.offline.message')).waitFor();
  await captureScreen('sync-offline');
});

test('sync without a reply', async ({ page, t, captureScreen }) => {
  await page.clock.install();
  await setLinkState(page, { bytesPerSecond: null });
  await setMeterState(page, { isSilent: true });
  await page.getByText(t('sync.action'), { exact: true }).click();
  await page.clock.runFor(35_000);
  await page.getByText(t('meter.failures.no_reply.title')).waitFor();
  await captureScreen('sync-no-reply');
});
