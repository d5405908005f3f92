import { createFakeClient } from '../../dev/meter/createFakeClient';
import { FakeMeterLink } from '../../dev/meter/FakeMeterLink';
import { buildProgram, SERIAL } from '../../test/builders/recordBuilders';
import {
  buildOpenWaterRecording,
  createMeter,
  EXPECTED_WORKOUTS,
  listCommandNames,
  RECORDINGS,
  runWithTimers,
} from '../../test/meter/meterHarness';

import { createGetRequest, createProgramRequest, INFO_REQUEST } from './requests';

const GET_REQUEST = createGetRequest(1000, { serial: SERIAL, utcOffsetMin: 0, weightKg: null });
const PROGRAM_REQUEST = createProgramRequest(buildProgram());

function createClient() {
  const meter = createMeter();
  const link = new FakeMeterLink([meter]);
  return { meter, link, client: createFakeClient(link, meter) };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));

it('retries a command twice after a 10 s timeout', async () => {
  const { meter, client } = createClient();
  meter.setState({ isSilent: true });

  const result = runWithTimers(client.sendRequest(INFO_REQUEST));

  await expect(result).rejects.toMatchObject({ kind: 'no_reply' });
  expect(listCommandNames(meter)).toEqual(['info', 'info', 'info']);
  expect(Date.now()).toBe(30_000);
});

it('does not accept a late acknowledgement as the reply to the next command', async () => {
  const { meter, link, client } = createClient();
  link.injectFault({ kind: 'delay', afterFrameCount: 0 });
  await Promise.all([client.sendRequest(PROGRAM_REQUEST), jest.advanceTimersByTimeAsync(10_000)]);
  meter.setState({ isSilent: true });

  const result = runWithTimers(client.sendRequest(PROGRAM_REQUEST));

  await expect(result).rejects.toMatchObject({ kind: 'no_reply' });
});

it('completes a workout from two attempts that each lose a different frame', async () => {
  const { meter, link, client } = createClient();
  link.injectFault({ kind: 'lose', afterFrameCount: 2 });
  link.injectFault({ kind: 'lose', afterFrameCount: 4 });

  const workout = await runWithTimers(client.sendRequest(GET_REQUEST));

  expect(workout).toEqual(EXPECTED_WORKOUTS[0]);
  expect(listCommandNames(meter)).toEqual(['get', 'get']);
});

it('needs no retry for reordered frames', async () => {
  const { meter, link, client } = createClient();
  link.injectFault({ kind: 'reorder', afterFrameCount: 0 });

  await client.sendRequest(GET_REQUEST);

  expect(listCommandNames(meter)).toEqual(['get']);
});

it.each([
  ['FULL', 'full'],
  ['UNSUPPORTED', 'unsupported'],
])('reports %s without a retry', async (forcedError, kind) => {
  const { meter, client } = createClient();
  meter.setState({ forcedError });

  await expect(client.sendRequest(PROGRAM_REQUEST)).rejects.toMatchObject({ kind });
  expect(listCommandNames(meter)).toEqual(['program']);
});

it.each(['oversized', 'endless'])('refuses an %s reply within a few frames', async (defect) => {
  const { meter, link, client } = createClient();
  link.setState({ bytesPerSecond: 3000 });
  meter.recordSwim(RECORDINGS[0], defect);

  const result = runWithTimers(client.sendRequest(GET_REQUEST));

  await expect(result).rejects.toMatchObject({ kind: 'invalid_reply' });
  expect(link.replyFrameCount).toBeLessThanOrEqual(6);
});

it('downloads a 12-hour swim with one fix per second', async () => {
  const { meter, client } = createClient();
  meter.recordSwim(buildOpenWaterRecording(1000, 43_200));

  const workout = await client.sendRequest(GET_REQUEST);

  expect(workout.distanceM).toBeCloseTo(43_200, -1);
});
