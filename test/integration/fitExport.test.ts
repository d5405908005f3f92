import FitParser from 'fit-file-parser';

import type { Workout } from '../../domain/entities';
import { applySuggestedFix } from '../../domain/laps/lapEdits';
import { detectTurnErrors } from '../../domain/laps/turnErrors';
import { THIRD_OF_100 } from '../../domain/pool';
import { recalculateTotals } from '../../domain/workouts/totals';
import { changePool } from '../../domain/workouts/workoutEdits';
import { fetchFitFile } from '../../services/api/exportsApi';
import { postChangeSet } from '../../services/api/syncApi';
import {
  buildLap,
  buildLaps,
  buildPoolWorkout,
  buildRest,
  buildSet,
} from '../builders/recordBuilders';
import { buildWorkoutFromFixes, buildWorkoutFromLaps } from '../builders/workoutBuilders';

import { REAL_SERVER, signUpUser } from './contractServers';

const EDITED_AT = '2026-09-11T12:00:00.000Z';

/** Pushes each version of one workout, then decodes its FIT file with an independent parser. */
async function exportFitFile(...versions: Workout[]) {
  const { http } = await signUpUser(REAL_SERVER);
  for (const workout of versions) await postChangeSet(http, { workouts: [workout] });
  const fitFile = await fetchFitFile(http, versions[0].id);
  // These options make the parser verify both checksums and the file's size.
  return new FitParser({ force: false, strict: true }).parseAsync(Buffer.from(fitFile));
}

describe('the FIT file of 100 m, a rest and 100 m', () => {
  const workout = buildPoolWorkout({
    segments: [buildSet(buildLaps(4)), buildRest(20), buildSet(buildLaps(4, { style: 'back' }))],
  });

  it('is a pool swimming activity', async () => {
    expect(await exportFitFile(workout)).toMatchObject({
      file_ids: [{ type: 'activity' }],
      sessions: [{ sport: 'swimming', sub_sport: 'lap_swimming' }],
    });
  });

  it('has a lap for each set and rest', async () => {
    const { laps } = await exportFitFile(workout);

    expect(laps).toMatchObject([
      { total_distance: 100, total_elapsed_time: 120, first_length_index: 0, num_lengths: 4 },
      { total_distance: 0, total_elapsed_time: 20, first_length_index: 4, num_lengths: 1 },
      { total_distance: 100, total_elapsed_time: 120, first_length_index: 5, num_lengths: 4 },
    ]);
  });

  it('has the rest as an idle length', async () => {
    const { lengths } = await exportFitFile(workout);

    expect(lengths?.slice(3, 6)).toMatchObject([
      { length_type: 'active', start_time: new Date('2026-09-11T07:06:30Z') },
      { length_type: 'idle', start_time: new Date('2026-09-11T07:07:00Z') },
      { length_type: 'active', start_time: new Date('2026-09-11T07:07:20Z') },
    ]);
  });

  it('ends with a record at 200 m', async () => {
    const { records } = await exportFitFile(workout);

    expect(records?.at(-1)).toMatchObject({
      distance: 200,
      timestamp: new Date('2026-09-11T07:09:20Z'),
    });
  });

  it('counts the laps, lengths and strokes', async () => {
    const { sessions } = await exportFitFile(workout);

    expect(sessions).toMatchObject([
      { num_laps: 3, num_lengths: 9, num_active_lengths: 8, total_cycles: 128 },
    ]);
  });
});

