import type { DistanceUnit } from '../entities';
import { calculatePace } from '../pace';
import type { WorkoutAggregate } from '../workouts/summary';

import { type DayRange, groupByRange } from './dayRanges';

export interface Totals {
  swimCount: number;
  distanceM: number;
  durationS: number;
  /** The part of `durationS` from swims without a GPS fix, which have no distance. */
  untrackedDurationS: number;
}

export type RangeTotals = DayRange & Totals;

export function calculateTotals(aggregates: WorkoutAggregate[]): Totals {
  let swimCount = 0;
  let distanceM = 0;
  let durationS = 0;
  let untrackedDurationS = 0;
  for (const aggregate of aggregates) {
    swimCount += aggregate.swimCount ?? 1;
    distanceM += aggregate.distanceM;
    durationS += aggregate.durationS;
    if (aggregate.distanceM === 0) untrackedDurationS += aggregate.durationS;
  }
  return { swimCount, distanceM, durationS, untrackedDurationS };
}

export function calculateRangeTotals(
  aggregates: WorkoutAggregate[],
  ranges: DayRange[],
): RangeTotals[] {
  return groupByRange(aggregates, ranges).map((group) =>
    Object.assign(calculateTotals(group.aggregates), group.range),
  );
}

/** Total time over total distance, without the swims that have no distance. */
export function calculateAveragePace(totals: Totals, unit: DistanceUnit): number | null {
  return calculatePace(totals.durationS - totals.untrackedDurationS, totals.distanceM, unit);
}
