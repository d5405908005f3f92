import { createBlePhone } from '../../../test/meter/bleHarness';

const { signal } = new AbortController();

beforeEach(() => jest.useFakeTimers());

describe('on iOS', () => {
  it.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'powered_off'],
    ['Unauthorized', 'permission_denied'],
    ['Unsupported', 'unsupported'],
    ['Unknown', 'unknown'],
    ['Resetting', 'unknown'],
  ])('reports the adapter state %s as %s', async (adapterState, expected) => {
    const { link, native } = await createBlePhone('ios');
    native.adapterState = adapterState;

    expect(await link.getBluetoothState()).toBe(expected);
  });

  it('does not create the manager, which prompts, before the user asks', async () => {
    const { link, native } = await createBlePhone('ios', { isPermitted: false });

    await expect(link.connect('A', signal)).rejects.toMatchObject({
      kind: 'bluetooth_unavailable',
    });
    expect(native.createClient).not.toHaveBeenCalled();
  });

  it("notifies a subscriber of the user's answer to the prompt", async () => {
    const { link, native } = await createBlePhone('ios', { isPermitted: false });
    const listener = jest.fn();
    link.subscribeToBluetoothState(listener);
    await link.requestPermission();

    native.emitState('Unauthorized');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('waits for the initial unknown state to end before connecting', async () => {
    const { link, native } = await createBlePhone('ios');
    native.adapterState = 'Unknown';
    setTimeout(() => native.emitState('PoweredOn'), 300);

    await Promise.all([link.connect('A', signal), jest.advanceTimersByTimeAsync(300)]);

    expect(native.isConnected).toBe(true);
  });
});

describe('on Android', () => {
  it.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('requests the permissions of API level %i', async (apiLevel, expected) => {
    const { link, permissions } = await createBlePhone('android', { apiLevel, isPermitted: false });

    await link.requestPermission();

    expect(permissions.requestMultiple).toHaveBeenCalledWith(expected);
  });

  it('notifies a subscriber when quick settings close', async () => {
    const { link, appState } = await createBlePhone('android', { apiLevel: 30 });
    const listener = jest.fn();
    link.subscribeToBluetoothState(listener);
    const [, handleFocus] = appState.addEventListener.mock.lastCall;

    handleFocus();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reads the state without a prompt', async () => {
    const { link, permissions } = await createBlePhone('android', { isPermitted: false });

    expect(await link.getBluetoothState()).toBe('permission_not_requested');
    expect(permissions.requestMultiple).not.toHaveBeenCalled();
  });

  it.each([
    ['denied', 'permission_not_requested'],
    ['never_ask_again', 'permission_denied'],
  ])('reports the answer %s as %s', async (answer, expected) => {
    const { link, permissions } = await createBlePhone('android', { isPermitted: false });
    permissions.requestMultiple.mockResolvedValue({ 'android.permission.BLUETOOTH_SCAN': answer });

    await link.requestPermission();

    expect(await link.getBluetoothState()).toBe(expected);
  });

  it.each([
    [30, 'location_off'],
    [31, 'ready'],
  ])('reports API level %i without location services as %s', async (apiLevel, expected) => {
    const { link } = await createBlePhone('android', { apiLevel, isLocationOn: false });

    expect(await link.getBluetoothState()).toBe(expected);
  });
});
