import { utcMonth, utcYear } from 'd3-time';

import {
  convertDayToUtcDate,
  convertUtcDateToDay,
  DAYS_PER_WEEK,
  type EpochDay,
  getWeekStartDay,
} from '../calendar';
import type { WorkoutAggregate } from '../workouts/summary';

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

/** Both ends are inclusive. */
export interface DayRange {
  startDay: EpochDay;
  endDay: EpochDay;
}

interface RangeGroup {
  range: DayRange;
  aggregates: WorkoutAggregate[];
}

/** The day, week, month or year that holds `day`. */
export function getCalendarRange(
  unit: CalendarUnit,
  day: EpochDay,
  firstWeekday: number,
): DayRange {
  if (unit === 'day') return { startDay: day, endDay: day };
  if (unit === 'week') {
    const startDay = getWeekStartDay(day, firstWeekday);
    return { startDay, endDay: startDay + DAYS_PER_WEEK - 1 };
  }
  const interval = unit === 'month' ? utcMonth : utcYear;
  const startDate = interval.floor(convertDayToUtcDate(day));
  return {
    startDay: convertUtcDateToDay(startDate),
    endDay: convertUtcDateToDay(interval.offset(startDate)) - 1,
  };
}

/** Cuts `range` at each start of a `unit`, so the first and the last part may be partial. */
export function splitRange(range: DayRange, unit: CalendarUnit, firstWeekday: number): DayRange[] {
  const parts: DayRange[] = [];
  let startDay = range.startDay;
  while (startDay <= range.endDay) {
    const endDay = Math.min(getCalendarRange(unit, startDay, firstWeekday).endDay, range.endDay);
    parts.push({ startDay, endDay });
    startDay = endDay + 1;
  }
  return parts;
}

/** `count` consecutive whole units, oldest first. The last one holds `lastDay`. */
export function listRecentRanges(
  unit: CalendarUnit,
  count: number,
  lastDay: EpochDay,
  firstWeekday: number,
): DayRange[] {
  const ranges: DayRange[] = [];
  let day = lastDay;
  while (ranges.length < count) {
    const range = getCalendarRange(unit, day, firstWeekday);
    ranges.unshift(range);
    day = range.startDay - 1;
  }
  return ranges;
}

export function countDays({ startDay, endDay }: DayRange): number {
  return endDay - startDay + 1;
}

/** The number of months that the range touches. */
export function countMonths({ startDay, endDay }: DayRange): number {
  return utcMonth.count(convertDayToUtcDate(startDay), convertDayToUtcDate(endDay)) + 1;
}

export function isDayInRange(day: EpochDay, range: DayRange): boolean {
  return day >= range.startDay && day <= range.endDay;
}

/** Gives each of `ranges`, which must be ascending and disjoint, the aggregates of its days. */
export function groupByRange(aggregates: WorkoutAggregate[], ranges: DayRange[]): RangeGroup[] {
  const groups = ranges.map((range): RangeGroup => ({ range, aggregates: [] }));
  const startDay = ranges[0]?.startDay ?? 0;
  const endDay = ranges.at(-1)?.endDay ?? 0;

  // Without a JIT compiler, a lookup table is several times faster than a search for each aggregate.
  const groupsByDayOffset = new Array<RangeGroup>(countDays({ startDay, endDay }));
  for (const group of groups) {
    const { range } = group;
    groupsByDayOffset.fill(group, range.startDay - startDay, range.endDay - startDay + 1);
  }
  aggregates.forEach((aggregate) => {
    const dayOffset = aggregate.localDay - startDay;
    if (dayOffset >= 0) groupsByDayOffset[dayOffset]?.aggregates.push(aggregate);
  });
  return groups;
}
