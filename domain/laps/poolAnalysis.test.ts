import {
  buildLap,
  buildLaps,
  buildPoolWorkout,
  buildRest,
  buildSet,
} from '../../test/builders/recordBuilders';

import { analyzePoolWorkout } from './poolAnalysis';

function analyzeSegments(segments) {
  return analyzePoolWorkout(buildPoolWorkout({ segments }));
}

it('numbers laps across sets and skips empty sets', () => {
  const { sets } = analyzeSegments([buildSet(buildLaps(2)), buildSet([]), buildSet(buildLaps(1))]);

  expect(sets.map(({ laps }) => laps.map((lap) => lap.lapIndex))).toEqual([[0, 1], [2]]);
});

it('adds consecutive rests to the set before them', () => {
  const { sets } = analyzeSegments([
    buildSet(buildLaps(2)),
    buildRest(20),
    buildRest(0),
    buildRest(5),
  ]);

  expect(sets[0].restDurationS).toBe(25);
});

it('reports a rest before the first set', () => {
  expect(analyzeSegments([buildRest(12), buildSet(buildLaps(2))]).initialRestDurationS).toBe(12);
});

it('takes the pace of a set as total time over total distance', () => {
  const laps = [buildLap({ durationS: 20 }), buildLap({ durationS: 90, lengths: 3 })];

  expect(analyzeSegments([buildSet(laps)]).sets[0].paceS100).toBe(110);
});

it('gives a set of two styles the style mixed', () => {
  const laps = [...buildLaps(9), buildLap({ style: 'back' })];

  expect(analyzeSegments([buildSet(laps)]).sets[0].style).toBe('mixed');
});

it('compares no target with a set that has no time', () => {
  const set = buildSet([buildLap({ durationS: 0 })], { targetPaceS100: 95 });

  expect(analyzeSegments([set]).sets[0].target).toBeNull();
});

it('attaches a false turn to both of its laps', () => {
  const halves = buildLaps(2, { durationS: 15, strokes: 8 });

  const { laps } = analyzeSegments([buildSet([...buildLaps(4), ...halves])]);

  expect(laps.filter((lap) => lap.turnError).map((lap) => lap.lapIndex)).toEqual([4, 5]);
});
