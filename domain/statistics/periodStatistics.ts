import { sum } from 'd3-array';

import type { EpochDay } from '../calendar';
import type { Settings } from '../entities';
import { sumValuesByStyle, type ValuesByStyle } from '../valuesByStyle';
import type { WorkoutAggregate } from '../workouts/summary';

import { type DayRange, groupByRange, splitRange } from './dayRanges';
import { filterByRange } from './filters';
import { listStyleShares, type Metric, type StyleShare, sumMetricByStyle } from './metrics';
import { BUCKET_UNITS, getComparisonRange, type Period } from './periods';
import { selectAggregates, type SummaryLists } from './summaryLists';
import { calculateTotals, type Totals } from './totals';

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
  /** The day of the last swim before the period, if there is one. */
  previousSwimDay: EpochDay | null;
  buckets: Bucket[];
  styleShares: StyleShare[];
}

interface PeriodStatisticsOptions {
  period: Period;
  metric: Metric;
  today: EpochDay;
  settings: Pick<Settings, 'firstWeekday' | 'weightKg'>;
}

export function calculatePeriodStatistics(
  lists: SummaryLists,
  options: PeriodStatisticsOptions,
): PeriodStatistics {
  const { period, today, settings } = options;
  const bucketUnit = BUCKET_UNITS[period.kind];
  const aggregates = filterByRange(selectAggregates(lists, bucketUnit), period);
  const bucketRanges = splitRange(period, bucketUnit, settings.firstWeekday);
  const buckets = groupByRange(aggregates, bucketRanges).map((group) =>
    createBucket(group.range, group.aggregates, options),
  );
  const previousRange = getComparisonRange(period, today, settings.firstWeekday);
  const previousSwim = lists.summaries.find(({ localDay }) => localDay < period.startDay);

  return {
    ...calculateTotals(aggregates),
    value: sum(buckets, ({ value }) => value),
    previousValue:
      previousRange &&
      createBucket(previousRange, filterByRange(lists.summaries, previousRange), options).value,
    previousSwimDay: previousSwim?.localDay ?? null,
    buckets,
    styleShares: listStyleShares(sumValuesByStyle(buckets, ({ valuesByStyle }) => valuesByStyle)),
  };
}

function createBucket(
  range: DayRange,
  aggregates: WorkoutAggregate[],
  { metric, settings }: PeriodStatisticsOptions,
): Bucket {
  const valuesByStyle = sumMetricByStyle(aggregates, metric, settings.weightKg);
  return {
    ...range,
    swimCount: calculateTotals(aggregates).swimCount,
    value: sum(Object.values(valuesByStyle)),
    valuesByStyle,
  };
}
