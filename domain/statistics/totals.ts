import type { DistanceUnit } from '../entities';
import { calculatePace } from '../pace';
import type { WorkoutSummary } from '../workouts/summary';

import { type DayRange, groupByRange } from './dayRanges';

export interface Totals {
  swimCount: number;
  distanceM: number;
  durationS: number;
}

export type RangeTotals = DayRange & Totals;

export function calculateTotals(summaries: WorkoutSummary[]): Totals {
  return {
    swimCount: summaries.length,
    distanceM: summaries.reduce((total, summary) => total + summary.distanceM, 0),
    durationS: summaries.reduce((total, summary) => total + summary.durationS, 0),
  };
}

export function calculateRangeTotals(
  summaries: WorkoutSummary[],
  ranges: DayRange[],
): RangeTotals[] {
  return groupByRange(summaries, ranges).map((group) => ({
    ...group.range,
    ...calculateTotals(group.summaries),
  }));
}

/** Total time over total distance. A swim without a GPS fix has no distance, and is left out. */
export function calculateAveragePace(
  summaries: WorkoutSummary[],
  unit: DistanceUnit,
): number | null {
  const totals = calculateTotals(summaries.filter(({ distanceM }) => distanceM > 0));
  return calculatePace(totals.durationS, totals.distanceM, unit);
}
