import { MeterError } from '../../services/meter/MeterError';
import {
  createMeter,
  pairMeter,
  setForeground,
  startPairedPhone,
} from '../../test/meter/meterHarness';

async function startPhoneOutOfRange(otherMeters = []) {
  const phone = await startPairedPhone(createMeter(), otherMeters);
  phone.meter.setState({ isInRange: false });
  return phone;
}

beforeEach(() => jest.useFakeTimers());

it('reconnects when the meter returns to range', async () => {
  const { connectionStore, meter } = await startPhoneOutOfRange();
  await jest.advanceTimersByTimeAsync(60_000);

  meter.setState({ isInRange: true });
  await jest.advanceTimersByTimeAsync(8000);

  expect(connectionStore.getState().status).toBe('connected');
});

it('reconnects to the active meter after pairing another one fails', async () => {
  const phone = await startPairedPhone();

  await pairMeter(phone, createMeter({ serial: 'LC-009C07' }));
  await jest.advanceTimersByTimeAsync(8000);

  expect(phone.meter.isConnected).toBe(true);
});

it('scans again after a failed scan', async () => {
  const { link, meter } = await startPhoneOutOfRange();
  jest.spyOn(link, 'scanForMeters').mockRejectedValueOnce(new MeterError('unreachable', '600'));

  meter.setState({ isInRange: true });
  await jest.advanceTimersByTimeAsync(16_000);

  expect(meter.isConnected).toBe(true);
});

it('attempts no connection while only another meter advertises', async () => {
  const { link } = await startPhoneOutOfRange([createMeter({ serial: 'LC-009C07' })]);
  const connect = jest.spyOn(link, 'connect');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(connect).not.toHaveBeenCalled();
});

it.each([
  ['in the background', (phone) => setForeground(phone, false)],
  ['after sign-out', (phone) => phone.stopMeterStores()],
])('does not scan %s', async (_, leaveApp) => {
  const phone = await startPhoneOutOfRange();
  const scanForMeters = jest.spyOn(phone.link, 'scanForMeters');

  await leaveApp(phone);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(scanForMeters).not.toHaveBeenCalled();
});
