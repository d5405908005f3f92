import { FakeMeterLink } from '../../dev/meter/FakeMeterLink';
import { deleteWorkout, pushAndPull } from '../../test/actions/syncActions';
import {
  EXPECTED_WORKOUTS,
  listCommandNames,
  listStoredIds,
  readStoredWorkouts,
  RECORDINGS,
  runSync,
  runWithTimers,
  setForeground,
  startPairedPhone,
  startSecondPhone,
} from '../../test/meter/meterHarness';
import { updateSettings } from '../settings';

import { selectActiveMeter, selectNotBackedUpIds } from './selectors';

beforeEach(() => jest.useFakeTimers());

it('stores every new workout', async () => {
  const phone = await startPairedPhone();

  const state = await runSync(phone);

  expect(state).toMatchObject({ phase: 'finished', outcome: 'synced', fraction: 1 });
  expect(await readStoredWorkouts(phone.database)).toEqual(EXPECTED_WORKOUTS);
});

it("imports with the user's weight", async () => {
  const phone = await startPairedPhone();
  await updateSettings(phone.database, { weightKg: 61 });

  await runSync(phone);

  expect(await phone.database.readWorkout('LC-004F21-1000')).toMatchObject({ weightKg: 61 });
});

it("imports with the UTC offset at each workout's start", async () => {
  const phone = await startPairedPhone();
  phone.services.clock.getUtcOffsetMin = (timeMs) => (timeMs < 2_000_000 ? 60 : 120);

  await runSync(phone);

  const workouts = await readStoredWorkouts(phone.database);
  expect(workouts.map(({ utcOffsetMin }) => utcOffsetMin)).toEqual([60, 120, 120]);
});

it('backs up each workout once when two phones in different time zones download it', async () => {
  const phone = await startPairedPhone();
  const secondPhone = await startSecondPhone(phone, new FakeMeterLink([phone.meter]));
  secondPhone.services.clock.utcOffsetMin = 540;
  await runSync(phone);
  await setForeground(phone, false);
  await runSync(secondPhone);

  await pushAndPull(secondPhone);
  await pushAndPull(phone);

  const workouts = phone.serverAccount.listRecords('workouts');
  expect(workouts.map(({ utcOffsetMin }) => utcOffsetMin)).toEqual([540, 540, 540]);
});

it('records the time of the sync on the meter record', async () => {
  const phone = await startPairedPhone();

  await runSync(phone);

  expect(selectActiveMeter(phone.database.cache.getState()).lastSyncAt).toBe(
    '2026-09-11T12:00:00.000Z',
  );
});

it('sends only info and list when nothing is new', async () => {
  const phone = await startPairedPhone();
  await runSync(phone);
  phone.meter.setState({ commands: [] });

  const { outcome } = await runSync(phone);

  expect(outcome).toBe('nothing_new');
  expect(listCommandNames(phone.meter)).toEqual(['info', 'list']);
});

it('does not download a deleted workout again', async () => {
  const phone = await startPairedPhone();
  await runSync(phone);
  await deleteWorkout(phone.database, 'LC-004F21-1000');

  expect((await runSync(phone)).outcome).toBe('nothing_new');
});

it('runs one sync for a double tap', async () => {
  const { syncStore, meter } = await startPairedPhone();

  await Promise.all([syncStore.getState().startSync(), syncStore.getState().startSync()]);

  expect(listCommandNames(meter)).toEqual(['info', 'list', 'get', 'get', 'get']);
});

it('keeps the workouts received before the link drops', async () => {
  const phone = await startPairedPhone();
  phone.link.injectFault({ kind: 'drop_after_workouts', workoutCount: 1 });

  const { outcome, rows } = await runSync(phone);

  expect(outcome).toBe('link_dropped');
  expect(rows.map(({ status }) => status)).toEqual(['saved', 'waiting', 'waiting']);
  expect(listStoredIds(phone.database)).toEqual(['LC-004F21-1000']);
});

it.each(['corrupt', 'oversized', 'endless', 'silent'])(
  'continues past a workout that is %s',
  async (defect) => {
    const phone = await startPairedPhone();
    phone.meter.setState({ workouts: [] });
    phone.meter.recordSwim(RECORDINGS[0], defect);
    phone.meter.recordSwim(RECORDINGS[1]);

    const { outcome, rows } = await runSync(phone);

    expect(outcome).toBe('unreadable');
    expect(rows.map(({ status }) => status)).toEqual(['unreadable', 'saved']);
  },
);

