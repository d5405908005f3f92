import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { type Split, SPLIT_DISTANCES } from './splits';

const MIN_DEFAULT_SPLIT_COUNT = 3;
const MIN_BAR_FRACTION = 0.45;
/** The scale spans at least this ratio of paces, so that an even swim looks even. */
const MIN_PACE_RATIO = 1.12;
/** GPS error and leaving the water dominate the pace of a shorter remainder. */
const MIN_COMPARABLE_FRACTION = 0.5;

export interface SplitBar {
  split: Split;
  /** The bar's length from 0 to 1. Faster is longer. */
  fraction: number;
  isFastest: boolean;
}

/** Bars scale with speed, so one long stop does not flatten the differences between the rest. */
export function calculateSplitBars(splits: Split[]): SplitBar[] {
  const minDistanceM = (splits[0]?.distanceM ?? 0) * MIN_COMPARABLE_FRACTION;
  const comparableSplits = splits.filter(({ distanceM }) => distanceM >= minDistanceM);
  const [fastestPace = 1, slowestPace = 1] = extent(comparableSplits, ({ paceS100 }) => paceS100);
  const scaleSpeed = scaleLinear(
    [1 / Math.max(slowestPace, fastestPace * MIN_PACE_RATIO), 1 / fastestPace],
    [MIN_BAR_FRACTION, 1],
  ).clamp(true);

  return splits.map((split) => ({
    split,
    fraction: split.paceS100 ? scaleSpeed(1 / split.paceS100) : 0,
    isFastest: split.paceS100 === fastestPace,
  }));
}

/** The longest split distance that gives enough bars to compare. */
export function getDefaultSplitDistance(distanceM: number): number {
  const candidates = SPLIT_DISTANCES.filter(
    (distance) => distanceM >= distance * MIN_DEFAULT_SPLIT_COUNT,
  );
  return candidates.at(-1) ?? SPLIT_DISTANCES[0];
}
