import { sum } from 'd3-array';

import type { EpochDay } from '../calendar';
import type { Settings } from '../entities';
import { getDistanceUnit } from '../units';
import { sumValuesByStyle, type ValuesByStyle } from '../valuesByStyle';
import type { WorkoutSummary } from '../workouts/summary';

import { type DayRange, groupByRange, splitRange } from './dayRanges';
import { filterByRange } from './filters';
import { listStyleShares, type Metric, type StyleShare, sumMetricByStyle } from './metrics';
import { BUCKET_UNITS, getComparisonRange, type Period } from './periods';
import { calculateAveragePace, calculateTotals, type Totals } from './totals';

/** One bar: a day, week, month or year of a period. Values are in the chosen metric. */
interface Bucket extends DayRange {
  swimCount: number;
  value: number;
  valuesByStyle: ValuesByStyle;
}

export interface PeriodStatistics extends Totals {
  /** The period's total in the chosen metric. */
  value: number;
  /** The same total over `getComparisonRange`. Null for all time. */
  previousValue: number | null;
  /** Per 100 of the user's distance unit. */
  paceS100: number | null;
  buckets: Bucket[];
  styleShares: StyleShare[];
}

interface PeriodStatisticsOptions {
  period: Period;
  metric: Metric;
  today: EpochDay;
  settings: Pick<Settings, 'firstWeekday' | 'units' | 'weightKg'>;
}

export function calculatePeriodStatistics(
  summaries: WorkoutSummary[],
  options: PeriodStatisticsOptions,
): PeriodStatistics {
  const { period, today, settings } = options;
  const periodSummaries = filterByRange(summaries, period);
  const bucketRanges = splitRange(period, BUCKET_UNITS[period.kind], settings.firstWeekday);
  const buckets = groupByRange(periodSummaries, bucketRanges).map((group) =>
    createBucket(group.range, group.summaries, options),
  );
  const previousRange = getComparisonRange(period, today, settings.firstWeekday);

  return {
    ...calculateTotals(periodSummaries),
    value: sum(buckets, ({ value }) => value),
    previousValue:
      previousRange &&
      createBucket(previousRange, filterByRange(summaries, previousRange), options).value,
    paceS100: calculateAveragePace(periodSummaries, getDistanceUnit(settings.units)),
    buckets,
    styleShares: listStyleShares(sumValuesByStyle(buckets, ({ valuesByStyle }) => valuesByStyle)),
  };
}

function createBucket(
  range: DayRange,
  summaries: WorkoutSummary[],
  { metric, settings }: PeriodStatisticsOptions,
): Bucket {
  const valuesByStyle = sumMetricByStyle(summaries, metric, settings.weightKg);
  return {
    ...range,
    swimCount: summaries.length,
    value: sum(Object.values(valuesByStyle)),
    valuesByStyle,
  };
}
