import fc from 'fast-check';

import { buildLap, buildLaps, buildRest, buildSet } from '../../test/builders/recordBuilders';
import { buildWorkoutFromLaps, poolWorkoutArbitrary } from '../../test/builders/workoutBuilders';

import { applySuggestedFix, correctLengths, dismissTurnError } from './lapEdits';
import { detectTurnErrors } from './turnErrors';

/** A lap that the meter counted as `lengths`, with the time and strokes of `swumLengths`. */
function buildCountedLap(lengths, swumLengths = lengths) {
  return buildLap({ lengths, durationS: 30 * swumLengths, strokes: Math.round(16 * swumLengths) });
}

/** `laps` start at lapIndex 6, between regular laps. */
function surroundLaps(laps, lapSize = 1) {
  const regularLaps = buildLaps(6, buildCountedLap(lapSize));
  return [...regularLaps, ...laps, ...regularLaps];
}

function detectInSet(laps) {
  return detectTurnErrors([buildSet(laps)]);
}

describe.each([1, 2, 4])('with laps of %d lengths', (lapSize) => {
  it('finds a missed turn', () => {
    const laps = surroundLaps([buildCountedLap(lapSize, lapSize + 1)], lapSize);

    expect(detectInSet(laps)).toEqual([
      { kind: 'missed_turn', lapIndex: 6, lapCount: 1, suggestedLengths: lapSize + 1 },
    ]);
  });

  it('finds a false turn between two laps', () => {
    const laps = surroundLaps(buildLaps(2, buildCountedLap(lapSize, lapSize - 0.5)), lapSize);

    expect(detectInSet(laps)).toEqual([
      { kind: 'false_turn', lapIndex: 6, lapCount: 2, suggestedLengths: 2 * lapSize - 1 },
    ]);
  });
});

it.each([2, 4])('finds a false turn inside a lap of %d lengths', (lapSize) => {
  const laps = surroundLaps([buildCountedLap(lapSize, lapSize - 1)], lapSize);

  expect(detectInSet(laps)).toEqual([
    { kind: 'false_turn', lapIndex: 6, lapCount: 1, suggestedLengths: lapSize - 1 },
  ]);
});

it.each([0.1, 0.3, 0.7, 0.9])('pairs the parts of a length cut at %d', (fraction) => {
  const laps = surroundLaps([buildCountedLap(1, fraction), buildCountedLap(1, 1 - fraction)]);

  expect(detectInSet(laps)).toMatchObject([{ kind: 'false_turn', lapIndex: 6 }]);
});

it('finds false turns in two consecutive lengths', () => {
  const parts = [0.55, 0.45, 0.45, 0.55].map((fraction) => buildCountedLap(1, fraction));

  expect(detectInSet(surroundLaps(parts))).toMatchObject([{ lapIndex: 6 }, { lapIndex: 8 }]);
});

it('finds only one false turn between two fast lengths', () => {
  const laps = [0.85, 0.5, 0.5, 0.85].map((fraction) => buildCountedLap(1, fraction));

  expect(detectInSet(surroundLaps(laps))).toMatchObject([{ lapIndex: 7 }]);
});

it('finds a false turn whose parts were given another style', () => {
  const laps = surroundLaps(buildLaps(2, { style: 'back', durationS: 15, strokes: 8 }));

  expect(detectInSet(laps)).toMatchObject([{ kind: 'false_turn', lapIndex: 6 }]);
});

it('finds a missed turn in a drill by time alone', () => {
  const drills = [45, 45, 90, 45].map((durationS) => buildLap({ durationS, strokes: 0 }));

  expect(detectInSet(surroundLaps(drills))).toMatchObject([{ kind: 'missed_turn', lapIndex: 8 }]);
});

it('compares a set of one lap with the sets around it', () => {
  const segments = [buildSet(buildLaps(4)), buildRest(20), buildSet([buildCountedLap(1, 2)])];

  expect(detectTurnErrors(segments)).toMatchObject([{ kind: 'missed_turn', lapIndex: 4 }]);
});

it('compares the laps of a long slow set with each other, not with a faster set', () => {
  const slowLaps = [...buildLaps(3, buildCountedLap(4, 4.8)), buildCountedLap(4, 3.6)];
  const segments = [buildSet(slowLaps), buildSet(buildLaps(12, buildCountedLap(4)))];

  expect(detectTurnErrors(segments)).toMatchObject([{ kind: 'false_turn', lapIndex: 3 }]);
});

it('pairs no laps across a rest', () => {
  const half = buildCountedLap(1, 0.5);
  const segments = [
    buildSet([...buildLaps(4), buildLap({ durationS: 33 }), half]),
    buildRest(20),
    buildSet([half]),
  ];

  expect(detectTurnErrors(segments)).toEqual([]);
});

it.each([
  ['a pause at the wall', [buildLap({ durationS: 65 })]],
  ['a lap too long to estimate', [buildCountedLap(1, 40)]],
  ['a sprint', buildLaps(2, { durationS: 19, strokes: 18 })],
  ['one slow length of kick', [buildLap({ durationS: 70, strokes: 0 })]],
  ['a slower style', buildLaps(6, { style: 'breast', durationS: 55, strokes: 30 })],
])('does not flag %s', (_, laps) => {
  expect(detectInSet(surroundLaps(laps))).toEqual([]);
});

it.each([
  ['no laps', []],
  ['two laps', [buildLap(), buildCountedLap(1, 3)]],
  ['laps of 27 s and 0 s', [buildLap({ durationS: 27 }), buildLap({ durationS: 0 })]],
])('flags nothing in a workout of %s', (_, laps) => {
  expect(detectInSet(laps)).toEqual([]);
});

it('does not flag a length count that the user set', () => {
  const edited = correctLengths(buildWorkoutFromLaps(buildLaps(10)), 3, 2);

  expect(detectTurnErrors(edited.segments)).toEqual([]);
});

it('does not flag a dismissed error again', () => {
  const workout = buildWorkoutFromLaps(
    surroundLaps([buildCountedLap(1, 0.8), buildCountedLap(1, 0.2)]),
  );

  const edited = dismissTurnError(workout, detectTurnErrors(workout.segments)[0]);

  expect(detectTurnErrors(edited.segments)).toEqual([]);
});

it('does not flag a fixed lap again in any workout', () => {
  const property = fc.property(poolWorkoutArbitrary, (workout) => {
    const [turnError] = detectTurnErrors(workout.segments);
    fc.pre(turnError !== undefined);

    const remainingErrors = detectTurnErrors(applySuggestedFix(workout, turnError).segments);

    expect(remainingErrors.map(({ lapIndex }) => lapIndex)).not.toContain(turnError.lapIndex);
  });

  fc.assert(property, { seed: 3, numRuns: 300 });
});
