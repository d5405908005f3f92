import {
  createMeter,
  createPhoneServices,
  pairMeter,
  runSync,
  runWithTimers,
  startMeterPhone,
  startPairedPhone,
} from '../../test/meter/meterHarness';

import { selectActiveMeter } from './selectors';

beforeEach(() => jest.useFakeTimers());

it('reads the model, firmware and serial', async () => {
  const { pairingStore } = await startPairedPhone(createMeter({ model: 'pool_only' }));

  expect(pairingStore.getState().status).toMatchObject({
    kind: 'paired',
    meter: { model: 'pool_only', firmware: '2.4.1', serial: 'LC-004F21', name: 'Meter 4F21' },
  });
});

it.each([
  ['unreachable', { isInRange: false }],
  ['no_reply', { isSilent: true }],
])('adds no meter after the failure %s', async (failure, meterState) => {
  const meter = createMeter();
  meter.setState(meterState);
  const { pairingStore, database } = await startMeterPhone(createPhoneServices([meter]));

  await runWithTimers(pairingStore.getState().pairMeter(meter));

  expect(pairingStore.getState().status).toMatchObject({ kind: 'failed', failure });
  expect(database.cache.getState().meters).toEqual({});
});

it('strips the padding from a serial', async () => {
  const { database } = await startPairedPhone(createMeter({ serial: 'LC-004F21 \0\0' }));

  expect(Object.keys(database.cache.getState().meters)).toEqual(['LC-004F21']);
});

it('refuses a meter without a serial', async () => {
  const { pairingStore } = await startPairedPhone(createMeter({ serial: '' }));

  expect(pairingStore.getState().status).toMatchObject({ failure: 'invalid_reply' });
});

it('adds no meter when reset while connecting', async () => {
  const meter = createMeter();
  const services = createPhoneServices([meter], { bytesPerSecond: 3000 });
  const { pairingStore, database } = await startMeterPhone(services);
  setTimeout(pairingStore.getState().resetPairing, 100);

  await runWithTimers(pairingStore.getState().pairMeter(meter));

  expect(pairingStore.getState().status).toEqual({ kind: 'idle' });
  expect(database.cache.getState().meters).toEqual({});
});

it('keeps the last sync time of a forgotten meter that is paired again', async () => {
  const phone = await startPairedPhone();
  await runSync(phone);
  await phone.connectionStore.getState().forgetMeter('LC-004F21');

  await pairMeter(phone, phone.meter);

  expect(selectActiveMeter(phone.database.cache.getState()).lastSyncAt).toBe(
    '2026-09-11T12:00:00.000Z',
  );
});
