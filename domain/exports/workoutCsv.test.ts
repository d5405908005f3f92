import {
  buildLap,
  buildPoolWorkout,
  buildRest,
  buildSet,
} from '../../test/builders/recordBuilders';
import {
  buildFixes,
  buildWorkoutFromFixes,
  buildWorkoutFromLaps,
} from '../../test/builders/workoutBuilders';
import { buildCsvLocale, parseCsvRows } from '../../test/csvHelpers';

import { buildWorkoutCsv } from './workoutCsv';

const LOCALE = buildCsvLocale();

it('writes a row for each lap, with a rest on the lap before it', () => {
  const workout = buildPoolWorkout({
    segments: [
      buildSet([buildLap(), buildLap({ durationS: 61.25, strokes: 31, lengths: 2 })]),
      buildRest(20),
      buildSet([buildLap({ style: 'back' })]),
    ],
  });

  expect(buildWorkoutCsv(workout, 'metric', LOCALE).split('\r\n')).toEqual([
    '\uFEFFSet,Lap,Style,Lengths,Distance,Unit,Time (s),Pace (s/100),Strokes,SWOLF,Rest after (s)',
    '1,1,Freestyle,1,25,m,30,120,16,46,0',
    '1,2,Freestyle,2,50,m,61.3,122.5,31,46,20',
    '2,3,Backstroke,1,25,m,30,120,16,46,0',
  ]);
});

it('writes a rest before the first lap as a row without a lap', () => {
  const workout = buildPoolWorkout({ segments: [buildRest(45), buildSet([buildLap()])] });

  expect(parseCsvRows(buildWorkoutCsv(workout, 'metric', LOCALE))).toMatchObject([
    { Lap: '', 'Time (s)': '', 'Rest after (s)': '45' },
    { Lap: '1', 'Time (s)': '30', 'Rest after (s)': '0' },
  ]);
});

it('keeps laps in the unit of the pool', () => {
  const csv = buildWorkoutCsv(buildPoolWorkout({ poolUnit: 'yd' }), 'metric', LOCALE);

  expect(parseCsvRows(csv)[0]).toMatchObject({ Distance: '25', Unit: 'yd', 'Pace (s/100)': '120' });
});

it('leaves the pace and SWOLF of a 0 s lap empty', () => {
  const csv = buildWorkoutCsv(buildWorkoutFromLaps([buildLap({ durationS: 0 })]), 'metric', LOCALE);

  expect(parseCsvRows(csv)[0]).toMatchObject({ 'Pace (s/100)': '', SWOLF: '' });
});

it('writes a row for each 100 m of an open water swim, and for the remainder', () => {
  const csv = buildWorkoutCsv(buildWorkoutFromFixes(buildFixes(240)), 'metric', LOCALE);

  expect(parseCsvRows(csv)).toMatchObject([
    { Split: '1', Distance: '100', 'Total distance': '100', 'Time (s)': '100' },
    { Split: '2', Distance: '100', 'Total distance': '200', 'Time (s)': '100' },
    { Split: '3', Distance: '40', 'Total distance': '240', 'Time (s)': '40' },
  ]);
});

it('splits an open water swim in the units of the user', () => {
  const csv = buildWorkoutCsv(buildWorkoutFromFixes(buildFixes(240)), 'imperial', LOCALE);

  expect(parseCsvRows(csv)[0]).toMatchObject({ Distance: '100', Unit: 'yd' });
});
