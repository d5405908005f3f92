import {
  buildLap,
  buildLaps,
  buildPoolRecording,
  buildPoolWorkout,
  buildRest,
  buildSet,
  SERIAL,
  START_TS,
} from '../../test/builders/recordBuilders';
import {
  buildFixes,
  buildWorkoutFromFixes,
  buildWorkoutFromLaps,
} from '../../test/builders/workoutBuilders';

import { importWorkout } from './importWorkout';

describe('any recording', () => {
  it.each([-480, 0, 600])('gets the same ID on a phone at UTC offset %d min', (utcOffsetMin) => {
    const context = { serial: SERIAL, utcOffsetMin, weightKg: null };

    const workout = importWorkout(buildPoolRecording(), context);

    expect(workout).toMatchObject({ id: 'LC-004F21-1789110300', utcOffsetMin });
  });

  it('takes the end time that the meter reports as updatedAt', () => {
    const workout = buildPoolWorkout({ endTs: START_TS + 600 });

    expect(workout.updatedAt).toBe('2026-09-11T07:15:00.000Z');
  });

  it('stores the weight in force and its calories', () => {
    const context = { serial: SERIAL, utcOffsetMin: 0, weightKg: 60 };

    const workout = importWorkout(buildPoolRecording(), context);

    expect(workout).toMatchObject({ weightKg: 60, calories: 83 });
  });
});

describe('a pool recording', () => {
  it('counts rests in elapsedDurationS but not in durationS', () => {
    const set = buildSet(buildLaps(20, { durationS: 25 }));

    const workout = buildPoolWorkout({ segments: [set, buildRest(300), set] });

    expect(workout).toMatchObject({ distanceM: 1000, durationS: 1000, elapsedDurationS: 1300 });
  });

  it.each([
    [10, 30.4, 304],
    [5, 20.1, 101],
    [3, 30.166, 90],
  ])('rounds %d laps of %d s once, to %d s', (lapCount, durationS, expected) => {
    expect(buildWorkoutFromLaps(buildLaps(lapCount, { durationS })).durationS).toBe(expected);
  });

  it.each([
    [40, 25, 'm', 1000],
    [40, 25, 'yd', 914.4],
    [30, 100 / 3, 'm', 1000],
    [3, 100 / 3, 'yd', 91.44],
  ])('measures %d lengths of %d %s as %d m', (lapCount, poolLength, poolUnit, expected) => {
    const segments = [buildSet(buildLaps(lapCount))];

    expect(buildPoolWorkout({ poolLength, poolUnit, segments }).distanceM).toBe(expected);
  });

  it.each([
    [8, 2, 'back'],
    [79, 21, 'mixed'],
    [1, 4, 'fly'],
  ])('gives %d lengths of back and %d of fly the style %s', (backCount, flyCount, expected) => {
    const laps = [
      buildLap({ style: 'back', lengths: backCount }),
      buildLap({ style: 'fly', lengths: flyCount }),
    ];

    expect(buildWorkoutFromLaps(laps).style).toBe(expected);
  });

  it('has totals of zero without laps', () => {
    const workout = buildPoolWorkout({ segments: [] });

    expect(workout).toMatchObject({ distanceM: 0, durationS: 0, calories: 0, style: 'mixed' });
  });
});

describe('an open water recording', () => {
  it('takes its distance from the filtered track', () => {
    expect(buildWorkoutFromFixes(buildFixes(600)).distanceM).toBe(600);
  });

  it('takes its swim time and style from the meter', () => {
    const overrides = { durationS: 540, endTs: START_TS + 600, style: 'breast' };

    const workout = buildWorkoutFromFixes(buildFixes(600), overrides);

    expect(workout).toMatchObject({ durationS: 540, elapsedDurationS: 600, style: 'breast' });
  });

  it('keeps its time and calories without a GPS fix', () => {
    const workout = buildWorkoutFromFixes([], { durationS: 3600 });

    expect(workout).toMatchObject({ track: [], distanceM: 0, durationS: 3600, calories: 581 });
  });

  it('stays under 1 MB for 12 hours at 1 Hz', () => {
    const workout = buildWorkoutFromFixes(buildFixes(43_200));

    expect(JSON.stringify(workout).length).toBeLessThan(1_000_000);
  });
});
