import { analyzePoolWorkout } from '../../domain/laps/poolAnalysis';
import {
  buildLap,
  buildLaps,
  buildPoolWorkout,
  buildSet,
} from '../../test/builders/recordBuilders';

import { getValueRange, layOutLapBars } from './lapBarLayout';

function layOutSets(sets) {
  const workout = buildPoolWorkout({ segments: sets.map((laps) => buildSet(laps)) });
  return layOutLapBars(analyzePoolWorkout(workout), 'paceS100');
}

it('makes each bar as wide as its share of the lengths', () => {
  expect(layOutSets([[buildLap(), buildLap({ lengths: 3 })]])).toMatchObject([
    { position: 0.125, width: 0.25 },
    { position: 0.625, width: 0.75 },
  ]);
});

it.each([2, 400])('ends the last of %d sets at the right edge', (setCount) => {
  const { position, width } = layOutSets(buildLaps(setCount).map((lap) => [lap])).at(-1);

  expect(position + width / 2).toBeCloseTo(1, 9);
});

it('leaves a flagged lap out of the value range', () => {
  const bars = layOutSets([
    [...buildLaps(4, { durationS: 25 }), buildLap({ durationS: 75, strokes: 48 })],
  ]);

  expect(getValueRange(bars)).toEqual({ min: 100, max: 118 });
});

it('extends the value range by a margin towards the laps of a false turn', () => {
  const bars = layOutSets([
    [...buildLaps(4, { durationS: 25 }), ...buildLaps(2, { durationS: 12.5, strokes: 8 })],
  ]);

  expect(getValueRange(bars)).toEqual({ min: 94, max: 118 });
});
