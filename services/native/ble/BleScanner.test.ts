import { createBlePhone } from '../../../test/meter/bleHarness';

const DEVICE = { id: 'A', localName: 'Meter 4F21', name: 'Cached name', rssi: -60 };

async function startScan(link, durationMs) {
  const abortController = new AbortController();
  const onAdvertisement = jest.fn();
  const result = link.scanForMeters({
    onAdvertisement,
    signal: abortController.signal,
    durationMs,
  });
  await jest.advanceTimersByTimeAsync(0);

  function stopScan() {
    abortController.abort();
    return result;
  }
  return { onAdvertisement, result, stopScan };
}

beforeEach(() => jest.useFakeTimers());

it('reports the advertised name and signal', async () => {
  const { link, native } = await createBlePhone('ios');
  const { onAdvertisement } = await startScan(link);

  native.emitAdvertisement(DEVICE);

  expect(onAdvertisement).toHaveBeenCalledWith({ deviceId: 'A', name: 'Meter 4F21', rssiDbm: -60 });
});

it.each([
  ['a name', { localName: null, name: null }],
  ['a signal reading', { rssi: 127 }],
])('skips a packet without %s', async (_, changes) => {
  const { link, native } = await createBlePhone('ios');
  const { onAdvertisement } = await startScan(link);

  native.emitAdvertisement({ ...DEVICE, ...changes });

  expect(onAdvertisement).not.toHaveBeenCalled();
});

it('stops the native scan after durationMs', async () => {
  const { link, native } = await createBlePhone('android');
  await startScan(link, 3000);

  await jest.advanceTimersByTimeAsync(3000);

  expect(native.isScanning).toBe(false);
});

it('keeps one native scan until its last caller stops', async () => {
  const { link, native } = await createBlePhone('android');
  const { stopScan } = await startScan(link);
  await startScan(link);

  await stopScan();

  expect(native.isScanning).toBe(true);
  expect(native.startDeviceScan).toHaveBeenCalledTimes(1);
});

it("delays the sixth scan until Android's 30 s window allows it", async () => {
  const { link, native } = await createBlePhone('android');
  for (let scanIndex = 0; scanIndex < 5; scanIndex += 1) await (await startScan(link)).stopScan();

  await startScan(link);
  await jest.advanceTimersByTimeAsync(31_000);

  expect(native.isScanning).toBe(true);
});

it.each([
  [101, 'bluetooth_unavailable'],
  [102, 'bluetooth_unavailable'],
  [601, 'bluetooth_unavailable'],
  [600, 'unreachable'],
])('reports scan error %i as %s', async (errorCode, kind) => {
  const { link, native } = await createBlePhone('android');
  const { result } = await startScan(link);

  native.emitScanError(errorCode);

  await expect(result).rejects.toMatchObject({ kind });
});

it('does not connect while the scan is still stopping', async () => {
  const { link, native } = await createBlePhone('android');
  native.stopDeviceScan.mockReturnValue(new Promise(() => {}));
  void (await startScan(link)).stopScan();

  void link.connect('A', new AbortController().signal);
  await jest.advanceTimersByTimeAsync(1000);

  expect(native.connectToDevice).not.toHaveBeenCalled();
});
