import { sort } from 'd3-array';

import { apportionInteger } from '../apportion';
import { type Style, STYLES } from '../entities';
import { calculateCalories } from '../workouts/calories';
import type { WorkoutSummary } from '../workouts/summary';

export const METRICS = ['distanceM', 'durationS', 'calories'] as const;
export type Metric = (typeof METRICS)[number];

export type ValuesByStyle = Record<Style, number>;

export interface StyleShare {
  style: Style;
  value: number;
  /** Whole percentages that sum to 100. */
  percent: number;
}

export function createValuesByStyle(getValue: (style: Style) => number): ValuesByStyle {
  return {
    free: getValue('free'),
    back: getValue('back'),
    breast: getValue('breast'),
    fly: getValue('fly'),
    mixed: getValue('mixed'),
  };
}

/** A workout's calories follow from its own style, so its lap styles share them by time. */
export function sumMetricByStyle(
  summaries: WorkoutSummary[],
  metric: Metric,
  currentWeightKg: number | null,
): ValuesByStyle {
  const values = createValuesByStyle(() => 0);
  for (const summary of summaries) {
    const caloriesPerS =
      summary.durationS > 0 ? calculateCalories(summary, currentWeightKg) / summary.durationS : 0;
    summary.styleTotals.forEach((totals) => {
      values[totals.style] +=
        metric === 'calories' ? totals.durationS * caloriesPerS : totals[metric];
    });
  }
  return values;
}

/** The styles that were swum, largest first. */
export function listStyleShares(values: ValuesByStyle): StyleShare[] {
  const styles = sort(
    STYLES.filter((style) => values[style] > 0),
    (style) => -values[style],
  );
  const percents = apportionInteger(
    100,
    styles.map((style) => values[style]),
  );
  return styles.map((style, index) => ({
    style,
    value: values[style],
    percent: percents[index] ?? 0,
  }));
}
