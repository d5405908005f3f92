import { cumsum, sum } from 'd3-array';
import fc from 'fast-check';

import {
  buildFixes,
  buildWorkoutFromFixes,
  METRES_PER_DEGREE,
} from '../../test/builders/workoutBuilders';

import { calculateSplits, SPLIT_DISTANCES } from './splits';

/** A workout due north through `[offsetS, distanceM]` points. */
function buildWorkout(points, overrides) {
  const fixes = points.map(([offsetS, distanceM]) => ({
    offsetS,
    lat: 45 + distanceM / METRES_PER_DEGREE,
    lon: 7,
  }));
  return buildWorkoutFromFixes(fixes, overrides);
}

function listDurations(splits) {
  return splits.map((split) => Math.round(split.durationS));
}

it.each([
  [250, 100, 'm', [100, 200, 250]],
  [500, 250, 'm', [250, 500]],
  [202, 100, 'm', [100, 202]],
  [60, 500, 'm', [60]],
  [200, 100, 'yd', [91.44, 182.88, 200]],
])('splits %d m by %d %s at %j', (distanceM, splitDistance, unit, expected) => {
  const splits = calculateSplits(buildWorkoutFromFixes(buildFixes(distanceM)), splitDistance, unit);

  expect(splits.map((split) => split.endDistanceM)).toEqual(expected);
});

it('interpolates the time at a boundary between two fixes', () => {
  const workout = buildWorkout([
    [0, 0],
    [50, 50],
    [350, 200],
  ]);

  expect(listDurations(calculateSplits(workout, 100, 'm'))).toEqual([150, 200]);
});

it('gives the pace per 100 of the unit', () => {
  const workout = buildWorkout([
    [0, 0],
    [300, 300],
  ]);

  expect(calculateSplits(workout, 250, 'yd').map((split) => split.paceS100)).toEqual([91.4, 91.4]);
});

it('gives the time without a fix to the first and last split', () => {
  const workout = buildWorkout(
    [
      [30, 0],
      [330, 300],
    ],
    { durationS: 340 },
  );

  expect(listDurations(calculateSplits(workout, 100, 'm'))).toEqual([130, 100, 110]);
});

it('scales the splits to the swim time of a paused meter', () => {
  const workout = buildWorkout(
    [
      [0, 0],
      [400, 200],
    ],
    { durationS: 300 },
  );

  expect(listDurations(calculateSplits(workout, 100, 'm'))).toEqual([150, 150]);
});

it('ends each stretch where the next one starts', () => {
  const [first, second] = calculateSplits(
    buildWorkout([
      [0, 0],
      [200, 200],
    ]),
    100,
    'm',
  );

  expect(second.coordinates[0]).toEqual(first.coordinates.at(-1));
});

it('interpolates a position across the antimeridian', () => {
  const workout = buildWorkoutFromFixes([
    { offsetS: 0, lat: 0, lon: 179.9995 },
    { offsetS: 200, lat: 0, lon: -179.9985 },
  ]);

  expect(calculateSplits(workout, 100, 'm')[0].endCoordinate.lon).toBeCloseTo(-179.9996, 5);
});

it.each([
  ['no fix', []],
  ['one fix', [[0, 0]]],
  [
    'no movement',
    [
      [0, 0],
      [60, 0],
    ],
  ],
])('returns no splits for %s', (_, points) => {
  expect(calculateSplits(buildWorkout(points), 100, 'm')).toEqual([]);
});

it.each(['distanceM', 'durationS'])('sums to the %s of any workout', (field) => {
  const legArbitrary = fc.tuple(
    fc.integer({ min: 40, max: 200 }),
    fc.integer({ min: 1, max: 150 }),
  );
  const property = fc.property(
    fc.array(legArbitrary, { minLength: 2, maxLength: 60, size: 'max' }),
    fc.integer({ min: 1, max: 20_000 }),
    fc.constantFrom(...SPLIT_DISTANCES),
    fc.constantFrom('m', 'yd'),
    (legs, durationS, splitDistance, unit) => {
      const offsets = cumsum(legs, ([legDurationS]) => legDurationS);
      const distances = cumsum(legs, ([, legDistanceM]) => legDistanceM);
      const points = legs.map((_, index) => [offsets[index], distances[index]]);
      const workout = buildWorkout(points, { durationS });

      const splits = calculateSplits(workout, splitDistance, unit);

      expect(sum(splits, (split) => Math.abs(split[field]))).toBeCloseTo(workout[field], 6);
    },
  );

  fc.assert(property, { seed: 5 });
});
