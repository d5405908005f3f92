import { utcMonth } from 'd3-time';

import {
  convertDayToUtcDate,
  convertUtcDateToDay,
  DAYS_PER_WEEK,
  type EpochDay,
} from '../calendar';
import type { WorkoutSummary } from '../workouts/summary';

import { type CalendarUnit, type DayRange, getCalendarRange, isDayInRange } from './dayRanges';

export const PERIOD_KINDS = ['week', 'month', 'year', 'all'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export const MONTHS_PER_YEAR = 12;

export const BUCKET_UNITS: Record<PeriodKind, CalendarUnit> = {
  week: 'day',
  month: 'week',
  year: 'month',
  all: 'year',
};

export interface Period extends DayRange {
  kind: PeriodKind;
}

/** From the first swim to `today`, or to the last swim if its time zone is already a day ahead. */
export function getHistoryRange(summaries: WorkoutSummary[], today: EpochDay): DayRange {
  const days = summaries.map((summary) => summary.localDay);
  return { startDay: Math.min(today, ...days), endDay: Math.max(today, ...days) };
}

/** The period that holds `day`. All time is the whole years that `historyRange` touches. */
export function getPeriod(
  kind: PeriodKind,
  day: EpochDay,
  historyRange: DayRange,
  firstWeekday: number,
): Period {
  if (kind !== 'all') return { kind, ...getCalendarRange(kind, day, firstWeekday) };
  return {
    kind,
    startDay: getCalendarRange('year', historyRange.startDay, firstWeekday).startDay,
    endDay: getCalendarRange('year', historyRange.endDay, firstWeekday).endDay,
  };
}

/** The previous period: up to the same point while `period` holds `today`, else all of it. */
export function getComparisonRange(
  period: Period,
  today: EpochDay,
  firstWeekday: number,
): DayRange | null {
  if (period.kind === 'all') return null;
  const previous = getCalendarRange(period.kind, period.startDay - 1, firstWeekday);
  if (!isDayInRange(today, period)) return previous;
  if (period.kind === 'week') return { ...previous, endDay: today - DAYS_PER_WEEK };
  return {
    ...previous,
    endDay: subtractMonths(today, period.kind === 'year' ? MONTHS_PER_YEAR : 1),
  };
}

/** The same day of the month `monthCount` months earlier, or the last day of a shorter month. */
function subtractMonths(day: EpochDay, monthCount: number): EpochDay {
  const date = convertDayToUtcDate(day);
  const monthStartDate = utcMonth.offset(utcMonth.floor(date), -monthCount);
  const sameDay = convertUtcDateToDay(monthStartDate) + date.getUTCDate() - 1;
  const lastDay = convertUtcDateToDay(utcMonth.offset(monthStartDate)) - 1;
  return Math.min(sameDay, lastDay);
}