it('marks no workout as unreadable when the whole meter stops replying', async () => {
  const phone = await startPairedPhone();
  phone.syncStore.subscribe(({ phase }) =>
    phone.meter.setState({ isSilent: phase === 'downloading' }),
  );

  const { outcome, rows } = await runSync(phone);

  expect(outcome).toBe('no_reply');
  expect(rows.map(({ status }) => status)).toEqual(['waiting', 'waiting', 'waiting']);
});

it.each([
  ['no_reply', ({ meter }) => meter.setState({ isSilent: true })],
  ['unreachable', ({ meter }) => meter.setState({ isInRange: false })],
  ['bluetooth_unavailable', ({ link }) => link.setState({ bluetoothState: 'powered_off' })],
  ['storage_full', ({ services }) => (services.keyValueStore.isFull = true)],
  ['no_meter', ({ connectionStore }) => connectionStore.getState().forgetMeter('LC-004F21')],
])('ends with the outcome %s', async (expected, injectFault) => {
  const phone = await startPairedPhone();
  await injectFault(phone);

  expect((await runSync(phone)).outcome).toBe(expected);
});

it.each([
  ['unreachable', { isInRange: false }, 4000],
  ['no_reply', { isSilent: true }, 33_000],
])('shares the outcome %s of a refresh in progress', async (expected, meterState, timeoutMs) => {
  const { connectionStore, syncStore, link, meter } = await startPairedPhone();
  link.setState({ bytesPerSecond: 3000 });
  meter.setState(meterState);
  void connectionStore.getState().refreshMeter();

  void syncStore.getState().startSync();
  await jest.advanceTimersByTimeAsync(timeoutMs);

  expect(syncStore.getState().outcome).toBe(expected);
});

it('keeps the saved workouts when stopped', async () => {
  const phone = await startPairedPhone();
  phone.syncStore.subscribe(({ rows, stopSync }) => {
    if (rows[1]?.fraction > 0) stopSync();
  });

  const { outcome } = await runSync(phone);

  expect(outcome).toBe('cancelled');
  expect(listStoredIds(phone.database)).toEqual(['LC-004F21-1000']);
});

it('stops without waiting for a silent meter', async () => {
  const { syncStore, meter } = await startPairedPhone();
  meter.setState({ isSilent: true });
  const sync = syncStore.getState().startSync();
  await jest.advanceTimersByTimeAsync(1000);

  syncStore.getState().stopSync();
  await sync;

  expect(syncStore.getState().outcome).toBe('cancelled');
});

it('keeps the screen awake until the sync fails', async () => {
  const { syncStore, meter, services } = await startPairedPhone();
  const startMs = Date.now();
  const releaseWakeLock = jest.fn(() => Date.now() - startMs);
  services.keepScreenAwake.mockReturnValue(releaseWakeLock);
  meter.setState({ isSilent: true });

  await runWithTimers(syncStore.getState().startSync());

  expect(releaseWakeLock).toHaveReturnedWith(30_000);
});

it('reports a saved workout as not backed up before the push', async () => {
  const phone = await startPairedPhone();

  await runSync(phone);

  expect(selectNotBackedUpIds(phone.database.cache.getState(), ['LC-004F21-1000'])).toHaveLength(1);
});

it('reports a saved workout as backed up after the push', async () => {
  const phone = await startPairedPhone();
  await runSync(phone);

  await pushAndPull(phone);

  expect(selectNotBackedUpIds(phone.database.cache.getState(), ['LC-004F21-1000'])).toEqual([]);
});

describe('resumeSync', () => {
  async function interruptSync() {
    const phone = await startPairedPhone();
    phone.link.injectFault({ kind: 'drop_after_workouts', workoutCount: 1 });
    await runSync(phone);
    return phone;
  }

  it('keeps every row if the meter is still unreachable', async () => {
    const { meter, syncStore } = await interruptSync();
    meter.setState({ isInRange: false });

    await runWithTimers(syncStore.getState().resumeSync());

    expect(syncStore.getState()).toMatchObject({
      outcome: 'unreachable',
      rows: [{ status: 'saved' }, { status: 'waiting' }, { status: 'waiting' }],
    });
  });

  it('removes the rows of workouts that the meter no longer holds', async () => {
    const { meter, syncStore } = await interruptSync();
    meter.setState({ workouts: [] });

    await runWithTimers(syncStore.getState().resumeSync());

    expect(syncStore.getState()).toMatchObject({ outcome: 'synced', rows: [{ status: 'saved' }] });
  });
});
