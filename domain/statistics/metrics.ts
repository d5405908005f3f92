import { sort } from 'd3-array';

import { apportionInteger } from '../apportion';
import { type Style, STYLES } from '../entities';
import { SECONDS_PER_HOUR } from '../units';
import { sumValuesByStyle, type ValuesByStyle } from '../valuesByStyle';
import { calculateCaloriesPerHour } from '../workouts/calories';
import type { WorkoutAggregate } from '../workouts/summary';

export const METRICS = ['distanceM', 'durationS', 'calories'] as const;
export type Metric = (typeof METRICS)[number];

export interface StyleShare {
  style: Style;
  value: number;
  /** Whole percentages that sum to 100. */
  percent: number;
}

/** A workout's calories follow from its own style, so its lap styles share them by time. */
export function sumMetricByStyle(
  aggregates: WorkoutAggregate[],
  metric: Metric,
  currentWeightKg: number | null,
): ValuesByStyle {
  if (metric !== 'calories') {
    return sumValuesByStyle(aggregates, (aggregate) => aggregate.styleTotals[metric]);
  }
  return sumValuesByStyle(
    aggregates,
    (aggregate) => aggregate.styleTotals.durationS,
    (aggregate) => calculateCaloriesPerHour(aggregate, currentWeightKg) / SECONDS_PER_HOUR,
  );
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
