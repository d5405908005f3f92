import { buildLaps, buildPoolWorkout, buildSet } from '../../test/builders/recordBuilders';
import {
  buildFixes,
  buildWorkoutFromFixes,
  buildWorkoutFromLaps,
} from '../../test/builders/workoutBuilders';
import { correctLengths, mergeLaps } from '../laps/lapEdits';

import { changePool, changeWorkoutStyle, restoreOriginal, revertWorkout } from './workoutEdits';

const POOL_50_M = { poolLength: 50, poolUnit: 'm' };

describe('changePool', () => {
  it.each([
    [50, 'm', 2000],
    [25, 'yd', 914.4],
    [100 / 3, 'm', 1333.333333],
  ])('makes 40 lengths of %d %s %d m, in the same time', (poolLength, poolUnit, distanceM) => {
    const workout = buildWorkoutFromLaps(buildLaps(40));

    const edited = changePool(workout, { poolLength, poolUnit });

    expect(edited).toMatchObject({ distanceM, durationS: 1200, calories: 193.7 });
  });

  it('converts a target pace to the new unit', () => {
    const segments = [buildSet(buildLaps(4), { targetPaceS100: 100 })];

    const edited = changePool(buildPoolWorkout({ segments }), { poolLength: 25, poolUnit: 'yd' });

    expect(edited.segments[0].targetPaceS100).toBe(91.4);
  });

  it.each([9.9, 100.1, NaN])('rejects a poolLength of %d', (poolLength) => {
    expect(() => changePool(buildPoolWorkout(), { poolLength, poolUnit: 'm' })).toThrow(
      `poolLength must be 10..100, got ${poolLength}`,
    );
  });
});

describe('changeWorkoutStyle', () => {
  it('recalculates the calories', () => {
    expect(changeWorkoutStyle(buildPoolWorkout(), 'fly').calories).toBe(161);
  });

  it('leaves the style of the laps', () => {
    expect(changeWorkoutStyle(buildPoolWorkout(), 'fly').segments[0].laps[0].style).toBe('free');
  });

  it('keeps the totals of an open water workout', () => {
    const edited = changeWorkoutStyle(buildWorkoutFromFixes(buildFixes(600)), 'back');

    expect(edited).toMatchObject({ style: 'back', distanceM: 600, durationS: 600 });
  });
});

describe('restoreOriginal', () => {
  it('undoes every edit since the import', () => {
    const imported = buildPoolWorkout();
    const edited = changePool(correctLengths(changeWorkoutStyle(imported, 'fly'), 0, 3), POOL_50_M);

    expect(restoreOriginal(edited)).toEqual(imported);
  });

  it('leaves an unedited workout as it is', () => {
    expect(restoreOriginal(buildPoolWorkout())).toEqual(buildPoolWorkout());
  });
});

describe('revertWorkout', () => {
  it('keeps earlier edits', () => {
    const previous = mergeLaps(buildPoolWorkout(), 0);

    expect(revertWorkout(changePool(previous, POOL_50_M), previous)).toEqual(previous);
  });

  it('leaves no original recording after reverting the first edit', () => {
    const previous = buildPoolWorkout();

    expect(revertWorkout(mergeLaps(previous, 0), previous).originalRecording).toBeNull();
  });

  it('keeps an export status that arrived after the edit', () => {
    const previous = buildPoolWorkout();
    const exported = { ...mergeLaps(previous, 0), exports: { strava: 'done' } };

    expect(revertWorkout(exported, previous).exports).toEqual({ strava: 'done' });
  });
});
