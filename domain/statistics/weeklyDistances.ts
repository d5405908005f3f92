import type { EpochDay } from '../calendar';
import type { WorkoutSummary } from '../workouts/summary';

import { listRecentRanges } from './dayRanges';
import { calculateRangeTotals, type RangeTotals } from './totals';

interface WeeklyDistanceOptions {
  today: EpochDay;
  firstWeekday: number;
  weekCount: number;
}

/** The last `weekCount` weeks, oldest first, including those without a swim. */
export function calculateWeeklyDistances(
  summaries: WorkoutSummary[],
  { today, firstWeekday, weekCount }: WeeklyDistanceOptions,
): RangeTotals[] {
  return calculateRangeTotals(summaries, listRecentRanges('week', weekCount, today, firstWeekday));
}
