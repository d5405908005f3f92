import { FakeMeter, type FakeMeterOptions } from '../../dev/meter/FakeMeter';
import { FakeMeterLink } from '../../dev/meter/FakeMeterLink';
import { encodeTrack } from '../../domain/tracks/trackEncoding';
import { importWorkout } from '../../domain/workouts/importWorkout';
import type { OpenWaterRecording } from '../../domain/workouts/recording';
import type { LocalDatabase } from '../../services/storage/LocalDatabase';
import { createMeterStores } from '../../stores/meter/meterStores';
import { pushAndPull } from '../actions/syncActions';
import {
  buildLaps,
  buildPoolRecording,
  buildRest,
  buildSet,
  SERIAL,
} from '../builders/recordBuilders';
import { buildFixes } from '../builders/workoutBuilders';
import { createTestDependencies } from '../createTestDependencies';
import { createTestServices } from '../createTestServices';

export function buildOpenWaterRecording(startTs: number, durationS: number): OpenWaterRecording {
  return {
    mode: 'open_water',
    startTs,
    endTs: startTs + durationS,
    durationS,
    style: 'breast',
    courseId: 'course-1',
    encodedTrack: encodeTrack(buildFixes(durationS)),
  };
}

/** Their workout IDs are LC-004F21-1000, -2000 and -3000. Each takes several frames. */
export const RECORDINGS = [
  buildPoolRecording({ startTs: 1000 }),
  buildOpenWaterRecording(2000, 120),
  buildPoolRecording({
    startTs: 3000,
    poolUnit: 'yd',
    programId: 'program-1',
    segments: [
      buildSet(buildLaps(8, { style: 'fly', durationS: 61.125, lengths: 2 }), {
        programStepIndex: 0,
        targetPaceS100: 95.3,
      }),
      buildRest(20.5),
    ],
  }),
];

export const EXPECTED_WORKOUTS = RECORDINGS.map((recording) =>
  importWorkout(recording, { serial: SERIAL, utcOffsetMin: 0, weightKg: null }),
);

export function createMeter(options: Partial<FakeMeterOptions> = {}) {
  const meter = new FakeMeter({ serial: SERIAL, ...options });
  RECORDINGS.forEach((recording) => meter.recordSwim(recording));
  return meter;
}

export function createPhoneServices(...linkArguments: ConstructorParameters<typeof FakeMeterLink>) {
  return createTestServices({ meterLink: new FakeMeterLink(...linkArguments) });
}

/** Starts one phone's meter stores. Needs fake timers. The same `services` again is a restart. */
export async function startMeterPhone(services: ReturnType<typeof createPhoneServices>) {
  const dependencies = await createTestDependencies(services);
  const stores = createMeterStores(dependencies);
  const stopMeterStores = stores.startMeterStores();
  await flushPromises();
  return { ...dependencies, ...stores, link: services.meterLink, stopMeterStores };
}

export type MeterPhone = Awaited<ReturnType<typeof startMeterPhone>>;

export async function pairMeter(phone: MeterPhone, meter: FakeMeter) {
  await phone.pairingStore.getState().pairMeter(meter);
  await flushPromises();
}

/** A phone that is connected to `meter`, whose command log is empty. */
export async function startPairedPhone(meter = createMeter(), otherMeters: FakeMeter[] = []) {
  const phone = await startMeterPhone(createPhoneServices([meter, ...otherMeters]));
  await pairMeter(phone, meter);
  meter.setState({ commands: [] });
  return { ...phone, meter };
}

/** Another phone of the same account, which has pulled everything that `phone` has. */
export async function startSecondPhone(phone: MeterPhone, meterLink: FakeMeterLink) {
  await pushAndPull(phone);
  const server = phone.services.server.apiServer.createConnection();
  const secondPhone = await startMeterPhone(createTestServices({ server, meterLink }));
  await pushAndPull(secondPhone);
  await flushPromises();
  return secondPhone;
}

export async function setForeground(phone: MeterPhone, isForeground: boolean) {
  phone.services.deviceEvents.emitForeground(isForeground);
  await flushPromises();
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Runs timers only until `promise` settles, because the scan for a lost meter repeats forever. */
export async function runWithTimers<Result>(promise: Promise<Result>) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  await flushPromises();
  while (!isSettled && jest.getTimerCount() > 0) await jest.advanceTimersToNextTimerAsync();
  return promise;
}

export async function runSync({ syncStore }: MeterPhone) {
  await runWithTimers(syncStore.getState().startSync());
  return syncStore.getState();
}

export function listCommandNames(meter: FakeMeter) {
  return meter.state.commands.map(({ cmd }) => cmd);
}

/** Oldest first. */
export function listStoredIds(database: LocalDatabase) {
  return database.cache
    .getState()
    .summaries.map(({ id }) => id)
    .reverse();
}

export function readStoredWorkouts(database: LocalDatabase) {
  return Promise.all(listStoredIds(database).map((id) => database.readWorkout(id)));
}
