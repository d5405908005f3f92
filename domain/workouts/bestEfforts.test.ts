import {
  buildLap,
  buildLaps,
  buildPoolWorkout,
  buildRest,
  buildSet,
} from '../../test/builders/recordBuilders';
import { detectFalseTurns } from '../laps/turnErrors';
import { THIRD_OF_100 } from '../pool';

import { BEST_EFFORT_DISTANCES, findBestDurationsS } from './bestEfforts';

function buildSingleSetWorkout(laps, overrides = {}) {
  return buildPoolWorkout({ segments: [buildSet(laps)], ...overrides });
}

function listEfforts(workout) {
  const bestDurationsS = findBestDurationsS(workout, detectFalseTurns(workout.segments));
  return Object.entries(bestDurationsS).flatMap(([style, durationsS]) =>
    BEST_EFFORT_DISTANCES[workout.poolUnit]
      .map((distance, index) => ({ style, distance, durationS: durationsS[index] }))
      .filter(({ durationS }) => durationS !== null),
  );
}

function listDistances(workout) {
  return listEfforts(workout).map(({ distance }) => distance);
}

describe('findBestDurationsS', () => {
  it('finds 20:00.0 for 1,000 m in 40 lengths of 30 s', () => {
    const workout = buildSingleSetWorkout(buildLaps(40));

    expect(listEfforts(workout)).toContainEqual({
      style: 'free',
      distance: 1000,
      durationS: 1200,
    });
  });

  it('finds the fastest stretch in the middle of a set', () => {
    const laps = [31, 29.1, 28.2, 31].map((durationS) => buildLap({ durationS }));

    expect(listEfforts(buildSingleSetWorkout(laps))).toEqual([
      { style: 'free', distance: 50, durationS: 57.3 },
      { style: 'free', distance: 100, durationS: 119.3 },
    ]);
  });

  it('does not join laps across a rest', () => {
    const segments = [buildSet(buildLaps(2)), buildRest(10), buildSet(buildLaps(2))];

    expect(listDistances(buildPoolWorkout({ segments }))).toEqual([50]);
  });

  it('does not join laps of different styles', () => {
    const laps = [...buildLaps(2), ...buildLaps(2, { style: 'back', durationS: 33 })];

    expect(listEfforts(buildSingleSetWorkout(laps))).toEqual([
      { style: 'free', distance: 50, durationS: 60 },
      { style: 'back', distance: 50, durationS: 66 },
    ]);
  });

  it('does not interpolate inside a lap', () => {
    const laps = buildLaps(2, { lengths: 4, durationS: 120, strokes: 64 });

    expect(listDistances(buildSingleSetWorkout(laps))).toEqual([100, 200]);
  });

  it.each([
    {
      poolLength: 25,
      poolUnit: 'yd',
      lapCount: 66,
      expected: [50, 100, 200, 400, 500, 1000, 1650],
    },
    { poolLength: 50, poolUnit: 'm', lapCount: 30, expected: [50, 100, 200, 400, 800, 1000, 1500] },
    { poolLength: THIRD_OF_100, poolUnit: 'm', lapCount: 6, expected: [100, 200] },
    { poolLength: 20, poolUnit: 'm', lapCount: 5, expected: [100] },
  ])('finds $expected in a $poolLength $poolUnit pool', ({ lapCount, expected, ...pool }) => {
    expect(listDistances(buildSingleSetWorkout(buildLaps(lapCount), pool))).toEqual(expected);
  });

  it('ignores the laps of a false turn', () => {
    const laps = [...buildLaps(6), ...buildLaps(2, { durationS: 15, strokes: 8 }), ...buildLaps(6)];

    expect(listEfforts(buildSingleSetWorkout(laps))).toEqual([
      { style: 'free', distance: 50, durationS: 60 },
      { style: 'free', distance: 100, durationS: 120 },
    ]);
  });

  it.each([
    ['from an uneven split', { isEstimated: true }],
    ['without strokes', { strokes: 0 }],
    ['without a time', { durationS: 0 }],
  ])('ignores a lap %s', (_description, overrides) => {
    const workout = buildSingleSetWorkout([buildLap(), buildLap(overrides)]);

    expect(listEfforts(workout)).toEqual([]);
  });
});
