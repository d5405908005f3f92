import { buildWorkouts } from '../../test/actions/syncActions';
import {
  buildCourse,
  buildLap,
  buildLaps,
  buildPoolWorkout,
  buildProgram,
  buildRest,
  buildSet,
} from '../../test/builders/recordBuilders';
import {
  buildFixes,
  buildWorkoutFromFixes,
  buildWorkoutFromLaps,
} from '../../test/builders/workoutBuilders';
import { buildCsvLocale, parseCsvRows } from '../../test/csvHelpers';
import type { Workout } from '../entities';
import { summarizeWorkout } from '../workouts/summary';

import { generateHistoryCsv } from './historyCsv';

function exportParts(workouts: Workout[], overrides = {}) {
  const history = {
    summaries: workouts.map(summarizeWorkout),
    programs: {},
    courses: {},
    settings: { units: 'metric', weightKg: null },
    ...overrides,
  };
  return [...generateHistoryCsv(history, buildCsvLocale())];
}

function exportRow(workout: Workout, overrides = {}) {
  return parseCsvRows(exportParts([workout], overrides).join(''))[0];
}

it('yields a long history in parts that join to one row for each swim', () => {
  const parts = exportParts(buildWorkouts(251));

  expect(parts).toHaveLength(3);
  expect(parseCsvRows(parts.join(''))).toHaveLength(251);
});

it('writes the figures of a pool swim', () => {
  const segments = [buildSet(buildLaps(40, { durationS: 25 })), buildRest(300)];

  expect(exportRow(buildPoolWorkout({ segments }))).toEqual({
    Date: '2026-09-11',
    Start: '07:05',
    Type: 'Pool',
    Style: 'Freestyle',
    Distance: '1000',
    Unit: 'm',
    'Distance (m)': '1000',
    'Swim time (s)': '1000',
    'With rests (s)': '1300',
    'Pace (s/100)': '100',
    'Calories (kcal)': '161',
    SWOLF: '41',
    'Pool length': '25',
    Program: '',
    Course: '',
  });
});

it('keeps a pool swim in the unit of its pool', () => {
  const workout = buildPoolWorkout({ poolUnit: 'yd', segments: [buildSet(buildLaps(40))] });

  expect(exportRow(workout)).toMatchObject({
    Distance: '1000',
    Unit: 'yd',
    'Distance (m)': '914.4',
    'Pace (s/100)': '120',
  });
});

it('converts an open water swim to the units of the user', () => {
  const settings = { units: 'imperial', weightKg: null };

  const row = exportRow(buildWorkoutFromFixes(buildFixes(600)), { settings });

  expect(row).toMatchObject({ Distance: '656', Unit: 'yd', 'Pace (s/100)': '91.4' });
});

it('uses the current weight for a swim without one', () => {
  const row = exportRow(buildPoolWorkout(), { settings: { units: 'metric', weightKg: 60 } });

  expect(row['Calories (kcal)']).toBe('83');
});

it('dates a swim in its own time zone', () => {
  const workout = { ...buildPoolWorkout(), startAt: '2024-12-31T23:00:00.000Z', utcOffsetMin: 60 };

  expect(exportRow(workout)).toMatchObject({ Date: '2025-01-01', Start: '00:00' });
});

it('leaves the pace and SWOLF of a 0 s swim empty', () => {
  const row = exportRow(buildWorkoutFromLaps([buildLap({ durationS: 0 })]));

  expect(row).toMatchObject({ 'Pace (s/100)': '', SWOLF: '' });
});

describe.each([
  ['朝練, "easy"\n🏊', '朝練, "easy"\n🏊'],
  ['=4*100', "'=4*100"],
])('the name %j', (name, expectedCell) => {
  it('stays text for a program', () => {
    const programs = { 'program-1': buildProgram({ name }) };

    const row = exportRow(buildPoolWorkout({ programId: 'program-1' }), { programs });

    expect(row.Program).toBe(expectedCell);
  });

  it('stays text for a course', () => {
    const courses = { 'course-1': buildCourse({ name }) };

    const row = exportRow(buildWorkoutFromFixes([], { courseId: 'course-1' }), { courses });

    expect(row.Course).toBe(expectedCell);
  });
});
