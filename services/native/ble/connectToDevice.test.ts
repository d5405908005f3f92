import { createBlePhone } from '../../../test/meter/bleHarness';
import { createNativeError } from '../../../test/meter/MockBleModule';

/** Resolves to the connection, or to the kind of the error. */
async function tryConnect(link, signal = new AbortController().signal) {
  const result = link.connect('A', signal).catch(({ kind }) => kind);
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['android', 517, 180],
  ['android', 158, 155],
  ['ios', 185, 180],
  ['ios', 158, 155],
  ['ios', 23, 180],
])('on %s with MTU %i limits frames to %i bytes', async (platform, mtu, expected) => {
  const { link, native } = await createBlePhone(platform);
  native.mtu = mtu;

  expect((await tryConnect(link)).maxFrameBytes).toBe(expected);
});

it('disconnects when Android grants only the default MTU', async () => {
  const { link, native } = await createBlePhone('android');
  native.mtu = 23;

  expect(await tryConnect(link)).toBe('unreachable');
  expect(native.isConnected).toBe(false);
});

it('connects again after GATT 133', async () => {
  const { link, native } = await createBlePhone('android');
  native.connectToDevice.mockRejectedValueOnce(createNativeError(201, 133));

  await tryConnect(link);

  expect(native.isConnected).toBe(true);
});

it('fails after GATT 133 on three attempts', async () => {
  const { link, native } = await createBlePhone('android');
  native.connectToDevice.mockRejectedValue(createNativeError(201, 133));

  expect(await tryConnect(link)).toBe('unreachable');
  expect(native.connectToDevice).toHaveBeenCalledTimes(3);
});

it('times out on iOS when the meter is out of range', async () => {
  const { link, native } = await createBlePhone('ios');
  native.isInRange = false;

  expect(await tryConnect(link)).toBe('unreachable');
});

it('cancels a pending attempt as soon as the signal aborts', async () => {
  const { link, native } = await createBlePhone('ios');
  native.isInRange = false;
  const abortController = new AbortController();
  const result = link.connect('A', abortController.signal);
  await jest.advanceTimersByTimeAsync(100);

  abortController.abort();

  await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
});

it('disconnects when service discovery fails', async () => {
  const { link, native } = await createBlePhone('ios');
  native.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(createNativeError(300));

  expect(await tryConnect(link)).toBe('unreachable');
  expect(native.isConnected).toBe(false);
});
