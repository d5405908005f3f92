import { parseRecordingFile } from './recordingFile';
import { replayRecording } from './replayRecording';

const LENGTH = { kind: 'length', style: 'free', durationS: 30, strokes: 16 };
const POOL_FILE = { mode: 'pool', startAt: '2025-08-24T20:00:00Z', poolLength: 25, poolUnit: 'yd' };

function replayFile(file) {
  return replayRecording(parseRecordingFile(JSON.stringify(file)));
}

it('reports a pool swim in metres, without its rests in the pace', async () => {
  const intervals = [LENGTH, { kind: 'rest', durationS: 15 }, LENGTH];

  expect(await replayFile({ ...POOL_FILE, intervals })).toEqual({
    distanceM: 45.72,
    durationS: 60,
    elapsedDurationS: 75,
    paceS100: 131.2,
    lengthCount: 2,
    strokeCount: 32,
    frameCount: 2,
    turnErrors: [],
  });
});

it('ends an open water swim at its last fix', async () => {
  const track = [
    [0, 45, 7],
    [100, 45.001, 7],
  ];

  const result = await replayFile({ mode: 'open_water', startAt: POOL_FILE.startAt, track });

  expect(result).toMatchObject({ distanceM: 111.2, durationS: 100, lengthCount: 0 });
});

it('names the invalid field of a file', () => {
  const text = JSON.stringify({ ...POOL_FILE, poolLength: 5, intervals: [] });

  expect(() => parseRecordingFile(text)).toThrow('poolLength');
});