describe('the FIT file of a pool swim', () => {
  it('counts rests in the elapsed time only', async () => {
    const segments = [buildSet(buildLaps(40, { durationS: 25 })), buildRest(300)];

    const { sessions } = await exportFitFile(buildPoolWorkout({ segments }));

    expect(sessions).toMatchObject([
      { total_timer_time: 1000, total_elapsed_time: 1300, avg_speed: 1 },
    ]);
  });

  it.each([
    [40, 25, 'yd', { total_distance: 914.4, pool_length: 22.86, pool_length_unit: 'statute' }],
    [30, THIRD_OF_100, 'm', { total_distance: 1000, pool_length: 33.33 }],
  ] as const)(
    'converts %d lengths of %d %s to metres',
    async (count, poolLength, poolUnit, expected) => {
      const segments = [buildSet(buildLaps(count))];

      const { sessions } = await exportFitFile(
        buildPoolWorkout({ poolLength, poolUnit, segments }),
      );

      expect(sessions).toMatchObject([expected]);
    },
  );

  it('has the pool length of an edit', async () => {
    const workout = buildPoolWorkout();
    const edited = changePool(workout, { poolLength: 50, poolUnit: 'm' });

    const { sessions } = await exportFitFile(workout, { ...edited, updatedAt: EDITED_AT });

    expect(sessions).toMatchObject([{ pool_length: 50, total_distance: 1000 }]);
  });

  it('has 200 m once a false turn among 9 lengths is fixed', async () => {
    const halfLengths = buildLaps(2, { durationS: 15, strokes: 8 });
    const workout = buildWorkoutFromLaps([...buildLaps(4), ...halfLengths, ...buildLaps(3)]);
    const [falseTurn] = detectTurnErrors(workout.segments);

    const fitFile = await exportFitFile(applySuggestedFix(workout, falseTurn));

    expect(fitFile).toMatchObject({
      laps: [{ total_distance: 200 }],
      sessions: [{ total_distance: 200 }],
    });
  });

  it('divides the time and strokes of a lap between its lengths', async () => {
    const workout = buildWorkoutFromLaps([buildLap({ lengths: 2, durationS: 61, strokes: 31 })]);

    const { lengths } = await exportFitFile(workout);

    expect(lengths).toMatchObject([
      { total_timer_time: 30.5, total_strokes: 16 },
      { total_timer_time: 30.5, total_strokes: 15 },
    ]);
  });

  it('has no speed for a length of 0 s', async () => {
    const workout = buildWorkoutFromLaps([buildLap({ durationS: 27 }), buildLap({ durationS: 0 })]);

    const { lengths } = await exportFitFile(workout);

    expect(lengths?.map((length) => length.avg_speed)).toEqual([0.926, undefined]);
  });

  it.each([
    ['free', 'freestyle'],
    ['back', 'backstroke'],
    ['breast', 'breaststroke'],
    ['fly', 'butterfly'],
    ['mixed', 'mixed'],
  ] as const)('names the style %s %s', async (style, expected) => {
    const fitFile = await exportFitFile(buildWorkoutFromLaps([buildLap({ style })]));

    expect(fitFile).toMatchObject({
      lengths: [{ swim_stroke: expected }],
      laps: [{ swim_stroke: expected }],
    });
  });

  it('names a set of several styles mixed', async () => {
    const workout = buildWorkoutFromLaps([buildLap({ style: 'fly' }), buildLap({ style: 'back' })]);

    const { laps } = await exportFitFile(workout);

    expect(laps).toMatchObject([{ swim_stroke: 'mixed' }]);
  });

  it.each([
    [60, 83],
    [null, undefined],
  ])('with weightKg %p has calories %p', async (weightKg, expected) => {
    const { sessions } = await exportFitFile(
      recalculateTotals({ ...buildPoolWorkout(), weightKg }),
    );

    expect(sessions?.map((session) => session.total_calories)).toEqual([expected]);
  });

  it('has the local time of the swim', async () => {
    const { activity } = await exportFitFile({ ...buildPoolWorkout(), utcOffsetMin: 540 });

    expect(activity).toMatchObject({
      timestamp: new Date('2026-09-11T07:15:00Z'),
      local_timestamp: new Date('2026-09-11T16:15:00Z'),
    });
  });
});

describe('the FIT file of an open water swim', () => {
  const workoutWithOutlier = buildWorkoutFromFixes([
    { offsetS: 0, lat: 45, lon: 7 },
    { offsetS: 10, lat: 45.0001, lon: 7.002 },
    { offsetS: 20, lat: 45.0002, lon: 7 },
  ]);

  function matchPosition(lat: number, lon: number) {
    return { position_lat: expect.closeTo(lat, 6), position_long: expect.closeTo(lon, 6) };
  }

  it('has one lap of the filtered distance and no lengths', async () => {
    expect(await exportFitFile(workoutWithOutlier)).toMatchObject({
      sessions: [{ sport: 'swimming', sub_sport: 'open_water', total_distance: 22.2 }],
      laps: [{ total_distance: 22.2, total_timer_time: 20 }],
      lengths: [],
    });
  });

  it('has the positions without the outlier', async () => {
    const { records } = await exportFitFile(workoutWithOutlier);

    expect(records).toMatchObject([
      { ...matchPosition(45, 7), timestamp: new Date('2026-09-11T07:05:00Z') },
      { ...matchPosition(45.0002, 7), timestamp: new Date('2026-09-11T07:05:20Z') },
    ]);
  });

  it('keeps positions on the antimeridian', async () => {
    const workout = buildWorkoutFromFixes([
      { offsetS: 0, lat: -16.8, lon: 180 },
      { offsetS: 30, lat: -16.8, lon: -179.9998 },
    ]);

    const { records } = await exportFitFile(workout);

    expect(records).toMatchObject([matchPosition(-16.8, -180), matchPosition(-16.8, -179.9998)]);
  });

  it('has a record at the start and at the end when there was no GPS fix', async () => {
    const { records } = await exportFitFile(buildWorkoutFromFixes([], { durationS: 600 }));

    expect(records).toMatchObject([
      { timestamp: new Date('2026-09-11T07:05:00Z') },
      { timestamp: new Date('2026-09-11T07:15:00Z') },
    ]);
  });
});
