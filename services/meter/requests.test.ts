import * as v from 'valibot';

import { CLEAR_REQUEST, createGetRequest, createListRequest, INFO_REQUEST } from './requests';

const POOL_REPLY = {
  ok: true,
  id: 1000,
  endTs: 1200,
  poolLength: 25,
  poolUnit: 'm',
  segments: [
    [
      0,
      2,
      95.3,
      [
        [1, 30_125, 16],
        [3, 61_000, 31, 2],
      ],
    ],
    [1, null, 20_000],
  ],
};
const OPEN_WATER_REPLY = {
  ok: true,
  id: 1000,
  endTs: 1020,
  durationS: 20,
  style: 2,
  pts: '_sqytA_{fjLgE?gE?',
  dt: [0, [10, 2]],
};

function parseWorkout(reply) {
  const context = { serial: 'LC-1', utcOffsetMin: 0, weightKg: null };
  return v.parse(createGetRequest(1000, context).replySchema, reply);
}

it('parses an info reply that has no ok field', () => {
  const info = v.parse(INFO_REQUEST.replySchema, {
    model: 'full',
    fw: '2.4.1',
    batt: 82,
    flash: 64,
  });

  expect(info).toEqual({ model: 'full', firmware: '2.4.1', battery: 82, flashFreePct: 64 });
});

it('gives each listed workout its ID', () => {
  const reply = { ok: true, workouts: [[1000, 'pool', 420]] };

  expect(v.parse(createListRequest('LC-1').replySchema, reply)).toEqual([
    { workoutId: 'LC-1-1000', startTs: 1000, mode: 'pool', sizeBytes: 420 },
  ]);
});

it('sorts the listed workouts oldest first', () => {
  const reply = { ok: true, workouts: [3000, 1000, 2000].map((id) => [id, 'pool', 420]) };

  const workouts = v.parse(createListRequest('LC-1').replySchema, reply);

  expect(workouts.map(({ startTs }) => startTs)).toEqual([1000, 2000, 3000]);
});

it('does not accept a list reply as an acknowledgement', () => {
  expect(v.safeParse(CLEAR_REQUEST.replySchema, { ok: true, workouts: [] }).success).toBe(false);
});

describe('get', () => {
  it('decodes the tuples of a pool swim', () => {
    expect(parseWorkout(POOL_REPLY).segments).toEqual([
      {
        kind: 'set',
        programStepIndex: 2,
        targetPaceS100: 95.3,
        laps: [
          { style: 'back', durationS: 30.125, strokes: 16, lengths: 1 },
          { style: 'fly', durationS: 61, strokes: 31, lengths: 2 },
        ],
      },
      { kind: 'rest', programStepIndex: null, durationS: 20 },
    ]);
  });

  it('decodes the track of an open water swim', () => {
    expect(parseWorkout(OPEN_WATER_REPLY)).toMatchObject({ style: 'breast', distanceM: 22.2 });
  });

  it('keeps a workout whose program ID is invalid', () => {
    expect(parseWorkout({ ...POOL_REPLY, programId: 'a/b' }).programId).toBeNull();
  });

  it.each([
    ['the ID of another workout', { id: 2000 }],
    ['a pool length under 10', { poolLength: 9 }],
    ['a negative lap time', { segments: [[0, null, null, [[0, -1, 16]]]] }],
    ['an unknown style', { segments: [[0, null, null, [[5, 30_000, 16]]]] }],
    ['more than 10,000 lengths', { segments: [[0, null, null, [[0, 30_000, 16, 10_001]]]] }],
    ['more than 7 days in total', { segments: Array(2).fill([1, null, 400_000_000]) }],
  ])('refuses a reply with %s', (_, changes) => {
    expect(() => parseWorkout({ ...POOL_REPLY, ...changes })).toThrow();
  });

  it('refuses a track with fewer times than positions', () => {
    expect(() => parseWorkout({ ...OPEN_WATER_REPLY, dt: [0] })).toThrow(RangeError);
  });
});
