import { FakeMeterLink } from '../../dev/meter/FakeMeterLink';
import { listQueuedIds, pushAndPull } from '../../test/actions/syncActions';
import {
  createMeter,
  flushPromises,
  listCommandNames,
  pairMeter,
  RECORDINGS,
  runSync,
  runWithTimers,
  setForeground,
  startMeterPhone,
  startPairedPhone,
  startSecondPhone,
} from '../../test/meter/meterHarness';

import { selectActiveMeter } from './selectors';

beforeEach(() => jest.useFakeTimers());

describe('status of the meter', () => {
  it('counts the workouts that the phone lacks', async () => {
    const phone = await startPairedPhone();
    phone.link.injectFault({ kind: 'drop_after_workouts', workoutCount: 1 });

    await runSync(phone);

    expect(phone.connectionStore.getState().newWorkoutCount).toBe(2);
  });

  it('stores a changed battery level', async () => {
    const { connectionStore, meter, database } = await startPairedPhone();
    meter.setState({ battery: 12 });

    await connectionStore.getState().refreshMeter();

    expect(selectActiveMeter(database.cache.getState()).battery).toBe(12);
  });

  it('queues no upload when nothing has changed', async () => {
    const phone = await startPairedPhone();
    await pushAndPull(phone);

    await phone.connectionStore.getState().refreshMeter();

    expect(listQueuedIds(phone.database)).toEqual([]);
  });

  it('becomes unreachable when the meter leaves range', async () => {
    const { connectionStore, meter } = await startPairedPhone();

    meter.setState({ isInRange: false });

    expect(connectionStore.getState().status).toBe('unreachable');
  });
});

describe('an unreadable workout', () => {
  async function syncUnreadableWorkout() {
    const phone = await startPairedPhone();
    phone.meter.recordSwim(RECORDINGS[0], 'corrupt');
    await runSync(phone);
    return phone;
  }

  it('does not count as new after a restart', async () => {
    const phone = await syncUnreadableWorkout();
    phone.stopMeterStores();

    const { connectionStore } = await startMeterPhone(phone.services);

    expect(connectionStore.getState()).toMatchObject({
      newWorkoutCount: 0,
      unreadableWorkoutCount: 1,
    });
  });

  it('is no longer counted once a later sync has stored it', async () => {
    const phone = await syncUnreadableWorkout();
    phone.meter.recordSwim(RECORDINGS[0]);

    await runSync(phone);

    expect(phone.connectionStore.getState().unreadableWorkoutCount).toBe(0);
  });
});

describe('automatic connection', () => {
  it('connects at start-up', async () => {
    const phone = await startPairedPhone();
    phone.stopMeterStores();

    const { connectionStore } = await startMeterPhone(phone.services);

    expect(connectionStore.getState()).toMatchObject({ status: 'connected', newWorkoutCount: 3 });
  });

  it('releases an idle meter in the background', async () => {
    const phone = await startPairedPhone();

    await setForeground(phone, false);

    expect(phone.meter.isConnected).toBe(false);
  });

  it('finishes a running sync before it releases the meter', async () => {
    const phone = await startPairedPhone();
    phone.link.setState({ bytesPerSecond: 3000 });
    const sync = phone.syncStore.getState().startSync();

    await setForeground(phone, false);
    await runWithTimers(sync);

    expect(phone.syncStore.getState().outcome).toBe('synced');
    expect(phone.meter.isConnected).toBe(false);
  });

  it('reconnects in the foreground', async () => {
    const phone = await startPairedPhone();
    await setForeground(phone, false);

    await setForeground(phone, true);

    expect(phone.connectionStore.getState().status).toBe('connected');
  });

  it.each(['ready', 'location_off'])(
    'reconnects when Bluetooth becomes %s',
    async (bluetoothState) => {
      const { connectionStore, link } = await startPairedPhone();
      link.setState({ bluetoothState: 'powered_off' });
      await flushPromises();

      link.setState({ bluetoothState });
      await flushPromises();

      expect(connectionStore.getState().status).toBe('connected');
    },
  );

  it('releases the meter at sign-out', async () => {
    const { stopMeterStores, meter } = await startPairedPhone();

    stopMeterStores();
    await flushPromises();

    expect(meter.isConnected).toBe(false);
  });
});

describe('a second phone', () => {
  it("receives neither the first phone's device ID nor its active serial", async () => {
    const phone = await startPairedPhone();

    const { database } = await startSecondPhone(phone, new FakeMeterLink([]));

    const { activeSerial, deviceIdsBySerial } = database.cache.getState().pairing;
    expect(activeSerial).toBeNull();
    expect(deviceIdsBySerial).toEqual({});
  });

  it('finds the meter by its serial among meters of the same name', async () => {
    const phone = await startPairedPhone();
    await setForeground(phone, false);
    const otherMeter = createMeter({ serial: 'LC-994F21' });

    const { database } = await startSecondPhone(
      phone,
      new FakeMeterLink([otherMeter, phone.meter]),
    );

    expect(database.cache.getState().pairing.deviceIdsBySerial).toEqual({
      'LC-004F21': 'device-LC-004F21',
    });
    expect(listCommandNames(otherMeter)).toEqual([]);
  });

  it('does not request the Bluetooth permission automatically', async () => {
    const phone = await startPairedPhone();
    const link = new FakeMeterLink([phone.meter], { bluetoothState: 'permission_not_requested' });

    await startSecondPhone(phone, link);

    expect(link.state.bluetoothState).toBe('permission_not_requested');
  });
});

describe('several meters', () => {
  async function startPhoneWithTwoMeters() {
    const activeMeter = createMeter({ serial: 'LC-009C07' });
    const phone = await startPairedPhone(createMeter(), [activeMeter]);
    await pairMeter(phone, activeMeter);
    return { ...phone, activeMeter };
  }

  it('moves the connection to the chosen meter', async () => {
    const { connectionStore, meter, activeMeter } = await startPhoneWithTwoMeters();

    await connectionStore.getState().switchMeter(meter.serial);
    await flushPromises();

    expect([meter.isConnected, activeMeter.isConnected]).toEqual([true, false]);
  });

  it('falls back to the remaining meter when the active one is forgotten', async () => {
    const { connectionStore, meter, activeMeter } = await startPhoneWithTwoMeters();

    await connectionStore.getState().forgetMeter(activeMeter.serial);
    await flushPromises();

    expect([meter.isConnected, activeMeter.isConnected]).toEqual([true, false]);
  });

  it('searches again when the stored device ID leads to another meter', async () => {
    const { database, meter, activeMeter } = await startPhoneWithTwoMeters();
    const deviceIdsBySerial = { [meter.serial]: activeMeter.deviceId };

    await database.editPairing((pairing) => ({
      ...pairing,
      activeSerial: meter.serial,
      deviceIdsBySerial,
    }));
    await flushPromises();

    expect([meter.isConnected, activeMeter.isConnected]).toEqual([true, false]);
  });
});
