import { setLinkState, setMeterState } from '../browser/simulator';

import { test } from './fixtures';

const UNAVAILABLE_STATES = [
  'powered_off',
  'permission_not_requested',
  'permission_denied',
  'location_off',
  'unsupported',
] as const;

test('pairing', async ({ page, account, t, captureScreen }) => {
  await account.openApp(page);
  await page.getByRole('button', { name: t('meter.prompt.action') }).click();
  await page.getByText('Meter 9C07').waitFor();
  await captureScreen('pairing-list');

  await page.getByRole('button', { name: t('meter.help.title') }).click();
  await page.getByText(t('meter.help.power.message')).waitFor();
  await captureScreen('pairing-help');
  await page.getByRole('button', { name: t('common.close') }).click();

  await setMeterState(page, { isSilent: true });
  await page.getByRole('button', { name: 'Meter 4F21' }).click();
  await page.getByText(t('meter.pairing.stages.pairing.hint')).waitFor();
  await captureScreen('pairing-connecting');

  await setMeterState(page, { isSilent: false, isInRange: false });
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await captureScreen('pairing-failed');

  await setMeterState(page, { isInRange: true });
  await page.getByRole('button', { name: t('common.retry') }).click();
  await page.getByRole('button', { name: t('meter.pairing.sync', { count: 3 }) }).waitFor();
  await captureScreen('pairing-paired');
});

test('pairing explainers', async ({ page, account, t, captureScreen }) => {
  await account.openApp(page);
  await setMeterState(page, { isInRange: false });
  await page.getByRole('button', { name: t('meter.prompt.action') }).click();
  await page.getByText(t('meter.pairing.stages.searching.title')).waitFor();
  await captureScreen('pairing-searching');

  await page.getByText(t('meter.pairing.stages.not_found.title')).waitFor();
  await captureScreen('pairing-not-found');

  for (const bluetoothState of UNAVAILABLE_STATES) {
    await setLinkState(page, { bluetoothState });
    await page.getByText(t(`meter.bluetooth.${bluetoothState}.message`)).waitFor();
    await captureScreen(`pairing-bluetooth-${bluetoothState}`);
  }
});
