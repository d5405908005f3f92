import fc from 'fast-check';

import {
  buildLap,
  buildLaps,
  buildPoolWorkout,
  buildRest,
  buildSet,
} from '../../test/builders/recordBuilders';
import { buildWorkoutFromLaps, poolWorkoutArbitrary } from '../../test/builders/workoutBuilders';

import {
  applySuggestedFix,
  canMergeLaps,
  changeLapStyle,
  correctLengths,
  listEvenPartCounts,
  mergeLaps,
  splitLap,
} from './lapEdits';
import { listLaps, sumLaps } from './lapFigures';
import { detectTurnErrors } from './turnErrors';

const TWO_SETS = [buildSet(buildLaps(2)), buildRest(20), buildSet(buildLaps(2))];

function getTotals({ distanceM, durationS, elapsedDurationS, calories, style, segments }) {
  return [distanceM, durationS, elapsedDurationS, calories, style, sumLaps(listLaps(segments))];
}

describe('mergeLaps', () => {
  it('sums time, strokes and lengths in the style of the first lap', () => {
    const laps = [buildLap({ style: 'back' }), buildLap({ durationS: 32, strokes: 17 })];

    const edited = mergeLaps(buildWorkoutFromLaps(laps), 0);

    expect(listLaps(edited.segments)).toEqual([
      { style: 'back', durationS: 62, strokes: 33, lengths: 2 },
    ]);
  });

  it('counts lapIndex across sets', () => {
    const edited = mergeLaps(buildPoolWorkout({ segments: TWO_SETS }), 2);

    expect(listLaps(edited.segments).map((lap) => lap.lengths)).toEqual([1, 1, 2]);
  });

  it('rejects a merge across a rest', () => {
    expect(() => mergeLaps(buildPoolWorkout({ segments: TWO_SETS }), 1)).toThrow(RangeError);
  });

  it('keeps the estimated mark of either lap', () => {
    const workout = buildWorkoutFromLaps([buildLap(), buildLap({ isEstimated: true })]);

    expect(listLaps(mergeLaps(workout, 0).segments)[0].isEstimated).toBe(true);
  });

  it('preserves the totals of any workout', () => {
    const property = fc.property(poolWorkoutArbitrary, fc.nat(), (workout, randomIndex) => {
      const lapIndex = randomIndex % listLaps(workout.segments).length;
      fc.pre(canMergeLaps(workout, lapIndex));

      expect(getTotals(mergeLaps(workout, lapIndex))).toEqual(getTotals(workout));
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('splitLap', () => {
  it('divides time evenly and gives the remaining strokes to the first lap', () => {
    const workout = buildWorkoutFromLaps([buildLap({ durationS: 61, strokes: 31, lengths: 2 })]);

    expect(listLaps(splitLap(workout, 0, 2).segments)).toEqual([
      { style: 'free', durationS: 30.5, strokes: 16, lengths: 1 },
      { style: 'free', durationS: 30.5, strokes: 15, lengths: 1 },
    ]);
  });

  it('gives the remaining milliseconds to the first lap', () => {
    const workout = buildWorkoutFromLaps([buildLap({ durationS: 100, lengths: 3 })]);

    const laps = listLaps(splitLap(workout, 0, 3).segments);

    expect(laps.map((lap) => lap.durationS)).toEqual([33.334, 33.333, 33.333]);
  });

  it('marks the laps of an uneven split as estimated', () => {
    const workout = buildWorkoutFromLaps([buildLap({ lengths: 3 })]);

    expect(listLaps(splitLap(workout, 0, 2).segments)).toMatchObject([
      { lengths: 2, isEstimated: true },
      { lengths: 1, isEstimated: true },
    ]);
  });

  it('marks the parts of a lap with a false turn as estimated', () => {
    const workout = buildWorkoutFromLaps([
      buildLap({ lengths: 4, durationS: 90, strokes: 48 }),
      ...buildLaps(4, { lengths: 4, durationS: 120, strokes: 64 }),
    ]);

    const [firstPart] = listLaps(splitLap(workout, 0, 4).segments);

    expect(firstPart).toMatchObject({ durationS: 22.5, isEstimated: true });
  });

  it.each([
    [4, 5, 'partCount must be 2..4, got 5'],
    [4, 1, 'partCount must be 2..4, got 1'],
    [4, 2.5, 'partCount must be 2..4, got 2.5'],
    [20, 11, 'partCount must be 2..10, got 11'],
  ])('rejects splitting %d lengths into %d', (lengths, partCount, expected) => {
    const workout = buildWorkoutFromLaps([buildLap({ lengths })]);

    expect(() => splitLap(workout, 0, partCount)).toThrow(expected);
  });

  it('preserves the totals of any workout', () => {
    const partCountArbitrary = fc.integer({ min: 2, max: 10 });
    const property = fc.property(
      poolWorkoutArbitrary,
      fc.nat(),
      partCountArbitrary,
      (workout, randomIndex, partCount) => {
        const laps = listLaps(workout.segments);
        const lapIndex = randomIndex % laps.length;
        fc.pre(partCount <= laps[lapIndex].lengths);

        expect(getTotals(splitLap(workout, lapIndex, partCount))).toEqual(getTotals(workout));
      },
    );

    fc.assert(property, { seed: 2 });
  });
});

it.each([
  [1, []],
  [4, [2, 4]],
  [9, [3, 9]],
  [11, []],
])('lists the even part counts of %d lengths as %j', (lengths, expected) => {
  expect(listEvenPartCounts(lengths)).toEqual(expected);
});

describe('correctLengths', () => {
  it('changes the distance but not the time', () => {
    expect(correctLengths(buildPoolWorkout(), 0, 3)).toMatchObject({
      distanceM: 550,
      durationS: 600,
    });
  });

  it.each([0, 1.5, 10_001])('rejects %d lengths', (lengths) => {
    expect(() => correctLengths(buildPoolWorkout(), 0, lengths)).toThrow(RangeError);
  });

  it.each([-1, 20])('rejects lapIndex %d', (lapIndex) => {
    expect(() => correctLengths(buildPoolWorkout(), lapIndex, 2)).toThrow(
      `lapIndex must be 0..19, got ${lapIndex}`,
    );
  });
});

it('changes the style of a lap but not of its workout', () => {
  const edited = changeLapStyle(buildWorkoutFromLaps([buildLap()]), 0, 'fly');

  expect(edited).toMatchObject({ style: 'free', segments: [{ laps: [{ style: 'fly' }] }] });
});

describe('applySuggestedFix', () => {
  function fixFirstError(laps) {
    const workout = buildWorkoutFromLaps(laps);
    return applySuggestedFix(workout, detectTurnErrors(workout.segments)[0]);
  }

  it('turns a length of 90 s into three of 30 s and adds 50 m', () => {
    const fixed = fixFirstError([buildLap(), buildLap({ durationS: 90, strokes: 48 }), buildLap()]);

    expect(fixed).toMatchObject({ distanceM: 125, segments: [{ laps: buildLaps(5) }] });
  });

  it('turns 9 × 25 m with one false turn into 200 m', () => {
    const halves = buildLaps(2, { durationS: 15, strokes: 8 });

    const fixed = fixFirstError([...buildLaps(3), ...halves, ...buildLaps(4)]);

    expect(fixed).toMatchObject({ distanceM: 200, segments: [{ laps: buildLaps(8) }] });
  });

  it('corrects a false turn inside one lap without merging', () => {
    const fullLaps = buildLaps(3, { durationS: 120, strokes: 64, lengths: 4 });

    const fixed = fixFirstError([
      buildLap({ durationS: 90, strokes: 48, lengths: 4 }),
      ...fullLaps,
    ]);

    expect(listLaps(fixed.segments).map((lap) => lap.lengths)).toEqual([3, 4, 4, 4]);
  });
});
