import { saveProgram } from '../../test/actions/syncActions';
import { buildCourse, buildPoolRecording } from '../../test/builders/recordBuilders';
import {
  createMeter,
  listCommandNames,
  listStoredIds,
  pairMeter,
  RECORDINGS,
  runWithTimers,
  startPairedPhone,
} from '../../test/meter/meterHarness';

import { selectActiveMeter, selectPublishedCourses, selectTransferStatus } from './selectors';

const LATER_RECORDING = buildPoolRecording({ startTs: 4000 });
/** The replies to info and list precede the acknowledgement of clear. */
const FRAME_COUNT_BEFORE_CLEAR = 2;

async function prepareClear({ clearFlashStore }) {
  await runWithTimers(clearFlashStore.getState().prepareClear());
  return clearFlashStore.getState().status;
}

async function confirmClear({ clearFlashStore }) {
  await runWithTimers(clearFlashStore.getState().confirmClear());
  return clearFlashStore.getState().status;
}

beforeEach(() => jest.useFakeTimers());

it('downloads the missing workouts before it asks for confirmation', async () => {
  const phone = await startPairedPhone();

  const status = await prepareClear(phone);

  expect(status).toMatchObject({
    kind: 'confirming',
    plan: { savedWorkoutIds: ['LC-004F21-1000', 'LC-004F21-2000', 'LC-004F21-3000'] },
  });
  expect(listCommandNames(phone.meter)).toEqual(['info', 'list', 'get', 'get', 'get']);
});

it('counts the programs that will be erased', async () => {
  const phone = await startPairedPhone();
  await saveProgram(phone.database);
  await phone.transferStore.getState().sendProgram('program-1');

  const { plan } = await prepareClear(phone);

  expect(plan).toMatchObject({ programCount: 1, courseCount: 0 });
});

it('fails without a confirmation when the phone cannot store a workout', async () => {
  const phone = await startPairedPhone();
  phone.services.keyValueStore.isFull = true;

  expect(await prepareClear(phone)).toEqual({ kind: 'failed', failure: 'storage_full' });
});

it('returns to idle when dismissed during the preparation', async () => {
  const phone = await startPairedPhone();
  phone.link.setState({ bytesPerSecond: 3000 });
  setTimeout(phone.clearFlashStore.getState().dismissClear, 300);

  expect(await prepareClear(phone)).toEqual({ kind: 'idle' });
});

it('erases after the confirmation and refreshes the free flash', async () => {
  const phone = await startPairedPhone();
  await prepareClear(phone);

  const status = await confirmClear(phone);

  expect(status).toEqual({ kind: 'cleared' });
  expect(selectActiveMeter(phone.database.cache.getState()).flashFreePct).toBe(100);
});

it('saves a workout that was recorded while the confirmation was open', async () => {
  const phone = await startPairedPhone();
  await prepareClear(phone);
  phone.meter.recordSwim(LATER_RECORDING);

  await confirmClear(phone);

  expect(listStoredIds(phone.database)).toContain('LC-004F21-4000');
  expect(phone.meter.state.workouts).toEqual([]);
});

it('saves a workout that was recorded between two attempts at clear', async () => {
  const phone = await startPairedPhone();
  await prepareClear(phone);
  phone.link.injectFault({ kind: 'lose', afterFrameCount: FRAME_COUNT_BEFORE_CLEAR });
  setTimeout(() => phone.meter.recordSwim(LATER_RECORDING), 5000);

  await confirmClear(phone);

  expect(listStoredIds(phone.database)).toContain('LC-004F21-4000');
});

it('does not erase another meter than the confirmed one', async () => {
  const otherMeter = createMeter({ serial: 'LC-009C07' });
  const phone = await startPairedPhone(createMeter(), [otherMeter]);
  await prepareClear(phone);
  await pairMeter(phone, otherMeter);

  await confirmClear(phone);

  expect(otherMeter.state.workouts).toHaveLength(3);
});

describe('with an unreadable workout', () => {
  async function confirmOnce() {
    const phone = await startPairedPhone();
    phone.meter.recordSwim(RECORDINGS[0], 'corrupt');
    await prepareClear(phone);
    return { phone, status: await confirmClear(phone) };
  }

  it('asks a second time before erasing', async () => {
    const { phone, status } = await confirmOnce();

    expect(status).toMatchObject({
      kind: 'confirming_loss',
      plan: { unreadableWorkouts: [{ startTs: 1000 }] },
    });
    expect(phone.meter.state.workouts).toHaveLength(3);
  });

  it('erases after the second confirmation', async () => {
    const { phone } = await confirmOnce();

    await confirmClear(phone);

    expect(phone.meter.state.workouts).toEqual([]);
  });

  it('asks again when another unreadable workout has appeared', async () => {
    const { phone } = await confirmOnce();
    phone.meter.recordSwim(LATER_RECORDING, 'corrupt');

    const status = await confirmClear(phone);

    expect(status).toMatchObject({
      kind: 'confirming_loss',
      plan: { unreadableWorkouts: [{ startTs: 1000 }, { startTs: 4000 }] },
    });
    expect(phone.meter.state.workouts).toHaveLength(4);
  });
});

it.each([
  ['program', 'not_sent', 'program-1'],
  ['course', 'not_sent', 'course-1'],
  ['config', 'sent', 'LC-004F21'],
])('leaves a sent %s as %s', async (kind, expected, recordId) => {
  const phone = await startPairedPhone();
  const { sendConfig, sendProgram, publishCourse } = phone.transferStore.getState();
  await saveProgram(phone.database);
  await phone.database.saveRecord('courses', 'course-1', () => buildCourse());
  await Promise.all([sendConfig(), sendProgram('program-1'), publishCourse('course-1')]);
  await prepareClear(phone);

  await confirmClear(phone);

  expect(selectTransferStatus(phone.database.cache.getState(), kind, recordId).kind).toBe(expected);
});

it('marks an erased course as not sent when the link drops before the acknowledgement', async () => {
  const phone = await startPairedPhone();
  await phone.database.saveRecord('courses', 'course-1', () => buildCourse());
  await phone.transferStore.getState().publishCourse('course-1');
  await prepareClear(phone);
  phone.link.injectFault({ kind: 'drop', afterFrameCount: FRAME_COUNT_BEFORE_CLEAR });

  await confirmClear(phone);

  expect(phone.meter.state.courses).toEqual([]);
  expect(selectPublishedCourses(phone.database.cache.getState())).toEqual([]);
});
