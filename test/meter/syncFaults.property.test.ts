import { range } from 'd3-array';
import fc from 'fast-check';

import { FRAME_FAULT_KINDS } from '../../dev/meter/linkFaults';
import { pushAndPull } from '../actions/syncActions';

import {
  EXPECTED_WORKOUTS,
  readStoredWorkouts,
  runSync,
  startMeterPhone,
  startPairedPhone,
} from './meterHarness';

/** The size of a fault-free sync of three workouts. The first test keeps these up to date. */
const FRAME_COUNT = 10;
const WRITE_COUNT = 11;

const faultArbitrary = fc.record({
  kind: fc.constantFrom(...FRAME_FAULT_KINDS),
  afterFrameCount: fc.nat(2 * FRAME_COUNT),
});
const faultySyncsArbitrary = fc.array(fc.array(faultArbitrary, { minLength: 1, maxLength: 10 }), {
  minLength: 1,
  maxLength: 3,
});

beforeEach(() => jest.useFakeTimers());

it('covers every frame and every storage write of the sync', async () => {
  const phone = await startPairedPhone();
  const { writtenKeys } = phone.services.keyValueStore;
  phone.link.replyFrameCount = 0;
  writtenKeys.length = 0;

  await runSync(phone);

  expect([phone.link.replyFrameCount, writtenKeys.length]).toEqual([FRAME_COUNT, WRITE_COUNT]);
});

it.each(range(FRAME_COUNT))(
  'stores each workout once after a drop at frame %i',
  async (afterFrameCount) => {
    const phone = await startPairedPhone();
    phone.link.injectFault({ kind: 'drop', afterFrameCount });
    const interruptedSync = await runSync(phone);

    await runSync(phone);

    expect(interruptedSync.outcome).toBe('link_dropped');
    expect(await readStoredWorkouts(phone.database)).toEqual(EXPECTED_WORKOUTS);
  },
);

it.each(range(WRITE_COUNT + 1))(
  'stores and backs up each workout after a kill at write %i',
  async (writeCount) => {
    const phone = await startPairedPhone();
    phone.services.keyValueStore.killProcessAfter(writeCount);
    await runSync(phone);
    phone.stopMeterStores();
    phone.services.keyValueStore.restartProcess();
    const restartedPhone = await startMeterPhone(phone.services);

    await runSync(restartedPhone);
    await pushAndPull(restartedPhone);

    expect(await readStoredWorkouts(restartedPhone.database)).toEqual(EXPECTED_WORKOUTS);
    expect(phone.serverAccount.listRecords('workouts')).toHaveLength(3);
  },
);

it('stores each workout once after any sequence of link faults and one clean sync', async () => {
  const property = fc.asyncProperty(faultySyncsArbitrary, async (faultySyncs) => {
    const phone = await startPairedPhone();
    for (const pendingFaults of faultySyncs) {
      phone.link.setState({ pendingFaults });
      await runSync(phone);
    }
    phone.link.clearFaults();

    await runSync(phone);

    expect(await readStoredWorkouts(phone.database)).toEqual(EXPECTED_WORKOUTS);
    expect(phone.services.crashReporter.recordError).not.toHaveBeenCalled();
  });

  await fc.assert(property, { seed: 1, numRuns: 150 });
});
