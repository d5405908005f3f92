import { MeterError } from '../../services/meter/MeterError';
import {
  createMeter,
  createPhoneServices,
  flushPromises,
  setForeground,
  startMeterPhone,
} from '../../test/meter/meterHarness';

async function startScanningPhone(meters, linkOptions) {
  const phone = await startMeterPhone(createPhoneServices(meters, linkOptions));
  const stopScan = phone.scanStore.getState().startScan();
  return { ...phone, stopScan };
}

function listRows({ scanStore }) {
  return scanStore.getState().meters.map(({ name, signal }) => [name, signal]);
}

beforeEach(() => jest.useFakeTimers());

it('keeps the order of discovery when a signal changes', async () => {
  const secondMeter = createMeter({ serial: 'LC-009C07', rssiDbm: -90 });
  const phone = await startScanningPhone([createMeter({ rssiDbm: -70 }), secondMeter]);
  phone.services.clock.nowMs += 1000;

  secondMeter.setState({ rssiDbm: -40 });

  expect(listRows(phone)).toEqual([
    ['Meter 4F21', 'fair'],
    ['Meter 9C07', 'strong'],
  ]);
});

it('updates a signal at most once a second', async () => {
  const meter = createMeter({ rssiDbm: -90 });
  const phone = await startScanningPhone([meter]);
  phone.services.clock.nowMs += 999;

  meter.setState({ rssiDbm: -40 });

  expect(listRows(phone)).toEqual([['Meter 4F21', 'weak']]);
});

it('times out after 10 s', async () => {
  const { scanStore } = await startScanningPhone([]);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(scanStore.getState().hasTimedOut).toBe(true);
});

it.each(['unknown', 'powered_off', 'permission_denied', 'location_off'])(
  'starts automatically once Bluetooth is no longer %s',
  async (bluetoothState) => {
    const phone = await startScanningPhone([createMeter()], { bluetoothState });

    phone.link.setState({ bluetoothState: 'ready' });
    await flushPromises();

    expect(listRows(phone)).toEqual([['Meter 4F21', 'strong']]);
  },
);

it('scans again 10 s after a failure', async () => {
  const phone = await startMeterPhone(createPhoneServices([createMeter()]));
  const error = new MeterError('unreachable', 'ble-plx failed with errorCode 600');
  jest.spyOn(phone.link, 'scanForMeters').mockRejectedValueOnce(error);
  phone.scanStore.getState().startScan();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(listRows(phone)).toEqual([['Meter 4F21', 'strong']]);
});

it('starts once the user grants the permission', async () => {
  const phone = await startScanningPhone([createMeter()], {
    bluetoothState: 'permission_not_requested',
  });

  await phone.bluetoothStore.getState().requestPermission();

  expect(listRows(phone)).toEqual([['Meter 4F21', 'strong']]);
});

it.each([
  ['in the background', (phone) => setForeground(phone, false)],
  ['after it is stopped', (phone) => phone.stopScan()],
])('does not scan %s', async (_, interruptScan) => {
  const meter = createMeter();
  meter.setState({ isInRange: false });
  const phone = await startScanningPhone([meter]);
  await interruptScan(phone);
  await flushPromises();

  meter.setState({ isInRange: true });

  expect(listRows(phone)).toEqual([]);
});
