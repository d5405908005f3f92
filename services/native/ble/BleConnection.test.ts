import { createBlePhone } from '../../../test/meter/bleHarness';
import { createNativeError } from '../../../test/meter/MockBleModule';

const FRAME = '{"seq":0,"total":1,"data":"背泳ぎ🏊"}';

async function openConnection() {
  const { link, native } = await createBlePhone('android');
  const connection = await link.connect('A', new AbortController().signal);
  const onFrame = jest.fn();
  const onDrop = jest.fn();
  connection.subscribeToFrames(onFrame);
  connection.subscribeToDrop(onDrop);
  return { connection, native, onFrame, onDrop };
}

beforeEach(() => jest.useFakeTimers());

it('reads the serial from the Device Information service', async () => {
  const { connection, native } = await openConnection();

  expect(await connection.readSerial()).toBe('LC-004F21');
  expect(native.readCharacteristicForDevice).toHaveBeenCalledWith(
    'A',
    '0000180a-0000-1000-8000-00805f9b34fb',
    '00002a25-0000-1000-8000-00805f9b34fb',
    expect.any(String),
  );
});

it('writes a frame as UTF-8', async () => {
  const { connection, native } = await openConnection();

  await connection.writeFrame(FRAME);

  expect(native.writtenFrames).toEqual([FRAME]);
});

it('decodes a notification as UTF-8', async () => {
  const { native, onFrame } = await openConnection();

  native.emitNotification(FRAME);

  expect(onFrame).toHaveBeenCalledWith(FRAME);
});

it('reports a lost link once', async () => {
  const { native, onDrop } = await openConnection();

  native.emitDisconnection('A');
  await jest.runAllTimersAsync();

  expect(onDrop).toHaveBeenCalledTimes(1);
});

it('does not report its own disconnect as a drop', async () => {
  const { connection, onDrop } = await openConnection();

  await connection.disconnect();
  await jest.runAllTimersAsync();

  expect(onDrop).not.toHaveBeenCalled();
});

it('ignores a notification that arrives during the disconnect', async () => {
  const { connection, native, onFrame } = await openConnection();
  void connection.disconnect();

  native.emitNotification(FRAME);

  expect(onFrame).not.toHaveBeenCalled();
});

it('drops the link when notifications cannot be enabled', async () => {
  const { native, onDrop } = await openConnection();

  native.emitMonitorError(403);
  await jest.runAllTimersAsync();

  expect(onDrop).toHaveBeenCalledTimes(1);
  expect(native.isConnected).toBe(false);
});

it('drops the link when a write fails', async () => {
  const { connection, native } = await openConnection();
  native.writeCharacteristicForDevice.mockRejectedValue(createNativeError(401));

  await expect(connection.writeFrame(FRAME)).rejects.toMatchObject({ kind: 'link_dropped' });
  expect(native.isConnected).toBe(false);
});
