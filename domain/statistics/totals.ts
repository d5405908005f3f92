import type { DistanceUnit } from '../entities';
import { calculatePace } from '../pace';
import type { WorkoutSummary } from '../workouts/summary';

import { type DayRange, groupByRange } from './dayRanges';

export interface Totals {
  swimCount: number;
  distanceM: number;
  durationS: number;
  /** The part of `durationS` from swims without a GPS fix, which have no distance. */
  untrackedDurationS: number;
}

export type RangeTotals = DayRange & Totals;

export function calculateTotals(summaries: WorkoutSummary[]): Totals {
  let distanceM = 0;
  let durationS = 0;
  let untrackedDurationS = 0;
  for (const summary of summaries) {
    distanceM += summary.distanceM;
    durationS += summary.durationS;
    if (summary.distanceM === 0) untrackedDurationS += summary.durationS;
  }
  return { swimCount: summaries.length, distanceM, durationS, untrackedDurationS };
}

export function calculateRangeTotals(
  summaries: WorkoutSummary[],
  ranges: DayRange[],
): RangeTotals[] {
  return groupByRange(summaries, ranges).map((group) =>
    Object.assign(calculateTotals(group.summaries), group.range),
  );
}

/** Total time over total distance, without the swims that have no distance. */
export function calculateAveragePace(totals: Totals, unit: DistanceUnit): number | null {
  return calculatePace(totals.durationS - totals.untrackedDurationS, totals.distanceM, unit);
}
