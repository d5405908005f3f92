import { extent, sum } from 'd3-array';

import type { Style } from '../../domain/entities';
import type { PoolAnalysis } from '../../domain/laps/poolAnalysis';

/** The gap between two sets, as a fraction of the plot's width. */
const SET_GAP = 0.016;
/** The gaps shrink when there are so many sets that together they would take more than this. */
const MAX_TOTAL_GAP = 0.16;
/** Keeps laps that differ by a second from looking far apart. */
const MIN_SPAN_FRACTION = 0.15;
/** Gives the slowest lap a visible bar on an inverted axis. */
const PADDING_FRACTION = 0.2;
/** Lets the bar of a false turn stand above the fastest real lap on an inverted axis. */
const HEADROOM_FRACTION = 0.4;

export type LapMetric = 'paceS100' | 'swolf' | 'strokesPerLength';

export interface LapBar {
  /** The centre, from 0 (left edge of the plot) to 1 (right edge). */
  position: number;
  /** As a fraction of the plot's width, in proportion to the lap's lengths. */
  width: number;
  value: number | null;
  style: Style;
  isFlagged: boolean;
}

/** One bar for each lap, at the lap's index. */
export function layOutLapBars({ sets, laps }: PoolAnalysis, metric: LapMetric): LapBar[] {
  const gapCount = Math.max(0, sets.length - 1);
  const setGap = Math.min(SET_GAP, MAX_TOTAL_GAP / gapCount);
  const lengthWidth = (1 - setGap * gapCount) / sum(laps, (lap) => lap.lengths);

  const bars: LapBar[] = [];
  let start = 0;
  for (const set of sets) {
    for (const lap of set.laps) {
      const width = lap.lengths * lengthWidth;
      const isFlagged = lap.turnError !== undefined;
      bars.push({
        position: start + width / 2,
        width,
        value: lap[metric],
        style: lap.style,
        isFlagged,
      });
      start += width;
    }
    start += setGap;
  }
  return bars;
}

/** The values that the axis must cover. Flagged laps are left out, or they would flatten the rest. */
export function getValueRange(bars: LapBar[]): { min: number; max: number } {
  const [min = 0, max = 0] = extent(bars, (bar) => (bar.isFlagged ? null : bar.value));
  const span = Math.max(max - min, max * MIN_SPAN_FRACTION);
  const hasLowerValue = bars.some(({ value }) => value !== null && value < min);
  const headroom = hasLowerValue ? span * HEADROOM_FRACTION : 0;
  return { min: Math.max(0, min - headroom), max: min + span * (1 + PADDING_FRACTION) };
}
