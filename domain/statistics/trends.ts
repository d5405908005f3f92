import { DAYS_PER_WEEK } from '../calendar';
import type { DistanceUnit, Settings, UnitSystem } from '../entities';
import { calculateLapPace, calculateSwolf, type LapTotals, sumLaps } from '../laps/lapFigures';
import { roundHalfUp } from '../rounding';
import { getDistanceUnit } from '../units';
import type { WorkoutAggregate } from '../workouts/summary';

import { type Category, filterByVenue, type Venue } from './categories';
import {
  type CalendarUnit,
  countDays,
  countMonths,
  type DayRange,
  groupByRange,
  listRecentRanges,
} from './dayRanges';
import { MONTHS_PER_YEAR, type PeriodKind } from './periods';
import { selectAggregates, type SummaryLists } from './summaryLists';
import { calculateAveragePace, calculateTotals } from './totals';

/** A history up to this long has too few weeks for a line, and is shown by day. */
const MAX_DAY_COUNT = 21;
const WEEK_COUNT = 12;
const MONTH_COUNTS = { month: 6, year: MONTHS_PER_YEAR };
const ZERO_TOTALS: LapTotals = { durationS: 0, strokes: 0, lengths: 0 };

export const TREND_MEASURES = ['pace', 'swolf'] as const;
export type TrendMeasure = (typeof TREND_MEASURES)[number];

interface TrendWindow {
  unit: CalendarUnit;
  slotCount: number;
}

export interface TrendPoint extends DayRange {
  slotIndex: number;
  /** To 0.1: seconds per 100 of `getPaceUnit`, or SWOLF. Lower is better. */
  value: number;
}

export interface Trend {
  unit: CalendarUnit;
  slots: DayRange[];
  /** One for each slot that has swims of the category. */
  points: TrendPoint[];
}

interface TrendOptions {
  category: Category;
  measure: TrendMeasure;
  periodKind: PeriodKind;
  /** From the first swim to the last day to show. */
  range: DayRange;
  settings: Pick<Settings, 'firstWeekday' | 'units'>;
}

export function getPaceUnit(venue: Venue, units: UnitSystem): DistanceUnit {
  return venue === 'open_water' ? getDistanceUnit(units) : venue.poolUnit;
}

export function calculateTrend(lists: SummaryLists, options: TrendOptions): Trend {
  const { category, periodKind, range, settings } = options;
  const { unit, slotCount } = selectTrendWindow(periodKind, range);
  const slots = listRecentRanges(unit, slotCount, range.endDay, settings.firstWeekday);
  const aggregates = filterByVenue(selectAggregates(lists, unit), category.venue);
  const points = groupByRange(aggregates, slots).flatMap((group, slotIndex) => {
    const value = calculateTrendValue(group.aggregates, options);
    return value === null ? [] : { ...group.range, slotIndex, value };
  });
  return { unit, slots, points };
}

/** The first point's value minus that of `point`. Null for the first point itself. */
export function calculateImprovement(trend: Trend, point: TrendPoint): number | null {
  const [firstPoint = point] = trend.points;
  return point === firstPoint ? null : roundHalfUp(firstPoint.value - point.value, 1);
}

/** Progress takes longer than a week or a month to show, so a trend starts before its period. */
function selectTrendWindow(periodKind: PeriodKind, range: DayRange): TrendWindow {
  const dayCount = countDays(range);
  if (dayCount <= MAX_DAY_COUNT) {
    return { unit: 'day', slotCount: Math.max(dayCount, DAYS_PER_WEEK) };
  }
  if (periodKind === 'week' || dayCount <= (WEEK_COUNT - 1) * DAYS_PER_WEEK) {
    return { unit: 'week', slotCount: WEEK_COUNT };
  }
  return {
    unit: 'month',
    slotCount: periodKind === 'all' ? countMonths(range) : MONTH_COUNTS[periodKind],
  };
}

function calculateTrendValue(
  aggregates: WorkoutAggregate[],
  { category: { style, venue }, measure, settings }: TrendOptions,
): number | null {
  if (venue === 'open_water') {
    if (measure === 'swolf') return null;
    const styleAggregates = aggregates.filter((aggregate) => aggregate.style === style);
    return calculateAveragePace(
      calculateTotals(styleAggregates),
      getPaceUnit(venue, settings.units),
    );
  }

  const totals = sumLaps(
    aggregates.map((aggregate) => aggregate.fullStrokeTotals[style] ?? ZERO_TOTALS),
  );
  if (measure === 'pace') return calculateLapPace(totals, venue);
  const swolf = calculateSwolf([totals]);
  return swolf === null ? null : roundHalfUp(swolf, 1);
}
