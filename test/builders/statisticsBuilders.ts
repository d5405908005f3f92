import { convertUtcDateToDay } from '../../domain/calendar';
import type { Lap, Workout } from '../../domain/entities';
import { aggregateByMonth } from '../../domain/statistics/aggregates';
import type { PoolRecording } from '../../domain/workouts/recording';
import { summarizeWorkout, type WorkoutSummary } from '../../domain/workouts/summary';

import { buildLaps, buildPoolWorkout, buildSet } from './recordBuilders';
import { buildWorkoutFromFixes } from './workoutBuilders';

export const STATISTICS_SETTINGS = { firstWeekday: 1, units: 'metric', weightKg: null } as const;
export const FREE_25_M = { style: 'free', venue: { poolLength: 25, poolUnit: 'm' } } as const;

export function parseDay(date: string) {
  return convertUtcDateToDay(new Date(date));
}

export function parseRange(startDate: string, endDate: string) {
  return { startDay: parseDay(startDate), endDay: parseDay(endDate) };
}

function getStartTs(date: string) {
  return Date.parse(`${date}T07:00:00Z`) / 1000;
}

/** One set on `date`: by default, 500 m of freestyle in 10:00 in a 25 m pool. */
export function buildDatedWorkout(
  date: string,
  laps: Lap[] = buildLaps(20),
  overrides: Partial<PoolRecording> = {},
) {
  return buildPoolWorkout({ startTs: getStartTs(date), segments: [buildSet(laps)], ...overrides });
}

/** By default, 1,000 m of freestyle in 20:00. */
export function buildDatedOpenWaterWorkout(date: string, overrides: Partial<Workout> = {}) {
  const workout = buildWorkoutFromFixes([], { startTs: getStartTs(date), durationS: 1200 });
  return { ...workout, distanceM: 1000, ...overrides };
}

export function buildPoolSummary(...parameters: Parameters<typeof buildDatedWorkout>) {
  return summarizeWorkout(buildDatedWorkout(...parameters));
}

export function buildOpenWaterSummary(date: string, overrides: Partial<Workout> = {}) {
  return summarizeWorkout(buildDatedOpenWaterWorkout(date, overrides));
}

export function buildSummaryLists(summaries: WorkoutSummary[]) {
  return { summaries, bestCandidates: summaries, monthlyAggregates: aggregateByMonth(summaries) };
}
